from decimal import Decimal

import pytest

from tests.factories import create_item, create_stock_level, create_store
from tests.order_requests import build_catalog_line, build_inventory_line, submit_order
from tests.query_counts import count_queries
from tests.responses import get_page_values
from tests.supplier_documents import get_preselected_lines


def post_favorite(client, lines, name="Filters"):
    return client.post("/favorites", json={"name": name, "lines": lines})


def get_reorder(client, favorite):
    return client.get(f"/favorites/{favorite['id']}/reorder").json()


def summarize_lines(lines):
    return [(line["source"], line["description"], line["qty"], line["poUnitPrice"]) for line in lines]


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit, pack_price="12.00", thumbnail_url="/images/filter.webp")


@pytest.fixture
def favorite(technician_client, item):
    return post_favorite(technician_client, [build_catalog_line(item, qty=2)]).json()


def test_reorder_of_saved_punchout_cart_has_same_lines(
    check_out_cart, technician_client, db_session, filter_item, store
):
    create_stock_level(db_session, filter_item, store, on_hand=24, unit_cost="10.50")
    lines = get_preselected_lines(check_out_cart({"6B925": 12, "2P350": 1}))
    favorite = post_favorite(technician_client, lines).json()

    order = submit_order(technician_client, store, get_reorder(technician_client, favorite)["lines"])

    assert summarize_lines(order["lines"]) == summarize_lines(lines)


def test_list_shows_line_count_total_and_thumbnail(technician_client, favorite):
    [entry] = technician_client.get("/favorites").json()["items"]

    assert (entry["lineCount"], entry["total"], entry["thumbnailUrl"]) == (1, "24.00", "/images/filter.webp")


def test_list_total_equals_reorder_total(check_out_cart, technician_client, db_session, item, store):
    level = create_stock_level(db_session, item, store, on_hand=5, unit_cost="10.50")
    quote_lines = get_preselected_lines(check_out_cart({"2P350": 1}))
    lines = [build_catalog_line(item), build_inventory_line(level, qty=2), *quote_lines]
    favorite = post_favorite(technician_client, lines).json()

    [total] = get_page_values(technician_client.get("/favorites"), "total")

    assert total == get_reorder(technician_client, favorite)["total"] == "101.90"


def test_list_total_omits_archived_item(technician_client, db_session, item, favorite):
    item.archived = True
    db_session.commit()

    assert get_page_values(technician_client.get("/favorites"), "total") == ["0.00"]


def test_list_query_count_is_independent_of_favorite_count(
    technician_client, db_session, business_unit, store, favorite
):
    expected_count = count_queries(lambda: technician_client.get("/favorites"))

    for name in ("Belts", "Valves"):
        level = create_stock_level(db_session, create_item(db_session, business_unit), store, on_hand=5)
        post_favorite(technician_client, [build_inventory_line(level)], name=name)

    assert count_queries(lambda: technician_client.get("/favorites")) == expected_count


def test_name_is_unique_for_user_ignoring_case(technician_client, item, favorite):
    response = post_favorite(technician_client, [build_catalog_line(item)], name=" filters ")

    assert response.json()["code"] == "favorite_name_taken"


def test_another_user_can_use_same_name(approver_client, item, favorite):
    assert post_favorite(approver_client, [build_catalog_line(item)]).status_code == 201


@pytest.mark.parametrize("name", [" ", "x" * 61])
def test_name_outside_length_limits_is_refused(technician_client, item, name):
    assert post_favorite(technician_client, [build_catalog_line(item)], name=name).status_code == 422


def test_item_of_another_currency_is_refused(technician_client, db_session, business_unit):
    item = create_item(db_session, business_unit, currency="CAD")

    assert post_favorite(technician_client, [build_catalog_line(item)]).status_code == 404


def test_rename_changes_name(technician_client, favorite):
    technician_client.patch(f"/favorites/{favorite['id']}", json={"name": "Rooftop"})

    assert technician_client.get("/favorites").json()["items"][0]["name"] == "Rooftop"


def test_delete_removes_favorite(technician_client, favorite):
    technician_client.delete(f"/favorites/{favorite['id']}")

    assert technician_client.get("/favorites").json()["items"] == []


def test_favorite_is_hidden_from_other_users(admin_client, favorite):
    assert admin_client.delete(f"/favorites/{favorite['id']}").status_code == 404


def test_reorder_marks_changed_price(technician_client, db_session, item, favorite):
    item.pack_price = Decimal("13.00")
    db_session.commit()

    [line] = get_reorder(technician_client, favorite)["lines"]

    assert (line["previousUnitPrice"], line["poUnitPrice"], line["changes"]) == ("12.00", "13.00", ["price"])


def test_reorder_lists_archived_item_as_unavailable(technician_client, db_session, item, favorite):
    item.archived = True
    db_session.commit()

    reorder = get_reorder(technician_client, favorite)

    assert reorder["lines"] == []
    assert reorder["unavailableLines"] == [{"description": item.name, "qty": 2, "reason": "archived"}]


def test_reorder_marks_insufficient_stock(technician_client, db_session, item, store):
    level = create_stock_level(db_session, item, store, on_hand=1)
    favorite = post_favorite(technician_client, [build_inventory_line(level, qty=2)]).json()

    assert get_reorder(technician_client, favorite)["lines"][0]["changes"] == ["insufficient_stock"]


def test_reorder_from_inactive_store_uses_catalog_packs(technician_client, db_session, business_unit, site):
    item = create_item(db_session, business_unit, pack_size=10)
    level = create_stock_level(db_session, item, create_store(db_session, site), on_hand=50)
    favorite = post_favorite(technician_client, [build_inventory_line(level, qty=41)]).json()
    level.store.active = False
    db_session.commit()

    [line] = get_reorder(technician_client, favorite)["lines"]

    assert (line["source"], line["qty"], line["changes"]) == ("catalog", 5, ["source"])


def test_approver_copies_order_with_quoted_price_and_date(
    check_out_cart, technician_client, approver_client, store
):
    review = check_out_cart({"2P350": 1})
    order = submit_order(technician_client, store, get_preselected_lines(review))

    [line] = approver_client.get(f"/orders/{order['id']}/reorder").json()["lines"]

    assert (line["poUnitPrice"], line["quotedAt"]) == ("68.90", review["returnedAt"])


def test_lines_of_past_order_can_be_saved(check_out_cart, technician_client, db_session, filter_item, store):
    create_stock_level(db_session, filter_item, store, on_hand=24)
    order = submit_order(
        technician_client, store, get_preselected_lines(check_out_cart({"6B925": 1, "2P350": 1}))
    )

    assert post_favorite(technician_client, order["lines"]).json()["total"] == order["total"]
