import pytest

from tests.access.case import Scenario
from tests.access.routes import CASES, PUBLIC_OPERATIONS, ROUTES


@pytest.fixture
def app(payment_app, payment_proxy):
    """The payment routes succeed only with a configured service."""
    return payment_app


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
    return lambda client, **overrides: client.request(method, url, **case.request | overrides)
