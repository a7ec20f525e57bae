import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from partrun.app import create_app
from partrun.core.runtime import create_runtime


@pytest.fixture
def client_without_database(settings):
    database_url = make_url(settings.database_url)
    missing_url = database_url.set(database=f"{database_url.database}_missing").render_as_string(False)
    return TestClient(create_app(create_runtime(settings.model_copy(update={"database_url": missing_url}))))


def test_readiness_succeeds_with_a_database(anonymous_client):
    assert anonymous_client.get("/health/ready").json() == {"status": "ok"}


def test_readiness_fails_without_a_database(client_without_database):
    assert client_without_database.get("/health/ready").status_code == 503


def test_liveness_succeeds_without_a_database(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200
