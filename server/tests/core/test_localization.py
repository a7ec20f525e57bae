import json
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path

import pytest

import partrun
from partrun.core.localization import Localizer, MessageCatalog
from partrun.organization.models import BusinessUnit

ENGLISH_MESSAGE_FILES = sorted(Path(partrun.__file__).parent.glob("**/locales/en/*.json"))


def create_localizer(language, country):
    business_unit = BusinessUnit(country=country, time_zone="America/Toronto")
    return Localizer(MessageCatalog("partrun.core", "pdf"), language, business_unit)


@pytest.mark.parametrize(
    ("language", "country", "amount", "currency", "expected"),
    [
        ("en", "US", "1234.5000", "USD", "$1,234.50"),
        ("en", "US", "0.0350", "USD", "$0.035"),
        ("fr-CA", "CA", "27.83", "CAD", "27,83\xa0$"),
        ("es", "MX", "1234.50", "MXN", "$1,234.50"),
        ("fr-CA", "US", "27.83", "USD", "27,83\xa0$\xa0US"),
    ],
)
def test_money_is_formatted_for_language_and_country(language, country, amount, currency, expected):
    assert create_localizer(language, country).format_money(Decimal(amount), currency) == expected


def test_date_of_a_timestamp_uses_the_business_unit_time_zone():
    timestamp = datetime(2027, 1, 12, 4, 30, tzinfo=UTC)

    assert create_localizer("en", "US").format_date(timestamp) == "Jan 11, 2027"


@pytest.mark.parametrize("language", ["fr-CA", "es"])
@pytest.mark.parametrize("english_file", ENGLISH_MESSAGE_FILES, ids=lambda path: path.stem)
def test_translation_has_the_same_keys_as_english(english_file, language):
    translated_file = english_file.parents[1] / language / english_file.name

    assert json.loads(translated_file.read_bytes()).keys() == json.loads(english_file.read_bytes()).keys()
