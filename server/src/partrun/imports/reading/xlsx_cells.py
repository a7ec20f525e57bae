"""Conversion of a worksheet's cell to the value that a spreadsheet program shows."""

import re
from datetime import date
from decimal import Decimal

from openpyxl.cell import cell as openpyxl_cell
from openpyxl.utils.escape import unescape

from partrun.imports.reading.sheets import UNCALCULATED_FORMULA, Cell

WorksheetCell = openpyxl_cell.Cell | openpyxl_cell.MergedCell

# Formats for part numbers, such as 00000 and 000-0000.
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"0[0 -]*0")


def _apply_zero_padded_format(number: int, number_format: str) -> str:
    """Fill each 0 of `number_format` with one digit. The first 0 also takes any excess digits."""
    digit_count = number_format.count("0")
    digits = str(number).zfill(digit_count)
    return number_format.replace("0", "{}").format(digits[: 1 - digit_count], *digits[1 - digit_count :])


def convert_cell(cell: WorksheetCell) -> Cell:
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


def convert_formula_result(cell: WorksheetCell, *, needs_recalculation: bool) -> Cell:
    # A calculated empty text has data_type "str". An uncalculated formula has no value, or a default 0.
    is_absent = cell.value is None and cell.data_type == "n"
    is_default = needs_recalculation and not cell.value
    return UNCALCULATED_FORMULA if is_absent or is_default else convert_cell(cell)
