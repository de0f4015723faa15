"""Queues notifications in the transaction that causes them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, insert

from app.db.transaction import Transaction
from app.features.notifications.models import (
    LinkType,
    Notification,
    NotificationCategory,
    NotificationChannel,
)
from app.features.notifications.schemas import Link

INSERT_NOTIFICATION = insert(Notification)


async def create_notifications(
    transaction: Transaction,
    patient_id: UUID,
    recipient_ids: Collection[UUID],
    category: NotificationCategory,
    link: Link,
    channels: Collection[NotificationChannel] = (NotificationChannel.PUSH,),
    *,
    update_id: UUID | None = None,
    is_reminder: bool = False,
) -> None:
    rows = [
        {
            "recipient_id": recipient_id,
            "patient_id": patient_id,
            "category": category,
            "channel": channel,
            "link_type": link.type,
            "link_id": link.id,
            "update_id": update_id,
            "is_reminder": is_reminder,
            "due_at": transaction.now,
        }
        for recipient_id in recipient_ids
        for channel in channels
    ]
    if rows:
        await transaction.connection.execute(INSERT_NOTIFICATION, rows)


async def create_reminder(transaction: Transaction, patient_id: UUID, appointment_id: UUID) -> None:
    await create_notifications(
        transaction,
        patient_id,
        [patient_id],
        NotificationCategory.APPOINTMENTS,
        Link(type=LinkType.APPOINTMENT, id=appointment_id),
        tuple(NotificationChannel),
        is_reminder=True,
    )


async def delete_reminders(transaction: Transaction, appointment_id: UUID) -> None:
    """Delete the reminders that still wait for delivery, for a time that no longer applies."""
    await transaction.db.execute(
        delete(Notification).filter_by(link_id=appointment_id, is_reminder=True)
    )
