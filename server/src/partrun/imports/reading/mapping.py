"""The assignment of a table's columns to fields."""

from collections.abc import Mapping
from itertools import islice

from partrun.core.errors import InvalidRequestError
from partrun.imports.errors import ImportColumnAmbiguousError, ImportColumnMissingError
from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField, ImportKind
from partrun.imports.reading.tables import Table
from partrun.imports.reading.vocabulary import match_header, normalize_term

# The zero-based column index of each mapped field.
ColumnMapping = dict[ImportField, int]

LINE_NUMBER_SAMPLE_SIZE = 5


def _has_line_numbers(table: Table, index: int) -> bool:
    """Return whether the column starts with 1, 2, 3, like "Item" in a bill of materials."""
    rows = islice(table.read_rows(), LINE_NUMBER_SAMPLE_SIZE)
    return all(
        index < len(row.cells) and str(row.cells[index]) == str(line_number)
        for line_number, row in enumerate(rows, start=1)
    )


def suggest_mapping(table: Table) -> ColumnMapping:
    matches = [
        (match.rank, index, match.field)
        for index, header in enumerate(table.headers)
        if (match := match_header(table.kind, header))
    ]
    mapping: ColumnMapping = {}
    for _rank, index, field in sorted(matches):
        if field != ImportField.NAME or not _has_line_numbers(table, index):
            mapping.setdefault(field, index)
    return mapping


def list_ignored_headers(table: Table, mapping: ColumnMapping) -> list[str]:
    return [header for index, header in enumerate(table.headers) if header and index not in mapping.values()]


def _get_column_index(table: Table, header: str) -> int:
    indexes = [
        index for index, text in enumerate(table.headers) if normalize_term(text) == normalize_term(header)
    ]
    if not indexes:
        raise InvalidRequestError(f"header={header!r} is not one of {table.headers}")
    if len(indexes) > 1:
        raise ImportColumnAmbiguousError(
            f"{len(indexes)} columns have header={header!r}; rename all but one", header=header
        )
    return indexes[0]


def resolve_mapping(table: Table, custom_headers: Mapping[ImportField, str]) -> ColumnMapping:
    """Return the suggested mapping, overridden by `custom_headers`. An empty header unmaps its field."""
    mapping = {field: _get_column_index(table, header) for field, header in custom_headers.items() if header}
    for field, index in suggest_mapping(table).items():
        if field not in custom_headers and index not in mapping.values():
            mapping[field] = _get_column_index(table, table.headers[index])
    validate_mapping(table.kind, table.headers, mapping)
    return mapping


def validate_mapping(kind: ImportKind, headers: list[str], mapping: ColumnMapping) -> None:
    import_format = IMPORT_FORMATS[kind]
    for field, index in mapping.items():
        if field not in import_format.field_types:
            raise InvalidRequestError(f"field={field} is not one of {', '.join(import_format.field_types)}")
        if index >= len(headers):
            raise InvalidRequestError(f"index={index} of field={field} exceeds the last column's index")
    if import_format.key_field not in mapping:
        raise ImportColumnMissingError(
            f"No column is mapped to field={import_format.key_field}; the headers are {headers}",
            field=import_format.key_field,
        )
