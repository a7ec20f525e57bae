from partrun.stock.models import StockKey
from tests.factories import create_item
from tests.order_requests import build_catalog_line, submit_inventory_order, submit_order
from tests.responses import get_error
from tests.storeroom.stock_requests import (
    approve_and_receive,
    create_opening_stock,
    get_body,
    get_movement,
    get_work_order,
    post_issue,
    post_return,
    post_reversal,
    submit_replenishment_order,
)


def test_return_credits_the_work_order(technician_client, stock_level):
    post_issue(technician_client, stock_level, 3)

    post_return(technician_client, stock_level, 1)

    assert get_work_order(technician_client)["cost"] == "8.00"


def test_return_uses_the_charged_cost_after_the_average_changed(
    technician_client, approver_client, stock_level
):
    post_issue(technician_client, stock_level, 5)
    approve_and_receive(approver_client, submit_replenishment_order(technician_client, stock_level, 5), [5])

    movement = get_movement(post_return(technician_client, stock_level, 1))

    assert movement["unitCost"] == "4.00"


def test_return_is_limited_to_the_qty_not_yet_returned(technician_client, stock_level):
    post_issue(technician_client, stock_level, 3)
    post_return(technician_client, stock_level, 2)

    response = post_return(technician_client, stock_level, 2)

    assert get_error(response) == (409, "qty_exceeds_returnable")
    assert response.json()["details"]["returnableQty"] == 1


def test_reversed_issue_is_not_returnable(technician_client, stock_level):
    post_reversal(technician_client, get_movement(post_issue(technician_client, stock_level, 3)))

    assert get_error(post_return(technician_client, stock_level, 1)) == (409, "qty_exceeds_returnable")


def test_received_inventory_line_is_returnable_once(technician_client, approver_client, stock_level):
    approve_and_receive(approver_client, submit_inventory_order(technician_client, stock_level, qty=5), [2])

    returnable_items = get_work_order(technician_client)["returnableItems"]

    assert [entry["qty"] for entry in returnable_items] == [2]


def test_delivery_of_another_users_order_is_not_returnable(
    technician_client, approver_client, admin_client, store, item, stock_level
):
    approve_and_receive(admin_client, submit_order(approver_client, store, [build_catalog_line(item)]), [1])

    assert get_error(post_return(technician_client, stock_level, 1)) == (409, "qty_exceeds_returnable")


def test_rest_of_a_purchased_pack_can_be_returned_to_a_store(
    technician_client, approver_client, db_session, business_unit, store
):
    item = create_item(db_session, business_unit, pack_size=12, pack_price="30.00")
    approve_and_receive(
        approver_client, submit_order(technician_client, store, [build_catalog_line(item)]), [1]
    )

    stock = get_body(post_return(technician_client, StockKey(item.id, store.id), 8))["stock"]

    assert (stock["onHand"], stock["unitCost"]) == (8, "2.50")


def test_thousand_screws_bought_for_35_cost_the_work_order_35(
    technician_client, approver_client, db_session, business_unit, store, approver
):
    screw = create_item(db_session, business_unit, pack_size=1000, pack_price="35.00")
    level = create_opening_stock(db_session, screw, store, approver, on_hand=0)
    approve_and_receive(approver_client, submit_replenishment_order(technician_client, level, 1), [1])

    post_issue(technician_client, level, 1000)

    assert get_work_order(technician_client)["cost"] == "35.00"
