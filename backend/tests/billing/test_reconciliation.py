import asyncio

import pytest

from app.db.transaction import begin_system_transaction
from app.features.billing.reconciliation import (
    cancel_open_intents,
    has_payment_in_flight,
    reconcile_payments,
)
from tests.billing.driver import ACQUIRER_TIMEOUT_CARD, CHALLENGE_CARD, SUCCESS_CARD


@pytest.fixture
def run_job_after(context, clock):
    async def run(**duration):
        clock.advance(**duration)
        await reconcile_payments(context)

    return run


@pytest.fixture
def is_in_flight(context, patient):
    async def check():
        async with begin_system_transaction(context) as transaction:
            return await has_payment_in_flight(transaction, patient.id)

    return check


@pytest.mark.parametrize("card_number", [SUCCESS_CARD, ACQUIRER_TIMEOUT_CARD])
async def test_job_marks_the_invoice_paid_when_the_event_is_lost(
    driver, run_job_after, card_number
):
    await driver.submit_card(card_number)

    await run_job_after(seconds=30)

    assert await driver.get_status() == "paid"


async def test_job_catches_up_after_an_outage(driver, run_job_after, payment_proxy):
    await driver.submit_card(SUCCESS_CARD)
    payment_proxy.is_available = False
    await run_job_after(hours=1)
    payment_proxy.is_available = True

    await run_job_after(hours=1)

    assert await driver.get_status() == "paid"


async def test_parallel_jobs_retrieve_an_intent_once(driver, context, clock, payment_proxy):
    await driver.start_payment()
    clock.advance(seconds=30)
    payment_proxy.requests.clear()

    await asyncio.gather(reconcile_payments(context), reconcile_payments(context))

    assert len(payment_proxy.requests) == 1


async def test_job_skips_a_terminal_intent(driver, run_job_after, payment_proxy):
    await driver.submit_card(SUCCESS_CARD)
    await driver.deliver_events()
    payment_proxy.requests.clear()

    await run_job_after(hours=1)

    assert payment_proxy.requests == []


@pytest.mark.parametrize(
    ("minutes", "expected_status"), [(14, "requires_customer_action"), (15, "cancelled")]
)
async def test_job_cancels_a_challenge_after_the_inactivity_timeout(
    driver, run_job_after, clock, minutes, expected_status
):
    await driver.start_payment()
    clock.advance(minutes=10)
    await driver.submit_card(CHALLENGE_CARD)
    await driver.deliver_events()

    await run_job_after(minutes=minutes)

    assert driver.list_service_statuses() == [expected_status]


async def test_job_cancels_an_abandoned_challenge_that_it_first_saw_as_processing(
    driver, run_job_after, is_in_flight
):
    payment_id = await driver.submit_card(CHALLENGE_CARD)
    await driver.send_event(payment_id, status="processing", amount_received=None)

    await run_job_after(minutes=15)

    assert not await is_in_flight()


async def test_job_retries_the_cancellation_of_a_void_invoices_intent(
    driver, run_job_after, payment_proxy
):
    await driver.start_payment()
    payment_proxy.is_available = False
    (await driver.void_invoice()).raise_for_status()
    payment_proxy.is_available = True

    await run_job_after(seconds=30)

    assert driver.list_service_statuses() == ["cancelled"]


async def test_job_ends_an_intent_that_never_reached_the_service(
    driver, run_job_after, payment_proxy, is_in_flight
):
    payment_proxy.is_available = False
    await driver.request_payment()
    payment_proxy.is_available = True

    await run_job_after(minutes=15)

    assert not await is_in_flight()


async def test_cancel_open_intents_leaves_no_payment_in_flight(
    driver, context, patient, is_in_flight
):
    await driver.start_payment()
    assert await is_in_flight()

    await cancel_open_intents(context, patient.id)

    assert not await is_in_flight()


async def test_cancel_open_intents_keeps_a_challenge_in_flight(
    driver, context, patient, is_in_flight
):
    await driver.submit_card(CHALLENGE_CARD)
    await driver.deliver_events()

    await cancel_open_intents(context, patient.id)

    assert await is_in_flight()
