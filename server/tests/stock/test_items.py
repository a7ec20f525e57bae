from uuid import uuid4

import pytest

from tests.factories import create_business_unit, create_item, create_site, create_stock_level, create_store
from tests.responses import get_error, get_page_values


def test_item_has_pack_and_unit_prices(technician_client, db_session, business_unit):
    item = create_item(db_session, business_unit, pack_price="35.00", pack_size=1000)

    body = technician_client.get(f"/items/{item.id}").json()

    assert (body["packPrice"], body["packSize"], body["unitPrice"]) == ("35.00", 1000, "0.035")


def test_archived_item_stays_readable(technician_client, db_session, business_unit):
    item = create_item(db_session, business_unit, archived=True)

    assert technician_client.get(f"/items/{item.id}").json()["archived"] is True


@pytest.mark.parametrize("path_suffix", ["", "/stock-levels"])
def test_unknown_item_is_not_found(technician_client, path_suffix):
    assert get_error(technician_client.get(f"/items/{uuid4()}{path_suffix}")) == (404, "not_found")


def test_item_in_currency_of_child_is_visible_only_to_admin(
    approver_client, admin_client, db_session, business_unit
):
    child = create_business_unit(db_session, parent_id=business_unit.id, currency="CAD")
    item = create_item(db_session, child)

    assert admin_client.get(f"/items/{item.id}").status_code == 200
    assert approver_client.get(f"/items/{item.id}").status_code == 404


def test_stock_level_subtracts_reserved_qty(technician_client, db_session, business_unit, store):
    item = create_item(db_session, business_unit)
    create_stock_level(db_session, item, store, on_hand=10, reserved=4)

    assert get_page_values(technician_client.get(f"/items/{item.id}/stock-levels"), "availableQty") == [6]


def test_stock_levels_are_paged_by_proximity(technician_client, db_session, business_unit, site, store):
    item = create_item(db_session, business_unit)
    same_site_store = create_store(db_session, site, name="B")
    other_site_store = create_store(db_session, create_site(db_session, business_unit), name="A")
    for stocked_store in (other_site_store, same_site_store, store):
        create_stock_level(db_session, item, stocked_store)
    path = f"/items/{item.id}/stock-levels"

    first_page = technician_client.get(path, params={"limit": 2})
    second_page = technician_client.get(path, params={"cursor": first_page.json()["nextCursor"]})

    assert get_page_values(first_page, "storeId") == [str(store.id), str(same_site_store.id)]
    assert get_page_values(second_page, "storeId") == [str(other_site_store.id)]


def test_stock_levels_omit_other_business_units(approver_client, db_session, business_unit):
    item = create_item(db_session, business_unit)
    other_site = create_site(db_session, create_business_unit(db_session))
    create_stock_level(db_session, item, create_store(db_session, other_site))

    assert get_page_values(approver_client.get(f"/items/{item.id}/stock-levels"), "storeId") == []
