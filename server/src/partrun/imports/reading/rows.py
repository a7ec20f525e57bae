"""Conversion of a table's rows to typed values, with the checks that need no database."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from partrun.catalog_admin.errors import PackPriceRequiredError
from partrun.catalog_admin.prices import ItemPrices, resolve_prices
from partrun.catalog_admin.stock_settings import find_limit_above_max
from partrun.core.models import JsonObject
from partrun.core.money import TOTAL_PRECISION, serialize_money
from partrun.imports.reading.columns import ColumnParser
from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField, ImportKind
from partrun.imports.reading.mapping import ColumnMapping
from partrun.imports.reading.refusals import DuplicateDetector, RefusalCause, RowError, RowRefusal
from partrun.imports.reading.sheets import HEADER_SEARCH_ROW_COUNT, SourceRow
from partrun.imports.reading.tables import Table


@dataclass(slots=True)
class ParsedRow:
    number: int
    # The valid, non-empty cells by attribute name.
    values: JsonObject
    refusals: list[RowRefusal]


def require_values(values: JsonObject, groups: Iterable[Sequence[ImportField]]) -> None:
    for group in groups:
        if not any(field.attribute_name in values for field in group):
            raise RowError(RefusalCause.MISSING_VALUE, group[0])


def require_currency(values: JsonObject, currency: str) -> None:
    if values.get("currency", currency) != currency:
        raise RowError(
            RefusalCause.CURRENCY_MISMATCH, ImportField.CURRENCY, values["currency"], expected=currency
        )


def require_limits_within_max(values: JsonObject) -> None:
    if name := find_limit_above_max(values):
        raise RowError(
            RefusalCause.ABOVE_MAX, ImportField[name.upper()], values[name], expected=values["max"]
        )


def resolve_row_prices(values: JsonObject, current_prices: ItemPrices | None = None) -> ItemPrices:
    try:
        return resolve_prices(values, current_prices)
    except PackPriceRequiredError as error:
        raise RowError(
            RefusalCause.PACK_PRICE_REQUIRED, ImportField.PACK_SIZE, error.details["pack_size"]
        ) from None


def _require_consistent_prices(values: JsonObject) -> None:
    if "unit_price" in values and "pack_price" in values:
        derived_price = values["pack_price"] / values.get("pack_size", 1)
        # Price lists round the unit price to cents.
        if abs(derived_price - values["unit_price"]) >= TOTAL_PRECISION:
            raise RowError(
                RefusalCause.PRICE_MISMATCH,
                ImportField.UNIT_PRICE,
                serialize_money(values["unit_price"]),
                expected=serialize_money(derived_price),
            )


def _require_unshifted_cells(row: SourceRow, *, column_count: int, usual_cell_count: int) -> None:
    """Refuse a row in which an unquoted delimiter has moved the later cells into the wrong columns."""
    if any(row.cells[column_count:]) or len(row.cells) > max(column_count, usual_cell_count):
        raise RowError(RefusalCause.EXTRA_CELLS, None, next(filter(None, reversed(row.cells))))


def _parse_cells(source_row: SourceRow, columns: list[ColumnParser]) -> ParsedRow:
    row = ParsedRow(source_row.number, {}, [])
    for column in columns:
        cell = column.get_cell(source_row)
        if cell == "":
            continue
        try:
            row.values[column.attribute_name] = column.parse_cell(cell, row.number)
        except RowError as error:
            row.refusals.append(error.refusal)
    return row


def parse_rows(table: Table, mapping: ColumnMapping) -> Iterator[ParsedRow]:
    import_format = IMPORT_FORMATS[table.kind]
    key_field = import_format.key_field
    columns = [
        ColumnParser(table, field, mapping[field]) for field in import_format.field_types if field in mapping
    ]
    price_columns = [column for column in columns if column.is_price]
    mapped_required_groups = [
        mapped_fields
        for group in ((key_field,), *import_format.required_groups)
        if (mapped_fields := [field for field in group if field in mapping])
    ]
    column_count = len(table.headers)
    # Some programs end every data row, but not the header, with a delimiter.
    usual_cell_count = min(len(row.cells) for row in islice(table.read_rows(), HEADER_SEARCH_ROW_COUNT))
    duplicate_detector = DuplicateDetector(key_field)

    def validate_row(source_row: SourceRow, values: JsonObject) -> None:
        if table.sheet.is_delimited_text:
            _require_unshifted_cells(source_row, column_count=column_count, usual_cell_count=usual_cell_count)
        require_values(values, mapped_required_groups)
        # A stock file lists a SKU once per store, and only the database resolves stores.
        if table.kind != ImportKind.STOCK:
            duplicate_detector.require_unique(values[key_field.attribute_name], source_row.number)
        for column in price_columns:
            if currency := column.get_currency(column.get_cell(source_row)):
                require_currency(values, currency)
                values["currency"] = currency
        _require_consistent_prices(values)
        if "pack_size" in values and ("unit_price" in values or "pack_price" in values):
            values.update(resolve_row_prices(values)._asdict())
        require_limits_within_max(values)

    for source_row in table.read_rows():
        row = _parse_cells(source_row, columns)
        if not row.refusals:
            try:
                validate_row(source_row, row.values)
            except RowError as error:
                row.refusals.append(error.refusal)
        yield row
