"""Creation of order lines at the server's prices."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.catalog.items import get_orderable_items
from partrun.orders.errors import PriceChangedError
from partrun.orders.models import OrderLine
from partrun.orders.schemas import OrderLineRequest, PriceChange
from partrun.organization.models import Store, User
from partrun.stock.models import StockKey, StockLevel


def create_priced_lines(
    db_session: Session,
    line_requests: Sequence[OrderLineRequest],
    *,
    user: User,
    stores: Mapping[UUID, Store],
    levels: Mapping[StockKey, StockLevel],
) -> list[OrderLine]:
    items = get_orderable_items(
        db_session, item_ids={request.item_id for request in line_requests}, user=user
    )
    lines = []
    for ref_line_no, request in enumerate(line_requests, start=1):
        item = items[request.item_id]
        line = OrderLine(
            ref_line_no=ref_line_no,
            source=request.source,
            item_id=item.id,
            item=item,
            source_store_id=request.source_store_id,
            description=item.name,
            unit_of_measure=item.unit_of_measure,
            qty=request.qty,
        )
        if request.source_store_id:
            line.source_store = stores[request.source_store_id]
            line.pack_size = 1
            line.po_unit_price = levels[StockKey(item.id, request.source_store_id)].unit_cost
        else:
            line.supplier = item.supplier
            line.supplier_part_no = item.supplier_part_no
            line.pack_size = item.pack_size
            line.po_unit_price = item.pack_price
        lines.append(line)
    return lines


def require_unchanged_prices(lines: Sequence[OrderLine], line_requests: Sequence[OrderLineRequest]) -> None:
    changes = [
        PriceChange(line_index=line_index, po_unit_price=line.po_unit_price, pack_size=line.pack_size)
        for line_index, line in enumerate(lines)
        if line.po_unit_price != line_requests[line_index].po_unit_price
    ]
    if changes:
        line_indexes = [change.line_index for change in changes]
        raise PriceChangedError(
            f"poUnitPrice is not the current price at line_indexes={line_indexes}", lines=changes
        )
