from uuid import uuid4

import pytest
from sqlalchemy import select

from partrun.core.pagination import PageRequest, encode_cursor, paginate_rows
from partrun.organization.models import Store
from tests.factories import create_store
from tests.responses import get_error


def get_store_page(db_session, *, cursor=None, descending=False):
    page = PageRequest(limit=2, cursor=cursor)
    return paginate_rows(
        db_session, select(Store), sort_columns=[Store.name, Store.id], page=page, descending=descending
    )


@pytest.mark.parametrize("descending", [False, True])
def test_rows_with_equal_first_sort_column_appear_once(db_session, site, descending):
    store_ids = [create_store(db_session, site, name="Dépôt").id for _ in range(3)]

    first_page = get_store_page(db_session, descending=descending)
    second_page = get_store_page(db_session, cursor=first_page.next_cursor, descending=descending)

    listed_ids = [store.id for store in first_page.items + second_page.items]
    assert listed_ids == sorted(store_ids, reverse=descending)


@pytest.mark.parametrize("row_count", [0, 1, 2])
def test_last_page_has_no_cursor(db_session, site, row_count):
    for _ in range(row_count):
        create_store(db_session, site)

    assert get_store_page(db_session).next_cursor is None


def test_insert_before_cursor_does_not_shift_next_page(db_session, site):
    for name in ("B", "C", "D"):
        create_store(db_session, site, name=name)
    cursor = get_store_page(db_session).next_cursor

    create_store(db_session, site, name="A")

    assert [store.name for store in get_store_page(db_session, cursor=cursor).items] == ["D"]


def test_default_page_size_is_25(technician_client, db_session, site):
    for _ in range(26):
        create_store(db_session, site)

    assert len(technician_client.get("/stores").json()["items"]) == 25


@pytest.mark.parametrize(("limit", "expected_status_code"), [(0, 422), (100, 200), (101, 422)])
def test_limit_is_1_to_100(technician_client, limit, expected_status_code):
    assert technician_client.get("/stores", params={"limit": limit}).status_code == expected_status_code


@pytest.mark.parametrize(
    "cursor",
    ["abc", "é", encode_cursor(["A"]), encode_cursor([1, 2, 3]), encode_cursor(["\0", "A", uuid4()])],
    ids=["not base64", "not ASCII", "wrong length", "wrong types", "NUL"],
)
def test_invalid_cursor_is_refused(technician_client, cursor):
    assert get_error(technician_client.get("/stores", params={"cursor": cursor})) == (422, "invalid_request")
