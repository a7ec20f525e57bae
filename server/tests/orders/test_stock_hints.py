import pytest

from tests.factories import create_item, create_site, create_stock_level, create_store
from tests.order_requests import build_catalog_line, submit_inventory_order, submit_order
from tests.responses import get_page_values


def list_hinted_stores(client):
    """Return the store names of each pending order's hints."""
    hints_by_order = get_page_values(client.get("/approvals"), "stockHints")
    return [[hint["stock"]["store"]["name"] for hint in hints] for hints in hints_by_order]


def test_hint_names_cheapest_store(technician_client, approver_client, db_session, site, store, item):
    create_stock_level(db_session, item, store, on_hand=5, unit_cost="9.00")
    create_stock_level(
        db_session, item, create_store(db_session, site, name="Van 4"), on_hand=5, unit_cost="8.00"
    )
    submit_order(technician_client, store, [build_catalog_line(item)])

    assert list_hinted_stores(approver_client) == [["Van 4"]]


@pytest.mark.parametrize(("on_hand", "expected_stores"), [(23, []), (24, ["North Plant Crib"])])
def test_stock_must_cover_units_of_all_packs(
    technician_client, approver_client, db_session, business_unit, store, on_hand, expected_stores
):
    item = create_item(db_session, business_unit, pack_size=12)
    create_stock_level(db_session, item, store, on_hand=on_hand)
    submit_order(technician_client, store, [build_catalog_line(item, qty=2)])

    assert list_hinted_stores(approver_client) == [expected_stores]


def test_lines_of_one_order_share_available_stock(technician_client, approver_client, store, stock_level):
    submit_order(technician_client, store, [build_catalog_line(stock_level.item, qty=6)] * 2)

    assert list_hinted_stores(approver_client) == [["North Plant Crib"]]


def test_each_order_is_compared_with_all_available_stock(
    technician_client, approver_client, store, stock_level
):
    for _ in range(2):
        submit_order(technician_client, store, [build_catalog_line(stock_level.item, qty=6)])

    assert list_hinted_stores(approver_client) == [["North Plant Crib"], ["North Plant Crib"]]


def test_stock_at_another_site_gives_no_hint(
    technician_client, approver_client, db_session, business_unit, store, item
):
    create_stock_level(
        db_session, item, create_store(db_session, create_site(db_session, business_unit)), on_hand=5
    )
    submit_order(technician_client, store, [build_catalog_line(item)])

    assert list_hinted_stores(approver_client) == [[]]


def test_inventory_line_has_no_hint(technician_client, approver_client, stock_level):
    submit_inventory_order(technician_client, stock_level)

    assert list_hinted_stores(approver_client) == [[]]


def test_replenishment_order_has_no_hint(technician_client, approver_client, store, stock_level):
    lines = [build_catalog_line(stock_level.item)]
    submit_order(technician_client, store, lines, kind="replenishment", workOrderNo=None)

    assert list_hinted_stores(approver_client) == [[]]
