"""The rows that entries refer to. A test creates only those that its entry names."""

from decimal import Decimal

import pytest
from sqlalchemy import select

from partrun.auth.models import AccessRequest
from partrun.core.encryption import encrypt_secret
from partrun.core.models import get_current_time
from partrun.favorites.models import FavoriteOrder
from partrun.imports.models import ImportJob
from partrun.imports.tasks import run_import
from partrun.notifications.models import Notification
from partrun.orders.enums import OrderStatus
from partrun.orders.receipt_models import Receipt
from partrun.orders.supplier_models import PurchaseOrder
from partrun.organization.models import Role
from partrun.punchout.models import PunchoutLine, PunchoutSession
from partrun.storeroom.models import StockCount
from tests.access_matrix.entries.imports import FILES
from tests.factories import (
    create_business_unit,
    create_item,
    create_stock_level,
    create_store,
    create_supplier,
    create_user,
    insert_row,
)
from tests.history_factories import build_line, build_stock_line, create_past_movement, create_past_order
from tests.order_requests import OPEN_WORK_ORDER_NO, build_catalog_line, post_receipt


@pytest.fixture
def business_unit(db_session, top_level_business_unit):
    return create_business_unit(db_session, parent_id=top_level_business_unit.id)


@pytest.fixture
def top_level_business_unit(db_session):
    return create_business_unit(db_session)


@pytest.fixture
def top_level_admin_client(create_client, db_session, top_level_business_unit):
    return create_client(create_user(db_session, top_level_business_unit, role=Role.ADMIN))


@pytest.fixture
def caller_client(request, caller):
    return request.getfixturevalue(f"{caller}_client")


@pytest.fixture
def sibling_client(create_client, db_session, top_level_business_unit, caller):
    sibling = create_business_unit(db_session, parent_id=top_level_business_unit.id)
    return create_client(create_user(db_session, sibling, role=Role(caller)))


@pytest.fixture
def owner(request, caller):
    """The owner of rows that belong to one user: the business unit's user with the caller's role."""
    return request.getfixturevalue(caller if caller in list(Role) else "technician")


@pytest.fixture
def user(db_session, business_unit, store):
    return create_user(db_session, business_unit, home_store=store)


@pytest.fixture
def promoted_user(db_session, user):
    user.role = Role.APPROVER
    db_session.commit()
    return user


@pytest.fixture
def access_request(db_session, business_unit):
    values = {"full_name": "Mia Chen", "email": "mia@example.com", "reason": "New hire"}
    return insert_row(db_session, AccessRequest, business_unit_id=business_unit.id, **values)


@pytest.fixture
def failed_email(db_session, admin_client, user):
    admin_client.post(f"/admin/users/{user.id}/invitation")
    notification = db_session.scalars(select(Notification)).one()
    notification.status, notification.last_error = "failed", "550 Unknown mailbox"
    db_session.commit()
    return notification


@pytest.fixture
def store(db_session, site):
    return create_store(db_session, site, name="North Plant Crib", self_service=True)


@pytest.fixture
def other_store(db_session, site):
    return create_store(db_session, site, self_service=True)


@pytest.fixture
def item(db_session, business_unit):
    return create_item(db_session, business_unit, sku="BELT-A42", pack_price="10.00")


@pytest.fixture
def stock_level(db_session, item, store):
    return create_stock_level(db_session, item, store, on_hand=5, reorder_point=5, max=10)


@pytest.fixture
def movement(db_session, stock_level, technician):
    return create_past_movement(
        db_session,
        stock_level,
        technician,
        qty_delta=-1,
        occurred_at=get_current_time(),
        work_order_no=OPEN_WORK_ORDER_NO,
    )


@pytest.fixture
def count(db_session, store, technician):
    return insert_row(db_session, StockCount, store=store, user=technician, bin_from="", bin_to="")


def create_order(db_session, user, line, status):
    return create_past_order(db_session, user, [line], approved_at=get_current_time(), status=status)


@pytest.fixture
def order(db_session, technician, item):
    return create_order(db_session, technician, build_line(item), OrderStatus.PENDING_APPROVAL)


@pytest.fixture
def own_order(db_session, owner, item):
    return create_order(db_session, owner, build_line(item), OrderStatus.PENDING_APPROVAL)


@pytest.fixture
def approved_order(db_session, technician, item):
    return create_order(db_session, technician, build_line(item, qty=2), OrderStatus.APPROVED)


@pytest.fixture
def order_line(approved_order):
    return approved_order.lines[0]


@pytest.fixture
def receipt(db_session, technician_client, approved_order, order_line):
    post_receipt(technician_client, {"id": approved_order.id, "lines": [{"id": str(order_line.id)}]}, [1])
    return db_session.scalars(select(Receipt)).one()


@pytest.fixture
def shortfall_order(db_session, owner, stock_level):
    return create_order(db_session, owner, build_stock_line(stock_level, qty_reserved=0), OrderStatus.ORDERED)


@pytest.fixture
def shortfall_line(shortfall_order):
    return shortfall_order.lines[0]


@pytest.fixture
def import_mapping(admin_client):
    return admin_client.post("/admin/imports", data={"kind": "users"}, files=FILES).json()["mapping"]


@pytest.fixture
def previewed_import(db_session, runtime, admin_client, import_mapping):
    job = db_session.scalars(select(ImportJob)).one()
    admin_client.post(f"/admin/imports/{job.id}/preview", json={"mapping": import_mapping})
    run_import(runtime, job.id)
    return job


@pytest.fixture
def favorite(db_session, create_client, owner, item):
    create_client(owner).post("/favorites", json={"name": "Filters", "lines": [build_catalog_line(item)]})
    return db_session.scalars(select(FavoriteOrder)).one()


@pytest.fixture
def supplier(db_session):
    return create_supplier(db_session)


@pytest.fixture
def oci_supplier(db_session, settings):
    """Starting an OCI punchout sends no request to the supplier."""
    login = encrypt_secret(settings, "USERNAME=buyer")
    return create_supplier(db_session, punchout_protocol="oci", encrypted_oci_login=login)


@pytest.fixture
def punchout(db_session, owner, oci_supplier):
    now = get_current_time()
    values = {"token_hash": "hash", "status": "returned", "expires_at": now, "returned_at": now}
    return insert_row(db_session, PunchoutSession, user=owner, supplier=oci_supplier, **values)


@pytest.fixture
def punchout_token(create_client, owner, oci_supplier):
    response = create_client(owner).post("/punchout/sessions", json={"supplierId": str(oci_supplier.id)})
    return response.json()["startUrl"].rpartition("/")[2]


@pytest.fixture
def punchout_line(db_session, punchout):
    part = {"supplier_part_no": "6B925", "name": "Filter", "description": "", "unit_of_measure": "EA"}
    values = {"line_no": 1, "qty": Decimal("1.5"), "unit_price": Decimal(10)}
    return insert_row(db_session, PunchoutLine, session_id=punchout.id, **part, **values)


@pytest.fixture
def purchase_order(db_session, approved_order, order_line, supplier):
    order_line.supplier_id = supplier.id
    values = {"po_number": "PO-1", "status": "failed", "failure": "unreachable"}
    return insert_row(db_session, PurchaseOrder, order_id=approved_order.id, supplier=supplier, **values)
