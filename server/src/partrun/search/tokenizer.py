"""Text normalization, applied in the same way to indexed fields and to queries."""

import re
import unicodedata

MAX_WORD_LENGTH = 40
MAX_PART_NUMBER_LENGTH = 200

UNIT_SPELLINGS = {
    "": ("in", "inch", "inches", "po", "pouce", "pouces", "pulg", "pulgada", "pulgadas"),
    "a": ("a", "amp", "amps"),
    "ft": ("ft", "foot", "feet"),
    "hp": ("hp",),
    "mm": ("mm",),
    "uf": ("uf", "μf", "mfd"),
    "v": ("v", "volt", "volts"),
    "vac": ("vac",),
    "vdc": ("vdc",),
    "w": ("w", "watt", "watts"),
}
UNITS_BY_SPELLING = {spelling: unit for unit, spellings in UNIT_SPELLINGS.items() for spelling in spellings}

VULGAR_FRACTION = re.compile("(?=[¼-¾⅐-⅞])")
COMBINING_MARK = re.compile("[\u0300-\u036f]")
ASCII_EQUIVALENTS = str.maketrans(
    {"×": "x", "⁄": "/", "‐": "-", "–": "-", "”": '"', "′": "'", "œ": "oe", "æ": "ae", "ø": "o", "ł": "l"}
)
UNIT_AFTER_NUMBER = re.compile(rf"(\d)[ -]?({'|'.join(UNITS_BY_SPELLING)})(?![\w/])\.?")
# Applied in order, after the unit is attached to its number.
NUMBER_REPLACEMENTS = [
    (re.compile(r"(?<=\d)(?:\"|'')"), ""),  # 20" -> 20
    (re.compile(r"(?<=\d),(?=\d\d?(?![\d/]))"), "."),  # 1,5 -> 1.5
    (re.compile(r"(?<=\d)\s*x\s*(?=\d|$)"), "x"),  # 20 x 25 -> 20x25
    (re.compile(r"(?<=(?<![\d/.])\d)[ -](?=\d\d?/(?:2|4|8|16|32)(?!\d))"), "+"),  # 1-1/2 -> 1+1/2
]
DIGIT = re.compile(r"\d")
# Words joined by dashes. A word keeps the punctuation of a decimal (1.5) or a fraction (3/4, 1+1/2).
COMPOUND = re.compile(r"[^\W_]+(?:(?:-|(?<=\d)[./+](?=\d))[^\W_]+)*")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")


def fold_text(text: str) -> str:
    """Remove differences of case, accents and typography."""
    if text.isascii():
        return text.lower()
    decomposed_text = unicodedata.normalize("NFKD", VULGAR_FRACTION.sub(" ", text))
    return COMBINING_MARK.sub("", decomposed_text.casefold()).translate(ASCII_EQUIVALENTS)


def normalize_part_number(part_number: str) -> str:
    """Keep only the folded letters and digits: "6203-2RS" becomes "62032rs"."""
    return NON_ALPHANUMERIC.sub("", fold_text(part_number))[:MAX_PART_NUMBER_LENGTH]


def _normalize_measurements(text: str) -> str:
    text = UNIT_AFTER_NUMBER.sub(lambda match: match[1] + UNITS_BY_SPELLING[match[2]], text)
    for pattern, replacement in NUMBER_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text


def split_compounds(text: str) -> list[list[str]]:
    """Return the words of `text`, grouped by compound: "V-belt 24 V" becomes [["v", "belt"], ["24v"]]."""
    text = " ".join(fold_text(text).split())
    if DIGIT.search(text):
        text = _normalize_measurements(text)
    return [compound[:MAX_WORD_LENGTH].rstrip("-").split("-") for compound in COMPOUND.findall(text)]
