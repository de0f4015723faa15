"""Sample invoices in every status."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from app.db.transaction import Transaction
from app.features.billing.models import (
    Charge,
    Currency,
    Invoice,
    InvoiceLine,
    InvoiceStatus,
    PaymentExceptionKind,
    PaymentIntent,
    PaymentState,
)
from app.features.billing.numbering import allocate_invoice_number
from app.features.billing.payment_client import generate_payment_id
from dev.seed.people import SampleClinic

PAYMENT_TERM = timedelta(days=14)
DRAFT, ISSUED, PAID, VOID = (
    InvoiceStatus.DRAFT,
    InvoiceStatus.ISSUED,
    InvoiceStatus.PAID,
    InvoiceStatus.VOID,
)


@dataclass(frozen=True)
class SampleInvoice:
    login: str
    age_days: int
    status: InvoiceStatus
    lines: dict[str, int]
    """Whole pounds or rupees by description."""
    currency: Currency = Currency.GBP
    was_charged_after_void: bool = False


IVF_LINES = {"IVF cycle": 495_000, "Embryo freezing": 62_000, "Package discount": -25_000}
FOLLOW_UP_LINES = {"Follow-up consultation": 200, "AMH blood test": 95, "Pelvic ultrasound": 155}
INVOICES = [
    SampleInvoice("patient", 160, PAID, {"First consultation": 250}),
    SampleInvoice("patient", 130, PAID, IVF_LINES, Currency.INR),
    SampleInvoice("patient", 60, VOID, {"Embryo storage, one year": 375}),
    SampleInvoice("sophie", 20, ISSUED, {"Fertility assessment": 520}),
    SampleInvoice("joanna", 9, VOID, {"Monitoring scan": 180}, was_charged_after_void=True),
    SampleInvoice("tom", 5, PAID, {"Semen analysis": 175}),
    SampleInvoice("patient", 1, ISSUED, FOLLOW_UP_LINES),
    SampleInvoice("patient", 0, DRAFT, {"Frozen embryo transfer": 2_100}),
]


def add_charge(invoice: Invoice) -> PaymentIntent:
    intent = PaymentIntent(
        patient_id=invoice.patient_id,
        attempt_number=1,
        payment_id=generate_payment_id(),
        state=PaymentState.SUCCEEDED,
        state_changed_at=invoice.created_at + timedelta(days=2),
        charge=Charge(
            amount_minor=invoice.total_minor,
            currency=invoice.currency,
            card_network="Visa",
            card_last4="4242",
        ),
    )
    invoice.intents.append(intent)
    invoice.payment_intent_id = intent.payment_id
    return intent


async def add_invoice(transaction: Transaction, patient_id: UUID, sample: SampleInvoice) -> None:
    created_at = transaction.now - timedelta(days=sample.age_days)
    items = [
        InvoiceLine(description=description, amount_minor=amount * 100)
        for description, amount in sample.lines.items()
    ]
    invoice = Invoice(
        patient_id=patient_id,
        items=items,
        currency=sample.currency,
        total_minor=sum(item.amount_minor for item in items),
        due_date=created_at.date() + PAYMENT_TERM,
        status=sample.status,
        created_at=created_at,
    )
    if sample.status is not DRAFT:
        invoice.number = await allocate_invoice_number(transaction, created_at.date())
        invoice.issued_at = created_at
    if sample.status is PAID:
        invoice.paid_at = add_charge(invoice).state_changed_at
    if sample.status is VOID:
        invoice.voided_at = created_at + timedelta(days=2)
        invoice.void_reason = "Paid by bank transfer"
    if sample.was_charged_after_void:
        intent = add_charge(invoice)
        intent.exception_kind = PaymentExceptionKind.INVOICE_VOID
        invoice.exception_at = intent.state_changed_at
    transaction.db.add(invoice)


async def seed_billing(transaction: Transaction, clinic: SampleClinic) -> None:
    patient_ids = {"patient": clinic.patient_id, **clinic.other_patient_ids}
    for sample in INVOICES:
        await add_invoice(transaction, patient_ids[sample.login], sample)
    await transaction.db.flush()
