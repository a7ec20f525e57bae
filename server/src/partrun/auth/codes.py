"""Invitation and reset codes, which a person can type: eight characters, shown as ABCD-2345."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from partrun.auth.models import PasswordCode, PasswordCodePurpose
from partrun.core.encryption import encrypt_secret
from partrun.core.models import get_current_time
from partrun.core.settings import Settings
from partrun.notifications.contents import PasswordCodeContent
from partrun.organization.models import User

# Excludes the characters that look alike: 0 and O; 1, I and L; U and V.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTWXYZ"
CODE_GROUP_LENGTH = 4


def _generate_code_group() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))


def hash_code(settings: Settings, code: str) -> str:
    """Return a keyed hash, so that a copy of the database does not allow an offline search."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), code.encode(), "sha256").hex()


def hash_password_code(settings: Settings, code: str) -> str:
    """Hash `code`, ignoring case, spaces and dashes."""
    return hash_code(settings, "".join(filter(str.isalnum, code)).upper())


def issue_password_code(
    db_session: Session, settings: Settings, *, user: User, purpose: PasswordCodePurpose, lifetime: timedelta
) -> PasswordCodeContent:
    """Store the hash of a new code, which replaces the user's earlier code for `purpose`."""
    code = f"{_generate_code_group()}-{_generate_code_group()}"
    expires_at = get_current_time() + lifetime
    values = {"code_hash": hash_password_code(settings, code), "expires_at": expires_at}
    db_session.execute(
        insert(PasswordCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[PasswordCode.user_id, PasswordCode.purpose], set_=values)
    )
    return PasswordCodeContent(encrypted_code=encrypt_secret(settings, code), expires_at=expires_at)
