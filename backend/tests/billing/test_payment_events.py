import asyncio
import hmac
import json
from dataclasses import replace

import pytest

from app.features.billing.models import Invoice
from dev.payment.server import SIGNATURE_HEADER, WEBHOOK_KEY
from tests.billing.driver import DECLINED_CARD, SUCCESS_CARD
from tests.support.database import list_audit_entries, list_rows
from tests.support.responses import get_error


@pytest.fixture
async def payment_id(driver):
    return (await driver.start_payment())["paymentId"]


def list_exception_kinds(invoice):
    return [exception["kind"] for exception in invoice["exceptions"]]


async def has_exception_task(context):
    [invoice] = await list_rows(context, Invoice)
    return invoice.exception_at is not None


async def test_success_event_marks_the_invoice_paid_with_a_receipt(driver):
    payment_id = await driver.submit_card(SUCCESS_CARD)

    await driver.deliver_events()

    invoice = await driver.get_invoice()
    assert invoice["status"] == "paid"
    assert invoice["receipt"] == {
        "paymentId": payment_id,
        "confirmedAt": invoice["paidAt"],
        "amountMinor": 45_000,
        "currency": "GBP",
        "cardNetwork": "Visa",
        "cardLast4": "4242",
    }


async def test_success_event_is_audited_without_an_actor(driver, payment_id, context, patient):
    await driver.send_event(payment_id)

    entries = await list_audit_entries(context, patient.id, actor_id=None, resource="invoice")
    assert [entry.resource_id for entry in entries] == [driver.invoice.id]


async def test_success_event_notifies_the_patients_app(driver, payment_id, patient, connect_socket):
    socket = await connect_socket(patient)

    await driver.send_event(payment_id)

    assert await socket.wait_for_event("patient:update") == {"patientId": str(patient.id)}


async def test_success_failure_success_leaves_one_paid_invoice_and_one_receipt(
    driver, payment_id, clock
):
    await driver.send_event(payment_id)
    paid_invoice = await driver.get_invoice()
    clock.advance(minutes=1)

    await driver.send_event(payment_id, status="failed")
    await driver.send_event(payment_id)

    assert (paid_invoice["status"], paid_invoice["receipt"]["paymentId"]) == ("paid", payment_id)
    assert await driver.get_invoice() == paid_invoice


async def test_parallel_copies_of_an_event_apply_once(driver, payment_id):
    await asyncio.gather(*(driver.send_event(payment_id) for _ in range(5)))

    invoice = await driver.get_invoice()
    assert (invoice["status"], invoice["exceptions"]) == ("paid", [])


async def test_late_progress_event_does_not_undo_a_decline(driver, payment_id):
    await driver.send_event(payment_id, status="failed")

    await driver.send_event(payment_id, status="processing")

    assert (await driver.get_invoice())["paymentState"] == "declined"


@pytest.mark.parametrize("fault", ["unsigned", "wrong_key", "changed_body", "non_ascii_signature"])
async def test_event_without_a_valid_signature_changes_nothing(driver, payment_id, fault):
    event = driver.create_event(payment_id)
    events = {
        "unsigned": replace(event, headers={}),
        "wrong_key": driver.create_event(payment_id, key="another key"),
        "changed_body": replace(event, body=event.body + b" "),
        "non_ascii_signature": replace(event, headers={SIGNATURE_HEADER: b"\xe9"}),
    }
    invoice_before = await driver.get_invoice()

    response = await driver.post_event(events[fault])

    assert get_error(response) == (401, "invalid_signature")
    assert await driver.get_invoice() == invoice_before


async def test_event_for_an_unknown_payment_is_acknowledged(driver, payment_id):
    driver.payments["other"] = driver.payments[payment_id] | {"payment_id": "pay_other"}

    response = await driver.post_event(driver.create_event("other"))

    assert (response.status_code, await driver.get_status()) == (204, "issued")


@pytest.mark.parametrize(
    ("content_type", "expected_status"), [("refund_details", 204), ("payment_details", 422)]
)
async def test_only_payment_events_are_validated(anonymous_client, content_type, expected_status):
    body = json.dumps({"content": {"type": content_type, "object": {}}}).encode()
    headers = {SIGNATURE_HEADER: hmac.digest(WEBHOOK_KEY.encode(), body, "sha512").hex()}

    response = await anonymous_client.post("/payments/webhook", content=body, headers=headers)

    assert response.status_code == expected_status


@pytest.mark.parametrize("fields", [{"amount": 1}, {"amount_received": 1}, {"currency": "INR"}])
async def test_different_amount_or_currency_fails_the_invoice(driver, payment_id, context, fields):
    await driver.send_event(payment_id, **fields)

    invoice = await driver.get_invoice()
    assert (invoice["status"], list_exception_kinds(invoice)) == ("failed", ["amount_mismatch"])
    assert await has_exception_task(context)


async def test_charge_for_a_void_invoice_is_an_exception(driver, context):
    await driver.submit_card(SUCCESS_CARD)
    await driver.void_invoice()

    await driver.deliver_events()

    invoice = await driver.get_invoice()
    assert (invoice["status"], list_exception_kinds(invoice)) == ("void", ["invoice_void"])
    assert await has_exception_task(context)


async def test_success_on_a_superseded_intent_pays_the_invoice(driver):
    first_payment_id = await driver.submit_card(DECLINED_CARD)
    await driver.start_payment()

    await driver.send_event(first_payment_id)

    assert (await driver.get_invoice())["receipt"]["paymentId"] == first_payment_id


async def test_second_charge_is_an_exception_and_keeps_the_receipt(driver):
    first_payment_id = await driver.submit_card(DECLINED_CARD)
    second_payment_id = await driver.submit_card(SUCCESS_CARD)
    await driver.deliver_events()

    await driver.send_event(first_payment_id)

    invoice = await driver.get_invoice()
    assert invoice["receipt"]["paymentId"] == second_payment_id
    assert list_exception_kinds(invoice) == ["already_paid"]


async def test_resolved_exception_stays_resolved_after_a_repeated_event(
    driver, payment_id, context
):
    await driver.void_invoice()
    await driver.send_event(payment_id)

    await driver.resolve_exception(payment_id)
    await driver.send_event(payment_id)

    assert (await driver.get_invoice())["exceptions"] == []
    assert not await has_exception_task(context)


async def test_failed_invoice_is_resolvable_only_after_a_void(driver, payment_id):
    await driver.send_event(payment_id, amount_received=1)

    response_before = await driver.resolve_exception(payment_id)
    await driver.void_invoice()
    response_after = await driver.resolve_exception(payment_id)

    assert (response_before.status_code, response_after.status_code) == (409, 200)
