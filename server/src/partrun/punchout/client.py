"""Requests to a supplier. Callers hold no database connection while they await one."""

import logging
from datetime import datetime
from uuid import uuid4

from cryptography.fernet import InvalidToken
from httpx2 import codes
from lxml.builder import E

from partrun.catalog.models import Supplier
from partrun.core.encryption import decrypt_secret
from partrun.core.models import get_current_time
from partrun.core.outbound import AddressNotAllowedError, OutboundRequestError, OutboundResponse
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings
from partrun.organization.models import User
from partrun.punchout.cxml.reading import Element
from partrun.punchout.cxml.responses import CxmlResponse, parse_response
from partrun.punchout.cxml.setup import build_setup_request
from partrun.punchout.cxml.writing import Credentials, build_header, format_payload_id, serialize_document
from partrun.punchout.errors import MalformedDocumentError
from partrun.punchout.models import TransmissionFailure

# Inside the app's 10 s request timeout.
INTERACTIVE_TIMEOUT_SECONDS = 8
MAX_MESSAGE_LENGTH = 300

logger = logging.getLogger(__name__)


class TransmissionError(Exception):
    def __init__(self, failure: TransmissionFailure, supplier_message: str | None = None) -> None:
        super().__init__(f"The request to the supplier ended with failure={failure}")
        self.failure = failure
        self.supplier_message = supplier_message

    @property
    def is_transient(self) -> bool:
        return self.failure == TransmissionFailure.UNREACHABLE


def read_secret(settings: Settings, ciphertext: str | None) -> str:
    try:
        return decrypt_secret(settings, ciphertext) if ciphertext else ""
    except InvalidToken:
        raise TransmissionError(TransmissionFailure.SECRET_UNREADABLE) from None


def _get_credentials(settings: Settings, supplier: Supplier) -> Credentials:
    return Credentials(
        from_domain=supplier.buyer_domain or "",
        from_identity=supplier.buyer_identity or "",
        to_domain=supplier.supplier_domain or "",
        to_identity=supplier.supplier_identity or "",
        shared_secret=read_secret(settings, supplier.encrypted_shared_secret),
    )


async def post_to_supplier(
    runtime: Runtime, url: str | None, content: bytes, *, content_type: str, timeout_seconds: float
) -> OutboundResponse:
    if url is None:
        raise TransmissionError(TransmissionFailure.NO_ADDRESS)
    try:
        return await runtime.outbound_client.post_content(
            url, content, content_type=content_type, timeout_seconds=timeout_seconds
        )
    except AddressNotAllowedError as error:
        logger.warning("Supplier request refused by the address policy: %s", error)
        raise TransmissionError(TransmissionFailure.ADDRESS_NOT_ALLOWED) from None
    except OutboundRequestError as error:
        logger.warning("Supplier request failed: %s", error)
        raise TransmissionError(TransmissionFailure.UNREACHABLE) from None


async def send_cxml_request(
    runtime: Runtime,
    supplier: Supplier,
    request: Element,
    *,
    url: str | None,
    payload_id: str | None = None,
    timestamp: datetime | None = None,
    timeout_seconds: float = INTERACTIVE_TIMEOUT_SECONDS,
) -> CxmlResponse:
    """Return a 2xx response, or raise TransmissionError. A retry repeats `payload_id` and `timestamp`."""
    credentials = _get_credentials(runtime.settings, supplier)
    document = serialize_document(
        build_header(credentials),
        E.Request(request),
        payload_id=payload_id or format_payload_id(runtime.settings, uuid4()),
        timestamp=timestamp or get_current_time(),
    )
    http_response = await post_to_supplier(
        runtime, url, document, content_type="text/xml; charset=UTF-8", timeout_seconds=timeout_seconds
    )
    try:
        response = parse_response(http_response.content)
    except MalformedDocumentError:
        raise TransmissionError(
            TransmissionFailure.UNREACHABLE, f"HTTP {http_response.status_code}"
        ) from None
    if codes.is_success(response.status_code):
        return response

    is_final = codes.is_client_error(response.status_code)
    # An error text can quote the request, and users see that text.
    message = response.message.replace(credentials.shared_secret, "***")[:MAX_MESSAGE_LENGTH]
    raise TransmissionError(
        TransmissionFailure.REFUSED if is_final else TransmissionFailure.UNREACHABLE, message
    )


async def fetch_start_url(
    runtime: Runtime, supplier: Supplier, *, buyer_cookie: str, return_url: str, user: User
) -> str:
    """Send a PunchOutSetupRequest, and return the shop address that the web view opens."""
    request = build_setup_request(buyer_cookie=buyer_cookie, return_url=return_url, user=user)
    response = await send_cxml_request(runtime, supplier, request, url=supplier.punchout_url)
    if response.start_url is None:
        raise TransmissionError(TransmissionFailure.REFUSED)
    try:
        runtime.outbound_client.policy.check_url(response.start_url)
    except AddressNotAllowedError:
        raise TransmissionError(TransmissionFailure.ADDRESS_NOT_ALLOWED) from None
    return response.start_url
