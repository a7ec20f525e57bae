"""Creation of order lines at the server's prices."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.catalog.items import get_orderable_items
from partrun.catalog.models import Item
from partrun.core.errors import NotFoundError
from partrun.core.money import round_unit_price
from partrun.orders.errors import PriceChangedError
from partrun.orders.models import OrderLine
from partrun.orders.schemas import OrderLineRequest, PriceChange
from partrun.organization.models import Store, User
from partrun.punchout.errors import SupplierInactiveError
from partrun.punchout.matching import find_matching_items, get_visible_quotes
from partrun.punchout.models import LineProblem, PunchoutLine
from partrun.stock.models import StockKey, StockLevel
from partrun.stock.schemas import LineSource


def _price_from_item(line: OrderLine, item: Item, levels: Mapping[StockKey, StockLevel]) -> None:
    line.item, line.item_id = item, item.id
    line.description = item.name
    line.unit_of_measure = item.unit_of_measure
    if line.source_store_id:
        line.pack_size = 1
        line.po_unit_price = levels[StockKey(item.id, line.source_store_id)].unit_cost
    else:
        line.supplier = item.supplier
        line.supplier_part_no = item.supplier_part_no
        line.pack_size = item.pack_size
        line.po_unit_price = item.pack_price


def _price_from_quote(line: OrderLine, quote: PunchoutLine, matched_items: Sequence[Item]) -> None:
    supplier = quote.session.supplier
    if not supplier.active:
        raise SupplierInactiveError(f"supplier_id={supplier.id} is inactive", name=supplier.name)
    item = matched_items[0] if matched_items else None
    line.item, line.item_id = item, item.id if item else None
    line.description = quote.display_name
    line.unit_of_measure = item.unit_of_measure if item else quote.unit_of_measure
    line.pack_size = item.pack_size if item else 1
    line.po_unit_price = quote.unit_price
    line.supplier = supplier
    line.supplier_part_no = quote.supplier_part_no
    line.punchout_line = quote
    line.quoted_at = quote.session.returned_at


def record_replaced_quote(line: OrderLine, quote: PunchoutLine, matched_items: Sequence[Item]) -> None:
    """Record the quote's price for the line's unit. A quote for another item is no saving, so is omitted."""
    if line.item and line.item in matched_items:
        line.punchout_line = quote
        line.replaced_unit_price = round_unit_price(quote.unit_price * line.pack_size / line.item.pack_size)


def _get_orderable_quotes(db_session: Session, line_ids: set[UUID], user: User) -> dict[UUID, PunchoutLine]:
    quotes = get_visible_quotes(db_session, line_ids=line_ids, user=user)
    for line_id in line_ids:
        if line_id not in quotes or quotes[line_id].problem == LineProblem.UNIDENTIFIED:
            raise NotFoundError(f"punchout_line_id={line_id} is not an orderable quote")
    return quotes


def create_priced_lines(
    db_session: Session,
    line_requests: Sequence[OrderLineRequest],
    *,
    user: User,
    stores: Mapping[UUID, Store],
    levels: Mapping[StockKey, StockLevel],
) -> list[OrderLine]:
    item_ids = {request.item_id for request in line_requests if request.item_id}
    items = get_orderable_items(db_session, item_ids=item_ids, user=user)
    quote_ids = {request.punchout_line_id for request in line_requests if request.punchout_line_id}
    quotes = _get_orderable_quotes(db_session, quote_ids, user)
    matches = find_matching_items(db_session, quotes.values(), currency=user.business_unit.currency)

    lines = []
    for ref_line_no, request in enumerate(line_requests, start=1):
        line = OrderLine(
            ref_line_no=ref_line_no,
            source=request.source,
            source_store_id=request.source_store_id,
            source_store=stores[request.source_store_id] if request.source_store_id else None,
            qty=request.qty,
            # Lines with the same set of attributes share one INSERT.
            qty_reserved=0,
            shipments=[],
        )
        if request.item_id:
            _price_from_item(line, items[request.item_id], levels)
        if quote_id := request.punchout_line_id:
            if request.source == LineSource.PUNCHOUT:
                _price_from_quote(line, quotes[quote_id], matches[quote_id])
            else:
                record_replaced_quote(line, quotes[quote_id], matches[quote_id])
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
