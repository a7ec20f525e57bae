from datetime import timedelta

from sqlalchemy.orm import Session

from partrun.auth.errors import InvalidCredentialsError
from partrun.auth.passwords import verify_password
from partrun.auth.schemas import SessionResponse, SignInRequest
from partrun.core.rate_limit import RateLimit, consume_attempt, refund_attempt
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings
from partrun.organization.models import User
from partrun.organization.schemas import ProfileResponse
from partrun.organization.sessions import USER_PROFILE_QUERY, create_session_token

EMAIL_FAILURE_LIMIT = RateLimit("sign_in_email", max_attempts=10, window=timedelta(minutes=15))
ADDRESS_FAILURE_LIMIT = RateLimit("sign_in_address", max_attempts=300, window=timedelta(minutes=15))


def create_session_response(db_session: Session, settings: Settings, user: User) -> SessionResponse:
    token = create_session_token(db_session, settings, user)
    return SessionResponse(token=token, user=ProfileResponse.model_validate(user))


def sign_in_with_password(
    runtime: Runtime, credentials: SignInRequest, *, client_address: str
) -> SessionResponse:
    """Verify `credentials` and create a session.

    The attempt is committed before verification and refunded on success. Concurrent attempts
    therefore cannot exceed the limits, and no connection is held while bcrypt runs.
    """
    with runtime.session_factory.begin() as db_session:
        consume_attempt(db_session, ADDRESS_FAILURE_LIMIT, client_address)
        consume_attempt(db_session, EMAIL_FAILURE_LIMIT, credentials.email)
        user = db_session.scalar(USER_PROFILE_QUERY.where(User.email == credentials.email))

    is_valid = verify_password(runtime.settings, credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("Invalid credentials")

    with runtime.session_factory.begin() as db_session:
        refund_attempt(db_session, ADDRESS_FAILURE_LIMIT, client_address)
        refund_attempt(db_session, EMAIL_FAILURE_LIMIT, credentials.email)
    # A separate transaction, so that refusing an inactive user does not roll the refunds back.
    with runtime.session_factory.begin() as db_session:
        return create_session_response(db_session, runtime.settings, user)
