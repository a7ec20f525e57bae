import json
import logging
import subprocess
import sys

import pytest
from fastapi import Request
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from partrun.api import create_api
from partrun.app import create_app
from partrun.core.body_limit import DEFAULT_MAX_BODY_SIZE
from partrun.core.logs import create_json_formatter
from partrun.core.runtime import create_runtime

SECRET = "s3cret"
# Runs in a subprocess, because configure_logging replaces pytest's log handlers.
FAILING_TASK_SCRIPT = f"""
from celery import Celery
from partrun.core.logs import configure_logging

@Celery(broker="memory://").task
def parse_number(text):
    return int(text)

configure_logging()
parse_number.apply(["{SECRET}"])
"""


@pytest.fixture(scope="module")
def client():
    """A client of the API with additional test routes."""
    api = create_api()

    @api.post("/test/uploads", max_body_size=2 * DEFAULT_MAX_BODY_SIZE)
    async def count_bytes(request: Request):
        return len(await request.body())

    @api.get("/test/failures/{token}")
    def raise_error(token: str):
        raise RuntimeError(token)

    return TestClient(api, raise_server_exceptions=False)


@pytest.fixture
def client_without_database(settings):
    database_url = make_url(settings.database_url)
    missing_url = database_url.set(database=f"{database_url.database}_missing").render_as_string(False)
    return TestClient(create_app(create_runtime(settings.model_copy(update={"database_url": missing_url}))))


@pytest.fixture
def json_log(caplog):
    caplog.set_level(logging.INFO, "partrun")
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(create_json_formatter())
    yield caplog
    caplog.handler.setFormatter(default_formatter)


def test_readiness_succeeds_with_a_database(anonymous_client):
    assert anonymous_client.get("/health/ready").json() == {"status": "ok"}


def test_readiness_fails_without_a_database(client_without_database):
    assert client_without_database.get("/health/ready").status_code == 503


def test_liveness_succeeds_without_a_database(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200


def test_oversized_body_is_refused(client):
    response = client.post("/auth/login", content=bytes(DEFAULT_MAX_BODY_SIZE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_oversized_body_without_content_length_is_refused(client):
    response = client.post("/auth/login", content=iter([bytes(DEFAULT_MAX_BODY_SIZE), b"1"]))

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_route_can_declare_a_larger_body_limit(client):
    response = client.post("/test/uploads", content=bytes(DEFAULT_MAX_BODY_SIZE + 1))

    assert response.json() == DEFAULT_MAX_BODY_SIZE + 1


def test_unhandled_exception_returns_the_error_body(client):
    response = client.get(f"/test/failures/{SECRET}")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Unhandled exception",
        "details": {"requestId": response.headers["X-Request-ID"]},
    }


def test_request_log_has_the_request_id_of_the_response(client, json_log):
    response = client.get("/health/live")

    assert json.loads(json_log.text)["request_id"] == response.headers["X-Request-ID"]


def test_request_log_has_the_route_template_instead_of_path_and_query(client, json_log):
    client.get(f"/test/failures/{SECRET}", params={"code": SECRET})

    assert json.loads(json_log.text)["route"] == "/test/failures/{token}"
    assert SECRET not in json_log.text


def test_exception_log_omits_the_exception_message(json_log):
    logging.getLogger("partrun").error("Task failed", exc_info=ValueError(SECRET))

    assert json.loads(json_log.text)["exception"] == "builtins.ValueError"


def test_task_failure_is_logged_without_its_arguments():
    log = subprocess.run([sys.executable, "-c", FAILING_TASK_SCRIPT], capture_output=True, text=True).stderr

    assert json.loads(log)["exception"].endswith("builtins.ValueError")
    assert SECRET not in log
