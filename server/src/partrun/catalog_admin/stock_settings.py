"""An item's bin, replenishment settings and opening stock at each store."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, case, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from partrun.catalog.items import get_visible_item
from partrun.catalog.models import Item
from partrun.catalog_admin.errors import OpeningStockRecordedError, StockLimitsInvalidError
from partrun.catalog_admin.schemas import StockSettingsRequest, StoreStockSettings
from partrun.core.models import JsonObject
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.organization.errors import StoreUnavailableError
from partrun.organization.models import BusinessUnit, Site, Store, User
from partrun.organization.scope import is_in_scope
from partrun.organization.stores import IS_ACTIVE_STORE, STORE_QUERY
from partrun.stock.ledger import lock_stock_levels, record_movement
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import MovementKind, StockKey, StockLevel, StockMovement

HAS_MOVEMENTS = exists().where(
    StockMovement.item_id == StockLevel.item_id, StockMovement.store_id == StockLevel.store_id
)


def find_limit_above_max(values: JsonObject) -> str | None:
    """Return "min" or "reorder_point" if it exceeds max. A max of 0 turns replenishment off."""
    max_qty = values.get("max", 0)
    return next((name for name in ("min", "reorder_point") if 0 < max_qty < values.get(name, 0)), None)


def _select_eligible_stores(item: Item, user: User) -> Select[Store]:
    return STORE_QUERY.join(BusinessUnit, BusinessUnit.id == Site.business_unit_id).where(
        IS_ACTIVE_STORE, BusinessUnit.currency == item.currency, is_in_scope(Site.business_unit_id, user)
    )


def _get_eligible_store(db_session: Session, item: Item, store_id: UUID, user: User) -> Store:
    statement = _select_eligible_stores(item, user).where(Store.id == store_id)
    # The lock keeps the business unit's currency unchanged until the commit.
    store = db_session.scalar(statement.with_for_update(of=BusinessUnit, read=True, key_share=True))
    if store is None:
        raise StoreUnavailableError(
            f"store_id={store_id} is not an active {item.currency} store in scope", store_id=store_id
        )
    return store


def _get_settings(db_session: Session, item: Item, stores: Collection[Store]) -> list[StoreStockSettings]:
    rows = db_session.execute(
        STOCK_LEVEL_QUERY.add_columns(HAS_MOVEMENTS).where(
            StockLevel.item_id == item.id, StockLevel.store_id.in_([store.id for store in stores])
        )
    ).all()
    levels = {level.store_id: level for level, _ in rows}
    opened_store_ids = {level.store_id for level, has_movements in rows if has_movements}
    return [
        StoreStockSettings(
            store=store, level=levels.get(store.id), can_set_opening_stock=store.id not in opened_store_ids
        )
        for store in stores
    ]


def list_stock_settings(
    db_session: Session, *, item_id: UUID, user: User, page: PageRequest
) -> Page[StoreStockSettings]:
    """List the stores that can stock the item, those that do first."""
    item = get_visible_item(db_session, item_id=item_id, user=user)
    is_stocked = exists().where(StockLevel.item_id == item.id, StockLevel.store_id == Store.id)
    store_page = paginate_rows(
        db_session,
        _select_eligible_stores(item, user),
        sort_columns=[case((is_stocked, 0), else_=1), Site.name, Store.name, Store.id],
        page=page,
    )
    return Page(items=_get_settings(db_session, item, store_page.items), next_cursor=store_page.next_cursor)


def get_stock_settings(db_session: Session, *, key: StockKey, user: User) -> StoreStockSettings:
    item = get_visible_item(db_session, item_id=key.item_id, user=user)
    store = _get_eligible_store(db_session, item, key.store_id, user)
    return _get_settings(db_session, item, [store])[0]


def _record_opening_stock(
    db_session: Session, level: StockLevel, body: StockSettingsRequest, user: User
) -> None:
    qty = level.on_hand if body.opening_qty is None else body.opening_qty
    unit_cost = level.unit_cost if body.unit_cost is None else body.unit_cost
    # A repeated request changes nothing, so it needs no idempotency key.
    if (qty, unit_cost) == (level.on_hand, level.unit_cost):
        return
    if db_session.scalar(select(StockMovement.id).filter_by(**level.key._asdict()).limit(1)):
        raise OpeningStockRecordedError(f"item_id={level.item_id} has movements at store_id={level.store_id}")
    level.unit_cost = unit_cost
    if qty != level.on_hand:
        record_movement(
            db_session,
            level,
            kind=MovementKind.COUNT,
            qty_delta=qty - level.on_hand,
            unit_cost=unit_cost,
            user=user,
        )


def save_stock_settings(
    db_session: Session, body: StockSettingsRequest, *, key: StockKey, user: User
) -> StoreStockSettings:
    item = get_visible_item(db_session, item_id=key.item_id, user=user)
    store = _get_eligible_store(db_session, item, key.store_id, user)
    db_session.execute(
        insert(StockLevel)
        .values(**key._asdict(), unit_cost=item.unit_price, lead_time_days=item.lead_time_days or 0)
        .on_conflict_do_nothing()
    )
    level = lock_stock_levels(db_session, [key])[key]
    for name in body.model_fields_set - {"opening_qty", "unit_cost"}:
        setattr(level, name, getattr(body, name))

    limits = {"min": level.min, "max": level.max, "reorder_point": level.reorder_point}
    if limit_name := find_limit_above_max(limits):
        raise StockLimitsInvalidError(f"{limit_name}={limits[limit_name]} exceeds max={level.max}", **limits)
    _record_opening_stock(db_session, level, body, user)
    return _get_settings(db_session, item, [store])[0]
