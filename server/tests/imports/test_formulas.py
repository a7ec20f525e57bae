from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.imports.files import create_workbook, list_causes, save_workbook

ROWS = [["SKU", "Name", "Qty"], ["A", "Filter", 1], [], ["B", "Belt", "=C2*2"]]
UNCALCULATED_CELL = b'<c r="C4"><f>C2*2</f><v></v></c>'


def create_formula_file(cell_xml, *, needs_recalculation=False):
    """Return ROWS as a workbook whose cell C4 is `cell_xml`. openpyxl cannot write a formula's result."""
    workbook = create_workbook(Parts=ROWS)
    workbook.calculation.fullCalcOnLoad = needs_recalculation
    file = BytesIO()
    with ZipFile(BytesIO(save_workbook(workbook))) as source, ZipFile(file, "w") as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(UNCALCULATED_CELL, cell_xml))
    return file.getvalue()


@pytest.mark.parametrize("result", [0, 2])
def test_saved_result_is_read(validate_content, result):
    content = create_formula_file(b'<c r="C4"><f>C2*2</f><v>%d</v></c>' % result)

    assert validate_content(content)["rows"][1] == {"sku": "B", "name": "Belt", "onHand": result}


def test_saved_empty_text_is_an_empty_cell(validate_content):
    content = create_formula_file(b'<c r="C4" t="str"><f>""</f><v></v></c>')

    assert validate_content(content)["rows"][1] == {"sku": "B", "name": "Belt"}


def test_formula_without_result_is_refused_with_its_cell(validate_content):
    [error] = validate_content(create_formula_file(UNCALCULATED_CELL))["errors"]

    assert error["message"].startswith("On hand: the formula in cell C4 has no saved result.")


def test_default_zero_of_an_uncalculated_workbook_is_refused(validate_content):
    content = create_formula_file(b'<c r="C4"><f>C2*2</f><v>0</v></c>', needs_recalculation=True)

    assert list_causes(validate_content(content)) == [(4, "uncalculated_formula")]


def test_formula_in_an_ignored_column_is_not_an_error(validate_content):
    assert validate_content(create_workbook(Parts=ROWS), "--column", "onHand=")["errors"] == []
