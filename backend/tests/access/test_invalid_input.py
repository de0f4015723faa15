"""Sends generated and extreme input to every route. No response may be a 500 or off the schema."""

import json
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode

from dev.write_openapi import OPENAPI_FILE
from tests.access.routes import PUBLIC_OPERATIONS, ROUTES

SCHEMA = schemathesis.openapi.from_path(OPENAPI_FILE)
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "8"))
EXTREME_VALUES = [
    "a\x00b",
    "\ud800",
    "",
    "9" * 400,
    10**30,
    -(2**31) - 1,
    1e308,
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "2199-12-31",
    "2199-12-31T23:59:59Z",
    None,
]


def get_operation(operation_id):
    method, path = ROUTES[operation_id]
    return SCHEMA[path][method]


def generate_examples(operation):
    examples = []

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def build_request(example):
    """Return httpx's arguments. Other bodies and the path keep the route case's valid values."""
    request = {"params": {name: str(value) for name, value in (example.query or {}).items()}}
    if example.media_type == "application/json" and not isinstance(example.body, bytes):
        request |= encode_json(example.body)
    return request


def encode_json(body):
    # Unlike httpx's encoder, json.dumps escapes lone surrogates.
    return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}


def replace_each_leaf(value, replacement):
    """Yield a copy of `value` for each leaf, in which that leaf is `replacement`."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: copy} for copy in replace_each_leaf(item, replacement))
    elif isinstance(value, list) and value:
        yield from ([copy, *value[1:]] for copy in replace_each_leaf(value[0], replacement))
    else:
        yield replacement


def list_extreme_requests(operation, valid_request):
    query_names = [parameter.name for parameter in operation.query]
    for value in EXTREME_VALUES:
        if "json" in valid_request:
            yield from map(encode_json, replace_each_leaf(valid_request["json"], value))
        text = str(value).encode(errors="replace").decode()
        for name in query_names:
            yield {"params": valid_request.get("params", {}) | {name: text}}
        for name in valid_request.get("data", {}):
            yield {"data": valid_request["data"] | {name: text}}


def assert_conforms(operation, response):
    # Schemathesis reads the request's body, which httpx streams for multipart requests.
    request_body = response.request.read()
    assert response.status_code != 500, f"{response.url} {request_body[:500]}"
    if response.headers.get("Content-Type") == "application/json":
        operation.validate_response(response)


async def test_generated_input_as_each_role(
    operation_id, send_request, patient, doctor, coordinator
):
    operation = get_operation(operation_id)

    for example in generate_examples(operation):
        for user in (patient, doctor, coordinator):
            assert_conforms(operation, await send_request(user.client, **build_request(example)))


@pytest.mark.parametrize("public_operation_id", sorted(PUBLIC_OPERATIONS))
async def test_generated_input_to_public_route(public_operation_id, anonymous_client):
    operation = get_operation(public_operation_id)

    for example in generate_examples(operation):
        url = operation.path.format(**dict.fromkeys(example.path_parameters or {}, "unknown"))
        response = await anonymous_client.request(operation.method, url, **build_request(example))

        assert_conforms(operation, response)


async def test_extreme_value_in_each_field(operation_id, case, send_request):
    operation = get_operation(operation_id)

    for request in [*list_extreme_requests(operation, case.request), {}]:
        assert_conforms(operation, await send_request(case.actor.client, **request))
