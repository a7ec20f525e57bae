"""Statements that return the best-ranked items without counting or sorting all of a common query's matches.

Building a statement takes longer than running it, so each is built once and takes named parameters.
"""

from functools import cache
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, StringConstraints
from sqlalchemy import (
    CTE,
    ColumnElement,
    ColumnExpressionArgument,
    Integer,
    Select,
    Subquery,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    select,
    tuple_,
    union_all,
)

from partrun.catalog.items import ITEM_SUMMARY_COLUMNS
from partrun.catalog.models import Item
from partrun.core.models import ColumnQuery
from partrun.search.matching import IS_TEXT_MATCH, TIER_CONDITIONS, Tier
from partrun.search.models import IS_POPULAR, SearchDocument

# A tier with no more matches than this is sorted whole.
COMMON_MATCH_COUNT = 2000
# The number of best-ranked documents that are tested before a common tier is sorted whole.
RANK_SCAN_ROW_COUNT = 5000

Conditions = tuple[ColumnElement[bool], ...]
PositionQuery = Select[int, int, str, UUID]
# A row has ITEM_SUMMARY_COLUMNS and the fields of a Position.
RankedItemQuery = ColumnQuery


class Position(NamedTuple):
    """A document's sort key. The constraints validate a position that is read from a cursor."""

    tier: Annotated[int, Field(ge=0, lt=len(Tier))]
    popularity_rank: Annotated[int, Field(ge=-100, le=0)]
    sort_name: Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
    item_id: UUID


START_POSITION = Position(tier=-1, popularity_rank=0, sort_name="", item_id=UUID(int=0))
SORT_COLUMN_NAMES = Position._fields[1:]
SORT_COLUMNS = SearchDocument.__table__.c[SORT_COLUMN_NAMES]
LIMIT = bindparam("limit", type_=Integer)
# The previous page's last Position, as parameters named after its fields.
LAST_TIER = bindparam("tier", type_=Integer)
LAST_SORT_KEY = [bindparam(column.name, type_=column.type) for column in SORT_COLUMNS]
IS_IN_CATALOG = SearchDocument.currency == bindparam("currency")


def _select_positions(tier: int) -> PositionQuery:
    """Select the documents that, in `tier`, would follow the last position."""
    tier_column = literal_column(str(tier), Integer)
    is_later_in_tier = (tier_column == LAST_TIER) & (tuple_(*SORT_COLUMNS) > tuple_(*LAST_SORT_KEY))
    return select(tier_column.label("tier"), *SORT_COLUMNS).where(
        IS_IN_CATALOG, (tier_column > LAST_TIER) | is_later_in_tier
    )


def _select_first_positions(positions: CTE | Subquery) -> PositionQuery:
    return select(*positions.c[Position._fields]).order_by(*positions.c[SORT_COLUMN_NAMES]).limit(LIMIT)


def _materialize_matches(tier: int, *conditions: ColumnExpressionArgument[bool]) -> CTE:
    # Without MATERIALIZED, the planner may walk the whole rank index in search of a few matches.
    return _select_positions(tier).where(*conditions).cte().prefix_with("MATERIALIZED")


def _scan_rank_index(tier: int, is_match: ColumnElement[bool]) -> PositionQuery:
    best_documents = (
        _select_positions(tier)
        .add_columns(is_match.label("is_match"))
        .order_by(*SORT_COLUMNS)
        .limit(RANK_SCAN_ROW_COUNT)
        .subquery()
    )
    return _select_first_positions(best_documents).where(best_documents.c.is_match)


def _select_with_fallback(fast_path: PositionQuery, fallback: PositionQuery) -> PositionQuery:
    """Select `fast_path` if it reaches the limit. Only otherwise does PostgreSQL run `fallback`."""
    rows = fast_path.cte()
    is_page_full = select(func.count()).select_from(rows).scalar_subquery() == LIMIT
    return select(*union_all(select(rows).where(is_page_full), fallback.where(~is_page_full)).subquery().c)


def _select_tier(tier: int, conditions: Conditions) -> PositionQuery:
    """Select the tier's first matches. A fast path reads a prefix of the sort order, so it is exact."""
    # A document belongs to the best tier that it matches.
    exclusions = [condition.is_not(True) for condition in TIER_CONDITIONS[:tier]]
    is_match = and_(TIER_CONDITIONS[tier], *exclusions, *conditions)
    matches = _materialize_matches(tier, is_match)
    positions = _select_first_positions(matches)
    if tier == Tier.EXACT_PART_NUMBER:
        return positions

    is_common = select(matches.c.tier).offset(COMMON_MATCH_COUNT).exists()
    positions = _select_with_fallback(_scan_rank_index(tier, is_match).where(is_common), positions)
    if tier == Tier.PARTIAL_PART_NUMBER:
        return positions

    popular_matches = _materialize_matches(tier, is_match, IS_POPULAR)
    return _select_with_fallback(_select_first_positions(popular_matches), positions)


def _select_items(positions: Subquery) -> RankedItemQuery:
    return (
        select(*ITEM_SUMMARY_COLUMNS, *positions.c)
        .join(positions, positions.c.item_id == Item.id)
        .order_by(*positions.c)
    )


@cache
def create_search_statement(conditions: Conditions) -> RankedItemQuery:
    """Needs a non-parallel plan, which runs the branches of UNION ALL in order and stops at the limit."""
    branches = [_select_tier(tier, conditions) for tier in Tier]
    return _select_items(union_all(*branches).limit(LIMIT).subquery())


@cache
def create_store_search_statement(conditions: Conditions) -> RankedItemQuery:
    """One store holds few of the items, so all its matches are found in one pass and sorted."""
    tier_column = case(*zip(TIER_CONDITIONS, map(int, Tier), strict=True)).label("tier")
    matches = (
        select(tier_column, *SORT_COLUMNS)
        .where(IS_IN_CATALOG, IS_TEXT_MATCH, *conditions)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    positions = select(matches).where(tuple_(*matches.c) > tuple_(LAST_TIER, *LAST_SORT_KEY))
    return _select_items(positions.order_by(*matches.c).limit(LIMIT).subquery())


@cache
def create_list_statement(conditions: Conditions, *, is_single_store: bool) -> RankedItemQuery:
    """The statement for an empty query, whose matches form a single tier."""
    positions = _select_positions(tier=0).where(*conditions).order_by(*SORT_COLUMNS).limit(LIMIT)
    if is_single_store:
        # One store holds few of the items, so testing a hash of them is cheaper than a join.
        positions = _select_with_fallback(_scan_rank_index(0, and_(*conditions)), positions)
    return _select_items(positions.subquery())
