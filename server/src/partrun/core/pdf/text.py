"""Fonts and line wrapping. Importing this module registers the fonts with ReportLab."""

import textwrap
import unicodedata
from pathlib import Path

from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"
FONT_DIRECTORY = Path(__file__).parent / "fonts"
REPLACEMENT_CHARACTER = "\N{REPLACEMENT CHARACTER}"

FONTS = {name: TTFont(name, FONT_DIRECTORY / f"{name}.ttf") for name in (REGULAR_FONT, BOLD_FONT)}
for true_type_font in FONTS.values():
    registerFont(true_type_font)


def replace_missing_glyphs(text: str, *, font: str) -> str:
    """Normalize `text` to NFC, and replace each character that `font` lacks with REPLACEMENT_CHARACTER.

    ReportLab would omit such a character from the text layer, which search and screen readers use.
    """
    if text.isascii():
        return text
    glyph_ids = FONTS[font].face.charToGlyph
    return "".join(
        character if ord(character) in glyph_ids or character.isspace() else REPLACEMENT_CHARACTER
        for character in unicodedata.normalize("NFC", text)
    )


def wrap_text(text: str, *, font: str, font_size: float, max_width: float) -> list[str]:
    """Split `text` into lines of at most `max_width` points that `font` can draw."""
    text = replace_missing_glyphs(text, font=font)
    if text.isprintable() and 0 < stringWidth(text, font, font_size) <= max_width:
        return [text]

    lines: list[str] = []
    for line in simpleSplit(text, font, font_size, max_width):
        if stringWidth(line, font, font_size) <= max_width:
            lines.append(line)
        else:
            # simpleSplit does not break a word that exceeds max_width.
            max_character_width = max(stringWidth(character, font, font_size) for character in line)
            lines += textwrap.wrap(line, max(1, int(max_width // max_character_width)))
    return lines
