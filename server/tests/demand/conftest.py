from datetime import timedelta

import pytest

from partrun.core.models import get_current_time
from tests.factories import create_item, create_stock_level, create_supplier
from tests.history_factories import create_past_movement


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit, supplier=create_supplier(db_session))


@pytest.fixture
def level(db_session, item, store):
    return create_stock_level(db_session, item, store, on_hand=12, reorder_point=1, max=3, lead_time_days=7)


@pytest.fixture
def record_weekly_usage(db_session, technician):
    """Return a function that issues one quantity a week, the last one a week ago."""

    def record_weekly_usage(level, quantities):
        for age_weeks, qty in enumerate(reversed(quantities), start=1):
            if qty:
                occurred_at = get_current_time() - timedelta(weeks=age_weeks)
                create_past_movement(db_session, level, technician, qty_delta=-qty, occurred_at=occurred_at)

    return record_weekly_usage


@pytest.fixture(autouse=True)
def current_time(time_machine):
    time_machine.move_to("2027-01-10T18:00Z")
