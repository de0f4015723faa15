"""The patient's payment requests. They never mark an invoice paid."""

from datetime import timedelta
from uuid import UUID

from app.core.actor import Role
from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, NotFoundError
from app.core.settings import PaymentSettings
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.transaction import ActorTransaction
from app.features.accounts.access import lock_patient
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.audit.models import AuditAction
from app.features.billing.models import (
    LIVE_STATES,
    Invoice,
    InvoiceStatus,
    PaymentIntent,
    PaymentState,
)
from app.features.billing.payment_client import (
    RETURN_URL,
    Payment,
    PaymentServiceError,
    create_payment,
    generate_payment_id,
)
from app.features.billing.payment_events import FIRST_CHECK_DELAY, advance_intent
from app.features.billing.reconciliation import fetch_current_payment
from app.features.billing.schemas import PaymentProgress, PaymentSession
from app.features.billing.service import authorize_invoice_access

PAYER_ROLES = frozenset({Role.PATIENT})
# Limits the use of an invoice for testing stolen cards.
INTENT_RATE_LIMIT = RateLimit("payment_intents", 10, timedelta(hours=1))
# The first pass may find that the stored intent has ended, and the second replaces it.
MAX_PASS_COUNT = 2


def require_payment_settings(context: AppContext) -> PaymentSettings:
    if context.settings.payment is None:
        raise ConflictError(ErrorCode.PAYMENT_NOT_CONFIGURED, "PAYMENT_URL is not set")
    return context.settings.payment


def require_payable(invoice: Invoice) -> None:
    if invoice.status is not InvoiceStatus.ISSUED:
        raise ConflictError(ErrorCode.INVOICE_NOT_PAYABLE, f"status={invoice.status} is not issued")


async def add_intent(transaction: ActorTransaction, invoice: Invoice) -> PaymentIntent:
    await enforce_rate_limit(transaction, INTENT_RATE_LIMIT, str(invoice.id))
    intent = PaymentIntent(
        patient_id=invoice.patient_id,
        attempt_number=len(invoice.intents) + 1,
        payment_id=generate_payment_id(),
        state=PaymentState.OPEN,
        state_changed_at=transaction.now,
        next_check_at=transaction.now + FIRST_CHECK_DELAY,
    )
    invoice.intents.append(intent)
    invoice.payment_intent_id = intent.payment_id
    return intent


async def reserve_intent(caller: Caller, invoice_id: UUID) -> tuple[Invoice, PaymentIntent]:
    """Commit the live intent before the service is called, so every retry uses its payment_id."""
    async with begin_actor_transaction(caller) as transaction:
        if transaction.actor.role in PAYER_ROLES:
            # The purge checks for live intents under this lock, and takes it before any invoice's.
            await lock_patient(transaction, transaction.actor.user_id)
        invoice = await authorize_invoice_access(
            transaction, invoice_id, AuditAction.UPDATE, PAYER_ROLES
        )
        require_payable(invoice)
        require_payment_settings(caller.context)
        return invoice, invoice.find_live_intent() or await add_intent(transaction, invoice)


async def record_progress(
    caller: Caller, invoice_id: UUID, payment: Payment
) -> tuple[Invoice, PaymentIntent]:
    """Store a retrieved state. A success stays CONFIRMING until `apply_payment_event` runs."""
    async with begin_actor_transaction(caller) as transaction:
        invoice = await authorize_invoice_access(
            transaction, invoice_id, AuditAction.UPDATE, PAYER_ROLES
        )
        intent = invoice.find_intent(payment.payment_id)
        if intent is None:
            raise PaymentServiceError("the payment service returned another payment_id")
        is_success = payment.state is PaymentState.SUCCEEDED
        state = PaymentState.CONFIRMING if is_success else payment.state
        await advance_intent(transaction, intent, state, payment)
        return invoice, intent


def build_progress(intent: PaymentIntent, payment: Payment | None) -> PaymentProgress:
    is_authenticating = intent.state is PaymentState.AUTHENTICATING
    return PaymentProgress(
        payment_id=intent.payment_id,
        state=intent.state,
        decline_reason=intent.decline_reason,
        authentication_url=payment.redirect_url if payment and is_authenticating else None,
        return_url=RETURN_URL,
    )


async def start_payment(caller: Caller, invoice_id: UUID) -> PaymentSession:
    """Return the invoice's live intent. A new one is created only after the last one has ended."""
    for _ in range(MAX_PASS_COUNT):
        invoice, intent = await reserve_intent(caller, invoice_id)
        settings = require_payment_settings(caller.context)
        payment = await fetch_current_payment(settings, intent, caller.context.clock())
        if payment is None:
            if intent.state is not PaymentState.OPEN:
                raise PaymentServiceError(f"the payment service lost a {intent.state} payment")
            payment = await create_payment(
                settings, intent.payment_id, invoice.total_minor, invoice.currency
            )

        invoice, intent = await record_progress(caller, invoice_id, payment)
        # The invoice may have been voided or paid during the calls.
        require_payable(invoice)
        if intent.state in LIVE_STATES:
            secret = payment.client_secret if intent.state is PaymentState.OPEN else None
            return PaymentSession(
                **build_progress(intent, payment).model_dump(),
                client_secret=secret.get_secret_value() if secret else None,
                service_url=settings.url,
                publishable_key=settings.publishable_key,
            )
    raise PaymentServiceError(f"no intent stayed live in MAX_PASS_COUNT={MAX_PASS_COUNT} passes")


async def refresh_payment(caller: Caller, invoice_id: UUID) -> PaymentProgress:
    """Retrieve the outcome of the invoice's latest intent. It creates nothing."""
    async with begin_actor_transaction(caller) as transaction:
        invoice = await authorize_invoice_access(
            transaction, invoice_id, AuditAction.READ, PAYER_ROLES
        )
    intent = invoice.find_intent(invoice.payment_intent_id)
    if intent is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "the invoice has no payment intent")
    if intent.state not in LIVE_STATES:
        return build_progress(intent, None)

    settings = require_payment_settings(caller.context)
    should_cancel = invoice.status is not InvoiceStatus.ISSUED
    payment = await fetch_current_payment(settings, intent, caller.context.clock(), should_cancel)
    if payment:
        _, intent = await record_progress(caller, invoice_id, payment)
    return build_progress(intent, payment)
