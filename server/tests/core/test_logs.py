import json
import logging
import subprocess
import sys

import pytest

from partrun.core.logs import create_json_formatter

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


@pytest.fixture
def json_log(caplog):
    caplog.set_level(logging.INFO, "partrun")
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(create_json_formatter())
    yield caplog
    caplog.handler.setFormatter(default_formatter)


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
