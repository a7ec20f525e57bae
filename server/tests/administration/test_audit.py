from datetime import UTC, datetime

from sqlalchemy import text, update

from partrun.administration.models import AuditEntry, AuditField
from partrun.catalog.models import Item, Supplier
from partrun.core.audit_actor import set_audit_actor
from partrun.organization.models import Role, User
from partrun.stock.models import StockLevel
from tests.factories import create_item, create_stock_level, create_supplier, create_user


def list_entries(client, **params):
    return client.get("/admin/audit-entries", params=params).json()["items"]


def list_changes(client, **params):
    return [
        (entry["field"], entry["oldValue"], entry["newValue"]) for entry in list_entries(client, **params)
    ]


def test_role_change_records_old_and_new_value(admin_client, technician):
    admin_client.patch(f"/admin/users/{technician.id}", json={"role": "approver", "active": True})

    assert list_changes(admin_client) == [("role", "technician", "approver")]


def test_actor_is_the_authenticated_user(admin_client, admin, business_unit):
    admin_client.patch(f"/admin/business-units/{business_unit.id}", json={"autoApproveLimit": "50"})

    assert [entry["actor"]["fullName"] for entry in list_entries(admin_client)] == [admin.full_name]


def test_change_outside_a_request_has_no_actor(admin_client, db_session, technician):
    db_session.execute(update(User).where(User.id == technician.id).values(active=False))

    assert [entry["actor"] for entry in list_entries(admin_client)] == [None]


def test_new_user_records_the_initial_role(admin_client, db_session, admin, business_unit):
    set_audit_actor(db_session, admin.id)
    create_user(db_session, business_unit, role=Role.ADMIN)

    assert list_changes(admin_client) == [("role", None, "admin")]


def test_bulk_update_records_only_changed_prices(admin_client, db_session, approver, business_unit):
    create_item(db_session, business_unit, pack_price="4.25")
    create_item(db_session, business_unit, pack_price="5.00")

    set_audit_actor(db_session, approver.id)
    db_session.execute(update(Item).values(pack_price=5))

    assert list_changes(admin_client, actorId=approver.id) == [("pack_price", "4.2500", "5.0000")]


def test_supplier_assignment_records_the_supplier_name(admin_client, db_session, business_unit):
    create_item(db_session, business_unit)
    supplier = create_supplier(db_session, name="Northfield Supply")

    db_session.execute(update(Item).values(supplier_id=supplier.id))

    assert list_changes(admin_client) == [("supplier_id", None, "Northfield Supply")]


def test_stock_setting_entry_names_item_and_store(admin_client, db_session, business_unit, store):
    create_stock_level(db_session, create_item(db_session, business_unit, name="V-belt", sku="A42"), store)

    db_session.execute(update(StockLevel).values(max=12, on_hand=3))

    [entry] = list_entries(admin_client, q="a42")
    assert (entry["entityName"], entry["storeName"]) == ("V-belt (A42)", "North Plant Crib")


def test_secret_change_is_recorded_without_values(admin_client, db_session):
    create_supplier(db_session, encrypted_shared_secret="old")

    db_session.execute(update(Supplier).values(encrypted_shared_secret="new"))

    assert list_changes(admin_client) == [("encrypted_shared_secret", None, None)]


def test_url_is_recorded_without_credentials(admin_client, db_session):
    create_supplier(db_session)

    db_session.execute(update(Supplier).values(order_url="https://user:secret@shop.example/cxml?key=secret"))

    assert list_changes(admin_client) == [("order_url", None, "https://shop.example/cxml")]


def test_child_admin_sees_no_parent_or_supplier_entry(
    create_client, db_session, technician, child_business_unit
):
    client = create_client(create_user(db_session, child_business_unit, role=Role.ADMIN))
    create_supplier(db_session).name = "Renamed"
    technician.role = Role.APPROVER
    db_session.commit()

    assert list_entries(client) == []


def test_list_filters_by_category(admin_client, business_unit, technician):
    admin_client.patch(f"/admin/users/{technician.id}", json={"role": "approver"})
    admin_client.patch(f"/admin/business-units/{business_unit.id}", json={"autoApproveLimit": "50"})

    assert list_changes(admin_client, category="limit") == [("auto_approve_limit", "0.00", "50.00")]


def test_date_filter_uses_the_business_unit_time_zone(admin_client, db_session, technician):
    admin_client.patch(f"/admin/users/{technician.id}", json={"role": "approver"})
    db_session.execute(update(AuditEntry).values(created_at=datetime(2027, 1, 12, 4, 30, tzinfo=UTC)))

    assert len(list_entries(admin_client, dateTo="2027-01-11")) == 1
    assert list_entries(admin_client, dateFrom="2027-01-12") == []


def test_cursor_continues_with_older_entries(admin_client, technician):
    admin_client.patch(f"/admin/users/{technician.id}", json={"role": "approver"})
    admin_client.patch(f"/admin/users/{technician.id}", json={"role": "admin"})
    cursor = admin_client.get("/admin/audit-entries", params={"limit": 1}).json()["nextCursor"]

    assert list_changes(admin_client, cursor=cursor) == [("role", "technician", "approver")]


def test_audit_field_enum_matches_the_trigger_columns(db_session):
    statement = text(
        "SELECT event_object_column FROM information_schema.triggered_update_columns"
        " WHERE starts_with(trigger_name, 'audit_')"
    )

    assert set(db_session.scalars(statement)) == set(AuditField)
