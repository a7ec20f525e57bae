from tests.factories import create_business_unit, create_site, create_stock_level, create_store
from tests.responses import get_error, get_page_values
from tests.storeroom.stock_requests import get_stock, list_movements, post_transfer


def test_transfer_carries_the_source_cost(technician_client, db_session, item, stock_level, warehouse):
    destination = create_stock_level(db_session, item, warehouse, on_hand=5, unit_cost="6.00")

    post_transfer(technician_client, stock_level, warehouse, 5)

    stock = get_stock(technician_client, destination)
    assert (stock["onHand"], stock["unitCost"]) == (10, "5.00")


def test_transfer_creates_the_destination_level(technician_client, stock_level, warehouse):
    post_transfer(technician_client, stock_level, warehouse, 4)

    assert get_page_values(technician_client.get(f"/stores/{warehouse.id}/stock"), "onHand") == [4]


def test_refused_transfer_creates_no_destination_level(technician_client, stock_level, warehouse):
    response = post_transfer(technician_client, stock_level, warehouse, 11)

    assert get_error(response) == (409, "insufficient_stock")
    assert get_page_values(technician_client.get(f"/stores/{warehouse.id}/stock"), "onHand") == []


def test_each_side_of_a_transfer_names_the_other_store(technician_client, store, stock_level, warehouse):
    post_transfer(technician_client, stock_level, warehouse, 4)

    assert list_movements(technician_client, store)[0]["otherStore"]["name"] == "Central Warehouse"
    assert list_movements(technician_client, warehouse)[0]["otherStore"]["name"] == "North Plant Crib"


def test_transfer_to_the_same_store_is_refused(technician_client, store, stock_level):
    assert get_error(post_transfer(technician_client, stock_level, store, 1)) == (422, "invalid_request")


def test_transfer_to_an_inactive_store_is_refused(technician_client, db_session, site, stock_level):
    inactive_store = create_store(db_session, site, active=False)

    assert get_error(post_transfer(technician_client, stock_level, inactive_store, 1)) == (
        404,
        "store_unavailable",
    )


def test_transfer_stays_within_one_business_unit(admin_client, db_session, business_unit, stock_level):
    child_unit = create_business_unit(db_session, parent_id=business_unit.id)
    child_store = create_store(db_session, create_site(db_session, child_unit))

    response = post_transfer(admin_client, stock_level, child_store, 1)

    assert get_error(response) == (409, "transfer_across_business_units")
