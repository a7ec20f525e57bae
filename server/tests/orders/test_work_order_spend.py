from partrun.core.models import get_current_time
from tests.factories import create_business_unit, create_site, create_store, create_user
from tests.history_factories import build_line, create_past_movement, create_past_order
from tests.order_requests import OPEN_WORK_ORDER_NO, build_catalog_line, submit_order


def get_work_order_spend(client):
    [approval] = client.get("/approvals").json()["items"]
    return approval["workOrderSpend"]


def create_approved_order(db_session, user, line):
    create_past_order(
        db_session, user, [line], approved_at=get_current_time(), work_order_no=OPEN_WORK_ORDER_NO
    )


def test_spend_adds_approved_orders_and_direct_issues(
    db_session, technician, technician_client, approver_client, stock_level
):
    create_approved_order(db_session, technician, build_line(stock_level.item, qty=2, price="4.25"))
    create_past_movement(
        db_session,
        stock_level,
        technician,
        qty_delta=-3,
        occurred_at=get_current_time(),
        work_order_no=OPEN_WORK_ORDER_NO,
    )
    submit_order(technician_client, stock_level.store, [build_catalog_line(stock_level.item)])

    assert get_work_order_spend(approver_client) == "38.50"


def test_spend_excludes_other_business_units(db_session, technician_client, approver_client, store, item):
    other_business_unit = create_business_unit(db_session, currency="CAD")
    other_store = create_store(db_session, create_site(db_session, other_business_unit))
    create_approved_order(
        db_session, create_user(db_session, other_business_unit, home_store=other_store), build_line(item)
    )
    submit_order(technician_client, store, [build_catalog_line(item)])

    assert get_work_order_spend(approver_client) == "0.00"


def test_replenishment_order_has_no_work_order_spend(technician_client, approver_client, stock_level):
    lines = [build_catalog_line(stock_level.item)]
    submit_order(technician_client, stock_level.store, lines, kind="replenishment", workOrderNo=None)

    assert get_work_order_spend(approver_client) is None
