"""The source from which a user can order a saved line today."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from math import ceil
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.core.models import ColumnRow
from partrun.favorites.schemas import SavedLine, UnavailableReason
from partrun.orders.schemas import OrderLineRequest
from partrun.organization.models import User
from partrun.punchout.matching import find_matching_items, get_visible_quotes
from partrun.punchout.models import PunchoutLine
from partrun.stock.models import StockKey, StockLevel
from partrun.stock.schemas import LineSource
from partrun.stock.sourcing import SOURCE_LEVEL_QUERY

LineReference = SavedLine | OrderLineRequest

CATALOG_ITEM_QUERY = select(Item).where(
    Item.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))), Item.currency == bindparam("currency")
)
SAVED_LEVEL_QUERY = SOURCE_LEVEL_QUERY.where(
    StockLevel.item_id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
    StockLevel.store_id == any_(bindparam("store_ids", type_=ARRAY(Uuid))),
)


@dataclass(frozen=True)
class ItemOffer:
    """qty units from `level`, or qty packs from the catalog when `level` is None."""

    item: Item
    level: ColumnRow | None
    qty: int

    @property
    def line_total(self) -> Decimal:
        unit_price: Decimal = self.level.unit_cost if self.level else self.item.pack_price
        return self.qty * unit_price

    @property
    def unavailable_reason(self) -> UnavailableReason | None:
        return UnavailableReason.ARCHIVED if self.item.archived else None


@dataclass(frozen=True)
class QuoteOffer:
    """qty at the price of `quote`. `item` is the catalog item that the quote matches."""

    quote: PunchoutLine
    item: Item | None
    qty: int

    @property
    def line_total(self) -> Decimal:
        return self.qty * self.quote.unit_price

    @property
    def unavailable_reason(self) -> UnavailableReason | None:
        return None if self.quote.session.supplier.active else UnavailableReason.SUPPLIER_INACTIVE


Offer = ItemOffer | QuoteOffer


@dataclass(frozen=True)
class PriceList:
    """The current items, stock levels and quotes behind a set of lines, as one user may order them."""

    items: Mapping[UUID, Item]
    levels: Mapping[StockKey, ColumnRow]
    quotes: Mapping[UUID, PunchoutLine]
    items_by_quote_id: Mapping[UUID, Item]

    def find_offer(self, line: LineReference) -> Offer | None:
        """Return None when the line's item or quote is not visible to the user.

        A replaced quote is dropped, so that a reorder does not report its saving again.
        """
        if line.source == LineSource.PUNCHOUT:
            quote = self.quotes.get(line.punchout_line_id) if line.punchout_line_id else None
            return QuoteOffer(quote, self.items_by_quote_id.get(quote.id), line.qty) if quote else None

        item = self.items.get(line.item_id) if line.item_id else None
        if item is None:
            return None
        if line.source_store_id is None:
            return ItemOffer(item, None, line.qty)
        if level := self.levels.get(StockKey(item.id, line.source_store_id)):
            return ItemOffer(item, level, line.qty)
        return ItemOffer(item, None, ceil(line.qty / item.pack_size))


def load_price_list(db_session: Session, lines: Sequence[LineReference], user: User) -> PriceList:
    currency = user.business_unit.currency
    quote_ids = {line.punchout_line_id for line in lines if line.punchout_line_id}
    quotes = get_visible_quotes(db_session, line_ids=quote_ids, user=user)
    matches = find_matching_items(db_session, quotes.values(), currency=currency)

    item_ids = {line.item_id for line in lines if line.item_id}
    items = db_session.scalars(CATALOG_ITEM_QUERY, {"item_ids": list(item_ids), "currency": currency}).all()

    inventory_lines = [line for line in lines if line.source == LineSource.INVENTORY]
    level_parameters = {
        "item_ids": list({line.item_id for line in inventory_lines}),
        "store_ids": list({line.source_store_id for line in inventory_lines}),
        "business_unit_id": user.business_unit_id,
    }
    levels = db_session.execute(SAVED_LEVEL_QUERY, level_parameters)
    return PriceList(
        items={item.id: item for item in items},
        levels={StockKey(level.item_id, level.store_id): level for level in levels},
        quotes=quotes,
        items_by_quote_id={quote_id: items[0] for quote_id, items in matches.items() if items},
    )
