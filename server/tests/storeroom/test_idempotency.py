from tests.storeroom.stock_requests import (
    format_past_time,
    get_body,
    get_movement,
    get_stock,
    list_movements,
    post_count,
    post_count_entry,
    post_issue,
    post_return,
    post_reversal,
    post_spot_count,
    post_transfer,
    start_count,
)


def test_twenty_queued_issues_sent_twice_give_twenty_movements(technician_client, store, stock_level):
    post_spot_count(technician_client, stock_level, 50, occurredAt=format_past_time(days=1))
    outbox = {f"entry-{index}": format_past_time(minutes=index) for index in range(20)}

    for key, occurred_at in [*outbox.items(), *outbox.items()]:
        post_issue(technician_client, stock_level, 1, idempotency_key=key, occurredAt=occurred_at)

    kinds = [movement["kind"] for movement in list_movements(technician_client, store, limit=100)]
    assert kinds.count("issue") == 20


def test_repeated_return_is_applied_once(technician_client, stock_level):
    post_issue(technician_client, stock_level, 4)

    for _ in range(2):
        post_return(technician_client, stock_level, 1, idempotency_key="return-1")

    assert get_stock(technician_client, stock_level)["onHand"] == 7


def test_repeated_transfer_is_applied_once(technician_client, stock_level, warehouse):
    for _ in range(2):
        post_transfer(technician_client, stock_level, warehouse, 1, idempotency_key="transfer-1")

    assert get_stock(technician_client, stock_level)["onHand"] == 9


def test_repeated_spot_count_keeps_a_later_issue(technician_client, stock_level):
    post_spot_count(technician_client, stock_level, 9, idempotency_key="count-1")
    post_issue(technician_client, stock_level, 2)

    post_spot_count(technician_client, stock_level, 9, idempotency_key="count-1")

    assert get_stock(technician_client, stock_level)["onHand"] == 7


def test_repeated_reversal_returns_the_first_result(technician_client, stock_level):
    issue = get_movement(post_issue(technician_client, stock_level, 2))

    first, second = (
        get_body(post_reversal(technician_client, issue, idempotency_key="reversal-1")) for _ in range(2)
    )

    assert first == second


def test_repeated_count_entry_succeeds_after_the_count_is_posted(technician_client, store, stock_level):
    count = start_count(technician_client, store)
    post_count_entry(technician_client, count, stock_level, 9, idempotency_key="entry-1")
    post_count(technician_client, count)

    response = post_count_entry(technician_client, count, stock_level, 9, idempotency_key="entry-1")

    assert response.status_code == 201
