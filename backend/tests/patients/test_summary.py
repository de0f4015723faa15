import pytest

from tests.appointments.factories import create_appointment
from tests.billing.factories import create_invoice
from tests.cycles.factories import create_cycle
from tests.documents.factories import upload_document
from tests.hormones.factories import create_result
from tests.intake.factories import create_open_edit_request, save_answers
from tests.support.responses import get_error, get_json


@pytest.fixture
def get_summary(patient, doctor):
    async def get():
        return get_json(await doctor.client.get(f"/patients/{patient.id}/summary"))

    return get


async def test_summary_holds_nothing_of_another_patient(
    context, other_patient, doctor, coordinator, get_summary
):
    empty_summary = await get_summary()

    request_id = await create_open_edit_request(other_patient)
    await coordinator.client.post(
        f"/patients/{other_patient.id}/intake/edit-requests/{request_id}/approve"
    )
    await upload_document(other_patient)
    await create_result(other_patient, other_patient)
    await create_cycle(doctor, other_patient)
    await create_appointment(context, other_patient, doctor)
    await create_invoice(context, other_patient.id)

    assert await get_summary() == empty_summary


async def test_summary_is_for_staff_only(patient):
    response = await patient.client.get(f"/patients/{patient.id}/summary")

    assert get_error(response) == (403, "no_access")


async def test_intake_progress_counts_visible_required_questions(patient, get_summary):
    await save_answers(patient, {"has_allergies": True, "preferred_name": "Pat"})

    intake = (await get_summary())["intake"]

    assert (intake["answeredCount"], intake["requiredCount"], intake["percent"]) == (1, 12, 8)


async def test_open_edit_request_is_flagged(patient, get_summary):
    await create_open_edit_request(patient)

    assert (await get_summary())["intake"]["hasOpenEditRequest"] is True


async def test_only_patients_uploads_are_new(patient, doctor, get_summary):
    await upload_document(patient)
    await upload_document(doctor, patientId=str(patient.id))

    summary = await get_summary()

    assert (summary["documentCount"], summary["newDocumentCount"]) == (2, 1)


async def test_latest_and_unverified_results_are_separate(patient, doctor, get_summary):
    clinic_result = await create_result(doctor, patient, takenOn="2027-01-08")
    patient_result = await create_result(patient, patient, takenOn="2026-07-03")

    summary = await get_summary()

    assert summary["latestResults"] == [clinic_result]
    assert summary["unverifiedResults"] == [patient_result]


async def test_cycle_in_progress_precedes_later_planned_cycle(patient, doctor, get_summary):
    cycle = await create_cycle(doctor, patient, status="in_progress", startDate="2027-01-04")
    await create_cycle(doctor, patient, status="planned", startDate="2027-03-01")

    assert (await get_summary())["currentCycle"] == cycle


async def test_summary_has_next_appointment(context, patient, doctor, get_summary):
    await create_appointment(context, patient, doctor, hours_ahead=96)
    appointment = await create_appointment(context, patient, doctor, hours_ahead=48)

    assert (await get_summary())["nextAppointment"]["id"] == str(appointment.id)


async def test_summary_has_unpaid_total(context, patient, get_summary):
    await create_invoice(context, patient.id, total_minor=1999)

    assert [total["totalMinor"] for total in (await get_summary())["unpaidTotals"]] == [1999]
