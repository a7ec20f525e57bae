from datetime import timedelta

import pytest
from sqlalchemy import select

from partrun.auth.models import PasswordCode
from partrun.auth.password_change import CODE_ATTEMPT_LIMIT
from partrun.auth.password_reset import RESET_EMAIL_LIMIT
from partrun.core.models import get_current_time
from tests.auth.account_requests import (
    NEW_PASSWORD,
    PASSWORD,
    post_forgot_password,
    post_password_code,
    post_sign_in,
)
from tests.emails import extract_code, list_email_recipients, list_emails, receive_last_email


@pytest.fixture
def reset_code(anonymous_client, user, runtime, smtp_server):
    post_forgot_password(anonymous_client, user.email)
    return extract_code(receive_last_email(runtime, smtp_server))


def post_password_change(client, current_password=PASSWORD):
    return client.post(
        "/me/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    )


def test_acceptance_3_forgot_password_reveals_no_account(anonymous_client, user):
    known_response = post_forgot_password(anonymous_client, user.email)
    unknown_response = post_forgot_password(anonymous_client, "nobody@example.com")

    assert known_response.status_code == unknown_response.status_code == 200
    assert known_response.json() == unknown_response.json()
    assert unknown_response.json() == {"message": "If the account exists, an email was sent."}


def test_forgot_password_sends_nothing_to_unknown_email(anonymous_client, db_session):
    post_forgot_password(anonymous_client, "nobody@example.com")

    assert list_emails(db_session, "password_reset") == []


def test_forgot_password_sends_nothing_to_deactivated_user(anonymous_client, db_session, user):
    user.active = False
    db_session.commit()

    post_forgot_password(anonymous_client, user.email)

    assert list_emails(db_session, "password_reset") == []


def test_forgot_password_ignores_email_case(anonymous_client, db_session, user):
    post_forgot_password(anonymous_client, " Dana@Example.com ")

    assert list_email_recipients(db_session, "password_reset") == [user.email]


def test_forgot_password_limits_emails_without_changing_its_reply(anonymous_client, db_session, user):
    for _ in range(RESET_EMAIL_LIMIT.max_attempts + 1):
        response = post_forgot_password(anonymous_client, user.email)

    assert response.status_code == 200
    assert len(list_emails(db_session, "password_reset")) == RESET_EMAIL_LIMIT.max_attempts


def test_reset_code_signs_user_in(anonymous_client, user, reset_code):
    token = post_password_code(anonymous_client, user.email, reset_code).json()["token"]

    profile = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()
    assert profile["email"] == user.email


def test_reset_code_replaces_password(anonymous_client, user, reset_code):
    post_password_code(anonymous_client, user.email, reset_code)

    assert post_sign_in(anonymous_client, user.email, PASSWORD).status_code == 401
    assert post_sign_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_reset_code_ignores_case_and_separators(anonymous_client, user, reset_code):
    response = post_password_code(anonymous_client, user.email, reset_code.lower().replace("-", " "))

    assert response.status_code == 200


def test_reset_code_revokes_existing_sessions(anonymous_client, create_client, user, reset_code):
    signed_in_client = create_client(user)

    post_password_code(anonymous_client, user.email, reset_code)

    assert signed_in_client.get("/me").status_code == 401


def test_reset_code_is_single_use(anonymous_client, user, reset_code):
    post_password_code(anonymous_client, user.email, reset_code)

    response = post_password_code(anonymous_client, user.email, reset_code)

    assert response.json()["code"] == "password_code_invalid"


def test_reset_code_expires(anonymous_client, user, reset_code, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=61))

    response = post_password_code(anonymous_client, user.email, reset_code)

    assert response.json()["code"] == "password_code_invalid"


def test_reset_code_is_refused_for_another_user(anonymous_client, admin, reset_code):
    response = post_password_code(anonymous_client, admin.email, reset_code)

    assert response.json()["code"] == "password_code_invalid"


def test_reset_code_attempts_are_limited(anonymous_client, user, reset_code):
    for _ in range(CODE_ATTEMPT_LIMIT.max_attempts):
        post_password_code(anonymous_client, user.email, "0000-0000")

    response = post_password_code(anonymous_client, user.email, reset_code)

    assert response.json()["code"] == "rate_limited"


def test_short_password_leaves_reset_code_usable(anonymous_client, user, reset_code):
    assert post_password_code(anonymous_client, user.email, reset_code, "short").status_code == 422
    assert post_password_code(anonymous_client, user.email, reset_code).status_code == 200


def test_delivered_code_is_stored_only_as_hash(db_session, reset_code):
    [notification] = list_emails(db_session, "password_reset")

    assert notification.payload["encryptedCode"] == ""
    assert reset_code not in db_session.scalar(select(PasswordCode.code_hash))


def test_change_password_replaces_password(anonymous_client, create_client, user):
    post_password_change(create_client(user))

    assert post_sign_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_change_password_revokes_only_other_sessions(create_client, user):
    current_client, other_client = create_client(user), create_client(user)

    post_password_change(current_client)

    assert current_client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_change_password_requires_current_password(create_client, user):
    response = post_password_change(create_client(user), current_password="wrong-password")

    assert (response.status_code, response.json()["code"]) == (400, "current_password_incorrect")
