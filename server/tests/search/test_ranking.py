from uuid import uuid4

import pytest
from sqlalchemy import select, update

from partrun.catalog.models import Item
from partrun.core.pagination import encode_cursor
from partrun.search import ranking
from partrun.search.models import SearchDocument
from tests.factories import create_stock_level
from tests.order_requests import build_catalog_line, submit_order
from tests.search.search_requests import search_all_pages, search_names


@pytest.fixture
def ranked_names(create_indexed_item):
    """Create matches of "6203" in every tier, and return their names in the expected order."""
    items = [
        create_indexed_item("Z exact part number", sku="62-03"),
        create_indexed_item("Y1 name word 6203"),
        create_indexed_item("Y2 name word 6203"),
        create_indexed_item("Y3 name word 6203"),
        create_indexed_item("X partial part number", sku="BRG-6203-2RS"),
        create_indexed_item("W name prefix 6203zz"),
        create_indexed_item("V description", description="Replaces 6203"),
    ]
    return [item.name for item in items]


@pytest.fixture(params=[1, 100], ids=["scan_too_short", "scan_fills_page"])
def low_match_thresholds(request, monkeypatch):
    monkeypatch.setattr(ranking, "COMMON_MATCH_COUNT", 1)
    monkeypatch.setattr(ranking, "RANK_SCAN_ROW_COUNT", request.param)
    ranking.create_search_statement.cache_clear()
    yield
    ranking.create_search_statement.cache_clear()


def test_results_are_ordered_by_tier(technician_client, ranked_names):
    assert search_names(technician_client, "6203") == ranked_names


@pytest.mark.parametrize("limit", [1, 2, 3])
def test_pages_hold_each_result_once(technician_client, ranked_names, limit):
    pages = search_all_pages(technician_client, "6203", limit=limit)

    assert [item["name"] for page in pages for item in page["items"]] == ranked_names


@pytest.mark.usefixtures("low_match_thresholds")
def test_common_query_has_the_same_order(technician_client, ranked_names):
    pages = search_all_pages(technician_client, "6203", limit=2)

    assert [item["name"] for page in pages for item in page["items"]] == ranked_names


@pytest.mark.parametrize("limit", [2, 25])
def test_search_in_a_store_has_the_same_order(technician_client, ranked_names, db_session, store, limit):
    for item in db_session.scalars(select(Item)).all():
        create_stock_level(db_session, item, store)

    pages = search_all_pages(technician_client, "6203", limit=limit, store=store.id)

    assert [item["name"] for page in pages for item in page["items"]] == ranked_names


def test_empty_query_lists_the_catalog_by_name(technician_client, ranked_names):
    pages = search_all_pages(technician_client, "", limit=3)

    assert [item["name"] for page in pages for item in page["items"]] == sorted(ranked_names)


def test_ordered_item_ranks_first_in_its_tier(technician_client, create_indexed_item, store):
    create_indexed_item("Filter, bag")
    pleated_filter = create_indexed_item("Filter, pleated")

    submit_order(technician_client, store, [build_catalog_line(pleated_filter)])

    assert search_names(technician_client, "filter") == ["Filter, pleated", "Filter, bag"]


def test_pages_continue_past_the_popular_items(technician_client, create_indexed_item, db_session):
    order_counts = {"Filter D": 90, "Filter C": 30, "Filter B": 10, "Filter A": 0}
    for name, order_count in order_counts.items():
        item = create_indexed_item(name)
        db_session.execute(update(SearchDocument).filter_by(item_id=item.id).values(order_count=order_count))
    db_session.commit()

    pages = search_all_pages(technician_client, "filter", limit=1)

    assert [page["items"][0]["name"] for page in pages] == list(order_counts)


@pytest.mark.parametrize("position", [[-1, 0, "a"], [0, -(10**30), "a"], [0, 0, "\x00"]])
def test_invalid_cursor_is_refused(technician_client, position):
    cursor = encode_cursor([{"last_position": [*position, uuid4()]}])

    response = technician_client.get("/items", params={"q": "filter", "cursor": cursor})

    assert response.json()["code"] == "invalid_request"
