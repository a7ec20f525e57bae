"""The causes for which a single row is refused."""

from collections.abc import Hashable
from enum import StrEnum

from partrun.core.schemas import ApiModel
from partrun.imports.reading.fields import ImportField

MAX_QUOTED_VALUE_LENGTH = 80


class RefusalCause(StrEnum):
    MISSING_VALUE = "missing_value"
    INVALID_VALUE = "invalid_value"
    INVALID_CHOICE = "invalid_choice"
    TOO_LONG = "too_long"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    FRACTIONAL_NUMBER = "fractional_number"
    NUMBER_TOO_SMALL = "number_too_small"
    NUMBER_TOO_LARGE = "number_too_large"
    FORMULA_ERROR = "formula_error"
    UNCALCULATED_FORMULA = "uncalculated_formula"
    CONVERTED_VALUE = "converted_value"
    EXTRA_CELLS = "extra_cells"
    DUPLICATE_ROW = "duplicate_row"
    CURRENCY_MISMATCH = "currency_mismatch"
    PACK_PRICE_REQUIRED = "pack_price_required"
    PRICE_MISMATCH = "price_mismatch"
    ABOVE_MAX = "above_max"
    BELOW_RESERVED = "below_reserved"
    NOT_FOUND = "not_found"
    AMBIGUOUS_STORE = "ambiguous_store"
    OUT_OF_SCOPE = "out_of_scope"
    OWN_ACCOUNT = "own_account"


class RowRefusal(ApiModel):
    """`expected` is what `value` was checked against: a limit, a currency, choices or an earlier row."""

    cause: RefusalCause
    field: ImportField | None
    value: str
    expected: str


class RowError(Exception):
    def __init__(
        self, cause: RefusalCause, field: ImportField | None, value: object = "", *, expected: object = ""
    ) -> None:
        super().__init__(f"cause={cause} for field={field}")
        quoted_value = str(value)[:MAX_QUOTED_VALUE_LENGTH]
        self.refusal = RowRefusal(cause=cause, field=field, value=quoted_value, expected=str(expected))


class DuplicateDetector:
    def __init__(self, field: ImportField) -> None:
        self._field = field
        self._first_row_numbers: dict[Hashable, int] = {}

    def require_unique(self, value: str, row_number: int, *, scope: Hashable = None) -> None:
        """Refuse `value` if an earlier row had it in the same `scope`, ignoring case."""
        first_row_number = self._first_row_numbers.setdefault((scope, value.lower()), row_number)
        if first_row_number != row_number:
            raise RowError(RefusalCause.DUPLICATE_ROW, self._field, value, expected=first_row_number)
