"""Sends queued emails at least once, and holds no database connection while SMTP responds."""

import logging
from datetime import timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.notifications.contents import PasswordCodeContent
from partrun.notifications.models import Notification, NotificationStatus
from partrun.notifications.rendering import CONTENT_ADAPTER, render_email
from partrun.notifications.smtp import SMTP_TIMEOUT_SECONDS, EmailDeliveryError, send_email

# If the worker dies during an attempt, the email is due again after this time.
LEASE_DURATION = timedelta(seconds=SMTP_TIMEOUT_SECONDS + 15)
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 15 * 60
# With the delays above, the attempts span about one day.
MAX_ATTEMPTS = 100

logger = logging.getLogger(__name__)


class CodeExpiredError(Exception):
    """The email's invitation or reset code no longer works."""


def _lease_due_email(db_session: Session) -> Notification | None:
    now = get_current_time()
    notification = db_session.scalar(
        select(Notification)
        .options(joinedload(Notification.business_unit, innerjoin=True))
        .where(Notification.next_attempt_at <= now)
        .order_by(Notification.next_attempt_at)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    if notification:
        notification.attempts += 1
        notification.next_attempt_at = now + LEASE_DURATION
    return notification


def _require_unexpired_code(notification: Notification) -> None:
    content = CONTENT_ADAPTER.validate_python(notification.payload)
    if isinstance(content, PasswordCodeContent) and content.expires_at <= get_current_time():
        raise CodeExpiredError


def _record_success(notification: Notification) -> None:
    notification.status = NotificationStatus.SENT
    notification.next_attempt_at = None
    notification.last_error = None
    # Only the hash of a code is kept after delivery.
    if "encryptedCode" in notification.payload:
        notification.payload = notification.payload | {"encryptedCode": ""}


def _record_failure(notification: Notification, message: str, *, is_permanent: bool) -> None:
    logger.warning(
        "notification_id=%s attempt=%d failed: %s", notification.id, notification.attempts, message
    )
    notification.last_error = message
    if is_permanent or notification.attempts >= MAX_ATTEMPTS:
        notification.status = NotificationStatus.FAILED
        notification.next_attempt_at = None
    else:
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (notification.attempts - 1)
        delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
        notification.next_attempt_at = get_current_time() + delay


def attempt_next_email(runtime: Runtime) -> bool:
    """Attempt the email that has been due longest. Return False if none is due or SMTP is unavailable."""
    with runtime.session_factory.begin() as db_session:
        notification = _lease_due_email(db_session)
    if notification is None:
        return False

    is_outage = False
    try:
        _require_unexpired_code(notification)
        send_email(runtime.settings, render_email(runtime.settings, notification))
    except EmailDeliveryError as error:
        _record_failure(notification, str(error), is_permanent=error.is_permanent)
        is_outage = error.is_outage
    except CodeExpiredError:
        _record_failure(notification, "The code expired before the email was delivered", is_permanent=True)
    except InvalidToken:
        _record_failure(notification, "The code was encrypted with another secret_key", is_permanent=True)
    else:
        _record_success(notification)

    with runtime.session_factory.begin() as db_session:
        db_session.add(notification)
    return not is_outage
