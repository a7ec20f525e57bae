from uuid import UUID

from partrun.catalog.schemas import ItemSummary, SupplierSummary
from partrun.punchout.models import PunchoutLine
from partrun.punchout.schemas import PricedLine
from partrun.stock.schemas import LineSource, SourceOption


def build_item_line(
    item: ItemSummary, source: SourceOption, qty: int, *, replaced_quote_id: UUID | None = None
) -> PricedLine:
    return PricedLine(
        **dict(source),
        item_id=item.id,
        source_store_id=source.stock.store.id if source.stock else None,
        punchout_line_id=replaced_quote_id,
        qty=qty,
        description=item.name,
        thumbnail_url=item.thumbnail_url,
        unit_of_measure=item.unit_of_measure,
        lead_time_days=None if source.stock else item.lead_time_days,
    )


def build_quote_line(quote: PunchoutLine, item: ItemSummary | None, qty: int) -> PricedLine:
    """Build a line at the quoted price. With a matched `item`, it counts that item's supplier packs."""
    return PricedLine(
        source=LineSource.PUNCHOUT,
        po_unit_price=quote.unit_price,
        pack_size=item.pack_size if item else 1,
        stock=None,
        item_id=item.id if item else None,
        source_store_id=None,
        punchout_line_id=quote.id,
        qty=qty,
        description=quote.display_name,
        thumbnail_url=item.thumbnail_url if item else None,
        unit_of_measure=item.unit_of_measure if item else quote.unit_of_measure,
        lead_time_days=quote.lead_time_days,
        supplier=SupplierSummary.model_validate(quote.session.supplier),
        supplier_part_no=quote.supplier_part_no,
        quoted_at=quote.session.returned_at,
    )
