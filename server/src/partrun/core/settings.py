from enum import StrEnum
from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr, ValidationError, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

ENVIRONMENT_PREFIX = "PARTRUN_"


class WorkOrderSystem(StrEnum):
    MAXIMO = "maximo"
    MAINTAINX = "maintainx"
    HTTP = "http"
    NONE = "none"


class Settings(BaseSettings):
    """Configuration read from PARTRUN_* environment variables. Secrets and addresses have no default."""

    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1, le=30)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    # Prefix of queue and channel names, so that several installations can share one Redis server.
    redis_namespace: str = "partrun"
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    data_directory: Path
    bcrypt_rounds: int = Field(default=12, ge=4, le=16)
    # The prefix of the links that open the app.
    app_url: str = "partrun://"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: EmailStr

    # Single sign-on is available when the issuer and the client id are set.
    oidc_issuer: str | None = Field(default=None, pattern=r"^https?://")
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None
    # Accept emails without a verification claim. Safe only with a single-tenant issuer.
    oidc_trust_emails: bool = False
    sso_redirect_uris: tuple[str, ...] = ("partrun://sso",)

    work_order_system: WorkOrderSystem
    work_order_url: HttpUrl | None = None
    work_order_api_key: SecretStr | None = None

    @field_validator("work_order_url", "work_order_api_key")
    @classmethod
    def require_work_order_setting(cls, value: object, info: ValidationInfo) -> object:
        system = info.data.get("work_order_system")
        if value is None and system != WorkOrderSystem.NONE:
            raise ValueError(f"required unless {ENVIRONMENT_PREFIX}WORK_ORDER_SYSTEM=none")
        return value

    def get_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        messages = [
            f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(messages)) from None
