from datetime import datetime

import pytest
from sqlalchemy import select

from partrun.organization.models import StoreKind
from partrun.stock.models import DAYS_LEFT_SORT_KEY, MovementKind, StockLevel
from tests.factories import create_business_unit, create_item, create_stock_level, create_user
from tests.history_factories import create_past_movement, create_past_reversal


@pytest.fixture
def create_movement(db_session, level, technician):
    def create_movement(timestamp, qty_delta, **overrides):
        occurred_at = datetime.fromisoformat(timestamp)
        return create_past_movement(
            db_session, level, technician, qty_delta=qty_delta, occurred_at=occurred_at, **overrides
        )

    return create_movement


def get_usage(client, level):
    return client.get(f"/stores/{level.store_id}/items/{level.item_id}/usage")


def get_used_weeks(client, level):
    return {
        week["startDate"]: week["qty"] for week in get_usage(client, level).json()["weeks"] if week["qty"]
    }


def test_usage_is_summed_by_local_week(technician_client, level, create_movement):
    create_movement("2027-01-03T23:30-06:00", -2)
    create_movement("2027-01-04T00:30-06:00", -3)
    create_movement("2027-01-10T09:00-06:00", -4)

    assert get_used_weeks(technician_client, level) == {"2026-12-28": 2, "2027-01-04": 7}


def test_return_is_deducted_from_issue_to_its_work_order(technician_client, level, create_movement):
    create_movement("2026-12-29T12:00Z", -5, work_order_no="WO-1")
    create_movement("2027-01-05T12:00Z", -4, work_order_no="WO-2")
    create_movement("2027-01-06T12:00Z", 2, work_order_no="WO-1", kind=MovementKind.RETURN)

    assert get_used_weeks(technician_client, level) == {"2026-12-28": 3, "2027-01-04": 4}


def test_reversed_issue_is_not_usage(technician_client, db_session, technician, level, create_movement):
    create_past_reversal(db_session, level, technician, create_movement("2027-01-05T12:00Z", -5))

    assert get_used_weeks(technician_client, level) == {}


def test_count_is_not_usage(technician_client, level, create_movement):
    create_movement("2027-01-05T12:00Z", -5, kind=MovementKind.COUNT, work_order_no=None)

    assert get_used_weeks(technician_client, level) == {}


@pytest.mark.parametrize(
    ("store_kind", "expected"), [(StoreKind.WAREHOUSE, {"2027-01-04": 5}), (StoreKind.CRIB, {})]
)
def test_transfer_is_usage_only_at_warehouse(technician_client, level, create_movement, store_kind, expected):
    level.store.kind = store_kind
    create_movement("2027-01-05T12:00Z", -5, kind=MovementKind.TRANSFER_OUT, work_order_no=None)

    assert get_used_weeks(technician_client, level) == expected


def test_days_left_excludes_reserved_stock(technician_client, db_session, item, store):
    level = create_stock_level(db_session, item, store, on_hand=30, reserved=6, weekly_forecast=8)

    assert get_usage(technician_client, level).json()["daysLeft"] == 21


def test_sort_key_orders_levels_by_days_left(db_session, business_unit, store):
    for on_hand, weekly_forecast in [(1, None), (2, 0.5), (0, None), (9, 21)]:
        item = create_item(db_session, business_unit)
        create_stock_level(db_session, item, store, on_hand=on_hand, weekly_forecast=weekly_forecast)

    levels = db_session.scalars(select(StockLevel).order_by(DAYS_LEFT_SORT_KEY))

    assert [level.days_left for level in levels] == [0, 3, 28, None]


def test_usage_of_other_business_unit_is_not_found(create_client, db_session, level):
    other_user = create_user(db_session, create_business_unit(db_session))

    assert get_usage(create_client(other_user), level).status_code == 404
