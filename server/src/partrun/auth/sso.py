"""Maps an OpenID identity to a user, and hands the session to the app through a single-use code."""

import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete
from sqlalchemy.orm import Session

from partrun.auth.codes import hash_code
from partrun.auth.errors import (
    SsoAccountUnknownError,
    SsoCodeInvalidError,
    SsoEmailUnverifiedError,
    SsoIdentityMismatchError,
)
from partrun.auth.models import SsoCode
from partrun.auth.openid_client import IdentityClaims
from partrun.auth.schemas import SessionResponse, SsoExchangeRequest
from partrun.auth.sign_in import create_session_response
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings
from partrun.organization.models import User
from partrun.organization.sessions import USER_PROFILE_QUERY, require_active_user

SSO_CODE_LIFETIME = timedelta(seconds=60)


def _resolve_user(db_session: Session, settings: Settings, claims: IdentityClaims) -> User:
    """Return the user linked to the identity. At its first sign-in, link it by verified email."""
    issuer_prefix = f"{claims.iss} "
    auth_uid = issuer_prefix + claims.sub
    if linked_user := db_session.scalar(USER_PROFILE_QUERY.where(User.auth_uid == auth_uid)):
        return linked_user

    is_verified = claims.email_verified or claims.xms_edov
    is_trusted = settings.oidc_trust_emails and claims.email_verified is not False
    if not claims.email or not (is_verified or is_trusted):
        raise SsoEmailUnverifiedError(f"sub={claims.sub} has no verified email claim")

    user = db_session.scalar(USER_PROFILE_QUERY.where(User.email == claims.email.strip().lower()))
    if user is None:
        raise SsoAccountUnknownError(f"The email of sub={claims.sub} has no account")
    # A link to a previously configured issuer is replaced. A second subject of this issuer is another person.
    if user.auth_uid and user.auth_uid.startswith(issuer_prefix):
        raise SsoIdentityMismatchError(
            f"user_id={user.id} is linked to a subject other than sub={claims.sub}"
        )
    user.auth_uid = auth_uid
    return user


def issue_sso_code(runtime: Runtime, claims: IdentityClaims, *, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    with runtime.session_factory.begin() as db_session:
        user = _resolve_user(db_session, runtime.settings, claims)
        require_active_user(user)
        db_session.add(
            SsoCode(
                code_hash=hash_code(runtime.settings, code),
                user_id=user.id,
                code_challenge=code_challenge,
                expires_at=get_current_time() + SSO_CODE_LIFETIME,
            )
        )
    return code


def _compute_code_challenge(code_verifier: str) -> str:
    """Apply the S256 method of RFC 7636."""
    return urlsafe_b64encode(sha256(code_verifier.encode()).digest()).decode().rstrip("=")


def exchange_sso_code(
    db_session: Session, settings: Settings, request: SsoExchangeRequest
) -> SessionResponse:
    user_id = db_session.scalar(
        delete(SsoCode)
        .where(
            SsoCode.code_hash == hash_code(settings, request.code),
            SsoCode.code_challenge == _compute_code_challenge(request.code_verifier),
            SsoCode.expires_at > get_current_time(),
        )
        .returning(SsoCode.user_id)
    )
    if user_id is None:
        raise SsoCodeInvalidError("code is unknown, expired or used, or codeVerifier does not match it")
    user = db_session.scalars(USER_PROFILE_QUERY.where(User.id == user_id)).one()
    return create_session_response(db_session, settings, user)
