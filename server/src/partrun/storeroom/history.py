"""Read access to the movement ledger."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased, joinedload

from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.orders.models import Order, OrderLine
from partrun.orders.queries import is_visible_order
from partrun.organization.models import Store, User
from partrun.stock.models import IS_EFFECTIVE_MOVEMENT, MovementKind, StockMovement
from partrun.stock.reversal_policy import can_reverse
from partrun.storeroom.levels import get_store_stock
from partrun.storeroom.movement_schemas import (
    StockMovementFilters,
    StockMovementResponse,
    StockMovementResult,
)
from partrun.work_orders.schemas import WorkOrderStatus

IS_FLAGGED_ISSUE = StockMovement.work_order_status.in_([WorkOrderStatus.CLOSED, WorkOrderStatus.PENDING])

_original = aliased(StockMovement)
_reversal = aliased(StockMovement)
_transfer_out = aliased(StockMovement)
_transfer_in = aliased(StockMovement)

MOVEMENT_DETAILS_QUERY = (
    select(StockMovement, Store, _original.kind, _reversal.id)
    .select_from(StockMovement)
    .outerjoin(_original, _original.id == StockMovement.reversed_movement_id)
    .outerjoin(_reversal, _reversal.reversed_movement_id == StockMovement.id)
    .outerjoin(
        _transfer_out,
        (_transfer_out.id == StockMovement.parent_movement_id)
        & (_transfer_out.kind == MovementKind.TRANSFER_OUT),
    )
    .outerjoin(
        _transfer_in,
        (_transfer_in.parent_movement_id == StockMovement.id)
        & (_transfer_in.kind == MovementKind.TRANSFER_IN),
    )
    .outerjoin(Store, Store.id == func.coalesce(_transfer_out.store_id, _transfer_in.store_id))
    .outerjoin(OrderLine, OrderLine.id == StockMovement.order_line_id)
    .options(joinedload(StockMovement.item), joinedload(StockMovement.user))
)


def is_reversible(movement: StockMovement) -> bool:
    """A reversal is final, and an offset is reversed only together with its count."""
    return movement.kind != MovementKind.REVERSAL and not movement.is_count_offset


def get_movement_responses(
    db_session: Session, movement_ids: Sequence[UUID], user: User
) -> list[StockMovementResponse]:
    statement = (
        MOVEMENT_DETAILS_QUERY.add_columns(Order)
        .outerjoin(Order, (Order.id == OrderLine.order_id) & is_visible_order(user))
        .where(StockMovement.id.in_(movement_ids))
    )
    responses = {}
    for movement, other_store, reversed_kind, reversal_id, order in db_session.execute(statement):
        is_permitted = can_reverse(user, author_id=movement.user_id, created_at=movement.created_at)
        responses[movement.id] = StockMovementResponse.from_row(
            movement,
            other_store=other_store,
            order=order,
            reversed_kind=reversed_kind,
            is_reversed=reversal_id is not None,
            can_reverse=is_permitted and reversal_id is None and is_reversible(movement),
        )
    return [responses[movement_id] for movement_id in movement_ids]


def create_movement_result(db_session: Session, movement: StockMovement, user: User) -> StockMovementResult:
    return StockMovementResult(
        movement=get_movement_responses(db_session, [movement.id], user)[0],
        stock=get_store_stock(db_session, movement.key),
    )


def list_store_movements(
    db_session: Session, store: Store, *, user: User, filters: StockMovementFilters, page: PageRequest
) -> Page[StockMovementResponse]:
    statement = select(StockMovement.id).where(StockMovement.store_id == store.id)
    if filters.item_id:
        statement = statement.where(StockMovement.item_id == filters.item_id)
    if filters.flagged:
        statement = statement.where(IS_FLAGGED_ISSUE, IS_EFFECTIVE_MOVEMENT)
    id_page = paginate_rows(
        db_session,
        statement,
        sort_columns=[StockMovement.created_at, StockMovement.id],
        page=page,
        descending=True,
    )
    return Page(
        items=get_movement_responses(db_session, id_page.items, user), next_cursor=id_page.next_cursor
    )
