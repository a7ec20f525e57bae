import pytest

from tests.factories import create_business_unit, create_site, create_store
from tests.responses import get_page_values


@pytest.fixture
def child_business_unit(db_session, business_unit):
    child = create_business_unit(db_session, parent_id=business_unit.id)
    create_store(db_session, create_site(db_session, child, name="Annex"), name="Van 12")
    return child


def list_store_names(client, **params):
    return get_page_values(client.get("/stores", params=params), "name")


@pytest.mark.usefixtures("child_business_unit")
def test_admin_lists_stores_of_subtree_by_site_name(admin_client):
    assert list_store_names(admin_client) == ["Van 12", "North Plant Crib"]


@pytest.mark.usefixtures("child_business_unit")
def test_approver_lists_stores_of_own_business_unit(approver_client):
    assert list_store_names(approver_client) == ["North Plant Crib"]


def test_business_unit_filter_narrows_list(admin_client, child_business_unit):
    assert list_store_names(admin_client, businessUnitId=str(child_business_unit.id)) == ["Van 12"]


def test_business_unit_filter_cannot_widen_scope(approver_client, child_business_unit):
    assert list_store_names(approver_client, businessUnitId=str(child_business_unit.id)) == []


def test_inactive_stores_and_sites_are_omitted(technician_client, db_session, business_unit, site):
    create_store(db_session, site, active=False)
    create_store(db_session, create_site(db_session, business_unit, active=False))

    assert list_store_names(technician_client) == ["North Plant Crib"]


@pytest.mark.usefixtures("child_business_unit")
@pytest.mark.parametrize(
    ("query", "expected"), [("PLANT", ["North Plant Crib"]), ("annex", ["Van 12"]), ("%", [])]
)
def test_search_matches_store_or_site_name(admin_client, query, expected):
    assert list_store_names(admin_client, q=query) == expected
