"""Translation and formatting of the text in emails and documents."""

import json
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Protocol
from zoneinfo import ZoneInfo

from babel import Locale, dates, localedata, numbers

from partrun.core.money import round_unit_price


class Region(Protocol):
    """The attributes of a business unit that formatting depends on."""

    @property
    def country(self) -> str: ...

    @property
    def time_zone(self) -> str: ...


@dataclass(frozen=True)
class MessageCatalog:
    """The files `locales/<language>/<name>.json` in `package`, each a flat object of format strings."""

    package: str
    name: str


@cache
def load_messages(catalog: MessageCatalog, language: str) -> dict[str, str]:
    message_file = files(catalog.package) / "locales" / language / f"{catalog.name}.json"
    messages: dict[str, str] = json.loads(message_file.read_bytes())
    return messages


@cache
def get_locale(language: str, country: str) -> Locale:
    """Combine `language` with `country`, or use `language` alone when CLDR lacks the combination."""
    identifier = f"{language.partition('-')[0]}_{country}"
    return Locale.parse(identifier if localedata.exists(identifier) else language.replace("-", "_"))


@dataclass(frozen=True)
class Localizer:
    catalog: MessageCatalog
    language: str
    region: Region

    @property
    def locale(self) -> Locale:
        return get_locale(self.language, self.region.country)

    def translate(self, key: str, /, **values: object) -> str:
        return load_messages(self.catalog, self.language)[key].format_map(values)

    def translate_plural(self, key: str, count: int, /, **values: object) -> str:
        """Translate `<key>_one` or `<key>_other`, with the formatted `count` as `{count}`."""
        plural_form = "one" if self.locale.plural_form(count) == "one" else "other"
        return self.translate(f"{key}_{plural_form}", count=self.format_number(count), **values)

    def format_money(self, amount: Decimal, currency: str) -> str:
        """Format `amount` with the currency's decimals, or with up to four when they are significant."""
        return numbers.format_currency(
            round_unit_price(amount), currency, locale=self.locale, decimal_quantization=False
        )

    def format_number(self, number: Decimal | float) -> str:
        return numbers.format_decimal(number, locale=self.locale)

    def format_percent(self, ratio: Decimal | float) -> str:
        return numbers.format_percent(ratio, locale=self.locale)

    def format_date(self, value: date) -> str:
        """Format a date, or the date of a timestamp in the region's time zone."""
        if isinstance(value, datetime):
            value = value.astimezone(ZoneInfo(self.region.time_zone)).date()
        return dates.format_date(value, locale=self.locale)

    def format_month(self, value: date) -> str:
        return dates.format_skeleton("yMMMM", value, locale=self.locale)
