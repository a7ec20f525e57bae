"""Conversion of saved lines to cart lines at the current prices."""

from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.core.money import round_total
from partrun.favorites.price_list import Offer, PriceList, QuoteOffer, load_price_list
from partrun.favorites.schemas import (
    LineChange,
    ReorderLine,
    ReorderResponse,
    SavedLine,
    UnavailableLine,
    UnavailableReason,
)
from partrun.organization.models import User
from partrun.punchout.priced_lines import build_item_line, build_quote_line
from partrun.punchout.schemas import PricedLine
from partrun.stock.schemas import SourcedItem
from partrun.stock.sourcing import attach_sources, create_inventory_source


def sum_line_totals(lines: Iterable[Offer | PricedLine]) -> Decimal:
    return round_total(sum((line.line_total for line in lines), Decimal(0)))


def load_sourced_items(db_session: Session, prices: PriceList, user: User) -> dict[UUID, SourcedItem]:
    items = list({*prices.items.values(), *prices.items_by_quote_id.values()})
    return {item.id: item for item in attach_sources(db_session, items, user=user)}


def build_priced_line(offer: Offer, items: Mapping[UUID, SourcedItem]) -> PricedLine:
    if isinstance(offer, QuoteOffer):
        return build_quote_line(offer.quote, items[offer.item.id] if offer.item else None, offer.qty)
    item = items[offer.item.id]
    catalog_source = item.sources[-1]
    source = create_inventory_source(offer.level) if offer.level else catalog_source
    return build_item_line(item, source, offer.qty)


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


def _reprice_line(
    saved_line: SavedLine, prices: PriceList, items: Mapping[UUID, SourcedItem]
) -> ReorderLine | UnavailableReason:
    offer = prices.find_offer(saved_line)
    if offer is None:
        return UnavailableReason.NOT_IN_CATALOG
    if offer.unavailable_reason:
        return offer.unavailable_reason
    line = build_priced_line(offer, items)
    return ReorderLine(
        **dict(line),
        item=items[line.item_id] if line.item_id else None,
        previous_unit_price=saved_line.po_unit_price,
        changes=_list_changes(saved_line, line),
    )


def reprice_lines(db_session: Session, saved_lines: Sequence[SavedLine], user: User) -> ReorderResponse:
    prices = load_price_list(db_session, saved_lines, user)
    items = load_sourced_items(db_session, prices, user)
    lines, unavailable_lines = [], []
    for saved_line in saved_lines:
        result = _reprice_line(saved_line, prices, items)
        if isinstance(result, ReorderLine):
            lines.append(result)
        else:
            unavailable_lines.append(
                UnavailableLine(description=saved_line.description, qty=saved_line.qty, reason=result)
            )
    return ReorderResponse(
        lines=lines,
        unavailable_lines=unavailable_lines,
        total=sum_line_totals(lines),
        currency=user.business_unit.currency,
    )
