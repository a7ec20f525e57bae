import pytest

from tests.factories import (
    create_business_unit,
    create_item,
    create_site,
    create_stock_level,
    create_store,
    create_user,
)


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit, pack_price="12.00")


def list_source_names(client, item):
    sources = client.get(f"/items/{item.id}").json()["sources"]
    return [source["stock"]["store"]["name"] if source["stock"] else source["source"] for source in sources]


def test_unstocked_item_has_only_catalog_source(technician_client, item):
    assert list_source_names(technician_client, item) == ["catalog"]


def test_stock_precedes_cheaper_catalog(technician_client, db_session, store, item):
    create_stock_level(db_session, item, store, on_hand=1, unit_cost="15.00")

    assert list_source_names(technician_client, item) == ["North Plant Crib", "catalog"]


@pytest.mark.parametrize(("central_cost", "expected"), [("10.49", "Central"), ("10.50", "North Plant Crib")])
def test_cheapest_store_is_first_and_home_store_wins_tie(
    technician_client, db_session, site, store, item, central_cost, expected
):
    central_store = create_store(db_session, site, name="Central")
    create_stock_level(db_session, item, central_store, on_hand=1, unit_cost=central_cost)
    create_stock_level(db_session, item, store, on_hand=1, unit_cost="10.50")

    assert list_source_names(technician_client, item)[0] == expected


@pytest.mark.parametrize(("on_hand", "expected"), [(1, ["catalog", "Eastgate"]), (0, ["catalog"])])
def test_other_site_follows_catalog_when_it_has_stock(
    technician_client, db_session, business_unit, item, on_hand, expected
):
    other_store = create_store(db_session, create_site(db_session, business_unit), name="Eastgate")
    create_stock_level(db_session, item, other_store, on_hand=on_hand)

    assert list_source_names(technician_client, item) == expected


def test_catalog_is_first_without_home_store(create_client, db_session, business_unit, store, item):
    create_stock_level(db_session, item, store, on_hand=1)
    client = create_client(create_user(db_session, business_unit))

    assert list_source_names(client, item) == ["catalog", "North Plant Crib"]


def test_inactive_store_is_no_source(technician_client, db_session, site, item):
    create_stock_level(db_session, item, create_store(db_session, site, active=False), on_hand=1)

    assert list_source_names(technician_client, item) == ["catalog"]


def test_store_of_child_business_unit_is_no_source(admin_client, db_session, business_unit, item):
    child_site = create_site(db_session, create_business_unit(db_session, parent_id=business_unit.id))
    create_stock_level(db_session, item, create_store(db_session, child_site), on_hand=1)

    assert list_source_names(admin_client, item) == ["catalog"]
