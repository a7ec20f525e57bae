from decimal import Decimal

from tests.order_requests import (
    OPEN_WORK_ORDER_NO,
    build_catalog_line,
    build_inventory_line,
    post_order,
    submit_order,
)
from tests.responses import get_error, get_page_values


def test_resubmission_from_new_session_creates_one_order(create_client, technician, store, item):
    lines = [build_catalog_line(item)]
    first_order = submit_order(create_client(technician), store, lines, idempotency_key="cart-1")
    restarted_client = create_client(technician)

    second_order = submit_order(restarted_client, store, lines, idempotency_key="cart-1")

    assert second_order == first_order
    assert get_page_values(restarted_client.get("/orders"), "id") == [first_order["id"]]


def test_resubmission_succeeds_after_price_change(technician_client, db_session, store, item):
    lines = [build_catalog_line(item)]
    first_order = submit_order(technician_client, store, lines, idempotency_key="cart-1")
    item.pack_price = Decimal("99.00")
    db_session.commit()

    assert submit_order(technician_client, store, lines, idempotency_key="cart-1") == first_order


def test_key_reused_with_another_body_is_refused(technician_client, store, item):
    submit_order(technician_client, store, [build_catalog_line(item, qty=1)], idempotency_key="cart-1")

    response = post_order(
        technician_client, store, [build_catalog_line(item, qty=2)], idempotency_key="cart-1"
    )

    assert get_error(response) == (409, "idempotency_key_reused")


def test_refused_request_leaves_key_usable(technician_client, store, stock_level):
    post_order(technician_client, store, [build_inventory_line(stock_level, 11)], idempotency_key="cart-1")

    response = post_order(
        technician_client, store, [build_inventory_line(stock_level, 10)], idempotency_key="cart-1"
    )

    assert response.status_code == 201


def test_keys_are_separate_per_user(technician_client, approver_client, store, item):
    lines = [build_catalog_line(item)]
    technician_order = submit_order(technician_client, store, lines, idempotency_key="cart-1")

    approver_order = submit_order(approver_client, store, lines, idempotency_key="cart-1")

    assert approver_order["id"] != technician_order["id"]


def test_key_is_required(technician_client, store, item):
    body = {
        "workOrderNo": OPEN_WORK_ORDER_NO,
        "deliveryStoreId": str(store.id),
        "lines": [build_catalog_line(item)],
    }

    response = technician_client.post("/orders", json=body)

    assert list(response.json()["details"]["fields"]) == ["header.Idempotency-Key"]
