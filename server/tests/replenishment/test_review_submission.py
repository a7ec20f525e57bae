from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_stock_level
from tests.replenishment.replenishment_requests import (
    build_purchase,
    build_transfer,
    list_suggestions,
    post_replenishment,
)
from tests.responses import get_error
from tests.storeroom.stock_requests import approve_and_receive, get_body, get_stock, post_issue


def test_part_that_runs_low_is_replenished_back_to_max(
    approver_client, admin_client, db_session, item, store
):
    level = create_stock_level(db_session, item, store, on_hand=45, reorder_point=5, max=45)
    post_issue(approver_client, level, 40)
    [suggestion] = list_suggestions(approver_client, store)
    pack_qty = suggestion["neededQty"] // item.pack_size

    result = get_body(post_replenishment(approver_client, store, purchases=[build_purchase(item, pack_qty)]))
    approve_and_receive(admin_client, result["order"], [4])

    assert get_stock(approver_client, level)["onHand"] == 45


def test_one_review_creates_the_transfer_and_the_order(
    approver_client, item, store, low_level, surplus_level
):
    post_replenishment(
        approver_client,
        store,
        transfers=[build_transfer(surplus_level, 20)],
        purchases=[build_purchase(item, 2)],
    )

    stock = get_stock(approver_client, low_level)
    assert (stock["onHand"], stock["onOrderQty"]) == (25, 20)


def test_review_with_only_transfers_creates_no_order(approver_client, store, low_level, surplus_level):
    result = get_body(
        post_replenishment(approver_client, store, transfers=[build_transfer(surplus_level, 20)])
    )

    assert ([movement["qtyDelta"] for movement in result["transfers"]], result["order"]) == ([-20], None)


def test_refused_order_rolls_back_the_transfers(approver_client, item, store, low_level, surplus_level):
    outdated_purchase = build_purchase(item, 2) | {"poUnitPrice": "1.00"}

    response = post_replenishment(
        approver_client, store, transfers=[build_transfer(surplus_level, 20)], purchases=[outdated_purchase]
    )

    assert get_error(response) == (409, "price_changed")
    assert get_stock(approver_client, low_level)["onHand"] == 5


def test_technician_cannot_transfer_from_a_store_without_self_service(
    technician_client, store, low_level, surplus_level
):
    response = post_replenishment(technician_client, store, transfers=[build_transfer(surplus_level, 1)])

    assert get_error(response) == (403, "store_not_self_service")


def test_transfer_from_the_replenished_store_is_refused(approver_client, store, low_level):
    response = post_replenishment(approver_client, store, transfers=[build_transfer(low_level, 1)])

    assert get_error(response) == (422, "invalid_request")


def test_empty_review_is_refused(approver_client, store):
    assert get_error(post_replenishment(approver_client, store, note="")) == (422, "invalid_request")


def test_repeated_review_returns_the_same_order(approver_client, item, store, low_level):
    post_review = partial(
        post_replenishment,
        approver_client,
        store,
        idempotency_key="review-1",
        purchases=[build_purchase(item, 4)],
    )

    assert get_body(post_review())["order"]["id"] == get_body(post_review())["order"]["id"]


@pytest.mark.committed
def test_simultaneous_reviews_replenish_once(approver_client, item, store, low_level):
    post_review = partial(post_replenishment, approver_client, store, purchases=[build_purchase(item, 4)])

    responses = run_concurrently([post_review, post_review])

    assert set(map(get_error, responses)) == {(201, None), (409, "replenishment_outdated")}
