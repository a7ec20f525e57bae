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
UPC_E_PATTERN = re.compile(r"[01][0-9]{7}")


def create_label_code(item_id: UUID) -> str:
    """Return the content of a label's QR code, which stays valid when the SKU or the bin changes."""
    return f"{LABEL_CODE_PREFIX}{item_id}"


def _expand_upc_e(code: str) -> str:
    """Return the GTIN-12 of a UPC-E `code`, whose seventh digit says where zeros were suppressed."""
    number_system, digits, check_digit = code[0], code[1:7], code[7]
    last_digit = int(digits[5])
    if last_digit <= 2:
        expanded_digits = f"{digits[:2]}{last_digit}0000{digits[2:5]}"
    elif last_digit <= 4:
        expanded_digits = f"{digits[:last_digit]}00000{digits[last_digit:5]}"
    else:
        expanded_digits = f"{digits[:5]}0000{last_digit}"
    return f"{number_system}{expanded_digits}{check_digit}"


def _has_gtin(code: str) -> ColumnElement[bool]:
    # The lengths of a GTIN differ only in leading zeros. This is the expression of ix_items_currency_barcode.
    return func.ltrim(Item.barcode, literal_column("'0'")) == code.lstrip("0")


def _list_match_conditions(code: str) -> list[ColumnElement[bool]]:
    """List the interpretations of `code` in order of precedence."""
    if label_match := LABEL_CODE_PATTERN.fullmatch(code):
        return [Item.id == UUID(label_match[1])]
    matches_barcode = _has_gtin(code)
    if not GTIN_PATTERN.fullmatch(code):
        matches_barcode &= Item.barcode == code
    conditions = [func.lower(Item.sku) == func.lower(code), matches_barcode]
    if UPC_E_PATTERN.fullmatch(code):
        conditions.append(_has_gtin(_expand_upc_e(code)))
    return conditions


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
