import pytest
from sqlalchemy import select

from partrun.stock.models import StockLevel, StockMovement
from tests.factories import create_business_unit, create_item, create_site, create_stock_level, create_store


@pytest.fixture(autouse=True)
def item(db_session, business_unit):
    return create_item(db_session, business_unit, sku="A")


def test_quantity_difference_is_recorded_as_a_count(import_client, db_session, item, store, admin):
    level = create_stock_level(db_session, item, store, on_hand=10)

    import_client.import_file("SKU,Qty\nA,7\n", "stock", store)

    db_session.refresh(level)
    movement = db_session.scalars(select(StockMovement)).one()
    assert (level.on_hand, movement.kind, movement.qty_delta, movement.user_id) == (7, "count", -3, admin.id)


def test_file_without_quantities_keeps_on_hand(import_client, db_session, item, store):
    level = create_stock_level(db_session, item, store, on_hand=10)

    import_client.import_file("SKU,Bin\nA,B-2\n", "stock", store)

    db_session.refresh(level)
    assert (level.bin, level.on_hand) == ("B-2", 10)


@pytest.mark.parametrize(("on_hand", "expected_cost"), [(0, 9), (5, 4)])
def test_unit_cost_applies_only_without_stock(import_client, db_session, item, store, on_hand, expected_cost):
    level = create_stock_level(db_session, item, store, on_hand=on_hand, unit_cost="4")

    import_client.import_file("SKU,Qty,Unit cost\nA,8,9\n", "stock", store)

    db_session.refresh(level)
    assert level.unit_cost == expected_cost


def test_count_below_the_reserved_quantity_is_refused(import_client, db_session, item, store):
    create_stock_level(db_session, item, store, on_hand=10, reserved=4)

    job = import_client.preview_file("SKU,Qty\nA,3\n", "stock", store)

    assert import_client.list_causes(job) == [(2, "below_reserved")]


def test_unknown_sku_is_refused(import_client, store):
    assert import_client.list_causes(import_client.preview_file("SKU,Qty\nZ,3\n", "stock", store)) == [
        (2, "not_found")
    ]


def test_level_listed_twice_is_refused(import_client, store):
    job = import_client.preview_file("SKU,Store,Qty\nA,north plant crib,3\na,,4\n", "stock", store)

    assert import_client.list_causes(job) == [(3, "duplicate_row")]


def test_store_name_shared_by_two_sites_is_refused(import_client, db_session, business_unit, store):
    create_store(db_session, create_site(db_session, business_unit), name=store.name)

    job = import_client.preview_file(f"SKU,Store,Qty\nA,{store.name},3\n", "stock")

    assert import_client.list_causes(job) == [(2, "ambiguous_store")]


def test_site_column_selects_among_stores_with_one_name(import_client, db_session, business_unit, store):
    south_store = create_store(
        db_session, create_site(db_session, business_unit, name="South"), name=store.name
    )

    import_client.import_file(f"SKU,Site,Store,Qty\nA,South,{store.name},3\n", "stock")

    assert db_session.scalars(select(StockLevel.store_id)).all() == [south_store.id]


def test_row_of_another_site_does_not_use_the_chosen_store(import_client, site, store):
    job = import_client.preview_file(f"SKU,Site,Qty\nA,South,9\nA,{site.name},3\n", "stock", store)

    assert import_client.list_causes(job) == [(2, "missing_value")]


def test_store_of_a_sibling_business_unit_is_not_found(import_client, db_session):
    create_store(db_session, create_site(db_session, create_business_unit(db_session)), name="Other")

    assert import_client.list_causes(import_client.preview_file("SKU,Store,Qty\nA,Other,3\n", "stock")) == [
        (2, "not_found")
    ]


def test_store_of_a_sibling_business_unit_cannot_be_chosen(import_client, db_session):
    other_store = create_store(db_session, create_site(db_session, create_business_unit(db_session)))

    assert import_client.preview_file("SKU,Qty\nA,3\n", "stock", other_store)["code"] == "store_unavailable"
