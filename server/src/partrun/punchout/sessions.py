"""Creation of punchout sessions, and read access to a user's own."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload, selectinload

from partrun.catalog.models import PunchoutProtocol, Supplier
from partrun.core.errors import NotFoundError
from partrun.core.models import get_current_time
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings
from partrun.organization.models import User
from partrun.punchout.client import TransmissionError, fetch_start_url, read_secret
from partrun.punchout.errors import SupplierMisconfiguredError, SupplierUnreachableError
from partrun.punchout.models import PunchoutSession, PunchoutStatus
from partrun.punchout.schemas import PunchoutStartResponse

SESSION_LIFETIME = timedelta(hours=2)

SESSION_QUERY = select(PunchoutSession).options(
    joinedload(PunchoutSession.supplier), selectinload(PunchoutSession.lines)
)


def build_return_url(settings: Settings, token: str) -> str:
    return settings.get_public_url(f"/punchout/return/{token}")


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def _select_punchout_suppliers(user: User) -> Select[Supplier]:
    return select(Supplier).where(
        Supplier.active,
        Supplier.punchout_protocol.is_not(None),
        Supplier.currency == user.business_unit.currency,
    )


def list_punchout_suppliers(db_session: Session, *, user: User, page: PageRequest) -> RowPage[Supplier]:
    statement = _select_punchout_suppliers(user)
    return paginate_rows(db_session, statement, sort_columns=[Supplier.name, Supplier.id], page=page)


def _get_punchout_supplier(runtime: Runtime, supplier_id: UUID, user: User) -> Supplier:
    with runtime.session_factory.begin() as db_session:
        supplier = db_session.scalar(_select_punchout_suppliers(user).where(Supplier.id == supplier_id))
    if supplier is None:
        raise NotFoundError(f"supplier_id={supplier_id} is not an active punchout supplier")
    return supplier


async def _get_start_url(
    runtime: Runtime, supplier: Supplier, *, session_id: UUID, token: str, user: User
) -> str:
    try:
        if supplier.punchout_protocol == PunchoutProtocol.OCI:
            # Report an unreadable login here, and not on the launch page inside the web view.
            read_secret(runtime.settings, supplier.encrypted_oci_login)
            return runtime.settings.get_public_url(f"/punchout/launch/{token}")
        return_url = build_return_url(runtime.settings, token)
        return await fetch_start_url(
            runtime, supplier, buyer_cookie=session_id.hex, return_url=return_url, user=user
        )
    except TransmissionError as error:
        error_class = SupplierUnreachableError if error.is_transient else SupplierMisconfiguredError
        raise error_class(
            f"Punchout setup ended with failure={error.failure} for supplier_id={supplier.id}",
            name=supplier.name,
        ) from None


def _insert_session(runtime: Runtime, session: PunchoutSession) -> None:
    with runtime.session_factory.begin() as db_session:
        db_session.add(session)


async def start_session(runtime: Runtime, *, supplier_id: UUID, user: User) -> PunchoutStartResponse:
    supplier = await run_in_threadpool(_get_punchout_supplier, runtime, supplier_id, user)
    token = secrets.token_urlsafe(32)
    session = PunchoutSession(
        id=uuid4(),
        user_id=user.id,
        supplier_id=supplier.id,
        token_hash=hash_token(token),
        expires_at=get_current_time() + SESSION_LIFETIME,
    )
    start_url = await _get_start_url(runtime, supplier, session_id=session.id, token=token, user=user)
    await run_in_threadpool(_insert_session, runtime, session)
    return PunchoutStartResponse(id=session.id, start_url=start_url, expires_at=session.expires_at)


def get_own_session(db_session: Session, *, session_id: UUID, user: User) -> PunchoutSession:
    session = db_session.scalar(
        SESSION_QUERY.where(PunchoutSession.id == session_id, PunchoutSession.user_id == user.id)
    )
    if session is None or session.supplier.currency != user.business_unit.currency:
        raise NotFoundError(f"punchout_id={session_id} not found")
    return session


def list_unreviewed_sessions(
    db_session: Session, *, user: User, page: PageRequest
) -> RowPage[PunchoutSession]:
    statement = SESSION_QUERY.where(
        PunchoutSession.user_id == user.id,
        PunchoutSession.status == PunchoutStatus.RETURNED,
        PunchoutSession.supplier.has(currency=user.business_unit.currency),
    )
    return paginate_rows(
        db_session,
        statement,
        sort_columns=[PunchoutSession.created_at, PunchoutSession.id],
        page=page,
        descending=True,
    )


def close_session(db_session: Session, *, session_id: UUID, user: User) -> None:
    """Mark a returned cart as reviewed. An open session stays open, as its cart can be in transit."""
    session = get_own_session(db_session, session_id=session_id, user=user)
    if session.status == PunchoutStatus.RETURNED:
        session.status = PunchoutStatus.CLOSED
