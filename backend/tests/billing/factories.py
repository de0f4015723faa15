"""Invoice and intent rows, inserted without the API."""

from datetime import timedelta
from uuid import uuid4

from app.features.billing.models import (
    Currency,
    Invoice,
    InvoiceLine,
    InvoiceStatus,
    PaymentIntent,
    PaymentState,
)
from app.features.billing.payment_client import generate_payment_id
from tests.support.database import add_rows


async def create_invoice(context, patient_id, total_minor=45_000, **values):
    """Insert an invoice, by default an issued one in GBP that is due in two weeks."""
    now = context.clock()
    is_draft = values.get("status") is InvoiceStatus.DRAFT
    defaults = {
        "number": None if is_draft else f"INV-{uuid4().hex[:8]}",
        "items": [InvoiceLine(description="Follow-up consultation", amount_minor=total_minor)],
        "currency": Currency.GBP,
        "due_date": now.date() + timedelta(days=14),
        "status": InvoiceStatus.ISSUED,
        "created_at": now,
        "issued_at": None if is_draft else now,
    }
    invoice = Invoice(patient_id=patient_id, total_minor=total_minor, **defaults | values)
    await add_rows(context, invoice)
    return invoice


async def create_intent(context, invoice, state=PaymentState.CONFIRMING, **values):
    defaults = {"attempt_number": 1, "payment_id": generate_payment_id()}
    intent = PaymentIntent(
        patient_id=invoice.patient_id,
        invoice_id=invoice.id,
        state=state,
        state_changed_at=context.clock(),
        **defaults | values,
    )
    await add_rows(context, intent)
    return intent
