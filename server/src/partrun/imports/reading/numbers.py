"""Numbers written as text, with a decimal point or a decimal comma."""

import re
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from babel import Locale
from babel.numbers import list_currencies, parse_decimal

MAX_NUMBER_LENGTH = 28
CURRENCY_CODES = list_currencies()
# "$" alone names no currency.
CURRENCIES_BY_SYMBOL = {"€": "EUR", "£": "GBP", "US": "USD", "CA": "CAD", "C": "CAD", "MX": "MXN"}

AMOUNT_PATTERN = re.compile(r"(?P<sign>[-+]?)(?P<prefix>[A-Z€£$\s]*)(?P<number>.*?)(?P<suffix>[A-Z€£$\s]*)")
GROUP_SPACE_PATTERN = re.compile(r"(?<=\d)[\s'’](?=\d{3}\b)")
# Babel ignores the position of group separators, so these patterns decide which notations fit.
NOTATIONS = {
    ".": (Locale("en"), re.compile(r"-?(?=.*\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?((?<=\d)[eE][-+]?\d\d?)?")),
    ",": (Locale("es"), re.compile(r"-?(?=.*\d)(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?((?<=\d)[eE][-+]?\d\d?)?")),
}


class ParsedNumber(NamedTuple):
    # The value under each decimal separator that fits. It is empty when the text is not a number.
    values_by_separator: dict[str, Decimal]
    currency: str | None = None


@lru_cache(maxsize=10_000)
def parse_number(text: str) -> ParsedNumber:
    match = AMOUNT_PATTERN.fullmatch(text) if len(text) <= MAX_NUMBER_LENGTH else None
    if match is None:
        return ParsedNumber({})
    symbol = (match["prefix"] + match["suffix"]).replace("$", "").strip()
    currency = CURRENCIES_BY_SYMBOL.get(symbol, symbol)
    if currency and currency not in CURRENCY_CODES:
        return ParsedNumber({})

    number = match["sign"].lstrip("+") + GROUP_SPACE_PATTERN.sub("", match["number"])
    values_by_separator = {
        separator: parse_decimal(number, locale)
        for separator, (locale, pattern) in NOTATIONS.items()
        if pattern.fullmatch(number)
    }
    return ParsedNumber(values_by_separator, currency or None)
