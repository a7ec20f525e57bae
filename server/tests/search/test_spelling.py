import pytest

from tests.search.search_requests import search_all_pages, search_items, search_names


@pytest.mark.parametrize("query", ["fitler", "filtr", "fillter", "folter", "fitlers"])
def test_one_typo_is_corrected(technician_client, create_indexed_item, query):
    create_indexed_item("Filter")

    assert search_items(technician_client, query)["correctedQuery"] == "filter"


def test_correction_prefers_the_most_frequent_word(technician_client, create_indexed_item):
    for name in ["Belt", "Bolt, hex", "Bolt, carriage"]:
        create_indexed_item(name)

    assert search_items(technician_client, "bxlt")["correctedQuery"] == "bolt"


def test_query_with_results_is_not_corrected(technician_client, create_indexed_item):
    create_indexed_item("Filter")

    assert search_items(technician_client, "filte")["correctedQuery"] is None


def test_word_with_a_digit_is_not_corrected(technician_client, create_indexed_item):
    create_indexed_item("Belt A42")

    assert search_names(technician_client, "belt a43") == []


def test_catalog_word_is_not_corrected_to_fit_a_filter(technician_client, create_indexed_item):
    create_indexed_item("Belt", category="HVAC")
    create_indexed_item("Bolt", category="Fasteners")

    assert search_names(technician_client, "belt", category="Fasteners") == []


def test_prefix_beside_a_typo_is_kept(technician_client, create_indexed_item):
    create_indexed_item("Filter, pleated")
    create_indexed_item("Flea spray")

    assert search_items(technician_client, "fitler plea")["correctedQuery"] == "filter plea"


def test_later_pages_keep_the_correction(technician_client, create_indexed_item):
    create_indexed_item("Filter, bag")
    create_indexed_item("Filter, pleated")

    pages = search_all_pages(technician_client, "fitler", limit=1)

    assert [(page["correctedQuery"], page["items"][0]["name"]) for page in pages] == [
        ("filter", "Filter, bag"),
        ("filter", "Filter, pleated"),
    ]
