"""For each route and caller, no input causes a server error or a response outside the OpenAPI document."""

import json
import os
from urllib.parse import quote

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from partrun.api import create_api
from partrun.core.pagination import encode_cursor
from tests.access_matrix.cases import PLACEHOLDER, build_arguments, parametrize_cases
from tests.order_requests import build_idempotency_header

EXAMPLE_COUNT = int(os.environ.get("PARTRUN_FUZZ_EXAMPLE_COUNT", "3"))
DOCUMENT = create_api().openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)

NIL_UUID = "00000000-0000-0000-0000-000000000000"
BOUNDARY_VALUES = ["", "a\x00b", "%_\\'\"", "9" * 300, "NaN", "0001-01-01", "9999-12-31", -1, 2**31, 10**30]
# A JSON body can also hold null and an unpaired surrogate.
JSON_BOUNDARY_VALUES = [*BOUNDARY_VALUES, None, "password\ud800"]
FORGED_CURSORS = [
    encode_cursor([*[value] * value_count, NIL_UUID])
    for value in ("\x00", 10**30, "0001-01-01T00:00:00+23:59")
    for value_count in (1, 2)
]


def check_response(entry, response):
    method, path = entry.route.split()
    assert not response.is_server_error, response.text
    SCHEMA[path][method].validate_response(response)


def generate_mutations(value):
    """Yield copies of a JSON value in which one scalar is replaced by a boundary value."""
    if isinstance(value, dict):
        for key, member in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(member))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))
    else:
        yield from JSON_BOUNDARY_VALUES


def list_query_names(entry):
    method, path = entry.route.split()
    parameters = DOCUMENT["paths"][path][method.lower()].get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def send_variant(client, arguments, *, params=None, body=None):
    headers = build_idempotency_header()
    variant = arguments | {"params": (arguments["params"] or {}) | (params or {})}
    if body is not None:
        headers["Content-Type"] = "application/json"
        variant |= {"json": None, "content": json.dumps(body)}
    return client.request(**variant, headers=headers)


def get_first_caller(entry):
    return {min(entry.allowed_callers)}


@parametrize_cases(get_first_caller)
def test_valid_request_gets_documented_response(request, caller_client, entry):
    check_response(entry, send_variant(caller_client, build_arguments(request, entry)))


@parametrize_cases(lambda entry: get_first_caller(entry) if list_query_names(entry) else ())
def test_boundary_value_in_query_is_handled(request, caller_client, entry):
    arguments = build_arguments(request, entry)

    for name in list_query_names(entry):
        for value in FORGED_CURSORS if name == "cursor" else BOUNDARY_VALUES:
            check_response(entry, send_variant(caller_client, arguments, params={name: value}))


@parametrize_cases(lambda entry: get_first_caller(entry) if PLACEHOLDER.search(entry.route) else ())
def test_boundary_value_in_path_is_handled(request, caller_client, entry):
    arguments = build_arguments(request, entry)
    path = entry.route.split()[1]

    # An empty segment selects another route.
    for value in filter(None, BOUNDARY_VALUES):
        url = PLACEHOLDER.sub(quote(str(value)), path)
        check_response(entry, send_variant(caller_client, arguments | {"url": url}))


@parametrize_cases(lambda entry: get_first_caller(entry) if entry.json else ())
def test_boundary_value_in_body_is_handled(request, caller_client, entry):
    arguments = build_arguments(request, entry)

    for body in generate_mutations(arguments["json"]):
        check_response(entry, send_variant(caller_client, arguments, body=body))


@parametrize_cases(lambda entry: entry.allowed_callers if entry.json or list_query_names(entry) else ())
def test_generated_request_is_handled(request, caller_client, entry):
    arguments = build_arguments(request, entry)
    method, path = entry.route.split()
    operation = SCHEMA[path][method]

    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy() | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE))
    def check_case(case):
        body = case.body if entry.json and isinstance(case.body, dict) else None
        check_response(entry, send_variant(caller_client, arguments, params=case.query, body=body))

    check_case()
