"""Walks every route in the OpenAPI file. A new route fails here until it has a case."""

import json
import pkgutil
from importlib import import_module

import pytest

from dev.write_openapi import OPENAPI_FILE
from tests.access import cases
from tests.access.case import Scenario, Scope
from tests.support.database import list_audit_entries
from tests.support.responses import get_error

CASE_MODULES = [
    import_module(f"{cases.__name__}.{module.name}")
    for module in pkgutil.iter_modules(cases.__path__)
]
CASES = {name: case for module in CASE_MODULES for name, case in module.CASES.items()}
PUBLIC_OPERATIONS = {
    name for module in CASE_MODULES for name in getattr(module, "PUBLIC_OPERATIONS", ())
}
OPERATIONS = [
    (operation["operationId"], method, path)
    for path, operations in json.loads(OPENAPI_FILE.read_text())["paths"].items()
    for method, operation in operations.items()
]
ROUTES = {name: (method, path) for name, method, path in OPERATIONS}


@pytest.fixture(params=sorted(ROUTES.keys() - PUBLIC_OPERATIONS))
def operation_id(request):
    return request.param


@pytest.fixture
async def case(operation_id, context, clock, patient, doctor, coordinator):
    return await CASES[operation_id](Scenario(context, clock, patient, doctor, coordinator))


@pytest.fixture
def send_request(operation_id, case, patient):
    method, path = ROUTES[operation_id]
    url = path.format(patientId=patient.id, **case.path)
    return lambda client: client.request(method, url, **case.request)


def test_operation_ids_are_unique():
    assert len(ROUTES) == len(OPERATIONS)


def test_every_route_is_public_or_has_a_case():
    assert ROUTES.keys() == PUBLIC_OPERATIONS | CASES.keys()


async def test_route_refuses_anonymous_caller(send_request, anonymous_client):
    assert get_error(await send_request(anonymous_client)) == (401, "unauthenticated")


async def test_route_hides_patient_from_outsiders(
    case, send_request, patient, other_patient, other_doctor, other_coordinator
):
    for outsider in (other_patient, other_doctor, other_coordinator):
        response = await send_request(outsider.client)

        if case.scope is Scope.PATIENT:
            assert get_error(response) == (403, "no_access")
        assert response.status_code < 500
        assert str(patient.id) not in response.text
        assert "Priya" not in response.text


async def test_route_audits_patient_data(case, send_request, context, patient):
    entries_before = await list_audit_entries(context, patient.id, actor_id=case.actor.id)

    response = await send_request(case.actor.client)

    assert response.is_success, response.text
    entries_after = await list_audit_entries(context, patient.id, actor_id=case.actor.id)
    if case.scope is Scope.NO_PATIENT_DATA:
        assert str(patient.id) not in response.text
    else:
        assert len(entries_after) > len(entries_before)
