"""Feed entries and notifications for changes to an appointment.

The text quotes no time. The linked screen shows it in the reader's and the clinic's time zones.
"""

from dataclasses import dataclass

from app.core.actor import Role
from app.db.transaction import ActorTransaction
from app.features.accounts.events import publish_patient_update
from app.features.appointments.models import Appointment, AppointmentStatus
from app.features.notifications.models import LinkType, NotificationCategory, NotificationChannel
from app.features.notifications.schemas import Link
from app.features.notifications.service import create_notifications
from app.features.updates.service import create_update


@dataclass(frozen=True)
class FeedText:
    title: str
    body: str


BOOKED = FeedText("An appointment was booked for you", "Open it to see the date and time.")
CONFIRMED = FeedText("Your appointment is confirmed", "Open it to see the date and time.")
MOVED = FeedText("Your appointment was moved", "Open it to see the new date and time.")
CANCELLED_BY_CLINIC = FeedText(
    "The clinic cancelled your appointment", "Open it to see why, and to book another time."
)
CANCELLED_BY_PATIENT = FeedText(
    "You cancelled your appointment", "You can book another time whenever you are ready."
)


async def announce_change(
    transaction: ActorTransaction, appointment: Appointment, text: FeedText | None
) -> None:
    """Add `text` to the feed, ask the doctor to confirm a request, and refresh the team's apps."""
    patient_id = appointment.patient_id
    link = Link(type=LinkType.APPOINTMENT, id=appointment.id)
    category = NotificationCategory.APPOINTMENTS
    if text:
        is_own_change = transaction.actor.role is Role.PATIENT
        channels = () if is_own_change else (NotificationChannel.PUSH, NotificationChannel.EMAIL)
        await create_update(
            transaction,
            patient_id,
            text.title,
            text.body,
            link=link,
            category=category,
            channels=channels,
        )
    if appointment.status is AppointmentStatus.REQUESTED:
        await create_notifications(transaction, patient_id, [appointment.doctor_id], category, link)
    await publish_patient_update(transaction, patient_id)
