from sqlalchemy import update

from partrun.auth.models import AccessRequest
from partrun.notifications.models import Notification
from partrun.organization.models import Role
from tests.factories import (
    create_business_unit,
    create_item,
    create_stock_level,
    create_supplier,
    create_user,
    insert_row,
)


def create_access_request(db_session, business_unit, status):
    values = {"full_name": "Mia Chen", "email": "mia@example.com", "reason": "New hire"}
    insert_row(db_session, AccessRequest, business_unit_id=business_unit.id, status=status, **values)


def test_checklist_is_complete_after_setup(admin_client, db_session, business_unit, store, technician):
    create_supplier(db_session)
    create_stock_level(db_session, create_item(db_session, business_unit), store)

    assert set(admin_client.get("/admin/overview").json()["checklist"].values()) == {True}


def test_checklist_ignores_rows_out_of_scope(create_client, db_session, business_unit, store, technician):
    create_supplier(db_session)
    create_stock_level(db_session, create_item(db_session, business_unit), store)
    admin = create_user(db_session, create_business_unit(db_session, currency="CAD"), role=Role.ADMIN)

    assert set(create_client(admin).get("/admin/overview").json()["checklist"].values()) == {False}


def test_overview_counts_pending_access_requests_in_scope(admin_client, db_session, child_business_unit):
    create_access_request(db_session, child_business_unit, "pending")
    create_access_request(db_session, child_business_unit, "rejected")
    create_access_request(db_session, create_business_unit(db_session), "pending")

    assert admin_client.get("/admin/overview").json()["pendingAccessRequestCount"] == 1


def test_overview_counts_failed_emails(admin_client, db_session, technician, approver):
    admin_client.post(f"/admin/users/{technician.id}/invitation")
    db_session.execute(update(Notification).values(status="failed", last_error="550 Unknown mailbox"))
    admin_client.post(f"/admin/users/{approver.id}/invitation")

    assert admin_client.get("/admin/overview").json()["failedEmailCount"] == 1
