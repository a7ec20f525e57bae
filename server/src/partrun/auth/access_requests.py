from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from partrun.auth.errors import AccessRequestDecidedError, RequestedBusinessUnitInactiveError
from partrun.auth.invitations import invite_user
from partrun.auth.models import AccessRequest, AccessRequestStatus
from partrun.auth.schemas import AccessApprovalRequest, AccessRequestSubmission
from partrun.core.errors import NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.rate_limit import RateLimit, consume_attempt
from partrun.core.settings import Settings
from partrun.notifications.contents import AccessRejectedContent, AccessRequestedContent
from partrun.notifications.events import Audience, publish_event
from partrun.notifications.inbox import add_inbox_entries
from partrun.notifications.outbox import queue_email, queue_emails
from partrun.notifications.recipients import EmailRecipient, find_nearest_admins
from partrun.notifications.schemas import EventType
from partrun.organization.models import BusinessUnit, Role, User
from partrun.organization.scope import is_in_scope
from partrun.organization.stores import get_orderable_store

EMAIL_REQUEST_LIMIT = RateLimit("access_request_email", max_attempts=5, window=timedelta(hours=1))
ADDRESS_REQUEST_LIMIT = RateLimit("access_request_address", max_attempts=60, window=timedelta(hours=1))
BUSINESS_UNIT_LIST_LIMIT = RateLimit("business_unit_list", max_attempts=600, window=timedelta(minutes=15))


def list_business_unit_options(
    db_session: Session, *, search_text: str, page: PageRequest, client_address: str
) -> RowPage[BusinessUnit]:
    consume_attempt(db_session, BUSINESS_UNIT_LIST_LIMIT, client_address)
    statement = select(BusinessUnit).where(
        BusinessUnit.active, BusinessUnit.name.icontains(search_text, autoescape=True)
    )
    return paginate_rows(db_session, statement, sort_columns=[BusinessUnit.name, BusinessUnit.id], page=page)


def _publish_change(db_session: Session, access_request: AccessRequest) -> None:
    audience = Audience(business_unit_id=access_request.business_unit_id, roles=(Role.ADMIN,))
    publish_event(db_session, EventType.ACCESS_REQUEST, [access_request.id], audience)


def submit_access_request(
    db_session: Session, submission: AccessRequestSubmission, *, client_address: str
) -> None:
    """Record the request whether or not its email has an account. A repeat of a pending one is ignored."""
    consume_attempt(db_session, ADDRESS_REQUEST_LIMIT, client_address)
    consume_attempt(db_session, EMAIL_REQUEST_LIMIT, submission.email)
    business_unit = db_session.get(BusinessUnit, submission.business_unit_id)
    if business_unit is None or not business_unit.active:
        raise NotFoundError(f"business_unit_id={submission.business_unit_id} not found")

    access_request = db_session.scalar(
        insert(AccessRequest)
        .values(submission.model_dump(by_alias=False))
        .on_conflict_do_nothing()
        .returning(AccessRequest)
    )
    if access_request is None:
        return

    content = AccessRequestedContent(
        access_request_id=access_request.id,
        full_name=access_request.full_name,
        email=access_request.email,
        business_unit_name=business_unit.name,
        reason=access_request.reason,
    )
    admins = find_nearest_admins(db_session, business_unit.id)
    add_inbox_entries(db_session, admins, content)
    queue_emails(db_session, admins, content)
    _publish_change(db_session, access_request)


def _select_visible_requests(admin: User) -> Select[AccessRequest]:
    return (
        select(AccessRequest)
        .options(joinedload(AccessRequest.business_unit, innerjoin=True), joinedload(AccessRequest.reviewer))
        .where(is_in_scope(AccessRequest.business_unit_id, admin))
    )


def list_access_requests(
    db_session: Session, *, admin: User, status: AccessRequestStatus, page: PageRequest
) -> RowPage[AccessRequest]:
    return paginate_rows(
        db_session,
        _select_visible_requests(admin).where(AccessRequest.status == status),
        sort_columns=[AccessRequest.created_at, AccessRequest.id],
        page=page,
        descending=True,
    )


def _record_decision(
    db_session: Session, status: AccessRequestStatus, *, access_request_id: UUID, admin: User
) -> AccessRequest:
    access_request = db_session.scalar(
        _select_visible_requests(admin)
        .where(AccessRequest.id == access_request_id)
        .with_for_update(of=AccessRequest)
    )
    if access_request is None:
        raise NotFoundError(f"access_request_id={access_request_id} not found")
    if access_request.status != AccessRequestStatus.PENDING:
        raise AccessRequestDecidedError(
            f"access_request_id={access_request_id} has status={access_request.status}",
            status=access_request.status,
        )
    access_request.status = status
    access_request.reviewer = admin
    _publish_change(db_session, access_request)
    return access_request


def approve_access_request(
    db_session: Session,
    settings: Settings,
    approval: AccessApprovalRequest,
    *,
    access_request_id: UUID,
    admin: User,
) -> AccessRequest:
    access_request = _record_decision(
        db_session, AccessRequestStatus.APPROVED, access_request_id=access_request_id, admin=admin
    )
    if not access_request.business_unit.active:
        raise RequestedBusinessUnitInactiveError(
            f"business_unit_id={access_request.business_unit_id} is inactive"
        )

    user = User(
        email=access_request.email,
        full_name=access_request.full_name,
        business_unit_id=access_request.business_unit_id,
        language=access_request.language,
        role=approval.role,
        employee_id=approval.employee_id,
    )
    if approval.home_store_id:
        user.home_store = get_orderable_store(db_session, store_id=approval.home_store_id, user=user)
    invite_user(db_session, settings, user, inviter=admin)
    return access_request


def reject_access_request(
    db_session: Session, *, access_request_id: UUID, admin: User, reason: str
) -> AccessRequest:
    access_request = _record_decision(
        db_session, AccessRequestStatus.REJECTED, access_request_id=access_request_id, admin=admin
    )
    queue_email(
        db_session,
        EmailRecipient(access_request.email, access_request.language, access_request.business_unit_id),
        AccessRejectedContent(business_unit_name=access_request.business_unit.name, reason=reason),
    )
    return access_request
