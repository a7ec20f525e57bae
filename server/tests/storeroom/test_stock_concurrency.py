from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from sqlalchemy import text

from partrun.orders.shortfalls import apply_count
from partrun.stock.ledger import lock_stock_levels
from tests.concurrency import run_concurrently
from tests.factories import create_item
from tests.order_requests import (
    build_inventory_line,
    post_order,
    post_receipt,
    submit_inventory_order,
    submit_order,
)
from tests.processes import wait_until
from tests.storeroom.invariants import assert_stock_invariants
from tests.storeroom.stock_requests import (
    approve_and_receive,
    create_opening_stock,
    get_movement,
    get_stock,
    list_movements,
    post_count,
    post_count_entry,
    post_issue,
    post_line_closing,
    post_receipt_reversal,
    post_return,
    post_reversal,
    post_spot_count,
    post_transfer,
    start_count,
)

pytestmark = pytest.mark.committed
COUNT_BLOCKED_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def run_twice_concurrently(operation):
    return sorted(response.status_code for response in run_concurrently([operation, operation]))


def test_one_of_two_simultaneous_issues_gets_the_last_unit(technician_client, stock_level):
    post_spot_count(technician_client, stock_level, 1)

    assert run_twice_concurrently(partial(post_issue, technician_client, stock_level, 1)) == [201, 409]
    assert get_stock(technician_client, stock_level)["onHand"] == 0


def test_one_of_two_simultaneous_reversals_succeeds(technician_client, stock_level):
    issue = get_movement(post_issue(technician_client, stock_level, 3))

    assert run_twice_concurrently(partial(post_reversal, technician_client, issue)) == [201, 409]


def test_one_of_two_simultaneous_returns_of_the_same_unit_succeeds(technician_client, stock_level):
    post_issue(technician_client, stock_level, 1)

    assert run_twice_concurrently(partial(post_return, technician_client, stock_level, 1)) == [201, 409]


def test_simultaneous_postings_record_one_count_movement(technician_client, store, stock_level):
    count = start_count(technician_client, store)
    post_count_entry(technician_client, count, stock_level, 9)

    run_twice_concurrently(partial(post_count, technician_client, count))

    assert [movement["qtyDelta"] for movement in list_movements(technician_client, store)] == [-1, 10]


def test_cancellation_that_waits_for_a_count_releases_the_shrunk_reservation(
    technician_client, db_session, store, admin, stock_level
):
    submit_inventory_order(technician_client, stock_level, qty=4)
    order = submit_inventory_order(technician_client, stock_level, qty=4)
    lock_stock_levels(db_session, [stock_level.key])

    with ThreadPoolExecutor() as executor:
        cancellation = executor.submit(technician_client.post, f"/orders/{order['id']}/cancel")
        wait_until(lambda: db_session.scalar(COUNT_BLOCKED_TRANSACTIONS))
        apply_count(db_session, stock_level, qty_delta=-5, user=admin)
        db_session.commit()

    assert cancellation.result().status_code == 200
    assert get_stock(technician_client, stock_level)["reserved"] == 4


def prepare_mixed_operations(requester_client, approver_client, levels, other_store):
    """Return one operation of each kind. Those with several levels name them in the order of `levels`."""
    store = levels[0].store
    lines = [build_inventory_line(level, 2) for level in levels]
    quantities = [1] * len(lines)
    pending_order = submit_order(requester_client, store, lines)
    received_order = approve_and_receive(
        approver_client, submit_order(requester_client, store, lines), quantities
    )
    transfer = get_movement(post_transfer(approver_client, levels[0], other_store, 1))
    count = start_count(approver_client, store)
    for level in levels:
        post_count_entry(approver_client, count, level, 5)
    return [
        partial(post_order, requester_client, store, lines),
        partial(requester_client.post, f"/orders/{pending_order['id']}/cancel"),
        partial(post_receipt, approver_client, received_order, quantities),
        partial(post_receipt_reversal, approver_client, received_order),
        partial(post_line_closing, approver_client, received_order),
        partial(post_issue, approver_client, levels[0], 1),
        partial(post_return, approver_client, levels[0], 1),
        partial(post_transfer, approver_client, levels[0], other_store, 1),
        partial(post_reversal, approver_client, transfer),
        partial(post_count, approver_client, count),
    ]


@pytest.mark.parametrize("repetition", range(3))
def test_mixed_operations_in_opposite_orders_keep_the_invariants_without_deadlock(
    technician_client, approver_client, db_session, business_unit, store, warehouse, approver, repetition
):
    items = [create_item(db_session, business_unit) for _ in range(2)]
    levels = [
        create_opening_stock(db_session, item, level_store, approver, on_hand=20)
        for item, level_store in zip(
            [*items, *reversed(items)], [store, store, warehouse, warehouse], strict=True
        )
    ]
    operations = [
        *prepare_mixed_operations(technician_client, approver_client, levels, warehouse),
        *prepare_mixed_operations(technician_client, approver_client, levels[::-1], store),
    ]

    responses = run_concurrently(operations)

    assert {response.status_code for response in responses} <= {200, 201, 409}
    assert_stock_invariants(db_session, [store, warehouse])
