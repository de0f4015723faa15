"""Converts invoice rows to responses."""

from datetime import date

from app.features.billing.models import Invoice, InvoiceStatus, PaymentIntent
from app.features.billing.schemas import (
    ChargeResponse,
    InvoiceLineResponse,
    InvoiceResponse,
    PaymentExceptionResponse,
)


def build_charge_response(intent: PaymentIntent | None) -> ChargeResponse | None:
    if intent is None or intent.charge is None:
        return None
    return ChargeResponse(
        payment_id=intent.payment_id,
        confirmed_at=intent.state_changed_at,
        **intent.charge.model_dump(),
    )


def build_invoice_response(invoice: Invoice, today: date) -> InvoiceResponse:
    intent = invoice.find_intent(invoice.payment_intent_id)
    return InvoiceResponse(
        id=invoice.id,
        patient_id=invoice.patient_id,
        number=invoice.number,
        items=[InvoiceLineResponse.model_validate(item) for item in invoice.items],
        currency=invoice.currency,
        total_minor=invoice.total_minor,
        due_date=invoice.due_date,
        status=invoice.status,
        is_overdue=invoice.status is InvoiceStatus.ISSUED and invoice.due_date < today,
        issued_at=invoice.issued_at,
        paid_at=invoice.paid_at,
        voided_at=invoice.voided_at,
        void_reason=invoice.void_reason,
        payment_intent_id=invoice.payment_intent_id,
        payment_state=intent.state if intent else None,
        decline_reason=intent.decline_reason if intent else None,
        receipt=build_charge_response(intent) if invoice.status is InvoiceStatus.PAID else None,
        exceptions=[
            PaymentExceptionResponse(kind=exception.exception_kind, charge=charge)
            for exception in invoice.list_open_exceptions()
            if exception.exception_kind and (charge := build_charge_response(exception))
        ],
    )
