"""The lexemes stored for an item. A marker character tells which kind of match a lexeme serves."""

import re
from collections.abc import Iterable
from functools import lru_cache

from partrun.search.tokenizer import UNIT_SPELLINGS, normalize_part_number, split_compounds

PART_NUMBER_MARKER = "#"
NAME_WORD_MARKER = "="
NAME_PREFIX_MARKER = "^"
MANUFACTURER_PREFIX_MARKER = "~"
# A whole word of any field has no marker.
WORD_MARKER = ""

MIN_MANUFACTURER_PREFIX_LENGTH = 3
NUMBER_WITH_UNIT = re.compile(rf"((\d[\d./+x]*)(?:{'|'.join(UNIT_SPELLINGS)}))(?:ac|dc)?")


@lru_cache(maxsize=1024)
def _extract_words(text: str) -> frozenset[str]:
    """Return the words of `text` with their other spellings: v-belt as vbelt, 24vac as 24v and 24."""
    words = set()
    for compound in split_compounds(text):
        words.update(compound)
        words.add("".join(compound))
        if measurement := NUMBER_WITH_UNIT.fullmatch(compound[-1]):
            words.update(measurement.groups())
    return frozenset(words)


@lru_cache(maxsize=10_000)
def _create_word_prefixes(word: str, marker: str, min_length: int) -> frozenset[str]:
    return frozenset(marker + word[:length] for length in range(min_length, len(word) + 1))


def _create_prefixes(text: str, *, marker: str, min_length: int) -> set[str]:
    return set().union(*(_create_word_prefixes(word, marker, min_length) for word in _extract_words(text)))


def create_lexemes(
    *, name: str, manufacturer: str, part_numbers: Iterable[str], other_fields: Iterable[str]
) -> set[str]:
    lexemes = {NAME_WORD_MARKER + word for word in _extract_words(name)}
    lexemes |= _create_prefixes(name, marker=NAME_PREFIX_MARKER, min_length=1)
    lexemes |= _create_prefixes(
        manufacturer, marker=MANUFACTURER_PREFIX_MARKER, min_length=MIN_MANUFACTURER_PREFIX_LENGTH
    )
    for part_number in part_numbers:
        lexemes.add(PART_NUMBER_MARKER + normalize_part_number(part_number))
        lexemes |= _extract_words(part_number)
    return lexemes.union(*map(_extract_words, [name, manufacturer, *other_fields]))
