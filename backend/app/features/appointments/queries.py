"""Reads appointments. The caller authorizes."""

from uuid import UUID

from sqlalchemy import and_, bindparam, literal_column, select, tuple_

from app.db.pagination import decode_cursor, encode_cursor
from app.db.rows import fetch_rows
from app.db.transaction import Transaction
from app.features.accounts.models import UserAccount
from app.features.appointments.models import ACTIVE_STATUSES, Appointment
from app.features.appointments.schemas import AppointmentPage, AppointmentResponse

# A generic plan uses the partial index only if the statuses are literals, not parameters.
IS_ACTIVE = Appointment.status.in_([literal_column(f"'{status}'") for status in ACTIVE_STATUSES])
IS_UPCOMING = and_(IS_ACTIVE, Appointment.end > bindparam("now"))

SELECT_APPOINTMENTS = select(
    *Appointment.__table__.columns, UserAccount.staff_name.label("doctor_name")
).join_from(Appointment, UserAccount, UserAccount.id == Appointment.doctor_id)
SELECT_BY_ID = SELECT_APPOINTMENTS.where(Appointment.id == bindparam("appointment_id"))
SELECT_BY_PATIENT = SELECT_APPOINTMENTS.where(Appointment.patient_id == bindparam("patient_id"))
SELECT_UPCOMING = SELECT_BY_PATIENT.where(IS_UPCOMING).order_by(Appointment.start)
SELECT_NEXT = SELECT_UPCOMING.limit(1)
SELECT_PAST = (
    SELECT_BY_PATIENT.where(~IS_UPCOMING)
    .order_by(Appointment.start.desc(), Appointment.id.desc())
    .limit(bindparam("limit"))
)


async def fetch_appointment(transaction: Transaction, appointment_id: UUID) -> AppointmentResponse:
    await transaction.db.flush()
    result = await transaction.connection.execute(SELECT_BY_ID, {"appointment_id": appointment_id})
    return AppointmentResponse.model_validate(result.one())


async def fetch_next_appointment(
    transaction: Transaction, patient_id: UUID
) -> AppointmentResponse | None:
    """Return the earliest requested or confirmed appointment that has not ended."""
    parameters = {"patient_id": patient_id, "now": transaction.now}
    row = (await transaction.connection.execute(SELECT_NEXT, parameters)).first()
    return AppointmentResponse.model_validate(row) if row else None


async def fetch_upcoming_appointments(
    transaction: Transaction, patient_id: UUID
) -> list[AppointmentResponse]:
    """Return the requested or confirmed appointments that have not ended, earliest first."""
    parameters = {"patient_id": patient_id, "now": transaction.now}
    rows = await transaction.connection.execute(SELECT_UPCOMING, parameters)
    return [AppointmentResponse.model_validate(row) for row in rows]


async def fetch_past_appointments(
    transaction: Transaction, patient_id: UUID, cursor: str | None, limit: int
) -> AppointmentPage:
    """Return a page of the ended or cancelled appointments, latest first."""
    statement = SELECT_PAST
    if cursor:
        statement = statement.where(
            tuple_(Appointment.start, Appointment.id) < decode_cursor(cursor)
        )
    parameters = {"patient_id": patient_id, "now": transaction.now, "limit": limit + 1}
    rows = await fetch_rows(transaction, statement, parameters)
    page = AppointmentPage.model_validate({"items": rows[:limit], "next_cursor": None})
    if len(rows) > limit:
        page.next_cursor = encode_cursor(page.items[-1].start, page.items[-1].id)
    return page
