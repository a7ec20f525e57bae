import pytest
from typer.testing import CliRunner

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


def run_create_admin(runtime, options, input_lines=()):
    arguments = [f"--{name}={value}" for name, value in options.items() if value is not None]
    return CliRunner().invoke(
        cli,
        ["create-admin", *arguments],
        input="\n".join(input_lines),
        env=build_environment(runtime.settings),
    )


def test_created_admin_signs_in(runtime, anonymous_client):
    run_create_admin(runtime, OPTIONS)

    profile = post_sign_in(anonymous_client, "priya@example.com").json()["user"]

    assert (profile["role"], profile["businessUnit"]["code"]) == ("admin", "HAR")


def test_prompt_repeats_until_value_is_valid(runtime, anonymous_client):
    run_create_admin(runtime, OPTIONS | {"time-zone": None}, input_lines=["Toronto", "America/Toronto"])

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
    result = run_create_admin(runtime, OPTIONS | overrides)

    assert result.exit_code == 2
    assert expected_message in result.output
