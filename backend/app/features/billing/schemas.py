from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.schemas import CalendarDate, Page, RequestModel, RequiredText, ResponseModel
from app.features.billing.models import (
    Currency,
    InvoiceStatus,
    PaymentExceptionKind,
    PaymentState,
)

# The payment service's limit for one payment.
MAX_AMOUNT_MINOR = 999_999_999
MAX_LINE_COUNT = 50


class InvoiceLineInput(RequestModel):
    description: Annotated[RequiredText, Field(max_length=200)]
    amount_minor: Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_MINOR, le=MAX_AMOUNT_MINOR)]
    """Pence or paise. A discount is negative."""


class InvoiceDraft(RequestModel):
    items: Annotated[list[InvoiceLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]
    currency: Currency
    due_date: CalendarDate

    @property
    def total_minor(self) -> int:
        return sum(item.amount_minor for item in self.items)

    @model_validator(mode="after")
    def validate_total(self) -> Self:
        if not 1 <= self.total_minor <= MAX_AMOUNT_MINOR:
            raise ValueError(f"the sum of amountMinor must be between 1 and {MAX_AMOUNT_MINOR}")
        return self


class InvoiceVoid(RequestModel):
    reason: Annotated[RequiredText, Field(max_length=200)]
    """Visible to the patient."""


class PaymentExceptionResolution(RequestModel):
    payment_id: Annotated[RequiredText, Field(max_length=64)]


class InvoiceLineResponse(ResponseModel):
    description: str
    amount_minor: int


class ChargeResponse(ResponseModel):
    payment_id: str
    confirmed_at: datetime
    amount_minor: int
    currency: str
    card_network: str | None
    card_last4: str | None


class PaymentExceptionResponse(ResponseModel):
    kind: PaymentExceptionKind
    charge: ChargeResponse


class InvoiceResponse(ResponseModel):
    id: UUID
    patient_id: UUID
    number: str | None
    """Null for a draft."""
    items: list[InvoiceLineResponse]
    currency: Currency
    total_minor: int
    due_date: date
    status: InvoiceStatus
    is_overdue: bool
    issued_at: datetime | None
    paid_at: datetime | None
    voided_at: datetime | None
    void_reason: str | None
    payment_intent_id: str | None
    payment_state: PaymentState | None
    decline_reason: str | None
    receipt: ChargeResponse | None
    exceptions: list[PaymentExceptionResponse]
    """Charges that the coordinator has yet to resolve."""


class InvoicePage(Page[InvoiceResponse]):
    pass


class UnpaidTotal(ResponseModel):
    """A patient's issued invoices in one currency."""

    currency: Currency
    invoice_count: int
    total_minor: int
    earliest_due_date: date


class PaymentProgress(ResponseModel):
    payment_id: str
    state: PaymentState
    decline_reason: str | None
    authentication_url: str | None
    """The 3-D Secure page, while the state is authenticating."""
    return_url: str
    """The URL to which the 3-D Secure page redirects when it is complete."""


class PaymentSession(PaymentProgress):
    client_secret: str | None
    """Null unless the state is open."""
    service_url: str
    publishable_key: str
