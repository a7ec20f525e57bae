def test_facets_list_each_value_once_in_alphabetical_order(technician_client, create_indexed_item):
    create_indexed_item("Valve", category="Plumbing", item_type="Spare part")
    create_indexed_item("Tape", category="Électricité", item_type="Consumable")
    create_indexed_item("Elbow", category="Plumbing", item_type="Spare part")

    assert technician_client.get("/items/facets").json() == {
        "categories": ["Électricité", "Plumbing"],
        "itemTypes": ["Consumable", "Spare part"],
    }


def test_facets_follow_an_edited_category(technician_client, create_indexed_item, update_indexed_item):
    item = create_indexed_item("Valve", category="HVAC")

    update_indexed_item(item, category="Plumbing")

    assert technician_client.get("/items/facets").json()["categories"] == ["Plumbing"]


def test_facets_omit_a_category_whose_items_are_all_archived(
    technician_client, create_indexed_item, update_indexed_item
):
    create_indexed_item("Filter", category="HVAC")
    update_indexed_item(create_indexed_item("Belt", category="HVAC"), archived=True)
    update_indexed_item(create_indexed_item("Valve", category="Plumbing"), archived=True)

    assert technician_client.get("/items/facets").json()["categories"] == ["HVAC"]


def test_facets_omit_the_catalog_of_another_currency(technician_client, create_indexed_item):
    create_indexed_item("Robinet", category="Plomberie", currency="CAD")

    assert technician_client.get("/items/facets").json()["categories"] == []
