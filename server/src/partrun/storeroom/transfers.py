from uuid import UUID

from sqlalchemy.orm import Session

from partrun.organization.models import Store, User
from partrun.stock.ledger import append_movement, lock_stock_levels, record_movement
from partrun.stock.models import MovementKind, StockKey, StockLevel, StockMovement
from partrun.storeroom.access import get_active_store, get_operable_store
from partrun.storeroom.errors import TransferAcrossBusinessUnitsError
from partrun.storeroom.levels import ensure_stock_level
from partrun.storeroom.movement_schemas import StockTransferRequest


def require_transfer_source(db_session: Session, *, store_id: UUID, destination: Store, user: User) -> None:
    source = get_operable_store(db_session, store_id=store_id, user=user)
    if source.site.business_unit_id != destination.site.business_unit_id:
        raise TransferAcrossBusinessUnitsError(
            f"from_store_id={source.id} and to_store_id={destination.id} are in different business units"
        )


def record_transfer(
    db_session: Session, *, source: StockLevel, destination: StockLevel, qty: int, user: User
) -> StockMovement:
    """Move `qty` between two locked levels at the source's cost, and return the transfer_out."""
    transfer_out = record_movement(
        db_session,
        source,
        kind=MovementKind.TRANSFER_OUT,
        qty_delta=-qty,
        unit_cost=source.unit_cost,
        user=user,
    )
    transfer_in = StockMovement(
        kind=MovementKind.TRANSFER_IN,
        qty_delta=qty,
        unit_cost=transfer_out.unit_cost,
        user_id=user.id,
        parent_movement_id=transfer_out.id,
    )
    append_movement(db_session, destination, transfer_in)
    return transfer_out


def transfer_stock(db_session: Session, request: StockTransferRequest, *, user: User) -> StockMovement:
    destination = get_active_store(db_session, store_id=request.to_store_id, user=user)
    require_transfer_source(db_session, store_id=request.from_store_id, destination=destination, user=user)
    source_key = StockKey(request.item_id, request.from_store_id)
    destination_key = ensure_stock_level(db_session, destination, item_id=request.item_id, user=user)
    levels = lock_stock_levels(db_session, [source_key, destination_key])
    return record_transfer(
        db_session, source=levels[source_key], destination=levels[destination_key], qty=request.qty, user=user
    )
