import re
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from decimal import Decimal
from functools import cached_property, partial
from typing import IO
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.cell.cell import Cell as WorksheetCell
from openpyxl.cell.cell import MergedCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from partrun.imports.errors import ImportFileUnreadableError
from partrun.imports.reading.sheets import UNCALCULATED_FORMULA, Cell, Sheet, SourceRow, count_filled_cells
from partrun.imports.reading.xlsx_limits import inspect_archive

WorksheetRow = tuple[WorksheetCell | MergedCell, ...]

# Programs that calculate no formulas set this attribute. openpyxl reports it as set when it is absent.
RECALCULATION_PATTERN = re.compile(rb'fullCalcOnLoad="(1|true)"')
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


def _load_worksheets(file: IO[bytes], *, data_only: bool) -> dict[str, Worksheet]:
    workbook = load_workbook(file, read_only=True, data_only=data_only, keep_links=False)
    worksheets = [worksheet for worksheet in workbook.worksheets if worksheet.sheet_state == "visible"]
    for worksheet in worksheets:
        # Some programs declare dimensions that are too small, which would drop rows and columns.
        worksheet.reset_dimensions()
    return {worksheet.title: worksheet for worksheet in worksheets}


class FormulaResults:
    """The saved results of a workbook's formulas. openpyxl reads either the formulas or their results."""

    def __init__(self, file: IO[bytes], *, needs_recalculation: bool) -> None:
        self._file = file
        self._needs_recalculation = needs_recalculation

    @cached_property
    def _worksheets(self) -> dict[str, Worksheet]:
        return _load_worksheets(self._file, data_only=True)

    def iterate_rows(self, sheet_name: str) -> Iterator[tuple[int, WorksheetRow]]:
        """Yield each row with its number. Nothing is loaded until the first row is requested."""
        yield from enumerate(self._worksheets[sheet_name].iter_rows(), start=1)

    def convert_result(self, cell: WorksheetCell | MergedCell) -> Cell:
        # A calculated empty text has data_type "str". An uncalculated formula has no value, or a default 0.
        is_absent = cell.value is None and cell.data_type == "n"
        is_default = self._needs_recalculation and not cell.value
        return UNCALCULATED_FORMULA if is_absent or is_default else _convert_cell(cell)


def _read_rows(worksheet: Worksheet, results: FormulaResults) -> Iterator[SourceRow]:
    result_rows = results.iterate_rows(worksheet.title)
    with _convert_workbook_errors():
        for row_number, row in enumerate(worksheet.iter_rows(), start=1):
            cells = [_convert_cell(cell) for cell in row]
            if formula_indexes := [index for index, cell in enumerate(row) if cell.data_type == "f"]:
                result_row = next(result_row for number, result_row in result_rows if number == row_number)
                for index in formula_indexes:
                    cells[index] = results.convert_result(result_row[index])
            if count_filled_cells(cells):
                yield SourceRow(row_number, cells)


def list_xlsx_sheets(file: IO[bytes]) -> list[Sheet]:
    """Return the visible sheets, which are readable while `file` is open."""
    with _convert_workbook_errors(), ZipFile(file) as archive:
        row_count = inspect_archive(archive)
        needs_recalculation = bool(RECALCULATION_PATTERN.search(archive.read("xl/workbook.xml")))
        worksheets = _load_worksheets(file, data_only=False)
    results = FormulaResults(file, needs_recalculation=needs_recalculation)
    return [
        Sheet(name, row_count, partial(_read_rows, worksheet, results))
        for name, worksheet in worksheets.items()
    ]
