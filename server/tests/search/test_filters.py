from tests.factories import create_business_unit, create_site, create_stock_level, create_store, create_user
from tests.search.search_requests import search_items, search_names


def test_category_filter(technician_client, create_indexed_item):
    create_indexed_item("Air filter", category="HVAC")
    create_indexed_item("Water filter", category="Plumbing")

    assert search_names(technician_client, "filter", category="Plumbing") == ["Water filter"]


def test_item_type_filter(technician_client, create_indexed_item):
    create_indexed_item("Filter", item_type="Consumable")
    create_indexed_item("Filter wrench", item_type="Tool")

    assert search_names(technician_client, type="Tool") == ["Filter wrench"]


def test_store_filter_keeps_an_item_that_ran_out(technician_client, create_indexed_item, db_session, store):
    create_stock_level(db_session, create_indexed_item("Air filter"), store, on_hand=0)
    create_indexed_item("Water filter")

    assert search_names(technician_client, "filter", store=store.id) == ["Air filter"]


def test_store_filter_adds_that_store_as_a_source(
    technician_client, create_indexed_item, db_session, business_unit
):
    remote_store = create_store(db_session, create_site(db_session, business_unit))
    create_stock_level(db_session, create_indexed_item("Filter"), remote_store, on_hand=4, bin="B-2")

    [item] = search_items(technician_client, store=remote_store.id)["items"]

    assert item["sources"][0]["stock"]["bin"] == "B-2"


def test_store_of_a_sibling_business_unit_is_not_found(approver_client, db_session):
    sibling_store = create_store(db_session, create_site(db_session, create_business_unit(db_session)))

    assert approver_client.get("/items", params={"store": sibling_store.id}).status_code == 404


def test_sources_omit_the_stock_of_a_sibling_business_unit(approver_client, create_indexed_item, db_session):
    sibling_store = create_store(db_session, create_site(db_session, create_business_unit(db_session)))
    create_stock_level(db_session, create_indexed_item("Filter"), sibling_store, on_hand=4)

    [item] = search_items(approver_client, "filter")["items"]

    assert [source["source"] for source in item["sources"]] == ["catalog"]


def test_in_stock_filter_omits_fully_reserved_stock(
    technician_client, create_indexed_item, db_session, store
):
    create_stock_level(db_session, create_indexed_item("Air filter"), store, on_hand=2, reserved=1)
    create_stock_level(db_session, create_indexed_item("Water filter"), store, on_hand=2, reserved=2)

    assert search_names(technician_client, "filter", inStock=True) == ["Air filter"]


def test_in_stock_filter_covers_only_the_home_site(
    technician_client, create_indexed_item, db_session, business_unit, site
):
    home_site_store = create_store(db_session, site)
    remote_store = create_store(db_session, create_site(db_session, business_unit))
    create_stock_level(db_session, create_indexed_item("Air filter"), home_site_store, on_hand=1)
    create_stock_level(db_session, create_indexed_item("Water filter"), remote_store, on_hand=1)

    assert search_names(technician_client, inStock=True) == ["Air filter"]


def test_in_stock_filter_is_empty_without_a_home_store(
    create_client, create_indexed_item, db_session, business_unit, store
):
    create_stock_level(db_session, create_indexed_item("Filter"), store, on_hand=1)

    assert search_names(create_client(create_user(db_session, business_unit)), inStock=True) == []


def test_catalog_of_another_currency_is_omitted(technician_client, create_indexed_item):
    create_indexed_item("Filter", currency="CAD")

    assert search_names(technician_client, "filter") == []
