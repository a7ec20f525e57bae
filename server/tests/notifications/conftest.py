from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from partrun.app import create_app
from partrun.core.runtime import Runtime
from tests.factories import create_item
from tests.order_requests import build_catalog_line, submit_order
from tests.smtp_server import find_free_port


@pytest.fixture
def order_lines(db_session, business_unit):
    return [build_catalog_line(create_item(db_session, business_unit), qty=2) for _ in range(2)]


@pytest.fixture
def order(technician_client, approver, store, order_lines):
    return submit_order(technician_client, store, order_lines)


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def isolated_redis_settings(settings, redis_port):
    """Settings whose Redis is down until the test starts one on `redis_port`."""
    return settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})


@pytest.fixture
def start_api_instance(runtime, engine):
    """Return a function that starts another app, which shares only PostgreSQL and Redis with the first."""
    with ExitStack() as exit_stack:

        def start_api_instance(settings):
            app = create_app(Runtime(settings, sessionmaker(engine, expire_on_commit=False)))
            return exit_stack.enter_context(TestClient(app))

        yield start_api_instance
