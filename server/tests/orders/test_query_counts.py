from functools import partial

import pytest

from partrun.organization.models import Role
from tests.factories import create_item, create_stock_level, create_supplier, create_user
from tests.order_requests import build_catalog_line, build_inventory_line, post_order, submit_order
from tests.query_counts import count_queries


@pytest.fixture
def create_lines(db_session, business_unit, store):
    """Return a function that builds a catalog line and an inventory line for each of `item_count` items."""

    def create_lines(item_count):
        lines = []
        for _ in range(item_count):
            item = create_item(db_session, business_unit, supplier=create_supplier(db_session))
            stock_level = create_stock_level(db_session, item, store, on_hand=10)
            lines += [build_catalog_line(item), build_inventory_line(stock_level)]
        return lines

    return create_lines


@pytest.mark.parametrize("path", ["/orders", "/approvals", "/dashboard"])
def test_query_count_is_independent_of_order_count(
    technician_client, approver_client, store, create_lines, path
):
    send_request = partial(approver_client.get, path)
    submit_order(technician_client, store, create_lines(1))
    expected_count = count_queries(send_request)

    for _ in range(3):
        submit_order(technician_client, store, create_lines(3))

    assert count_queries(send_request) == expected_count


@pytest.mark.usefixtures("approver")
def test_submission_query_count_is_independent_of_line_count(technician_client, store, create_lines):
    expected_count = count_queries(partial(post_order, technician_client, store, create_lines(1)))

    assert count_queries(partial(post_order, technician_client, store, create_lines(5))) == expected_count


@pytest.mark.usefixtures("approver")
def test_submission_query_count_is_independent_of_approver_count(
    technician_client, db_session, business_unit, store, create_lines
):
    send_request = partial(post_order, technician_client, store, create_lines(1))
    expected_count = count_queries(send_request)

    for _ in range(3):
        create_user(db_session, business_unit, role=Role.APPROVER)

    assert count_queries(send_request) == expected_count
