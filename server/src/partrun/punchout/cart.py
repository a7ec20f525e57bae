"""The cart type that the cXML and OCI adapters both produce."""

import re
from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated

from pydantic import Field, PlainSerializer, ValidationError

from partrun.core.money import Money, Price, round_unit_price
from partrun.core.schemas import ApiModel
from partrun.punchout.errors import CartTooLargeError, MalformedDocumentError

MAX_DOCUMENT_BYTES = 2 * 1024 * 1024
MAX_CART_LINE_COUNT = 200
DEFAULT_UNIT_CODE = "EA"

DECIMAL_PATTERN = re.compile(r"0*[0-9]{1,10}(\.[0-9]{0,20})?|\.[0-9]{1,20}")
MAX_NUMBER_LENGTH = 40
MAX_UNIT_PRICE = Decimal(10**9)
LEAD_TIME_PATTERN = re.compile(r"0{0,5}([0-9]{1,3})([.,]0*)?")

FormFields = Sequence[tuple[str, str]]
Code = Annotated[str, Field(max_length=255)]


def _serialize_quantity(qty: Decimal) -> int | float:
    return int(qty) if qty == int(qty) else float(qty)


# A quantity as the supplier sent it, which can be zero or fractional.
QuotedQuantity = Annotated[Decimal, PlainSerializer(_serialize_quantity, when_used="json")]


class SupplierCartLine(ApiModel):
    """literal_price is the document's value. unit_price buys one unit_of_measure, after the price basis."""

    supplier_part_no: Code | None
    qty: QuotedQuantity
    unit_price: Price
    literal_price: Money
    currency: Code | None
    unit_of_measure: Code
    name: str
    description: str
    auxiliary_id: str | None
    buyer_part_no: Code | None
    manufacturer_part_no: Code | None
    classification_domain: Code | None
    classification: Code | None
    lead_time_days: int | None


class SupplierCart(ApiModel):
    buyer_cookie: str | None
    lines: list[SupplierCartLine]


def create_cart_line(*, unit_price: Decimal, **values: object) -> SupplierCartLine:
    if unit_price >= MAX_UNIT_PRICE:
        raise MalformedDocumentError(f"unit_price={unit_price} is not below {MAX_UNIT_PRICE}")
    try:
        return SupplierCartLine.model_validate(values | {"unit_price": round_unit_price(unit_price)})
    except ValidationError as error:
        detail = error.errors()[0]
        raise MalformedDocumentError(f"{detail['loc'][0]}: {detail['msg']}") from None


def require_byte_count(byte_count: int) -> None:
    if byte_count > MAX_DOCUMENT_BYTES:
        raise CartTooLargeError(f"The cart exceeds max_bytes={MAX_DOCUMENT_BYTES}")


def require_line_count(line_count: int) -> None:
    if line_count > MAX_CART_LINE_COUNT:
        raise CartTooLargeError(f"line_count={line_count} exceeds max_line_count={MAX_CART_LINE_COUNT}")


def normalize_text(text: str) -> str:
    """Collapse whitespace, and replace NUL, which PostgreSQL cannot store."""
    return " ".join(text.replace("\x00", " ").split())


def parse_decimal(text: str, *, field_name: str) -> Decimal:
    number = text.strip()
    if len(number) > MAX_NUMBER_LENGTH or not DECIMAL_PATTERN.fullmatch(number):
        raise MalformedDocumentError(
            f"{field_name}={number[:MAX_NUMBER_LENGTH]!r} is not a non-negative number such as 1234.50"
        )
    return Decimal(number)


def parse_positive_decimal(text: str, *, field_name: str) -> Decimal:
    number = parse_decimal(text, field_name=field_name)
    if number == 0:
        raise MalformedDocumentError(f"{field_name} must be greater than 0")
    return number


def parse_lead_time(text: str) -> int | None:
    """Return whole days. The value is advisory, so free text such as "2-3 weeks" gives None."""
    match = LEAD_TIME_PATTERN.fullmatch(text)
    return int(match[1]) if match else None
