import asyncio
from datetime import date
from uuid import uuid4

import pytest

from app.features.billing.models import Currency, Invoice, InvoiceStatus
from app.features.notifications.models import LinkType
from app.features.updates.models import Update
from tests.billing.factories import create_invoice
from tests.support.database import list_rows
from tests.support.responses import get_error, get_json


def build_draft(*amounts, **fields):
    items = [{"description": "Consultation", "amountMinor": amount} for amount in amounts]
    return {"items": items, "currency": "GBP", "dueDate": "2027-01-25", **fields}


@pytest.fixture
def save_draft(patient, coordinator):
    def save(body, invoice_id=None, user=coordinator):
        return user.client.put(
            f"/patients/{patient.id}/invoices/{invoice_id or uuid4()}", json=body
        )

    return save


@pytest.fixture
async def draft(context, patient):
    return await create_invoice(context, patient.id, status=InvoiceStatus.DRAFT)


@pytest.fixture
def issue_invoice(coordinator):
    return lambda invoice: coordinator.client.post(f"/invoices/{invoice.id}/issue")


async def test_draft_total_includes_a_discount_line(save_draft):
    draft = get_json(await save_draft(build_draft(20_000, -1_999)))

    assert (draft["status"], draft["number"], draft["totalMinor"]) == ("draft", None, 18_001)


@pytest.mark.parametrize("amounts", [(), (0,), (100, -100), (19.99,), ("1999",), (999_999_999, 1)])
async def test_save_draft_refuses_invalid_amounts(save_draft, amounts):
    assert get_error(await save_draft(build_draft(*amounts))) == (422, "invalid_request")


async def test_parallel_saves_of_one_id_create_one_draft(save_draft, context):
    invoice_id = uuid4()

    responses = await asyncio.gather(*(save_draft(build_draft(100), invoice_id) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(await list_rows(context, Invoice)) == 1


async def test_save_draft_replaces_the_stored_lines(save_draft, draft, context):
    await save_draft(build_draft(100, 200, currency="INR"), draft.id)

    [stored] = await list_rows(context, Invoice)
    assert (len(stored.items), stored.total_minor, stored.currency) == (2, 300, Currency.INR)


async def test_save_draft_refuses_the_id_of_another_patients_draft(
    save_draft, context, other_patient
):
    draft = await create_invoice(context, other_patient.id, status=InvoiceStatus.DRAFT)

    assert get_error(await save_draft(build_draft(100), draft.id)) == (403, "no_access")


async def test_save_draft_ignores_a_status_in_the_body(save_draft):
    assert get_json(await save_draft(build_draft(100, status="paid")))["status"] == "draft"


@pytest.mark.parametrize("role", ["patient", "doctor"])
async def test_only_the_coordinator_edits_invoices(
    save_draft, draft, invoice, role, patient, doctor
):
    user = {"patient": patient, "doctor": doctor}[role]

    responses = [
        await save_draft(build_draft(100), user=user),
        await user.client.post(f"/invoices/{draft.id}/issue"),
        await user.client.delete(f"/invoices/{draft.id}"),
        await user.client.post(f"/invoices/{invoice.id}/void", json={"reason": "Mistake"}),
    ]

    assert {get_error(response) for response in responses} == {(403, "no_access")}


async def test_only_the_coordinator_lists_drafts(draft, patient, doctor, coordinator):
    url = f"/patients/{patient.id}/invoices"

    pages = [get_json(await user.client.get(url)) for user in (patient, doctor, coordinator)]

    assert [len(page["items"]) for page in pages] == [0, 0, 1]


async def test_patient_cannot_open_a_draft(draft, patient):
    assert get_error(await patient.client.get(f"/invoices/{draft.id}")) == (403, "no_access")


async def test_delete_removes_a_draft(draft, coordinator, context):
    await coordinator.client.delete(f"/invoices/{draft.id}")

    assert await list_rows(context, Invoice) == []


async def test_issued_invoice_is_immutable(invoice, save_draft, coordinator):
    responses = [
        await save_draft(build_draft(100), invoice.id),
        await coordinator.client.delete(f"/invoices/{invoice.id}"),
    ]

    assert {get_error(response) for response in responses} == {(409, "invoice_not_editable")}


async def test_parallel_issues_get_consecutive_numbers(context, patient, issue_invoice):
    drafts = [
        await create_invoice(context, patient.id, status=InvoiceStatus.DRAFT) for _ in range(3)
    ]

    responses = await asyncio.gather(*map(issue_invoice, drafts))

    numbers = sorted(get_json(response)["number"] for response in responses)
    assert numbers == ["INV-2027-0001", "INV-2027-0002", "INV-2027-0003"]


async def test_repeated_issue_keeps_the_number(draft, issue_invoice):
    await issue_invoice(draft)

    assert get_json(await issue_invoice(draft))["number"] == "INV-2027-0001"


@pytest.mark.parametrize(
    ("given_numbers", "expected_number"),
    [
        (["INV-2026-0042"], "INV-2027-0043"),
        (["INV-2026-0042", "INV-2027-0007"], "INV-2027-0043"),
        (["INV-2026-0042", "INV-2027-12345"], "INV-2027-12346"),
    ],
)
async def test_numbering_continues_after_the_highest_given_number(
    draft, issue_invoice, run_cli, given_numbers, expected_number
):
    for number in given_numbers:
        await run_cli("invoices", "continue-after", number)

    assert get_json(await issue_invoice(draft))["number"] == expected_number


@pytest.mark.parametrize("number", ["2027", "INV-2027", "INV-2027-9999999999"])
async def test_continue_after_refuses_a_malformed_number(run_cli, number):
    result = await run_cli("invoices", "continue-after", number)

    assert (result.exit_code, "the form INV-2027-0042" in result.stderr) == (2, True)


async def test_issue_creates_one_feed_entry(draft, issue_invoice, context):
    await issue_invoice(draft)
    await issue_invoice(draft)

    [update] = await list_rows(context, Update)
    assert (update.link_type, update.link_id) == (LinkType.INVOICE, draft.id)


async def test_issue_refuses_a_past_due_date(context, patient, issue_invoice):
    draft = await create_invoice(
        context, patient.id, status=InvoiceStatus.DRAFT, due_date=date(2027, 1, 10)
    )

    assert get_error(await issue_invoice(draft)) == (409, "due_date_passed")


@pytest.mark.parametrize(("day", "is_overdue"), [(10, True), (11, False)])
async def test_invoice_is_overdue_after_its_due_date(context, patient, day, is_overdue):
    invoice = await create_invoice(context, patient.id, due_date=date(2027, 1, day))

    response = await patient.client.get(f"/invoices/{invoice.id}")

    assert get_json(response)["isOverdue"] is is_overdue


async def test_void_shows_the_reason_to_the_patient(driver):
    await driver.void_invoice()

    invoice = await driver.get_invoice()
    assert (invoice["status"], invoice["voidReason"]) == ("void", "Paid by bank transfer")


@pytest.mark.parametrize("status", [InvoiceStatus.DRAFT, InvoiceStatus.PAID])
async def test_void_refuses_a_draft_or_paid_invoice(context, patient, coordinator, status):
    invoice = await create_invoice(context, patient.id, status=status)

    response = await coordinator.client.post(f"/invoices/{invoice.id}/void", json={"reason": "x"})

    assert get_error(response) == (409, "invoice_not_voidable")


async def test_unpaid_totals_keep_currencies_apart(context, patient):
    await create_invoice(context, patient.id, 100, due_date=date(2027, 2, 1))
    await create_invoice(context, patient.id, 200, due_date=date(2027, 1, 20))
    await create_invoice(context, patient.id, 400, currency=Currency.INR)
    for status in (InvoiceStatus.DRAFT, InvoiceStatus.PAID, InvoiceStatus.VOID):
        await create_invoice(context, patient.id, status=status)

    totals = get_json(await patient.client.get(f"/patients/{patient.id}/unpaid-totals"))

    assert totals == [
        {"currency": "GBP", "invoiceCount": 2, "totalMinor": 300, "earliestDueDate": "2027-01-20"},
        {"currency": "INR", "invoiceCount": 1, "totalMinor": 400, "earliestDueDate": "2027-01-25"},
    ]
