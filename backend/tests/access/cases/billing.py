from uuid import uuid4

from app.features.billing.models import Charge, InvoiceStatus, PaymentExceptionKind, PaymentState
from tests.access.case import RouteCase, define_case
from tests.billing.factories import create_intent, create_invoice

DRAFT = {
    "items": [{"description": "Consultation", "amountMinor": 20_000}],
    "currency": "GBP",
    "dueDate": "2027-01-25",
}
PAYMENT_ID = "pay_0123456789abcdef0123456789"


def define_invoice_case(role, status=InvoiceStatus.ISSUED, intent=None, **request):
    async def create_case(scenario):
        invoice = await create_invoice(
            scenario.context,
            scenario.patient.id,
            status=status,
            payment_intent_id=intent and PAYMENT_ID,
        )
        if intent:
            await create_intent(scenario.context, invoice, payment_id=PAYMENT_ID, **intent)
        return RouteCase(getattr(scenario, role), {"invoiceId": invoice.id}, request)

    return create_case


async def create_save_draft_case(scenario):
    return RouteCase(scenario.coordinator, {"invoiceId": uuid4()}, {"json": DRAFT})


CASES = {
    "list_invoices": define_case("patient"),
    "list_unpaid_totals": define_case("patient"),
    "save_invoice_draft": create_save_draft_case,
    "get_invoice": define_invoice_case("doctor"),
    "delete_invoice_draft": define_invoice_case("coordinator", InvoiceStatus.DRAFT),
    "issue_invoice": define_invoice_case("coordinator", InvoiceStatus.DRAFT),
    "void_invoice": define_invoice_case("coordinator", json={"reason": "Paid by bank transfer"}),
    "resolve_payment_exception": define_invoice_case(
        "coordinator",
        InvoiceStatus.VOID,
        intent={
            "state": PaymentState.SUCCEEDED,
            "charge": Charge(amount_minor=45_000, currency="GBP"),
            "exception_kind": PaymentExceptionKind.INVOICE_VOID,
        },
        json={"paymentId": PAYMENT_ID},
    ),
    "pay_invoice": define_invoice_case("patient"),
    "refresh_invoice_payment": define_invoice_case("patient", intent={"state": PaymentState.OPEN}),
}
PUBLIC_OPERATIONS = {"receive_payment_webhook"}
