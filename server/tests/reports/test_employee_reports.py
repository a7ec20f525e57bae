import re

import pytest

from partrun.organization.models import Role
from tests.factories import create_business_unit, create_site, create_store, create_user
from tests.pdf_text import extract_text


@pytest.fixture
def client(create_client, db_session, business_unit):
    """The client of an admin whose scope has four employees. ID-9 is outside that scope."""
    airport_store = create_store(db_session, create_site(db_session, business_unit, name="Airport"))
    research_store = create_store(db_session, create_site(db_session, business_unit, name="R&D <north>"))
    child_business_unit = create_business_unit(db_session, parent_id=business_unit.id, name="East")
    create_user(db_session, business_unit, employee_id="ID-2", home_store=research_store, full_name="Nguyễn")
    create_user(db_session, business_unit, employee_id="ID-3", home_store=airport_store)
    create_user(db_session, child_business_unit, employee_id="ID-4", full_name="Luc Bernard", active=False)
    create_user(db_session, create_business_unit(db_session), employee_id="ID-9")
    return create_client(create_user(db_session, business_unit, employee_id="ID-1", role=Role.ADMIN))


def get_employee_ids(report_page):
    return [row["employeeId"] for row in report_page["items"]]


def test_acceptance_12_consolidated_report_lists_every_employee_id(client, business_unit):
    report_page = client.get("/reports/consolidated/rows", params={"businessUnitId": business_unit.id}).json()

    assert get_employee_ids(report_page) == ["ID-1", "ID-2", "ID-3", "ID-4"]


def test_acceptance_12_consolidated_report_exports_as_pdf(client):
    response = client.get("/reports/consolidated")

    assert response.headers["Content-Type"] == "application/pdf"
    assert re.findall(r"ID-\d", extract_text(response.content)) == ["ID-1", "ID-2", "ID-3", "ID-4"]


def test_employee_ids_sort_numerically(client, db_session, business_unit):
    create_user(db_session, business_unit, employee_id="N100")
    create_user(db_session, business_unit, employee_id="N99")

    employee_ids = get_employee_ids(client.get("/reports/consolidated/rows").json())

    assert employee_ids.index("N99") < employee_ids.index("N100")


def test_pdf_marks_deactivated_users(client):
    text = extract_text(client.get("/reports/consolidated").content)

    assert "ID-4 Luc Bernard No site Technician Deactivated" in text


@pytest.mark.parametrize("expected_text", ["Nguyễn", "R&D <north>"])
def test_pdf_prints_names_as_typed(client, expected_text):
    assert expected_text in extract_text(client.get("/reports/site").content)


def test_pdf_is_in_the_user_language(client):
    client.patch("/me", json={"language": "fr-CA"})

    assert "Aucun site · 1 employé" in extract_text(client.get("/reports/site").content)


def test_pdf_without_matches_has_a_total_of_zero(client):
    assert "Total employees 0" in extract_text(client.get("/reports/site", params={"q": "absent"}).content)


def test_site_report_groups_by_site_with_no_site_last(client):
    groups = client.get("/reports/site/rows").json()["groups"]

    assert [group["name"] for group in groups] == ["Airport", "R&D <north>", None]


def test_site_report_filters_by_site(client):
    site_id = client.get("/reports/site/rows").json()["groups"][0]["id"]

    assert get_employee_ids(client.get("/reports/site/rows", params={"siteId": site_id}).json()) == ["ID-3"]


def test_cursor_continues_into_the_group_without_a_site(client):
    cursor = client.get("/reports/site/rows", params={"limit": 2}).json()["nextCursor"]

    assert get_employee_ids(client.get("/reports/site/rows", params={"cursor": cursor}).json()) == ["ID-1"]


def test_totals_cover_all_pages(client):
    report_page = client.get("/reports/consolidated/rows", params={"limit": 1}).json()

    assert (report_page["employeeCount"], report_page["inactiveCount"]) == (4, 1)


def test_search_filters_rows_and_totals(client):
    report_page = client.get("/reports/consolidated/rows", params={"q": "nguyen"}).json()

    assert (get_employee_ids(report_page), report_page["employeeCount"]) == (["ID-2"], 1)


def test_consolidated_report_counts_each_business_unit(client, business_unit):
    groups = client.get("/reports/consolidated/rows").json()["groups"]

    counts = {group["name"]: (group["employeeCount"], group["inactiveCount"]) for group in groups}
    assert counts == {business_unit.name: (3, 0), "East": (1, 1)}


def test_consolidated_report_omits_business_unit_without_matches(client):
    groups = client.get("/reports/consolidated/rows", params={"q": "bernard"}).json()["groups"]

    assert [group["name"] for group in groups] == ["East"]
