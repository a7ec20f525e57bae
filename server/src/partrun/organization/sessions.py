"""Session tokens: creation, verification and revocation."""

from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session, joinedload

from partrun.core.audit_actor import build_actor_assignment
from partrun.core.models import get_current_time
from partrun.core.settings import Settings
from partrun.organization.errors import BusinessUnitInactiveError, UnauthenticatedError, UserInactiveError
from partrun.organization.models import Store, User, UserSession

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

# Selects users with the relationships that ProfileResponse and the scope rules read.
USER_PROFILE_QUERY = select(User).options(
    joinedload(User.business_unit, innerjoin=True), joinedload(User.home_store).joinedload(Store.site)
)
# Authentication also sets the audit actor, which therefore costs no additional round trip.
SESSION_USER_QUERY = (
    USER_PROFILE_QUERY.join(UserSession)
    .where(UserSession.id == bindparam("session_id"))
    .add_columns(build_actor_assignment(User.id))
)


class TokenClaims(NamedTuple):
    session_id: UUID
    expires_at: datetime


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def require_active_user(user: User) -> None:
    if not user.business_unit.active:
        raise BusinessUnitInactiveError("Your business unit is inactive")
    if not user.active:
        raise UserInactiveError(f"user_id={user.id} is deactivated")


def create_session_token(db_session: Session, settings: Settings, user: User) -> str:
    require_active_user(user)
    user_session = UserSession(user_id=user.id)
    db_session.add(user_session)
    db_session.flush()
    claims = {"sid": str(user_session.id), "exp": user_session.created_at + SESSION_LIFETIME}
    return jwt.encode(claims, _load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=4096)
def _verify_signature(token: str, secret_key: SecretStr) -> TokenClaims:
    """Only the signature check is cached. Expiry and revocation are checked on every request."""
    try:
        claims = jwt.decode(
            token, _load_signing_key(secret_key), [TOKEN_ALGORITHM], {"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"The bearer token is invalid: {type(error).__name__}") from None
    return TokenClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def decode_session_token(settings: Settings, token: str) -> UUID:
    """Return the id of the UserSession that `token` refers to."""
    claims = _verify_signature(token, settings.secret_key)
    if claims.expires_at <= get_current_time():
        raise UnauthenticatedError(f"The bearer token expired at {claims.expires_at.isoformat()}")
    return claims.session_id


def get_session_user(db_session: Session, session_id: UUID) -> User:
    user: User | None = db_session.scalar(SESSION_USER_QUERY, {"session_id": session_id})
    if user is None:
        raise UnauthenticatedError("The bearer token is revoked")
    require_active_user(user)
    return user


def revoke_session(db_session: Session, session_id: UUID) -> None:
    db_session.execute(delete(UserSession).where(UserSession.id == session_id))
