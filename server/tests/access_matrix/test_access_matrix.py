import re
from collections import Counter
from importlib import import_module
from pathlib import Path

import pytest

from partrun.api import create_api
from tests.access_matrix.entry import FilteredEntry, OwnedEntry, ScopedEntry, UnscopedEntry
from tests.order_requests import build_idempotency_header
from tests.pdf_text import extract_text

ENTRIES = [
    entry
    for path in sorted((Path(__file__).parent / "entries").glob("*.py"))
    for entry in import_module(f"tests.access_matrix.entries.{path.stem}").ENTRIES
]
PLACEHOLDER = re.compile(r"\{(\w+)\}")
ROLES = {"technician", "approver", "admin"}


def parametrize_cases(get_callers, entry_type=object):
    cases = [
        pytest.param(entry, caller, id=f"{entry.route} {caller}")
        for entry in ENTRIES
        if isinstance(entry, entry_type)
        for caller in sorted(get_callers(entry))
    ]
    return pytest.mark.parametrize(("entry", "caller"), cases)


def get_placeholder_value(request, name):
    if name.endswith("_id"):
        return str(request.getfixturevalue(name.removesuffix("_id")).id)
    return request.getfixturevalue(name)


def fill_placeholders(request, value):
    if isinstance(value, dict):
        return {key: fill_placeholders(request, member) for key, member in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(request, member) for member in value]
    if isinstance(value, str):
        if match := PLACEHOLDER.fullmatch(value):
            return get_placeholder_value(request, match[1])
        return PLACEHOLDER.sub(lambda match: get_placeholder_value(request, match[1]), value)
    return value


def send_request(request, client, entry):
    for name in entry.fixtures:
        request.getfixturevalue(name)
    method, path = entry.route.split()
    path = PLACEHOLDER.sub(lambda match: entry.path_params.get(match[1], match[0]), path)
    arguments = {"url": path, "params": entry.params, "json": entry.json, "data": entry.form}
    return client.request(
        method,
        **fill_placeholders(request, arguments),
        files=entry.files,
        headers=build_idempotency_header(),
        follow_redirects=False,
    )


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
