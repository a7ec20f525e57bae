"""Setting a password, with an emailed code or with the current password.

As in sign-in, the attempt is committed first, and no connection is held while bcrypt runs.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, delete, exists, select, update
from sqlalchemy.orm import Session

from partrun.auth.codes import hash_password_code
from partrun.auth.errors import CurrentPasswordIncorrectError, PasswordCodeInvalidError
from partrun.auth.models import PasswordCode
from partrun.auth.passwords import hash_password, verify_password
from partrun.auth.schemas import ChangePasswordRequest, SessionResponse, SetPasswordRequest
from partrun.auth.sign_in import ADDRESS_FAILURE_LIMIT, create_session_response
from partrun.core.models import get_current_time
from partrun.core.rate_limit import RateLimit, consume_attempt, refund_attempt
from partrun.core.runtime import Runtime
from partrun.organization.models import User, UserSession
from partrun.organization.sessions import USER_PROFILE_QUERY

CODE_ATTEMPT_LIMIT = RateLimit("password_code", max_attempts=10, window=timedelta(hours=1))
CHANGE_ATTEMPT_LIMIT = RateLimit("password_change", max_attempts=10, window=timedelta(minutes=15))


def _replace_password(
    db_session: Session, user: User, password_hash: str, *, current_session_id: UUID | None
) -> None:
    """Store `password_hash`, and revoke the user's codes and all sessions but `current_session_id`."""
    db_session.execute(update(User).where(User.id == user.id).values(password_hash=password_hash))
    db_session.execute(delete(PasswordCode).where(PasswordCode.user_id == user.id))
    db_session.execute(
        delete(UserSession).where(
            UserSession.user_id == user.id, UserSession.id.is_distinct_from(current_session_id)
        )
    )


def redeem_password_code(
    runtime: Runtime, request: SetPasswordRequest, *, client_address: str
) -> SessionResponse:
    is_matching_code = and_(
        PasswordCode.user_id == select(User.id).where(User.email == request.email).scalar_subquery(),
        PasswordCode.code_hash == hash_password_code(runtime.settings, request.code),
        PasswordCode.expires_at > get_current_time(),
    )
    with runtime.session_factory.begin() as db_session:
        consume_attempt(db_session, ADDRESS_FAILURE_LIMIT, client_address)
        consume_attempt(db_session, CODE_ATTEMPT_LIMIT, request.email)
        is_valid = db_session.scalar(select(exists().where(is_matching_code)))
    if not is_valid:
        raise PasswordCodeInvalidError("code is unknown, expired or used for this email")

    password_hash = hash_password(runtime.settings, request.password)
    with runtime.session_factory.begin() as db_session:
        refund_attempt(db_session, ADDRESS_FAILURE_LIMIT, client_address)
        user_id = db_session.scalar(
            delete(PasswordCode).where(is_matching_code).returning(PasswordCode.user_id)
        )
        if user_id is None:
            raise PasswordCodeInvalidError("code was used by a concurrent request")
        user = db_session.scalars(USER_PROFILE_QUERY.where(User.id == user_id)).one()
        _replace_password(db_session, user, password_hash, current_session_id=None)
        return create_session_response(db_session, runtime.settings, user)


def change_password(
    runtime: Runtime, request: ChangePasswordRequest, *, user: User, session_id: UUID
) -> None:
    with runtime.session_factory.begin() as db_session:
        consume_attempt(db_session, CHANGE_ATTEMPT_LIMIT, user.email)
    if not verify_password(runtime.settings, request.current_password, user.password_hash):
        raise CurrentPasswordIncorrectError("currentPassword does not match the stored hash")

    password_hash = hash_password(runtime.settings, request.new_password)
    with runtime.session_factory.begin() as db_session:
        _replace_password(db_session, user, password_hash, current_session_id=session_id)
