import pytest

from partrun.search.indexing import index_items
from tests.factories import create_item, create_stock_level
from tests.order_requests import build_inventory_line, submit_inventory_order, submit_order
from tests.responses import get_page_values
from tests.storeroom.stock_requests import (
    approve_and_receive,
    approve_order,
    get_body,
    get_stock,
    list_movements,
    post_issue,
    start_count,
    submit_replenishment_order,
)


@pytest.fixture
def create_level(db_session, business_unit, store):
    def create_level(bin_name, item_values=None, **overrides):
        item = create_item(db_session, business_unit, **item_values or {})
        index_items(db_session, [item.id])
        return create_stock_level(db_session, item, store, bin=bin_name, **overrides)

    return create_level


def list_bins(client, store, **params):
    return get_page_values(client.get(f"/stores/{store.id}/stock", params=params), "bin")


def test_stock_pages_in_natural_bin_order(technician_client, store, create_level):
    for bin_name in ["A-10", "B-1", "A-2", "A-9"]:
        create_level(bin_name)
    first_page = get_body(technician_client.get(f"/stores/{store.id}/stock", params={"limit": 1}))

    assert list_bins(technician_client, store, cursor=first_page["nextCursor"]) == ["A-9", "A-10", "B-1"]


def test_low_stock_is_ordered_by_days_left(technician_client, store, create_level):
    create_level("no forecast", on_hand=1, reorder_point=5, max=10)
    create_level("14 days", on_hand=2, reorder_point=5, max=10, weekly_forecast=1)
    create_level("4 days", on_hand=4, reorder_point=5, max=10, weekly_forecast=7)
    create_level("out of stock", on_hand=0, reorder_point=5, max=10)
    create_level("not low", on_hand=6, reorder_point=5, max=10)

    assert list_bins(technician_client, store, view="low") == [
        "out of stock",
        "4 days",
        "14 days",
        "no forecast",
    ]


@pytest.mark.parametrize(
    ("query", "expected_bins"), [("plisse", ["A-1"]), ("62032rs", ["B-7"]), ("b-7", ["B-7"]), ("%", [])]
)
def test_search_matches_name_sku_and_bin(technician_client, store, create_level, query, expected_bins):
    create_level("A-1", {"name": "Filtre plissé"})
    create_level("B-7", {"sku": "6203-2RS"})

    assert list_bins(technician_client, store, q=query) == expected_bins


@pytest.mark.parametrize(("query", "bin_name"), [("a-1", "A-10"), ("éta", "ÉTAGE-2")])
def test_search_matches_a_bin_prefix_ignoring_case(technician_client, store, create_level, query, bin_name):
    create_level(bin_name)

    assert list_bins(technician_client, store, q=query) == [bin_name]


def test_search_continues_on_the_next_page(technician_client, store, create_level):
    for bin_name, name in [("A-1", "Belt"), ("A-2", "Filter"), ("A-3", "Belt")]:
        create_level(bin_name, {"name": name})
    first_page = get_body(
        technician_client.get(f"/stores/{store.id}/stock", params={"q": "belt", "limit": 1})
    )

    assert list_bins(technician_client, store, q="belt", cursor=first_page["nextCursor"]) == ["A-3"]


def test_archived_item_is_listed_only_while_it_has_stock(technician_client, store, create_level):
    create_level("A-1", {"archived": True}, on_hand=1)
    create_level("A-2", {"archived": True}, on_hand=0)

    assert list_bins(technician_client, store) == ["A-1"]


def test_level_shows_on_hand_reserved_and_on_order_units(technician_client, create_level):
    level = create_level("A-1", {"pack_size": 12}, on_hand=10)
    submit_inventory_order(technician_client, level, qty=3)
    submit_replenishment_order(technician_client, level, 2)

    stock = get_stock(technician_client, level)

    assert (stock["onHand"], stock["reserved"], stock["onOrderQty"]) == (10, 3, 24)


def test_history_filters_by_item(technician_client, store, stock_level, create_level):
    post_issue(technician_client, create_level("B-1", on_hand=5), 1)
    post_issue(technician_client, stock_level, 2)

    movements = list_movements(technician_client, store, itemId=str(stock_level.item_id))

    assert [movement["qtyDelta"] for movement in movements] == [-2, 10]


def test_history_links_only_orders_that_the_caller_can_open(
    technician_client, approver_client, admin_client, store, stock_level
):
    order = approve_and_receive(admin_client, submit_inventory_order(approver_client, stock_level), [1])

    assert list_movements(approver_client, store)[0]["order"]["refOrderNo"] == order["refOrderNo"]
    assert list_movements(technician_client, store)[0]["order"] is None


def test_pick_list_has_approved_lines_in_bin_order(technician_client, approver_client, store, create_level):
    lines = [build_inventory_line(create_level(bin_name, on_hand=5)) for bin_name in ["B-1", "A-10", "A-2"]]
    approve_order(approver_client, submit_order(technician_client, store, lines))
    submit_inventory_order(technician_client, create_level("pending", on_hand=5))

    assert get_page_values(approver_client.get(f"/stores/{store.id}/pick-list"), "bin") == [
        "A-2",
        "A-10",
        "B-1",
    ]


def test_pick_list_shows_the_qty_not_yet_received(technician_client, approver_client, store, stock_level):
    approve_and_receive(approver_client, submit_inventory_order(technician_client, stock_level, qty=5), [2])

    assert get_page_values(approver_client.get(f"/stores/{store.id}/pick-list"), "qty") == [3]


@pytest.mark.parametrize("resource", ["pick-list", "deliveries"])
def test_technician_sees_no_order_of_another_user(
    technician_client, approver_client, admin_client, store, stock_level, resource
):
    approve_order(admin_client, submit_inventory_order(approver_client, stock_level))

    assert get_body(technician_client.get(f"/stores/{store.id}/{resource}"))["items"] == []


def test_deliveries_omit_pending_and_delivered_orders(technician_client, approver_client, store, stock_level):
    _, approved_order, delivered_order = (
        submit_replenishment_order(technician_client, stock_level, 1) for _ in range(3)
    )
    approve_order(approver_client, approved_order)
    approve_and_receive(approver_client, delivered_order, [1])

    assert get_page_values(approver_client.get(f"/stores/{store.id}/deliveries"), "id") == [
        approved_order["id"]
    ]


def test_overview_counts_the_open_work(technician_client, approver_client, store, stock_level, create_level):
    create_level("B-1", on_hand=0, reorder_point=1, max=3)
    approve_order(approver_client, submit_inventory_order(technician_client, stock_level))
    start_count(technician_client, store)

    overview = get_body(technician_client.get(f"/stores/{store.id}/overview"))

    del overview["store"]
    assert overview == {
        "canOperate": True,
        "lowStockCount": 1,
        "pickLineCount": 1,
        "pendingDeliveryCount": 1,
        "hasOpenCount": True,
        "replenishment": {"itemCount": 1, "refillCost": "30.00", "currency": "USD"},
    }
