import threading
import time
from collections import Counter
from functools import partial
from unittest.mock import patch

import bcrypt
import pytest

from partrun.app import MAX_CONCURRENT_SIGN_IN_COUNT
from partrun.auth.passwords import hash_password
from partrun.auth.sign_in import ADDRESS_FAILURE_LIMIT, EMAIL_FAILURE_LIMIT
from partrun.core.models import get_current_time
from partrun.core.rate_limit import consume_attempt
from tests.auth.account_requests import EMAIL, PASSWORD, post_sign_in
from tests.concurrency import run_concurrently
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("user")


def exhaust_attempts(client, email=EMAIL, password="wrong password"):
    for _ in range(EMAIL_FAILURE_LIMIT.max_attempts):
        post_sign_in(client, email, password)


def test_token_authenticates_requests(anonymous_client):
    session = post_sign_in(anonymous_client).json()

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json() == session["user"]


def test_email_is_trimmed_and_lowercased(anonymous_client):
    assert post_sign_in(anonymous_client, email=" Dana@Example.COM ").json()["user"]["email"] == EMAIL


@pytest.mark.parametrize("password", ["wrong password", PASSWORD.upper(), f"{PASSWORD} ", f"{PASSWORD}\0"])
def test_wrong_password_is_refused(anonymous_client, password):
    assert get_error(post_sign_in(anonymous_client, password=password)) == (401, "invalid_credentials")


def test_password_is_compared_past_72_bytes(anonymous_client, db_session, settings, user):
    user.password_hash = hash_password(settings, "é" * 72 + "1")
    db_session.commit()

    assert post_sign_in(anonymous_client, password="é" * 72 + "1").status_code == 200
    assert post_sign_in(anonymous_client, password="é" * 72 + "2").status_code == 401


def test_overlong_password_is_refused_and_not_echoed(anonymous_client):
    response = post_sign_in(anonymous_client, password="secret" * 30)

    assert get_error(response) == (422, "invalid_request")
    assert "secret" not in response.text


def test_unknown_email_gets_same_response_as_wrong_password(anonymous_client):
    expected_body = post_sign_in(anonymous_client, password="wrong password").json()

    assert post_sign_in(anonymous_client, email="unknown@example.com").json() == expected_body


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_failure_computes_one_hash_whether_or_not_email_exists(anonymous_client, email):
    # The first failure of a process also creates passlib's dummy hash.
    post_sign_in(anonymous_client, email, "wrong password")

    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as hashpw:
        post_sign_in(anonymous_client, email, "wrong password")

    assert hashpw.call_count == 1


def test_user_without_password_is_refused(anonymous_client, technician):
    assert get_error(post_sign_in(anonymous_client, email=technician.email)) == (401, "invalid_credentials")


def test_acceptance_1_inactive_business_unit_is_refused(anonymous_client, db_session, business_unit):
    business_unit.active = False
    db_session.commit()

    response = post_sign_in(anonymous_client)

    assert get_error(response) == (403, "business_unit_inactive")
    assert response.json()["message"] == "Your business unit is inactive"


def test_wrong_password_does_not_reveal_inactive_business_unit(anonymous_client, db_session, business_unit):
    business_unit.active = False
    db_session.commit()

    assert get_error(post_sign_in(anonymous_client, password="wrong")) == (401, "invalid_credentials")


def test_correct_password_in_inactive_business_unit_is_not_counted(
    anonymous_client, db_session, business_unit
):
    business_unit.active = False
    db_session.commit()
    exhaust_attempts(anonymous_client, password=PASSWORD)

    assert get_error(post_sign_in(anonymous_client)) == (403, "business_unit_inactive")


def test_deactivated_user_is_refused(anonymous_client, db_session, user):
    user.active = False
    db_session.commit()

    assert get_error(post_sign_in(anonymous_client)) == (403, "user_inactive")


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_failures_are_limited_per_email(anonymous_client, email):
    exhaust_attempts(anonymous_client, email)

    response = post_sign_in(anonymous_client, email)

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["details"] == {"retryAfterMinutes": 15}


def test_email_limit_does_not_affect_other_emails(anonymous_client):
    exhaust_attempts(anonymous_client, "other@example.com")

    assert post_sign_in(anonymous_client).status_code == 200


def test_failures_are_limited_per_address(anonymous_client, db_session):
    for _ in range(ADDRESS_FAILURE_LIMIT.max_attempts):
        consume_attempt(db_session, ADDRESS_FAILURE_LIMIT, "testclient")
    db_session.commit()

    assert get_error(post_sign_in(anonymous_client)) == (429, "rate_limited")


def test_successful_sign_ins_do_not_count_toward_address_limit(anonymous_client, db_session):
    for _ in range(ADDRESS_FAILURE_LIMIT.max_attempts - 1):
        consume_attempt(db_session, ADDRESS_FAILURE_LIMIT, "testclient")
    db_session.commit()

    assert [post_sign_in(anonymous_client).status_code for _ in range(3)] == [200, 200, 200]


def test_limit_expires_after_window(anonymous_client, time_machine):
    exhaust_attempts(anonymous_client)

    time_machine.move_to(get_current_time() + EMAIL_FAILURE_LIMIT.window)

    assert post_sign_in(anonymous_client).status_code == 200


def test_successful_sign_ins_are_not_limited(anonymous_client):
    exhaust_attempts(anonymous_client, password=PASSWORD)

    assert post_sign_in(anonymous_client).status_code == 200


@pytest.mark.committed
def test_concurrent_failures_cannot_exceed_limit(anonymous_client):
    responses = run_concurrently([partial(post_sign_in, anonymous_client, password="wrong password")] * 30)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}


@pytest.mark.committed
def test_burst_of_sign_ins_occupies_a_limited_number_of_threads(anonymous_client):
    busy_thread_ids, busy_thread_counts = set(), []

    def verify_slowly(*_arguments):
        busy_thread_ids.add(threading.get_ident())
        time.sleep(0.2)
        busy_thread_counts.append(len(busy_thread_ids))
        busy_thread_ids.remove(threading.get_ident())
        return True

    with patch("partrun.auth.sign_in.verify_password", verify_slowly):
        run_concurrently([partial(post_sign_in, anonymous_client)] * 2 * MAX_CONCURRENT_SIGN_IN_COUNT)

    assert max(busy_thread_counts) <= MAX_CONCURRENT_SIGN_IN_COUNT
