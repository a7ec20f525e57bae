import pytest

from tests.factories import (
    create_business_unit,
    create_item,
    create_site,
    create_stock_level,
    create_store,
    create_user,
)
from tests.order_requests import build_catalog_line, post_receipt, submit_order


@pytest.fixture
def orders(technician_client, approver_client, db_session, business_unit, store):
    """The technician's orders, by status."""
    lines = [build_catalog_line(create_item(db_session, business_unit))]
    statuses = ["pending_approval", "approved", "delivered", "cancelled"]
    orders = {status: submit_order(technician_client, store, lines) for status in statuses}
    technician_client.post(f"/orders/{orders['cancelled']['id']}/cancel")
    approver_client.post(f"/orders/{orders['approved']['id']}/approve")
    approver_client.post(f"/orders/{orders['delivered']['id']}/approve")
    post_receipt(technician_client, orders["delivered"], [1])
    return orders


def get_dashboard(client):
    return client.get("/dashboard").json()


@pytest.mark.usefixtures("orders")
def test_open_order_count_omits_finished_orders(technician_client):
    assert get_dashboard(technician_client)["openOrderCount"] == 2


@pytest.mark.usefixtures("orders")
def test_pending_approval_count_depends_on_caller(
    technician_client, approver_client, admin_client, db_session, business_unit, store
):
    submit_order(approver_client, store, [build_catalog_line(create_item(db_session, business_unit))])

    assert get_dashboard(technician_client)["pendingApprovalCount"] == 1
    assert get_dashboard(approver_client)["pendingApprovalCount"] == 1
    assert get_dashboard(admin_client)["pendingApprovalCount"] == 2


@pytest.mark.usefixtures("orders")
def test_admin_counts_span_descendant_business_units(admin_client, create_client, db_session, business_unit):
    child = create_business_unit(db_session, parent_id=business_unit.id)
    child_store = create_store(db_session, create_site(db_session, child))
    lines = [build_catalog_line(create_item(db_session, business_unit))]
    submit_order(create_client(create_user(db_session, child)), child_store, lines)

    dashboard = get_dashboard(admin_client)

    assert (dashboard["openOrderCount"], dashboard["pendingApprovalCount"]) == (3, 2)


def test_incoming_orders_await_delivery(technician_client, orders):
    incoming_orders = get_dashboard(technician_client)["incomingOrders"]

    assert [order["id"] for order in incoming_orders] == [orders["approved"]["id"]]


@pytest.mark.usefixtures("orders")
def test_incoming_orders_omit_those_of_other_users(approver_client):
    assert get_dashboard(approver_client)["incomingOrders"] == []


@pytest.mark.parametrize(
    ("level_values", "expected_count"),
    [
        pytest.param({"on_hand": 6, "max": 20}, 0, id="above reorder point"),
        pytest.param({"on_hand": 5, "max": 20}, 1, id="at reorder point"),
        pytest.param({"on_hand": 6, "reserved": 1, "max": 20}, 1, id="reserved to reorder point"),
        pytest.param({"on_hand": 0, "max": 0, "reorder_point": 0}, 0, id="not replenished"),
    ],
)
def test_low_stock_count_compares_available_qty(
    technician_client, db_session, business_unit, store, level_values, expected_count
):
    item = create_item(db_session, business_unit)
    create_stock_level(db_session, item, store, **{"reorder_point": 5} | level_values)

    assert get_dashboard(technician_client)["lowStockCount"] == expected_count


def test_low_stock_count_omits_archived_items(technician_client, db_session, business_unit, store):
    create_stock_level(db_session, create_item(db_session, business_unit, archived=True), store, max=20)

    assert get_dashboard(technician_client)["lowStockCount"] == 0


def test_low_stock_count_omits_other_stores(technician_client, db_session, business_unit, site):
    item = create_item(db_session, business_unit)
    create_stock_level(db_session, item, create_store(db_session, site), max=20)

    assert get_dashboard(technician_client)["lowStockCount"] == 0


def test_low_stock_count_is_0_without_home_store(create_client, db_session, business_unit, store):
    create_stock_level(db_session, create_item(db_session, business_unit), store, max=20)

    assert get_dashboard(create_client(create_user(db_session, business_unit)))["lowStockCount"] == 0
