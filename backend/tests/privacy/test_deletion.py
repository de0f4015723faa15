import asyncio

import pytest

from app.features.billing.models import InvoiceStatus
from app.features.privacy.deletion_warnings import send_deletion_warnings
from tests.appointments.factories import create_appointment, create_slot
from tests.billing.factories import create_invoice
from tests.privacy.factories import request_deletion
from tests.support.responses import get_error, get_json


async def get_deletion(patient):
    return get_json(await patient.client.get("/me/deletion"))


async def list_task_types(staff_member):
    return [task["type"] for task in get_json(await staff_member.client.get("/tasks"))["items"]]


@pytest.fixture
async def deletion(patient):
    return await request_deletion(patient)


async def test_consequences_list_upcoming_appointments_only(context, patient, doctor):
    upcoming = await create_appointment(context, patient, doctor)
    await create_appointment(context, patient, doctor, hours_ahead=-48)

    appointments = (await get_deletion(patient))["upcomingAppointments"]

    assert [appointment["id"] for appointment in appointments] == [str(upcoming.id)]


async def test_consequences_list_issued_invoices_only(context, patient):
    invoices = {
        status: await create_invoice(context, patient.id, status=status) for status in InvoiceStatus
    }

    [unpaid_invoice] = (await get_deletion(patient))["unpaidInvoices"]

    assert unpaid_invoice["id"] == str(invoices[InvoiceStatus.ISSUED].id)


async def test_request_needs_the_word_delete(patient):
    response = await patient.client.post("/me/deletion", json={"confirmation": "yes"})

    assert get_error(response) == (422, "invalid_request")


async def test_repeated_request_keeps_the_30_day_grace_period(clock, patient, deletion):
    clock.advance(days=3)

    assert (await request_deletion(patient))["purgeAt"] == "2027-02-10T09:00:00Z"


async def test_new_session_sees_the_pending_request(clock, patient, sign_in, deletion):
    clock.advance(days=29)

    user = get_json(await (await sign_in(patient.id)).client.get("/me"))

    assert user["patient"]["deletionRequestedAt"] == deletion["requestedAt"]


async def test_booking_is_blocked_during_the_grace_period(context, patient, doctor, deletion):
    slot = await create_slot(context, doctor)

    response = await patient.client.put(f"/patients/{patient.id}/slots/{slot.id}/hold")

    assert get_error(response) == (409, "deletion_pending")


async def test_coordinator_has_a_task_until_the_request_is_cancelled(
    patient, coordinator, deletion
):
    assert await list_task_types(coordinator) == ["pending_deletion"]

    await patient.client.delete("/me/deletion")

    assert await list_task_types(coordinator) == []


async def test_no_warning_is_sent_earlier_than_48_hours(context, clock, smtp_server, deletion):
    clock.advance(days=28, seconds=-1)

    await send_deletion_warnings(context)

    assert smtp_server.mails == []


async def test_warning_is_sent_once_with_the_date(context, clock, patient, smtp_server, deletion):
    clock.advance(days=28)
    await asyncio.gather(send_deletion_warnings(context), send_deletion_warnings(context))
    clock.advance(hours=1)
    await send_deletion_warnings(context)

    [mail] = smtp_server.mails
    assert mail.to == patient.email
    assert "10 February 2027" in mail.text


async def test_warning_is_retried_after_an_smtp_failure(context, clock, smtp_server, deletion):
    clock.advance(days=28)
    smtp_server.is_available = False
    await send_deletion_warnings(context)
    smtp_server.is_available = True
    clock.advance(minutes=15)

    await send_deletion_warnings(context)

    assert len(smtp_server.mails) == 1


async def test_second_request_gets_its_own_warning(context, clock, patient, smtp_server, deletion):
    clock.advance(days=28)
    await send_deletion_warnings(context)
    await patient.client.delete("/me/deletion")
    await request_deletion(patient)
    clock.advance(days=28)

    await send_deletion_warnings(context)

    assert len(smtp_server.mails) == 2
