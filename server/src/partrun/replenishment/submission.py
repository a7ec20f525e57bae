"""Creation of a reviewed replenishment's transfers and order in one transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.core.errors import InvalidRequestError
from partrun.orders.enums import OrderKind
from partrun.orders.responses import create_order_response
from partrun.orders.schemas import OrderLineRequest, OrderRequest, OrderResponse
from partrun.orders.submission import submit_order
from partrun.organization.models import Store, User
from partrun.replenishment.due_levels import DUE_LEVEL_QUERY
from partrun.replenishment.errors import ReplenishmentOutdatedError
from partrun.replenishment.schemas import ReplenishmentRequest, ReplenishmentResult
from partrun.stock.ledger import lock_stock_levels
from partrun.stock.models import StockKey, StockLevel
from partrun.stock.schemas import LineSource
from partrun.storeroom.access import get_active_store
from partrun.storeroom.history import get_movement_responses
from partrun.storeroom.transfers import record_transfer, require_transfer_source


def _require_due_items(db_session: Session, store: Store, item_ids: Collection[UUID]) -> None:
    """Refuse a review that another user has already acted on, which would refill the store twice."""
    due_levels = db_session.scalars(
        DUE_LEVEL_QUERY.where(StockLevel.store_id == store.id, StockLevel.item_id.in_(item_ids))
    )
    if outdated_item_ids := set(item_ids) - {level.item_id for level in due_levels}:
        item = db_session.get_one(Item, min(outdated_item_ids))
        raise ReplenishmentOutdatedError(
            f"item_id={item.id} is not due for replenishment at store_id={store.id}",
            item_id=item.id,
            name=item.name,
        )


def _submit_purchases(
    db_session: Session, request: ReplenishmentRequest, *, store: Store, user: User
) -> OrderResponse:
    order_request = OrderRequest(
        kind=OrderKind.REPLENISHMENT,
        delivery_store_id=store.id,
        note=request.note,
        lines=[
            OrderLineRequest(source=LineSource.CATALOG, **dict(purchase)) for purchase in request.purchases
        ],
    )
    order = submit_order(db_session, order_request, user=user, work_order=None)
    return create_order_response(db_session, order, user)


def submit_replenishment(
    db_session: Session, request: ReplenishmentRequest, *, store_id: UUID, user: User
) -> ReplenishmentResult:
    store = get_active_store(db_session, store_id=store_id, user=user)
    for source_store_id in {transfer.from_store_id for transfer in request.transfers}:
        if source_store_id == store.id:
            raise InvalidRequestError(f"fromStoreId must differ from store_id={store.id}")
        require_transfer_source(db_session, store_id=source_store_id, destination=store, user=user)

    source_keys = {StockKey(transfer.item_id, transfer.from_store_id) for transfer in request.transfers}
    item_ids = {key.item_id for key in source_keys} | {purchase.item_id for purchase in request.purchases}
    levels = lock_stock_levels(
        db_session, source_keys | {StockKey(item_id, store.id) for item_id in item_ids}
    )
    _require_due_items(db_session, store, item_ids)

    movements = [
        record_transfer(
            db_session,
            source=levels[StockKey(transfer.item_id, transfer.from_store_id)],
            destination=levels[StockKey(transfer.item_id, store.id)],
            qty=transfer.qty,
            user=user,
        )
        for transfer in request.transfers
    ]
    return ReplenishmentResult(
        transfers=get_movement_responses(db_session, [movement.id for movement in movements], user),
        order=_submit_purchases(db_session, request, store=store, user=user) if request.purchases else None,
    )
