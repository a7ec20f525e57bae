from unittest.mock import Mock

import pytest
from sqlalchemy import exc

from partrun.core.errors import ApiError
from tests.responses import get_error


def test_unknown_path_is_not_found(anonymous_client):
    assert get_error(anonymous_client.get("/missing")) == (404, "not_found")


def test_unsupported_method_keeps_its_status_code(anonymous_client):
    assert get_error(anonymous_client.delete("/dashboard")) == (405, "invalid_request")


def test_malformed_json_is_invalid_request(anonymous_client):
    response = anonymous_client.post("/auth/login", content="{", headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_request")


def test_validation_error_names_each_field(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"email": "10482"})

    assert list(response.json()["details"]["fields"]) == ["body.email", "body.password"]


@pytest.mark.parametrize(
    "error",
    [exc.OperationalError("SELECT 1", None, ConnectionError()), exc.TimeoutError()],
    ids=["connection lost", "pool timeout"],
)
def test_database_failure_is_service_unavailable(technician_client, monkeypatch, error):
    monkeypatch.setattr("partrun.organization.stores.list_stores", Mock(side_effect=error))

    assert get_error(technician_client.get("/stores")) == (503, "service_unavailable")


def test_unhandled_exception_returns_the_error_body(client):
    response = client.get("/test/failures/s3cret")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "Unhandled exception",
        "details": {"requestId": response.headers["X-Request-ID"]},
    }


def test_error_codes_are_unique():
    codes = [error_class.code for error_class in ApiError.__subclasses__()]

    assert sorted(codes) == sorted(set(codes))
