from decimal import Decimal

import pytest

from tests.factories import create_item, create_stock_level, create_supplier
from tests.order_requests import build_catalog_line, post_order, submit_inventory_order, submit_order
from tests.responses import get_error


def test_inventory_line_counts_units_at_stock_cost(technician_client, db_session, business_unit, store):
    item = create_item(db_session, business_unit, pack_price="144.00", pack_size=12)
    stock_level = create_stock_level(db_session, item, store, on_hand=5, unit_cost="10.50")

    [line] = submit_inventory_order(technician_client, stock_level, qty=2)["lines"]

    assert (line["packSize"], line["poUnitPrice"], line["lineTotal"]) == (1, "10.50", "21.00")


def test_catalog_line_counts_packs_at_exact_pack_price(technician_client, db_session, business_unit, store):
    item = create_item(db_session, business_unit, pack_price="10.00", pack_size=3)

    [line] = submit_order(technician_client, store, [build_catalog_line(item, qty=300)])["lines"]

    assert (line["packSize"], line["poUnitPrice"], line["lineTotal"]) == (3, "10.00", "3000.00")


def test_catalog_line_records_supplier(technician_client, db_session, business_unit, store):
    supplier = create_supplier(db_session, name="Northfield Supply")
    item = create_item(db_session, business_unit, supplier=supplier, supplier_part_no="6B925")

    [line] = submit_order(technician_client, store, [build_catalog_line(item)])["lines"]

    assert (line["supplier"]["name"], line["supplierPartNo"]) == ("Northfield Supply", "6B925")


@pytest.mark.parametrize(
    ("prices", "expected_total"),
    [(["0.025"], "0.03"), (["0.004", "0.004"], "0.01"), (["0.10", "0.20"], "0.30")],
)
def test_total_is_rounded_half_up_once(
    technician_client, db_session, business_unit, store, prices, expected_total
):
    lines = [build_catalog_line(create_item(db_session, business_unit, pack_price=price)) for price in prices]

    assert submit_order(technician_client, store, lines)["total"] == expected_total


def test_maximum_price_and_qty_give_exact_total(technician_client, db_session, business_unit, store):
    item = create_item(db_session, business_unit, pack_price="9999999999.99")

    order = submit_order(technician_client, store, [build_catalog_line(item, qty=9999)])

    assert order["total"] == "99989999999900.01"


def test_stale_price_is_refused_with_current_price(technician_client, store, item):
    stale_line = build_catalog_line(item) | {"poUnitPrice": "9.00"}

    response = post_order(technician_client, store, [build_catalog_line(item), stale_line])

    assert get_error(response) == (409, "price_changed")
    assert response.json()["details"]["lines"] == [{"lineIndex": 1, "poUnitPrice": "10.00", "packSize": 1}]


def test_later_price_change_does_not_affect_order(technician_client, db_session, store, item):
    order = submit_order(technician_client, store, [build_catalog_line(item)])

    item.pack_price = Decimal("99.00")
    db_session.commit()

    assert technician_client.get(f"/orders/{order['id']}").json()["lines"][0]["poUnitPrice"] == "10.00"
