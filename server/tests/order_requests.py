"""Functions that build and send order requests through the API."""

from uuid import uuid4

OPEN_WORK_ORDER_NO = "WO-48213"
CLOSED_WORK_ORDER_NO = "WO-40001"


def build_idempotency_header(key=None):
    return {"Idempotency-Key": key or str(uuid4())}


def build_catalog_line(item, qty=1):
    return {"source": "catalog", "itemId": str(item.id), "qty": qty, "poUnitPrice": str(item.pack_price)}


def build_inventory_line(stock_level, qty=1):
    return {
        "source": "inventory",
        "itemId": str(stock_level.item_id),
        "sourceStoreId": str(stock_level.store_id),
        "qty": qty,
        "poUnitPrice": str(stock_level.unit_cost),
    }


def post_order(client, store, lines, *, idempotency_key=None, **overrides):
    body = {"workOrderNo": OPEN_WORK_ORDER_NO, "deliveryStoreId": str(store.id), "lines": lines}
    return client.post("/orders", json=body | overrides, headers=build_idempotency_header(idempotency_key))


def submit_order(client, store, lines, **overrides):
    response = post_order(client, store, lines, **overrides)
    assert response.status_code == 201, response.text
    return response.json()


def submit_inventory_order(client, stock_level, qty=1):
    return submit_order(client, stock_level.store, [build_inventory_line(stock_level, qty)])


def post_receipt(client, order, quantities, *, idempotency_key=None):
    """Receive `quantities`, given in line order. Lines with a quantity of 0 are omitted."""
    lines = [
        {"orderLineId": line["id"], "qty": qty}
        for line, qty in zip(order["lines"], quantities, strict=True)
        if qty
    ]
    return client.post(
        f"/orders/{order['id']}/receipts",
        json={"lines": lines},
        headers=build_idempotency_header(idempotency_key),
    )
