"""Merged cells, which openpyxl does not report in read-only mode. Only the first cell stores the value."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import IO

from openpyxl.worksheet.cell_range import CellRange

from partrun.imports.reading.sheets import MEGABYTE, Cell, SourceRow

MERGED_RANGE_PATTERN = re.compile(rb'mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')
MAX_TAG_SIZE = 100


def find_merged_ranges(worksheet_xml: IO[bytes]) -> list[CellRange]:
    """Return the merged ranges that span several rows, without parsing the XML."""
    references: set[bytes] = set()
    previous_end = b""
    while chunk := worksheet_xml.read(MEGABYTE):
        references.update(MERGED_RANGE_PATTERN.findall(previous_end + chunk))
        previous_end = chunk[-MAX_TAG_SIZE:]
    ranges = (CellRange(reference.decode()) for reference in references)
    return [cell_range for cell_range in ranges if cell_range.min_row < cell_range.max_row]


def fill_merged_cells(rows: Iterable[SourceRow], ranges: Iterable[CellRange]) -> Iterator[SourceRow]:
    """Repeat the value of each of `ranges` in its later rows, in its first column."""
    ranges_by_first_row = defaultdict(list)
    for cell_range in ranges:
        ranges_by_first_row[cell_range.min_row].append(cell_range)

    # The value and last row number of each column's latest range, by column index.
    merged_values: dict[int, tuple[Cell, int]] = {}
    for row in rows:
        for index, (value, last_row_number) in merged_values.items():
            if row.number <= last_row_number:
                row.cells.extend([""] * (index + 1 - len(row.cells)))
                row.cells[index] = value
        for cell_range in ranges_by_first_row.get(row.number, []):
            index = cell_range.min_col - 1
            if index < len(row.cells):
                merged_values[index] = (row.cells[index], cell_range.max_row)
        yield row
