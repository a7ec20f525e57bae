import pytest
from sqlalchemy import select, text

from partrun.search.indexing import increment_order_counts, index_items
from partrun.search.models import SearchDocument, TermKind
from partrun.search.terms import select_term_frequencies
from tests.factories import create_item
from tests.search.search_requests import search_names

SET_LOCK_TIMEOUT = text("SET LOCAL lock_timeout = '2s'")


def test_renamed_item_is_found_only_by_its_new_name(
    technician_client, create_indexed_item, update_indexed_item
):
    update_indexed_item(create_indexed_item("Gasket"), name="Seal")

    assert search_names(technician_client, "seal") == ["Seal"]
    assert search_names(technician_client, "gasket") == []


def test_archived_item_is_not_listed(technician_client, create_indexed_item, update_indexed_item):
    update_indexed_item(create_indexed_item("Gasket"), archived=True)

    assert search_names(technician_client) == []


def test_edit_keeps_the_order_count(db_session, create_indexed_item, update_indexed_item):
    item = create_indexed_item("Gasket")
    increment_order_counts(db_session, [item.id])

    update_indexed_item(item, name="Seal")

    assert db_session.scalar(select(SearchDocument.order_count)) == 1


def test_unchanged_item_is_not_rewritten(db_session, create_indexed_item):
    item = create_indexed_item("Filtre plissé 20x25x2, 45 Ω")
    select_row_location = text("SELECT ctid FROM search_documents")
    row_location = db_session.scalar(select_row_location)

    index_items(db_session, [item.id])

    assert db_session.scalar(select_row_location) == row_location


@pytest.mark.committed
def test_concurrent_transactions_both_count_a_shared_term(
    runtime, db_session, business_unit, create_indexed_item
):
    create_indexed_item("Filter", category="HVAC")
    first_item = create_item(db_session, business_unit, category="HVAC")
    second_item = create_item(db_session, business_unit, category="HVAC")

    with runtime.session_factory.begin() as first_session, runtime.session_factory.begin() as second_session:
        index_items(first_session, [first_item.id])
        second_session.execute(SET_LOCK_TIMEOUT)
        index_items(second_session, [second_item.id])

    assert db_session.execute(select_term_frequencies("USD", TermKind.CATEGORY)).all() == [("HVAC", 3)]


@pytest.mark.committed
def test_order_count_increment_skips_a_locked_document(runtime, db_session, create_indexed_item):
    item = create_indexed_item("Filter")

    with runtime.session_factory.begin() as first_session, runtime.session_factory.begin() as second_session:
        increment_order_counts(first_session, [item.id])
        second_session.execute(SET_LOCK_TIMEOUT)
        increment_order_counts(second_session, [item.id])

    assert db_session.scalar(select(SearchDocument.order_count)) == 1
