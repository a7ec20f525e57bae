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

registerFont(TTFont(REGULAR_FONT, FONT_DIRECTORY / f"{REGULAR_FONT}.ttf"))
registerFont(TTFont(BOLD_FONT, FONT_DIRECTORY / f"{BOLD_FONT}.ttf"))


def wrap_text(text: str, *, font: str, font_size: float, max_width: float) -> list[str]:
    """Normalize `text` to NFC and split it into lines of at most `max_width` points."""
    text = unicodedata.normalize("NFC", text)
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
