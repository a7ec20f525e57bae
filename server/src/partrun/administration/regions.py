"""The countries, currencies and time zones that a business unit can have, from CLDR and tzdata."""

from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies
from pydantic import AfterValidator

from partrun.core.schemas import ApiModel
from partrun.organization.models import Language
from partrun.search.tokenizer import fold_text

TIME_ZONES = frozenset(available_timezones() - {"Factory", "localtime"})
# CLDR assigns zones such as Etc/UTC to the numeric territory 001 (World).
COUNTRY_BY_TIME_ZONE: dict[str, str] = {
    time_zone: territory
    for time_zone, territory in sorted(get_global("zone_territories").items())
    if time_zone in TIME_ZONES and territory.isalpha()
}
COUNTRIES = frozenset(COUNTRY_BY_TIME_ZONE.values())
CURRENCIES = frozenset(currency for country in COUNTRIES for currency in get_territory_currencies(country))


def require_member(allowed_values: frozenset[str], description: str) -> AfterValidator:
    def validate_value(value: str) -> str:
        if value not in allowed_values:
            raise ValueError(f"expected {description}")
        return value

    return AfterValidator(validate_value)


CountryCode = Annotated[str, require_member(COUNTRIES, "an ISO 3166-1 alpha-2 country code")]
CurrencyCode = Annotated[str, require_member(CURRENCIES, "a current ISO 4217 currency code")]
TimeZoneName = Annotated[str, require_member(TIME_ZONES, "an IANA time zone name")]


class CurrencyOption(ApiModel):
    code: str
    name: str


class CountryOption(ApiModel):
    code: str
    name: str
    currencies: list[str]
    time_zones: list[str]


class RegionOptions(ApiModel):
    countries: list[CountryOption]
    currencies: list[CurrencyOption]


@cache
def get_region_options(language: Language) -> RegionOptions:
    locale = Locale.parse(language, sep="-")
    countries = [
        CountryOption(
            code=code,
            name=locale.territories[code],
            currencies=get_territory_currencies(code),
            time_zones=[time_zone for time_zone, country in COUNTRY_BY_TIME_ZONE.items() if country == code],
        )
        for code in COUNTRIES
    ]
    currencies = [CurrencyOption(code=code, name=locale.currencies.get(code, code)) for code in CURRENCIES]
    return RegionOptions(
        countries=sorted(countries, key=lambda option: fold_text(option.name)),
        currencies=sorted(currencies, key=lambda option: fold_text(option.name)),
    )
