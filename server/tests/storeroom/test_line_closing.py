import pytest

from tests.order_requests import (
    build_catalog_line,
    build_inventory_line,
    post_receipt,
    submit_inventory_order,
    submit_order,
)
from tests.responses import get_error
from tests.storeroom.stock_requests import approve_order, get_body, get_stock, post_line_closing


@pytest.fixture
def order(technician_client, approver_client, stock_level):
    return approve_order(approver_client, submit_inventory_order(technician_client, stock_level, qty=4))


@pytest.fixture
def mixed_order(technician_client, approver_client, store, item, stock_level):
    lines = [build_inventory_line(stock_level), build_catalog_line(item)]
    return approve_order(approver_client, submit_order(technician_client, store, lines))


def test_closing_after_a_partial_receipt_delivers_the_order(approver_client, order):
    post_receipt(approver_client, order, [1])

    assert get_body(post_line_closing(approver_client, order))["status"] == "delivered"


def test_closing_before_any_receipt_cancels_the_order(approver_client, order):
    assert get_body(post_line_closing(approver_client, order))["status"] == "cancelled"


def test_closing_releases_the_reservation(approver_client, stock_level, order):
    post_line_closing(approver_client, order)

    assert get_stock(approver_client, stock_level)["reserved"] == 0


def test_closing_records_the_qty_and_reason(approver_client, order):
    event = get_body(post_line_closing(approver_client, order))["events"][-1]

    assert (event["action"], event["qty"], event["note"]) == ("close_remainder", 4, "Discontinued")


def test_closing_one_of_two_lines_keeps_the_approval(admin_client, mixed_order):
    order = get_body(post_line_closing(admin_client, mixed_order))

    assert (order["status"], order["approver"]) == ("approved", mixed_order["approver"])


def test_closed_line_cannot_be_closed_again(approver_client, mixed_order):
    post_line_closing(approver_client, mixed_order)

    assert get_error(post_line_closing(approver_client, mixed_order)) == (409, "nothing_to_close")


def test_technician_cannot_close_a_remainder(technician_client, order):
    assert get_error(post_line_closing(technician_client, order)) == (403, "forbidden")
