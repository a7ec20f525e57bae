import pytest

from partrun.organization.models import Role
from tests.factories import create_business_unit, create_user
from tests.order_requests import post_receipt
from tests.responses import get_error, get_page_values


@pytest.fixture
def business_units(db_session, business_unit):
    """Business units by their relation to the one that the order belongs to."""
    parent = create_business_unit(db_session)
    business_unit.parent_id = parent.id
    return {
        "same": business_unit,
        "parent": parent,
        "sibling": create_business_unit(db_session, parent_id=parent.id),
        "child": create_business_unit(db_session, parent_id=business_unit.id),
    }


@pytest.fixture
def sibling_admin_client(create_client, db_session, business_units):
    return create_client(create_user(db_session, business_units["sibling"], role=Role.ADMIN))


def get_granted_permissions(client, order):
    permissions = client.get(f"/orders/{order['id']}").json()["permissions"]
    return {name for name, is_granted in permissions.items() if is_granted}


@pytest.mark.parametrize(
    ("relation", "role"), [("same", Role.APPROVER), ("same", Role.ADMIN), ("parent", Role.ADMIN)]
)
def test_order_is_visible_in_scope(create_client, db_session, business_units, pending_order, relation, role):
    client = create_client(create_user(db_session, business_units[relation], role=role))

    assert get_page_values(client.get("/orders"), "id") == [pending_order["id"]]
    assert client.get(f"/orders/{pending_order['id']}").status_code == 200


@pytest.mark.parametrize(
    ("relation", "role"),
    [("same", Role.TECHNICIAN), ("parent", Role.APPROVER), ("sibling", Role.ADMIN), ("child", Role.ADMIN)],
)
def test_order_is_hidden_outside_scope(
    create_client, db_session, business_units, pending_order, relation, role
):
    client = create_client(create_user(db_session, business_units[relation], role=role))

    assert get_page_values(client.get("/orders"), "id") == []
    assert get_error(client.get(f"/orders/{pending_order['id']}")) == (404, "not_found")
    assert client.get("/dashboard").json()["openOrderCount"] == 0


@pytest.mark.usefixtures("pending_order")
def test_approvals_omit_orders_outside_scope(sibling_admin_client):
    assert get_page_values(sibling_admin_client.get("/approvals"), "id") == []


def test_reorder_outside_scope_is_not_found(sibling_admin_client, pending_order):
    assert get_error(sibling_admin_client.get(f"/orders/{pending_order['id']}/reorder")) == (404, "not_found")


@pytest.mark.parametrize("action", ["approve", "reject", "cancel", "mark-ordered"])
def test_action_outside_scope_is_not_found(sibling_admin_client, pending_order, action):
    response = sibling_admin_client.post(
        f"/orders/{pending_order['id']}/{action}", json={"reason": "Duplicate"}
    )

    assert get_error(response) == (404, "not_found")


def test_receipt_outside_scope_is_not_found(sibling_admin_client, approved_order):
    assert get_error(post_receipt(sibling_admin_client, approved_order, [2, 3])) == (404, "not_found")


def test_requester_may_only_cancel_pending_order(technician_client, pending_order):
    assert get_granted_permissions(technician_client, pending_order) == {"canCancel"}


def test_approver_may_only_decide_pending_order(approver_client, pending_order):
    assert get_granted_permissions(approver_client, pending_order) == {"canApprove", "canReject"}


def test_requester_may_only_receive_approved_order(technician_client, approved_order):
    assert get_granted_permissions(technician_client, approved_order) == {"canReceive"}
