import pytest

from partrun.organization.models import Role
from tests.factories import create_business_unit, create_stock_level, create_user
from tests.responses import get_error
from tests.storeroom.stock_requests import (
    get_movement,
    get_work_order,
    post_count,
    post_issue,
    post_new_count,
    post_reversal,
    post_spot_count,
    post_transfer,
    start_count,
)


@pytest.fixture
def warehouse_level(db_session, item, warehouse):
    return create_stock_level(db_session, item, warehouse, on_hand=10)


@pytest.fixture
def sibling_client(create_client, db_session):
    return create_client(create_user(db_session, create_business_unit(db_session), role=Role.APPROVER))


def post_each_operation(client, level, other_store):
    return [
        post_issue(client, level, 1),
        post_transfer(client, level, other_store, 1),
        post_spot_count(client, level, 1),
        post_new_count(client, level.store),
    ]


def test_technician_cannot_operate_a_store_without_self_service(technician_client, store, warehouse_level):
    responses = post_each_operation(technician_client, warehouse_level, store)

    assert set(map(get_error, responses)) == {(403, "store_not_self_service")}


def test_approver_operates_a_store_without_self_service(approver_client, store, warehouse_level):
    responses = post_each_operation(approver_client, warehouse_level, store)

    assert {response.status_code for response in responses} == {201}


def test_technician_cannot_post_a_count_without_self_service(technician_client, approver_client, warehouse):
    count = start_count(approver_client, warehouse)

    assert get_error(post_count(technician_client, count)) == (403, "store_not_self_service")


def test_sibling_business_unit_cannot_operate_a_store(sibling_client, store, warehouse_level):
    responses = post_each_operation(sibling_client, warehouse_level, store)

    assert set(map(get_error, responses)) == {(404, "not_found")}


@pytest.mark.parametrize(
    "resource",
    ["overview", "stock", "movements", "pick-list", "deliveries", "labels", "open-counts", "replenishment"],
)
def test_sibling_business_unit_cannot_read_a_store(sibling_client, stock_level, resource):
    assert get_error(sibling_client.get(f"/stores/{stock_level.store_id}/{resource}")) == (404, "not_found")


def test_sibling_business_unit_cannot_reverse_a_movement(technician_client, sibling_client, stock_level):
    issue = get_movement(post_issue(technician_client, stock_level, 1))

    assert get_error(post_reversal(sibling_client, issue)) == (404, "not_found")


def test_sibling_business_unit_cannot_read_a_count(technician_client, sibling_client, store):
    count = start_count(technician_client, store)

    assert get_error(sibling_client.get(f"/stock/counts/{count['id']}/lines")) == (404, "not_found")


def test_sibling_business_unit_sees_no_part_of_the_work_order(technician_client, sibling_client, stock_level):
    post_issue(technician_client, stock_level, 1)

    work_order = get_work_order(sibling_client)

    assert (work_order["cost"], work_order["stockItems"], work_order["returnableItems"]) == ("0.00", [], [])


def test_work_order_view_refuses_a_business_unit_outside_the_scope(sibling_client, business_unit):
    response = sibling_client.get(
        "/work-orders/WO-48213/parts", params={"businessUnitId": str(business_unit.id)}
    )

    assert get_error(response) == (404, "not_found")
