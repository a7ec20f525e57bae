import pytest
from typer.testing import CliRunner

from dev.databases import create_database_if_missing, drop_database
from partrun.cli import cli
from tests.auth.account_requests import PASSWORD, post_sign_in
from tests.processes import build_environment

pytestmark = pytest.mark.committed

OPTIONS = {
    "email": "Priya@example.com",
    "full-name": "Priya Nair",
    "employee-id": "10003",
    "password": PASSWORD,
    "business-unit-name": "Harbor Facilities",
    "business-unit-code": "har",
    "country": "US",
    "currency": "USD",
    "time-zone": "America/Chicago",
}


def run_create_admin(settings, options, input_lines=()):
    arguments = [f"--{name}={value}" for name, value in options.items() if value is not None]
    return CliRunner().invoke(
        cli,
        ["create-admin", *arguments],
        input="\n".join(input_lines),
        env=build_environment(settings),
    )


def test_created_admin_signs_in(runtime, anonymous_client):
    run_create_admin(runtime.settings, OPTIONS)

    profile = post_sign_in(anonymous_client, "priya@example.com").json()["user"]

    assert (profile["role"], profile["businessUnit"]["code"]) == ("admin", "HAR")


def test_prompt_repeats_until_value_is_valid(runtime, anonymous_client):
    run_create_admin(
        runtime.settings, OPTIONS | {"time-zone": None}, input_lines=["Toronto", "America/Toronto"]
    )

    profile = post_sign_in(anonymous_client, "priya@example.com").json()["user"]

    assert profile["businessUnit"]["timeZone"] == "America/Toronto"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"email": "dana@example.com"}, "Account already exists"),
        ({"business-unit-code": "RIV"}, "A business unit has this code"),
        ({"password": "short"}, "at least 8"),
    ],
)
def test_invalid_option_is_reported(runtime, user, overrides, expected_message):
    result = run_create_admin(runtime.settings, OPTIONS | overrides)

    assert result.exit_code == 2
    assert expected_message in result.output


@pytest.fixture
def unmigrated_database_url(settings):
    database_url = f"{settings.database_url}_unmigrated"
    create_database_if_missing(database_url)
    yield database_url
    drop_database(database_url)


def test_unmigrated_database_is_reported(settings, unmigrated_database_url):
    result = run_create_admin(settings.model_copy(update={"database_url": unmigrated_database_url}), OPTIONS)

    assert result.exit_code == 1
    assert "Run `partrun migrate` first" in result.output
