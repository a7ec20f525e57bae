import pytest

from tests.factories import create_item
from tests.order_requests import build_catalog_line, submit_order
from tests.responses import get_page_values


def test_recent_items_are_distinct_and_newest_first(technician_client, db_session, business_unit, store):
    belt = create_item(db_session, business_unit, name="Belt")
    valve = create_item(db_session, business_unit, name="Valve")
    for item in (valve, belt, valve):
        submit_order(technician_client, store, [build_catalog_line(item)])

    assert get_page_values(technician_client.get("/me/recent-items"), "name") == ["Valve", "Belt"]


def test_recent_items_omit_archived_items(technician_client, db_session, store, item):
    submit_order(technician_client, store, [build_catalog_line(item)])
    item.archived = True
    db_session.commit()

    assert get_page_values(technician_client.get("/me/recent-items"), "name") == []


def test_recent_work_orders_are_distinct_and_newest_first(technician_client, store, item):
    for work_order_no in ("WO-48230", "WO-48213", "WO-48230"):
        submit_order(technician_client, store, [build_catalog_line(item)], workOrderNo=work_order_no)

    response = technician_client.get("/me/recent-work-orders")

    assert get_page_values(response, "workOrderNo") == ["WO-48230", "WO-48213"]


@pytest.mark.usefixtures("pending_order")
@pytest.mark.parametrize("path", ["/me/recent-items", "/me/recent-work-orders"])
def test_history_omits_orders_of_other_users(approver_client, path):
    assert approver_client.get(path).json()["items"] == []
