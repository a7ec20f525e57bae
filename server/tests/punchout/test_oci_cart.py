from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from partrun.punchout.errors import CartTooLargeError, MalformedDocumentError
from partrun.punchout.oci import parse_oci_form


def build_fields(index=1, **overrides):
    values = {"DESCRIPTION": "Tape", "QUANTITY": "1", "PRICE": "2.95"} | overrides
    return [(f"NEW_ITEM-{name}[{index}]", value) for name, value in values.items()]


@given(
    price=st.decimals(min_value=0, max_value=10**8, places=3),
    price_format=st.sampled_from(["{:f}", "{:015f}", " {:f}"]),
    decimal_mark=st.sampled_from(".,"),
)
def test_price_is_read_exactly_in_every_notation(price, price_format, decimal_mark):
    fields = build_fields(PRICE=price_format.format(price).replace(".", decimal_mark))

    assert parse_oci_form(fields).lines[0].unit_price == price


@given(indexes=st.lists(st.integers(0, 500), unique=True, max_size=30))
def test_lines_are_sorted_by_numeric_index(indexes):
    fields = [field for index in indexes for field in build_fields(index, VENDORMAT=str(index))]

    assert [int(line.supplier_part_no) for line in parse_oci_form(fields).lines] == sorted(indexes)


def test_price_is_divided_by_price_unit():
    assert parse_oci_form(build_fields(PRICE="3.50", PRICEUNIT="100")).lines[0].unit_price == Decimal("0.035")


def test_repeated_long_text_is_joined():
    fields = [
        *build_fields(),
        ("NEW_ITEM-LONGTEXT_1:132[]", "Vinyl,"),
        ("NEW_ITEM-LONGTEXT_1:132[]", "black"),
    ]

    assert parse_oci_form(fields).lines[0].description == "Vinyl, black"


def test_missing_price_is_refused():
    with pytest.raises(MalformedDocumentError, match=r"PRICE\[1\]"):
        parse_oci_form(build_fields(PRICE=""))


def test_cart_of_201_lines_is_refused():
    with pytest.raises(CartTooLargeError):
        parse_oci_form([field for index in range(201) for field in build_fields(index)])
