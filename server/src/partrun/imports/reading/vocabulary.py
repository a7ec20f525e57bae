"""Lookup of headers and choice values in vocabulary.toml."""

import re
import tomllib
import unicodedata
from functools import cache
from importlib.resources import files
from typing import NamedTuple

from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField, ImportKind
from partrun.organization.models import Language

VOCABULARY = tomllib.loads(files("partrun.imports.reading").joinpath("vocabulary.toml").read_text("utf-8"))
LABEL_LANGUAGES = (Language.ENGLISH, Language.CANADIAN_FRENCH, Language.SPANISH)
# Matches the suffix of a header such as "Price (USD)".
HEADER_CURRENCY_PATTERN = re.compile(r"[(\[ ](USD|CAD|MXN|EUR|GBP)[)\]]?$", re.IGNORECASE)


class HeaderMatch(NamedTuple):
    field: ImportField
    # The header's index in the field's list. A lower rank is a better match.
    rank: int


def normalize_term(text: str) -> str:
    """Reduce `text` to lowercase letters and digits, with each number sign spelled "no"."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(filter(str.isalnum, decomposed_text.replace("#", "no").replace("n°", "no")))


def get_field_label(field: ImportField, language: Language) -> str:
    return str(VOCABULARY["headers"][field][LABEL_LANGUAGES.index(language)])


@cache
def _get_header_matches(kind: ImportKind) -> dict[str, HeaderMatch]:
    matches: dict[str, HeaderMatch] = {}
    for field in IMPORT_FORMATS[kind].field_types:
        for rank, header in enumerate(VOCABULARY["headers"][field]):
            matches.setdefault(normalize_term(header), HeaderMatch(field, rank))
    return matches


def match_header(kind: ImportKind, header: str) -> HeaderMatch | None:
    return _get_header_matches(kind).get(normalize_term(HEADER_CURRENCY_PATTERN.sub("", header)))


def get_choices(field: ImportField) -> dict[str, str]:
    """Return the field's values by normalized spelling. It is empty for a field without fixed choices."""
    spellings_by_value = VOCABULARY["choices"].get(field, {})
    return {
        normalize_term(spelling): value
        for value, spellings in spellings_by_value.items()
        for spelling in spellings
    }
