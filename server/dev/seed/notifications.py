from datetime import timedelta

from sqlalchemy import update

from dev.seed.context import SeedContext
from partrun.notifications.models import Notification, NotificationStatus

MAX_UNREAD_AGE = timedelta(days=1)


def mark_old_notifications_read(context: SeedContext) -> None:
    """Mark them sent too, so that the worker emails only the most recent order events."""
    context.db_session.execute(
        update(Notification)
        .where(Notification.created_at < context.now - MAX_UNREAD_AGE)
        .values(unread=False, status=NotificationStatus.SENT, next_attempt_at=None)
    )
