import pytest

from tests.factories import create_business_unit, create_item, create_site, create_stock_level, create_store
from tests.order_requests import submit_inventory_order
from tests.replenishment.replenishment_requests import list_suggestions
from tests.responses import get_page_values
from tests.storeroom.stock_requests import get_body, submit_replenishment_order


def test_suggestion_describes_the_level_and_its_item(approver_client, item, store, low_level):
    [suggestion] = list_suggestions(approver_client, store)

    assert suggestion["stock"] == {
        "itemId": str(item.id),
        "item": {
            "id": str(item.id),
            "name": item.name,
            "thumbnailUrl": None,
            "packSize": 10,
            "packPrice": "25.00",
            "currency": "USD",
        },
        "bin": low_level.bin,
        "reserved": 0,
        "availableQty": 5,
        "onOrderQty": 0,
        "isLow": True,
        "max": 45,
    }


@pytest.mark.parametrize(("needed_qty", "expected_cost"), [(40, "100.00"), (41, "125.00")])
def test_refill_cost_rounds_up_to_whole_packs(
    approver_client, db_session, item, store, needed_qty, expected_cost
):
    create_stock_level(db_session, item, store, on_hand=0, max=needed_qty)

    overview = get_body(approver_client.get(f"/stores/{store.id}/overview"))

    assert overview["replenishment"]["refillCost"] == expected_cost


def test_item_count_includes_items_beyond_the_200_suggestions(
    approver_client, db_session, business_unit, store
):
    for _ in range(201):
        create_stock_level(db_session, create_item(db_session, business_unit), store, max=5)

    review = get_body(approver_client.get(f"/stores/{store.id}/replenishment"))

    assert (review["itemCount"], len(review["suggestions"])) == (201, 200)


@pytest.mark.parametrize(
    "level_values",
    [
        {"on_hand": 6, "reorder_point": 5, "max": 45},
        {"on_hand": 0, "max": 0},
        {"on_hand": 5, "reorder_point": 5, "max": 5},
    ],
    ids=["above reorder point", "not replenished", "at max"],
)
def test_level_without_need_is_not_suggested(approver_client, db_session, item, store, level_values):
    create_stock_level(db_session, item, store, **level_values)

    assert list_suggestions(approver_client, store) == []


def test_archived_item_is_not_suggested(approver_client, db_session, business_unit, store):
    create_stock_level(db_session, create_item(db_session, business_unit, archived=True), store, max=5)

    assert list_suggestions(approver_client, store) == []


def test_reserved_stock_adds_to_the_need(approver_client, store, low_level):
    submit_inventory_order(approver_client, low_level, qty=3)

    assert list_suggestions(approver_client, store)[0]["neededQty"] == 43


def test_pending_order_above_the_reorder_point_removes_the_suggestion(approver_client, store, low_level):
    submit_replenishment_order(approver_client, low_level, 1)

    assert list_suggestions(approver_client, store) == []


def test_pending_order_below_the_reorder_point_reduces_the_need(approver_client, db_session, item, store):
    level = create_stock_level(db_session, item, store, on_hand=0, reorder_point=15, max=40)
    submit_replenishment_order(approver_client, level, 1)

    assert list_suggestions(approver_client, store)[0]["neededQty"] == 30


def test_surplus_is_offered_before_a_purchase(approver_client, store, low_level, surplus_level):
    [suggestion] = list_suggestions(approver_client, store)

    assert (suggestion["neededQty"], suggestion["transfer"]["qty"]) == (40, 20)


def test_surplus_at_the_same_site_is_preferred(
    approver_client, db_session, business_unit, item, store, low_level, surplus_level
):
    create_stock_level(
        db_session, item, create_store(db_session, create_site(db_session, business_unit)), on_hand=500
    )

    assert list_suggestions(approver_client, store)[0]["transfer"]["fromStore"]["name"] == "Central"


def test_technician_is_offered_no_surplus_without_self_service(
    technician_client, store, low_level, surplus_level
):
    assert list_suggestions(technician_client, store)[0]["transfer"] is None


def test_surplus_of_another_business_unit_is_not_offered(
    admin_client, db_session, business_unit, item, store, low_level
):
    child_site = create_site(db_session, create_business_unit(db_session, parent_id=business_unit.id))
    create_stock_level(db_session, item, create_store(db_session, child_site), on_hand=500)

    assert list_suggestions(admin_client, store)[0]["transfer"] is None


def test_due_stores_are_limited_to_the_scope(approver_client, db_session, item, low_level, surplus_level):
    sibling_site = create_site(db_session, create_business_unit(db_session))
    create_stock_level(db_session, item, create_store(db_session, sibling_site), max=5)

    stores = get_page_values(approver_client.get("/replenishment/stores"), "store")

    assert [store["name"] for store in stores] == ["North Plant Crib"]
