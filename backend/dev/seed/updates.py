"""Sample feed entries, linked to the records that the other seeds added."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from app.db.transaction import Transaction
from app.features.accounts.models import UserAccount
from app.features.appointments.announcements import CONFIRMED
from app.features.appointments.models import AppointmentStatus
from app.features.appointments.queries import fetch_upcoming_appointments
from app.features.billing.models import Invoice, InvoiceStatus
from app.features.hormones.models import Marker
from app.features.hormones.queries import fetch_results
from app.features.notifications.models import LinkType
from app.features.updates.models import Update
from dev.seed.people import SampleClinic

# Entries older than this have been read.
READ_AFTER = timedelta(hours=4)

WELCOME_BODY = (
    "I look after your appointments, travel and invoices. Message me whenever you have a "
    "question, and I will reply within one working day."
)
PLAN_BODY = (
    "We will monitor you with scans this week. Please have them at your local clinic and add each "
    "report to Records.\n\nWe will go through them together at your next appointment, and agree "
    "the dates for your travel then."
)


def add_entry(
    transaction: Transaction,
    patient_id: UUID,
    author: UserAccount,
    age_hours: int,
    title: str,
    *,
    post_body: str = "",
    link_type: LinkType | None = None,
    link_id: UUID | None = None,
) -> None:
    age = timedelta(hours=age_hours)
    created_at = transaction.now - age
    transaction.db.add(
        Update(
            patient_id=patient_id,
            author_id=author.id,
            client_id=str(uuid4()) if post_body else None,
            title=title,
            body=post_body,
            link_type=link_type,
            link_id=link_id,
            created_at=created_at,
            read_at=created_at + READ_AFTER if age > READ_AFTER else None,
        )
    )


async def seed_updates(transaction: Transaction, clinic: SampleClinic) -> None:
    patient_id, doctor, coordinator = clinic.patient_id, clinic.doctor, clinic.coordinator
    await transaction.db.flush()
    add_entry(transaction, patient_id, coordinator, 170, "Welcome to Anara", post_body=WELCOME_BODY)
    for planned_patient_id in (patient_id, clinic.other_patient_ids["mei"]):
        add_entry(
            transaction,
            planned_patient_id,
            doctor,
            150,
            "Your plan for this week",
            post_body=PLAN_BODY,
        )

    invoice_id = await transaction.db.scalar(
        select(Invoice.id).filter_by(patient_id=patient_id, status=InvoiceStatus.ISSUED)
    )
    appointment_id = next(
        appointment.id
        for appointment in await fetch_upcoming_appointments(transaction, patient_id)
        if appointment.status is AppointmentStatus.CONFIRMED
    )
    result_id = next(
        result.id
        for result in await fetch_results(transaction, patient_id)
        if result.marker is Marker.AMH
    )
    for author, age_hours, title, link_type, link_id in [
        (coordinator, 72, "You have a new invoice", LinkType.INVOICE, invoice_id),
        (doctor, 24, CONFIRMED.title, LinkType.APPOINTMENT, appointment_id),
        (doctor, 2, "You have a new result", LinkType.HORMONE_RESULT, result_id),
    ]:
        add_entry(
            transaction, patient_id, author, age_hours, title, link_type=link_type, link_id=link_id
        )
