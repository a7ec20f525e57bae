"""The approved orders on which a store has work to do: lines to pick and deliveries to receive."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from partrun.core.pagination import Page, PageRequest, RowPage, paginate_rows
from partrun.orders.enums import RECEIVABLE_STATUSES
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import ORDER_SUMMARY_QUERY, is_visible_order
from partrun.organization.models import Store, User
from partrun.stock.models import StockLevel
from partrun.storeroom.schemas import PickListLine


def _is_receivable_order(user: User) -> ColumnElement[bool]:
    return Order.status.in_(RECEIVABLE_STATUSES) & is_visible_order(user)


def is_pending_delivery(store: Store, user: User) -> ColumnElement[bool]:
    return (Order.delivery_store_id == store.id) & _is_receivable_order(user)


def list_pending_deliveries(
    db_session: Session, store: Store, *, user: User, item_id: UUID | None, page: PageRequest
) -> RowPage[Order]:
    statement = ORDER_SUMMARY_QUERY.where(is_pending_delivery(store, user))
    if item_id:
        statement = statement.where(
            Order.lines.any((OrderLine.item_id == item_id) & (OrderLine.qty_outstanding > 0))
        )
    return paginate_rows(db_session, statement, sort_columns=[Order.created_at, Order.id], page=page)


def select_pick_lines(store: Store, user: User) -> Select[OrderLine]:
    return (
        select(OrderLine)
        .join(OrderLine.order)
        .where(OrderLine.source_store_id == store.id, OrderLine.qty_reserved > 0, _is_receivable_order(user))
    )


def list_pick_lines(
    db_session: Session, store: Store, *, user: User, page: PageRequest
) -> Page[PickListLine]:
    is_store_level = StockLevel.store_id == store.id
    statement = (
        select_pick_lines(store, user)
        .join(StockLevel, is_store_level & (StockLevel.item_id == OrderLine.item_id))
        .options(
            joinedload(OrderLine.item),
            contains_eager(OrderLine.order).options(
                joinedload(Order.requester), joinedload(Order.delivery_store)
            ),
        )
    )
    line_page = paginate_rows(
        db_session,
        statement,
        sort_columns=[StockLevel.bin, StockLevel.item_id, Order.created_at, OrderLine.id],
        page=page,
    )
    bin_rows = db_session.execute(
        select(StockLevel.item_id, StockLevel.bin).where(
            is_store_level, StockLevel.item_id.in_([line.item_id for line in line_page.items])
        )
    )
    bins_by_item_id = {row.item_id: row.bin for row in bin_rows}
    lines = [
        PickListLine(
            order_line_id=line.id,
            order=line.order,
            item=line.item,
            bin=bins_by_item_id[line.item_id],
            qty=line.qty_reserved,
            qty_short=line.qty_short,
        )
        for line in line_page.items
    ]
    return Page(items=lines, next_cursor=line_page.next_cursor)
