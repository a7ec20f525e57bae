from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.core.background import enqueue_task
from partrun.core.models import get_current_time
from partrun.notifications.contents import EmailContent
from partrun.notifications.models import Notification, NotificationChannel, NotificationStatus
from partrun.notifications.tasks import send_due_emails
from partrun.organization.models import Language, User


@dataclass(frozen=True)
class EmailRecipient:
    """A person without an account. Administrators of `business_unit_id` see the email if it fails."""

    email: str
    language: Language
    business_unit_id: UUID


def queue_email(db_session: Session, recipient: User | EmailRecipient, content: EmailContent) -> None:
    """Write the email in the caller's transaction. A worker sends it after the commit."""
    notification = Notification(
        user_id=recipient.id if isinstance(recipient, User) else None,
        business_unit_id=recipient.business_unit_id,
        email=recipient.email,
        language=recipient.language,
        channel=NotificationChannel.EMAIL,
        kind=content.kind,
        payload=content.model_dump(mode="json"),
        status=NotificationStatus.QUEUED,
        next_attempt_at=get_current_time(),
    )
    db_session.add(notification)
    enqueue_task(db_session, send_due_emails)
