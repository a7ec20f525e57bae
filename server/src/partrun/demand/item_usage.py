from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.core.errors import NotFoundError
from partrun.core.models import get_current_time
from partrun.demand.models import StockSuggestion
from partrun.demand.schemas import ItemUsageResponse, StockSuggestionResponse, WeeklyUsage
from partrun.demand.suggestions import select_open_suggestions
from partrun.demand.usage import load_daily_usage, sum_by_week
from partrun.organization.models import BusinessUnit, Store, User
from partrun.organization.stores import get_visible_store
from partrun.stock.models import DAYS_PER_WEEK, StockKey, StockLevel

DISPLAYED_WEEK_COUNT = 12


def _list_weekly_usage(db_session: Session, *, item_id: UUID, store: Store) -> list[WeeklyUsage]:
    business_unit = db_session.get_one(BusinessUnit, store.site.business_unit_id)
    today = business_unit.get_local_date(get_current_time())
    day_count = DISPLAYED_WEEK_COUNT * DAYS_PER_WEEK
    usage_by_item_id = load_daily_usage(
        db_session,
        business_unit=business_unit,
        store_id=store.id,
        item_ids=[item_id],
        last_date=today,
        day_count=day_count,
    )
    first_date = today - timedelta(days=day_count - 1)
    return [
        WeeklyUsage(start_date=first_date + timedelta(weeks=week_index), qty=qty)
        for week_index, qty in enumerate(sum_by_week(usage_by_item_id[item_id]))
    ]


def get_item_usage(db_session: Session, *, item_id: UUID, store_id: UUID, user: User) -> ItemUsageResponse:
    store = get_visible_store(db_session, store_id=store_id, user=user)
    level = db_session.get(StockLevel, StockKey(item_id, store_id))
    if level is None:
        raise NotFoundError(f"item_id={item_id} has no stock level at store_id={store_id}")

    statement = select_open_suggestions(store_id).where(StockSuggestion.item_id == item_id)
    suggestion = db_session.scalar(statement) if user.can_approve else None
    return ItemUsageResponse(
        weeks=_list_weekly_usage(db_session, item_id=item_id, store=store),
        weekly_forecast=level.weekly_forecast,
        days_left=level.days_left,
        suggestion=StockSuggestionResponse.model_validate(suggestion) if suggestion else None,
    )
