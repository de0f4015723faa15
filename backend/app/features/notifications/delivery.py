"""Delivers due notifications: claim a batch, send it with no connection held, record the result."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import and_, delete, exists, or_, select, update

from app.core.context import AppContext
from app.core.errors import ServiceUnavailableError
from app.core.mail import send_mail
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.access import build_assignment_filter
from app.features.accounts.models import PatientProfile, UserAccount, UserSession
from app.features.notifications.content import (
    create_email_body,
    create_push_message,
    get_notification_text,
)
from app.features.notifications.errors import InvalidDeviceTokenError, PushError
from app.features.notifications.models import (
    Notification,
    NotificationChannel,
    NotificationOptOut,
    PushPlatform,
    PushToken,
)
from app.features.notifications.push import PushClient, open_push_clients, send_push

BATCH_SIZE = 20
# It exceeds the SMTP and push timeouts, so no other process claims a row that is being sent.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
# The delays add up to about a day.
MAX_ATTEMPT_COUNT = 30

IS_DELIVERABLE = and_(
    or_(
        Notification.recipient_id == Notification.patient_id,
        build_assignment_filter(Notification.recipient_id.expression),
    ),
    ~exists().where(
        NotificationOptOut.user_id == Notification.recipient_id,
        NotificationOptOut.category == Notification.category,
    ),
)
LOCK_NOTIFICATIONS = (
    select(Notification, UserAccount.email, IS_DELIVERABLE)
    .join(UserAccount, UserAccount.id == Notification.recipient_id)
    .join(PatientProfile, PatientProfile.patient_id == Notification.patient_id)
    .order_by(Notification.due_at)
    .limit(BATCH_SIZE)
    .with_for_update(of=Notification, skip_locked=True)
)

logger = structlog.get_logger()


@dataclass
class Delivery:
    """One attempt at one notification. Sending fills in the fields that have a default."""

    notification: Notification
    email: str
    push_tokens: list[PushToken]
    delivered_session_ids: list[UUID] = field(default_factory=list)
    invalid_tokens: list[str] = field(default_factory=list)
    has_failed: bool = False


def get_retry_delay(attempt_count: int) -> timedelta:
    return min(FIRST_RETRY_DELAY * (1 << (attempt_count - 1)), MAX_RETRY_DELAY)


async def list_pending_tokens(
    transaction: Transaction, notification: Notification
) -> list[PushToken]:
    tokens = await transaction.db.scalars(
        select(PushToken)
        .join(UserSession)
        .where(
            UserSession.user_id == notification.recipient_id,
            UserSession.expires_at > transaction.now,
            UserSession.id.not_in(notification.delivered_session_ids),
        )
    )
    return list(tokens)


async def claim_deliveries(transaction: Transaction) -> list[Delivery]:
    """Schedule the retry of each due row before it is sent, so that a crash loses nothing."""
    rows = await transaction.db.execute(
        LOCK_NOTIFICATIONS.where(Notification.due_at <= transaction.now)
    )
    deliveries = []
    for notification, email, is_deliverable in rows.all():
        if not is_deliverable:
            await transaction.db.delete(notification)
            continue
        notification.attempt_count += 1
        notification.due_at = transaction.now + get_retry_delay(notification.attempt_count)
        push_tokens = await list_pending_tokens(transaction, notification)
        deliveries.append(Delivery(notification, email, push_tokens))
    return deliveries


async def deliver_email(context: AppContext, delivery: Delivery) -> None:
    subject = get_notification_text(delivery.notification)
    body = create_email_body(delivery.notification, context.settings.clinic)
    try:
        await send_mail(context.settings.smtp, delivery.email, subject, body)
    except ServiceUnavailableError:
        delivery.has_failed = True


async def deliver_push(client: PushClient, delivery: Delivery, push_token: PushToken) -> None:
    try:
        await send_push(client, push_token.token, create_push_message(delivery.notification))
    except InvalidDeviceTokenError:
        delivery.invalid_tokens.append(push_token.token)
    except PushError as error:
        logger.warning("push_failed", platform=push_token.platform, reason=str(error))
        delivery.has_failed = True
    else:
        delivery.delivered_session_ids.append(push_token.session_id)


async def send_deliveries(
    context: AppContext, clients: Mapping[PushPlatform, PushClient], deliveries: Sequence[Delivery]
) -> None:
    async with asyncio.TaskGroup() as tasks:
        for delivery in deliveries:
            if delivery.notification.channel is NotificationChannel.EMAIL:
                tasks.create_task(deliver_email(context, delivery))
                continue
            for push_token in delivery.push_tokens:
                if client := clients.get(push_token.platform):
                    tasks.create_task(deliver_push(client, delivery, push_token))


async def record_result(transaction: Transaction, delivery: Delivery) -> None:
    notification = delivery.notification
    if delivery.invalid_tokens:
        await transaction.db.execute(
            delete(PushToken).where(PushToken.token.in_(delivery.invalid_tokens))
        )
    if delivery.has_failed and notification.attempt_count < MAX_ATTEMPT_COUNT:
        session_ids = notification.delivered_session_ids + delivery.delivered_session_ids
        await transaction.db.execute(
            update(Notification)
            .filter_by(id=notification.id)
            .values(delivered_session_ids=session_ids)
        )
        return
    if delivery.has_failed:
        logger.error("notification_abandoned", channel=notification.channel)
    await transaction.db.execute(delete(Notification).filter_by(id=notification.id))


async def deliver_notifications(context: AppContext) -> None:
    while True:
        async with begin_system_transaction(context) as transaction:
            deliveries = await claim_deliveries(transaction)
        if not deliveries:
            return
        async with open_push_clients(context.settings, context.clock) as clients:
            await send_deliveries(context, clients, deliveries)
        async with begin_system_transaction(context) as transaction:
            for delivery in deliveries:
                await record_result(transaction, delivery)
