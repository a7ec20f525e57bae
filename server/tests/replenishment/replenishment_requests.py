from tests.storeroom.stock_requests import get_body, post_once


def list_suggestions(client, store):
    return get_body(client.get(f"/stores/{store.id}/replenishment"))["suggestions"]


def build_purchase(item, pack_qty):
    return {"itemId": str(item.id), "qty": pack_qty, "poUnitPrice": str(item.pack_price)}


def build_transfer(level, qty):
    return {"itemId": str(level.item_id), "fromStoreId": str(level.store_id), "qty": qty}


def post_replenishment(client, store, *, idempotency_key=None, **body):
    return post_once(client, f"/stores/{store.id}/replenishment", body, idempotency_key)
