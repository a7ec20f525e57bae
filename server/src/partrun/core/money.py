from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated

from pydantic import Field, PlainSerializer, StringConstraints, WithJsonSchema

TOTAL_PRECISION = Decimal("0.01")
UNIT_PRICE_PRECISION = Decimal("0.0001")


def round_total(amount: Decimal) -> Decimal:
    return amount.quantize(TOTAL_PRECISION, ROUND_HALF_UP)


def round_unit_price(amount: Decimal) -> Decimal:
    return amount.quantize(UNIT_PRICE_PRECISION, ROUND_HALF_UP)


def serialize_money(amount: Decimal) -> str:
    """Return `amount` with two decimals, or with up to four when they are significant. Zero has no sign."""
    return f"{round_unit_price(amount):z.4f}".removesuffix("0").removesuffix("0")


CurrencyCode = Annotated[str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{3}$")]

# An amount in a response.
Money = Annotated[Decimal, PlainSerializer(serialize_money, return_type=str, when_used="json")]

# A price or cost in a request, bounded to numeric(14, 4).
Price = Annotated[
    Decimal,
    Field(ge=0, max_digits=14, decimal_places=4),
    PlainSerializer(serialize_money, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,10}(\.[0-9]{1,4})?$"}),
]
