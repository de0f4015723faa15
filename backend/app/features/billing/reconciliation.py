"""Retrieves live intents, because events can be lost, and cancels those that are obsolete."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import exists, select

from app.core.context import AppContext
from app.core.settings import PaymentSettings
from app.db.transaction import Transaction, begin_system_transaction
from app.features.billing.models import (
    CANCELLABLE_STATES,
    LIVE_STATES,
    Invoice,
    InvoiceStatus,
    PaymentIntent,
    PaymentState,
)
from app.features.billing.payment_client import (
    Payment,
    PaymentServiceError,
    cancel_payment,
    find_payment,
)
from app.features.billing.payment_events import (
    FIRST_CHECK_DELAY,
    RANK_BY_STATE,
    apply_payment_event,
)

# Shorter than CLIENT_SECRET_LIFETIME, so the secret of a reused intent is still valid.
INACTIVITY_TIMEOUT = timedelta(minutes=15)
MAX_CHECK_DELAY = timedelta(hours=1)
BATCH_SIZE = 20

logger = structlog.get_logger()


async def fetch_current_payment(
    settings: PaymentSettings, intent: PaymentIntent, now: datetime, should_cancel: bool = False
) -> Payment | None:
    """Return the intent's payment, after cancelling it if it is obsolete and still cancellable.

    None means that the service does not know the payment, and that it may still be created.
    """
    is_timed_out = now - intent.state_changed_at >= INACTIVITY_TIMEOUT
    payment = await find_payment(settings, intent.payment_id)
    if payment is None:
        if intent.state in CANCELLABLE_STATES and (should_cancel or is_timed_out):
            return Payment(payment_id=intent.payment_id, status="cancelled", amount=0, currency="")
        return None

    # The service can return to an earlier state, such as a challenge after `processing`.
    has_advanced = RANK_BY_STATE[payment.state] > RANK_BY_STATE[intent.state]
    is_abandoned = is_timed_out and not has_advanced
    # The app can open only a redirect. No challenge of another type can have started.
    is_unsupported = payment.state is PaymentState.AUTHENTICATING and not payment.redirect_url
    if payment.state in CANCELLABLE_STATES and (should_cancel or is_abandoned or is_unsupported):
        return await cancel_payment(settings, intent.payment_id)
    return payment


async def reconcile_intents(
    context: AppContext, intents: Iterable[PaymentIntent], should_cancel: bool = False
) -> None:
    """Apply each intent's current payment. After a service error the job checks it again."""
    settings = context.settings.payment
    if settings is None:
        return
    for intent in intents:
        try:
            payment = await fetch_current_payment(settings, intent, context.clock(), should_cancel)
        except PaymentServiceError as error:
            logger.warning("reconciliation_failed", intent_id=str(intent.id), detail=error.detail)
            continue
        if payment:
            await apply_payment_event(context, payment)


async def reconcile_payments(context: AppContext) -> None:
    async with begin_system_transaction(context) as transaction:
        result = await transaction.db.execute(
            select(PaymentIntent, Invoice.status)
            .join(Invoice)
            .where(PaymentIntent.next_check_at <= transaction.now)
            .order_by(PaymentIntent.next_check_at)
            .limit(BATCH_SIZE)
            .with_for_update(of=PaymentIntent, skip_locked=True)
        )
        due_intents = result.all()
        # Postponing the next check claims the intent without holding a lock during the calls.
        for intent, _ in due_intents:
            delay = (transaction.now - intent.state_changed_at) / 4
            intent.next_check_at = transaction.now + min(
                max(delay, FIRST_CHECK_DELAY), MAX_CHECK_DELAY
            )
    for intent, invoice_status in due_intents:
        await reconcile_intents(context, [intent], invoice_status is not InvoiceStatus.ISSUED)


async def cancel_open_intents(context: AppContext, patient_id: UUID) -> None:
    """Cancel the patient's intents that have received no card. Call it outside any transaction."""
    async with begin_system_transaction(context) as transaction:
        statement = select(PaymentIntent).filter_by(patient_id=patient_id, state=PaymentState.OPEN)
        intents = list(await transaction.db.scalars(statement))
    await reconcile_intents(context, intents, should_cancel=True)


async def has_payment_in_flight(transaction: Transaction, patient_id: UUID) -> bool:
    """Return whether an intent could still charge the patient. Hold `lock_patient` to rely on it.

    Without a configured service no intent can reach a terminal state, so none counts.
    """
    if transaction.context.settings.payment is None:
        return False
    condition = exists().where(
        PaymentIntent.patient_id == patient_id, PaymentIntent.state.in_(LIVE_STATES)
    )
    return bool(await transaction.db.scalar(select(condition)))
