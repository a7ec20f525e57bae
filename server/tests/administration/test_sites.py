import pytest

from tests.factories import create_site, create_store


def test_created_site_is_listed(admin_client, child_business_unit):
    admin_client.post("/admin/sites", json={"businessUnitId": str(child_business_unit.id), "name": "Airport"})

    sites = admin_client.get("/admin/sites", params={"q": "air"}).json()["items"]

    assert [(site["name"], site["businessUnitName"], site["storeCount"]) for site in sites] == [
        ("Airport", "East", 0)
    ]


def test_site_list_continues_from_the_cursor(admin_client, db_session, business_unit, site):
    create_site(db_session, business_unit, name="Airport")
    cursor = admin_client.get("/admin/sites", params={"limit": 1}).json()["nextCursor"]

    second_page = admin_client.get("/admin/sites", params={"cursor": cursor}).json()

    assert [row["name"] for row in second_page["items"]] == [site.name]


@pytest.mark.parametrize(
    ("changes", "expected"), [({"name": "Airport"}, "BEDFORD"), ({"externalSiteId": None}, None)]
)
def test_only_an_explicit_null_clears_the_external_site_id(
    admin_client, db_session, business_unit, changes, expected
):
    site = create_site(db_session, business_unit, external_site_id="BEDFORD")

    assert admin_client.patch(f"/admin/sites/{site.id}", json=changes).json()["externalSiteId"] == expected


@pytest.mark.parametrize(("kind", "expected"), [("van", True), ("crib", False), ("warehouse", False)])
def test_self_service_defaults_by_store_kind(admin_client, site, kind, expected):
    response = admin_client.post("/admin/stores", json={"siteId": str(site.id), "name": "New", "kind": kind})

    assert response.json()["selfService"] is expected


def test_deactivated_store_is_excluded_from_the_picker(admin_client, store):
    admin_client.patch(f"/admin/stores/{store.id}", json={"active": False})

    assert admin_client.get("/stores").json()["items"] == []


def test_store_list_of_a_site_includes_inactive_stores(admin_client, db_session, business_unit):
    site = create_site(db_session, business_unit)
    create_store(db_session, site, name="Van 7", active=False)

    stores = admin_client.get("/admin/stores", params={"siteId": site.id}).json()["items"]

    assert [(store["name"], store["active"]) for store in stores] == [("Van 7", False)]
