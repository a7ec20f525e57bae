from decimal import Decimal

import pytest
from sqlalchemy import select

from partrun.catalog.models import Item, Supplier
from partrun.organization.models import Language, Role
from partrun.stock.models import StockLevel, StockMovement
from tests.factories import create_business_unit, create_item, create_user

STOCKED_CSV = "SKU,Name,Price,Qty,Bin,Supplier\nF-1,Pleated filter,4.25,12,A-3,Acme\n"


def test_byte_order_mark_file_keeps_leading_zeros(import_client, db_session):
    import_client.import_file("SKU,Name,Price\n00123,Filter,1\n".encode("utf-8-sig"))

    assert db_session.scalars(select(Item.sku)).all() == ["00123"]


@pytest.mark.parametrize(("price", "expected_price"), [("12,50", "12.50"), ("27,83", "27.83")])
def test_french_file_imported_twice_creates_one_item(import_client, db_session, price, expected_price):
    content = f"Référence;Nom;Prix\nM-1;Montréal;{price}\n".encode("cp1252")

    import_client.import_file(content)
    import_client.import_file(content)

    assert db_session.execute(select(Item.name, Item.unit_price)).all() == [
        ("Montréal", Decimal(expected_price))
    ]


def test_items_file_stocks_the_chosen_store(import_client, db_session, store):
    import_client.import_file(STOCKED_CSV, store=store)

    level = db_session.scalars(select(StockLevel)).one()
    assert (level.store_id, level.bin, level.on_hand, level.unit_cost) == (
        store.id,
        "A-3",
        12,
        Decimal("4.25"),
    )


def test_second_import_changes_nothing(import_client, db_session, store):
    import_client.import_file(STOCKED_CSV, store=store)

    job = import_client.import_file(STOCKED_CSV, store=store)

    assert job["counts"] == {"created": 0, "updated": 0, "unchanged": 1, "refused": 0, "newSuppliers": 0}
    assert db_session.scalars(select(StockMovement.qty_delta)).all() == [12]


def test_imported_item_is_found_with_a_typo_and_ordered(import_client, technician_client, store):
    import_client.import_file(STOCKED_CSV, store=store)
    [item] = technician_client.get("/items", params={"q": "fitler"}).json()["items"]
    line = {
        "source": "inventory",
        "itemId": item["id"],
        "sourceStoreId": str(store.id),
        "qty": 2,
        "poUnitPrice": "4.25",
    }

    response = technician_client.post(
        "/orders",
        json={"workOrderNo": "WO-48213", "deliveryStoreId": str(store.id), "lines": [line]},
        headers={"Idempotency-Key": "imported-item"},
    )

    assert response.json()["total"] == "8.50"


@pytest.mark.parametrize("content", ["SKU,Price\na-1,5\n", "SKU,Price,Barcode\na-1,5,\n"])
def test_absent_column_or_empty_cell_keeps_the_value(import_client, db_session, business_unit, content):
    item = create_item(db_session, business_unit, sku="A-1", barcode="0123")

    import_client.import_file(content)

    db_session.refresh(item)
    assert (item.unit_price, item.barcode) == (5, "0123")


def test_description_names_a_new_item_without_a_name_column(import_client, db_session):
    import_client.import_file("SKU,Description,Price\nA,V-belt A42,1\n")

    assert db_session.scalars(select(Item.name)).all() == ["V-belt A42"]


@pytest.mark.parametrize(("name", "expected_name"), [("Fan belt", "Fan belt"), ("V-belt", "V-belt A42")])
def test_description_replaces_only_a_default_name(
    import_client, db_session, business_unit, name, expected_name
):
    item = create_item(db_session, business_unit, sku="A", name=name, description="V-belt")

    import_client.import_file("SKU,Description,Price\nA,V-belt A42,1\n")

    db_session.refresh(item)
    assert item.name == expected_name


def test_description_that_repeats_the_name_keeps_the_description(import_client, db_session, business_unit):
    create_item(db_session, business_unit, sku="A", name="V-belt", description="Heat-resistant cover.")

    job = import_client.preview_file("SKU,Description\nA,V-belt\n")

    assert job["counts"]["unchanged"] == 1


def test_default_unit_of_measure_is_not_translated(create_import_client, db_session, business_unit):
    admin = create_user(db_session, business_unit, role=Role.ADMIN, language=Language.CANADIAN_FRENCH)

    create_import_client(admin).import_file("UGS;Nom;Prix\nA;Courroie;1\n")

    assert db_session.scalars(select(Item.unit_of_measure)).all() == ["each"]


def test_new_item_requires_a_price(import_client):
    assert import_client.list_causes(import_client.preview_file("SKU,Name\nA,Filter\n")) == [
        (2, "missing_value")
    ]


def test_unit_price_cannot_reprice_a_pack(import_client, db_session, business_unit):
    create_item(db_session, business_unit, sku="A", pack_size=100)

    assert import_client.list_causes(import_client.preview_file("SKU,Price\nA,12\n")) == [
        (2, "pack_price_required")
    ]


@pytest.mark.parametrize(
    "content",
    ["SKU,Name,Price,Currency\nA,a,1,CAD\n", "SKU,Name,Price\nA,a,€1\n", "SKU,Name,Price (CAD)\nA,a,1\n"],
)
def test_price_in_another_currency_is_refused(import_client, content):
    assert import_client.list_causes(import_client.preview_file(content)) == [(2, "currency_mismatch")]


def test_item_of_a_sibling_business_unit_is_refused(import_client, db_session):
    create_item(db_session, create_business_unit(db_session), sku="A")

    assert import_client.list_causes(import_client.preview_file("SKU,Price\nA,5\n")) == [(2, "out_of_scope")]


def test_unknown_supplier_is_created_once(import_client, db_session):
    import_client.import_file("SKU,Name,Price,Supplier\nA,a,1,Acme\nB,b,1,ACME\n")

    assert db_session.scalars(select(Supplier.name)).all() == ["Acme"]


def test_child_unit_administrator_cannot_create_a_supplier(create_import_client, db_session, business_unit):
    child_unit = create_business_unit(db_session, parent_id=business_unit.id)
    import_client = create_import_client(create_user(db_session, child_unit, role=Role.ADMIN))

    job = import_client.preview_file("SKU,Name,Price,Supplier\nA,a,1,Acme\n")

    assert import_client.list_causes(job) == [(2, "not_found")]
