from decimal import Decimal

import pytest
from hypothesis import given, strategies
from pydantic import TypeAdapter, ValidationError

from partrun.core.money import Price, round_total, serialize_money

PRICE_ADAPTER = TypeAdapter(Price)


@pytest.mark.parametrize(("amount", "expected"), [("0.125", "0.13"), ("2.675", "2.68"), ("0.1249", "0.12")])
def test_total_is_rounded_half_up(amount, expected):
    assert round_total(Decimal(amount)) == Decimal(expected)


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("0", "0.00"),
        ("1E+3", "1000.00"),
        ("10.5000", "10.50"),
        ("0.0350", "0.035"),
        ("3.33335", "3.3334"),
        ("-4.5", "-4.50"),
    ],
)
def test_money_has_two_to_four_decimals(amount, expected):
    assert serialize_money(Decimal(amount)) == expected


@pytest.mark.parametrize("amount", [Decimal("0.00") * -3, Decimal("-0.00001")])
def test_zero_has_no_sign(amount):
    assert serialize_money(amount) == "0.00"


@given(strategies.decimals(min_value=0, max_value="9999999999.9999", places=4))
def test_price_round_trips_through_json(price):
    assert PRICE_ADAPTER.validate_json(PRICE_ADAPTER.dump_json(price)) == price


@pytest.mark.parametrize("price", ["-0.01", "0.00001", "10000000000", "NaN", "Infinity", "27,83", ""])
def test_invalid_price_is_refused(price):
    with pytest.raises(ValidationError):
        PRICE_ADAPTER.validate_python(price)
