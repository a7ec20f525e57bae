from datetime import timedelta

import pytest
import time_machine

from partrun.core.models import get_current_time
from partrun.stock.models import StockKey
from tests.responses import get_error
from tests.storeroom.stock_requests import (
    get_body,
    get_movement,
    get_stock,
    get_work_order,
    list_movements,
    post_issue,
    post_return,
    post_reversal,
    post_transfer,
)


@pytest.fixture
def issue(technician_client, stock_level):
    return get_movement(post_issue(technician_client, stock_level, 3))


def test_reversing_an_issue_restores_stock_and_cost(technician_client, issue):
    result = get_body(post_reversal(technician_client, issue))

    assert result["stock"]["onHand"] == 10
    assert get_work_order(technician_client)["cost"] == "0.00"


def test_history_links_the_reversal_to_its_original(technician_client, store, issue):
    post_reversal(technician_client, issue, reason="Wrong part")

    reversal, original, _ = list_movements(technician_client, store)

    assert (reversal["reversedMovementId"], reversal["reversedKind"], reversal["reason"]) == (
        issue["id"],
        "issue",
        "Wrong part",
    )
    assert (original["isReversed"], original["canReverse"]) == (True, False)


def test_second_reversal_changes_nothing(technician_client, stock_level, issue):
    post_reversal(technician_client, issue)

    assert get_error(post_reversal(technician_client, issue)) == (409, "already_reversed")
    assert get_stock(technician_client, stock_level)["onHand"] == 10


def test_reversal_cannot_be_reversed(technician_client, issue):
    reversal = get_movement(post_reversal(technician_client, issue))

    assert get_error(post_reversal(technician_client, reversal)) == (409, "movement_not_reversible")


def test_reversal_requires_a_reason(technician_client, issue):
    assert get_error(post_reversal(technician_client, issue, reason=" ")) == (422, "invalid_request")


def test_technician_cannot_reverse_the_movement_of_another_user(
    technician_client, approver_client, stock_level
):
    issue = get_movement(post_issue(approver_client, stock_level, 1))

    assert get_error(post_reversal(technician_client, issue)) == (403, "reversal_forbidden")


@pytest.mark.parametrize(
    ("user_fixture", "elapsed_hours", "is_permitted"),
    [("technician", 23, True), ("technician", 25, False), ("approver", 25, True)],
)
def test_only_approvers_reverse_after_24_hours(
    request, create_client, store, issue, user_fixture, elapsed_hours, is_permitted
):
    with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
        client = create_client(request.getfixturevalue(user_fixture))

        assert list_movements(client, store)[0]["canReverse"] is is_permitted
        assert post_reversal(client, issue).is_success is is_permitted


def test_issue_with_a_later_return_cannot_be_reversed(technician_client, stock_level, issue):
    post_return(technician_client, stock_level, 1)

    assert get_error(post_reversal(technician_client, issue)) == (409, "reversal_blocked_by_return")


def test_reversing_a_return_charges_the_work_order_again(technician_client, stock_level, issue):
    post_reversal(technician_client, get_movement(post_return(technician_client, stock_level, 1)))

    assert get_work_order(technician_client)["cost"] == "12.00"


def test_reversing_the_inbound_side_reverses_the_whole_transfer(technician_client, stock_level, warehouse):
    post_transfer(technician_client, stock_level, warehouse, 4)
    [transfer_in] = list_movements(technician_client, warehouse)

    result = get_body(post_reversal(technician_client, transfer_in))

    assert (result["stock"]["onHand"], get_stock(technician_client, stock_level)["onHand"]) == (0, 10)


def test_transfer_whose_stock_was_issued_cannot_be_reversed(approver_client, item, stock_level, warehouse):
    transfer_out = get_movement(post_transfer(approver_client, stock_level, warehouse, 4))
    post_issue(approver_client, StockKey(item.id, warehouse.id), 1)

    assert get_error(post_reversal(approver_client, transfer_out)) == (409, "reversal_stock_unavailable")
    assert get_stock(approver_client, stock_level)["onHand"] == 6
