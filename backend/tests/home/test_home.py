from app.features.appointments.models import AppointmentStatus
from app.features.billing.models import Currency, InvoiceStatus
from tests.appointments.factories import create_appointment
from tests.billing.factories import create_invoice
from tests.intake.factories import save_answers
from tests.messages.factories import send_message
from tests.support.responses import get_error, get_json
from tests.updates.factories import post_update


async def get_home(patient):
    return get_json(await patient.client.get("/home"))


async def test_home_of_a_new_patient_is_empty(patient):
    home = await get_home(patient)

    assert (home["fullName"], home["doctorName"]) == ("Priya Nair", "Dr Helen Marsh")
    assert (home["intake"]["percent"], home["unreadMessageCount"]) == (0, 0)
    assert (home["nextAppointment"], home["unpaidTotals"], home["latestUpdates"]) == (None, [], [])


async def test_home_names_no_doctor_while_the_team_is_unassigned(create_patient):
    patient = await create_patient(doctor=None, coordinator=None)

    assert (await get_home(patient))["doctorName"] is None


async def test_home_shows_intake_progress(patient):
    await save_answers(patient, {"has_allergies": False})

    assert 0 < (await get_home(patient))["intake"]["percent"] < 100


async def test_home_shows_the_earliest_active_appointment(context, patient, doctor):
    await create_appointment(context, patient, doctor, -24)
    await create_appointment(context, patient, doctor, 24, AppointmentStatus.CANCELLED)
    await create_appointment(context, patient, doctor, 96)
    expected = await create_appointment(context, patient, doctor, 48, AppointmentStatus.REQUESTED)

    assert (await get_home(patient))["nextAppointment"]["id"] == str(expected.id)


async def test_home_counts_unread_messages_from_the_care_team(patient, doctor, coordinator):
    for sender in (patient, doctor, coordinator):
        await send_message(sender, patient)

    assert (await get_home(patient))["unreadMessageCount"] == 2


async def test_home_totals_issued_invoices_per_currency(context, patient):
    await create_invoice(context, patient.id, 100)
    await create_invoice(context, patient.id, 200)
    await create_invoice(context, patient.id, 400, currency=Currency.INR)
    await create_invoice(context, patient.id, 800, status=InvoiceStatus.DRAFT)

    totals = (await get_home(patient))["unpaidTotals"]

    assert {total["currency"]: total["totalMinor"] for total in totals} == {"GBP": 300, "INR": 400}


async def test_home_shows_three_updates_and_counts_every_unread_one(patient, doctor, clock):
    for title in "ABCD":
        clock.advance(minutes=1)
        await post_update(doctor, patient, title=title)

    home = await get_home(patient)

    assert [update["title"] for update in home["latestUpdates"]] == ["D", "C", "B"]
    assert home["unreadUpdateCount"] == 4


async def test_staff_have_no_home(doctor):
    assert get_error(await doctor.client.get("/home")) == (403, "no_access")
