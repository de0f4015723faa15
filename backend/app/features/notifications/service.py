"""Queues notifications in the transaction that causes them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import insert

from app.db.transaction import Transaction
from app.features.notifications.models import (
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
) -> None:
    rows = [
        {
            "recipient_id": recipient_id,
            "patient_id": patient_id,
            "category": category,
            "channel": channel,
            "link_type": link.type,
            "link_id": link.id,
            "due_at": transaction.now,
        }
        for recipient_id in recipient_ids
        for channel in channels
    ]
    if rows:
        await transaction.connection.execute(INSERT_NOTIFICATION, rows)
