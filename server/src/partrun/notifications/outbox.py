from collections.abc import Iterable
from uuid import uuid4

from sqlalchemy.orm import Session

from partrun.core.background import enqueue_task
from partrun.core.bulk import get_table, insert_records
from partrun.core.models import get_current_time
from partrun.notifications.contents import EmailContent
from partrun.notifications.models import Notification, NotificationChannel, NotificationStatus
from partrun.notifications.recipients import Recipient, get_recipient_values
from partrun.notifications.tasks import send_due_emails


def queue_emails(db_session: Session, recipients: Iterable[Recipient], content: EmailContent) -> None:
    """Write an email to each recipient in the caller's transaction. A worker sends it after the commit."""
    email_values = {
        "channel": NotificationChannel.EMAIL,
        "kind": content.kind,
        "payload": content.model_dump(mode="json"),
        "status": NotificationStatus.QUEUED,
        "next_attempt_at": get_current_time(),
    }
    records = [{"id": uuid4(), **get_recipient_values(recipient), **email_values} for recipient in recipients]
    insert_records(db_session, get_table(Notification), records)
    enqueue_task(db_session, send_due_emails)


def queue_email(db_session: Session, recipient: Recipient, content: EmailContent) -> None:
    queue_emails(db_session, [recipient], content)
