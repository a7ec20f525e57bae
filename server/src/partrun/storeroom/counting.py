"""Resumable counts and spot counts. A count locks no stock until it is posted."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager, joinedload

from partrun.core.errors import IdempotencyKeyReusedError, NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.orders.shortfalls import apply_count
from partrun.organization.models import Site, Store, User
from partrun.organization.scope import is_in_scope
from partrun.stock.ledger import lock_stock_levels
from partrun.stock.models import StockKey, StockLevel, StockMovement
from partrun.storeroom.access import get_operable_store
from partrun.storeroom.bins import is_in_bin_range
from partrun.storeroom.count_review import build_count_difference
from partrun.storeroom.count_schemas import SpotCountRequest, StockCountEntryRequest, StockCountRequest
from partrun.storeroom.errors import BinRangeEmptyError, ItemOutsideBinRangeError, StockCountClosedError
from partrun.storeroom.levels import ensure_stock_level
from partrun.storeroom.models import StockCount, StockCountEntry, StockCountStatus

COUNT_QUERY = (
    select(StockCount)
    .join(StockCount.store)
    .join(Store.site)
    .options(contains_eager(StockCount.store).contains_eager(Store.site), joinedload(StockCount.user))
)


def is_open_count(store: Store) -> ColumnElement[bool]:
    return (StockCount.store_id == store.id) & (StockCount.status == StockCountStatus.OPEN)


def list_open_counts(db_session: Session, store: Store, page: PageRequest) -> RowPage[StockCount]:
    statement = COUNT_QUERY.where(is_open_count(store))
    return paginate_rows(
        db_session, statement, sort_columns=[StockCount.created_at, StockCount.id], page=page, descending=True
    )


def get_visible_count(db_session: Session, *, count_id: UUID, user: User) -> StockCount:
    count = db_session.scalar(
        COUNT_QUERY.where(StockCount.id == count_id, is_in_scope(Site.business_unit_id, user))
    )
    if count is None:
        raise NotFoundError(f"count_id={count_id} not found")
    return count


def _lock_operable_count(db_session: Session, *, count_id: UUID, user: User) -> StockCount:
    count = get_visible_count(db_session, count_id=count_id, user=user)
    get_operable_store(db_session, store_id=count.store_id, user=user)
    db_session.refresh(count, ["status"], with_for_update={"key_share": True, "of": StockCount})
    return count


def _require_open_count(count: StockCount) -> None:
    if count.status != StockCountStatus.OPEN:
        raise StockCountClosedError(f"count_id={count.id} has status={count.status}", status=count.status)


def start_count(db_session: Session, request: StockCountRequest, *, user: User) -> StockCount:
    """Create the count with request.id, or return it when the request is a repeat."""
    store = get_operable_store(db_session, store_id=request.store_id, user=user)
    levels_in_range = select(StockLevel).where(
        StockLevel.store_id == store.id, is_in_bin_range(request.bin_from, request.bin_to)
    )
    if (request.bin_from or request.bin_to) and not db_session.scalar(select(levels_in_range.exists())):
        raise BinRangeEmptyError(
            f"No bin is between bin_from={request.bin_from!r} and bin_to={request.bin_to!r}"
        )

    db_session.execute(insert(StockCount).values(**dict(request), user_id=user.id).on_conflict_do_nothing())
    count = get_visible_count(db_session, count_id=request.id, user=user)
    if StockCountRequest.model_validate(count) != request:
        raise IdempotencyKeyReusedError(f"id={request.id} was used for another store or bin range")
    return count


def record_count_entry(
    db_session: Session, request: StockCountEntryRequest, *, count_id: UUID, user: User
) -> StockCount:
    """Store an item's counted quantity. The most recent observation wins, in any order of arrival."""
    count = _lock_operable_count(db_session, count_id=count_id, user=user)
    _require_open_count(count)
    key = ensure_stock_level(db_session, count.store, item_id=request.item_id, user=user)
    # Units found outside their bin are not the item's whole stock, so they must not replace it.
    other_bin = db_session.scalar(
        select(StockLevel.bin)
        .filter_by(**key._asdict())
        .where(~is_in_bin_range(count.bin_from, count.bin_to))
    )
    if other_bin:
        raise ItemOutsideBinRangeError(
            f"bin={other_bin!r} is outside the range of count_id={count.id}", bin=other_bin
        )

    counted_at = request.get_occurrence_time()
    observation = {"counted_qty": request.counted_qty, "counted_at": counted_at}
    db_session.execute(
        insert(StockCountEntry)
        .values(stock_count_id=count.id, item_id=request.item_id, **observation)
        .on_conflict_do_update(
            index_elements=[StockCountEntry.stock_count_id, StockCountEntry.item_id],
            set_=observation,
            where=StockCountEntry.counted_at <= counted_at,
        )
    )
    return count


def delete_count_entry(db_session: Session, *, count_id: UUID, item_id: UUID, user: User) -> None:
    _require_open_count(_lock_operable_count(db_session, count_id=count_id, user=user))
    if entry := db_session.get(StockCountEntry, (count_id, item_id)):
        db_session.delete(entry)


def post_count(db_session: Session, *, count_id: UUID, user: User) -> StockCount:
    """Apply the counted lines and leave the others unchanged. Posting a posted count changes nothing."""
    count = _lock_operable_count(db_session, count_id=count_id, user=user)
    if count.status == StockCountStatus.POSTED:
        return count
    _require_open_count(count)

    is_own_entry = StockCountEntry.stock_count_id == count.id
    item_ids = db_session.scalars(select(StockCountEntry.item_id).where(is_own_entry))
    levels = lock_stock_levels(db_session, [StockKey(item_id, count.store_id) for item_id in item_ids])
    differences = db_session.execute(
        select(
            StockCountEntry, build_count_difference(StockCountEntry.counted_qty, StockCountEntry.counted_at)
        )
        .join(StockLevel, StockLevel.item_id == StockCountEntry.item_id)
        .where(is_own_entry, StockLevel.store_id == count.store_id)
    ).all()
    for entry, qty_delta in differences:
        if qty_delta is not None:
            level = levels[StockKey(entry.item_id, count.store_id)]
            entry.movement = apply_count(
                db_session, level, qty_delta=qty_delta, user=user, counted_at=entry.counted_at
            )
    count.status = StockCountStatus.POSTED
    return count


def discard_count(db_session: Session, *, count_id: UUID, user: User) -> StockCount:
    count = _lock_operable_count(db_session, count_id=count_id, user=user)
    if count.status != StockCountStatus.DISCARDED:
        _require_open_count(count)
        count.status = StockCountStatus.DISCARDED
    return count


def post_spot_count(db_session: Session, request: SpotCountRequest, *, user: User) -> StockMovement | None:
    """Count and post one item. Return None when a more recent count supersedes the request."""
    store = get_operable_store(db_session, store_id=request.store_id, user=user)
    key = ensure_stock_level(db_session, store, item_id=request.item_id, user=user)
    level = lock_stock_levels(db_session, [key])[key]
    counted_at = request.get_occurrence_time()
    qty_delta = db_session.scalar(
        select(build_count_difference(request.counted_qty, counted_at)).where(
            StockLevel.item_id == key.item_id, StockLevel.store_id == key.store_id
        )
    )
    if qty_delta is None:
        return None
    return apply_count(db_session, level, qty_delta=qty_delta, user=user, counted_at=counted_at)
