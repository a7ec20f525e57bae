from datetime import datetime

import pytest

from tests.factories import create_item, create_stock_level, create_supplier
from tests.history_factories import create_past_movement, create_past_order


@pytest.fixture(autouse=True)
def current_time(time_machine):
    """The default period is then 2026-08-01 to 2027-01-10."""
    time_machine.move_to("2027-01-10T18:00Z")


@pytest.fixture
def item(db_session, business_unit):
    supplier = create_supplier(db_session, name="Northfield")
    return create_item(
        db_session, business_unit, sku="FLT-1", name="Filter", category="HVAC", supplier=supplier
    )


@pytest.fixture
def level(db_session, item, store):
    return create_stock_level(db_session, item, store, on_hand=10, unit_cost="4.00")


@pytest.fixture
def create_order(db_session, technician):
    def create_order(*lines, approved_at="2026-12-01T18:00Z", user=technician, **overrides):
        approved_at = datetime.fromisoformat(approved_at) if approved_at else None
        return create_past_order(db_session, user, list(lines), approved_at=approved_at, **overrides)

    return create_order


@pytest.fixture
def create_movement(db_session, technician):
    def create_movement(level, qty_delta, occurred_at="2026-12-15T18:00Z", **overrides):
        occurred_at = datetime.fromisoformat(occurred_at)
        return create_past_movement(
            db_session, level, technician, qty_delta=qty_delta, occurred_at=occurred_at, **overrides
        )

    return create_movement


@pytest.fixture
def get_figures(approver_client):
    """Return a function that gets the approver's overview, which has one currency."""

    def get_figures(**params):
        response = approver_client.get("/reports/overview", params=params)
        assert response.status_code == 200, response.text
        [figures] = response.json()["currencies"]
        return figures

    return get_figures
