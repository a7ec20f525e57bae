"""Term frequencies, which spelling correction and facets read."""

from collections import Counter, defaultdict
from typing import NamedTuple

from sqlalchemy import ARRAY, Select, Text, any_, delete, func, insert, literal, select
from sqlalchemy.orm import Session

from partrun.search.models import SearchTerm, TermKind


class TermKey(NamedTuple):
    currency: str
    kind: TermKind
    value: str


def select_term_frequencies(currency: str, kind: TermKind) -> Select[str, int]:
    frequency = func.sum(SearchTerm.item_count)
    return (
        select(SearchTerm.value, frequency)
        .where(SearchTerm.currency == currency, SearchTerm.kind == kind)
        .group_by(SearchTerm.value)
        .having(frequency > 0)
    )


def add_term_frequencies(db_session: Session, deltas: Counter[TermKey]) -> None:
    """Replace each changed term's rows with one row that includes its delta.

    Rows that another transaction has locked are left for a later call to merge. Concurrent imports and
    edits therefore neither wait nor deadlock on a common word.
    """
    item_counts = Counter({key: delta for key, delta in deltas.items() if delta})
    values_by_group = defaultdict(list)
    for key in item_counts:
        values_by_group[key.currency, key.kind].append(key.value)

    for (currency, kind), values in values_by_group.items():
        unlocked_ids = (
            select(SearchTerm.id)
            .where(SearchTerm.currency == currency, SearchTerm.kind == kind)
            .where(SearchTerm.value == any_(literal(values, ARRAY(Text))))
            .with_for_update(skip_locked=True)
        )
        deleted_rows = db_session.connection().execute(
            delete(SearchTerm)
            .where(SearchTerm.id.in_(unlocked_ids))
            .returning(SearchTerm.value, SearchTerm.item_count)
        )
        for value, item_count in deleted_rows:
            item_counts[TermKey(currency, kind, value)] += item_count

    merged_rows = [{**key._asdict(), "item_count": count} for key, count in item_counts.items() if count]
    if merged_rows:
        db_session.connection().execute(insert(SearchTerm), merged_rows)
