"""Counts and settings for many levels in one transaction.

Changes are staged in a temporary table and applied together, so that the levels are locked in
primary key order and only at the end of the transaction.
"""

from collections.abc import Sequence

from sqlalchemy import Column, MetaData, Table, exists, func, insert, literal, select, text, update
from sqlalchemy.orm import Session
from sqlalchemy.schema import CreateTable, DropTable

from partrun.core.bulk import get_table, insert_records
from partrun.core.models import JsonObject
from partrun.notifications.events import Audience, publish_event
from partrun.notifications.schemas import EventType
from partrun.organization.models import Site, Store, User
from partrun.stock.errors import InsufficientStockError
from partrun.stock.models import MovementKind, StockLevel, StockMovement

LEVELS = get_table(StockLevel)
VALUE_NAMES = ("bin", "on_hand", "unit_cost", "min", "max", "reorder_point", "lead_time_days")
CHANGES = Table(
    "stock_level_changes",
    MetaData(),
    *(Column(name, LEVELS.c[name].type) for name in ("item_id", "store_id", *VALUE_NAMES)),
    prefixes=["TEMPORARY"],
)
IS_SAME_LEVEL = (LEVELS.c.item_id == CHANGES.c.item_id) & (LEVELS.c.store_id == CHANGES.c.store_id)


def stage_level_changes(db_session: Session, changes: Sequence[JsonObject]) -> None:
    """Stage at most one change per level. A new level needs all VALUE_NAMES, an existing one any."""
    db_session.execute(CreateTable(CHANGES, if_not_exists=True))
    insert_records(db_session, CHANGES, changes)


def _lock_levels(db_session: Session) -> None:
    locked_levels = (
        select(LEVELS.c.item_id)
        .join(CHANGES, IS_SAME_LEVEL)
        .order_by(LEVELS.c.item_id, LEVELS.c.store_id)
        .with_for_update(of=LEVELS, key_share=True)
    )
    db_session.execute(select(func.count()).select_from(locked_levels.subquery()))


def _require_reservations_covered(db_session: Session) -> None:
    statement = select(LEVELS).join(CHANGES, IS_SAME_LEVEL).where(CHANGES.c.on_hand < LEVELS.c.reserved)
    if level := db_session.execute(statement.limit(1)).first():
        raise InsufficientStockError(
            f"The count of item_id={level.item_id} is below reserved={level.reserved}"
        )


def _insert_count_movements(db_session: Session, user: User) -> None:
    qty_delta = CHANGES.c.on_hand - func.coalesce(LEVELS.c.on_hand, 0)
    movements = (
        select(
            func.gen_random_uuid().label("id"),
            CHANGES.c.item_id,
            CHANGES.c.store_id,
            literal(MovementKind.COUNT.value).label("kind"),
            qty_delta.label("qty_delta"),
            func.coalesce(CHANGES.c.unit_cost, LEVELS.c.unit_cost).label("unit_cost"),
            LEVELS.c.unit_cost.label("previous_unit_cost"),
            literal(user.id).label("user_id"),
        )
        .select_from(CHANGES.outerjoin(LEVELS, IS_SAME_LEVEL))
        .where(qty_delta != 0)
    )
    db_session.execute(insert(StockMovement).from_select(movements.selected_columns.keys(), movements))


def _publish_changes(db_session: Session) -> None:
    """Publish one event per business unit. Its ids are empty, because there can be too many to send."""
    statement = select(Site.business_unit_id).join(Store).where(Store.id.in_(select(CHANGES.c.store_id)))
    for business_unit_id in db_session.scalars(statement.distinct()):
        publish_event(db_session, EventType.STOCK, [], Audience(business_unit_id=business_unit_id))


def apply_level_changes(db_session: Session, *, user: User) -> None:
    """Apply the staged changes. Each difference in on_hand is recorded as a count movement."""
    # Autovacuum collects no statistics for a temporary table.
    db_session.execute(text(f"ANALYZE {CHANGES.name}"))
    _lock_levels(db_session)
    _require_reservations_covered(db_session)
    _insert_count_movements(db_session, user)
    new_values = {name: func.coalesce(CHANGES.c[name], LEVELS.c[name]) for name in VALUE_NAMES}
    db_session.execute(update(LEVELS).where(IS_SAME_LEVEL).values(new_values))
    new_levels = select(CHANGES).where(~exists().where(IS_SAME_LEVEL))
    db_session.execute(insert(LEVELS).from_select(CHANGES.c.keys(), new_levels))
    _publish_changes(db_session)
    db_session.execute(DropTable(CHANGES))
