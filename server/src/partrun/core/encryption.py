"""Encryption at rest for secrets that the server must read back."""

import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from partrun.core.settings import Settings


def _create_fernet(settings: Settings) -> Fernet:
    key = hmac.digest(settings.secret_key.get_secret_value().encode(), b"encryption at rest", "sha256")
    return Fernet(urlsafe_b64encode(key))


def encrypt_secret(settings: Settings, plaintext: str) -> str:
    return _create_fernet(settings).encrypt(plaintext.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    return _create_fernet(settings).decrypt(ciphertext).decode()
