"""The definition of usage, and the usage history of stock levels."""

from collections import Counter, defaultdict
from collections.abc import Collection, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.organization.models import BusinessUnit, Store, StoreKind
from partrun.stock.models import DAYS_PER_WEEK, IS_EFFECTIVE_MOVEMENT, MovementKind, StockMovement

# A warehouse supplies other stores, so its transfers out are usage. The query must join Store.
IS_USAGE_KIND = (StockMovement.kind == MovementKind.ISSUE) | (
    (StockMovement.kind == MovementKind.TRANSFER_OUT) & (Store.kind == StoreKind.WAREHOUSE)
)


def load_daily_usage(
    db_session: Session,
    *,
    business_unit: BusinessUnit,
    store_id: UUID,
    item_ids: Collection[UUID],
    last_date: date,
    day_count: int,
) -> defaultdict[UUID, list[int]]:
    """Return each item's usage on the `day_count` local dates that end with `last_date`, oldest first.

    A return is deducted from the latest earlier issues to its work order.
    """
    first_date = last_date - timedelta(days=day_count - 1)
    movements = db_session.execute(
        select(
            StockMovement.item_id,
            StockMovement.work_order_no,
            StockMovement.qty_delta,
            StockMovement.occurred_at,
        )
        .join(StockMovement.store)
        .where(
            StockMovement.store_id == store_id,
            StockMovement.item_id.in_(item_ids),
            StockMovement.occurred_at.between(
                business_unit.get_day_start(first_date), business_unit.get_day_end(last_date)
            ),
            IS_USAGE_KIND | (StockMovement.kind == MovementKind.RETURN),
            IS_EFFECTIVE_MOVEMENT,
        )
        .order_by(StockMovement.occurred_at.desc(), StockMovement.qty_delta.desc())
    )
    usage: defaultdict[UUID, list[int]] = defaultdict(lambda: [0] * day_count)
    returned_quantities: Counter[tuple[UUID, str | None]] = Counter()
    for item_id, work_order_no, qty_delta, occurred_at in movements:
        if qty_delta > 0:
            returned_quantities[item_id, work_order_no] += qty_delta
            continue
        returned_qty = min(returned_quantities[item_id, work_order_no], -qty_delta)
        returned_quantities[item_id, work_order_no] -= returned_qty
        day_index = (business_unit.get_local_date(occurred_at) - first_date).days
        usage[item_id][day_index] += -qty_delta - returned_qty
    return usage


def sum_by_week(daily_usage: Sequence[int]) -> list[int]:
    return [
        sum(daily_usage[index : index + DAYS_PER_WEEK]) for index in range(0, len(daily_usage), DAYS_PER_WEEK)
    ]
