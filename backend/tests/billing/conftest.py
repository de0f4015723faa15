import pytest

from tests.billing.driver import PaymentDriver
from tests.billing.factories import create_invoice


@pytest.fixture
def app(payment_app, payment_proxy):
    return payment_app


@pytest.fixture
async def invoice(context, patient):
    return await create_invoice(context, patient.id)


@pytest.fixture
def driver(context, invoice, patient, coordinator, anonymous_client, payment_proxy):
    return PaymentDriver(context, invoice, patient, coordinator, anonymous_client, payment_proxy)
