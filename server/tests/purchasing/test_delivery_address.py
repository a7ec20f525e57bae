import pytest
from lxml import etree
from sqlalchemy import select

from partrun.notifications.models import Notification


@pytest.fixture
def unaddressed_order(create_approved_order, send_due_purchase_orders, reload_order, site, cxml_supplier):
    site.delivery_address = ""
    order = create_approved_order(cxml_supplier)
    send_due_purchase_orders()
    return reload_order(order)


@pytest.mark.parametrize("address", ["", "12 Mill Rd"])
def test_cxml_order_without_street_and_city_is_not_sent(
    create_approved_order, send_due_purchase_orders, site, cxml_supplier, supplier_state, address
):
    site.delivery_address = address
    create_approved_order(cxml_supplier)

    send_due_purchase_orders()

    assert supplier_state.received_documents == []


def test_emailed_order_without_address_is_not_sent(
    create_approved_order, send_due_purchase_orders, site, oci_supplier, smtp_server
):
    site.delivery_address = ""
    create_approved_order(oci_supplier)

    send_due_purchase_orders()

    assert smtp_server.messages == []


def test_order_shows_the_missing_address_as_the_cause(unaddressed_order):
    [purchase_order] = unaddressed_order["purchaseOrders"]

    assert (purchase_order["status"], purchase_order["failure"]) == ("failed", "delivery_address_incomplete")


def test_administrator_is_notified_once(admin, approver, technician, unaddressed_order, db_session):
    statement = select(Notification.user_id).filter_by(kind="purchase_order_failed", channel="email")

    assert sorted(db_session.scalars(statement)) == sorted([admin.id, approver.id, technician.id])


def test_retry_sends_the_entered_address(
    unaddressed_order, admin_client, send_due_purchase_orders, site, supplier_state
):
    admin_client.patch(f"/admin/sites/{site.id}", json={"deliveryAddress": "4 Dock St\nRacine, WI 53403"})

    admin_client.post(f"/purchase-orders/{unaddressed_order['purchaseOrders'][0]['id']}/retry")
    send_due_purchase_orders()

    [document] = supplier_state.received_documents
    assert etree.fromstring(document).xpath("//ShipTo//Street/text()") == ["4 Dock St"]
