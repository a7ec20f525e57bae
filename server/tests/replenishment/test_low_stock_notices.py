from datetime import datetime
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select

from partrun.notifications.models import Notification
from partrun.replenishment.tasks import send_low_stock_notices
from tests.factories import create_business_unit, create_site, create_stock_level, create_store


def run_task(runtime, *, day=12, hour=7):
    with time_machine.travel(datetime(2027, 1, day, hour, tzinfo=ZoneInfo("America/Chicago")).timestamp()):
        send_low_stock_notices(runtime)


def list_notices(db_session):
    return db_session.scalars(select(Notification).where(Notification.kind == "low_stock")).all()


def test_notice_goes_to_approvers_and_administrators(
    runtime, db_session, technician, approver, admin, low_level
):
    run_task(runtime)

    assert {notice.user_id for notice in list_notices(db_session)} == {approver.id, admin.id}


def test_notice_is_sent_once_per_local_day(runtime, db_session, approver, low_level):
    run_task(runtime, day=12, hour=7)
    run_task(runtime, day=12, hour=23)
    run_task(runtime, day=13, hour=7)

    assert len(list_notices(db_session)) == 2


def test_no_notice_is_sent_before_the_local_morning(runtime, db_session, approver, low_level):
    run_task(runtime, hour=5)

    assert list_notices(db_session) == []


def test_no_notice_is_sent_without_low_stock(runtime, db_session, approver, surplus_level):
    run_task(runtime)

    assert list_notices(db_session) == []


def test_one_notice_covers_several_stores(runtime, db_session, site, item, approver, low_level):
    create_stock_level(db_session, item, create_store(db_session, site), max=5)

    run_task(runtime)

    [notice] = list_notices(db_session)
    assert (notice.payload["itemCount"], notice.payload["storeId"]) == (2, None)


def test_parent_administrator_is_notified_for_a_business_unit_without_approver(
    runtime, db_session, business_unit, item, admin
):
    child_site = create_site(db_session, create_business_unit(db_session, parent_id=business_unit.id))
    create_stock_level(db_session, item, create_store(db_session, child_site, name="Van 4"), max=5)

    run_task(runtime)

    [notice] = list_notices(db_session)
    assert (notice.user_id, notice.payload["storeName"]) == (admin.id, "Van 4")
