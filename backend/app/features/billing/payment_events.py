"""Applies what the payment service reports to intents and invoices."""

import hmac
from datetime import timedelta
from typing import Any

from pydantic import AliasPath, BaseModel, Field, ValidationError
from sqlalchemy import select

from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import InvalidInputError, UnauthenticatedError
from app.db.transaction import Transaction, begin_system_transaction
from app.features.accounts.events import publish_patient_update
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.billing.models import (
    LIVE_STATES,
    Charge,
    Invoice,
    InvoiceStatus,
    PaymentExceptionKind,
    PaymentIntent,
    PaymentState,
)
from app.features.billing.payment_client import Payment

# The time that the service's event has to arrive before the job retrieves the payment.
FIRST_CHECK_DELAY = timedelta(seconds=30)

# Events repeat and arrive in any order. A state is replaced only by one of a higher rank, which
# makes each event idempotent and lets a late success override a decline or a cancellation.
RANK_BY_STATE = {
    PaymentState.OPEN: 0,
    PaymentState.AUTHENTICATING: 1,
    PaymentState.CONFIRMING: 2,
    PaymentState.DECLINED: 3,
    PaymentState.CANCELLED: 3,
    PaymentState.SUCCEEDED: 4,
}


class WebhookEvent(BaseModel):
    content_type: str = Field(validation_alias=AliasPath("content", "type"))
    content: Any = Field(validation_alias=AliasPath("content", "object"))


async def advance_intent(
    transaction: Transaction, intent: PaymentIntent, state: PaymentState, payment: Payment
) -> bool:
    """Move the intent forward to `state`, and return whether it changed."""
    if RANK_BY_STATE[state] <= RANK_BY_STATE[intent.state]:
        return False
    intent.state = state
    intent.state_changed_at = transaction.now
    intent.next_check_at = transaction.now + FIRST_CHECK_DELAY if state in LIVE_STATES else None
    intent.decline_reason = payment.decline_reason if state is PaymentState.DECLINED else None
    await publish_patient_update(transaction, intent.patient_id)
    return True


def classify_exception(invoice: Invoice, payment: Payment) -> PaymentExceptionKind | None:
    if invoice.status is InvoiceStatus.VOID:
        return PaymentExceptionKind.INVOICE_VOID
    if invoice.status is InvoiceStatus.PAID:
        return PaymentExceptionKind.ALREADY_PAID
    is_exact_amount = payment.amount == payment.amount_received == invoice.total_minor
    if not is_exact_amount or payment.currency != invoice.currency:
        return PaymentExceptionKind.AMOUNT_MISMATCH
    return None


async def apply_payment_event(context: AppContext, payment: Payment) -> None:
    """Apply a signed event or the server's own retrieval. Nothing else marks an invoice paid."""
    async with begin_system_transaction(context) as transaction:
        invoice_id = select(PaymentIntent.invoice_id).filter_by(payment_id=payment.payment_id)
        invoice = await transaction.db.scalar(
            select(Invoice).where(Invoice.id == invoice_id.scalar_subquery()).with_for_update()
        )
        if invoice is None or (intent := invoice.find_intent(payment.payment_id)) is None:
            return
        if not await advance_intent(transaction, intent, payment.state, payment):
            return
        access = Access(AuditAction.UPDATE, AuditResource.INVOICE, invoice.id)
        await write_audit_entries(transaction, [invoice.patient_id], access)
        if intent.state is not PaymentState.SUCCEEDED:
            return

        intent.charge = Charge(
            amount_minor=payment.amount_received or 0,
            currency=payment.currency,
            card_network=payment.card_network,
            card_last4=payment.card_last4,
        )
        intent.exception_kind = classify_exception(invoice, payment)
        if intent.exception_kind is None:
            invoice.status = InvoiceStatus.PAID
            invoice.paid_at = transaction.now
            invoice.payment_intent_id = intent.payment_id
            return
        invoice.exception_at = invoice.exception_at or transaction.now
        if intent.exception_kind is PaymentExceptionKind.AMOUNT_MISMATCH:
            invoice.status = InvoiceStatus.FAILED


def verify_signature(context: AppContext, body: bytes, signature: str) -> None:
    if settings := context.settings.payment:
        key = settings.webhook_key.get_secret_value().encode()
        if hmac.compare_digest(hmac.digest(key, body, "sha512").hex().encode(), signature.encode()):
            return
    raise UnauthenticatedError(
        ErrorCode.INVALID_SIGNATURE, "X-Webhook-Signature-512 is missing or does not match"
    )


async def receive_webhook(context: AppContext, body: bytes, signature: str) -> None:
    """Apply a payment event. Other kinds of event and unknown payments are acknowledged only."""
    verify_signature(context, body, signature)
    try:
        event = WebhookEvent.model_validate_json(body)
        if event.content_type != "payment_details":
            return
        payment = Payment.model_validate(event.content)
    except ValidationError:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "body is not a valid event") from None
    await apply_payment_event(context, payment)
