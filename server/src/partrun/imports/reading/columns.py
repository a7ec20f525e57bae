"""Conversion of one column's cells to the value type of its field."""

import re
from datetime import date
from decimal import Decimal
from functools import cached_property, lru_cache

from openpyxl.utils import get_column_letter
from pydantic import TypeAdapter, ValidationError

from partrun.catalog_admin.schemas import LeadTimeDays, PackSize, PartNumber, StockQty, normalize_line
from partrun.core.money import Price, round_unit_price
from partrun.core.schemas import Name
from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField
from partrun.imports.reading.numbers import parse_number
from partrun.imports.reading.refusals import RefusalCause, RowError
from partrun.imports.reading.sheets import UNCALCULATED_FORMULA, Cell, SourceRow
from partrun.imports.reading.tables import Table
from partrun.imports.reading.vocabulary import HEADER_CURRENCY_PATTERN, get_choices, normalize_term

# Excel saves a long number in this form, which has lost its last digits.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d\d")
# Excel keeps 15 significant digits of a number cell.
MAX_EXACT_INTEGER = 10**15 - 1
# Error values in any language: #REF!, #VALEUR!, #¿NOMBRE?, #DIV/0!, #N/A.
FORMULA_ERROR_PATTERN = re.compile(r"#[¡¿]?[A-Z]{3,}(/0)?[!?]|#N/[AD]")
MAX_NUMBER = Decimal("9999999999.9999")
CAUSES_BY_ERROR_TYPE = {
    "string_too_long": RefusalCause.TOO_LONG,
    "int_from_float": RefusalCause.FRACTIONAL_NUMBER,
    "greater_than_equal": RefusalCause.NUMBER_TOO_SMALL,
    "less_than_equal": RefusalCause.NUMBER_TOO_LARGE,
}


class ColumnParser:
    def __init__(self, table: Table, field: ImportField, index: int) -> None:
        value_type = IMPORT_FORMATS[table.kind].field_types[field]
        self.field = field
        self.attribute_name = field.attribute_name
        self.is_price = value_type is Price
        self._is_number = value_type in (Price, PackSize, LeadTimeDays, StockQty)
        self._is_part_number = value_type is PartNumber
        self._is_name = value_type is Name
        self._choices = get_choices(field)
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)
        # Most columns repeat a few values, such as categories, units and quantities.
        self._parse_cached_value = lru_cache(maxsize=1000)(self._parse_value)
        self._table = table
        self._index = index
        header_match = HEADER_CURRENCY_PATTERN.search(table.headers[index])
        self._header_currency = header_match[1].upper() if header_match else None

    def get_cell(self, row: SourceRow) -> Cell:
        return row.cells[self._index] if self._index < len(row.cells) else ""

    def get_currency(self, cell: Cell) -> str | None:
        """Return the currency that a price cell or its header names."""
        return parse_number(str(cell)).currency or self._header_currency

    def parse_cell(self, cell: Cell, row_number: int) -> object:
        if cell == UNCALCULATED_FORMULA:
            cell_reference = f"{get_column_letter(self._index + 1)}{row_number}"
            raise RowError(RefusalCause.UNCALCULATED_FORMULA, self.field, cell_reference)
        return self._parse_cached_value(cell)

    def _parse_value(self, cell: Cell) -> object:
        if isinstance(cell, date):
            raise RowError(RefusalCause.CONVERTED_VALUE, self.field, f"{cell:%Y-%m-%d}")
        if isinstance(cell, Decimal):
            if self._is_part_number and cell > MAX_EXACT_INTEGER:
                raise RowError(RefusalCause.CONVERTED_VALUE, self.field, cell)
        elif FORMULA_ERROR_PATTERN.fullmatch(cell):
            raise RowError(RefusalCause.FORMULA_ERROR, self.field, cell)
        value = self._parse_number(cell) if self._is_number else self._parse_text(str(cell))
        try:
            return self._adapter.validate_python(value)
        except ValidationError as error:
            detail = error.errors()[0]
            if detail["type"] not in CAUSES_BY_ERROR_TYPE:
                raise RowError(RefusalCause.INVALID_VALUE, self.field, cell) from None
            limit = next(iter(detail.get("ctx", {}).values()), "")
            raise RowError(CAUSES_BY_ERROR_TYPE[detail["type"]], self.field, cell, expected=limit) from None

    def _parse_text(self, text: str) -> str:
        if self._is_part_number and SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
            raise RowError(RefusalCause.CONVERTED_VALUE, self.field, text)
        if not self._choices:
            return normalize_line(text) if self._is_name else text
        if normalize_term(text) not in self._choices:
            choices = ", ".join(dict.fromkeys(self._choices.values()))
            raise RowError(RefusalCause.INVALID_CHOICE, self.field, text, expected=choices)
        return self._choices[normalize_term(text)]

    def _parse_number(self, cell: str | Decimal) -> Decimal:
        number = cell if isinstance(cell, Decimal) else self._parse_number_text(cell)
        if number < 0:
            return number
        if number > MAX_NUMBER:
            raise RowError(RefusalCause.NUMBER_TOO_LARGE, self.field, cell)
        return round_unit_price(number) if self.is_price else number

    def _parse_number_text(self, text: str) -> Decimal:
        values_by_separator = parse_number(text).values_by_separator
        values = set(values_by_separator.values())
        if not values:
            raise RowError(RefusalCause.INVALID_NUMBER, self.field, text)
        if len(values) == 1:
            return values.pop()
        if self._decimal_separator is None:
            raise RowError(RefusalCause.AMBIGUOUS_NUMBER, self.field, text)
        return values_by_separator[self._decimal_separator]

    @cached_property
    def _decimal_separator(self) -> str | None:
        """The separator on which the column's unambiguous numbers agree. It costs a pass over the file."""
        separators: set[str] = set()
        for cell in map(self.get_cell, self._table.read_rows()):
            if isinstance(cell, str) and len(values := parse_number(cell).values_by_separator) == 1:
                separators.update(values.keys())
        return separators.pop() if len(separators) == 1 else None
