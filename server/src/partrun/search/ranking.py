"""Retrieval of the best-ranked matches, without counting or sorting all of a common query's matches."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, StringConstraints
from sqlalchemy import ColumnElement, Connection, Select, and_, func, select, tuple_

from partrun.search.models import SearchDocument

# A tier with fewer matches than this is sorted whole.
COMMON_MATCH_COUNT = 2000
# The number of best-ranked documents that are tested before a common tier is sorted whole.
RANK_SCAN_ROW_COUNT = 5000

SORT_COLUMNS = SearchDocument.__table__.c["popularity_rank", "sort_name", "item_id"]

SortKey = tuple[int, str, UUID]
SortKeyQuery = Select[int, str, UUID]


class Match(NamedTuple):
    """A document's position in the results. The constraints validate a position read from a cursor."""

    tier: Annotated[int, Field(ge=0, le=100)]
    popularity_rank: Annotated[int, Field(ge=-100, le=0)]
    sort_name: Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
    item_id: UUID


@dataclass(frozen=True)
class MatchRequest:
    currency: str
    conditions: Sequence[ColumnElement[bool]]
    after: Match | None
    limit: int


def _select_sort_keys(request: MatchRequest, tier: int) -> SortKeyQuery:
    statement: SortKeyQuery = select(*SORT_COLUMNS).where(SearchDocument.currency == request.currency)
    if request.after and request.after.tier == tier:
        return statement.where(tuple_(*SORT_COLUMNS) > request.after[1:])
    return statement


def _sort_matches(
    connection: Connection, matches: SortKeyQuery, *, limit: int, max_row_count: int | None = None
) -> tuple[list[SortKey], int]:
    """Sort up to `max_row_count` of `matches`. Return the first `limit` keys and the number sorted."""
    # Without MATERIALIZED, the planner may walk the whole rank index in search of a few matches.
    sort_keys = select(matches.cte().prefix_with("MATERIALIZED")).limit(max_row_count).subquery()
    rows = connection.execute(
        select(sort_keys, func.count().over()).order_by(*sort_keys.c).limit(limit)
    ).all()
    return [(row.popularity_rank, row.sort_name, row.item_id) for row in rows], rows[0][-1] if rows else 0


def _scan_rank_index(
    connection: Connection, documents: SortKeyQuery, is_match: ColumnElement[bool], *, limit: int
) -> list[SortKey]:
    best_documents = (
        documents.add_columns(is_match.label("is_match"))
        .order_by(*SORT_COLUMNS)
        .limit(RANK_SCAN_ROW_COUNT)
        .subquery()
    )
    *sort_columns, is_match_column = best_documents.c
    rows = connection.execute(
        select(*sort_columns).where(is_match_column).order_by(*sort_columns).limit(limit)
    )
    return [(row.popularity_rank, row.sort_name, row.item_id) for row in rows]


def _find_tier_matches(
    connection: Connection, documents: SortKeyQuery, is_match: ColumnElement[bool], *, limit: int
) -> list[SortKey]:
    matches = documents.where(is_match)
    sort_keys, row_count = _sort_matches(connection, matches, limit=limit, max_row_count=COMMON_MATCH_COUNT)
    if row_count < COMMON_MATCH_COUNT:
        return sort_keys

    sort_keys = _scan_rank_index(connection, documents, is_match, limit=limit)
    if len(sort_keys) < limit:
        sort_keys, _ = _sort_matches(connection, matches, limit=limit)
    return sort_keys


def find_matches(
    connection: Connection, tier_conditions: Sequence[ColumnElement[bool]], request: MatchRequest
) -> list[Match]:
    """Query the tiers in order until request.limit is reached. A document belongs to its best tier."""
    matches: list[Match] = []
    for tier in range(request.after.tier if request.after else 0, len(tier_conditions)):
        exclusions = [~condition for condition in tier_conditions[:tier]]
        sort_keys = _find_tier_matches(
            connection,
            _select_sort_keys(request, tier),
            and_(tier_conditions[tier], *exclusions, *request.conditions),
            limit=request.limit - len(matches),
        )
        matches += [Match(tier, *sort_key) for sort_key in sort_keys]
        if len(matches) == request.limit:
            break
    return matches


def list_documents(connection: Connection, request: MatchRequest) -> list[Match]:
    """Return the matches of an empty query, which form a single tier."""
    statement = _select_sort_keys(request, tier=0).where(*request.conditions)
    rows = connection.execute(statement.order_by(*SORT_COLUMNS).limit(request.limit))
    return [Match(0, *row) for row in rows]
