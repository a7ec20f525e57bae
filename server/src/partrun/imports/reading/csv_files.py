import csv
import re
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import charset_normalizer

from partrun.core.spreadsheets import unescape_formula
from partrun.imports.errors import ImportFileUnreadableError, ImportRowMalformedError
from partrun.imports.reading.sheets import Cell, Sheet, SourceRow

# In order of preference: most UTF-8 text also decodes, wrongly, as Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
DELIMITERS = ",;\t|"
# The column limit of Excel.
MAX_COLUMN_COUNT = 16_384
# Other systems write ="00123" so that Excel keeps the leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')


def _detect_encoding(path: Path) -> str:
    # Part numbers and sizes look like noise to the detector, so `threshold` disables its noise limit.
    matches = charset_normalizer.from_path(path, cp_isolation=ENCODINGS, threshold=float("inf"))
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise ImportFileUnreadableError(
            "The file is neither an XLSX workbook nor CSV text in UTF-8, Windows-1252 or UTF-16 "
            "with a byte-order mark"
        )
    return "utf_8_sig" if match.encoding == "utf_8" else match.encoding


def _convert_cell(text: str) -> Cell:
    match = TEXT_FORMULA_PATTERN.fullmatch(text)
    return match[1].strip() if match else unescape_formula(text.strip())


def _read_rows(path: Path, encoding: str, delimiter: str) -> Iterator[SourceRow]:
    row_number = 1
    with path.open(encoding=encoding, newline="") as file:
        try:
            # Without `strict`, an unclosed quote would merge all later rows into one cell.
            for texts in csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True):
                if len(texts) > MAX_COLUMN_COUNT:
                    raise csv.Error(f"more than {MAX_COLUMN_COUNT} columns")
                cells = [_convert_cell(text) for text in texts]
                if any(cells):
                    yield SourceRow(row_number, cells)
                row_number += 1
        except csv.Error as error:
            raise ImportRowMalformedError(
                f"Row {row_number} is not valid CSV; check its quotation marks: {error}",
                row_number=row_number,
            ) from None


def list_csv_sheets(path: Path) -> list[Sheet]:
    """Return the file as one sheet per delimiter. The header search selects among them."""
    encoding = _detect_encoding(path)
    with path.open(encoding=encoding) as file:
        line_count = sum(1 for _ in file)
    return [
        Sheet(None, line_count, partial(_read_rows, path, encoding, delimiter)) for delimiter in DELIMITERS
    ]
