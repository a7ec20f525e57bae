"""Authentication and dispatch of the cXML requests that suppliers send."""

from datetime import timedelta
from hmac import compare_digest
from http import HTTPStatus
from uuid import UUID, uuid4

from lxml.builder import E
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from partrun.catalog.models import Supplier
from partrun.core.errors import ApiError, RateLimitedError, ServiceUnavailableError
from partrun.core.models import get_current_time
from partrun.core.rate_limit import RateLimit, consume_attempt, refund_attempt
from partrun.core.settings import Settings
from partrun.orders.supplier_models import ReceivedDocument
from partrun.organization.errors import UnauthenticatedError
from partrun.punchout.client import TransmissionError, read_secret
from partrun.punchout.cxml.reading import Element, parse_document
from partrun.punchout.cxml.writing import build_text, format_payload_id, serialize_document
from partrun.punchout.errors import MalformedDocumentError
from partrun.purchasing.confirmations import apply_confirmation
from partrun.purchasing.fulfillment_documents import parse_confirmation, parse_ship_notice, require_identifier
from partrun.purchasing.ship_notices import apply_ship_notice

FAILED_AUTHENTICATION_LIMIT = RateLimit("supplier_cxml", max_attempts=20, window=timedelta(minutes=15))

# A sender retries a 5xx status and never a 4xx one. Any other error is status 400.
STATUS_BY_ERROR_CODE = {
    UnauthenticatedError.code: HTTPStatus.UNAUTHORIZED,
    RateLimitedError.code: HTTPStatus.SERVICE_UNAVAILABLE,
    ServiceUnavailableError.code: HTTPStatus.SERVICE_UNAVAILABLE,
}


def _authenticate_supplier(
    db_session: Session, settings: Settings, root: Element, supplier_id: UUID
) -> Supplier:
    supplier = db_session.get(Supplier, supplier_id)
    if supplier and supplier.encrypted_shared_secret:
        try:
            expected_secret = read_secret(settings, supplier.encrypted_shared_secret).encode()
        except TransmissionError:
            raise ServiceUnavailableError("The stored shared secret cannot be decrypted") from None
        secret = root.findtext("Header/Sender/Credential/SharedSecret", "").strip().encode()
        if compare_digest(secret, expected_secret):
            return supplier
    raise UnauthenticatedError("Sender/Credential/SharedSecret is not valid for this address")


def _record_payload_id(db_session: Session, supplier: Supplier, root: Element) -> bool:
    """Return whether the document is new."""
    statement = (
        insert(ReceivedDocument)
        .values(supplier_id=supplier.id, payload_id=require_identifier(root, "payloadID"))
        .on_conflict_do_nothing()
        .returning(ReceivedDocument.payload_id)
    )
    return db_session.scalar(statement) is not None


def _apply_document(db_session: Session, supplier: Supplier, root: Element) -> None:
    if (request := root.find("Request/ConfirmationRequest")) is not None:
        apply_confirmation(db_session, supplier, parse_confirmation(request))
    elif (request := root.find("Request/ShipNoticeRequest")) is not None:
        apply_ship_notice(db_session, supplier, parse_ship_notice(request))
    else:
        raise MalformedDocumentError("The document has no ConfirmationRequest or ShipNoticeRequest")


def _build_response(settings: Settings, status: HTTPStatus, message: str = "") -> bytes:
    status_element = build_text("Status", message)
    status_element.attrib.update({"code": str(status.value), "text": status.phrase})
    return serialize_document(
        E.Response(status_element),
        payload_id=format_payload_id(settings, uuid4()),
        timestamp=get_current_time(),
    )


def receive_document(
    db_session: Session, settings: Settings, content: bytes, *, supplier_id: UUID, client_address: str
) -> bytes:
    """Apply a document completely or not at all, and return the cXML Response."""
    subject = f"{supplier_id} {client_address}"
    try:
        consume_attempt(db_session, FAILED_AUTHENTICATION_LIMIT, subject)
        root = parse_document(content)
        supplier = _authenticate_supplier(db_session, settings, root, supplier_id)
        refund_attempt(db_session, FAILED_AUTHENTICATION_LIMIT, subject)
        with db_session.begin_nested():
            if _record_payload_id(db_session, supplier, root):
                _apply_document(db_session, supplier, root)
    except ApiError as error:
        return _build_response(
            settings, STATUS_BY_ERROR_CODE.get(error.code, HTTPStatus.BAD_REQUEST), str(error)
        )
    return _build_response(settings, HTTPStatus.OK)
