"""Recomputation of the stored forecasts and suggestions. It never changes a level's settings."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from math import ceil
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from partrun.catalog.models import Item
from partrun.core.models import get_current_time
from partrun.core.money import round_total
from partrun.demand.evaluation import evaluate_policy, forecast_weekly_usage
from partrun.demand.lead_times import get_lead_time, measure_lead_times
from partrun.demand.models import StockSuggestion
from partrun.demand.policy import Forecast, StockPolicy, suggest_policy
from partrun.demand.usage import load_daily_usage, sum_by_week
from partrun.organization.models import BusinessUnit, Site, Store
from partrun.organization.stores import IS_ACTIVE_STORE
from partrun.stock.models import DAYS_PER_WEEK, StockLevel, StockMovement

HISTORY_WEEK_COUNT = 52
BATCH_SIZE = 500


@dataclass(frozen=True)
class ForecastBatch:
    business_unit: BusinessUnit
    measured_lead_times: Mapping[UUID, int]
    store_id: UUID
    item_ids: Sequence[UUID]


def iterate_batches(db_session: Session, business_unit: BusinessUnit) -> Iterator[ForecastBatch]:
    measured_lead_times = measure_lead_times(db_session, business_unit.id)
    store_ids = db_session.scalars(
        select(Store.id).join(Store.site).where(Site.business_unit_id == business_unit.id, IS_ACTIVE_STORE)
    ).all()
    for store_id in store_ids:
        item_ids = db_session.scalars(select(StockLevel.item_id).where(StockLevel.store_id == store_id)).all()
        for index in range(0, len(item_ids), BATCH_SIZE):
            yield ForecastBatch(
                business_unit, measured_lead_times, store_id, item_ids[index : index + BATCH_SIZE]
            )


def _load_levels(db_session: Session, batch: ForecastBatch) -> dict[StockLevel, datetime | None]:
    """Map each level to the time of its first movement, in the lock order of `lock_stock_levels`."""
    first_movement_time = select(func.min(StockMovement.occurred_at)).where(
        StockMovement.item_id == StockLevel.item_id, StockMovement.store_id == StockLevel.store_id
    )
    item_columns = (Item.archived, Item.pack_size, Item.supplier_id, Item.lead_time_days)
    statement = (
        select(StockLevel, first_movement_time.scalar_subquery())
        .options(joinedload(StockLevel.item).load_only(*item_columns))
        .where(StockLevel.store_id == batch.store_id, StockLevel.item_id.in_(batch.item_ids))
        .order_by(StockLevel.item_id)
    )
    return dict(db_session.execute(statement).all())


def _build_suggestion_values(
    batch: ForecastBatch, level: StockLevel, forecast: Forecast, daily_usage: Sequence[int]
) -> dict[str, object] | None:
    lead_time = get_lead_time(level, batch.measured_lead_times)
    service_level_percent = batch.business_unit.service_level_percent
    forecast_policy = suggest_policy(
        forecast,
        lead_time_days=lead_time.days,
        service_level=service_level_percent / 100,
        pack_size=level.item.pack_size,
    )
    evaluation = evaluate_policy(
        daily_usage,
        current_policy=StockPolicy(level.reorder_point, level.max),
        forecast_policy=forecast_policy,
        service_level_percent=service_level_percent,
        lead_time_days=lead_time.days,
        pack_size=level.item.pack_size,
    )
    if evaluation is None:
        return None
    return {
        **level.key._asdict(),
        **evaluation.policy._asdict(),
        "stockout_count": evaluation.stockout_count,
        "current_reorder_point": level.reorder_point,
        "current_max": level.max,
        "current_stockout_count": evaluation.current_stockout_count,
        "stock_value_change": round_total(Decimal(evaluation.mean_on_hand_change) * level.unit_cost),
        "history_week_count": len(daily_usage) // DAYS_PER_WEEK,
        "lead_time_days": lead_time.days,
        "lead_time_source": lead_time.source,
        "service_level_percent": service_level_percent,
        "computed_at": get_current_time(),
    }


def _replace_suggestions(
    db_session: Session, batch: ForecastBatch, suggestions: Sequence[dict[str, object]]
) -> None:
    """Replace the batch's suggestions. A dismissed row is kept until dismissed_until."""
    is_dismissed = (StockSuggestion.dismissed_until > get_current_time()).is_(True)
    db_session.execute(
        delete(StockSuggestion).where(
            StockSuggestion.store_id == batch.store_id,
            StockSuggestion.item_id.in_(batch.item_ids),
            ~is_dismissed,
        )
    )
    if suggestions:
        statement = insert(StockSuggestion).on_conflict_do_nothing()
        db_session.execute(statement.execution_options(render_nulls=True), suggestions)


def refresh_forecasts(db_session: Session, batch: ForecastBatch) -> None:
    """Recompute the batch from its usage until yesterday. A level's history starts at its first movement."""
    business_unit = batch.business_unit
    now = get_current_time()
    today = business_unit.get_local_date(now)
    usage_by_item_id = load_daily_usage(
        db_session,
        business_unit=business_unit,
        store_id=batch.store_id,
        item_ids=batch.item_ids,
        last_date=today - timedelta(days=1),
        day_count=HISTORY_WEEK_COUNT * DAYS_PER_WEEK,
    )
    level_updates = []
    suggestions = []
    for level, first_movement_time in _load_levels(db_session, batch).items():
        age = today - business_unit.get_local_date(first_movement_time or now)
        week_count = max(ceil(age.days / DAYS_PER_WEEK), 1)
        daily_usage = usage_by_item_id[level.item_id][-week_count * DAYS_PER_WEEK :]
        forecast = forecast_weekly_usage(sum_by_week(daily_usage))

        weekly_forecast = round(forecast.mean, 2) if forecast else None
        if weekly_forecast != level.weekly_forecast:
            level_updates.append({**level.key._asdict(), "weekly_forecast": weekly_forecast})
        if forecast is None or level.item.archived:
            continue
        if suggestion := _build_suggestion_values(batch, level, forecast, daily_usage):
            suggestions.append(suggestion)

    _replace_suggestions(db_session, batch, suggestions)
    # The levels are updated last, so that their row locks are held briefly.
    db_session.execute(update(StockLevel), level_updates)
