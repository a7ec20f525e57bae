from functools import partial

import pytest

from partrun.search.indexing import index_items
from tests.factories import create_item, create_stock_level, create_store, create_supplier
from tests.order_requests import OPEN_WORK_ORDER_NO, build_catalog_line, build_inventory_line, submit_order
from tests.query_counts import count_queries
from tests.storeroom.stock_requests import approve_order, get_body, post_issue


@pytest.fixture
def add_item(db_session, business_unit, site, store, technician_client, approver_client):
    """Return a function that adds an item that is ordered, issued, low at `store` and surplus elsewhere."""

    def add_item():
        item = create_item(db_session, business_unit, name="Filter", supplier=create_supplier(db_session))
        index_items(db_session, [item.id])
        level = create_stock_level(db_session, item, store, on_hand=5, reorder_point=5, max=20)
        create_stock_level(db_session, item, create_store(db_session, site), on_hand=30, max=10)
        lines = [build_catalog_line(item), build_inventory_line(level)]
        approve_order(approver_client, submit_order(technician_client, store, lines))
        get_body(post_issue(technician_client, level, 1))

    return add_item


@pytest.mark.parametrize(
    "path",
    [
        "/items?q=filter",
        "/items?q=filter&store={store_id}",
        "/stores/{store_id}/stock?q=filter",
        "/stores/{store_id}/movements",
        "/stores/{store_id}/pick-list",
        "/stores/{store_id}/deliveries",
        "/stores/{store_id}/replenishment",
        f"/work-orders/{OPEN_WORK_ORDER_NO}/parts",
    ],
)
def test_query_count_is_independent_of_item_count(approver_client, store, add_item, path):
    send_request = partial(approver_client.get, path.format(store_id=store.id))
    add_item()
    expected_count = count_queries(send_request)

    for _ in range(2):
        add_item()

    assert count_queries(send_request) == expected_count
