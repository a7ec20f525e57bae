"""Requests and email delivery with a real worker, while Redis or SMTP is down."""

import signal

import pytest

from tests.auth.account_requests import post_forgot_password
from tests.emails import list_emails
from tests.processes import run_redis_server, run_worker_process, wait_until
from tests.smtp_server import run_smtp_server

pytestmark = pytest.mark.committed


@pytest.fixture
def client(start_api_instance, isolated_redis_settings):
    return start_api_instance(isolated_redis_settings)


@pytest.fixture
def worker(runtime, isolated_redis_settings):
    with run_worker_process(isolated_redis_settings) as process:
        yield process


def test_email_queued_during_smtp_outage_arrives_afterwards(
    client, worker, db_session, technician, settings, redis_port
):
    with run_redis_server(redis_port):
        response = post_forgot_password(client, technician.email)
        wait_until(lambda: list_emails(db_session, "password_reset")[0].last_error)

        with run_smtp_server(settings.smtp_port) as smtp_server:
            wait_until(lambda: smtp_server.messages)

    assert response.status_code == 200
    assert [message["To"] for message in smtp_server.messages] == [technician.email]


def test_email_queued_during_redis_outage_arrives_after_restart(
    client, worker, technician, admin, smtp_server, redis_port
):
    with run_redis_server(redis_port):
        post_forgot_password(client, admin.email)
        wait_until(lambda: smtp_server.messages)

    response = post_forgot_password(client, technician.email)
    with run_redis_server(redis_port):
        wait_until(lambda: len(smtp_server.messages) == 2)

    assert response.status_code == 200
    assert smtp_server.messages[1]["To"] == technician.email


def test_request_succeeds_while_redis_hangs(client, technician, redis_port):
    with run_redis_server(redis_port) as redis_process:
        redis_process.send_signal(signal.SIGSTOP)

        assert post_forgot_password(client, technician.email).status_code == 200
