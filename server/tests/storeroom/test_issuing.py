import pytest

from tests.order_requests import CLOSED_WORK_ORDER_NO, submit_inventory_order
from tests.responses import get_error
from tests.storeroom.stock_requests import (
    format_past_time,
    get_body,
    get_movement,
    get_stock,
    get_work_order,
    list_movements,
    post_issue,
)


def test_issue_deducts_stock(technician_client, stock_level):
    result = get_body(post_issue(technician_client, stock_level, 3))

    assert result["stock"]["onHand"] == 7


def test_issue_charges_the_work_order_at_the_average_cost(technician_client, stock_level):
    post_issue(technician_client, stock_level, 3)

    assert get_work_order(technician_client)["cost"] == "12.00"


def test_issue_above_available_qty_changes_nothing(technician_client, stock_level):
    response = post_issue(technician_client, stock_level, 11)

    assert get_error(response) == (409, "insufficient_stock")
    assert get_stock(technician_client, stock_level)["onHand"] == 10


def test_issue_cannot_take_reserved_stock(technician_client, stock_level):
    submit_inventory_order(technician_client, stock_level, qty=8)

    response = post_issue(technician_client, stock_level, 3)

    assert response.json()["details"]["availableQty"] == 2


@pytest.mark.parametrize(
    ("work_order_no", "expected_code"),
    [(CLOSED_WORK_ORDER_NO, "work_order_closed"), ("WO-99999", "work_order_unknown")],
)
def test_online_issue_requires_an_open_work_order(
    technician_client, stock_level, work_order_no, expected_code
):
    response = post_issue(
        technician_client, stock_level, 1, workOrderNo=work_order_no, occurredAt=format_past_time(seconds=2)
    )

    assert get_error(response) == (409, expected_code)
    assert get_stock(technician_client, stock_level)["onHand"] == 10


def test_queued_issue_to_a_closed_work_order_is_flagged(technician_client, store, stock_level):
    post_issue(technician_client, stock_level, 1)
    post_issue(
        technician_client,
        stock_level,
        1,
        workOrderNo=CLOSED_WORK_ORDER_NO,
        occurredAt=format_past_time(hours=3),
    )

    flagged_movements = list_movements(technician_client, store, flagged=True)

    assert [movement["workOrderStatus"] for movement in flagged_movements] == ["closed"]


def test_queued_issue_to_an_unknown_work_order_is_refused(technician_client, stock_level):
    response = post_issue(
        technician_client, stock_level, 1, workOrderNo="WO-99999", occurredAt=format_past_time(hours=3)
    )

    assert get_error(response) == (409, "work_order_unknown")


@pytest.mark.usefixtures("work_order_outage")
def test_issue_during_a_work_order_outage_is_flagged(technician_client, stock_level):
    movement = get_movement(post_issue(technician_client, stock_level, 1))

    assert movement["workOrderStatus"] == "pending"


def test_future_occurred_at_is_limited_to_the_arrival_time(technician_client, stock_level):
    movement = get_movement(post_issue(technician_client, stock_level, 1, occurredAt="2999-01-01T00:00:00Z"))

    assert movement["occurredAt"] <= movement["createdAt"]


@pytest.mark.parametrize("occurred_at", ["1970-01-01T00:00:00Z", "2027-01-01T00:00:00"])
def test_reset_or_naive_occurred_at_is_refused(technician_client, stock_level, occurred_at):
    response = post_issue(technician_client, stock_level, 1, occurredAt=occurred_at)

    assert get_error(response) == (422, "invalid_request")
