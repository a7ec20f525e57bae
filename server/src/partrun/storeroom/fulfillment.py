"""The approved orders on which a store has work to do: lines to pick and deliveries to receive."""

from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session, contains_eager, joinedload

from partrun.core.pagination import Page, PageRequest, RowPage, paginate_rows
from partrun.orders.enums import RECEIVABLE_STATUSES
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import ORDER_SUMMARY_QUERY, is_visible_order
from partrun.organization.models import Store, User
from partrun.stock.models import StockLevel
from partrun.storeroom.schemas import PickListLine

IS_SOURCE_LEVEL = (StockLevel.store_id == OrderLine.source_store_id) & (
    StockLevel.item_id == OrderLine.item_id
)
PICK_LINE_OPTIONS = (
    joinedload(OrderLine.item),
    contains_eager(OrderLine.order).options(
        joinedload(Order.requester).load_only(User.full_name, raiseload=True),
        joinedload(Order.delivery_store),
    ),
)
BIN_QUERY = select(StockLevel.item_id, StockLevel.bin).where(
    StockLevel.store_id == bindparam("store_id"),
    StockLevel.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
)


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
    statement = select_pick_lines(store, user).join(StockLevel, IS_SOURCE_LEVEL).options(*PICK_LINE_OPTIONS)
    line_page = paginate_rows(
        db_session,
        statement,
        sort_columns=[StockLevel.bin, StockLevel.item_id, Order.created_at, OrderLine.id],
        page=page,
    )
    parameters = {"store_id": store.id, "item_ids": [line.item_id for line in line_page.items]}
    bins_by_item_id = {row.item_id: row.bin for row in db_session.execute(BIN_QUERY, parameters)}
    lines = [
        PickListLine.from_row(
            line, order_line_id=line.id, bin=bins_by_item_id[line.item_id], qty=line.qty_reserved
        )
        for line in line_page.items
    ]
    return Page(items=lines, next_cursor=line_page.next_cursor)
