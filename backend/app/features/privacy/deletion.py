"""Deletion requests. Nothing is removed during the grace period."""

from datetime import datetime, timedelta

from sqlalchemy import select

from app.core.actor import Role
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_role, lock_patient
from app.features.accounts.events import publish_patient_update
from app.features.accounts.models import PatientProfile
from app.features.appointments.queries import fetch_upcoming_appointments
from app.features.audit.models import AuditAction, AuditResource
from app.features.billing.models import Invoice, InvoiceStatus
from app.features.privacy.access import authorize_own_access
from app.features.privacy.schemas import DeletionResponse, UnpaidInvoice

GRACE_PERIOD = timedelta(days=30)
RESOURCE = AuditResource.DELETION_REQUEST


def get_purge_time(profile: PatientProfile, now: datetime) -> datetime:
    return (profile.deletion_requested_at or now) + GRACE_PERIOD


async def load_deletion(transaction: Transaction, profile: PatientProfile) -> DeletionResponse:
    invoices = await transaction.db.execute(
        select(Invoice.id, Invoice.number, Invoice.currency, Invoice.total_minor, Invoice.due_date)
        .filter_by(patient_id=profile.patient_id, status=InvoiceStatus.ISSUED)
        .order_by(Invoice.due_date)
    )
    return DeletionResponse(
        requested_at=profile.deletion_requested_at,
        purge_at=get_purge_time(profile, transaction.now),
        upcoming_appointments=await fetch_upcoming_appointments(transaction, profile.patient_id),
        unpaid_invoices=[UnpaidInvoice.model_validate(invoice) for invoice in invoices],
    )


async def get_deletion(transaction: ActorTransaction) -> DeletionResponse:
    patient_id = await authorize_own_access(transaction, AuditAction.READ, RESOURCE)
    profile = await transaction.db.get_one(PatientProfile, patient_id)
    return await load_deletion(transaction, profile)


async def request_deletion(transaction: ActorTransaction) -> DeletionResponse:
    """Start the grace period. Repeating the request does not extend it."""
    authorize_role(transaction.actor, {Role.PATIENT})
    profile = await lock_patient(transaction, transaction.actor.user_id)
    action = AuditAction.READ if profile.deletion_requested_at else AuditAction.CREATE
    patient_id = await authorize_own_access(transaction, action, RESOURCE)
    profile.deletion_requested_at = profile.deletion_requested_at or transaction.now
    await publish_patient_update(transaction, patient_id)
    return await load_deletion(transaction, profile)


async def cancel_deletion(transaction: ActorTransaction) -> DeletionResponse:
    patient_id = await authorize_own_access(transaction, AuditAction.DELETE, RESOURCE)
    profile = await lock_patient(transaction, patient_id)
    profile.deletion_requested_at = None
    profile.deletion_warned_at = None
    await publish_patient_update(transaction, patient_id)
    return await load_deletion(transaction, profile)
