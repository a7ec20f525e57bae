import pytest

from tests.factories import create_item, create_stock_level
from tests.responses import get_error, get_page_values
from tests.storeroom.stock_requests import (
    format_past_time,
    get_body,
    get_stock,
    post_count,
    post_count_entry,
    post_issue,
    post_new_count,
    start_count,
)


@pytest.fixture
def count(technician_client, store, stock_level):
    return start_count(technician_client, store)


@pytest.fixture
def other_level(db_session, business_unit, store):
    return create_stock_level(
        db_session, create_item(db_session, business_unit), store, on_hand=5, unit_cost="1.50", bin="B-02"
    )


def get_lines(client, count, **params):
    return client.get(f"/stock/counts/{count['id']}/lines", params=params)


def test_issue_between_entry_and_posting_is_kept(technician_client, count, stock_level):
    post_count_entry(technician_client, count, stock_level, 9)
    post_issue(technician_client, stock_level, 2)

    post_count(technician_client, count)

    assert get_stock(technician_client, stock_level)["onHand"] == 7


def test_entry_changes_no_stock_before_posting(technician_client, count, stock_level):
    line = get_body(post_count_entry(technician_client, count, stock_level, 9))

    assert (line["expectedQty"], line["differenceQty"], line["differenceValue"]) == (10, -1, "-4.00")
    assert get_stock(technician_client, stock_level)["onHand"] == 10


def test_review_totals_gains_and_losses(technician_client, count, stock_level, other_level):
    post_count_entry(technician_client, count, stock_level, 8)
    post_count_entry(technician_client, count, other_level, 6)

    review = get_body(technician_client.get(f"/stock/counts/{count['id']}"))

    assert (review["gainValue"], review["lossValue"], review["netValue"]) == ("1.50", "8.00", "-6.50")


def test_differences_view_omits_matching_lines(technician_client, count, stock_level, other_level):
    post_count_entry(technician_client, count, stock_level, 10)
    post_count_entry(technician_client, count, other_level, 0)

    assert get_page_values(get_lines(technician_client, count, view="differences"), "bin") == ["B-02"]


def test_another_user_resumes_with_the_uncounted_lines(
    technician_client, approver_client, store, count, stock_level, other_level
):
    post_count_entry(technician_client, count, stock_level, 9)

    [open_count] = get_body(approver_client.get(f"/stores/{store.id}/open-counts"))["items"]

    assert get_page_values(get_lines(approver_client, open_count, view="uncounted"), "bin") == ["B-02"]


def test_posting_leaves_uncounted_lines_unchanged(technician_client, count, stock_level, other_level):
    post_count_entry(technician_client, count, stock_level, 9)

    post_count(technician_client, count)

    assert get_stock(technician_client, other_level)["onHand"] == 5


def test_second_posting_returns_the_same_result(technician_client, count, stock_level):
    post_count_entry(technician_client, count, stock_level, 9)
    post_count(technician_client, count)

    posted_count = get_body(post_count(technician_client, count))

    assert (posted_count["status"], posted_count["netValue"]) == ("posted", "-4.00")
    assert get_stock(technician_client, stock_level)["onHand"] == 9


def test_overlapping_counts_apply_a_difference_once(technician_client, store, count, stock_level):
    second_count = start_count(technician_client, store)
    post_count_entry(technician_client, count, stock_level, 9)
    post_count_entry(technician_client, second_count, stock_level, 9)

    post_count(technician_client, second_count)
    post_count(technician_client, count)

    assert get_stock(technician_client, stock_level)["onHand"] == 9


def test_older_entry_that_arrives_later_is_ignored(technician_client, count, stock_level):
    post_count_entry(technician_client, count, stock_level, 9)

    response = post_count_entry(
        technician_client, count, stock_level, 3, occurredAt=format_past_time(hours=1)
    )

    assert get_body(response)["countedQty"] == 9


def test_issues_above_the_counted_qty_leave_zero_on_hand(technician_client, count, stock_level):
    post_count_entry(technician_client, count, stock_level, 1)
    post_issue(technician_client, stock_level, 5)

    post_count(technician_client, count)

    assert get_stock(technician_client, stock_level)["onHand"] == 0


def test_deleted_entry_is_uncounted(technician_client, count, stock_level):
    post_count_entry(technician_client, count, stock_level, 1)

    technician_client.delete(f"/stock/counts/{count['id']}/entries/{stock_level.item_id}")

    assert get_page_values(get_lines(technician_client, count), "countedQty") == [None]


def test_discarded_count_cannot_be_posted(technician_client, count):
    technician_client.post(f"/stock/counts/{count['id']}/discard")

    assert get_error(post_count(technician_client, count)) == (409, "stock_count_closed")


def test_posted_count_refuses_a_new_entry(technician_client, count, stock_level):
    post_count(technician_client, count)

    assert get_error(post_count_entry(technician_client, count, stock_level, 9)) == (
        409,
        "stock_count_closed",
    )


def test_repeated_start_creates_one_count(technician_client, store, count):
    start_count(technician_client, store, id=count["id"])

    assert get_page_values(technician_client.get(f"/stores/{store.id}/open-counts"), "id") == [count["id"]]


def test_count_id_cannot_be_reused_for_another_range(technician_client, store, count):
    response = post_new_count(technician_client, store, id=count["id"], binFrom="A")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_bin_range_is_numeric_inclusive_and_ignores_case(technician_client, db_session, business_unit, store):
    for bin_name in ["", "A-1", "A-2", "A-9", "A-10-4", "A-11", "A-100", "B-3"]:
        create_stock_level(db_session, create_item(db_session, business_unit), store, bin=bin_name)

    count = start_count(technician_client, store, binFrom="a-2", binTo="a-10")

    assert get_page_values(get_lines(technician_client, count), "bin") == ["A-2", "A-9", "A-10-4"]


def test_empty_bin_range_is_refused(technician_client, store, stock_level):
    assert get_error(post_new_count(technician_client, store, binFrom="C", binTo="B")) == (
        409,
        "bin_range_empty",
    )


def test_entry_outside_the_bin_range_names_its_bin(technician_client, store, stock_level, other_level):
    count = start_count(technician_client, store, binFrom="A", binTo="A")

    response = post_count_entry(technician_client, count, other_level, 1)

    assert get_error(response) == (409, "item_outside_bin_range")
    assert response.json()["details"] == {"bin": "B-02"}
