from datetime import timedelta

import pytest

from partrun.core.models import get_current_time
from partrun.notifications.contents import LowStockContent
from partrun.notifications.outbox import queue_email
from partrun.notifications.tasks import send_due_emails
from partrun.organization.models import Role
from tests.auth.account_requests import post_forgot_password, post_password_code
from tests.emails import extract_code, list_emails, receive_last_email
from tests.factories import create_business_unit, create_user
from tests.responses import get_error


@pytest.fixture
def refuse_queued_email(db_session, runtime, smtp_server):
    """Return a function that makes the one queued email of `kind` fail, and returns it."""

    def refuse_queued_email(kind):
        smtp_server.error_reply = "550 No such user"
        send_due_emails(runtime)
        smtp_server.error_reply = None
        [notification] = list_emails(db_session, kind)
        return notification

    return refuse_queued_email


@pytest.fixture
def failed_notification(db_session, technician, refuse_queued_email):
    queue_email(db_session, technician, LowStockContent(item_count=3))
    db_session.commit()
    return refuse_queued_email("low_stock")


@pytest.fixture
def failed_invitation(admin_client, technician, refuse_queued_email):
    admin_client.post(f"/admin/users/{technician.id}/invitation")
    return refuse_queued_email("invitation")


@pytest.fixture
def failed_reset(anonymous_client, technician, refuse_queued_email):
    post_forgot_password(anonymous_client, technician.email)
    return refuse_queued_email("password_reset")


def post_retry(client, notification):
    return client.post(f"/admin/failed-emails/{notification.id}/retry")


def test_admin_sees_refused_email_with_its_cause(admin_client, technician, failed_notification):
    [failed_email] = admin_client.get("/admin/failed-emails").json()["items"]

    assert (failed_email["email"], failed_email["status"]) == (technician.email, "failed")
    assert "No such user" in failed_email["lastError"]


def test_retry_sends_failed_email(admin_client, technician, failed_notification, runtime, smtp_server):
    post_retry(admin_client, failed_notification)
    send_due_emails(runtime)

    assert [message["To"] for message in smtp_server.messages] == [technician.email]


def test_failed_email_is_outside_scope_of_sibling_admin(create_client, db_session, failed_notification):
    client = create_client(create_user(db_session, create_business_unit(db_session), role=Role.ADMIN))

    assert client.get("/admin/failed-emails").json()["items"] == []
    assert post_retry(client, failed_notification).status_code == 404


@pytest.mark.parametrize("fixture_name", ["failed_invitation", "failed_reset"])
def test_retry_after_expiry_sends_working_code(
    request, admin_client, anonymous_client, technician, runtime, smtp_server, time_machine, fixture_name
):
    notification = request.getfixturevalue(fixture_name)
    time_machine.move_to(get_current_time() + timedelta(days=8))

    post_retry(admin_client, notification)

    code = extract_code(receive_last_email(runtime, smtp_server))
    assert post_password_code(anonymous_client, technician.email, code).status_code == 200


def test_invitation_retry_is_refused_once_password_is_set(
    admin_client, db_session, technician, failed_invitation
):
    technician.password_hash = "hash"
    db_session.commit()

    assert get_error(post_retry(admin_client, failed_invitation)) == (409, "invitation_not_pending")


def test_reset_retry_is_refused_for_deactivated_user(admin_client, db_session, technician, failed_reset):
    technician.active = False
    db_session.commit()

    assert get_error(post_retry(admin_client, failed_reset)) == (409, "recipient_inactive")


def test_email_whose_code_expired_in_queue_fails_unsent(
    admin_client, anonymous_client, technician, runtime, smtp_server, time_machine
):
    post_forgot_password(anonymous_client, technician.email)
    time_machine.move_to(get_current_time() + timedelta(minutes=61))

    send_due_emails(runtime)

    [failed_email] = admin_client.get("/admin/failed-emails").json()["items"]
    assert failed_email["lastError"] == "The code expired before the email was delivered"
    assert smtp_server.messages == []
