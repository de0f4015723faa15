from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.db.base import Base, PatientRecord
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


class PaymentState(StrEnum):
    OPEN = "open"
    AUTHENTICATING = "authenticating"
    CONFIRMING = "confirming"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    SUCCEEDED = "succeeded"


CANCELLABLE_STATES = (PaymentState.OPEN, PaymentState.AUTHENTICATING)
LIVE_STATES = (*CANCELLABLE_STATES, PaymentState.CONFIRMING)
LIVE_STATE_CONDITION = text("state IN ('open', 'authenticating', 'confirming')")


class PaymentExceptionKind(StrEnum):
    AMOUNT_MISMATCH = "amount_mismatch"
    INVOICE_VOID = "invoice_void"
    ALREADY_PAID = "already_paid"


class InvoiceLine(BaseModel):
    description: str
    amount_minor: int


class Charge(BaseModel):
    """What the payment service reported as collected."""

    amount_minor: int
    currency: str
    card_network: str | None = None
    card_last4: str | None = None


class PaymentIntent(PatientRecord):
    """One attempt to pay an invoice. Its state changes only under the invoice's row lock."""

    __tablename__ = "payment_intent"
    __table_args__ = (
        UniqueConstraint("invoice_id", "attempt_number"),
        Index(None, "patient_id"),
        Index(None, "invoice_id", unique=True, postgresql_where=LIVE_STATE_CONDITION),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoice.id", ondelete="CASCADE"))
    attempt_number: Mapped[int]
    payment_id: Mapped[str] = mapped_column(unique=True)
    state: Mapped[PaymentState]
    state_changed_at: Mapped[datetime]
    # When the reconciliation job next retrieves the payment. Null in a terminal state.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    decline_reason: Mapped[str | None] = mapped_column(Encrypted(str))
    charge: Mapped[Charge | None] = mapped_column(Encrypted(Charge))
    exception_kind: Mapped[PaymentExceptionKind | None]
    exception_resolved_at: Mapped[datetime | None]


class Invoice(PatientRecord):
    __tablename__ = "invoice"
    __table_args__ = (
        Index(None, "patient_id", "created_at"),
        Index(None, "patient_id", "status"),
        Index(None, "patient_id", postgresql_where=text("exception_at IS NOT NULL")),
    )

    number: Mapped[str | None] = mapped_column(unique=True)
    items: Mapped[list[InvoiceLine]] = mapped_column(Encrypted(list[InvoiceLine]))
    currency: Mapped[Currency]
    total_minor: Mapped[int]
    due_date: Mapped[date]
    status: Mapped[InvoiceStatus]
    # The payment_id of the latest intent or, once paid, of the intent that paid.
    payment_intent_id: Mapped[str | None]
    created_at: Mapped[datetime]
    issued_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None] = mapped_column(Encrypted(str))
    # Set while a payment exception waits for the coordinator.
    exception_at: Mapped[datetime | None]

    # A second statement loads these, so they are current once the invoice's row lock is held.
    intents: Mapped[list[PaymentIntent]] = relationship(
        lazy="selectin", order_by=PaymentIntent.attempt_number, passive_deletes="all"
    )

    def find_intent(self, payment_id: str | None) -> PaymentIntent | None:
        return next((intent for intent in self.intents if intent.payment_id == payment_id), None)

    def find_live_intent(self) -> PaymentIntent | None:
        return next((intent for intent in self.intents if intent.state in LIVE_STATES), None)

    def list_open_exceptions(self) -> list[PaymentIntent]:
        return [
            intent
            for intent in self.intents
            if intent.exception_kind and intent.exception_resolved_at is None
        ]


class InvoiceCounter(Base):
    """The last invoice number, in one row. Unlike a sequence, it leaves no gap on a rollback."""

    __tablename__ = "invoice_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int]
