"""The coordinator's changes to a doctor's slots, given in the clinic's wall time."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_role
from app.features.accounts.models import UserAccount
from app.features.appointments.models import AppointmentMode, Slot, SlotState
from app.features.appointments.schemas import (
    SlotClearResponse,
    SlotCreate,
    SlotDetails,
    SlotPattern,
    SlotPatternResponse,
    SlotRange,
    SlotResponse,
)

# DO NOTHING skips the rows that violate ex_slot_overlap, so one statement finds every overlap.
INSERT_SLOTS = (
    insert(Slot).on_conflict_do_nothing().returning(Slot.id, Slot.start, Slot.end, Slot.mode)
)


def get_clinic_zone(transaction: Transaction) -> ZoneInfo:
    return ZoneInfo(transaction.context.settings.clinic.time_zone)


def format_dates(wall_times: Iterable[datetime]) -> list[str]:
    return sorted({wall_time.date().isoformat() for wall_time in wall_times})


def convert_wall_times(
    zone: ZoneInfo, days: Sequence[date], times: Sequence[time]
) -> list[datetime]:
    """Return each time on each day in UTC. A repeated wall time means its first occurrence."""
    wall_times = [datetime.combine(day, value, zone) for day in days for value in times]
    # A time in a daylight saving gap changes on a round trip through UTC.
    skipped = [value for value in wall_times if value.astimezone(UTC).astimezone(zone) != value]
    if skipped:
        detail = f"the wall time does not exist in {zone.key} on the dates in values"
        raise InvalidInputError(ErrorCode.NONEXISTENT_TIME, detail, format_dates(skipped))
    return [value.astimezone(UTC) for value in wall_times]


async def lock_doctor(transaction: Transaction, doctor_id: UUID) -> None:
    """Serialize changes to the doctor's slots, because overlapping bulk inserts can deadlock."""
    locked_id = await transaction.db.scalar(
        select(UserAccount.id)
        .filter_by(id=doctor_id, role=Role.DOCTOR, deactivated_at=None)
        .with_for_update(key_share=True)
    )
    if locked_id is None:
        raise InvalidInputError(ErrorCode.INVALID_STAFF_MEMBER, "doctorId is not an active doctor")


async def insert_slots(
    transaction: Transaction,
    doctor_id: UUID,
    starts: Sequence[datetime],
    duration_minutes: int,
    mode: AppointmentMode,
) -> list[SlotResponse]:
    """Insert a slot at each of `starts` that is in the future, or none if any overlaps."""
    future_starts = [start for start in starts if start > transaction.now]
    if not future_starts:
        raise InvalidInputError(ErrorCode.SLOT_IN_PAST, "no slot starts in the future")
    duration = timedelta(minutes=duration_minutes)
    result = await transaction.connection.execute(
        INSERT_SLOTS,
        [
            {"doctor_id": doctor_id, "start": start, "end": start + duration, "mode": mode}
            for start in future_starts
        ],
    )
    slots = [SlotResponse(*row) for row in result]
    if overlapping_starts := set(future_starts) - {slot.start for slot in slots}:
        zone = get_clinic_zone(transaction)
        dates = format_dates(start.astimezone(zone) for start in overlapping_starts)
        raise ConflictError(ErrorCode.SLOT_OVERLAP, "slots overlap on the dates in values", dates)
    return slots


async def insert_slot(
    transaction: Transaction, doctor_id: UUID, details: SlotDetails
) -> SlotResponse:
    start_time = time.fromisoformat(details.start_time)
    starts = convert_wall_times(get_clinic_zone(transaction), [details.date], [start_time])
    [slot] = await insert_slots(
        transaction, doctor_id, starts, details.duration_minutes, details.mode
    )
    return slot


async def create_slot(transaction: ActorTransaction, request: SlotCreate) -> SlotResponse:
    authorize_role(transaction.actor, {Role.COORDINATOR})
    await lock_doctor(transaction, request.doctor_id)
    return await insert_slot(transaction, request.doctor_id, request)


async def create_slot_pattern(
    transaction: ActorTransaction, pattern: SlotPattern
) -> SlotPatternResponse:
    authorize_role(transaction.actor, {Role.COORDINATOR})
    await lock_doctor(transaction, pattern.doctor_id)
    day_count = (pattern.end_date - pattern.start_date).days + 1
    all_days = (pattern.start_date + timedelta(days=offset) for offset in range(day_count))
    days = [day for day in all_days if day.isoweekday() in pattern.weekdays]
    if not days:
        detail = "no date from startDate to endDate is one of weekdays"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail, ["weekdays"])
    starts = convert_wall_times(get_clinic_zone(transaction), days, pattern.list_start_times())
    slots = await insert_slots(
        transaction, pattern.doctor_id, starts, pattern.duration_minutes, pattern.mode
    )
    return SlotPatternResponse(created_count=len(slots))


async def delete_slot(transaction: ActorTransaction, slot_id: UUID) -> UUID:
    """Delete a slot that is not booked, and return its doctor's id."""
    authorize_role(transaction.actor, {Role.COORDINATOR})
    doctor_id = await transaction.db.scalar(select(Slot.doctor_id).filter_by(id=slot_id))
    if doctor_id:
        await lock_doctor(transaction, doctor_id)
    slot = await transaction.db.get(Slot, slot_id, with_for_update=True)
    if slot is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"slotId={slot_id} does not exist")
    if slot.state is SlotState.BOOKED:
        raise ConflictError(ErrorCode.SLOT_BOOKED, f"slotId={slot_id} is booked")
    await transaction.db.execute(delete(Slot).filter_by(id=slot_id))
    return slot.doctor_id


async def replace_slot(
    transaction: ActorTransaction, slot_id: UUID, details: SlotDetails
) -> SlotResponse:
    """Replace a slot under a new id, so a client that shows the old time cannot book the new."""
    doctor_id = await delete_slot(transaction, slot_id)
    return await insert_slot(transaction, doctor_id, details)


async def clear_slots(transaction: ActorTransaction, request: SlotRange) -> SlotClearResponse:
    """Delete the range's future slots that are not booked, including held ones."""
    authorize_role(transaction.actor, {Role.COORDINATOR})
    await lock_doctor(transaction, request.doctor_id)
    zone = get_clinic_zone(transaction)
    in_range = (
        Slot.doctor_id == request.doctor_id,
        Slot.start > transaction.now,
        Slot.start >= datetime.combine(request.start_date, time.min, zone),
        Slot.start <= datetime.combine(request.end_date, time.max, zone),
    )
    # Locks in id order, as bookings do.
    states = await transaction.connection.scalars(
        select(Slot.state).where(*in_range).order_by(Slot.id).with_for_update()
    )
    deletion = await transaction.connection.execute(
        delete(Slot).where(*in_range, Slot.state != SlotState.BOOKED)
    )
    return SlotClearResponse(
        removed_count=deletion.rowcount, booked_count=list(states).count(SlotState.BOOKED)
    )
