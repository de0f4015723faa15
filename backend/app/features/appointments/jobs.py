from datetime import timedelta

from sqlalchemy import select

from app.core.context import AppContext
from app.core.scheduler import Job
from app.db.transaction import begin_system_transaction
from app.features.appointments.models import Appointment, AppointmentStatus
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.notifications.service import create_reminder

REMINDER_LEAD = timedelta(hours=48)


async def queue_reminders(context: AppContext) -> None:
    """Queue one reminder per start time for each confirmed appointment within REMINDER_LEAD."""
    async with begin_system_transaction(context) as transaction:
        appointments = await transaction.db.scalars(
            select(Appointment)
            .where(
                Appointment.status == AppointmentStatus.CONFIRMED,
                Appointment.start > transaction.now,
                Appointment.start <= transaction.now + REMINDER_LEAD,
                Appointment.reminded_start.is_distinct_from(Appointment.start),
            )
            .with_for_update(skip_locked=True)
        )
        for appointment in appointments:
            appointment.reminded_start = appointment.start
            await create_reminder(transaction, appointment.patient_id, appointment.id)
            access = Access(AuditAction.READ, AuditResource.APPOINTMENT, appointment.id)
            await write_audit_entries(transaction, [appointment.patient_id], access)


JOBS = [Job(queue_reminders, timedelta(minutes=5))]
