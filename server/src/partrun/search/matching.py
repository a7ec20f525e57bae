"""Translation of a query's text into one match condition for each ranking tier."""

from collections.abc import Iterable, Sequence
from enum import IntEnum

from sqlalchemy import ColumnElement, bindparam, cast, or_
from sqlalchemy.dialects.postgresql import TSQUERY

from partrun.search.lexemes import (
    MANUFACTURER_PREFIX_MARKER,
    NAME_PREFIX_MARKER,
    NAME_WORD_MARKER,
    PART_NUMBER_MARKER,
    WORD_MARKER,
)
from partrun.search.models import SearchDocument
from partrun.search.tokenizer import normalize_part_number, split_compounds

# The trigram index cannot serve a shorter substring.
MIN_PARTIAL_PART_NUMBER_LENGTH = 3
MIN_SINGULAR_LENGTH = 3
# Pairs of singular and plural endings in English, French and Spanish.
PLURAL_ENDINGS = [("", "s"), ("", "es"), ("y", "ies"), ("u", "ux"), ("z", "ces"), ("f", "ves"), ("fe", "ves")]
STOP_WORDS = {"and", "for", "of", "the", "with", "avec", "de", "du", "et", "pour", "del", "para"}


class Tier(IntEnum):
    EXACT_PART_NUMBER = 0
    WHOLE_NAME_WORDS = 1
    PARTIAL_PART_NUMBER = 2
    NAME_PREFIXES = 3
    ANY_FIELD = 4


def _match_tier(tier: Tier) -> ColumnElement[bool]:
    if tier == Tier.PARTIAL_PART_NUMBER:
        return SearchDocument.part_numbers.like(bindparam(tier.name))
    return SearchDocument.lexemes.bool_op("@@")(cast(bindparam(tier.name), TSQUERY))


# A statement with these conditions takes the result of `create_match_parameters`.
TIER_CONDITIONS = [_match_tier(tier) for tier in Tier]
# ANY_FIELD includes the matches of both name tiers.
IS_TEXT_MATCH = or_(
    TIER_CONDITIONS[Tier.ANY_FIELD],
    TIER_CONDITIONS[Tier.EXACT_PART_NUMBER],
    TIER_CONDITIONS[Tier.PARTIAL_PART_NUMBER],
)


def get_singular_forms(word: str) -> set[str]:
    forms = {
        word.removesuffix(plural) + singular for singular, plural in PLURAL_ENDINGS if word.endswith(plural)
    }
    return {form for form in forms if len(form) >= MIN_SINGULAR_LENGTH}


def get_inflections(word: str) -> set[str]:
    """Return `word` with its possible singular and plural forms."""
    if not word.isalpha() or len(word) < MIN_SINGULAR_LENGTH:
        return {word}
    plural_forms = {
        word.removesuffix(singular) + plural for singular, plural in PLURAL_ENDINGS if word.endswith(singular)
    }
    return {word} | plural_forms | get_singular_forms(word)


def _join_operands(operator: str, operands: Iterable[str]) -> str:
    return f"({operator.join(operands)})"


def _format_tsquery(
    compounds: Sequence[Sequence[str]], *, word_marker: str, prefix_markers: Sequence[str] = ()
) -> str | None:
    """Require each compound, as separate words or as one. Words contain no tsquery syntax."""

    def format_word(word: str) -> str:
        lexemes = [word_marker + inflection for inflection in get_inflections(word)]
        lexemes += [marker + word for marker in prefix_markers]
        return _join_operands("|", (f"'{lexeme}'" for lexeme in lexemes))

    def format_compound(words: Sequence[str]) -> str:
        if len(words) == 1:
            return format_word(words[0])
        return _join_operands(
            "|", [_join_operands("&", map(format_word, words)), format_word("".join(words))]
        )

    return _join_operands("&", map(format_compound, compounds)) if compounds else None


def create_match_parameters(text: str) -> dict[str, str | None]:
    """Return each tier's tsquery or LIKE pattern for `text`. None matches nothing."""
    compounds = split_compounds(text)
    keywords = [compound for compound in compounds if "".join(compound) not in STOP_WORDS] or compounds
    part_number = normalize_part_number(text)
    has_trigram = len(part_number) >= MIN_PARTIAL_PART_NUMBER_LENGTH
    return {
        Tier.EXACT_PART_NUMBER.name: f"'{PART_NUMBER_MARKER}{part_number}'" if part_number else None,
        Tier.WHOLE_NAME_WORDS.name: _format_tsquery(compounds, word_marker=NAME_WORD_MARKER),
        Tier.PARTIAL_PART_NUMBER.name: f"%{part_number}%" if has_trigram else None,
        Tier.NAME_PREFIXES.name: _format_tsquery(
            compounds, word_marker=NAME_WORD_MARKER, prefix_markers=[NAME_PREFIX_MARKER]
        ),
        Tier.ANY_FIELD.name: _format_tsquery(
            keywords, word_marker=WORD_MARKER, prefix_markers=[NAME_PREFIX_MARKER, MANUFACTURER_PREFIX_MARKER]
        ),
    }
