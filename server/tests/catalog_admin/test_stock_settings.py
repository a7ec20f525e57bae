import pytest
from sqlalchemy import select

from partrun.stock.models import StockMovement
from tests.factories import create_business_unit, create_item, create_site, create_store


@pytest.fixture
def stores_path(db_session, business_unit):
    return f"/admin/items/{create_item(db_session, business_unit, pack_price='4.00').id}/stores"


@pytest.fixture
def save_settings(admin_client, stores_path, store):
    return lambda store=store, **body: admin_client.put(f"{stores_path}/{store.id}", json=body).json()


def test_omitted_settings_keep_their_value(save_settings):
    level = save_settings(bin="A-1", min=2, max=10, reorderPoint=4, leadTimeDays=7, openingQty=5)["level"]

    assert save_settings(max=20)["level"] == level | {"max": 20}


@pytest.mark.parametrize("request_count", [1, 2])
def test_opening_stock_is_one_count_at_the_unit_price(save_settings, db_session, request_count):
    for _ in range(request_count):
        save_settings(openingQty=5)

    movement = db_session.scalars(select(StockMovement)).one()
    assert (movement.kind, movement.qty_delta, movement.unit_cost) == ("count", 5, 4)


def test_opening_stock_cannot_be_changed(save_settings):
    save_settings(openingQty=5)

    assert save_settings(openingQty=6)["code"] == "opening_stock_recorded"


def test_reorder_point_above_max_is_refused(save_settings):
    assert save_settings(reorderPoint=11, max=10)["code"] == "stock_limits_invalid"


def test_store_with_another_currency_is_refused(save_settings, db_session, business_unit):
    child_unit = create_business_unit(db_session, parent_id=business_unit.id, currency="CAD")

    assert (
        save_settings(create_store(db_session, create_site(db_session, child_unit)))["code"]
        == "store_unavailable"
    )


def test_store_of_a_sibling_business_unit_is_refused(save_settings, db_session):
    sibling_site = create_site(db_session, create_business_unit(db_session))

    assert save_settings(create_store(db_session, sibling_site))["code"] == "store_unavailable"


def test_stores_that_stock_the_item_are_listed_first(
    admin_client, save_settings, stores_path, db_session, site
):
    save_settings(create_store(db_session, site, name="Van 7"), openingQty=5)

    rows = admin_client.get(stores_path).json()["items"]

    assert [(row["store"]["name"], row["canSetOpeningStock"]) for row in rows] == [
        ("Van 7", False),
        ("North Plant Crib", True),
    ]


def test_settings_of_one_store_are_read_back(save_settings, admin_client, stores_path, store):
    saved_settings = save_settings(bin="A-1", openingQty=5)

    assert admin_client.get(f"{stores_path}/{store.id}").json() == saved_settings
