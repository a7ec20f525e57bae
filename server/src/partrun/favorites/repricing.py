"""Conversion of saved lines to cart lines at the current prices."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from math import ceil
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.core.money import round_total
from partrun.favorites.schemas import (
    LineChange,
    ReorderLine,
    ReorderResponse,
    SavedLine,
    UnavailableLine,
    UnavailableReason,
)
from partrun.orders.schemas import OrderLineRequest
from partrun.organization.models import User
from partrun.organization.stores import is_orderable_store
from partrun.punchout.matching import find_matching_items, get_visible_quotes
from partrun.punchout.models import PunchoutLine
from partrun.punchout.priced_lines import build_item_line, build_quote_line
from partrun.punchout.schemas import PricedLine
from partrun.stock.levels import STOCK_LEVEL_QUERY
from partrun.stock.models import StockKey, StockLevel
from partrun.stock.schemas import LineSource, SourcedItem
from partrun.stock.sourcing import attach_sources, create_inventory_source

LineReference = SavedLine | OrderLineRequest


@dataclass(frozen=True)
class PriceList:
    """The current items, stock levels and quotes behind a set of lines, as one user may order them."""

    currency: str
    items: Mapping[UUID, SourcedItem]
    levels: Mapping[StockKey, StockLevel]
    quotes: Mapping[UUID, PunchoutLine]
    items_by_quote_id: Mapping[UUID, SourcedItem]


def load_price_list(db_session: Session, lines: Sequence[LineReference], user: User) -> PriceList:
    currency = user.business_unit.currency
    quote_ids = {line.punchout_line_id for line in lines if line.punchout_line_id}
    quotes = get_visible_quotes(db_session, line_ids=quote_ids, user=user)
    matches = find_matching_items(db_session, quotes.values(), currency=currency)
    matched_item_ids = {quote_id: items[0].id for quote_id, items in matches.items() if items}

    item_ids = {line.item_id for line in lines if line.item_id} | set(matched_item_ids.values())
    item_rows = db_session.scalars(select(Item).where(Item.id.in_(item_ids), Item.currency == currency)).all()
    items = {item.id: item for item in attach_sources(db_session, item_rows, user=user)}
    levels = db_session.scalars(
        STOCK_LEVEL_QUERY.where(
            StockLevel.item_id.in_(item_ids),
            StockLevel.store_id.in_({line.source_store_id for line in lines if line.source_store_id}),
            is_orderable_store(user),
        )
    )
    return PriceList(
        currency=currency,
        items=items,
        levels={level.key: level for level in levels},
        quotes=quotes,
        items_by_quote_id={quote_id: items[item_id] for quote_id, item_id in matched_item_ids.items()},
    )


def price_line(line: LineReference, prices: PriceList) -> PricedLine | None:
    """Return the line at its current price, or None when its item or quote is not visible to the user.

    A replaced quote is dropped, so that a reorder does not report its saving again.
    """
    if line.source == LineSource.PUNCHOUT:
        quote = prices.quotes.get(line.punchout_line_id) if line.punchout_line_id else None
        return build_quote_line(quote, prices.items_by_quote_id.get(quote.id), line.qty) if quote else None

    item = prices.items.get(line.item_id) if line.item_id else None
    if item is None:
        return None
    catalog_source = item.sources[-1]
    if line.source_store_id is None:
        return build_item_line(item, catalog_source, line.qty)
    if level := prices.levels.get(StockKey(item.id, line.source_store_id)):
        return build_item_line(item, create_inventory_source(level), line.qty)
    return build_item_line(item, catalog_source, ceil(line.qty / item.pack_size))


def _get_unavailable_reason(line: PricedLine, prices: PriceList) -> UnavailableReason | None:
    if line.punchout_line_id:
        is_active = prices.quotes[line.punchout_line_id].session.supplier.active
        return None if is_active else UnavailableReason.SUPPLIER_INACTIVE
    return UnavailableReason.ARCHIVED if line.item_id and prices.items[line.item_id].archived else None


def _list_changes(saved_line: SavedLine, line: PricedLine) -> list[LineChange]:
    if line.source != saved_line.source:
        return [LineChange.SOURCE]
    changes = []
    if line.po_unit_price != saved_line.po_unit_price:
        changes.append(LineChange.PRICE)
    if line.pack_size != saved_line.pack_size:
        changes.append(LineChange.PACK_SIZE)
    if line.stock and line.stock.available_qty < line.qty:
        changes.append(LineChange.INSUFFICIENT_STOCK)
    return changes


def _reprice_line(saved_line: SavedLine, prices: PriceList) -> ReorderLine | UnavailableReason:
    line = price_line(saved_line, prices)
    if line is None:
        return UnavailableReason.NOT_IN_CATALOG
    return _get_unavailable_reason(line, prices) or ReorderLine(
        **dict(line),
        item=prices.items[line.item_id] if line.item_id else None,
        previous_unit_price=saved_line.po_unit_price,
        changes=_list_changes(saved_line, line),
    )


def build_reorder(saved_lines: Sequence[SavedLine], prices: PriceList) -> ReorderResponse:
    lines, unavailable_lines = [], []
    for saved_line in saved_lines:
        result = _reprice_line(saved_line, prices)
        if isinstance(result, ReorderLine):
            lines.append(result)
        else:
            unavailable_lines.append(
                UnavailableLine(description=saved_line.description, qty=saved_line.qty, reason=result)
            )
    total = round_total(sum((line.line_total for line in lines), Decimal(0)))
    return ReorderResponse(
        lines=lines, unavailable_lines=unavailable_lines, total=total, currency=prices.currency
    )


def reprice_lines(db_session: Session, saved_lines: Sequence[SavedLine], user: User) -> ReorderResponse:
    return build_reorder(saved_lines, load_price_list(db_session, saved_lines, user))
