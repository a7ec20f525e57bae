from datetime import timedelta

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from httpx2 import URL, MockTransport

from partrun.auth.openid_client import OpenIdClient
from partrun.core.models import get_current_time
from partrun.core.runtime import Runtime
from tests.auth.mock_provider import MockOpenIdProvider

CODE_VERIFIER = "v" * 43
VERIFIED_CLAIMS = {"sub": "subject-1", "email": "Dana@example.com", "email_verified": True}
ENTRA_CLAIMS = {"sub": "subject-1", "email": "dana@example.com"}


@pytest.fixture
def provider(settings):
    return MockOpenIdProvider(settings)


@pytest.fixture(autouse=True)
def override_settings(lifespan_client, runtime, provider):
    """Connect the app to `provider`, and return a function that changes the app's settings."""
    app_state = lifespan_client.app.state

    def override_settings(**overrides):
        settings = runtime.settings.model_copy(update=overrides)
        app_state.runtime = Runtime(settings, runtime.session_factory)
        app_state.openid_client = OpenIdClient(settings, MockTransport(provider.handle_request))

    override_settings()
    yield override_settings
    app_state.runtime = runtime
    app_state.openid_client = OpenIdClient(runtime.settings)


def get_redirect_parameters(response):
    return dict(URL(response.headers["Location"]).params)


def start_sso(client, redirect_uri="partrun://sso"):
    parameters = {
        "redirectUri": redirect_uri,
        "state": "app-state",
        "codeChallenge": create_s256_code_challenge(CODE_VERIFIER),
    }
    return client.get("/auth/sso/start", params=parameters, follow_redirects=False)


def send_callback(client, **parameters):
    return get_redirect_parameters(
        client.get("/auth/sso/callback", params=parameters, follow_redirects=False)
    )


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/sso", json={"code": code, "codeVerifier": code_verifier}).json()


@pytest.fixture
def authorize_identity(anonymous_client, provider, user):
    """Return a function that runs the browser's part and returns the parameters that reach the app."""

    def authorize_identity(claims):
        authorization = get_redirect_parameters(start_sso(anonymous_client))
        provider.id_token_claims = {"nonce": authorization["nonce"]} | claims
        return send_callback(anonymous_client, state=authorization["state"], code="provider-code")

    return authorize_identity


def test_options_have_start_url_when_sso_is_configured(anonymous_client, settings):
    options = anonymous_client.get("/auth/options").json()

    assert options == {"ssoStartUrl": f"{settings.public_url}auth/sso/start"}


def test_options_have_no_start_url_without_issuer(anonymous_client, override_settings):
    override_settings(oidc_issuer=None)

    assert anonymous_client.get("/auth/options").json() == {"ssoStartUrl": None}


def test_verified_email_signs_user_in(anonymous_client, authorize_identity, user):
    result = authorize_identity(VERIFIED_CLAIMS)

    assert exchange_code(anonymous_client, result["code"])["user"]["email"] == user.email


def test_email_is_read_from_userinfo_when_id_token_omits_it(authorize_identity, provider):
    provider.userinfo_claims = VERIFIED_CLAIMS

    assert "code" in authorize_identity({"sub": "subject-1"})


def test_linked_subject_identifies_user_after_email_change(anonymous_client, authorize_identity, user, admin):
    authorize_identity(VERIFIED_CLAIMS)

    result = authorize_identity(VERIFIED_CLAIMS | {"email": admin.email})

    assert exchange_code(anonymous_client, result["code"])["user"]["email"] == user.email


def test_second_subject_with_same_email_is_refused(authorize_identity):
    authorize_identity(VERIFIED_CLAIMS)

    assert authorize_identity(VERIFIED_CLAIMS | {"sub": "subject-2"})["error"] == "sso_identity_mismatch"


@pytest.mark.parametrize(
    ("claims", "expected_error"),
    [
        (VERIFIED_CLAIMS | {"email": "nobody@example.com"}, "sso_account_unknown"),
        (VERIFIED_CLAIMS | {"email_verified": False}, "sso_email_unverified"),
        (ENTRA_CLAIMS, "sso_email_unverified"),
        (VERIFIED_CLAIMS | {"iss": "https://other.example.com"}, "sso_failed"),
        (VERIFIED_CLAIMS | {"aud": "other-client"}, "sso_failed"),
        (VERIFIED_CLAIMS | {"nonce": "other-nonce"}, "sso_failed"),
        (VERIFIED_CLAIMS | {"exp": 1}, "sso_failed"),
    ],
)
def test_refused_identity_reaches_app_as_error_code(authorize_identity, claims, expected_error):
    assert authorize_identity(claims) == {"state": "app-state", "error": expected_error}


def test_entra_domain_owner_claim_verifies_email(authorize_identity):
    assert "code" in authorize_identity(ENTRA_CLAIMS | {"xms_edov": True})


def test_trusted_issuer_needs_no_verification_claim(authorize_identity, override_settings):
    override_settings(oidc_trust_emails=True)

    assert "code" in authorize_identity(ENTRA_CLAIMS)


def test_inactive_business_unit_reaches_app_as_error_code(authorize_identity, db_session, business_unit):
    business_unit.active = False
    db_session.commit()

    assert authorize_identity(VERIFIED_CLAIMS)["error"] == "business_unit_inactive"


def test_cancellation_reaches_app_as_error_code(anonymous_client):
    start_sso(anonymous_client)

    assert send_callback(anonymous_client, error="access_denied")["error"] == "sso_cancelled"


def test_provider_outage_reaches_app_as_error_code(anonymous_client, provider):
    provider.is_available = False

    assert get_redirect_parameters(start_sso(anonymous_client))["error"] == "sso_unavailable"


def test_callback_without_cookie_reaches_app_as_error_code(anonymous_client):
    assert send_callback(anonymous_client, state="state", code="provider-code") == {"error": "sso_failed"}


def test_unlisted_redirect_uri_is_refused(anonymous_client):
    assert start_sso(anonymous_client, redirect_uri="partrun://sso/other").status_code == 422


def test_replayed_code_is_refused(anonymous_client, authorize_identity):
    code = authorize_identity(VERIFIED_CLAIMS)["code"]
    exchange_code(anonymous_client, code)

    assert exchange_code(anonymous_client, code)["code"] == "sso_code_invalid"


def test_code_requires_matching_verifier(anonymous_client, authorize_identity):
    code = authorize_identity(VERIFIED_CLAIMS)["code"]

    assert exchange_code(anonymous_client, code, code_verifier="x" * 43)["code"] == "sso_code_invalid"


def test_code_expires_after_one_minute(anonymous_client, authorize_identity, time_machine):
    code = authorize_identity(VERIFIED_CLAIMS)["code"]
    time_machine.move_to(get_current_time() + timedelta(seconds=61))

    assert exchange_code(anonymous_client, code)["code"] == "sso_code_invalid"
