from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from partrun.core.background import get_pending_messages, get_task_name
from partrun.core.encryption import encrypt_secret
from partrun.notifications.models import Notification
from partrun.orders.approval import approve_order
from partrun.organization.models import Role
from partrun.purchasing.tasks import send_purchase_order
from partrun.purchasing.transmission import claim_purchase_order
from tests.concurrency import run_concurrently
from tests.factories import create_business_unit, create_supplier, create_user
from tests.order_requests import build_catalog_line, post_receipt, submit_order
from tests.storeroom.stock_requests import post_receipt_reversal


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


def test_approval_creates_one_purchase_order_for_each_supplier(
    create_approved_order, cxml_supplier, oci_supplier
):
    order = create_approved_order(cxml_supplier, oci_supplier, cxml_supplier)

    assert [(entry["poNumber"], entry["supplier"]["name"]) for entry in order["purchaseOrders"]] == [
        (f"{order['refOrderNo']}-1", "Northfield Supply"),
        (f"{order['refOrderNo']}-2", "Harbor Electric"),
    ]


def test_approval_enqueues_the_transmission(technician_client, db_session, approver, filter_item, store):
    order = submit_order(technician_client, store, [build_catalog_line(filter_item)])

    approve_order(db_session, order_id=UUID(order["id"]), user=approver)
    db_session.flush()

    task_names = [getattr(message, "task_name", None) for message in get_pending_messages(db_session)]
    assert get_task_name(send_purchase_order) in task_names


def test_order_is_ordered_when_all_are_sent(
    create_approved_order, send_due_purchase_orders, reload_order, cxml_supplier, oci_supplier, smtp_server
):
    order = create_approved_order(cxml_supplier, oci_supplier)

    send_due_purchase_orders()

    assert reload_order(order)["status"] == "ordered"


def test_order_stays_approved_while_one_is_unsent(
    create_approved_order, send_due_purchase_orders, reload_order, cxml_supplier, db_session
):
    order = create_approved_order(cxml_supplier, create_supplier(db_session, order_email=None))

    send_due_purchase_orders()

    assert reload_order(order)["status"] == "approved"


def test_line_without_supplier_keeps_order_approved(
    create_approved_order, send_due_purchase_orders, reload_order, cxml_supplier
):
    order = create_approved_order(cxml_supplier, None)

    send_due_purchase_orders()

    assert reload_order(order)["status"] == "approved"


def test_sending_after_first_receipt_marks_remaining_lines_ordered(
    create_approved_order, send_due_purchase_orders, reload_order, technician_client, cxml_supplier
):
    order = create_approved_order(cxml_supplier, cxml_supplier)
    post_receipt(technician_client, order, [10, 0])

    send_due_purchase_orders()

    order = reload_order(order)
    assert (order["status"], order["lines"][1]["status"]) == ("partially_delivered", "ordered")


def test_purchase_order_with_nothing_outstanding_is_not_sent(
    create_approved_order, send_due_purchase_orders, technician_client, cxml_supplier, supplier_state
):
    post_receipt(technician_client, create_approved_order(cxml_supplier), [10])

    send_due_purchase_orders()

    assert supplier_state.received_documents == []


def test_reversed_receipt_queues_unsent_purchase_order_again(
    create_approved_order, send_due_purchase_orders, technician_client, cxml_supplier, supplier_state
):
    order = post_receipt(technician_client, create_approved_order(cxml_supplier), [10]).json()
    send_due_purchase_orders()

    post_receipt_reversal(technician_client, order)
    send_due_purchase_orders()

    assert len(supplier_state.received_documents) == 1


@pytest.mark.committed
def test_concurrent_tasks_send_one_document(create_approved_order, runtime, cxml_supplier, supplier_state):
    purchase_order_id = UUID(create_approved_order(cxml_supplier)["purchaseOrders"][0]["id"])

    run_concurrently([lambda: send_purchase_order(runtime, purchase_order_id)] * 4)

    assert len(supplier_state.received_documents) == 1


def test_outage_is_retried_with_identical_document_until_limit(
    create_approved_order, send_due_purchase_orders, reload_order, cxml_supplier, supplier_state
):
    order = create_approved_order(cxml_supplier)
    supplier_state.is_available = False

    for sweep_index in range(16):
        with advance_clock(minutes=61 * sweep_index):
            send_due_purchase_orders()

    assert supplier_state.received_documents == [supplier_state.received_documents[0]] * 14
    assert reload_order(order)["purchaseOrders"][0]["status"] == "failed"


def test_leased_purchase_order_is_sent_only_after_lease_expires(
    create_approved_order, send_due_purchase_orders, db_session, settings, cxml_supplier, supplier_state
):
    order = create_approved_order(cxml_supplier)
    claim_purchase_order(db_session, settings, UUID(order["purchaseOrders"][0]["id"]))
    db_session.commit()

    send_due_purchase_orders()
    count_during_lease = len(supplier_state.received_documents)
    with advance_clock(minutes=3):
        send_due_purchase_orders()

    assert (count_during_lease, len(supplier_state.received_documents)) == (0, 1)


def test_duplicate_task_sends_nothing(create_approved_order, runtime, cxml_supplier, supplier_state):
    purchase_order_id = UUID(create_approved_order(cxml_supplier)["purchaseOrders"][0]["id"])

    send_purchase_order(runtime, purchase_order_id)
    send_purchase_order(runtime, purchase_order_id)

    assert len(supplier_state.received_documents) == 1


def test_status_4xx_is_final(
    create_approved_order, send_due_purchase_orders, reload_order, settings, cxml_supplier
):
    cxml_supplier.encrypted_shared_secret = encrypt_secret(settings, "wrong")
    order = create_approved_order(cxml_supplier)

    send_due_purchase_orders()

    [entry] = reload_order(order)["purchaseOrders"]
    assert (entry["status"], entry["failure"], entry["supplierMessage"]) == (
        "failed",
        "refused",
        "401 Unauthorized",
    )


def test_final_failure_notifies_approver_and_requester(failed_order, db_session, approver, technician):
    statement = select(Notification.user_id).filter_by(kind="purchase_order_failed", channel="email")

    assert set(db_session.scalars(statement)) == {approver.id, technician.id}


def test_failure_notifies_approver_of_the_order_after_its_requester_moved(
    create_approved_order, cxml_supplier, send_due_purchase_orders, db_session, settings, approver, technician
):
    create_approved_order(cxml_supplier)
    cxml_supplier.encrypted_shared_secret = encrypt_secret(settings, "wrong")
    new_business_unit = create_business_unit(db_session)
    create_user(db_session, new_business_unit, role=Role.APPROVER)
    technician.business_unit_id = new_business_unit.id
    db_session.commit()

    send_due_purchase_orders()

    statement = select(Notification.user_id).filter_by(kind="purchase_order_failed", channel="email")
    assert set(db_session.scalars(statement)) == {approver.id, technician.id}


def test_approver_retries_without_waiting(
    create_approved_order,
    send_due_purchase_orders,
    reload_order,
    approver_client,
    cxml_supplier,
    supplier_state,
):
    order = create_approved_order(cxml_supplier)
    supplier_state.is_available = False
    send_due_purchase_orders()
    supplier_state.is_available = True

    approver_client.post(f"/purchase-orders/{order['purchaseOrders'][0]['id']}/retry")
    send_due_purchase_orders()

    assert reload_order(order)["status"] == "ordered"


def test_sent_purchase_order_cannot_be_retried(
    create_approved_order, send_due_purchase_orders, approver_client, cxml_supplier
):
    order = create_approved_order(cxml_supplier)
    send_due_purchase_orders()

    response = approver_client.post(f"/purchase-orders/{order['purchaseOrders'][0]['id']}/retry")

    assert response.json()["code"] == "purchase_order_status_conflict"


def test_marking_failed_purchase_order_completes_order(approver_client, failed_order):
    order = approver_client.post(
        f"/purchase-orders/{failed_order['purchaseOrders'][0]['id']}/mark-ordered"
    ).json()

    assert (order["status"], order["purchaseOrders"][0]["status"]) == ("ordered", "marked_ordered")


def test_marking_order_also_marks_its_failed_purchase_order(approver_client, failed_order):
    order = approver_client.post(f"/orders/{failed_order['id']}/mark-ordered").json()

    assert order["purchaseOrders"][0]["status"] == "marked_ordered"
