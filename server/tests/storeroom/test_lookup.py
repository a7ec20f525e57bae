import pytest

from partrun.stock.models import StockKey
from partrun.storeroom.lookup import create_label_code
from tests.factories import create_business_unit, create_item, create_site, create_store
from tests.order_requests import submit_order
from tests.responses import get_error, get_page_values
from tests.storeroom.stock_requests import approve_order, get_body, post_issue, post_spot_count


def look_up_code(client, code, **params):
    return client.get("/items/lookup", params={"code": code} | params)


def put_barcode(client, item, code):
    return client.put(f"/admin/items/{item.id}/barcode", json={"code": code})


def test_sku_matches_ignoring_case_and_the_scanner_suffix(technician_client, db_session, business_unit):
    create_item(db_session, business_unit, sku="6203-2RS")

    assert get_body(look_up_code(technician_client, "6203-2rs\r\n"))["sku"] == "6203-2RS"


@pytest.mark.parametrize(
    ("barcode", "code"),
    [
        ("036000291452", "036000291452"),
        ("036000291452", "0036000291452"),
        ("036000291452", "00036000291452"),
        ("00036000291452", "036000291452"),
        ("96385074", "00000096385074"),
        ("00000096385074", "96385074"),
    ],
)
def test_gtin_matches_in_any_length(technician_client, db_session, business_unit, barcode, code):
    item = create_item(db_session, business_unit, barcode=barcode)

    assert get_body(look_up_code(technician_client, code))["id"] == str(item.id)


@pytest.mark.parametrize(
    ("barcode", "code"),
    [
        ("042100005264", "04252614"),
        ("012300000451", "01234531"),
        ("012340000053", "01234543"),
        ("012345000065", "01234565"),
    ],
)
def test_upc_e_matches_its_gtin_12(technician_client, db_session, business_unit, barcode, code):
    item = create_item(db_session, business_unit, barcode=barcode)

    assert get_body(look_up_code(technician_client, code))["id"] == str(item.id)


def test_leading_zeros_are_significant_outside_a_gtin(technician_client, db_session, business_unit):
    create_item(db_session, business_unit, sku="00123", barcode="0123")

    assert get_error(look_up_code(technician_client, "123")) == (404, "item_code_unknown")


def test_shared_barcode_is_reported_as_ambiguous(technician_client, db_session, business_unit):
    create_item(db_session, business_unit, barcode="036000291452")
    create_item(db_session, business_unit, barcode="0036000291452")

    assert get_error(look_up_code(technician_client, "036000291452")) == (409, "item_code_ambiguous")


def test_active_item_takes_precedence_over_an_archived_one(technician_client, db_session, business_unit):
    create_item(db_session, business_unit, barcode="036000291452", archived=True)
    item = create_item(db_session, business_unit, barcode="036000291452")

    assert get_body(look_up_code(technician_client, "036000291452"))["id"] == str(item.id)


def test_label_of_another_currency_is_unknown(technician_client, db_session):
    item = create_item(db_session, create_business_unit(db_session, currency="CAD"))

    assert get_error(look_up_code(technician_client, create_label_code(item.id))) == (
        404,
        "item_code_unknown",
    )


def test_store_id_selects_the_catalog_of_its_currency(admin_client, db_session, business_unit, item):
    child_unit = create_business_unit(db_session, parent_id=business_unit.id, currency="CAD")
    child_store = create_store(db_session, create_site(db_session, child_unit))
    create_item(db_session, child_unit, sku=item.sku)

    assert get_body(look_up_code(admin_client, item.sku, storeId=str(child_store.id)))["currency"] == "CAD"


def test_attached_code_resolves_to_its_item(admin_client, item):
    put_barcode(admin_client, item, "MFR/77-A")

    assert get_body(look_up_code(admin_client, "MFR/77-A"))["id"] == str(item.id)


def test_code_of_another_item_cannot_be_attached(admin_client, db_session, business_unit, item):
    create_item(db_session, business_unit, barcode="036000291452")

    assert get_error(put_barcode(admin_client, item, "0036000291452")) == (409, "item_code_in_use")


def test_code_cannot_be_attached_to_an_item_owned_outside_the_scope(admin_client, db_session):
    item = create_item(db_session, create_business_unit(db_session))

    assert get_error(put_barcode(admin_client, item, "036000291452")) == (403, "item_not_editable")


def test_one_label_serves_ordering_receiving_issuing_and_counting(
    technician_client, approver_client, store, stock_level
):
    item = get_body(look_up_code(technician_client, create_label_code(stock_level.item_id)))
    line = {"source": "catalog", "itemId": item["id"], "qty": 1, "poUnitPrice": item["packPrice"]}
    key = StockKey(item["id"], store.id)

    order = approve_order(approver_client, submit_order(technician_client, store, [line]))
    deliveries = technician_client.get(f"/stores/{store.id}/deliveries", params={"itemId": item["id"]})

    assert get_page_values(deliveries, "id") == [order["id"]]
    assert post_issue(technician_client, key, 1).status_code == 201
    assert post_spot_count(technician_client, key, 9).status_code == 201
