from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import create_item
from tests.storeroom.stock_requests import (
    create_opening_stock,
    format_past_time,
    get_body,
    get_movement,
    get_stock,
    get_work_order,
    post_count,
    post_count_entry,
    post_issue,
    post_reversal,
    post_spot_count,
    start_count,
)


def test_issue_older_than_the_last_count_is_charged_and_not_deducted(technician_client, stock_level):
    post_spot_count(technician_client, stock_level, 8)

    result = get_body(post_issue(technician_client, stock_level, 2, occurredAt=format_past_time(hours=1)))

    assert result["stock"]["onHand"] == 8
    assert get_work_order(technician_client)["cost"] == "8.00"


def test_issue_older_than_a_count_of_zero_is_accepted(technician_client, stock_level):
    post_spot_count(technician_client, stock_level, 0)

    response = post_issue(technician_client, stock_level, 10, occurredAt=format_past_time(hours=1))

    assert get_body(response)["stock"]["onHand"] == 0


def test_late_issue_removes_the_difference_of_an_open_count(technician_client, store, stock_level):
    count = start_count(technician_client, store)
    post_count_entry(technician_client, count, stock_level, 8)
    post_issue(technician_client, stock_level, 2, occurredAt=format_past_time(hours=1))

    posted_count = get_body(post_count(technician_client, count))

    assert posted_count["differenceLineCount"] == 0
    assert get_stock(technician_client, stock_level)["onHand"] == 8


def test_count_older_than_the_last_count_changes_nothing(technician_client, stock_level):
    post_spot_count(technician_client, stock_level, 10)

    result = get_body(
        post_spot_count(technician_client, stock_level, 3, occurredAt=format_past_time(hours=1))
    )

    assert (result["movement"], result["stock"]["onHand"]) == (None, 10)


def test_reversing_a_count_deducts_the_late_issue_that_it_included(technician_client, stock_level):
    count_movement = get_movement(post_spot_count(technician_client, stock_level, 5))
    post_issue(technician_client, stock_level, 2, occurredAt=format_past_time(hours=1))

    result = get_body(post_reversal(technician_client, count_movement))

    assert result["stock"]["onHand"] == 8


def test_reversing_an_issue_older_than_the_last_count_keeps_the_counted_qty(technician_client, stock_level):
    issue = get_movement(post_issue(technician_client, stock_level, 2))
    post_spot_count(technician_client, stock_level, 10)

    result = get_body(post_reversal(technician_client, issue))

    assert result["stock"]["onHand"] == 10
    assert get_work_order(technician_client)["cost"] == "0.00"


# Each example creates its own item, so the examples can share the fixtures.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    events=st.lists(st.tuples(st.sampled_from(["issue", "loss"]), st.integers(1, 5)), max_size=6),
    data=st.data(),
)
def test_on_hand_equals_the_physical_qty_in_any_order_of_arrival(
    technician_client, db_session, business_unit, store, admin, events, data
):
    level = create_opening_stock(db_session, create_item(db_session, business_unit), store, admin, on_hand=30)
    physical_qty = 30
    outbox = []
    for index, (kind, qty) in enumerate(events):
        physical_qty -= qty
        occurred_at = format_past_time(hours=10 - index)
        # A loss is recorded only by the count that follows it.
        outbox.append(
            (post_issue, qty, occurred_at)
            if kind == "issue"
            else (post_spot_count, physical_qty, occurred_at)
        )

    for post_entry, qty, occurred_at in data.draw(st.permutations(outbox)):
        get_body(post_entry(technician_client, level, qty, occurredAt=occurred_at))

    assert get_stock(technician_client, level)["onHand"] == physical_qty
