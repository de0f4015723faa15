import asyncio
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy.exc import IntegrityError

from app.features.appointments.models import Appointment, Slot
from tests.appointments.factories import create_appointment, create_slot
from tests.appointments.steps import (
    book_slot,
    get_ids,
    get_status_codes,
    hold_slot,
    list_available_ids,
)
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json

INDIA = ZoneInfo("Asia/Kolkata")
MONDAY, SUNDAY = 1, 7
SLOT = {"date": "2027-01-18", "startTime": "09:00", "durationMinutes": 30, "mode": "video"}
PATTERN = {
    "startDate": "2027-03-22",
    "endDate": "2027-03-29",
    "weekdays": [MONDAY],
    "startTime": "09:00",
    "endTime": "09:30",
    "durationMinutes": 30,
    "mode": "video",
}


@pytest.fixture
def post_for_doctor(coordinator, doctor):
    def post(url, defaults, actor=coordinator, **fields):
        return actor.client.post(url, json={"doctorId": str(doctor.id), **defaults, **fields})

    return post


@pytest.fixture
def post_slot(post_for_doctor):
    return lambda **fields: post_for_doctor("/slots", SLOT, **fields)


@pytest.fixture
def post_pattern(post_for_doctor):
    return lambda **fields: post_for_doctor("/slot-patterns", PATTERN, **fields)


@pytest.fixture
def clear_day(post_for_doctor):
    return lambda day, **fields: post_for_doctor(
        "/schedule/clear", {"startDate": day, "endDate": day}, **fields
    )


async def list_starts(context, zone=UTC):
    starts = sorted(slot.start for slot in await list_rows(context, Slot))
    return [f"{start.astimezone(zone):%Y-%m-%d %H:%M}" for start in starts]


async def test_pattern_keeps_wall_time_across_a_clock_change(context, post_pattern):
    await post_pattern()

    assert await list_starts(context, INDIA) == ["2027-03-22 14:30", "2027-03-29 13:30"]


async def test_london_evening_slot_is_the_next_day_in_india(context, post_slot):
    await post_slot(startTime="19:00")

    assert await list_starts(context, INDIA) == ["2027-01-19 00:30"]


async def test_pattern_for_a_year_is_one_request(context, post_pattern):
    response = await post_pattern(
        startDate="2027-01-18", endDate="2028-01-16", weekdays=[1, 2, 3, 4, 5], endTime="17:00"
    )

    expected_count = 52 * 5 * 16
    assert get_json(response) == {"createdCount": expected_count}
    assert len(await list_rows(context, Slot)) == expected_count


async def test_pattern_overlap_names_dates_and_creates_nothing(context, post_slot, post_pattern):
    await post_slot(date="2027-03-29", startTime="09:15")
    await post_slot(date="2027-04-12", startTime="08:45")

    response = await post_pattern(endDate="2027-04-30", endTime="10:00")

    assert get_error(response) == (409, "slot_overlap")
    assert response.json()["values"] == ["2027-03-29", "2027-04-12"]
    assert len(await list_rows(context, Slot)) == 2


async def test_nonexistent_time_names_dates_and_creates_nothing(context, post_pattern):
    response = await post_pattern(
        startDate="2027-03-27", endDate="2028-03-26", weekdays=[SUNDAY], startTime="01:00"
    )

    assert get_error(response) == (422, "nonexistent_time")
    assert response.json()["values"] == ["2027-03-28", "2028-03-26"]
    assert await list_rows(context, Slot) == []


async def test_repeated_wall_time_means_its_first_occurrence(post_slot):
    body = get_json(await post_slot(date="2027-10-31", startTime="01:30"))

    assert (body["start"], body["end"]) == ("2027-10-31T00:30:00Z", "2027-10-31T01:00:00Z")


async def test_pattern_skips_times_that_have_passed(context, post_pattern):
    await post_pattern(
        startDate="2027-01-11", endDate="2027-01-11", startTime="08:00", endTime="10:15"
    )

    assert await list_starts(context) == ["2027-01-11 09:30"]


@pytest.mark.parametrize(
    "fields",
    [
        {"endDate": "2027-03-21"},
        {"endDate": "2028-03-23"},
        {"endTime": "09:29"},
        {"endTime": "23:00", "durationMinutes": 5},
        {"endDate": "2027-03-23", "weekdays": [SUNDAY]},
    ],
)
async def test_invalid_pattern_is_refused(post_pattern, fields):
    assert get_error(await post_pattern(**fields)) == (422, "invalid_request")


async def test_parallel_overlapping_patterns_create_one(context, post_pattern):
    responses = await asyncio.gather(
        *(post_pattern(startTime=f"09:0{minute}", endTime="09:45") for minute in range(6))
    )

    assert get_status_codes(responses) == [201] + [409] * 5
    assert len(await list_rows(context, Slot)) == 2


async def test_database_refuses_overlapping_slots(context, doctor, slot):
    with pytest.raises(IntegrityError, match="ex_slot_overlap"):
        await create_slot(context, doctor, 72.25)


async def test_different_doctors_can_share_a_time(post_slot, other_doctor):
    await post_slot()

    assert (await post_slot(doctorId=str(other_doctor.id))).status_code == 201


async def test_slot_in_the_past_is_refused(post_slot):
    assert get_error(await post_slot(date="2027-01-10")) == (422, "slot_in_past")


async def test_slot_requires_a_doctor(post_slot, coordinator):
    response = await post_slot(doctorId=str(coordinator.id))

    assert get_error(response) == (422, "invalid_staff_member")


async def test_only_coordinators_change_slots(
    post_slot, post_pattern, clear_day, patient, doctor, slot
):
    for actor in (patient, doctor):
        responses = [
            await post_slot(actor=actor),
            await post_pattern(actor=actor),
            await clear_day("2027-01-14", actor=actor),
            await actor.client.put(f"/slots/{slot.id}", json=SLOT),
            await actor.client.delete(f"/slots/{slot.id}"),
        ]

        assert get_status_codes(responses) == [403] * 5


async def test_edit_can_overlap_the_slots_previous_time(context, coordinator, slot):
    details = SLOT | {"date": "2027-01-14", "startTime": "09:15"}

    await coordinator.client.put(f"/slots/{slot.id}", json=details)

    assert await list_starts(context) == ["2027-01-14 09:15"]


async def test_holder_cannot_book_an_edited_slot(patient, coordinator, slot):
    await hold_slot(patient, slot)

    await coordinator.client.put(f"/slots/{slot.id}", json=SLOT)

    assert get_error(await book_slot(patient, slot)) == (409, "slot_taken")


async def test_refused_edit_keeps_the_slot(post_slot, patient, coordinator, slot):
    await post_slot()

    response = await coordinator.client.put(f"/slots/{slot.id}", json=SLOT)

    assert get_error(response) == (409, "slot_overlap")
    assert str(slot.id) in await list_available_ids(patient)


async def test_booked_slot_cannot_be_edited_or_removed(coordinator, appointment):
    url = f"/slots/{appointment.slot_id}"

    assert get_error(await coordinator.client.put(url, json=SLOT)) == (409, "slot_booked")
    assert get_error(await coordinator.client.delete(url)) == (409, "slot_booked")


async def test_parallel_removal_and_booking_have_one_success(context, patient, coordinator, slot):
    booking, removal = await asyncio.gather(
        book_slot(patient, slot), coordinator.client.delete(f"/slots/{slot.id}")
    )

    assert (booking.status_code, removal.status_code) in [(201, 409), (409, 204)]
    assert len(await list_rows(context, Slot)) == len(await list_rows(context, Appointment))


async def test_clear_removes_free_and_held_slots_but_no_booking(
    context, clear_day, patient, doctor, slot
):
    await hold_slot(patient, slot)
    await create_slot(context, doctor, 73)
    await create_appointment(context, patient, doctor, 74)

    response = await clear_day("2027-01-14")

    assert get_json(response) == {"removedCount": 2, "bookedCount": 1}
    assert await list_starts(context) == ["2027-01-14 11:00"]


async def test_clear_uses_the_clinics_dates_and_one_doctor(
    context, clear_day, doctor, other_doctor
):
    # 23:00 UTC is the start of the next day in London during summer time.
    await create_slot(context, doctor, start=datetime(2027, 6, 6, 23, tzinfo=UTC))
    kept_slots = [
        await create_slot(context, doctor, start=datetime(2027, 6, 7, 23, tzinfo=UTC)),
        await create_slot(context, other_doctor, start=datetime(2027, 6, 7, 12, tzinfo=UTC)),
    ]

    await clear_day("2027-06-07")

    assert set(get_ids(*await list_rows(context, Slot))) == set(get_ids(*kept_slots))
