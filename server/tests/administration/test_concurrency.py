from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from sqlalchemy import text

from partrun.administration.business_units import update_business_unit
from partrun.administration.schemas import BusinessUnitUpdateRequest, UserUpdateRequest
from partrun.administration.users import update_user
from partrun.organization.models import Role
from tests.factories import create_business_unit, create_user

pytestmark = pytest.mark.committed

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def patch_before_commit(db_session, client, path, body):
    """Send the request, and commit `db_session` once the request is blocked by it or has finished."""
    with ThreadPoolExecutor() as executor:
        future = executor.submit(client.patch, path, json=body)
        while not future.done() and not db_session.scalar(IS_BLOCKING_QUERY):
            wait([future], timeout=0.01)
        db_session.commit()
        return future.result()


@pytest.fixture
def other_admin(db_session, business_unit):
    return create_user(db_session, business_unit, role=Role.ADMIN)


def test_two_admins_cannot_deactivate_each_other(admin_client, db_session, admin, other_admin):
    update_user(db_session, UserUpdateRequest(active=False), user_id=admin.id, admin=other_admin)

    response = patch_before_commit(
        db_session, admin_client, f"/admin/users/{other_admin.id}", {"active": False}
    )

    assert response.json()["code"] == "user_inactive"


def test_two_admins_cannot_both_demote_themselves(admin_client, db_session, admin, other_admin):
    update_user(db_session, UserUpdateRequest(role=Role.APPROVER), user_id=other_admin.id, admin=other_admin)

    response = patch_before_commit(db_session, admin_client, f"/admin/users/{admin.id}", {"role": "approver"})

    assert response.json()["code"] == "last_admin"


def test_two_moves_cannot_create_a_cycle(admin_client, db_session, business_unit, other_admin):
    east = create_business_unit(db_session, parent_id=business_unit.id)
    west = create_business_unit(db_session, parent_id=business_unit.id)
    changes = BusinessUnitUpdateRequest(parent_id=west.id)
    update_business_unit(db_session, changes, business_unit_id=east.id, admin=other_admin)

    response = patch_before_commit(
        db_session, admin_client, f"/admin/business-units/{west.id}", {"parentId": str(east.id)}
    )

    assert response.json()["code"] == "business_unit_cycle"
