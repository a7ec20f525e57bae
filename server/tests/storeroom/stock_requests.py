"""Functions that create stock and send storeroom requests through the API."""

from datetime import timedelta
from uuid import uuid4

from partrun.core.models import get_current_time
from partrun.stock.models import MovementKind, StockMovement
from tests.factories import create_stock_level, insert_row
from tests.order_requests import (
    OPEN_WORK_ORDER_NO,
    build_catalog_line,
    build_idempotency_header,
    post_receipt,
    submit_order,
)

REASON = "Entered by mistake"


def create_opening_stock(db_session, item, store, user, **overrides):
    """Create a stock level whose on_hand comes from a count of 30 days ago."""
    level = create_stock_level(db_session, item, store, **overrides)
    counted_at = get_current_time() - timedelta(days=30)
    insert_row(
        db_session,
        StockMovement,
        **level.key._asdict(),
        kind=MovementKind.COUNT,
        qty_delta=level.on_hand,
        unit_cost=level.unit_cost,
        user_id=user.id,
        occurred_at=counted_at,
        created_at=counted_at,
    )
    return level


def format_past_time(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()


def get_body(response):
    assert response.is_success, response.text
    return response.json()


def get_movement(response):
    return get_body(response)["movement"]


def post_once(client, path, body=None, idempotency_key=None):
    return client.post(path, json=body, headers=build_idempotency_header(idempotency_key))


def build_level_ids(level):
    return {"storeId": str(level.store_id), "itemId": str(level.item_id)}


def get_stock(client, level):
    return get_body(client.get(f"/stores/{level.store_id}/stock/{level.item_id}"))


def list_movements(client, store, **params):
    return get_body(client.get(f"/stores/{store.id}/movements", params=params))["items"]


def post_issue(client, level, qty, *, idempotency_key=None, **overrides):
    body = build_level_ids(level) | {"qty": qty, "workOrderNo": OPEN_WORK_ORDER_NO} | overrides
    return post_once(client, "/stock/issues", body, idempotency_key)


def post_return(client, level, qty, *, idempotency_key=None):
    body = build_level_ids(level) | {"qty": qty, "workOrderNo": OPEN_WORK_ORDER_NO}
    return post_once(client, "/stock/returns", body, idempotency_key)


def post_transfer(client, level, to_store, qty, *, idempotency_key=None):
    body = {
        "fromStoreId": str(level.store_id),
        "toStoreId": str(to_store.id),
        "itemId": str(level.item_id),
        "qty": qty,
    }
    return post_once(client, "/stock/transfers", body, idempotency_key)


def post_spot_count(client, level, counted_qty, *, idempotency_key=None, **overrides):
    body = build_level_ids(level) | {"countedQty": counted_qty} | overrides
    return post_once(client, "/stock/spot-counts", body, idempotency_key)


def post_reversal(client, movement, *, reason=REASON, idempotency_key=None):
    return post_once(
        client, f"/stock/movements/{movement['id']}/reversal", {"reason": reason}, idempotency_key
    )


def post_receipt_reversal(client, order):
    """Reverse the latest receipt of `order`."""
    return post_once(
        client, f"/orders/{order['id']}/receipts/{order['receipts'][-1]['id']}/reversal", {"reason": REASON}
    )


def post_line_closing(client, order):
    return client.post(
        f"/orders/{order['id']}/lines/{order['lines'][0]['id']}/close", json={"reason": "Discontinued"}
    )


def post_shortfall_closing(client, order):
    return post_once(client, f"/orders/{order['id']}/lines/{order['lines'][0]['id']}/close-shortfall")


def post_new_count(client, store, **overrides):
    return client.post("/stock/counts", json={"id": str(uuid4()), "storeId": str(store.id)} | overrides)


def start_count(client, store, **overrides):
    return get_body(post_new_count(client, store, **overrides))


def post_count_entry(client, count, level, counted_qty, *, idempotency_key=None, **overrides):
    body = {"itemId": str(level.item_id), "countedQty": counted_qty} | overrides
    return post_once(client, f"/stock/counts/{count['id']}/entries", body, idempotency_key)


def post_count(client, count):
    return client.post(f"/stock/counts/{count['id']}/post")


def get_order(client, order):
    return get_body(client.get(f"/orders/{order['id']}"))


def approve_order(client, order):
    return get_body(client.post(f"/orders/{order['id']}/approve"))


def approve_and_receive(client, order, quantities):
    return get_body(post_receipt(client, approve_order(client, order), quantities))


def submit_replenishment_order(client, level, pack_qty):
    lines = [build_catalog_line(level.item, pack_qty)]
    return submit_order(client, level.store, lines, kind="replenishment", workOrderNo=None)


def get_work_order(client, work_order_no=OPEN_WORK_ORDER_NO):
    return get_body(client.get(f"/work-orders/{work_order_no}/parts"))
