"""CSV and XLSX output, written row by row. A str is always a text cell, never a formula."""

import codecs
import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from contextlib import ExitStack
from datetime import date
from decimal import Decimal
from enum import StrEnum
from tempfile import TemporaryFile
from typing import IO, Annotated
from urllib.parse import quote

from fastapi import Query
from fastapi.responses import StreamingResponse
from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, Cell, WriteOnlyCell
from openpyxl.utils.escape import escape

from partrun.core.models import JsonObject

CHUNK_SIZE = 64 * 1024
# Leading apostrophes are part of the pattern so that unescape_formula reverses escape_formula exactly.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")

# A datetime must be naive, because XLSX has no time zones.
CellValue = str | int | Decimal | date | None
SpreadsheetRows = Iterable[Sequence[CellValue]]


class SpreadsheetFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


RequestedFormat = Annotated[SpreadsheetFormat, Query(alias="format")]

MEDIA_TYPES = {
    SpreadsheetFormat.CSV: "text/csv",
    SpreadsheetFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
# The `responses` argument of a route that returns create_spreadsheet_response().
SPREADSHEET_RESPONSES: dict[int | str, JsonObject] = {
    200: {
        "content": {
            media_type: {"schema": {"type": "string", "format": "binary"}}
            for media_type in MEDIA_TYPES.values()
        }
    }
}


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text


def write_csv(output_file: IO[bytes], rows: SpreadsheetRows) -> None:
    # Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
    writer = csv.writer(codecs.getwriter("utf-8-sig")(output_file))
    for row in rows:
        writer.writerow(escape_formula(value) if isinstance(value, str) else value for value in row)


def write_xlsx(output_file: IO[bytes], rows: SpreadsheetRows) -> None:
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet("Partrun")
    worksheet.freeze_panes = "A2"
    worksheet.sheet_format.defaultColWidth = 20

    def create_text_cell(text: str) -> Cell:
        cell = WriteOnlyCell(worksheet, ILLEGAL_CHARACTERS_RE.sub(lambda match: escape(match[0]), text))
        cell.data_type = "s"
        return cell

    for row in rows:
        worksheet.append([create_text_cell(value) if isinstance(value, str) else value for value in row])
    workbook.save(output_file)


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE):
            yield chunk


def _write_temporary_file(rows: SpreadsheetRows, file_format: SpreadsheetFormat) -> IO[bytes]:
    write_rows = write_csv if file_format == SpreadsheetFormat.CSV else write_xlsx
    with ExitStack() as exit_stack:
        output_file = exit_stack.enter_context(TemporaryFile())
        write_rows(output_file, rows)
        exit_stack.pop_all()
    return output_file


def create_spreadsheet_response(
    rows: SpreadsheetRows, *, file_stem: str, file_format: SpreadsheetFormat
) -> StreamingResponse:
    """Return `rows`, the first of which is the header, as a download.

    `rows` is consumed before this function returns, so it may read from the request's transaction.
    """
    output_file = _write_temporary_file(rows, file_format)
    headers = {
        "Content-Disposition": f'attachment; filename="{quote(file_stem, safe="")}.{file_format}"',
        "Content-Length": str(output_file.tell()),
    }
    return StreamingResponse(_read_chunks(output_file), media_type=MEDIA_TYPES[file_format], headers=headers)
