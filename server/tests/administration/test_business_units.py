import pytest

from partrun.organization.models import Language
from tests.factories import create_business_unit, create_item, create_stock_level, create_user
from tests.order_requests import build_catalog_line, submit_order


def post_business_unit(client, parent, **overrides):
    body = {
        "parentId": str(parent.id),
        "code": "MTL",
        "name": "Montréal",
        "country": "CA",
        "currency": "CAD",
        "timeZone": "America/Toronto",
    }
    return client.post("/admin/business-units", json=body | overrides)


def patch_business_unit(client, business_unit, **changes):
    return client.patch(f"/admin/business-units/{business_unit.id}", json=changes)


def test_list_is_in_depth_first_order(admin_client, db_session, business_unit, grandchild_business_unit):
    create_business_unit(db_session, parent_id=business_unit.id, code="WEST", name="West")

    nodes = admin_client.get("/admin/business-units").json()["items"]

    assert [(node["code"], node["depth"]) for node in nodes] == [
        ("RIV", 0),
        ("EAST", 1),
        ("YORK", 2),
        ("WEST", 1),
    ]


def test_list_counts_sites_and_active_users(admin_client, db_session, child_business_unit):
    create_user(db_session, child_business_unit, active=False)

    nodes = admin_client.get("/admin/business-units").json()["items"]

    assert [(node["siteCount"], node["userCount"]) for node in nodes] == [(1, 1), (0, 0)]


def test_create_converts_the_code_to_uppercase(admin_client, business_unit):
    assert post_business_unit(admin_client, business_unit, code="mtl").json()["code"] == "MTL"


def test_create_refuses_a_duplicate_code(admin_client, business_unit):
    response = post_business_unit(admin_client, business_unit, code="RIV")

    assert response.json()["code"] == "duplicate_business_unit_code"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("country", "XX"),
        ("currency", "DEM"),
        ("timeZone", "America/Nowhere"),
        ("code", "A-1"),
        ("autoApproveLimit", "-1"),
        ("autoApproveLimit", "1.005"),
    ],
)
def test_create_refuses_an_invalid_field(admin_client, business_unit, field, value):
    response = post_business_unit(admin_client, business_unit, **{field: value})

    assert list(response.json()["details"]["fields"]) == [f"body.{field}"]


def test_update_sets_the_auto_approve_limit(admin_client, business_unit):
    response = patch_business_unit(admin_client, business_unit, autoApproveLimit="250")

    assert response.json()["autoApproveLimit"] == "250.00"


def test_move_changes_the_parent(admin_client, business_unit, grandchild_business_unit):
    response = patch_business_unit(admin_client, grandchild_business_unit, parentId=str(business_unit.id))

    assert response.json()["parentName"] == business_unit.name


def test_move_below_a_descendant_is_refused(admin_client, child_business_unit, grandchild_business_unit):
    response = patch_business_unit(
        admin_client, child_business_unit, parentId=str(grandchild_business_unit.id)
    )

    assert response.json()["code"] == "business_unit_cycle"


def test_move_out_of_scope_is_refused(admin_client, db_session, child_business_unit):
    other_business_unit = create_business_unit(db_session)

    response = patch_business_unit(admin_client, child_business_unit, parentId=str(other_business_unit.id))

    assert response.status_code == 404


def test_currency_is_mutable_when_only_another_business_unit_has_stock(
    admin_client, db_session, business_unit, store, child_business_unit
):
    create_stock_level(db_session, create_item(db_session, business_unit), store)

    assert patch_business_unit(admin_client, child_business_unit, currency="CAD").json()["currency"] == "CAD"


def test_currency_is_immutable_with_stock(admin_client, db_session, business_unit, store):
    create_stock_level(db_session, create_item(db_session, business_unit), store)

    response = patch_business_unit(admin_client, business_unit, currency="CAD")

    assert response.json()["code"] == "business_unit_in_use"


def test_code_is_immutable_with_an_order(admin_client, db_session, business_unit, store):
    submit_order(admin_client, store, [build_catalog_line(create_item(db_session, business_unit))])

    response = patch_business_unit(admin_client, business_unit, code="NEW")

    assert response.json()["code"] == "business_unit_in_use"


def test_unchanged_code_and_currency_are_accepted_with_stock(admin_client, db_session, business_unit, store):
    create_stock_level(db_session, create_item(db_session, business_unit), store)

    assert patch_business_unit(admin_client, business_unit, code="RIV", currency="USD").status_code == 200


def test_details_count_what_a_deactivation_affects(
    admin_client, db_session, child_business_unit, grandchild_business_unit
):
    create_user(db_session, child_business_unit)
    create_user(db_session, grandchild_business_unit)
    create_user(db_session, grandchild_business_unit, active=False)

    details = admin_client.get(f"/admin/business-units/{child_business_unit.id}").json()

    assert (details["subtreeUserCount"], details["activeDescendantCount"]) == (2, 1)


def test_deactivation_refuses_the_next_request_from_a_descendant(
    admin_client, create_client, db_session, child_business_unit, grandchild_business_unit
):
    client = create_client(create_user(db_session, grandchild_business_unit))

    patch_business_unit(admin_client, child_business_unit, active=False)

    assert client.get("/me").json()["code"] == "business_unit_inactive"


def test_activation_applies_to_one_business_unit(admin_client, child_business_unit, grandchild_business_unit):
    patch_business_unit(admin_client, child_business_unit, active=False)

    details = patch_business_unit(admin_client, child_business_unit, active=True).json()

    assert (details["active"], details["activeDescendantCount"]) == (True, 0)


def test_activation_below_an_inactive_parent_is_refused(
    admin_client, child_business_unit, grandchild_business_unit
):
    patch_business_unit(admin_client, child_business_unit, active=False)

    response = patch_business_unit(admin_client, grandchild_business_unit, active=True)

    assert response.json()["code"] == "target_business_unit_inactive"


def test_own_business_unit_cannot_be_deactivated(admin_client, business_unit):
    response = patch_business_unit(admin_client, business_unit, active=False)

    assert response.json()["code"] == "own_business_unit_deactivation"


def test_region_options_describe_a_country_in_the_admin_language(admin_client):
    admin_client.patch("/me", json={"language": Language.CANADIAN_FRENCH})

    countries = admin_client.get("/admin/region-options").json()["countries"]

    assert {"code": "PE", "name": "Pérou", "currencies": ["PEN"], "timeZones": ["America/Lima"]} in countries
