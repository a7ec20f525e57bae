import pytest

from partrun.purchasing.addresses import PostalAddress, parse_address


@pytest.mark.parametrize(
    ("locality", "expected_fields"),
    [
        ("Peoria, IL 61602", ("Peoria", "IL", "61602")),
        ("New York, New York 10001-1234", ("New York", "New York", "10001-1234")),
        ("Montréal QC H3C 2G7", ("Montréal", "QC", "H3C 2G7")),
        ("Montréal (Québec)  H3C 2G7", ("Montréal", "Québec", "H3C 2G7")),
        ("C.P. 64000 Monterrey, N.L.", ("Monterrey", "N.L.", "64000")),
    ],
)
@pytest.mark.parametrize("separator", ["\n", "\r\n", ", "])
def test_locality_is_split_into_city_state_and_postal_code(separator, locality, expected_fields):
    address = parse_address(f"Dock 4\n80, rue Peel{separator}{locality}")

    assert address == PostalAddress(["Dock 4", "80, rue Peel"], *expected_fields)


def test_country_line_is_not_the_city():
    address = parse_address("12 Mill Rd\nPeoria, IL 61602\nUSA")

    assert address == PostalAddress(["12 Mill Rd"], "Peoria", "IL", "61602")


def test_unrecognized_last_line_is_the_city():
    address = parse_address("Av. Juárez 5\n64000 Monterrey")

    assert address == PostalAddress(["Av. Juárez 5"], "64000 Monterrey", None, None)


@pytest.mark.parametrize("text", ["", " \n", "12 Mill Rd", "Peoria, IL 61602"])
def test_text_without_street_and_city_is_not_an_address(text):
    assert parse_address(text) is None
