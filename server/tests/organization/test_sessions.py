from datetime import timedelta

import pytest
import time_machine

from dev.settings import create_dev_settings
from partrun.organization.models import Role
from partrun.organization.sessions import create_session_token
from tests.responses import get_error


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer abc"}, {"Authorization": "Basic abc"}])
def test_request_without_valid_token_is_refused(anonymous_client, headers):
    assert get_error(anonymous_client.get("/me", headers=headers)) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_refused(anonymous_client, db_session, technician):
    token = create_session_token(db_session, create_dev_settings(secret_key="k" * 32), technician)

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("age_days", "expected_status_code"), [(89, 200), (91, 401)])
def test_token_expires_after_90_days(technician_client, age_days, expected_status_code):
    with time_machine.travel(timedelta(days=age_days)):
        assert technician_client.get("/me").status_code == expected_status_code


def test_token_that_was_accepted_before_still_expires(technician_client):
    technician_client.get("/me").raise_for_status()

    with time_machine.travel(timedelta(days=91)):
        assert get_error(technician_client.get("/me")) == (401, "unauthenticated")


def test_sign_out_revokes_token(technician_client):
    technician_client.post("/auth/logout")

    assert get_error(technician_client.get("/me")) == (401, "unauthenticated")


def test_sign_out_keeps_other_sessions(create_client, technician, technician_client):
    create_client(technician).post("/auth/logout").raise_for_status()

    assert technician_client.get("/me").status_code == 200


def test_business_unit_deactivation_applies_to_next_request(technician_client, db_session, business_unit):
    business_unit.active = False
    db_session.commit()

    assert get_error(technician_client.get("/me")) == (403, "business_unit_inactive")


def test_user_deactivation_applies_to_next_request(technician_client, db_session, technician):
    technician.active = False
    db_session.commit()

    assert get_error(technician_client.get("/orders")) == (403, "user_inactive")


def test_role_change_applies_to_next_request(approver_client, db_session, approver):
    approver.role = Role.TECHNICIAN
    db_session.commit()

    assert get_error(approver_client.get("/approvals")) == (403, "forbidden")
