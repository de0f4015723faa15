import httpx
import pytest
from pydantic import SecretStr

from app.features.billing.payment_client import (
    Payment,
    PaymentServiceError,
    check_payment_service,
    parse_payment_response,
)

PAYMENT = {"payment_id": "pay_1", "status": "failed", "amount": 100, "currency": "GBP"}


@pytest.fixture
def settings(context):
    return context.settings.payment


async def test_check_creates_nothing_at_a_working_service(settings, payment_proxy):
    await check_payment_service(settings)

    assert (len(payment_proxy.requests), payment_proxy.server.payments) == (2, {})


@pytest.mark.parametrize(
    ("field", "value"), [("secret_key", SecretStr("wrong")), ("publishable_key", "pk_wrong")]
)
async def test_check_names_the_refused_key(settings, field, value):
    with pytest.raises(PaymentServiceError, match=f"PAYMENT_{field.upper()}"):
        await check_payment_service(settings.model_copy(update={field: value}))


async def test_check_reports_an_unavailable_service(settings, payment_proxy):
    payment_proxy.is_available = False

    with pytest.raises(PaymentServiceError, match="status=502"):
        await check_payment_service(settings)


def test_error_body_with_status_200_is_an_error():
    with pytest.raises(PaymentServiceError, match="code=HE_03"):
        parse_payment_response(httpx.Response(200, json={"error": {"code": "HE_03"}}))


@pytest.mark.parametrize("status", ["processing", "requires_capture", "review", "a_future_status"])
def test_status_that_may_still_charge_is_confirming(status):
    assert Payment(**PAYMENT | {"status": status}).state == "confirming"


@pytest.mark.parametrize(
    ("unified_code", "expected_reason"), [("UE_1000", "Card has expired"), ("UE_9000", "Refused")]
)
def test_decline_reason_prefers_a_mapped_message(unified_code, expected_reason):
    payment = Payment(
        **PAYMENT,
        error_message="Refused",
        unified_code=unified_code,
        unified_message="Card has expired.",
    )

    assert payment.decline_reason == expected_reason
