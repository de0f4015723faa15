from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Request

from app.core.context import Context
from app.db.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.billing import checkout, payment_events, service
from app.features.billing.schemas import (
    InvoiceDraft,
    InvoicePage,
    InvoiceResponse,
    InvoiceVoid,
    PaymentExceptionResolution,
    PaymentProgress,
    PaymentSession,
    UnpaidTotal,
)

router = APIRouter(tags=["billing"])

InvoiceId = Annotated[UUID, Path(alias="invoiceId")]


@router.get("/patients/{patientId}/invoices")
async def list_invoices(
    caller: RequestCaller,
    patient_id: PatientId,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> InvoicePage:
    """List invoices, newest first. Only the coordinator sees drafts."""
    return await service.list_invoices(caller, patient_id, cursor, limit)


@router.get("/patients/{patientId}/unpaid-totals")
async def list_unpaid_totals(caller: RequestCaller, patient_id: PatientId) -> list[UnpaidTotal]:
    return await service.list_unpaid_totals(caller, patient_id)


@router.put("/patients/{patientId}/invoices/{invoiceId}")
async def save_invoice_draft(
    transaction: RequestTransaction,
    patient_id: PatientId,
    invoice_id: InvoiceId,
    body: InvoiceDraft,
) -> InvoiceResponse:
    """Create or replace a draft under an id that the client generates."""
    return await service.save_draft(transaction, patient_id, invoice_id, body)


@router.get("/invoices/{invoiceId}")
async def get_invoice(transaction: RequestTransaction, invoice_id: InvoiceId) -> InvoiceResponse:
    return await service.get_invoice(transaction, invoice_id)


@router.delete("/invoices/{invoiceId}", status_code=204)
async def delete_invoice_draft(transaction: RequestTransaction, invoice_id: InvoiceId) -> None:
    await service.delete_draft(transaction, invoice_id)


@router.post("/invoices/{invoiceId}/issue")
async def issue_invoice(transaction: RequestTransaction, invoice_id: InvoiceId) -> InvoiceResponse:
    return await service.issue_invoice(transaction, invoice_id)


@router.post("/invoices/{invoiceId}/void")
async def void_invoice(
    caller: RequestCaller, invoice_id: InvoiceId, body: InvoiceVoid
) -> InvoiceResponse:
    return await service.void_invoice(caller, invoice_id, body.reason)


@router.post("/invoices/{invoiceId}/resolve-exception")
async def resolve_payment_exception(
    transaction: RequestTransaction, invoice_id: InvoiceId, body: PaymentExceptionResolution
) -> InvoiceResponse:
    return await service.resolve_payment_exception(transaction, invoice_id, body.payment_id)


@router.post("/invoices/{invoiceId}/pay")
async def pay_invoice(caller: RequestCaller, invoice_id: InvoiceId) -> PaymentSession:
    """Return the client secret with which the app sends the card to the payment service."""
    return await checkout.start_payment(caller, invoice_id)


@router.post("/invoices/{invoiceId}/refresh-payment")
async def refresh_invoice_payment(caller: RequestCaller, invoice_id: InvoiceId) -> PaymentProgress:
    """Return the latest intent's state at the payment service, with the reason for a decline."""
    return await checkout.refresh_payment(caller, invoice_id)


@router.post("/payments/webhook", status_code=204)
async def receive_payment_webhook(
    context: Context,
    request: Request,
    signature: Annotated[str, Header(alias="X-Webhook-Signature-512")] = "",
) -> None:
    """Receive an event from the payment service, signed with HMAC-SHA512 of the raw body."""
    await payment_events.receive_webhook(context, await request.body(), signature)
