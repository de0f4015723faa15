from datetime import timedelta

from tests.access.case import RouteCase, Scope, define_case
from tests.appointments.factories import create_appointment, create_slot

SLOT = {"date": "2027-02-01", "startTime": "09:00", "durationMinutes": 30, "mode": "video"}
RANGE = {"startDate": "2027-02-01", "endDate": "2027-02-28"}


def define_appointment_case(role, hours_ahead=96, **request):
    async def create_case(scenario):
        appointment = await create_appointment(
            scenario.context, scenario.patient, scenario.doctor, hours_ahead
        )
        return RouteCase(getattr(scenario, role), {"appointmentId": appointment.id}, request)

    return create_case


def define_slot_case(role, scope, **request):
    async def create_case(scenario):
        slot = await create_slot(scenario.context, scenario.doctor)
        return RouteCase(getattr(scenario, role), {"slotId": slot.id}, request, scope)

    return create_case


def define_doctor_case(body):
    async def create_case(scenario):
        request = {"json": {"doctorId": str(scenario.doctor.id), **body}}
        return RouteCase(scenario.coordinator, request=request, scope=Scope.NO_PATIENT_DATA)

    return create_case


async def create_booking_case(scenario):
    slot = await create_slot(scenario.context, scenario.doctor)
    return RouteCase(scenario.patient, request={"json": {"slotId": str(slot.id)}})


async def create_reschedule_case(scenario):
    slot = await create_slot(scenario.context, scenario.doctor)
    return await define_appointment_case("patient", json={"slotId": str(slot.id)})(scenario)


async def create_confirmation_case(scenario):
    start = scenario.clock.now + timedelta(hours=96)
    return await define_appointment_case("doctor", 96, json={"start": start.isoformat()})(scenario)


async def create_schedule_case(scenario):
    appointment = await create_appointment(scenario.context, scenario.patient, scenario.doctor)
    params = {
        "doctorId": str(scenario.doctor.id),
        "start": appointment.start.isoformat(),
        "end": appointment.end.isoformat(),
    }
    return RouteCase(scenario.doctor, request={"params": params}, scope=Scope.ACTOR)


CASES = {
    "list_appointments": define_case("patient"),
    "get_availability": define_case("patient"),
    "create_slot_hold": define_slot_case("patient", Scope.PATIENT),
    "delete_slot_hold": define_slot_case("patient", Scope.PATIENT),
    "book_appointment": create_booking_case,
    "get_appointment": define_appointment_case("coordinator"),
    "reschedule_appointment": create_reschedule_case,
    "cancel_appointment": define_appointment_case("patient", json={}),
    "confirm_appointment": create_confirmation_case,
    "set_video_url": define_appointment_case("doctor", json={"videoUrl": "https://example.com/a"}),
    "record_outcome": define_appointment_case("doctor", -1, json={"status": "completed"}),
    "get_schedule": create_schedule_case,
    "list_schedule_doctors": define_case("coordinator", Scope.NO_PATIENT_DATA),
    "create_slot": define_doctor_case(SLOT),
    "create_slot_pattern": define_doctor_case(
        {**SLOT, **RANGE, "endTime": "10:00", "weekdays": [1]}
    ),
    "clear_slots": define_doctor_case(RANGE),
    "replace_slot": define_slot_case("coordinator", Scope.NO_PATIENT_DATA, json=SLOT),
    "delete_slot": define_slot_case("coordinator", Scope.NO_PATIENT_DATA),
}
