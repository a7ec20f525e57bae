import pytest

from tests.imports.files import list_causes


def create_price_list(*prices):
    return "SKU;Price\n" + "".join(f"A{index};{price}\n" for index, price in enumerate(prices))


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("27,83", "27.83"),
        ("27,83\u00a0$", "27.83"),
        ("$1,234.50", "1234.50"),
        ("1.234,50", "1234.50"),
        ("1\u202f234,50", "1234.50"),
        ("1,234,567", "1234567.00"),
        ("0,035", "0.035"),
        (".5", "0.50"),
        ("2.3E-03", "0.0023"),
        ("3.33335", "3.3334"),
    ],
)
def test_price_notation(validate_content, text, expected_price):
    assert validate_content(create_price_list(text))["rows"][0]["unitPrice"] == expected_price


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("1,234", "ambiguous_number"),
        ("1.234", "ambiguous_number"),
        ("1,23,4", "invalid_number"),
        ("NaN", "invalid_number"),
        ("5K", "invalid_number"),
        ("-1", "number_too_small"),
        ("1e99", "number_too_large"),
        ("", "missing_value"),
    ],
)
def test_invalid_price_is_refused(validate_content, text, expected_cause):
    assert list_causes(validate_content(create_price_list(text))) == [(2, expected_cause)]


@pytest.mark.parametrize(("other_price", "expected_price"), [("3.45", "1234.00"), ("3,45", "1.234")])
def test_later_row_resolves_an_ambiguous_number(validate_content, other_price, expected_price):
    assert validate_content(create_price_list("1,234", other_price))["rows"][0]["unitPrice"] == expected_price


def test_column_with_both_notations_resolves_nothing(validate_content):
    assert list_causes(validate_content(create_price_list("1,234", "3.45", "3,45"))) == [
        (2, "ambiguous_number")
    ]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("SKU,Qty\nA,2.5\n", "fractional_number"),
        ("SKU,Min,Max\nA,9,5\n", "above_max"),
        ("SKU,Archived\nA,maybe\n", "invalid_choice"),
        (f"SKU,Name\nA,{'x' * 201}\n", "too_long"),
        ("SKU,Price,Pack size\nA,3.45,100\n", "pack_price_required"),
        ("SKU,Price,Pack size,Pack price\nA,2.00,10,10.00\n", "price_mismatch"),
    ],
)
def test_invalid_row_is_refused(validate_content, content, expected_cause):
    assert list_causes(validate_content(content)) == [(2, expected_cause)]


def test_line_break_in_a_full_name_becomes_a_space(validate_content):
    [row] = validate_content('Email,Name\nana@example.com,"Ana\nRuiz"\n', kind="users")["rows"]

    assert row["fullName"] == "Ana Ruiz"


def test_duplicate_sku_names_the_first_row(validate_content):
    [error] = validate_content("SKU,Name\nab-1,Filter\nAB-1,Belt\n")["errors"]

    assert (error["rowNumber"], error["cause"], error["expected"]) == (3, "duplicate_row", "2")


def test_column_option_overrides_the_matched_header(validate_content):
    result = validate_content("SKU,Name,Label\nA,Old,New\n", "--column", "name=label")

    assert result["rows"] == [{"sku": "A", "name": "New"}]


def test_repeated_header_name_is_refused(validate_content):
    assert list_causes(validate_content("SKU,Price,Price\nA,1,2\n")) == [(None, "import_column_ambiguous")]


def test_long_description_is_truncated_in_the_default_name(validate_content):
    [row] = validate_content(f"SKU,Description\nA,{'x' * 300}\n")["rows"]

    assert (row["name"], row["description"]) == ("x" * 199 + "…", "x" * 300)


def test_line_number_column_is_not_the_name(validate_content):
    rows = validate_content("Item,Part Number,Description\n1,A,Filter\n2,B,Belt\n")["rows"]

    assert [row["name"] for row in rows] == ["Filter", "Belt"]


@pytest.mark.parametrize(
    "header",
    [
        "ITEMNUM,DESCRIPTION,AVGCOST,BINNUM,CURBAL",
        "Material Number,Material Description,Moving price,Storage Bin,Unrestricted",
        "No d’article,Description,Prix coûtant,Localisation,Qté en main",
        "Clave,Descripción del artículo,P. Unitario,Ubicación,Existencia",
    ],
)
def test_headers_of_inventory_exports_are_matched(validate_content, header):
    assert validate_content(f"{header}\nA,Belt,3.45,B-1,4.00\n")["rows"] == [
        {"sku": "A", "name": "Belt", "description": "Belt", "unitPrice": "3.45", "bin": "B-1", "onHand": 4}
    ]
