"""The types and limits that the CSV and XLSX readers share."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from partrun.imports.errors import ImportFileTooLargeError, ImportTooManyRowsError

MEGABYTE = 1024 * 1024
MAX_FILE_MEGABYTES = 50
MAX_ROW_COUNT = 500_000
# The header is one of this many non-empty rows at the top of a sheet.
HEADER_SEARCH_ROW_COUNT = 50

# Text is trimmed, and an empty cell is "". Only a workbook has Decimal and date cells.
Cell = str | Decimal | date
# The cell of a formula without a saved result, in the style of a spreadsheet's error values.
UNCALCULATED_FORMULA = "#FORMULA?"


class SourceRow(NamedTuple):
    # The number that a spreadsheet program shows beside the row.
    number: int
    cells: list[Cell]


@dataclass(frozen=True)
class Sheet:
    name: str | None
    estimated_row_count: int
    # Each call starts at the top, and yields the non-empty rows.
    read_rows: Callable[[], Iterator[SourceRow]]

    @property
    def is_delimited_text(self) -> bool:
        return self.name is None


def count_filled_cells(cells: list[Cell]) -> int:
    return len(cells) - cells.count("")


def require_file_size_within_limit(byte_count: int) -> None:
    if byte_count > MAX_FILE_MEGABYTES * MEGABYTE:
        raise ImportFileTooLargeError(
            f"The file's size of {byte_count} bytes exceeds {MAX_FILE_MEGABYTES} MB",
            max_megabytes=MAX_FILE_MEGABYTES,
        )


def require_row_count_within_limit(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportTooManyRowsError(
            f"The file has more than {MAX_ROW_COUNT} rows", max_row_count=MAX_ROW_COUNT
        )
