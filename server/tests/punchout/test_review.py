from decimal import Decimal

import pytest

from tests.factories import (
    create_item,
    create_site,
    create_stock_level,
    create_store,
    create_supplier,
    create_user,
)
from tests.order_requests import build_catalog_line, post_order, submit_order
from tests.supplier_documents import get_preselected_lines


def list_option_kinds(review, line_index=0):
    return [option["kind"] for option in review["lines"][line_index]["options"]]


def summarize_option(option):
    return [(line["source"], line["qty"], line["poUnitPrice"]) for line in option["lines"]]


def test_stock_is_listed_first_and_preselected(check_out_cart, db_session, filter_item, store):
    create_stock_level(db_session, filter_item, store, on_hand=24, unit_cost="10.50")

    review = check_out_cart({"6B925": 12, "2P350": 1})

    assert [summarize_option(option) for option in review["lines"][0]["options"]] == [
        [("inventory", 12, "10.50")],
        [("catalog", 12, "12.00")],
        [("punchout", 12, "14.25")],
    ]
    assert (review["supplierTotal"], review["total"], review["amountSaved"]) == ("239.90", "194.90", "45.00")


def test_costlier_stock_comes_first_with_negative_saving(check_out_cart, db_session, filter_item, store):
    create_stock_level(db_session, filter_item, store, on_hand=1, unit_cost="15.00")

    option = check_out_cart({"6B925": 1})["lines"][0]["options"][0]

    assert (option["kind"], option["amountSaved"]) == ("inventory", "-0.75")


@pytest.mark.parametrize("values", [{"sku": "3x472"}, {"sku": "BLT-A42"}, {"supplier_part_no": "3X472"}])
def test_line_matches_by_sku_or_supplier_part_no(check_out_cart, db_session, business_unit, values):
    create_item(db_session, business_unit, **values)

    assert list_option_kinds(check_out_cart({"3X472": 1})) == ["catalog", "supplier"]


def test_part_no_of_another_supplier_does_not_match(check_out_cart, db_session, business_unit):
    create_item(db_session, business_unit, supplier=create_supplier(db_session), supplier_part_no="6B925")

    assert list_option_kinds(check_out_cart({"6B925": 1})) == ["supplier"]


@pytest.mark.parametrize("values", [{"archived": True}, {"currency": "CAD"}])
def test_item_that_cannot_be_ordered_does_not_match(check_out_cart, db_session, business_unit, values):
    create_item(db_session, business_unit, sku="6B925", **values)

    assert list_option_kinds(check_out_cart({"6B925": 1})) == ["supplier"]


def test_stock_at_another_site_is_not_offered(check_out_cart, db_session, business_unit, filter_item):
    other_store = create_store(db_session, create_site(db_session, business_unit))
    create_stock_level(db_session, filter_item, other_store, on_hand=9)

    assert list_option_kinds(check_out_cart({"6B925": 1})) == ["catalog", "supplier"]


def test_split_is_offered_and_not_preselected(check_out_cart, db_session, filter_item, store):
    create_stock_level(db_session, filter_item, store, on_hand=12, reserved=7, unit_cost="10.50")

    review = check_out_cart({"6B925": 12})

    assert list_option_kinds(review) == ["catalog", "split", "supplier"]
    assert summarize_option(review["lines"][0]["options"][1]) == [
        ("inventory", 5, "10.50"),
        ("catalog", 7, "12.00"),
    ]


def test_split_takes_whole_packs_from_stock(check_out_cart, db_session, business_unit, store):
    item = create_item(db_session, business_unit, sku="6B911", pack_size=12, pack_price="150.00")
    create_stock_level(db_session, item, store, on_hand=20, unit_cost="8.00")

    split = check_out_cart({"6B911": 3})["lines"][0]["options"][1]

    assert summarize_option(split) == [("inventory", 12, "8.00"), ("punchout", 2, "118.80")]


def test_two_lines_do_not_preselect_the_same_stock(check_out_cart, db_session, business_unit, store):
    item = create_item(db_session, business_unit, sku="6B925", supplier_part_no="2P350")
    create_stock_level(db_session, item, store, on_hand=4)

    review = check_out_cart({"6B925": 4, "2P350": 4})

    assert [line["source"] for line in get_preselected_lines(review)] == ["inventory", "catalog"]


def test_order_line_records_replaced_price_for_one_unit(
    check_out_cart, technician_client, db_session, business_unit, store
):
    item = create_item(db_session, business_unit, sku="6B911", pack_size=12, pack_price="96.00")
    create_stock_level(db_session, item, store, on_hand=24)
    review = check_out_cart({"6B911": 2})

    [line] = submit_order(technician_client, store, get_preselected_lines(review))["lines"]

    assert (line["qty"], line["poUnitPrice"], line["replacedUnitPrice"]) == (24, "8.00", "9.90")


def test_quote_for_another_item_records_no_replaced_price(
    check_out_cart, technician_client, filter_item, store
):
    line_request = build_catalog_line(filter_item) | {
        "punchoutLineId": check_out_cart({"2P350": 1})["lines"][0]["id"]
    }

    [line] = submit_order(technician_client, store, [line_request])["lines"]

    assert line["replacedUnitPrice"] is None


def test_punchout_line_is_priced_from_stored_quote(check_out_cart, technician_client, store):
    [line] = get_preselected_lines(check_out_cart({"2P350": 1}))

    error = post_order(technician_client, store, [line | {"poUnitPrice": "1.00"}]).json()

    assert (error["code"], Decimal(error["details"]["lines"][0]["poUnitPrice"])) == (
        "price_changed",
        Decimal("68.90"),
    )


def test_technician_cannot_order_quote_of_another_user(
    check_out_cart, create_client, db_session, business_unit, store
):
    lines = get_preselected_lines(check_out_cart({"2P350": 1}))

    assert post_order(create_client(create_user(db_session, business_unit)), store, lines).status_code == 404


def test_quote_of_inactive_supplier_is_refused(
    check_out_cart, technician_client, db_session, cxml_supplier, store
):
    lines = get_preselected_lines(check_out_cart({"2P350": 1}))
    cxml_supplier.active = False
    db_session.commit()

    assert post_order(technician_client, store, lines).json()["code"] == "supplier_inactive"


def test_approvals_show_stock_that_covers_kept_supplier_line(
    check_out_cart, technician_client, approver_client, db_session, filter_item, store
):
    create_stock_level(db_session, filter_item, store, on_hand=12, unit_cost="10.50")
    submit_order(technician_client, store, check_out_cart({"6B925": 12})["lines"][0]["options"][-1]["lines"])

    [hint] = approver_client.get("/approvals").json()["items"][0]["stockHints"]

    assert (hint["stock"]["store"]["name"], hint["amountSaved"]) == ("North Plant Crib", "45.00")


def test_approvals_omit_stock_that_is_insufficient(
    technician_client, approver_client, db_session, filter_item, store
):
    create_stock_level(db_session, filter_item, store, on_hand=11)
    submit_order(technician_client, store, [build_catalog_line(filter_item, qty=12)])

    assert approver_client.get("/approvals").json()["items"][0]["stockHints"] == []
