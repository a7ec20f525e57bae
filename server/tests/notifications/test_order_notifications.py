from decimal import Decimal

import pytest

from partrun.organization.models import Role
from tests.emails import list_email_recipients
from tests.factories import create_business_unit, create_user
from tests.order_requests import post_receipt, submit_order
from tests.responses import get_page_values


def list_payloads(client):
    return get_page_values(client.get("/inbox"), "payload")


@pytest.fixture
def approved_order(approver_client, order):
    return approver_client.post(f"/orders/{order['id']}/approve").json()


@pytest.fixture
def rejected_order(approver_client, order):
    return approver_client.post(f"/orders/{order['id']}/reject", json={"reason": "Wrong size"}).json()


def test_approver_gets_inbox_entry_for_new_order(approver_client, order):
    [payload] = list_payloads(approver_client)

    assert (payload["kind"], payload["orderId"], payload["total"]) == (
        "order_submitted",
        order["id"],
        "40.00",
    )


def test_approver_is_emailed_new_order(db_session, approver, order):
    assert list_email_recipients(db_session, "order_submitted") == [approver.email]


def test_each_approver_gets_own_inbox_entry(
    technician_client, approver_client, admin_client, store, order_lines
):
    submit_order(technician_client, store, order_lines)

    assert [len(list_payloads(client)) for client in (approver_client, admin_client)] == [1, 1]


def test_approver_is_not_asked_to_approve_own_order(approver_client, db_session, admin, store, order_lines):
    submit_order(approver_client, store, order_lines)

    assert list_email_recipients(db_session, "order_submitted") == [admin.email]


def test_parent_admin_is_asked_when_business_unit_has_no_approver(
    technician_client, db_session, business_unit, store, order_lines
):
    parent = create_business_unit(db_session)
    business_unit.parent_id = parent.id
    parent_admin = create_user(db_session, parent, role=Role.ADMIN)

    submit_order(technician_client, store, order_lines)

    assert list_email_recipients(db_session, "order_submitted") == [parent_admin.email]


def test_auto_approved_order_requests_no_approval(
    technician_client, approver_client, db_session, business_unit, store, order_lines
):
    business_unit.auto_approve_limit = Decimal(100)
    db_session.commit()

    submit_order(technician_client, store, order_lines)

    assert list_payloads(approver_client) == []


def test_inbox_entry_of_approval_names_approver(technician_client, approver, approved_order):
    assert list_payloads(technician_client)[0]["approverName"] == approver.full_name


def test_requester_is_emailed_approval(db_session, technician, approved_order):
    assert list_email_recipients(db_session, "order_approved") == [technician.email]


def test_inbox_entry_of_rejection_has_reason(technician_client, rejected_order):
    assert list_payloads(technician_client)[0]["reason"] == "Wrong size"


def test_requester_is_emailed_rejection(db_session, technician, rejected_order):
    assert list_email_recipients(db_session, "order_rejected") == [technician.email]


@pytest.mark.parametrize(("notify_partial_email", "expected_email_count"), [(False, 0), (True, 1)])
def test_partial_delivery_email_follows_preference(
    technician_client, db_session, approved_order, notify_partial_email, expected_email_count
):
    """Acceptance check 9."""
    technician_client.patch("/me", json={"notifyPartialEmail": notify_partial_email})

    response = post_receipt(technician_client, approved_order, [2, 0])

    assert response.json()["status"] == "partially_delivered"
    assert len(list_email_recipients(db_session, "order_partially_delivered")) == expected_email_count


def test_second_partial_receipt_queues_no_email(approver_client, db_session, technician, approved_order):
    post_receipt(approver_client, approved_order, [1, 0])
    post_receipt(approver_client, approved_order, [1, 0])

    assert list_email_recipients(db_session, "order_partially_delivered") == [technician.email]


@pytest.mark.parametrize(
    ("quantities", "expected_kind"), [([2, 0], "order_partially_delivered"), ([2, 2], "order_delivered")]
)
def test_requester_is_told_of_receipt_by_another_user(
    technician_client, approver_client, approved_order, quantities, expected_kind
):
    post_receipt(approver_client, approved_order, quantities)

    assert list_payloads(technician_client)[0]["kind"] == expected_kind


def test_own_receipt_adds_no_inbox_entry(technician_client, approved_order):
    post_receipt(technician_client, approved_order, [2, 2])

    assert [payload["kind"] for payload in list_payloads(technician_client)] == ["order_approved"]
