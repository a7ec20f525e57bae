"""Writes to the search index. Whatever creates, edits or archives an item calls `index_items`."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.core.bulk import create_record_set, get_table, is_any_of
from partrun.search.lexemes import create_lexemes
from partrun.search.models import SearchDocument, TermKind
from partrun.search.terms import TermKey, add_term_frequencies
from partrun.search.tokenizer import fold_text, normalize_part_number

BATCH_SIZE = 5000
MAX_SORT_NAME_LENGTH = 80


class ItemText(NamedTuple):
    """The indexed columns of an Item."""

    id: UUID
    currency: str
    category: str
    item_type: str
    name: str
    description: str
    manufacturer: str | None
    sku: str
    supplier_part_no: str | None
    manufacturer_part_no: str | None
    barcode: str | None


class DocumentValues(NamedTuple):
    """The columns of a SearchDocument that derive from its item."""

    item_id: UUID
    currency: str
    category: str
    item_type: str
    sort_name: str
    part_numbers: str
    lexemes: str


def _create_document(item: ItemText) -> DocumentValues:
    part_numbers = list(filter(None, [item.sku, item.supplier_part_no, item.manufacturer_part_no]))
    lexemes = create_lexemes(
        name=item.name,
        manufacturer=item.manufacturer or "",
        part_numbers=filter(None, [*part_numbers, item.barcode]),
        other_fields=[item.description, item.category, item.item_type],
    )
    return DocumentValues(
        item_id=item.id,
        currency=item.currency,
        category=item.category,
        item_type=item.item_type,
        sort_name=fold_text(item.name)[:MAX_SORT_NAME_LENGTH],
        part_numbers=" ".join(map(normalize_part_number, part_numbers)),
        # PostgreSQL's output format for a tsvector, so that an unchanged document equals the stored one.
        lexemes=" ".join([f"'{lexeme}'" for lexeme in sorted(lexemes)]),
    )


def _count_terms(documents: Iterable[DocumentValues]) -> Counter[TermKey]:
    values_by_group: defaultdict[tuple[str, TermKind], list[str]] = defaultdict(list)
    for document in documents:
        values_by_group[document.currency, TermKind.CATEGORY].append(document.category)
        values_by_group[document.currency, TermKind.ITEM_TYPE].append(document.item_type)
        values_by_group[document.currency, TermKind.WORD] += filter(str.isalpha, document.lexemes.split("'"))
    return Counter(
        {
            TermKey(currency, kind, value): count
            for (currency, kind), values in values_by_group.items()
            for value, count in Counter(values).items()
        }
    )


def _index_batch(db_session: Session, item_ids: Sequence[UUID]) -> Counter[TermKey]:
    """Write the documents of `item_ids` that changed, and return the change in term frequencies."""
    connection = db_session.connection()
    item_rows = connection.execute(
        select(*Item.__table__.c[ItemText._fields]).where(is_any_of(Item.id, item_ids), ~Item.archived)
    )
    documents = {_create_document(ItemText(*row)) for row in item_rows}
    stored_rows = connection.execute(
        select(*SearchDocument.__table__.c[DocumentValues._fields]).where(
            is_any_of(SearchDocument.item_id, item_ids)
        )
    )
    stored_documents = {DocumentValues(*row) for row in stored_rows}
    new_documents = documents - stored_documents
    stale_documents = stored_documents - documents

    archived_ids = {stale.item_id for stale in stale_documents} - {new.item_id for new in new_documents}
    if archived_ids:
        connection.execute(delete(SearchDocument).where(is_any_of(SearchDocument.item_id, archived_ids)))
    if new_documents:
        # Writing in name order puts the matches of a query on fewer pages.
        sorted_documents = sorted(new_documents, key=lambda document: document.sort_name)
        records = [document._asdict() for document in sorted_documents]
        record_set = create_record_set(get_table(SearchDocument), records, DocumentValues._fields)
        upsert = insert(SearchDocument).from_select(DocumentValues._fields, select(record_set))
        upsert = upsert.on_conflict_do_update(
            index_elements=[SearchDocument.item_id],
            set_={name: upsert.excluded[name] for name in DocumentValues._fields if name != "item_id"},
        )
        connection.execute(upsert)

    term_deltas = _count_terms(new_documents)
    term_deltas.subtract(_count_terms(stale_documents))
    return term_deltas


def index_items(db_session: Session, item_ids: Iterable[UUID]) -> None:
    """Bring the index up to date with `item_ids`, in the transaction that wrote those items."""
    db_session.flush()
    sorted_ids = sorted(set(item_ids))
    term_deltas: Counter[TermKey] = Counter()
    for offset in range(0, len(sorted_ids), BATCH_SIZE):
        term_deltas.update(_index_batch(db_session, sorted_ids[offset : offset + BATCH_SIZE]))
    add_term_frequencies(db_session, term_deltas)


def increment_order_counts(db_session: Session, item_ids: Collection[UUID]) -> None:
    """Count one more order of each item.

    The count only ranks results, so a row that another transaction has locked is skipped. A submission
    never waits for another submission or for an import.
    """
    unlocked_ids = (
        select(SearchDocument.item_id)
        .where(is_any_of(SearchDocument.item_id, item_ids))
        .with_for_update(skip_locked=True)
    )
    db_session.connection().execute(
        update(SearchDocument)
        .where(SearchDocument.item_id.in_(unlocked_ids))
        .values(order_count=SearchDocument.order_count + 1)
    )
