from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from partrun.imports.reading import sheets, tables
from tests.imports.files import create_workbook, list_causes, save_workbook

CLEAN_CSV = "SKU,Name,Price\n00123,Filtre plissé,3.45\n"
HEADER = ["SKU", "Name", "Price"]
DATA_ROW = ["00123", "Filtre plissé", 3.45]
EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "byte-order mark": CLEAN_CSV.encode("utf-8-sig"),
    "Windows-1252": CLEAN_CSV.encode("cp1252"),
    "UTF-16 with tabs": CLEAN_CSV.replace(",", "\t").encode("utf-16"),
    "no-break space": CLEAN_CSV.replace(" ", "\u00a0"),
    "direction mark before the SKU": CLEAN_CSV.replace("00123", "\u200e00123"),
    "text formula": CLEAN_CSV.replace("00123", '="00123"'),
    "decomposed accent": CLEAN_CSV.replace("é", "e\u0301"),
    "line break in a name": CLEAN_CSV.replace("Filtre plissé", '"Filtre\r\nplissé"'),
    "carriage returns": CLEAN_CSV.replace("\n", "\r"),
    "semicolons and decimal comma": "SKU;Name;Price\n00123;Filtre plissé;3,45\n",
    "delimiter declaration": "sep=;\nSKU;Name;Price\n00123;Filtre plissé;3.45\n",
    "currency symbol": CLEAN_CSV.replace("3.45", "$3.45 "),
    "padded and recased headers": CLEAN_CSV.replace("SKU,Name,Price", " sku , NAME ,unit_price "),
    "French headers": CLEAN_CSV.replace("SKU,Name,Price", "N° de pièce,Désignation,Prix unitaire"),
    "Spanish headers": CLEAN_CSV.replace("SKU,Name,Price", "Código,Nombre,Precio"),
    "title": f"Parts list, North Plant; January\n\n{CLEAN_CSV}",
    "empty rows": CLEAN_CSV.replace("\n", "\n,,\n\n"),
    "repeated header": f"{CLEAN_CSV}SKU,Name,Price\n",
    "workbook": create_workbook(Parts=[HEADER, DATA_ROW]),
    "second sheet": create_workbook(Notes=[["Read me"], ["Parts"]], Parts=[["Title"], [], HEADER, DATA_ROW]),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES.keys())
def test_file_reads_like_a_clean_one(validate_content, content):
    expected_row = {"sku": "00123", "name": "Filtre plissé", "unitPrice": "3.45"}

    assert validate_content(content) == {"rows": [expected_row], "errors": []}


def test_zero_padded_number_format_keeps_leading_zeros(validate_content):
    workbook = create_workbook(Parts=[HEADER, [123, "Filter", 1]])
    workbook["Parts"]["A2"].number_format = "00000"

    assert validate_content(workbook)["rows"][0]["sku"] == "00123"


def test_merged_cell_applies_to_each_of_its_rows(validate_content):
    workbook = create_workbook(Parts=[["SKU", "Category"], ["A", "HVAC"], ["B"], ["C"]])
    workbook["Parts"].merge_cells("B2:B3")

    assert [row.get("category") for row in validate_content(workbook)["rows"]] == ["HVAC", "HVAC", None]


def test_record_merged_over_two_rows_is_one_row(validate_content):
    workbook = create_workbook(Parts=[["SKU", "Name"], ["A", "Filter"]])
    workbook["Parts"].merge_cells("A2:A3")

    assert validate_content(workbook) == {"rows": [{"sku": "A", "name": "Filter"}], "errors": []}


def test_numeric_workbook_cell_is_not_ambiguous(validate_content):
    workbook = create_workbook(Parts=[HEADER, ["A", "Screw", 1.234]])

    assert validate_content(workbook)["rows"][0]["unitPrice"] == "1.234"


@pytest.mark.parametrize(
    ("sku", "expected_cause"),
    [
        (date(2027, 1, 2), "converted_value"),
        ("1.23457E+12", "converted_value"),
        (1234567890123450000, "converted_value"),
        ("#REF!", "formula_error"),
        ("#N/A", "formula_error"),
        ("#VALEUR!", "formula_error"),
        ("#¿NOMBRE?", "formula_error"),
    ],
)
def test_value_corrupted_by_a_spreadsheet_is_refused(validate_content, sku, expected_cause):
    workbook = create_workbook(Parts=[HEADER, [sku, "Filter", 1]])

    assert list_causes(validate_content(workbook)) == [(2, expected_cause)]


def test_row_numbers_include_titles_and_empty_rows(validate_content):
    assert list_causes(validate_content("Title\n\nSKU,Price\n\nA,free\n")) == [(5, "invalid_number")]


def test_unquoted_delimiter_before_empty_last_column_refuses_its_row(validate_content):
    content = "SKU,Name,Category,Manufacturer\nA,Filter, pleated,HVAC,\nB,Belt,HVAC,\n"

    assert list_causes(validate_content(content)) == [(2, "extra_cells")]


def test_delimiter_after_every_data_row_is_ignored(validate_content):
    assert list_causes(validate_content("SKU,Name\nA,Filter,\nB,Belt,\n")) == []


def test_number_format_with_dashes_gives_the_displayed_sku(validate_content):
    workbook = create_workbook(Parts=[HEADER, [12345, "Filter", 1]])
    workbook["Parts"]["A2"].number_format = r"000\-0000"

    assert validate_content(workbook)["rows"][0]["sku"] == "001-2345"


def test_unquoted_delimiter_refuses_its_row(validate_content):
    assert list_causes(validate_content("SKU,Name,Price\nA,Filter,12,50\n")) == [(2, "extra_cells")]


@pytest.mark.parametrize("valid_row_count", [0, 1])
def test_unclosed_quote_is_reported_with_its_row(validate_content, valid_row_count):
    content = "SKU,Name\n" + "A,Filter\n" * valid_row_count + 'B,"Belt\nC,Fuse\n'

    assert list_causes(validate_content(content)) == [(2 + valid_row_count, "import_row_malformed")]


@pytest.mark.parametrize("content", ["", "SKU,Name,Price\n"])
def test_file_without_data_rows_is_refused(validate_content, content):
    assert list_causes(validate_content(content)) == [(None, "import_file_empty")]


@pytest.mark.parametrize(
    "content",
    [b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64), save_workbook(create_workbook(Parts=[HEADER]))[:900]],
    ids=["xls", "truncated xlsx"],
)
def test_unreadable_file_is_refused(validate_content, content):
    assert list_causes(validate_content(content)) == [(None, "import_file_unreadable")]


def test_file_over_the_size_limit_is_refused(validate_content):
    content = bytes(sheets.MAX_FILE_MEGABYTES * sheets.MEGABYTE + 1)

    assert list_causes(validate_content(content)) == [(None, "import_file_too_large")]


def test_file_over_the_row_limit_is_refused_at_upload(import_client, monkeypatch):
    monkeypatch.setattr(sheets, "MAX_ROW_COUNT", 2)
    monkeypatch.setattr(tables, "MAX_ROW_COUNT", 2)

    assert import_client.upload_file("SKU,Name\nA,a\nB,b\nC,c\n")["code"] == "import_too_many_rows"


@pytest.mark.parametrize("part_name", ["xl/sharedStrings.xml", "xl/styles.xml", "xl/worksheets/sheet1.xml"])
def test_workbook_that_unpacks_to_far_more_is_refused(validate_content, part_name):
    file = BytesIO()
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(part_name, b" " * 70 * sheets.MEGABYTE)

    assert list_causes(validate_content(file.getvalue())) == [(None, "import_workbook_too_large")]
