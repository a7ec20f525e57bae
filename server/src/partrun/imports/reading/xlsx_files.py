import re
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property, partial
from typing import IO
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook
from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange

from partrun.imports.errors import ImportFileUnreadableError
from partrun.imports.reading.sheets import Sheet, SourceRow, count_filled_cells
from partrun.imports.reading.xlsx_cells import WorksheetCell, convert_cell, convert_formula_result
from partrun.imports.reading.xlsx_limits import inspect_archive
from partrun.imports.reading.xlsx_merges import fill_merged_cells, find_merged_ranges

# Programs that calculate no formulas set this attribute. openpyxl reports it as set when it is absent.
RECALCULATION_PATTERN = re.compile(rb'fullCalcOnLoad="(1|true)"')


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


def _load_workbook(file: IO[bytes], *, data_only: bool) -> ExcelReader:
    reader = ExcelReader(file, read_only=True, data_only=data_only, keep_links=False)
    reader.read()
    for worksheet in reader.wb.worksheets:
        # Some programs declare dimensions that are too small, which would drop rows and columns.
        worksheet.reset_dimensions()
    return reader


class WorkbookReader:
    """openpyxl reads either formulas or their saved results, so a sheet with formulas is read twice."""

    def __init__(self, file: IO[bytes]) -> None:
        reader = _load_workbook(file, data_only=False)
        self.sheet_names = [sheet.title for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"]
        self._file = file
        self._formula_workbook = reader.wb
        workbook_xml = reader.archive.read(reader.parser.workbook_part_name)
        self._needs_recalculation = bool(RECALCULATION_PATTERN.search(workbook_xml))
        self._merged_ranges: dict[str, list[CellRange]] = {}
        for sheet, relationship in reader.parser.find_sheets():
            if sheet.name in self.sheet_names:
                with reader.archive.open(relationship.target) as worksheet_xml:
                    self._merged_ranges[sheet.name] = find_merged_ranges(worksheet_xml)

    def read_rows(self, sheet_name: str) -> Iterator[SourceRow]:
        with _convert_workbook_errors():
            yield from fill_merged_cells(self._read_stored_rows(sheet_name), self._merged_ranges[sheet_name])

    @cached_property
    def _result_workbook(self) -> Workbook:
        return _load_workbook(self._file, data_only=True).wb

    def _iterate_result_rows(self, sheet_name: str) -> Iterator[tuple[int, tuple[WorksheetCell, ...]]]:
        """Yield each row with its number. Nothing is loaded until the first row is requested."""
        yield from enumerate(self._result_workbook[sheet_name].iter_rows(), start=1)

    def _read_stored_rows(self, sheet_name: str) -> Iterator[SourceRow]:
        result_rows = self._iterate_result_rows(sheet_name)
        for row_number, row in enumerate(self._formula_workbook[sheet_name].iter_rows(), start=1):
            cells = [convert_cell(cell) for cell in row]
            if formula_indexes := [index for index, cell in enumerate(row) if cell.data_type == "f"]:
                results = next(results for number, results in result_rows if number == row_number)
                for index in formula_indexes:
                    cells[index] = convert_formula_result(
                        results[index], needs_recalculation=self._needs_recalculation
                    )
            if count_filled_cells(cells):
                yield SourceRow(row_number, cells)


def list_xlsx_sheets(file: IO[bytes]) -> list[Sheet]:
    """Return the visible sheets, which are readable while `file` is open."""
    with _convert_workbook_errors(), ZipFile(file) as archive:
        row_count = inspect_archive(archive)
        reader = WorkbookReader(file)
    return [Sheet(name, row_count, partial(reader.read_rows, name)) for name in reader.sheet_names]
