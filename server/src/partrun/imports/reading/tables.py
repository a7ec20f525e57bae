"""Location of the table in a file: its sheet or delimiter, and its header row."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from partrun.core.errors import InvalidRequestError
from partrun.imports.errors import ImportFileEmptyError, ImportRowMalformedError
from partrun.imports.reading.csv_files import list_csv_sheets
from partrun.imports.reading.fields import ImportKind
from partrun.imports.reading.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    Sheet,
    SourceRow,
    count_filled_cells,
    require_file_size_within_limit,
    require_row_count_within_limit,
)
from partrun.imports.reading.vocabulary import match_header, normalize_term
from partrun.imports.reading.xlsx_files import list_xlsx_sheets

ZIP_SIGNATURE = b"PK\x03\x04"
# One known word, such as "Part" or "Stock", also occurs in titles and data rows.
MIN_KNOWN_HEADER_COUNT = 2


@dataclass(frozen=True)
class Table:
    kind: ImportKind
    sheet: Sheet
    sheet_names: list[str]
    header_row: SourceRow

    @property
    def headers(self) -> list[str]:
        return [str(cell) for cell in self.header_row.cells]

    @property
    def estimated_row_count(self) -> int:
        return max(self.sheet.estimated_row_count - self.header_row.number, 1)

    def read_rows(self) -> Iterator[SourceRow]:
        """Yield the rows below the header, without the repeated headers of a paginated report."""
        rows = (
            row
            for row in self.sheet.read_rows()
            if row.number > self.header_row.number and row.cells != self.header_row.cells
        )
        for row_count, row in enumerate(rows, start=1):
            require_row_count_within_limit(row_count)
            yield row


class HeaderScore(NamedTuple):
    """Compared field by field. The first row with the highest score is the header."""

    is_recognized: bool
    has_rows_below: bool
    known_header_count: int
    filled_cell_count: int


def _read_top_rows(sheet: Sheet) -> list[SourceRow]:
    rows: list[SourceRow] = []
    # Valid CSV is malformed under a wrong delimiter. Table.read_rows reports a real syntax error.
    with suppress(ImportRowMalformedError):
        rows.extend(islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT))
    return rows


def _find_table(
    sheets: list[Sheet], kind: ImportKind, sheet_name: str | None, custom_headers: Collection[str]
) -> Table | None:
    sheet_names = [sheet.name for sheet in sheets if sheet.name]
    if sheet_name is not None and sheet_name not in sheet_names:
        raise InvalidRequestError(f"sheet_name={sheet_name!r} is not one of {sheet_names}")
    custom_terms = {normalize_term(header) for header in custom_headers if header}

    candidates: list[tuple[HeaderScore, Table]] = []
    for sheet in sheets:
        rows = _read_top_rows(sheet) if sheet_name in (None, sheet.name) else []
        for row in rows:
            texts = {str(cell) for cell in row.cells}
            known_count = sum(
                1 for text in texts if match_header(kind, text) or normalize_term(text) in custom_terms
            )
            is_recognized = known_count >= MIN_KNOWN_HEADER_COUNT
            score = HeaderScore(
                is_recognized=is_recognized,
                has_rows_below=row is not rows[-1],
                known_header_count=known_count if is_recognized else 0,
                filled_cell_count=count_filled_cells(row.cells),
            )
            candidates.append((score, Table(kind, sheet, sheet_names, row)))
    return max(candidates, key=lambda candidate: candidate[0])[1] if candidates else None


@contextmanager
def open_table(
    path: Path, kind: ImportKind, *, sheet_name: str | None = None, custom_headers: Collection[str] = ()
) -> Iterator[Table]:
    """Open a CSV or XLSX file, whatever its extension. `custom_headers` count as known headers."""
    require_file_size_within_limit(path.stat().st_size)
    with path.open("rb") as file:
        is_workbook = file.read(len(ZIP_SIGNATURE)) == ZIP_SIGNATURE
        sheets = list_xlsx_sheets(file) if is_workbook else list_csv_sheets(path)
        table = _find_table(sheets, kind, sheet_name, custom_headers)
        if table is None or next(table.read_rows(), None) is None:
            raise ImportFileEmptyError("The file has no header row with a data row below it")
        if table.estimated_row_count > MAX_ROW_COUNT:
            # The estimate includes empty lines and line breaks in cells, so only an exact count refuses.
            require_row_count_within_limit(sum(1 for _ in table.read_rows()))
        yield table
