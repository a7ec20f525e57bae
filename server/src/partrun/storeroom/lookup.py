"""Resolution of a scanned or typed code to an item."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column
from sqlalchemy.orm import Session

from partrun.catalog.items import ITEM_QUERY
from partrun.catalog.models import Item
from partrun.storeroom.errors import ItemCodeAmbiguousError, ItemCodeUnknownError

LABEL_CODE_PREFIX = "partrun://items/"
LABEL_CODE_PATTERN = re.compile(
    re.escape(LABEL_CODE_PREFIX) + r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})", re.IGNORECASE
)
GTIN_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")


def create_label_code(item_id: UUID) -> str:
    """Return the content of a label's QR code, which stays valid when the SKU or the bin changes."""
    return f"{LABEL_CODE_PREFIX}{item_id}"


def _list_match_conditions(code: str) -> list[ColumnElement[bool]]:
    """List the interpretations of `code` in order of precedence."""
    if label_match := LABEL_CODE_PATTERN.fullmatch(code):
        return [Item.id == UUID(label_match[1])]
    # The lengths of a GTIN differ only in leading zeros. This is the expression of ix_items_currency_barcode.
    matches_barcode = func.ltrim(Item.barcode, literal_column("'0'")) == code.lstrip("0")
    if not GTIN_PATTERN.fullmatch(code):
        matches_barcode &= Item.barcode == code
    return [func.lower(Item.sku) == func.lower(code), matches_barcode]


def find_items_by_code(db_session: Session, *, code: str, currency: str) -> list[Item]:
    """Return at most two matches. An archived item matches only when no other item does."""
    for condition in _list_match_conditions(code):
        statement = ITEM_QUERY.where(Item.currency == currency, condition).order_by(Item.archived, Item.sku)
        if items := db_session.scalars(statement.limit(2)).all():
            return [item for item in items if item.archived == items[0].archived]
    return []


def look_up_item(db_session: Session, *, code: str, currency: str) -> Item:
    items = find_items_by_code(db_session, code=code, currency=currency)
    if not items:
        raise ItemCodeUnknownError(f"code={code!r} matches no item in the {currency} catalog", item_code=code)
    if len(items) > 1:
        skus = ", ".join(item.sku for item in items)
        raise ItemCodeAmbiguousError(f"code={code!r} is the barcode of several items: {skus}", skus=skus)
    return items[0]
