"""The size limits of a workbook, which are checked on its archive before openpyxl allocates anything."""

import re
from zipfile import ZipFile, ZipInfo

from partrun.imports.errors import ImportWorkbookTooLargeError
from partrun.imports.reading.sheets import HEADER_SEARCH_ROW_COUNT, MEGABYTE, require_row_count_within_limit

# Limits on unpacked sizes. openpyxl streams worksheets, keeps the shared strings in a list,
# and builds a tree of each other XML part.
MAX_WORKBOOK_SIZE = 600 * MEGABYTE
MAX_SHARED_STRINGS_SIZE = 64 * MEGABYTE
MAX_XML_TREE_SIZE = 8 * MEGABYTE
UNREAD_PART_PREFIXES = ("xl/calcChain", "xl/externalLinks/", "xl/media/", "xl/pivotCache/")

# Matches the end of a row that has a value: its last filled cell, any empty cells, and the end tag.
FILLED_ROW_END_PATTERN = re.compile(rb"c>(?:<c [^<>]*/>)*</(?:\w+:)?row>")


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


def inspect_archive(archive: ZipFile) -> int:
    """Enforce the limits, and return the longest sheet's row count."""
    parts = archive.infolist()
    _require_unpacked_size("the workbook", sum(part.file_size for part in parts), MAX_WORKBOOK_SIZE)
    row_count = 0
    for part in parts:
        if part.filename.startswith("xl/worksheets/") and part.filename.endswith(".xml"):
            row_count = max(row_count, _count_filled_rows(archive, part))
        elif part.filename == "xl/sharedStrings.xml":
            _require_unpacked_size(part.filename, part.file_size, MAX_SHARED_STRINGS_SIZE)
        elif not part.filename.startswith(UNREAD_PART_PREFIXES):
            _require_unpacked_size(part.filename, part.file_size, MAX_XML_TREE_SIZE)
    return row_count
