"""Storage of the cart that a supplier's page posts, authorized by the session's single-use token."""

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from partrun.catalog.models import PunchoutProtocol
from partrun.core.errors import ApiError
from partrun.core.models import get_current_time
from partrun.organization.models import User
from partrun.punchout.cart import FormFields, SupplierCart
from partrun.punchout.cxml.cart import parse_cxml_form
from partrun.punchout.errors import (
    BuyerCookieMismatchError,
    CartCurrencyError,
    PunchoutExpiredError,
    PunchoutTokenUsedError,
)
from partrun.punchout.models import PunchoutLine, PunchoutSession, PunchoutStatus
from partrun.punchout.oci import parse_oci_form
from partrun.punchout.sessions import hash_token

FORM_PARSERS = {PunchoutProtocol.CXML: parse_cxml_form, PunchoutProtocol.OCI: parse_oci_form}


def lock_session_by_token(db_session: Session, token: str) -> PunchoutSession | None:
    return db_session.scalar(
        select(PunchoutSession)
        .options(
            joinedload(PunchoutSession.supplier),
            joinedload(PunchoutSession.user).joinedload(User.business_unit),
        )
        .where(PunchoutSession.token_hash == hash_token(token))
        .with_for_update(of=PunchoutSession)
    )


def get_token_error(session: PunchoutSession) -> ApiError | None:
    """A refused cart does not consume the token, so the user can correct the cart in the shop."""
    if session.status not in (PunchoutStatus.OPEN, PunchoutStatus.REFUSED):
        return PunchoutTokenUsedError(f"punchout_id={session.id} has status={session.status}")
    if session.expires_at <= get_current_time():
        return PunchoutExpiredError(f"punchout_id={session.id} expired at {session.expires_at.isoformat()}")
    return None


def _parse_cart(session: PunchoutSession, form: FormFields | ApiError) -> SupplierCart:
    if isinstance(form, ApiError):
        raise form
    supplier = session.supplier
    if supplier.punchout_protocol is None:
        raise PunchoutExpiredError(f"supplier_id={supplier.id} no longer has a punchout_protocol")
    cart = FORM_PARSERS[supplier.punchout_protocol](form)
    if cart.buyer_cookie not in (None, session.id.hex):
        raise BuyerCookieMismatchError(f"BuyerCookie does not belong to punchout_id={session.id}")
    for line in cart.lines:
        if line.currency not in (None, supplier.currency):
            raise CartCurrencyError(f"currency={line.currency} differs from expected={supplier.currency}")
    return cart


def store_cart(db_session: Session, session: PunchoutSession, form: FormFields | ApiError) -> ApiError | None:
    """Store the cart or its refusal. The refusal is returned, since raising it would roll it back."""
    if token_error := get_token_error(session):
        return token_error
    try:
        cart = _parse_cart(session, form)
    except ApiError as error:
        session.status = PunchoutStatus.REFUSED
        session.error_code, session.error_message = error.code, str(error)
        return error

    session.status = PunchoutStatus.RETURNED if cart.lines else PunchoutStatus.EMPTY
    session.error_code = session.error_message = None
    session.returned_at = get_current_time()
    for line_no, line in enumerate(cart.lines, start=1):
        values = line.model_dump(by_alias=False, exclude={"literal_price", "currency"})
        db_session.add(PunchoutLine(session_id=session.id, line_no=line_no, **values))
    return None
