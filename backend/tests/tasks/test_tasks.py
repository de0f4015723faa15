from datetime import UTC, date, datetime

import pytest

from app.features.appointments.models import AppointmentMode, AppointmentStatus
from app.features.billing.models import InvoiceStatus
from tests.access.case import Scenario
from tests.appointments.factories import create_appointment
from tests.billing.factories import create_invoice
from tests.documents.factories import upload_document
from tests.hormones.factories import create_result
from tests.intake.factories import create_open_edit_request, submit_intake
from tests.support.database import update_profile
from tests.support.responses import get_error, get_json
from tests.updates import actions

VIDEO_URL = "https://video.example/room"


async def list_tasks(staff_member):
    return get_json(await staff_member.client.get("/tasks"))["items"]


async def list_task_types(*staff_members):
    """Return each staff member's task types, in list order."""
    return [[task["type"] for task in await list_tasks(member)] for member in staff_members]


async def test_task_names_its_patient_and_record(context, patient, doctor):
    appointment = await create_appointment(
        context, patient, doctor, 48, AppointmentStatus.REQUESTED
    )

    assert await list_tasks(doctor) == [
        {
            "type": "confirm_booking",
            "recordId": str(appointment.id),
            "patientId": str(patient.id),
            "patientName": "Priya Nair",
            "at": "2027-01-13T09:00:00Z",
        }
    ]


async def test_booking_is_not_a_task_for_the_coordinator(context, patient, doctor, coordinator):
    await create_appointment(context, patient, doctor, status=AppointmentStatus.REQUESTED)

    assert await list_tasks(coordinator) == []


async def test_confirmed_video_appointment_needs_a_link(context, patient, doctor, coordinator):
    await create_appointment(context, patient, doctor, 48)
    await create_appointment(context, patient, doctor, 72, video_url=VIDEO_URL)
    await create_appointment(context, patient, doctor, 96, mode=AppointmentMode.IN_PERSON)

    assert await list_task_types(doctor, coordinator) == [["add_video_link"]] * 2


async def test_ended_appointment_needs_an_outcome(context, patient, doctor, coordinator):
    await create_appointment(context, patient, doctor, -1)
    await create_appointment(context, patient, doctor, -24, AppointmentStatus.COMPLETED)
    await create_appointment(context, patient, doctor, -48, AppointmentStatus.CANCELLED)

    assert await list_task_types(doctor, coordinator) == [["record_outcome"]] * 2


async def test_appointment_with_a_former_doctor_goes_to_the_current_team(
    context, patient, doctor, other_doctor, coordinator
):
    await create_appointment(context, patient, doctor, status=AppointmentStatus.REQUESTED)

    await update_profile(context, patient.id, assigned_doctor_id=other_doctor.id)

    task_types = await list_task_types(doctor, other_doctor, coordinator)
    assert task_types == [[], ["move_appointment"], ["move_appointment"]]


async def test_patient_entered_result_goes_to_the_doctor(patient, doctor, coordinator):
    await create_result(patient, patient)
    await create_result(doctor, patient)

    assert await list_task_types(doctor, coordinator) == [["verify_result"], []]


async def test_submitted_intake_goes_to_the_doctor(patient, doctor, coordinator):
    await submit_intake(patient)

    assert await list_task_types(doctor, coordinator) == [["review_intake"], []]


async def test_edit_request_goes_to_the_coordinator(patient, coordinator):
    await create_open_edit_request(patient)

    assert await list_task_types(coordinator) == [["decide_edit_request"]]


async def test_only_the_patients_own_upload_is_a_new_document(patient, doctor, coordinator):
    await upload_document(patient)
    await upload_document(doctor, patientId=str(patient.id))

    assert await list_task_types(doctor, coordinator) == [["review_document"]] * 2


async def test_invoice_is_overdue_from_midnight_at_the_clinic(
    context, patient, coordinator, clock, sign_in
):
    await create_invoice(context, patient.id, due_date=date(2027, 7, 1))
    # London is one hour ahead of UTC in July.
    clock.now = datetime(2027, 7, 1, 22, 59, tzinfo=UTC)
    coordinator = await sign_in(coordinator.id)
    assert await list_tasks(coordinator) == []

    clock.advance(minutes=1)

    [task] = await list_tasks(coordinator)
    assert (task["type"], task["at"]) == ("overdue_invoice", "2027-07-01T00:00:00Z")


async def test_payment_exception_goes_to_the_coordinator(
    context, patient, doctor, coordinator, clock
):
    await create_invoice(context, patient.id, status=InvoiceStatus.VOID, exception_at=clock.now)

    assert await list_task_types(doctor, coordinator) == [[], ["resolve_payment"]]


async def test_pending_deletion_goes_to_the_coordinator(
    context, patient, doctor, coordinator, clock
):
    await update_profile(context, patient.id, deletion_requested_at=clock.now)

    assert await list_task_types(doctor, coordinator) == [[], ["pending_deletion"]]


async def test_pages_are_ordered_by_type_then_time(context, patient, doctor):
    outcome = await create_appointment(context, patient, doctor, -24)
    later = await create_appointment(context, patient, doctor, 96, AppointmentStatus.REQUESTED)
    earlier = await create_appointment(context, patient, doctor, 48, AppointmentStatus.REQUESTED)

    first_page = get_json(await doctor.client.get("/tasks", params={"limit": 1}))
    last_page = get_json(
        await doctor.client.get("/tasks", params={"cursor": first_page["nextCursor"]})
    )

    record_ids = [task["recordId"] for task in first_page["items"] + last_page["items"]]
    assert record_ids == [str(earlier.id), str(later.id), str(outcome.id)]


async def test_count_covers_every_assigned_patient(patient, other_patient, doctor):
    await create_result(patient, patient)
    await upload_document(other_patient)

    assert get_json(await doctor.client.get("/tasks/count")) == {"taskCount": 2}


async def test_patient_has_no_tasks(patient):
    assert get_error(await patient.client.get("/tasks")) == (403, "no_access")


@pytest.mark.parametrize(
    "prepare_action",
    [
        actions.prepare_confirmation,
        actions.prepare_video_link,
        actions.prepare_outcome,
        actions.prepare_verification,
        actions.prepare_document_review,
        actions.prepare_overdue_invoice_void,
        actions.prepare_intake_review,
        actions.prepare_edit_approval,
    ],
)
async def test_task_disappears_when_it_is_done(
    prepare_action, context, clock, patient, doctor, coordinator
):
    action = await prepare_action(Scenario(context, clock, patient, doctor, coordinator))
    assert len(await list_tasks(action.actor)) == 1

    await action.send_request()

    assert await list_tasks(action.actor) == []
