"""The staff's overview of one patient."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from app.core.actor import STAFF_ROLES
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_patient_access
from app.features.accounts.service import load_patient
from app.features.appointments.queries import fetch_next_appointment
from app.features.audit.models import AuditAction, AuditResource
from app.features.billing.service import summarize_unpaid_invoices
from app.features.cycles.models import CycleStatus
from app.features.cycles.schemas import CycleResponse
from app.features.cycles.service import fetch_cycles
from app.features.documents.models import Document, DocumentStatus
from app.features.hormones.models import ResultSource
from app.features.hormones.queries import fetch_results, select_latest_results
from app.features.intake.service import load_intake_progress
from app.features.patients.schemas import PatientSummaryResponse
from app.features.updates.models import Update

PATIENT_ID = bindparam("patient_id", type_=Uuid)
SELECT_TOTALS = select(
    func.count().label("document_count"),
    func.count()
    .filter(Document.uploader_id == Document.patient_id, Document.reviewed_at.is_(None))
    .label("new_document_count"),
    select(func.max(Update.created_at))
    .where(Update.patient_id == PATIENT_ID)
    .scalar_subquery()
    .label("last_update_at"),
).where(Document.patient_id == PATIENT_ID, Document.status == DocumentStatus.STORED)


def select_current_cycle(cycles: list[CycleResponse]) -> CycleResponse | None:
    running_cycles = [cycle for cycle in cycles if cycle.status is CycleStatus.IN_PROGRESS]
    return max(running_cycles or cycles, key=lambda cycle: cycle.start_date, default=None)


async def get_patient_summary(
    transaction: ActorTransaction, patient_id: UUID
) -> PatientSummaryResponse:
    await authorize_patient_access(
        transaction, patient_id, AuditAction.READ, AuditResource.SUMMARY, roles=STAFF_ROLES
    )
    totals = (await transaction.connection.execute(SELECT_TOTALS, {"patient_id": patient_id})).one()
    results = [
        result for result in await fetch_results(transaction, patient_id) if not result.removed_at
    ]
    return PatientSummaryResponse(
        patient=await load_patient(transaction, patient_id),
        intake=await load_intake_progress(transaction, patient_id),
        document_count=totals.document_count,
        new_document_count=totals.new_document_count,
        result_count=len(results),
        latest_results=select_latest_results(results),
        unverified_results=[
            result
            for result in results
            if result.source is ResultSource.PATIENT and result.verified_by is None
        ],
        current_cycle=select_current_cycle(await fetch_cycles(transaction, patient_id)),
        next_appointment=await fetch_next_appointment(transaction, patient_id),
        unpaid_totals=await summarize_unpaid_invoices(transaction, patient_id),
        last_update_at=totals.last_update_at,
    )
