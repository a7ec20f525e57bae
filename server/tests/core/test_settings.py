import os
from unittest.mock import patch

import pytest

from partrun.core.settings import load_settings

REQUIRED_VARIABLES = {
    "PARTRUN_DATABASE_URL": "postgresql://localhost/partrun",
    "PARTRUN_REDIS_URL": "redis://localhost",
    "PARTRUN_SECRET_KEY": "s" * 32,
    "PARTRUN_PUBLIC_URL": "https://partrun.example.com",
    "PARTRUN_DATA_DIRECTORY": "/var/lib/partrun",
    "PARTRUN_SMTP_HOST": "mail.example.com",
    "PARTRUN_EMAIL_FROM": "partrun@example.com",
    "PARTRUN_WORK_ORDER_SYSTEM": "maximo",
    "PARTRUN_WORK_ORDER_URL": "https://maximo.example.com",
    "PARTRUN_WORK_ORDER_API_KEY": "maximo-key",
}


def load_with_overrides(**overrides):
    """Load the settings from REQUIRED_VARIABLES. An override of None removes its variable."""
    variables = {name: value for name, value in (REQUIRED_VARIABLES | overrides).items() if value is not None}
    with patch.dict(os.environ, variables, clear=True):
        return load_settings()


@pytest.mark.parametrize("system", ["maximo", "maintainx", "http", "none"])
def test_work_order_system_is_read_from_environment(system):
    assert load_with_overrides(PARTRUN_WORK_ORDER_SYSTEM=system).work_order_system == system


@pytest.mark.parametrize("value", [None, ""])
@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(name, value):
    with pytest.raises(SystemExit, match=f"^{name}: .*required.*$"):
        load_with_overrides(**{name: value})


def test_each_missing_variable_has_its_own_line():
    with pytest.raises(SystemExit, match=r"PARTRUN_WORK_ORDER_URL: .*\nPARTRUN_WORK_ORDER_API_KEY: "):
        load_with_overrides(PARTRUN_WORK_ORDER_URL=None, PARTRUN_WORK_ORDER_API_KEY=None)


def test_system_none_needs_no_url_or_key():
    settings = load_with_overrides(
        PARTRUN_WORK_ORDER_SYSTEM="none", PARTRUN_WORK_ORDER_URL=None, PARTRUN_WORK_ORDER_API_KEY=None
    )

    assert (settings.work_order_url, settings.work_order_api_key) == (None, None)


@pytest.mark.parametrize(
    "name",
    [
        "PARTRUN_DATABASE_URL",
        "PARTRUN_REDIS_URL",
        "PARTRUN_SECRET_KEY",
        "PARTRUN_PUBLIC_URL",
        "PARTRUN_WORK_ORDER_SYSTEM",
        "PARTRUN_WORK_ORDER_URL",
    ],
)
def test_invalid_variable_is_named_without_its_value(name):
    with pytest.raises(SystemExit, match=f"^{name}: ") as exit_info:
        load_with_overrides(**{name: "mistyped-value"})

    assert "mistyped-value" not in str(exit_info.value)
