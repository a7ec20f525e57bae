import pytest

from tests.factories import create_item, create_stock_level
from tests.order_requests import build_catalog_line, submit_order


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit)


@pytest.fixture
def stock_level(db_session, item, store):
    return create_stock_level(db_session, item, store, on_hand=10)


@pytest.fixture
def pending_order(technician_client, db_session, business_unit, store):
    """The technician's order of two catalog lines, with quantities 2 and 3 and no supplier."""
    lines = [build_catalog_line(create_item(db_session, business_unit), qty) for qty in (2, 3)]
    return submit_order(technician_client, store, lines)


@pytest.fixture
def approved_order(approver_client, pending_order):
    return approver_client.post(f"/orders/{pending_order['id']}/approve").json()
