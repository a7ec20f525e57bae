from datetime import date, datetime

import pytest

from partrun.orders.numbering import OrderNumberCounter, allocate_order_number
from tests.factories import create_business_unit, insert_row


def allocate_number(db_session, business_unit, timestamp="2027-01-11T18:00Z"):
    return allocate_order_number(db_session, business_unit, datetime.fromisoformat(timestamp))


def test_sequence_increments_from_1(db_session, business_unit):
    numbers = [allocate_number(db_session, business_unit) for _ in range(2)]

    assert numbers == ["RIV-20270111-0001", "RIV-20270111-0002"]


def test_sequence_restarts_each_day(db_session, business_unit):
    allocate_number(db_session, business_unit, "2027-01-11T18:00Z")

    assert allocate_number(db_session, business_unit, "2027-01-12T18:00Z") == "RIV-20270112-0001"


def test_sequence_is_separate_per_business_unit(db_session, business_unit):
    allocate_number(db_session, business_unit)

    assert allocate_number(db_session, create_business_unit(db_session, code="MTL")) == "MTL-20270111-0001"


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [("2027-01-12T04:30Z", "TOR-20270111-0001"), ("2027-07-12T04:30Z", "TOR-20270712-0001")],
    ids=["standard time", "daylight time"],
)
def test_date_is_local_to_business_unit(db_session, timestamp, expected):
    business_unit = create_business_unit(db_session, code="TOR", time_zone="America/Toronto")

    assert allocate_number(db_session, business_unit, timestamp) == expected


def test_sequence_widens_past_9999(db_session, business_unit):
    insert_row(
        db_session,
        OrderNumberCounter,
        business_unit_id=business_unit.id,
        local_date=date(2027, 1, 11),
        last_sequence=9999,
    )

    assert allocate_number(db_session, business_unit) == "RIV-20270111-10000"
