import json
from base64 import b64encode
from decimal import Decimal
from xml.sax.saxutils import escape

import pytest
from hypothesis import given
from hypothesis import strategies as st
from typer.testing import CliRunner

from partrun.cli import cli
from partrun.punchout.cxml.cart import parse_cxml_cart, parse_cxml_form
from partrun.punchout.errors import CartTooLargeError, MalformedDocumentError
from tests.supplier_documents import build_cart_xml, build_item_xml

LATIN_1_PROLOG = '<?xml version="1.0" encoding="ISO-8859-1"?>'
VALID_CART = build_cart_xml(build_item_xml(qty="12")).encode()


def parse_line(**values):
    [line] = parse_cxml_cart(build_cart_xml(build_item_xml(**values)).encode()).lines
    return line


@given(
    price=st.decimals(min_value=0, max_value=10**8, places=4),
    price_format=st.sampled_from(["{:f}", "{:,f}", "${:,f}", "\n  {:f} "]),
)
def test_price_is_read_exactly_in_every_notation(price, price_format):
    assert parse_line(price=price_format.format(price)).unit_price == price


@given(qty=st.decimals(min_value=0, max_value=10**6, places=6))
def test_quantity_is_never_rounded(qty):
    assert parse_line(qty=f"{qty:f}").qty == qty


@given(description=st.text(st.characters(categories=["L", "N", "P", "S", "Zs"])))
def test_description_keeps_its_text(description):
    assert parse_line(description=escape(description)).description.split() == description.split()


@given(length=st.integers(0, len(VALID_CART) - 1))
def test_truncated_document_is_refused(length):
    with pytest.raises(MalformedDocumentError):
        parse_cxml_cart(VALID_CART[:length])


@pytest.mark.parametrize("price", ["12,50", "0,125", "-1", "NaN", "1e9", "", "1.234,56", "99999999999"])
def test_ambiguous_or_invalid_price_is_refused(price):
    with pytest.raises(MalformedDocumentError, match="Money"):
        parse_line(price=price)


def test_price_basis_is_applied():
    line = parse_line(price="35.00", extra='<PriceBasisQuantity quantity="1000" conversionFactor="1"/>')

    assert (line.literal_price, line.unit_price) == (Decimal("35.00"), Decimal("0.035"))


def test_zero_price_basis_is_refused():
    with pytest.raises(MalformedDocumentError, match="greater than 0"):
        parse_line(extra='<PriceBasisQuantity quantity="0" conversionFactor="1"/>')


def test_short_name_is_separate_from_long_text():
    line = parse_line(description="<ShortName>Chair</ShortName> Leather, with arms")

    assert (line.name, line.description) == ("Chair", "Leather, with arms")


@pytest.mark.parametrize(
    "declaration", ['<!ENTITY a "b">', '<!ENTITY % a "b">', '<!ENTITY a SYSTEM "a.txt">']
)
def test_entity_declaration_is_refused(declaration):
    with pytest.raises(MalformedDocumentError, match="entity declaration"):
        parse_cxml_cart(build_cart_xml(prolog=f"<!DOCTYPE cXML [{declaration}]>").encode())


def test_cart_of_200_lines_is_accepted():
    assert len(parse_cxml_cart(build_cart_xml(build_item_xml() * 200).encode()).lines) == 200


def test_cart_of_201_lines_is_refused():
    with pytest.raises(CartTooLargeError):
        parse_cxml_cart(build_cart_xml(build_item_xml() * 201).encode())


def test_base64_field_takes_precedence_and_follows_encoding_declaration():
    document = build_cart_xml(build_item_xml(description="plissé"), prolog=LATIN_1_PROLOG).encode("latin-1")

    cart = parse_cxml_form(
        [("cxml-urlencoded", build_cart_xml()), ("cXML-Base64", b64encode(document).decode())]
    )

    assert cart.lines[0].name == "plissé"


def test_urlencoded_field_ignores_encoding_declaration():
    document = build_cart_xml(build_item_xml(description="plissé"), prolog=LATIN_1_PROLOG)

    assert parse_cxml_form([("cXML-urlencoded", document)]).lines[0].name == "plissé"


def test_check_cart_prints_lines_as_json(tmp_path):
    (tmp_path / "cart.xml").write_bytes(VALID_CART)

    result = CliRunner().invoke(cli, ["check-cart", str(tmp_path / "cart.xml")])

    [line] = json.loads(result.stdout)["lines"]
    assert (line["supplierPartNo"], line["qty"], line["unitPrice"]) == ("6B925", 12, "14.25")


def test_check_cart_fails_with_the_cause(tmp_path):
    (tmp_path / "cart.xml").write_text("<html/>")

    result = CliRunner().invoke(cli, ["check-cart", str(tmp_path / "cart.xml")])

    assert result.exit_code == 1
    assert "root element is not cXML" in result.output
