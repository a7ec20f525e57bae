from datetime import timedelta

from sqlalchemy.orm import Session

from partrun.auth.codes import issue_password_code
from partrun.auth.models import PasswordCodePurpose
from partrun.core.errors import RateLimitedError
from partrun.core.rate_limit import RateLimit, consume_attempt
from partrun.core.settings import Settings
from partrun.notifications.contents import PasswordResetContent
from partrun.notifications.outbox import queue_email
from partrun.organization.models import User
from partrun.organization.sessions import USER_PROFILE_QUERY

RESET_CODE_LIFETIME = timedelta(hours=1)
RESET_EMAIL_LIMIT = RateLimit("reset_email", max_attempts=5, window=timedelta(hours=1))
RESET_ADDRESS_LIMIT = RateLimit("reset_address", max_attempts=200, window=timedelta(hours=1))


def issue_reset_code(db_session: Session, settings: Settings, *, user: User) -> PasswordResetContent:
    code = issue_password_code(
        db_session, settings, user=user, purpose=PasswordCodePurpose.RESET, lifetime=RESET_CODE_LIFETIME
    )
    return PasswordResetContent(
        encrypted_code=code.encrypted_code,
        expires_at=code.expires_at,
        lifetime_minutes=RESET_CODE_LIFETIME // timedelta(minutes=1),
    )


def request_password_reset(
    db_session: Session, settings: Settings, *, email: str, client_address: str
) -> None:
    """Email a reset code if `email` has an active account. The outcome is not visible to the caller."""
    consume_attempt(db_session, RESET_ADDRESS_LIMIT, client_address)
    try:
        consume_attempt(db_session, RESET_EMAIL_LIMIT, email)
    except RateLimitedError:
        # The last code that was sent outlives the limit's window, so the user is not locked out.
        return

    user = db_session.scalar(USER_PROFILE_QUERY.where(User.email == email, User.active))
    if user is None or not user.business_unit.active:
        return

    queue_email(db_session, user, issue_reset_code(db_session, settings, user=user))
