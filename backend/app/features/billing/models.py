from datetime import date, datetime
from enum import StrEnum

from pydantic import BaseModel
from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import PatientRecord
from app.db.encrypted import Encrypted


class Currency(StrEnum):
    GBP = "GBP"
    INR = "INR"


class InvoiceStatus(StrEnum):
    DRAFT = "draft"
    ISSUED = "issued"
    PAID = "paid"
    VOID = "void"
    FAILED = "failed"


class InvoiceLine(BaseModel):
    description: str
    amount_minor: int


class Invoice(PatientRecord):
    __tablename__ = "invoice"
    __table_args__ = (Index(None, "patient_id", "created_at"),)

    number: Mapped[str | None] = mapped_column(unique=True)
    items: Mapped[list[InvoiceLine]] = mapped_column(Encrypted(list[InvoiceLine]))
    currency: Mapped[Currency]
    total_minor: Mapped[int]
    due_date: Mapped[date]
    status: Mapped[InvoiceStatus]
    payment_intent_id: Mapped[str | None]
    created_at: Mapped[datetime]
    issued_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    # Set while a payment exception waits for the coordinator.
    exception_at: Mapped[datetime | None]
