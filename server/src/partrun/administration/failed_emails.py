"""An administrator's view of the emails whose last attempt failed."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from partrun.administration.errors import RecipientInactiveError
from partrun.administration.schemas import FailedEmail
from partrun.administration.users import get_visible_user, require_pending_invitation
from partrun.auth.invitations import issue_invitation_code
from partrun.auth.password_reset import issue_reset_code
from partrun.core.background import enqueue_task
from partrun.core.errors import NotFoundError
from partrun.core.models import get_current_time
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.core.settings import Settings
from partrun.notifications.contents import PasswordCodeContent
from partrun.notifications.models import Notification, NotificationStatus
from partrun.notifications.rendering import translate_email_part
from partrun.notifications.tasks import send_due_emails
from partrun.organization.models import User
from partrun.organization.scope import is_in_scope


def select_failed_emails(admin: User) -> Select[Notification]:
    return select(Notification).where(
        Notification.last_error.is_not(None), is_in_scope(Notification.business_unit_id, admin)
    )


def list_failed_emails(db_session: Session, *, admin: User, page: PageRequest) -> Page[FailedEmail]:
    row_page = paginate_rows(
        db_session,
        select_failed_emails(admin).options(joinedload(Notification.business_unit)),
        sort_columns=[Notification.created_at, Notification.id],
        page=page,
        descending=True,
    )
    failed_emails = [
        FailedEmail(
            id=notification.id,
            email=notification.email,
            subject=translate_email_part(notification, "subject"),
            status=notification.status,
            attempts=notification.attempts,
            last_error=notification.last_error,
            next_attempt_at=notification.next_attempt_at,
            created_at=notification.created_at,
        )
        for notification in row_page.items
    ]
    return Page(items=failed_emails, next_cursor=row_page.next_cursor)


def _issue_new_code(
    db_session: Session, settings: Settings, *, kind: str, user_id: UUID, admin: User
) -> PasswordCodeContent:
    recipient = get_visible_user(db_session, user_id=user_id, admin=admin)
    if not (recipient.active and recipient.business_unit.active):
        raise RecipientInactiveError(f"user_id={user_id} or its business unit is inactive")
    if kind == "password_reset":
        return issue_reset_code(db_session, settings, user=recipient)
    require_pending_invitation(recipient)
    return issue_invitation_code(db_session, settings, user=recipient, inviter=admin)


def retry_failed_email(
    db_session: Session, settings: Settings, *, notification_id: UUID, admin: User
) -> None:
    """Queue the email again. Its code, which may have expired or been replaced, is replaced by a new one."""
    notification = db_session.scalar(
        select_failed_emails(admin).where(Notification.id == notification_id).with_for_update(of=Notification)
    )
    if notification is None:
        raise NotFoundError(f"notification_id={notification_id} is not a failed email")
    if notification.user_id and notification.kind in ("invitation", "password_reset"):
        content = _issue_new_code(
            db_session, settings, kind=notification.kind, user_id=notification.user_id, admin=admin
        )
        notification.payload = content.model_dump(mode="json")
    notification.status = NotificationStatus.QUEUED
    notification.attempts = 0
    notification.last_error = None
    notification.next_attempt_at = get_current_time()
    enqueue_task(db_session, send_due_emails)
