import pytest
from hypothesis import HealthCheck, given, settings, strategies
from sqlalchemy import select

from partrun.search.matching import IS_TEXT_MATCH, create_match_parameters
from partrun.search.models import SearchDocument
from tests.search.search_requests import search_names

storable_text = strategies.text(strategies.characters(codec="utf-8", min_codepoint=1), max_size=100)


def test_words_match_across_name_and_description(technician_client, create_indexed_item):
    create_indexed_item("Contactor", description="24V coil")

    assert search_names(technician_client, "24v contactor ") == ["Contactor"]


@pytest.mark.parametrize("query", ["filter 20 x 25 x 2", "fitler 20x25x2", '20" × 25" × 2" filter'])
def test_size_excludes_a_similar_size(technician_client, create_indexed_item, query):
    create_indexed_item("Filter, pleated 20x25x2")
    create_indexed_item("Filter, pleated 20x25x1")

    assert search_names(technician_client, query) == ["Filter, pleated 20x25x2"]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("filters", "Filter, pleated 20x25x2"),
        ("pleated filter", "Filter, pleated 20x25x2"),
        ("ple fil", "Filter, pleated 20x25x2"),
        ("filter 20 x", "Filter, pleated 20x25x2"),
        ("20x25x2", "Filter, 20 in x 25 in x 2 in"),
        ("glove", "Gloves, nitrile"),
        ("batteries", "Battery, AA"),
        ("tuyaux", "Tuyau flexible"),
        ("interruptores", "Interruptor de luz"),
        ("plisse", "Filtre plissé"),
        ("válvula", "VALVULA de bola"),
        ("vbelt", "V-belt A42"),
        ("v belt", "V-belt A42"),
        ("belt a-42", "V-belt A42"),
        ("24 volt relay", "Relay 24VAC"),
        ("breaker 20 amp", "Breaker, 20 A, 1-pole"),
        ("breaker 20a", "Breaker 20 A 1-pole"),
        ("45 mfd", "Capacitor 45 µF"),
        ('valve 3/4"', "Ball valve 3/4 in"),
        ("valve ¾", "Ball valve 3/4 in"),
        ("elbow 1 1/2", "Elbow 1-1/2 in"),
        ("elbow 1½", "Elbow 1-1/2 in"),
        ("bolt 1/4-20", "Hex bolt 1/4-20 x 1 in"),
        ("cable 1,5 mm", "Cable 1.5mm"),
        ("belt for fan", "Fan belt"),
    ],
)
def test_query_finds_name(technician_client, create_indexed_item, query, name):
    create_indexed_item(name)
    create_indexed_item("Mop")

    assert search_names(technician_client, query) == [name]


def test_fraction_excludes_a_mixed_number(technician_client, create_indexed_item):
    create_indexed_item("Elbow 1/2 in")
    create_indexed_item("Elbow 1-1/2 in")

    assert search_names(technician_client, "elbow 1/2") == ["Elbow 1/2 in"]


@pytest.mark.parametrize("field", ["sku", "supplier_part_no", "manufacturer_part_no"])
@pytest.mark.parametrize("query", ["62032rs", "6203-2RS", "6203 2rs", "032r", "bearing 62032rs"])
def test_part_number_matches_without_its_punctuation(technician_client, create_indexed_item, field, query):
    create_indexed_item("Bearing", **{field: "6203-2RS"})

    assert search_names(technician_client, query) == ["Bearing"]


def test_barcode_matches(technician_client, create_indexed_item):
    create_indexed_item("Bearing", barcode="012345678905")

    assert search_names(technician_client, "012345678905") == ["Bearing"]


def test_manufacturer_prefix_matches(technician_client, create_indexed_item):
    create_indexed_item("Thermostat", manufacturer="Northwind")

    assert search_names(technician_client, "northw therm") == ["Thermostat"]


@pytest.mark.parametrize("query", ["%", "___", "' | !", "\\", ":*"])
def test_query_syntax_characters_match_nothing(technician_client, create_indexed_item, query):
    create_indexed_item("Bearing")

    assert search_names(technician_client, query) == []


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(text=storable_text)
def test_item_is_found_by_its_own_name(technician_client, create_indexed_item, text):
    item = create_indexed_item(f"Bearing {text}".strip())

    assert item.name in search_names(technician_client, item.name, limit=100)


@pytest.mark.parametrize(("query", "expected_names"), [("belts", ["belt"]), ("fil", ["filter"]), ("%", [])])
def test_text_match_filters_another_statement(db_session, create_indexed_item, query, expected_names):
    create_indexed_item("Belt")
    create_indexed_item("Filter")

    statement = select(SearchDocument.sort_name).where(IS_TEXT_MATCH)

    assert db_session.scalars(statement, create_match_parameters(query)).all() == expected_names
