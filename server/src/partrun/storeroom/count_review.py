"""The differences of a count, which compare each entry with the recorded quantity at its own time."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, exists, func, select
from sqlalchemy.orm import Session, aliased

from partrun.catalog.models import Item
from partrun.core.money import round_total
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.stock.models import StockLevel, StockMovement
from partrun.storeroom.access import get_store_currency
from partrun.storeroom.backdating import IS_EFFECTIVE_COUNT, is_later_movement
from partrun.storeroom.bins import is_in_bin_range
from partrun.storeroom.count_schemas import (
    StockCountLine,
    StockCountLineFilters,
    StockCountLineView,
    StockCountResponse,
)
from partrun.storeroom.levels import IS_LISTED_LEVEL
from partrun.storeroom.models import StockCount, StockCountEntry, StockCountStatus

_posted_movement = aliased(StockMovement)
IS_COUNTED = StockCountEntry.item_id.is_not(None)
UNIT_COST = func.coalesce(_posted_movement.unit_cost, StockLevel.unit_cost)


def build_count_difference(
    counted_qty: int | SQLColumnExpression[int], counted_at: datetime | SQLColumnExpression[datetime]
) -> ColumnElement[int | None]:
    """Build the correction of StockLevel.on_hand, which is null when a more recent count supersedes it.

    The physical quantity is `counted_qty` plus the movements since `counted_at`, and at least 0.
    """
    is_later = is_later_movement(StockLevel.item_id, StockLevel.store_id, counted_at)
    is_superseded = exists().where(is_later, IS_EFFECTIVE_COUNT).correlate_except(StockMovement)
    later_qty_delta = (
        select(func.coalesce(func.sum(StockMovement.qty_delta), 0))
        .where(is_later)
        .correlate_except(StockMovement)
        .scalar_subquery()
    )
    return case((~is_superseded, func.greatest(later_qty_delta + counted_qty, 0) - StockLevel.on_hand))


def _build_line_difference(count: StockCount) -> ColumnElement[int]:
    if count.status != StockCountStatus.OPEN:
        return func.coalesce(_posted_movement.qty_delta, 0)
    difference = build_count_difference(StockCountEntry.counted_qty, StockCountEntry.counted_at)
    return func.coalesce(case((IS_COUNTED, difference)), 0)


def _select_lines(count: StockCount) -> Select[UUID]:
    """Select the item ids of the levels in the count's range, and of those counted outside it."""
    return (
        select(StockLevel.item_id)
        .select_from(StockLevel)
        .outerjoin(
            StockCountEntry,
            (StockCountEntry.stock_count_id == count.id) & (StockCountEntry.item_id == StockLevel.item_id),
        )
        .outerjoin(_posted_movement, _posted_movement.id == StockCountEntry.movement_id)
        .where(
            StockLevel.store_id == count.store_id,
            IS_COUNTED | (is_in_bin_range(count.bin_from, count.bin_to) & IS_LISTED_LEVEL),
        )
    )


def list_count_lines(
    db_session: Session, count: StockCount, *, filters: StockCountLineFilters, page: PageRequest
) -> Page[StockCountLine]:
    difference = _build_line_difference(count)
    statement = _select_lines(count)
    if filters.item_id:
        statement = statement.where(StockLevel.item_id == filters.item_id)
    if filters.view == StockCountLineView.UNCOUNTED:
        statement = statement.where(~IS_COUNTED)
    if filters.view == StockCountLineView.DIFFERENCES:
        statement = statement.where(IS_COUNTED, difference != 0)
    id_page = paginate_rows(
        db_session, statement, sort_columns=[StockLevel.bin, StockLevel.item_id], page=page
    )

    rows = db_session.execute(
        _select_lines(count)
        .join(StockLevel.item)
        .with_only_columns(StockLevel, Item, StockCountEntry, difference, UNIT_COST)
        .where(StockLevel.item_id.in_(id_page.items))
        .order_by(StockLevel.bin, StockLevel.item_id)
    )
    lines = [
        StockCountLine(
            item=item,
            bin=level.bin,
            expected_qty=entry.counted_qty - difference_qty if entry else level.on_hand,
            counted_qty=entry.counted_qty if entry else None,
            counted_at=entry.counted_at if entry else None,
            difference_qty=difference_qty,
            difference_value=difference_qty * unit_cost,
        )
        for level, item, entry, difference_qty, unit_cost in rows
    ]
    return Page(items=lines, next_cursor=id_page.next_cursor)


def create_count_response(db_session: Session, count: StockCount) -> StockCountResponse:
    # MATERIALIZED evaluates each line's difference once for all aggregates.
    lines = (
        _select_lines(count)
        .add_columns(
            IS_COUNTED.label("is_counted"),
            _build_line_difference(count).label("difference"),
            UNIT_COST.label("unit_cost"),
        )
        .cte()
        .prefix_with("MATERIALIZED")
    )
    absolute_value = func.sum(func.abs(lines.c.difference) * lines.c.unit_cost)
    totals = db_session.execute(
        select(
            func.count().label("line_count"),
            func.count().filter(lines.c.is_counted).label("counted_line_count"),
            func.count().filter(lines.c.difference != 0).label("difference_line_count"),
            absolute_value.filter(lines.c.difference > 0).label("gain_value"),
            absolute_value.filter(lines.c.difference < 0).label("loss_value"),
        )
    ).one()
    gain_value = round_total(totals.gain_value or Decimal(0))
    loss_value = round_total(totals.loss_value or Decimal(0))
    return StockCountResponse.from_row(
        count,
        line_count=totals.line_count,
        counted_line_count=totals.counted_line_count,
        difference_line_count=totals.difference_line_count,
        gain_value=gain_value,
        loss_value=loss_value,
        net_value=gain_value - loss_value,
        currency=get_store_currency(db_session, count.store),
    )
