import os
from pathlib import Path

from sqlalchemy import make_url

from partrun.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("PARTRUN_DATABASE_URL", "postgresql://localhost/partrun_dev")
REDIS_URL = os.environ.get("PARTRUN_REDIS_URL", "redis://localhost:6379")
LOG_LEVEL = os.environ.get("PARTRUN_DEV_LOG_LEVEL", "WARNING")
BIND_HOST = os.environ.get("PARTRUN_DEV_BIND_HOST", "127.0.0.1")
# The host at which a phone or browser reaches this machine.
PUBLIC_HOST = os.environ.get("PARTRUN_DEV_PUBLIC_HOST", "127.0.0.1")

API_PORT = int(os.environ.get("PARTRUN_DEV_PORT", "8000"))
WORK_ORDER_PORT = API_PORT + 1
SMTP_PORT = API_PORT + 2
OIDC_PORT = API_PORT + 4
SUPPLIER_PORT = API_PORT + 5
APP_PORT = int(os.environ.get("PARTRUN_DEV_APP_PORT", "8081"))

WORK_ORDER_API_KEY = "dev-work-order-key"


def create_dev_settings(database_url: str = DATABASE_URL, **overrides: object) -> Settings:
    """Return settings that point at the mock servers. Files and Redis keys are separate per database."""
    database_name = str(make_url(database_url).database)
    values = {
        "database_url": database_url,
        "redis_url": REDIS_URL,
        "redis_namespace": database_name,
        "secret_key": "dev-secret-key-not-for-production-use",
        "public_url": f"http://{PUBLIC_HOST}:{API_PORT}",
        "data_directory": SERVER_DIRECTORY / ".data" / database_name,
        "app_url": os.environ.get("PARTRUN_APP_URL", f"http://{PUBLIC_HOST}:{APP_PORT}/"),
        "smtp_host": "127.0.0.1",
        "smtp_port": SMTP_PORT,
        "smtp_security": "none",
        "email_from": "partrun@example.com",
        "oidc_issuer": f"http://{PUBLIC_HOST}:{OIDC_PORT}",
        "oidc_client_id": "partrun",
        "oidc_client_secret": "dev-oidc-client-secret",
        "sso_redirect_uris": [
            "partrun://sso",
            f"exp://{PUBLIC_HOST}:{APP_PORT}/--/sso",
            f"http://{PUBLIC_HOST}:{APP_PORT}/sso",
            f"http://localhost:{APP_PORT}/sso",
        ],
        "work_order_system": "maximo",
        "work_order_url": f"http://127.0.0.1:{WORK_ORDER_PORT}",
        "work_order_api_key": WORK_ORDER_API_KEY,
    }
    return Settings.model_validate(values | overrides)
