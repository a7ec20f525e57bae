"""Turns the entries into test cases and requests."""

import re
from importlib import import_module
from pathlib import Path

import pytest

from tests.order_requests import build_idempotency_header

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


def build_arguments(request, entry):
    """Create the rows that `entry` needs, and return the arguments of its request."""
    for name in entry.fixtures:
        request.getfixturevalue(name)
    method, path = entry.route.split()
    path = PLACEHOLDER.sub(lambda match: entry.path_params.get(match[1], match[0]), path)
    arguments = {"url": path, "params": entry.params, "json": entry.json, "data": entry.form}
    return fill_placeholders(request, arguments) | {
        "method": method,
        "files": entry.files,
        "follow_redirects": False,
    }


def send_request(request, client, entry):
    return client.request(**build_arguments(request, entry), headers=build_idempotency_header())
