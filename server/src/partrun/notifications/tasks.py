from datetime import timedelta
from threading import Semaphore

from sqlalchemy import delete

from partrun.core.background import register_task
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.notifications.delivery import attempt_next_email
from partrun.notifications.models import Notification

# Bounds the worker threads that an unresponsive SMTP server can occupy.
MAX_SMTP_CONNECTION_COUNT = 4
NOTIFICATION_RETENTION = timedelta(days=180)

smtp_semaphore = Semaphore(MAX_SMTP_CONNECTION_COUNT)


@register_task(interval=timedelta(seconds=10))
def send_due_emails(runtime: Runtime) -> None:
    """Send emails until none is due or SMTP is unavailable."""
    if not smtp_semaphore.acquire(blocking=False):
        return
    try:
        while attempt_next_email(runtime):
            pass
    finally:
        smtp_semaphore.release()


@register_task(interval=timedelta(hours=6), long_running=True)
def prune_old_notifications(runtime: Runtime) -> None:
    cutoff = get_current_time() - NOTIFICATION_RETENTION
    with runtime.session_factory.begin() as db_session:
        db_session.execute(delete(Notification).where(Notification.created_at < cutoff))
