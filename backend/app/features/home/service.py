"""Summarizes every area of the patient's record, in a fixed number of statements."""

from uuid import UUID

from sqlalchemy import func, select

from app.db.transaction import Transaction
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.models import PatientProfile
from app.features.accounts.service import build_staff_name_select
from app.features.appointments.queries import fetch_next_appointment
from app.features.audit.models import AuditResource
from app.features.billing.service import summarize_unpaid_invoices
from app.features.home.schemas import HomeResponse
from app.features.intake.service import load_intake_progress
from app.features.messages.models import Thread
from app.features.messages.queries import READER_ID, UNREAD_COUNT
from app.features.updates.feed import load_updates
from app.features.updates.models import Update

LATEST_UPDATE_COUNT = 3


# The parameter reader_id is the patient.
SELECT_OVERVIEW = (
    select(
        PatientProfile.full_name,
        PatientProfile.status,
        PatientProfile.deletion_requested_at,
        build_staff_name_select(PatientProfile.assigned_doctor_id).label("doctor_name"),
        UNREAD_COUNT.label("unread_message_count"),
        select(func.count())
        .where(Update.patient_id == READER_ID, Update.read_at.is_(None))
        .label("unread_update_count"),
    )
    .join_from(PatientProfile, Thread)
    .where(PatientProfile.patient_id == READER_ID)
)


async def load_home(transaction: Transaction, patient_id: UUID) -> HomeResponse:
    result = await transaction.connection.execute(SELECT_OVERVIEW, {"reader_id": patient_id})
    return HomeResponse(
        **result.mappings().one(),
        clinic_time_zone=transaction.context.settings.clinic.time_zone,
        intake=await load_intake_progress(transaction, patient_id),
        next_appointment=await fetch_next_appointment(transaction, patient_id),
        unpaid_totals=await summarize_unpaid_invoices(transaction, patient_id),
        latest_updates=await load_updates(transaction, patient_id, LATEST_UPDATE_COUNT),
    )


async def get_home(caller: Caller) -> HomeResponse:
    async with begin_patient_read(caller, None, AuditResource.SUMMARY) as transaction:
        return await load_home(transaction, transaction.actor.user_id)
