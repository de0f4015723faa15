"""Invoices: reading, drafting, issuing and voiding."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import ALL_ROLES, Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, NotFoundError
from app.core.time import format_date, get_local_date
from app.db.pagination import fetch_page
from app.db.tombstones import delete_record, require_not_deleted
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import (
    AccessDeniedError,
    authorize_patient_access,
    authorize_record_access,
)
from app.features.accounts.authentication import Caller, begin_actor_transaction, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access
from app.features.billing.models import Invoice, InvoiceLine, InvoiceStatus
from app.features.billing.numbering import allocate_invoice_number
from app.features.billing.reconciliation import reconcile_intents
from app.features.billing.responses import build_invoice_response
from app.features.billing.schemas import InvoiceDraft, InvoicePage, InvoiceResponse, UnpaidTotal
from app.features.notifications.models import LinkType, NotificationCategory
from app.features.notifications.schemas import Link
from app.features.updates.service import create_update

EDITOR_ROLES = frozenset({Role.COORDINATOR})

SELECT_UNPAID_TOTALS = (
    select(
        Invoice.currency,
        func.count().label("invoice_count"),
        func.sum(Invoice.total_minor).label("total_minor"),
        func.min(Invoice.due_date).label("earliest_due_date"),
    )
    .where(Invoice.patient_id == bindparam("patient_id"), Invoice.status == InvoiceStatus.ISSUED)
    .group_by(Invoice.currency)
    .order_by(Invoice.currency)
)


def get_clinic_date(transaction: Transaction) -> date:
    return get_local_date(transaction.now, transaction.context.settings.clinic.time_zone)


async def authorize_invoice_access(
    transaction: ActorTransaction,
    invoice_id: UUID,
    action: AuditAction,
    roles: Collection[Role] = ALL_ROLES,
) -> Invoice:
    """Load an invoice, locked for an update or delete. Only the coordinator may access a draft."""
    invoice = await authorize_record_access(
        transaction, Invoice, invoice_id, action, AuditResource.INVOICE, roles=roles
    )
    if invoice.status is InvoiceStatus.DRAFT and transaction.actor.role not in EDITOR_ROLES:
        access = Access(action, AuditResource.INVOICE, invoice_id)
        raise AccessDeniedError(access, invoice.patient_id)
    return invoice


def require_draft(invoice: Invoice) -> None:
    if invoice.status is not InvoiceStatus.DRAFT:
        raise ConflictError(ErrorCode.INVOICE_NOT_EDITABLE, f"status={invoice.status} is not draft")


async def summarize_unpaid_invoices(
    transaction: Transaction, patient_id: UUID
) -> list[UnpaidTotal]:
    """Return one total per currency, in one statement. The caller authorizes."""
    rows = await transaction.connection.execute(SELECT_UNPAID_TOTALS, {"patient_id": patient_id})
    return [UnpaidTotal.model_validate(row) for row in rows]


async def list_unpaid_totals(caller: Caller, patient_id: UUID) -> list[UnpaidTotal]:
    async with begin_patient_read(caller, patient_id, AuditResource.INVOICE) as transaction:
        return await summarize_unpaid_invoices(transaction, patient_id)


async def list_invoices(
    caller: Caller, patient_id: UUID, cursor: str | None, limit: int
) -> InvoicePage:
    async with begin_patient_read(caller, patient_id, AuditResource.INVOICE) as transaction:
        statement = select(Invoice).where(Invoice.patient_id == patient_id)
        if transaction.actor.role not in EDITOR_ROLES:
            statement = statement.where(Invoice.status != InvoiceStatus.DRAFT)
        invoices, next_cursor = await fetch_page(
            transaction.db, statement, Invoice.created_at, cursor, limit
        )
        today = get_clinic_date(transaction)
        items = [build_invoice_response(invoice, today) for invoice in invoices]
        return InvoicePage(items=items, next_cursor=next_cursor)


async def get_invoice(transaction: ActorTransaction, invoice_id: UUID) -> InvoiceResponse:
    invoice = await authorize_invoice_access(transaction, invoice_id, AuditAction.READ)
    return build_invoice_response(invoice, get_clinic_date(transaction))


async def save_draft(
    transaction: ActorTransaction, patient_id: UUID, invoice_id: UUID, draft: InvoiceDraft
) -> InvoiceResponse:
    """Create or replace a draft. The client chooses the id, so a retry creates no duplicate."""
    is_stored = await transaction.db.scalar(select(Invoice.id).filter_by(id=invoice_id))
    action = AuditAction.UPDATE if is_stored else AuditAction.CREATE
    await authorize_patient_access(
        transaction, patient_id, action, AuditResource.INVOICE, invoice_id, roles=EDITOR_ROLES
    )
    values = {
        "items": [InvoiceLine(**item.model_dump()) for item in draft.items],
        "currency": draft.currency,
        "total_minor": draft.total_minor,
        "due_date": draft.due_date,
    }
    await transaction.db.execute(
        insert(Invoice)
        .values(id=invoice_id, patient_id=patient_id, created_at=transaction.now)
        .values(status=InvoiceStatus.DRAFT, **values)
        .on_conflict_do_nothing()
    )
    invoice = await transaction.db.get(Invoice, invoice_id, with_for_update=True)
    await require_not_deleted(transaction, Invoice, patient_id, invoice_id)
    if invoice is None or invoice.patient_id != patient_id:
        raise AccessDeniedError(Access(action, AuditResource.INVOICE, invoice_id), None, Invoice)
    require_draft(invoice)
    for name, value in values.items():
        setattr(invoice, name, value)
    await publish_patient_update(transaction, patient_id)
    return build_invoice_response(invoice, get_clinic_date(transaction))


async def delete_draft(transaction: ActorTransaction, invoice_id: UUID) -> None:
    invoice = await authorize_invoice_access(
        transaction, invoice_id, AuditAction.DELETE, EDITOR_ROLES
    )
    require_draft(invoice)
    await delete_record(transaction, invoice, invoice_id)
    await publish_patient_update(transaction, invoice.patient_id)


async def announce_invoice(
    transaction: Transaction, invoice: Invoice, title: str, body: str
) -> None:
    await create_update(
        transaction,
        invoice.patient_id,
        title,
        body,
        link=Link(type=LinkType.INVOICE, id=invoice.id),
        category=NotificationCategory.BILLING,
    )
    await publish_patient_update(transaction, invoice.patient_id)


async def issue_invoice(transaction: ActorTransaction, invoice_id: UUID) -> InvoiceResponse:
    """Number a draft and show it to the patient. Repeating the request changes nothing."""
    invoice = await authorize_invoice_access(
        transaction, invoice_id, AuditAction.UPDATE, EDITOR_ROLES
    )
    today = get_clinic_date(transaction)
    if invoice.status is InvoiceStatus.ISSUED:
        return build_invoice_response(invoice, today)
    require_draft(invoice)
    due_date = invoice.due_date
    if due_date < today:
        raise ConflictError(ErrorCode.DUE_DATE_PASSED, f"due_date={due_date} is before {today}")

    invoice.number = await allocate_invoice_number(transaction, today)
    invoice.status = InvoiceStatus.ISSUED
    invoice.issued_at = transaction.now
    body = f"{invoice.number} is due on {format_date(due_date)}."
    await announce_invoice(transaction, invoice, "You have a new invoice", body)
    return build_invoice_response(invoice, today)


async def mark_invoice_void(transaction: Transaction, invoice: Invoice, reason: str) -> None:
    if invoice.status not in (InvoiceStatus.ISSUED, InvoiceStatus.FAILED):
        raise ConflictError(
            ErrorCode.INVOICE_NOT_VOIDABLE, f"status={invoice.status} is not issued or failed"
        )
    invoice.status = InvoiceStatus.VOID
    invoice.voided_at = transaction.now
    invoice.void_reason = reason
    body = f"There is nothing to pay on {invoice.number}. Reason: {reason}"
    await announce_invoice(transaction, invoice, "An invoice was cancelled", body)


async def void_invoice(caller: Caller, invoice_id: UUID, reason: str) -> InvoiceResponse:
    """Void an invoice, then cancel its intent. The job retries a cancellation that fails."""
    async with begin_actor_transaction(caller) as transaction:
        invoice = await authorize_invoice_access(
            transaction, invoice_id, AuditAction.UPDATE, EDITOR_ROLES
        )
        if invoice.status is not InvoiceStatus.VOID:
            await mark_invoice_void(transaction, invoice, reason)
    if intent := invoice.find_live_intent():
        await reconcile_intents(caller.context, [intent], should_cancel=True)
    async with begin_actor_transaction(caller) as transaction:
        return await get_invoice(transaction, invoice_id)


async def resolve_payment_exception(
    transaction: ActorTransaction, invoice_id: UUID, payment_id: str
) -> InvoiceResponse:
    """Record that the coordinator has dealt with a charge outside the portal.

    A failed invoice must be voided first, so that it does not stay unpayable without a task.
    """
    invoice = await authorize_invoice_access(
        transaction, invoice_id, AuditAction.UPDATE, EDITOR_ROLES
    )
    intent = invoice.find_intent(payment_id)
    if intent is None or intent.exception_kind is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "payment_id has no exception on this invoice")
    if invoice.status is InvoiceStatus.FAILED:
        raise ConflictError(ErrorCode.INVOICE_NOT_EDITABLE, "status=failed must be voided first")
    intent.exception_resolved_at = intent.exception_resolved_at or transaction.now
    if not invoice.list_open_exceptions():
        invoice.exception_at = None
    await publish_patient_update(transaction, invoice.patient_id)
    return build_invoice_response(invoice, get_clinic_date(transaction))
