from functools import cache

from passlib.context import CryptContext

from partrun.core.settings import Settings


@cache
def _get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores password bytes past 72; bcrypt_sha256 hashes all of them.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def hash_password(settings: Settings, password: str) -> str:
    return _get_crypt_context(settings.bcrypt_rounds).hash(password)


def verify_password(settings: Settings, password: str, password_hash: str | None) -> bool:
    """Check `password`. For `password_hash=None`, passlib verifies a dummy hash to take the same time."""
    return _get_crypt_context(settings.bcrypt_rounds).verify(password, password_hash)
