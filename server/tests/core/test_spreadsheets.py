from decimal import Decimal
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import load_workbook

from partrun.core.spreadsheets import escape_formula, unescape_formula, write_csv, write_xlsx


def write_cell(write_rows, value):
    output_file = BytesIO()
    write_rows(output_file, [[value]])
    return output_file


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_escapes_text_that_starts_like_a_formula(text):
    assert write_cell(write_csv, text).getvalue().decode("utf-8-sig") == f"'{text}\r\n"


def test_csv_does_not_escape_a_negative_number():
    assert write_cell(write_csv, Decimal("-1.50")).getvalue().decode("utf-8-sig") == "-1.50\r\n"


def test_xlsx_stores_formula_text_in_a_text_cell():
    cell = load_workbook(write_cell(write_xlsx, "=1+1")).active["A1"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


@given(st.text(alphabet="'=+-@a"))
def test_unescape_formula_reverses_escape_formula(text):
    assert unescape_formula(escape_formula(text)) == text
