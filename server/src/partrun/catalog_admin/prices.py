from decimal import Decimal
from typing import NamedTuple

from partrun.catalog_admin.errors import PackPriceRequiredError
from partrun.core.models import JsonObject
from partrun.core.money import round_unit_price


class ItemPrices(NamedTuple):
    pack_size: int
    pack_price: Decimal
    unit_price: Decimal


def resolve_prices(values: JsonObject, current_prices: ItemPrices | None = None) -> ItemPrices:
    """Return the prices that result from the pack_size, pack_price and unit_price given in `values`."""
    pack_size = values.get("pack_size", current_prices.pack_size if current_prices else 1)
    pack_price, unit_price = values.get("pack_price"), values.get("unit_price")

    if pack_size == 1 and unit_price is not None:
        return ItemPrices(pack_size, unit_price, unit_price)
    if pack_price is not None:
        return ItemPrices(pack_size, pack_price, round_unit_price(pack_price / pack_size))
    if (
        current_prices
        and pack_size == current_prices.pack_size
        and unit_price in (None, current_prices.unit_price)
    ):
        return current_prices
    raise PackPriceRequiredError(f"pack_size={pack_size} requires pack_price", pack_size=pack_size)
