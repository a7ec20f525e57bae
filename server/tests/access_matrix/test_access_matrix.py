from collections import Counter

from partrun.api import create_api
from tests.access_matrix.cases import ENTRIES, ROLES, fill_placeholders, parametrize_cases, send_request
from tests.access_matrix.entry import FilteredEntry, OwnedEntry, ScopedEntry, UnscopedEntry
from tests.pdf_text import extract_text


def get_response_text(response):
    is_pdf = response.headers["Content-Type"] == "application/pdf"
    return extract_text(response.content) if is_pdf else response.text


def test_every_route_has_one_entry():
    paths = create_api().openapi()["paths"]
    routes = Counter(
        f"{method.upper()} {path}" for path, operations in paths.items() for method in operations
    )

    assert Counter(entry.route for entry in ENTRIES) == routes


@parametrize_cases(lambda entry: {"anonymous"} - entry.allowed_callers)
def test_anonymous_caller_is_unauthenticated(request, caller_client, entry):
    response = send_request(request, caller_client, entry)

    assert response.status_code == 401, response.text


@parametrize_cases(lambda entry: ROLES - entry.allowed_callers)
def test_other_role_is_forbidden(request, caller_client, entry):
    response = send_request(request, caller_client, entry)

    assert response.status_code == 403, response.text


@parametrize_cases(lambda entry: entry.allowed_callers, (ScopedEntry, OwnedEntry, UnscopedEntry))
def test_allowed_caller_is_accepted(request, caller_client, entry):
    response = send_request(request, caller_client, entry)

    assert (response.json()["code"] if response.is_error else None) == entry.error_code, response.text


@parametrize_cases(lambda entry: entry.allowed_callers, ScopedEntry)
def test_sibling_business_unit_gets_not_found(request, sibling_client, entry):
    response = send_request(request, sibling_client, entry)

    assert response.status_code == 404, response.text


@parametrize_cases(lambda entry: entry.allowed_callers, OwnedEntry)
def test_sibling_business_unit_is_forbidden(request, sibling_client, entry):
    response = send_request(request, sibling_client, entry)

    assert response.status_code == 403, response.text


@parametrize_cases(lambda entry: entry.allowed_callers, FilteredEntry)
def test_allowed_caller_gets_scoped_rows(request, caller_client, entry):
    scoped_text = fill_placeholders(request, entry.scoped_text)

    response = send_request(request, caller_client, entry)

    assert scoped_text in get_response_text(response.raise_for_status())


@parametrize_cases(lambda entry: entry.allowed_callers, FilteredEntry)
def test_sibling_business_unit_gets_no_scoped_rows(request, sibling_client, entry):
    scoped_text = fill_placeholders(request, entry.scoped_text)

    response = send_request(request, sibling_client, entry)

    assert scoped_text not in get_response_text(response.raise_for_status())
