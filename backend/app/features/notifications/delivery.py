"""Delivers due notifications: claim a batch, send it with no connection held, record the result."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import (
    DateTime,
    Uuid,
    and_,
    any_,
    bindparam,
    delete,
    exists,
    func,
    or_,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY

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

NOW = bindparam("now", type_=DateTime(timezone=True))
IDS = bindparam("ids", type_=ARRAY(Uuid))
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
DUE = (
    select(Notification.id)
    .where(Notification.due_at <= NOW)
    .order_by(Notification.due_at)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
RETRY_DELAY = func.least(
    func.power(2, Notification.attempt_count) * FIRST_RETRY_DELAY, MAX_RETRY_DELAY
)
# It schedules each row's retry before the row is sent, so that a crash loses nothing.
CLAIM_DUE_NOTIFICATIONS = (
    update(Notification)
    .where(
        Notification.id == DUE.c.id,
        UserAccount.id == Notification.recipient_id,
        PatientProfile.patient_id == Notification.patient_id,
    )
    .values(attempt_count=Notification.attempt_count + 1, due_at=NOW + RETRY_DELAY)
    .returning(Notification, UserAccount.email, IS_DELIVERABLE)
    .execution_options(synchronize_session=False)
)
SELECT_PUSH_TOKENS = (
    select(UserSession.user_id, PushToken)
    .join_from(PushToken, UserSession)
    .where(UserSession.user_id == any_(IDS), UserSession.expires_at > NOW)
)
DELETE_NOTIFICATIONS = delete(Notification).where(Notification.id == any_(IDS))

logger = structlog.get_logger()


@dataclass
class Delivery:
    """One attempt at one notification, and its result."""

    notification: Notification
    email: str
    push_tokens: list[PushToken] = field(default_factory=list)
    delivered_session_ids: list[UUID] = field(default_factory=list)
    invalid_tokens: list[str] = field(default_factory=list)
    has_failed: bool = False


async def delete_notifications(transaction: Transaction, notification_ids: list[UUID]) -> None:
    if notification_ids:
        await transaction.connection.execute(DELETE_NOTIFICATIONS, {"ids": notification_ids})


async def claim_deliveries(transaction: Transaction) -> list[Delivery]:
    """Claim a batch, and delete those of its rows that must not be sent."""
    result = await transaction.db.execute(CLAIM_DUE_NOTIFICATIONS, {"now": transaction.now})
    deliveries, discarded_ids = [], []
    for notification, email, is_deliverable in result.all():
        has_attempts_left = notification.attempt_count <= MAX_ATTEMPT_COUNT
        if not has_attempts_left:
            logger.error("notification_abandoned", channel=notification.channel)
        if is_deliverable and has_attempts_left:
            deliveries.append(Delivery(notification, email))
        else:
            discarded_ids.append(notification.id)
    await delete_notifications(transaction, discarded_ids)
    if deliveries:
        await load_push_tokens(transaction, deliveries)
    return deliveries


async def load_push_tokens(transaction: Transaction, deliveries: Sequence[Delivery]) -> None:
    """Give each delivery its recipient's tokens, without those that an earlier attempt reached."""
    recipient_ids = [delivery.notification.recipient_id for delivery in deliveries]
    parameters = {"ids": recipient_ids, "now": transaction.now}
    rows = await transaction.db.execute(SELECT_PUSH_TOKENS, parameters)
    for user_id, push_token in rows:
        for delivery in deliveries:
            is_reached = push_token.session_id in delivery.notification.delivered_session_ids
            if user_id == delivery.notification.recipient_id and not is_reached:
                delivery.push_tokens.append(push_token)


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


async def record_results(transaction: Transaction, deliveries: Sequence[Delivery]) -> None:
    if invalid_tokens := [token for delivery in deliveries for token in delivery.invalid_tokens]:
        await transaction.db.execute(delete(PushToken).where(PushToken.token.in_(invalid_tokens)))
    finished_ids = [delivery.notification.id for delivery in deliveries if not delivery.has_failed]
    await delete_notifications(transaction, finished_ids)
    for delivery in deliveries:
        if delivery.has_failed and delivery.delivered_session_ids:
            notification = delivery.notification
            session_ids = notification.delivered_session_ids + delivery.delivered_session_ids
            await transaction.db.execute(
                update(Notification)
                .filter_by(id=notification.id)
                .values(delivered_session_ids=session_ids)
            )


async def deliver_notifications(context: AppContext) -> None:
    while True:
        async with begin_system_transaction(context) as transaction:
            deliveries = await claim_deliveries(transaction)
        if not deliveries:
            return
        async with open_push_clients(context.settings, context.clock) as clients:
            await send_deliveries(context, clients, deliveries)
        async with begin_system_transaction(context) as transaction:
            await record_results(transaction, deliveries)
