"""A store's stock levels with their quantities on order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from partrun.catalog.items import get_visible_item
from partrun.catalog.models import Item
from partrun.core.errors import NotFoundError
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.orders.enums import OPEN_STATUSES, OrderKind
from partrun.orders.models import Order, OrderLine
from partrun.organization.business_units import lock_business_unit
from partrun.organization.models import Store, User
from partrun.search.matching import create_tier_conditions
from partrun.search.models import SearchDocument
from partrun.stock.errors import ItemNotStockedError
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import DAYS_LEFT_SORT_KEY, StockKey, StockLevel
from partrun.storeroom.schemas import StoreStockFilters, StoreStockResponse, StoreStockView

STORE_STOCK_QUERY = STOCK_LEVEL_QUERY.join(StockLevel.item).options(contains_eager(StockLevel.item))
_is_archived = (
    select(Item.archived).where(Item.id == StockLevel.item_id).correlate(StockLevel).scalar_subquery()
)
# An archived item stays listed until its remaining stock is gone.
IS_LISTED_LEVEL = (StockLevel.on_hand > 0) | ~_is_archived


def select_on_order_quantities() -> Select[UUID | None, UUID, int]:
    """Select the outstanding units of open replenishment orders, pending ones included, per level."""
    return (
        select(
            OrderLine.item_id,
            Order.delivery_store_id.label("store_id"),
            func.sum(OrderLine.qty_outstanding * OrderLine.pack_size).label("qty"),
        )
        .join(OrderLine.order)
        .where(Order.kind == OrderKind.REPLENISHMENT, Order.status.in_(OPEN_STATUSES))
        .group_by(OrderLine.item_id, Order.delivery_store_id)
    )


def create_stock_response(level: StockLevel, on_order_qty: int) -> StoreStockResponse:
    return StoreStockResponse.from_row(level, on_order_qty=on_order_qty)


def _attach_on_order_quantities(
    db_session: Session, levels: Sequence[StockLevel], store_id: UUID
) -> list[StoreStockResponse]:
    statement = select_on_order_quantities().where(
        Order.delivery_store_id == store_id, OrderLine.item_id.in_([level.item_id for level in levels])
    )
    quantities = {row.item_id: row.qty for row in db_session.execute(statement)}
    return [create_stock_response(level, quantities.get(level.item_id, 0)) for level in levels]


def _matches_text(text: str) -> ColumnElement[bool]:
    """Match an item as the catalog search does, or a bin by prefix.

    A scalar subquery is evaluated per level in sort order, so the scan stops when the page is full.
    """
    is_item_match = select(or_(*create_tier_conditions(text))).where(
        SearchDocument.item_id == StockLevel.item_id
    )
    return is_item_match.scalar_subquery() | StockLevel.bin.istartswith(text, autoescape=True)


def list_store_stock(
    db_session: Session, store: Store, *, filters: StoreStockFilters, page: PageRequest
) -> Page[StoreStockResponse]:
    statement = STORE_STOCK_QUERY.where(StockLevel.store_id == store.id, IS_LISTED_LEVEL)
    if filters.q:
        statement = statement.where(_matches_text(filters.q))
    is_low_view = filters.view == StoreStockView.LOW
    if is_low_view:
        statement = statement.where(StockLevel.is_low, ~Item.archived)
    urgency_columns = [DAYS_LEFT_SORT_KEY] if is_low_view else []
    level_page = paginate_rows(
        db_session, statement, sort_columns=[*urgency_columns, StockLevel.bin, StockLevel.item_id], page=page
    )
    items = _attach_on_order_quantities(db_session, level_page.items, store.id)
    return Page(items=items, next_cursor=level_page.next_cursor)


def get_store_stock(db_session: Session, key: StockKey) -> StoreStockResponse:
    level = db_session.scalar(
        STORE_STOCK_QUERY.where(StockLevel.item_id == key.item_id, StockLevel.store_id == key.store_id)
    )
    if level is None:
        raise ItemNotStockedError(f"No stock level exists for {key}", **key._asdict())
    return _attach_on_order_quantities(db_session, [level], key.store_id)[0]


def ensure_stock_level(db_session: Session, store: Store, *, item_id: UUID, user: User) -> StockKey:
    """Create an empty level unless `store` stocks the item. Call it before locking any level."""
    item = get_visible_item(db_session, item_id=item_id, user=user)
    if item.currency != lock_business_unit(db_session, store.site.business_unit_id).currency:
        raise NotFoundError(f"item_id={item_id} not found in the catalog of store_id={store.id}")
    db_session.execute(
        insert(StockLevel)
        .values(item_id=item.id, store_id=store.id, unit_cost=item.unit_price)
        .on_conflict_do_nothing()
    )
    return StockKey(item.id, store.id)
