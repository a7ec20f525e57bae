from datetime import datetime

import pytest
import time_machine

from tests.factories import create_business_unit, create_site, create_store, create_user
from tests.order_requests import build_catalog_line, post_receipt, submit_inventory_order, submit_order
from tests.responses import get_error, get_page_values


def list_order_ids(client, **params):
    return get_page_values(client.get("/orders", params=params), "id")


@pytest.fixture
def submit_toronto_order(create_client, db_session, business_unit, item):
    """Return a function that submits an order in a Toronto child of the Chicago business unit."""
    child = create_business_unit(
        db_session, code="TOR", parent_id=business_unit.id, time_zone="America/Toronto"
    )
    store = create_store(db_session, create_site(db_session, child))
    user = create_user(db_session, child)

    def submit_toronto_order(timestamp):
        with time_machine.travel(datetime.fromisoformat(timestamp), tick=False):
            return submit_order(create_client(user), store, [build_catalog_line(item)])

    return submit_toronto_order


def test_cursor_continues_with_older_orders(technician_client, admin_client, stock_level):
    older_order = submit_inventory_order(technician_client, stock_level)
    submit_inventory_order(technician_client, stock_level)
    cursor = admin_client.get("/orders", params={"limit": 1}).json()["nextCursor"]

    assert list_order_ids(admin_client, limit=1, cursor=cursor) == [older_order["id"]]


def test_search_by_ref_order_no_finds_only_that_order(technician_client, stock_level):
    """Acceptance check 8."""
    orders = [submit_inventory_order(technician_client, stock_level) for _ in range(3)]

    assert list_order_ids(technician_client, q=orders[1]["refOrderNo"]) == [orders[1]["id"]]


def test_lines_have_reference_order_and_line_numbers(technician_client, pending_order):
    """Acceptance check 8."""
    lines = technician_client.get(f"/orders/{pending_order['id']}").json()["lines"]

    references = [(line["refOrderNo"], line["refLineNo"]) for line in lines]
    assert references == [(pending_order["refOrderNo"], 1), (pending_order["refOrderNo"], 2)]


@pytest.mark.parametrize("query", ["0001", " riv-", "wo-48213", "4821"])
def test_search_matches_part_of_either_number(technician_client, pending_order, query):
    assert list_order_ids(technician_client, q=query) == [pending_order["id"]]


@pytest.mark.usefixtures("pending_order")
@pytest.mark.parametrize("query", ["%", "R_V", "\\", "'"])
def test_search_treats_special_characters_as_text(technician_client, query):
    assert list_order_ids(technician_client, q=query) == []


def test_status_filter_accepts_several_statuses(technician_client, approved_order, stock_level):
    submit_inventory_order(technician_client, stock_level)

    assert list_order_ids(technician_client, status=["ordered", "approved"]) == [approved_order["id"]]


def test_late_evening_order_is_numbered_by_local_date(submit_toronto_order):
    assert submit_toronto_order("2027-01-12T04:30Z")["refOrderNo"] == "TOR-20270111-0001"


@pytest.mark.parametrize(
    ("timestamp", "expected_count"),
    [("2027-01-11T04:59Z", 0), ("2027-01-11T05:00Z", 1), ("2027-01-12T04:30Z", 1), ("2027-01-12T05:00Z", 0)],
)
def test_date_filter_uses_time_zone_of_order(admin_client, submit_toronto_order, timestamp, expected_count):
    submit_toronto_order(timestamp)

    assert len(list_order_ids(admin_client, dateFrom="2027-01-11", dateTo="2027-01-11")) == expected_count


def test_date_filter_accepts_extreme_dates(technician_client, pending_order):
    order_ids = list_order_ids(technician_client, dateFrom="0001-01-01", dateTo="9999-12-31")

    assert order_ids == [pending_order["id"]]


@pytest.mark.parametrize("params", [{"status": "lost"}, {"dateFrom": "2027-02-30"}, {"q": "A" * 201}])
def test_invalid_filter_is_refused(technician_client, params):
    assert get_error(technician_client.get("/orders", params=params)) == (422, "invalid_request")


def test_summary_reports_delivery_progress(technician_client, approved_order):
    post_receipt(technician_client, approved_order, [2, 1])

    [summary] = technician_client.get("/orders").json()["items"]

    assert (summary["lineCount"], summary["qty"], summary["qtyDelivered"]) == (2, 5, 3)
