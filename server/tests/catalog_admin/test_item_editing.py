import pytest

from tests.factories import create_business_unit, create_item, create_supplier

ITEM_BODY = {
    "sku": "F-1",
    "name": "Pleated filter",
    "category": "HVAC",
    "itemType": "Consumable",
    "unitOfMeasure": "each",
    "unitPrice": "27.83",
}


def post_item(client, **overrides):
    return client.post("/admin/items", json=ITEM_BODY | overrides).json()


def list_skus(client, path, **params):
    return [item["sku"] for item in client.get(path, params=params).json()["items"]]


def test_created_item_is_searchable(admin_client):
    post_item(admin_client)

    assert list_skus(admin_client, "/items", q="pleated") == ["F-1"]


def test_sku_is_unique_ignoring_case(admin_client):
    post_item(admin_client, sku="F-1")

    assert post_item(admin_client, sku="f-1")["code"] == "sku_taken"


def test_renaming_to_an_existing_sku_is_refused(admin_client):
    post_item(admin_client, sku="F-1")
    item = post_item(admin_client, sku="F-2")

    assert admin_client.patch(f"/admin/items/{item['id']}", json={"sku": "F-1"}).json()["code"] == "sku_taken"


def test_unit_price_is_derived_from_the_pack_price(admin_client):
    assert post_item(admin_client, packSize=100, packPrice="3.45")["unitPrice"] == "0.0345"


def test_pack_requires_a_pack_price(admin_client):
    assert post_item(admin_client, packSize=12)["code"] == "pack_price_required"


def test_currency_outside_the_scope_is_refused(admin_client):
    assert post_item(admin_client, currency="CAD")["code"] == "catalog_unavailable"


def test_supplier_of_another_currency_is_refused(admin_client, db_session):
    supplier = create_supplier(db_session, currency="CAD")

    assert post_item(admin_client, supplierId=str(supplier.id))["code"] == "not_found"


def test_price_saved_twice_is_unchanged(admin_client):
    item = post_item(admin_client, unitPrice="27.83")

    response = admin_client.patch(f"/admin/items/{item['id']}", json={"unitPrice": item["unitPrice"]})

    assert response.json()["unitPrice"] == "27.83"


@pytest.mark.parametrize("changes", [{"name": "Air filter"}, {"barcode": None}])
def test_update_changes_only_the_given_fields(admin_client, changes):
    item = post_item(admin_client, barcode="0123", packSize=12, packPrice="10.00")

    assert admin_client.patch(f"/admin/items/{item['id']}", json=changes).json() == item | changes


def test_item_of_a_sibling_business_unit_is_shown_as_not_editable(admin_client, db_session):
    item = create_item(db_session, create_business_unit(db_session))

    assert admin_client.get(f"/admin/items/{item.id}").json()["canEdit"] is False


def test_update_of_a_sibling_business_units_item_is_refused(admin_client, db_session):
    item = create_item(db_session, create_business_unit(db_session))

    response = admin_client.patch(f"/admin/items/{item.id}", json={"name": "X"})

    assert response.json()["code"] == "item_not_editable"


def test_archived_item_moves_from_search_to_the_archived_list(admin_client):
    admin_client.post(f"/admin/items/{post_item(admin_client)['id']}/archive")

    assert list_skus(admin_client, "/items", q="pleated") == []
    assert list_skus(admin_client, "/admin/items", q="pleated", archived=True) == ["F-1"]


def test_restored_item_is_searchable(admin_client, db_session, business_unit):
    item = create_item(db_session, business_unit, sku="F-1", archived=True)

    admin_client.post(f"/admin/items/{item.id}/restore")

    assert list_skus(admin_client, "/items", q="F-1") == ["F-1"]


def test_list_search_tolerates_a_typo(admin_client, db_session):
    post_item(admin_client, supplierId=str(create_supplier(db_session).id))

    assert list_skus(admin_client, "/admin/items", q="fitler") == ["F-1"]


def test_list_shows_the_catalog_of_a_child_business_unit(admin_client, db_session, business_unit):
    create_business_unit(db_session, parent_id=business_unit.id, currency="CAD")
    post_item(admin_client, sku="US-1")
    post_item(admin_client, sku="CA-1", currency="CAD")

    assert list_skus(admin_client, "/admin/items", currency="CAD") == ["CA-1"]
