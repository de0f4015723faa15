"""Summarizes every area of the patient's record, in a fixed number of statements."""

from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, func, select

from app.core.actor import Role
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_patient_access, authorize_role
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.appointments.models import ACTIVE_STATUSES, Appointment
from app.features.audit.models import AuditAction, AuditResource
from app.features.billing.models import Invoice, InvoiceStatus
from app.features.home.schemas import HomeAppointment, HomeBalance, HomeIntake, HomeResponse
from app.features.intake.models import IntakeResponse, IntakeStatus
from app.features.messages.models import Thread
from app.features.messages.queries import READER_ID, UNREAD_COUNT
from app.features.updates.feed import load_updates
from app.features.updates.models import Update

LATEST_UPDATE_COUNT = 3


def build_staff_name_select(staff_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str | None]:
    return select(UserAccount.staff_name).where(UserAccount.id == staff_id).scalar_subquery()


# In each statement, reader_id is the patient.
SELECT_OVERVIEW = (
    select(
        PatientProfile.full_name,
        PatientProfile.status,
        PatientProfile.deletion_requested_at,
        build_staff_name_select(PatientProfile.assigned_doctor_id).label("doctor_name"),
        build_staff_name_select(PatientProfile.coordinator_id).label("coordinator_name"),
        UNREAD_COUNT.label("unread_message_count"),
        select(func.count())
        .where(Update.patient_id == READER_ID, Update.read_at.is_(None))
        .label("unread_update_count"),
    )
    .join_from(PatientProfile, Thread)
    .where(PatientProfile.patient_id == READER_ID)
)
SELECT_NEXT_APPOINTMENT = (
    select(
        Appointment.id,
        Appointment.start,
        Appointment.end,
        Appointment.mode,
        Appointment.status,
        build_staff_name_select(Appointment.doctor_id).label("doctor_name"),
    )
    .where(
        Appointment.patient_id == READER_ID,
        Appointment.status.in_(ACTIVE_STATUSES),
        # An appointment stays until it ends, so a patient who is late can still join it.
        Appointment.end > bindparam("now"),
    )
    .order_by(Appointment.start)
    .limit(1)
)
SELECT_BALANCES = (
    select(
        Invoice.currency,
        func.sum(Invoice.total_minor).label("total_minor"),
        func.count().label("invoice_count"),
        func.min(Invoice.due_date).label("due_date"),
    )
    .where(Invoice.patient_id == READER_ID, Invoice.status == InvoiceStatus.ISSUED)
    .group_by(Invoice.currency)
    .order_by("due_date", Invoice.currency)
)


async def load_intake(transaction: Transaction, patient_id: UUID) -> HomeIntake:
    status = await transaction.db.scalar(
        select(IntakeResponse.status).filter_by(patient_id=patient_id)
    )
    percent = 100 if status is IntakeStatus.SUBMITTED else 0
    return HomeIntake(status=status or IntakeStatus.DRAFT, percent=percent, remaining_count=0)


async def get_home(transaction: ActorTransaction) -> HomeResponse:
    authorize_role(transaction.actor, {Role.PATIENT})
    patient_id, connection = transaction.actor.user_id, transaction.connection
    await authorize_patient_access(transaction, patient_id, AuditAction.READ, AuditResource.SUMMARY)

    parameters = {"reader_id": patient_id, "now": transaction.now}
    overview = (await connection.execute(SELECT_OVERVIEW, parameters)).mappings().one()
    appointment = (await connection.execute(SELECT_NEXT_APPOINTMENT, parameters)).first()
    balances = await connection.execute(SELECT_BALANCES, parameters)
    return HomeResponse(
        **overview,
        clinic_time_zone=transaction.context.settings.clinic.time_zone,
        intake=await load_intake(transaction, patient_id),
        next_appointment=HomeAppointment.model_validate(appointment) if appointment else None,
        balances=[HomeBalance.model_validate(balance) for balance in balances],
        latest_updates=await load_updates(transaction, patient_id, LATEST_UPDATE_COUNT),
    )
