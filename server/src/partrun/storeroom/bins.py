from sqlalchemy import ColumnElement, true

from partrun.stock.models import StockLevel

# U+FFFF has the highest weight in the bin collation, so it follows every continuation of a prefix.
PREFIX_UPPER_BOUND = "\uffff"


def is_in_bin_range(bin_from: str, bin_to: str) -> ColumnElement[bool]:
    """Match the levels between two inclusive bounds, ignoring case. An empty bound is unbounded."""
    condition: ColumnElement[bool] = true()
    if bin_from:
        # The collation sorts lowercase before uppercase.
        condition &= StockLevel.bin >= bin_from.lower()
    if bin_to:
        condition &= (StockLevel.bin != "") & (StockLevel.bin <= bin_to + PREFIX_UPPER_BOUND)
    return condition
