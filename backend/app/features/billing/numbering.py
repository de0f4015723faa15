"""Invoice numbers. The year is only a label: the counter runs on across years."""

import re
from datetime import date

import structlog
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from app.db.transaction import Transaction
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.billing.models import InvoiceCounter

# Nine digits keep the counter within its 32-bit column.
NUMBER_PATTERN = re.compile(r"INV-[0-9]{4}-([0-9]{4,9})")

INCREMENT_COUNTER = (
    insert(InvoiceCounter)
    .values(id=1, last_number=1)
    .on_conflict_do_update(
        index_elements=[InvoiceCounter.id], set_={"last_number": InvoiceCounter.last_number + 1}
    )
    .returning(InvoiceCounter.last_number)
)

logger = structlog.get_logger()


def format_invoice_number(issue_date: date, counter_value: int) -> str:
    return f"INV-{issue_date.year}-{counter_value:04d}"


def parse_counter_value(invoice_number: str) -> int:
    match = NUMBER_PATTERN.fullmatch(invoice_number)
    if match is None:
        raise ValueError(f"{invoice_number!r} does not have the form INV-2027-0042")
    return int(match[1])


async def allocate_invoice_number(transaction: Transaction, issue_date: date) -> str:
    result = await transaction.connection.execute(INCREMENT_COUNTER)
    invoice_number = format_invoice_number(issue_date, result.scalar_one())
    # A restore needs the highest number. Logging precedes the commit, so no issued one is missed.
    logger.info("invoice_number_allocated", invoice_number=invoice_number)
    return invoice_number


async def advance_counter(transaction: Transaction, minimum_value: int) -> int:
    """Raise the counter to `minimum_value` unless it is higher, and return its value."""
    result = await transaction.connection.execute(
        insert(InvoiceCounter)
        .values(id=1, last_number=minimum_value)
        .on_conflict_do_update(
            index_elements=[InvoiceCounter.id],
            set_={"last_number": func.greatest(InvoiceCounter.last_number, minimum_value)},
        )
        .returning(InvoiceCounter.last_number)
    )
    access = Access(AuditAction.UPDATE, AuditResource.INVOICE)
    await write_audit_entries(transaction, [None], access)
    return result.scalar_one()
