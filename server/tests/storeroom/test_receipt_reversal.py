import pytest

from tests.factories import create_item
from tests.order_requests import (
    build_catalog_line,
    build_inventory_line,
    post_receipt,
    submit_inventory_order,
    submit_order,
)
from tests.responses import get_error
from tests.storeroom.stock_requests import (
    approve_and_receive,
    create_opening_stock,
    get_body,
    get_order,
    get_stock,
    list_movements,
    post_issue,
    post_receipt_reversal,
    post_return,
    post_reversal,
    submit_replenishment_order,
)


@pytest.fixture
def received_order(technician_client, approver_client, stock_level):
    """10 units received at 6.00 into a level that held 10 at 4.00."""
    return approve_and_receive(
        approver_client, submit_replenishment_order(technician_client, stock_level, 10), [10]
    )


def test_reversal_restores_qty_and_average_cost(approver_client, stock_level, received_order):
    post_receipt_reversal(approver_client, received_order)

    stock = get_stock(approver_client, stock_level)
    assert (stock["onHand"], stock["unitCost"]) == (10, "4.00")


def test_reversal_reopens_the_line(approver_client, received_order):
    order = get_body(post_receipt_reversal(approver_client, received_order))

    assert (order["status"], order["deliveredAt"], order["lines"][0]["qtyOutstanding"]) == (
        "approved",
        None,
        10,
    )


def test_reversal_keeps_both_entries_visible(approver_client, store, received_order):
    post_receipt_reversal(approver_client, received_order)

    assert [movement["kind"] for movement in list_movements(approver_client, store)] == [
        "reversal",
        "receipt",
        "count",
    ]


def test_order_lists_the_receipt_as_reversed(approver_client, received_order):
    [receipt] = get_body(post_receipt_reversal(approver_client, received_order))["receipts"]

    assert (receipt["isReversed"], receipt["canReverse"]) == (True, False)


def test_second_reversal_is_refused(approver_client, received_order):
    post_receipt_reversal(approver_client, received_order)

    assert get_error(post_receipt_reversal(approver_client, received_order)) == (409, "already_reversed")


def test_requester_cannot_reverse_the_receipt_of_another_user(technician_client, received_order):
    assert get_order(technician_client, received_order)["receipts"][0]["canReverse"] is False
    assert get_error(post_receipt_reversal(technician_client, received_order)) == (403, "reversal_forbidden")


def test_receipt_whose_stock_was_issued_cannot_be_reversed(approver_client, stock_level, received_order):
    post_issue(approver_client, stock_level, 11)

    assert get_error(post_receipt_reversal(approver_client, received_order)) == (
        409,
        "reversal_stock_unavailable",
    )
    assert get_order(approver_client, received_order)["status"] == "delivered"


def test_reversal_keeps_a_later_receipt_in_the_average(
    technician_client, approver_client, stock_level, received_order
):
    approve_and_receive(approver_client, submit_replenishment_order(technician_client, stock_level, 30), [30])

    post_receipt_reversal(approver_client, received_order)

    assert get_stock(approver_client, stock_level)["unitCost"] == "5.50"


def test_reversing_a_large_receipt_leaves_no_rounding_error(
    technician_client, approver_client, db_session, business_unit, store, approver
):
    screw = create_item(db_session, business_unit, pack_size=1000, pack_price="35.00")
    level = create_opening_stock(db_session, screw, store, approver, on_hand=1, unit_cost="0.05")
    order = approve_and_receive(approver_client, submit_replenishment_order(technician_client, level, 1), [1])

    post_receipt_reversal(approver_client, order)

    assert get_stock(approver_client, level)["unitCost"] == "0.05"


def test_reversing_an_inventory_receipt_reserves_its_stock_again(
    technician_client, approver_client, stock_level
):
    order = approve_and_receive(
        approver_client, submit_inventory_order(technician_client, stock_level, 4), [4]
    )

    reopened_order = get_body(post_receipt_reversal(approver_client, order))

    stock = get_stock(approver_client, stock_level)
    assert (reopened_order["status"], stock["onHand"], stock["reserved"]) == ("ordered", 10, 4)


def test_reversing_the_second_supplier_delivery_keeps_the_first(
    technician_client, approver_client, store, item
):
    order = approve_and_receive(
        approver_client, submit_order(technician_client, store, [build_catalog_line(item, 5)]), [2]
    )
    order = get_body(post_receipt(technician_client, order, [3]))

    order = get_body(post_receipt_reversal(technician_client, order))

    assert (order["status"], order["qtyDelivered"]) == ("partially_delivered", 2)


def test_returned_supplier_delivery_cannot_be_reversed(
    technician_client, approver_client, store, item, stock_level
):
    order = approve_and_receive(
        approver_client, submit_order(technician_client, store, [build_catalog_line(item)]), [1]
    )
    post_return(technician_client, stock_level, 1)

    assert get_error(post_receipt_reversal(approver_client, order)) == (409, "reversal_blocked_by_return")


def test_reversal_from_history_reopens_only_its_line(
    technician_client, approver_client, store, item, stock_level
):
    lines = [build_inventory_line(stock_level, 2), build_catalog_line(item, 3)]
    order = approve_and_receive(approver_client, submit_order(technician_client, store, lines), [2, 3])

    post_reversal(approver_client, list_movements(approver_client, store)[0])

    assert [line["qtyDelivered"] for line in get_order(approver_client, order)["lines"]] == [0, 3]
