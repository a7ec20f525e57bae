from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from sqlalchemy import text

from partrun.administration.business_units import update_business_unit
from partrun.administration.schemas import BusinessUnitUpdateRequest, UserUpdateRequest
from partrun.administration.users import update_user
from partrun.organization.models import Role
from tests.factories import create_business_unit, create_item, create_user
from tests.order_requests import build_catalog_line, post_order

pytestmark = pytest.mark.committed

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def send_before_commit(db_session, send_request):
    """Call `send_request`, and commit `db_session` once the request is blocked by it or has finished."""
    with ThreadPoolExecutor() as executor:
        future = executor.submit(send_request)
        while not future.done() and not db_session.scalar(IS_BLOCKING_QUERY):
            wait([future], timeout=0.01)
        db_session.commit()
        return future.result()


@pytest.fixture
def other_admin(db_session, business_unit):
    return create_user(db_session, business_unit, role=Role.ADMIN)


def test_two_admins_cannot_deactivate_each_other(admin_client, db_session, admin, other_admin):
    update_user(db_session, UserUpdateRequest(active=False), user_id=admin.id, admin=other_admin)

    response = send_before_commit(
        db_session, lambda: admin_client.patch(f"/admin/users/{other_admin.id}", json={"active": False})
    )

    assert response.json()["code"] == "user_inactive"


def test_two_admins_cannot_both_demote_themselves(admin_client, db_session, admin, other_admin):
    update_user(db_session, UserUpdateRequest(role=Role.APPROVER), user_id=other_admin.id, admin=other_admin)

    response = send_before_commit(
        db_session, lambda: admin_client.patch(f"/admin/users/{admin.id}", json={"role": "approver"})
    )

    assert response.json()["code"] == "last_admin"


def test_two_moves_cannot_create_a_cycle(admin_client, db_session, business_unit, other_admin):
    east = create_business_unit(db_session, parent_id=business_unit.id)
    west = create_business_unit(db_session, parent_id=business_unit.id)
    changes = BusinessUnitUpdateRequest(parent_id=west.id)
    update_business_unit(db_session, changes, business_unit_id=east.id, admin=other_admin)

    response = send_before_commit(
        db_session,
        lambda: admin_client.patch(f"/admin/business-units/{west.id}", json={"parentId": str(east.id)}),
    )

    assert response.json()["code"] == "business_unit_cycle"


def change_currency_to_cad(db_session, admin):
    changes = BusinessUnitUpdateRequest(currency="CAD")
    update_business_unit(db_session, changes, business_unit_id=admin.business_unit_id, admin=admin)


def test_first_order_is_refused_in_a_concurrently_replaced_currency(
    technician_client, db_session, business_unit, store, admin
):
    lines = [build_catalog_line(create_item(db_session, business_unit))]
    db_session.commit()
    change_currency_to_cad(db_session, admin)

    response = send_before_commit(db_session, lambda: post_order(technician_client, store, lines))

    assert response.status_code == 404


def test_first_stock_is_refused_in_a_concurrently_replaced_currency(
    admin_client, db_session, business_unit, store, admin
):
    path = f"/admin/items/{create_item(db_session, business_unit).id}/stores/{store.id}"
    db_session.commit()
    change_currency_to_cad(db_session, admin)

    response = send_before_commit(db_session, lambda: admin_client.put(path, json={"openingQty": 5}))

    assert response.json()["code"] == "store_unavailable"
