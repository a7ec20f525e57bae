"""Correction of one typo per word, against the words of a catalog."""

import re
from collections.abc import Mapping
from string import ascii_lowercase

from sqlalchemy import any_, func, or_
from sqlalchemy.orm import Session

from partrun.search.matching import STOP_WORDS, get_inflections, get_singular_forms
from partrun.search.models import SearchTerm, TermKind
from partrun.search.terms import select_term_frequencies
from partrun.search.tokenizer import fold_text, split_compounds

MIN_CORRECTED_WORD_LENGTH = 3


def _create_edits(word: str) -> set[str]:
    """Return the strings that one insertion, deletion, substitution or transposition makes of `word`."""
    edits = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits.add(head + tail[1:])
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
        for letter in ascii_lowercase:
            edits.add(head + letter + tail)
            edits.add(head + letter + tail[1:])
    return edits


def _create_candidates(word: str) -> set[str]:
    return _create_edits(word).union(*map(_create_edits, get_singular_forms(word)))


def _is_correctable(word: str) -> bool:
    # A word with a digit is a size or a part number, and a similar one denotes another part.
    return word.isalpha() and len(word) >= MIN_CORRECTED_WORD_LENGTH and word not in STOP_WORDS


def _correct_word(word: str, frequencies: Mapping[str, int]) -> str:
    inflections = get_inflections(word)
    if any(term in inflections or term.startswith(word) for term in frequencies):
        return word
    candidates = _create_edits(word) & frequencies.keys() or _create_candidates(word) & frequencies.keys()
    return min(candidates, key=lambda term: (-frequencies[term], term), default=word)


def correct_spelling(db_session: Session, text: str, *, currency: str) -> str | None:
    """Replace each unknown word of `text` with the most frequent similar term. None if nothing changes."""
    words = {word for compound in split_compounds(text) for word in compound if _is_correctable(word)}
    if not words:
        return None
    candidates = [term for word in words for term in _create_candidates(word) | get_inflections(word)]
    is_candidate = SearchTerm.value == any_(func.string_to_array(" ".join(candidates), " "))
    # A range uses the index under every collation, which LIKE does not.
    is_completion = or_(*(SearchTerm.value.between(word, f"{word}zz") for word in words))
    statement = select_term_frequencies(currency, TermKind.WORD).where(is_candidate | is_completion)
    frequencies = {row[0]: row[1] for row in db_session.execute(statement)}

    corrections = {word: _correct_word(word, frequencies) for word in words}
    folded_text = fold_text(text)
    corrected_text = re.sub(r"[^\W_]+", lambda match: corrections.get(match[0], match[0]), folded_text)
    return None if corrected_text == folded_text else corrected_text
