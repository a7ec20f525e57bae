"""Listing, accepting and dismissing stock suggestions."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session, contains_eager

from partrun.catalog.models import Item
from partrun.core.models import get_current_time
from partrun.core.pagination import PageRequest, paginate_rows
from partrun.demand.errors import SuggestionChangedError
from partrun.demand.models import StockSuggestion
from partrun.demand.schemas import AcceptedSuggestion, StockSuggestionPage, StockSuggestionResponse
from partrun.stock.ledger import lock_stock_levels
from partrun.stock.models import StockKey, StockLevel

DISMISSAL_DURATION = timedelta(days=90)


def select_open_suggestions(store_id: UUID) -> Select[StockSuggestion]:
    """Select the undismissed suggestions whose evidence still describes the level's settings."""
    return (
        select(StockSuggestion)
        .join(StockSuggestion.level)
        .join(StockLevel.item)
        .options(contains_eager(StockSuggestion.level).contains_eager(StockLevel.item))
        .where(
            StockSuggestion.store_id == store_id,
            StockSuggestion.current_reorder_point == StockLevel.reorder_point,
            StockSuggestion.current_max == StockLevel.max,
            ~Item.archived,
            # The nightly job replaces a row whose dismissal has expired.
            StockSuggestion.dismissed_until.is_(None),
        )
    )


def list_suggestions(db_session: Session, *, store_id: UUID, page: PageRequest) -> StockSuggestionPage:
    """List by the number of stock-outs prevented, then by the stock value released."""
    statement = select_open_suggestions(store_id)
    prevented_count = func.coalesce(
        StockSuggestion.current_stockout_count - StockSuggestion.stockout_count, 0
    )
    suggestion_page = paginate_rows(
        db_session,
        statement,
        sort_columns=[-prevented_count, StockSuggestion.stock_value_change, StockSuggestion.item_id],
        page=page,
    )
    return StockSuggestionPage(
        items=[StockSuggestionResponse.model_validate(suggestion) for suggestion in suggestion_page.items],
        next_cursor=suggestion_page.next_cursor,
        total_count=db_session.scalars(select(func.count()).select_from(statement.subquery())).one(),
    )


def accept_suggestions(
    db_session: Session, accepted_suggestions: Sequence[AcceptedSuggestion], *, store_id: UUID
) -> None:
    """Apply all of `accepted_suggestions` or none. A level that already has the values is left as it is."""
    item_ids = {accepted.item_id for accepted in accepted_suggestions}
    levels = lock_stock_levels(db_session, [StockKey(item_id, store_id) for item_id in item_ids])
    statement = select_open_suggestions(store_id).where(StockSuggestion.item_id.in_(item_ids))
    suggested_values = {
        suggestion.item_id: (suggestion.reorder_point, suggestion.max)
        for suggestion in db_session.scalars(statement)
    }
    for accepted in accepted_suggestions:
        level = levels[StockKey(accepted.item_id, store_id)]
        accepted_values = (accepted.reorder_point, accepted.max)
        if accepted_values == (level.reorder_point, level.max):
            continue
        if accepted_values != suggested_values.get(accepted.item_id):
            raise SuggestionChangedError(
                f"reorder_point={accepted.reorder_point} and max={accepted.max} "
                f"are not an open suggestion for item_id={accepted.item_id}",
                item_id=accepted.item_id,
            )
        level.reorder_point, level.max = accepted_values
        level.min = min(level.min, level.reorder_point)


def dismiss_suggestions(db_session: Session, item_ids: Collection[UUID], *, store_id: UUID) -> None:
    db_session.execute(
        update(StockSuggestion)
        .where(StockSuggestion.store_id == store_id, StockSuggestion.item_id.in_(item_ids))
        .values(dismissed_until=get_current_time() + DISMISSAL_DURATION)
    )
