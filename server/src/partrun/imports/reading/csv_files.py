import csv
import re
from collections.abc import Iterator
from functools import partial
from pathlib import Path

from partrun.core.spreadsheets import unescape_formula
from partrun.imports.errors import ImportRowMalformedError
from partrun.imports.reading.encodings import get_csv_encoding
from partrun.imports.reading.sheets import Cell, Sheet, SourceRow

DELIMITERS = ",;\t|"
# The column limit of Excel.
MAX_COLUMN_COUNT = 16_384
# Other systems write ="00123" so that Excel keeps the leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')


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
    encoding = get_csv_encoding(path)
    with path.open(encoding=encoding) as file:
        line_count = sum(1 for _ in file)
    return [
        Sheet(None, line_count, partial(_read_rows, path, encoding, delimiter)) for delimiter in DELIMITERS
    ]
