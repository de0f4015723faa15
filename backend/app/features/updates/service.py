"""Adds entries to the patient's feed."""

from collections.abc import Collection
from uuid import UUID, uuid4

from app.core.actor import STAFF_ROLES
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.events import publish_to_users
from app.features.notifications.models import LinkType, NotificationCategory, NotificationChannel
from app.features.notifications.schemas import Link
from app.features.notifications.service import create_notifications
from app.features.updates.models import Update


async def create_update(
    transaction: Transaction,
    patient_id: UUID,
    title: str,
    body: str = "",
    *,
    link: Link | None = None,
    category: NotificationCategory = NotificationCategory.UPDATES,
    channels: Collection[NotificationChannel] = (NotificationChannel.PUSH,),
    update_id: UUID | None = None,
    client_id: str | None = None,
) -> Update:
    """Add a feed entry with its notification and socket event. The caller authorizes."""
    actor = transaction.actor if isinstance(transaction, ActorTransaction) else None
    update = Update(
        id=update_id or uuid4(),
        patient_id=patient_id,
        author_id=actor.user_id if actor and actor.role in STAFF_ROLES else None,
        client_id=client_id,
        title=title,
        body=body,
        link_type=link and link.type,
        link_id=link and link.id,
        created_at=transaction.now,
    )
    transaction.db.add(update)
    await transaction.db.flush()
    target = link or Link(type=LinkType.UPDATE, id=update.id)
    await create_notifications(
        transaction, patient_id, [patient_id], category, target, channels, update_id=update.id
    )
    payload = {"patientId": str(patient_id), "updateId": str(update.id)}
    await publish_to_users(transaction, [patient_id], "update:new", payload)
    return update
