import re
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from decimal import Decimal
from functools import partial
from typing import IO
from zipfile import BadZipFile, ZipFile, ZipInfo

from openpyxl import load_workbook
from openpyxl.cell.cell import Cell as WorksheetCell
from openpyxl.cell.cell import MergedCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from partrun.imports.errors import ImportFileUnreadableError, ImportWorkbookTooLargeError
from partrun.imports.reading.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MEGABYTE,
    Cell,
    Sheet,
    SourceRow,
    count_filled_cells,
    require_row_count_within_limit,
)

# Limits on unpacked sizes. openpyxl streams worksheets, keeps the shared strings in a list,
# and builds a tree of each other XML part.
MAX_WORKBOOK_SIZE = 600 * MEGABYTE
MAX_SHARED_STRINGS_SIZE = 64 * MEGABYTE
MAX_XML_TREE_SIZE = 8 * MEGABYTE
UNREAD_PART_PREFIXES = ("xl/calcChain", "xl/externalLinks/", "xl/media/", "xl/pivotCache/")

# Matches the end of a row that has a value: its last filled cell, any empty cells, and the end tag.
FILLED_ROW_END_PATTERN = re.compile(rb"c>(?:<c [^<>]*/>)*</(?:\w+:)?row>")
# Formats for part numbers, such as 00000 and 000-0000.
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"0[0 -]*0")


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except (
        BadZipFile,
        zlib.error,
        EOFError,
        LookupError,
        OSError,
        RuntimeError,
        SyntaxError,
        TypeError,
        ValueError,
    ) as error:
        raise ImportFileUnreadableError(f"The file is not a valid XLSX workbook: {error}") from None


def _require_unpacked_size(name: str, size: int, max_size: int) -> None:
    if size > max_size:
        raise ImportWorkbookTooLargeError(f"The unpacked size of {name} exceeds {max_size // MEGABYTE} MB")


def _count_filled_rows(archive: ZipFile, part: ZipInfo) -> int:
    """Return a lower bound of a worksheet's row count, without parsing its XML."""
    row_count = row_size = 0
    with archive.open(part) as file:
        while chunk := file.read(MEGABYTE):
            row_count += len(FILLED_ROW_END_PATTERN.findall(chunk))
            require_row_count_within_limit(row_count - HEADER_SEARCH_ROW_COUNT)
            row_size = 0 if b"row>" in chunk else row_size + len(chunk)
            _require_unpacked_size(f"a row of {part.filename}", row_size, MAX_XML_TREE_SIZE)
    return row_count


def _inspect_archive(file: IO[bytes]) -> int:
    """Enforce the limits before openpyxl allocates anything, and return the longest sheet's row count."""
    row_count = 0
    with ZipFile(file) as archive:
        parts = archive.infolist()
        _require_unpacked_size("the workbook", sum(part.file_size for part in parts), MAX_WORKBOOK_SIZE)
        for part in parts:
            if part.filename.startswith("xl/worksheets/") and part.filename.endswith(".xml"):
                row_count = max(row_count, _count_filled_rows(archive, part))
            elif part.filename == "xl/sharedStrings.xml":
                _require_unpacked_size(part.filename, part.file_size, MAX_SHARED_STRINGS_SIZE)
            elif not part.filename.startswith(UNREAD_PART_PREFIXES):
                _require_unpacked_size(part.filename, part.file_size, MAX_XML_TREE_SIZE)
    return row_count


def _apply_zero_padded_format(number: int, number_format: str) -> str:
    """Fill each 0 of `number_format` with one digit. The first 0 also takes any excess digits."""
    digit_count = number_format.count("0")
    digits = str(number).zfill(digit_count)
    return number_format.replace("0", "{}").format(digits[: 1 - digit_count], *digits[1 - digit_count :])


def _convert_cell(cell: WorksheetCell | MergedCell) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return value
    if isinstance(value, bool) or not isinstance(value, int | float):
        return unescape(str(value)).strip()
    if value % 1:
        # Excel keeps 15 significant digits; further digits are binary rounding error.
        return Decimal(f"{value:.15g}")
    number_format = cell.number_format.replace("\\", "")
    if ZERO_PADDED_FORMAT_PATTERN.fullmatch(number_format):
        return _apply_zero_padded_format(int(value), number_format)
    return Decimal(int(value))


def _read_rows(worksheet: Worksheet) -> Iterator[SourceRow]:
    with _convert_workbook_errors():
        for row_number, row in enumerate(worksheet.iter_rows(), start=1):
            cells = [_convert_cell(cell) for cell in row]
            if count_filled_cells(cells):
                yield SourceRow(row_number, cells)


def list_xlsx_sheets(file: IO[bytes]) -> list[Sheet]:
    """Return the visible sheets, which are readable while `file` is open."""
    with _convert_workbook_errors():
        row_count = _inspect_archive(file)
        workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
    worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
    for worksheet in worksheets:
        # Some programs declare dimensions that are too small, which would drop rows and columns.
        worksheet.reset_dimensions()
    return [Sheet(worksheet.title, row_count, partial(_read_rows, worksheet)) for worksheet in worksheets]
