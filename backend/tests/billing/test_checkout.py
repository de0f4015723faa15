import asyncio
import json

import pytest
from structlog.testing import capture_logs

from app.features.billing import checkout, payment_client
from app.features.billing.models import InvoiceStatus, PaymentIntent
from tests.billing.driver import (
    ACQUIRER_TIMEOUT_CARD,
    CHALLENGE_CARD,
    DECLINED_CARD,
    SUCCESS_CARD,
    confirm_card,
)
from tests.billing.factories import create_invoice
from tests.support.database import list_rows
from tests.support.responses import get_error


async def test_pay_returns_the_client_secret_of_an_intent_for_the_total(driver):
    session = await driver.start_payment()

    payment = driver.payments[session["paymentId"]]
    assert (payment["amount"], payment["currency"]) == (45_000, "GBP")
    assert session["clientSecret"] == payment["client_secret"]


async def test_ten_parallel_pay_requests_give_one_intent(driver, context):
    sessions = await asyncio.gather(*(driver.start_payment() for _ in range(10)))

    assert len({session["clientSecret"] for session in sessions}) == 1
    assert len(driver.payments) == len(await list_rows(context, PaymentIntent)) == 1


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (InvoiceStatus.DRAFT, (403, "no_access")),
        (InvoiceStatus.VOID, (409, "invoice_not_payable")),
        (InvoiceStatus.PAID, (409, "invoice_not_payable")),
        (InvoiceStatus.FAILED, (409, "invoice_not_payable")),
    ],
)
async def test_only_an_issued_invoice_is_payable(
    context, patient, payment_proxy, status, expected_error
):
    invoice = await create_invoice(context, patient.id, status=status)

    response = await patient.client.post(f"/invoices/{invoice.id}/pay")

    assert get_error(response) == expected_error
    assert payment_proxy.requests == []


async def test_staff_cannot_pay(driver, coordinator):
    assert get_error(await coordinator.client.post(f"{driver.url}/pay")) == (403, "no_access")


async def test_client_requests_leave_a_charged_invoice_issued(driver, patient):
    await driver.submit_card(SUCCESS_CARD)

    for action in ("pay", "refresh-payment"):
        await patient.client.post(f"{driver.url}/{action}", json={"status": "paid"})

    invoice = await driver.get_invoice()
    assert (invoice["status"], invoice["paymentState"]) == ("issued", "confirming")


@pytest.mark.parametrize("card_number", [SUCCESS_CARD, ACQUIRER_TIMEOUT_CARD])
async def test_pay_creates_no_intent_while_a_charge_is_unconfirmed(driver, card_number):
    await driver.submit_card(card_number)

    session = await driver.start_payment()

    assert (session["state"], session["clientSecret"]) == ("confirming", None)
    assert len(driver.payments) == 1


async def test_decline_returns_its_reason(driver):
    await driver.submit_card(DECLINED_CARD)

    progress = await driver.refresh_payment()

    assert (progress["state"], progress["declineReason"]) == ("declined", "Not enough funds")


async def test_decline_leaves_the_invoice_issued(driver):
    await driver.submit_card(DECLINED_CARD)

    await driver.deliver_events()

    invoice = await driver.get_invoice()
    assert (invoice["status"], invoice["declineReason"]) == ("issued", "Not enough funds")


async def test_pay_after_a_decline_uses_a_new_intent(driver):
    await driver.submit_card(DECLINED_CARD)

    await driver.submit_card(SUCCESS_CARD)

    assert driver.list_service_statuses() == ["failed", "succeeded"]


async def test_pay_reopens_an_unfinished_challenge(driver):
    payment_id = await driver.submit_card(CHALLENGE_CARD)

    session = await driver.start_payment()

    assert (session["paymentId"], session["state"]) == (payment_id, "authenticating")
    assert session["authenticationUrl"].endswith(f"/challenges/{payment_id}")


async def test_challenge_without_a_redirect_is_cancelled(driver):
    payment_id = await driver.submit_card(CHALLENGE_CARD)
    driver.payments[payment_id]["next_action"] = {"type": "three_ds_invoke"}

    assert (await driver.refresh_payment())["state"] == "cancelled"


async def test_pay_cancels_an_inactive_intent_before_replacing_it(driver, clock):
    await driver.start_payment()
    clock.advance(minutes=15)

    await driver.start_payment()

    assert driver.list_service_statuses() == ["cancelled", "requires_payment_method"]


async def test_retry_after_a_lost_response_reuses_the_intent(driver, payment_proxy):
    payment_proxy.lost_response_path = "/payments"
    assert get_error(await driver.request_payment()) == (503, "payment_unavailable")
    assert driver.list_service_statuses() == ["requires_payment_method"]
    payment_proxy.lost_response_path = None

    await driver.submit_card(SUCCESS_CARD)

    assert driver.list_service_statuses() == ["succeeded"]


async def test_pay_creates_no_intent_while_the_last_outcome_is_unknown(
    driver, payment_proxy, clock, context
):
    await driver.submit_card(SUCCESS_CARD)
    payment_proxy.is_available = False
    clock.advance(hours=2)

    assert get_error(await driver.request_payment()) == (503, "payment_unavailable")
    assert len(await list_rows(context, PaymentIntent)) == 1


async def test_pay_withholds_the_secret_of_an_invoice_voided_during_creation(driver, monkeypatch):
    async def void_then_create(*arguments):
        await driver.void_invoice()
        return await payment_client.create_payment(*arguments)

    monkeypatch.setattr(checkout, "create_payment", void_then_create)

    assert get_error(await driver.request_payment()) == (409, "invoice_not_payable")


async def test_void_makes_the_client_secret_unusable(driver):
    session = await driver.start_payment()

    await driver.void_invoice()

    assert (await confirm_card(session, SUCCESS_CARD)).json()["error"]["code"] == "IR_16"


async def test_refresh_does_not_reopen_the_challenge_of_a_void_invoice(driver, payment_proxy):
    await driver.submit_card(CHALLENGE_CARD)
    payment_proxy.is_available = False
    await driver.void_invoice()
    payment_proxy.is_available = True

    progress = await driver.refresh_payment()

    assert (progress["state"], progress["authenticationUrl"]) == ("cancelled", None)


async def test_eleventh_intent_within_an_hour_is_refused(driver):
    for _ in range(10):
        await driver.submit_card(DECLINED_CARD)

    assert get_error(await driver.request_payment()) == (429, "rate_limited")


async def test_service_receives_no_session_token_or_patient_data(driver, patient, payment_proxy):
    await driver.start_payment()
    await driver.void_invoice()

    traffic = repr(payment_proxy.requests)
    private_values = [patient.token, str(patient.id), "Priya", "consultation", "authorization"]
    assert "/cancel" in traffic
    assert [value for value in private_values if value in traffic] == []


async def test_logs_and_responses_hold_no_card_number_or_client_secret(driver):
    with capture_logs() as logs:
        await driver.submit_card(SUCCESS_CARD)
        await driver.deliver_events()

    output = json.dumps([logs, await driver.get_invoice()])
    assert "/payments/webhook" in output
    assert SUCCESS_CARD not in output
    assert "_secret_" not in output


class TestWithoutPaymentService:
    @pytest.fixture
    def app(self, default_app):
        return default_app

    async def test_pay_is_refused(self, driver):
        assert get_error(await driver.request_payment()) == (409, "payment_not_configured")

    async def test_webhook_is_refused(self, anonymous_client):
        response = await anonymous_client.post("/payments/webhook", json={})

        assert get_error(response) == (401, "invalid_signature")
