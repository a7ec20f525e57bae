import pytest
from sqlalchemy import select

from partrun.notifications.models import Notification
from tests.factories import create_stock_level
from tests.order_requests import post_receipt, submit_inventory_order
from tests.responses import get_error
from tests.storeroom.stock_requests import (
    approve_order,
    get_body,
    get_movement,
    get_order,
    post_reversal,
    post_shortfall_closing,
    post_spot_count,
)


@pytest.fixture
def order(technician_client, stock_level):
    return submit_inventory_order(technician_client, stock_level, qty=4)


def test_count_below_reserved_shrinks_the_newest_reservation_first(technician_client, stock_level, order):
    newer_order = submit_inventory_order(technician_client, stock_level, qty=4)

    post_spot_count(technician_client, stock_level, 3)

    assert get_order(technician_client, newer_order)["lines"][0]["qtyShort"] == 4
    assert get_order(technician_client, order)["lines"][0]["qtyShort"] == 1


def test_requester_is_told_of_the_shortfall(approver_client, db_session, technician, stock_level, order):
    post_spot_count(approver_client, stock_level, 1)

    entry = db_session.scalars(select(Notification).where(Notification.kind == "reservation_shortfall")).one()
    assert (entry.user_id, entry.payload["shortfallQty"]) == (technician.id, 3)


def test_closing_the_shortfall_keeps_the_reserved_qty(technician_client, stock_level, order):
    post_spot_count(technician_client, stock_level, 1)

    result = get_body(post_shortfall_closing(technician_client, order))

    [line] = result["order"]["lines"]
    assert (result["qty"], line["qtyOutstanding"], line["status"]) == (3, 1, "pending_approval")


def test_closing_the_shortfall_offers_another_source(
    technician_client, db_session, item, stock_level, warehouse, order
):
    create_stock_level(db_session, item, warehouse, on_hand=20, unit_cost="3.00")
    post_spot_count(technician_client, stock_level, 0)

    result = get_body(post_shortfall_closing(technician_client, order))

    assert result["item"]["sources"][0]["stock"]["store"]["name"] == "Central Warehouse"


def test_closing_a_whole_order_as_shortfall_cancels_it(technician_client, stock_level, order):
    post_spot_count(technician_client, stock_level, 0)

    assert get_body(post_shortfall_closing(technician_client, order))["order"]["status"] == "cancelled"


def test_fully_reserved_line_has_no_shortfall_to_close(technician_client, order):
    assert get_error(post_shortfall_closing(technician_client, order)) == (409, "nothing_to_close")


def test_short_line_cannot_receive_the_stock_of_another_order(
    technician_client, approver_client, stock_level, order
):
    short_order = approve_order(
        approver_client, submit_inventory_order(technician_client, stock_level, qty=4)
    )
    post_spot_count(technician_client, stock_level, 4)

    assert get_error(post_receipt(technician_client, short_order, [1])) == (409, "insufficient_stock")


def test_reversing_the_count_restores_the_reservation(technician_client, stock_level, order):
    count_movement = get_movement(post_spot_count(technician_client, stock_level, 1))

    stock = get_body(post_reversal(technician_client, count_movement))["stock"]

    assert (stock["onHand"], stock["reserved"]) == (10, 4)
