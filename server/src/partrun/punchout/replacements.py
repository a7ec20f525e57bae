"""The ways to fill one supplier line. No database access."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from partrun.core.schemas import MAX_QTY
from partrun.punchout.models import PunchoutLine
from partrun.punchout.priced_lines import build_item_line, build_quote_line
from partrun.punchout.schemas import PricedLine, ReviewOption, ReviewOptionKind
from partrun.stock.schemas import SourcedItem


def _build_option(kind: ReviewOptionKind, lines: list[PricedLine], quote: PunchoutLine) -> ReviewOption:
    total = sum((line.line_total for line in lines), Decimal(0))
    return ReviewOption(kind=kind, lines=lines, total=total, amount_saved=quote.line_total - total)


def _build_candidates(quote: PunchoutLine, item: SourcedItem) -> list[ReviewOption]:
    """Return an option for the catalog, and for each store that covers the whole quantity."""
    pack_count = int(quote.qty)
    unit_count = pack_count * item.pack_size
    candidates = []
    for source in item.sources:
        if source.stock is None:
            kind, qty = ReviewOptionKind.CATALOG, pack_count
        elif unit_count <= min(source.stock.available_qty, MAX_QTY):
            kind, qty = ReviewOptionKind.INVENTORY, unit_count
        else:
            continue
        line = build_item_line(item, source, qty, replaced_quote_id=quote.id)
        candidates.append(_build_option(kind, [line], quote))
    return candidates


def _build_split(quote: PunchoutLine, item: SourcedItem) -> ReviewOption | None:
    """Take as many whole packs as the site's stores cover, and buy the rest at the lower price."""
    stock_sources = [
        (source, min(source.stock.available_qty, MAX_QTY)) for source in item.sources if source.stock
    ]
    stock_pack_count = min(int(quote.qty), sum(qty for _, qty in stock_sources) // item.pack_size)
    if stock_pack_count == 0:
        return None

    lines = []
    remaining_unit_count = stock_pack_count * item.pack_size
    for source, available_qty in stock_sources:
        if qty := min(available_qty, remaining_unit_count):
            lines.append(build_item_line(item, source, qty, replaced_quote_id=quote.id))
            remaining_unit_count -= qty

    if purchased_pack_count := int(quote.qty) - stock_pack_count:
        catalog_line = build_item_line(
            item, item.sources[-1], purchased_pack_count, replaced_quote_id=quote.id
        )
        supplier_line = build_quote_line(quote, item, purchased_pack_count)
        lines.append(min(catalog_line, supplier_line, key=lambda line: line.line_total))
    return _build_option(ReviewOptionKind.SPLIT, lines, quote)


def build_review_options(
    quote: PunchoutLine, items: Sequence[SourcedItem], home_store_id: UUID | None
) -> list[ReviewOption]:
    """Return the candidates of all matched `items` in order, then a split, then the supplier line."""
    if quote.problem:
        return []
    options = sorted(
        (candidate for item in items for candidate in _build_candidates(quote, item)),
        key=lambda option: (
            option.kind != ReviewOptionKind.INVENTORY,
            option.total,
            option.lines[0].source_store_id != home_store_id,
        ),
    )
    if not any(option.kind == ReviewOptionKind.INVENTORY for option in options):
        options.extend(split for item in items if (split := _build_split(quote, item)))
    supplier_line = build_quote_line(quote, items[0] if items else None, int(quote.qty))
    return [*options, _build_option(ReviewOptionKind.SUPPLIER, [supplier_line], quote)]
