import pytest

from partrun.purchasing.tasks import enqueue_due_purchase_orders, send_purchase_order
from tests.factories import create_item, create_supplier
from tests.order_requests import build_catalog_line, submit_order


@pytest.fixture
def create_approved_order(technician_client, approver_client, db_session, business_unit, store):
    """Return a function that creates an approved order with 10 of one new item from each supplier."""

    def create_approved_order(*suppliers, **item_values):
        items = [
            create_item(db_session, business_unit, supplier=supplier, **item_values) for supplier in suppliers
        ]
        order = submit_order(technician_client, store, [build_catalog_line(item, qty=10) for item in items])
        return approver_client.post(f"/orders/{order['id']}/approve").json()

    return create_approved_order


@pytest.fixture
def send_due_purchase_orders(runtime):
    def send_due_purchase_orders():
        for purchase_order_id in enqueue_due_purchase_orders(runtime):
            send_purchase_order(runtime, purchase_order_id)

    return send_due_purchase_orders


@pytest.fixture
def reload_order(approver_client):
    return lambda order: approver_client.get(f"/orders/{order['id']}").json()


@pytest.fixture
def failed_order(create_approved_order, send_due_purchase_orders, reload_order, db_session):
    order = create_approved_order(create_supplier(db_session, order_email=None))
    send_due_purchase_orders()
    return reload_order(order)
