import html

import pytest

from app.features.billing.models import InvoiceStatus
from tests.billing.factories import create_invoice
from tests.documents.factories import SMALL_PDF, list_stored_files, upload_document
from tests.hormones.factories import create_result
from tests.intake.factories import publish_questions, save_answers
from tests.messages.factories import mark_read, send_message
from tests.privacy.factories import download_archive, read_data_file
from tests.support.database import update_profile


def read_summary(archive):
    return archive.read("summary.html").decode()


def list_document_paths(archive):
    return [name for name in archive.namelist() if name.startswith("documents/")]


async def test_json_is_decrypted_and_camel_case(context, patient, doctor):
    await send_message(doctor, patient, "नमस्ते Priya")

    [message] = read_data_file(await download_archive(context, patient), "messages")

    assert message["content"] == {"body": "नमस्ते Priya", "senderName": "Dr Helen Marsh"}


async def test_staff_file_names_only_the_people_in_the_record(context, patient, other_doctor):
    staff = read_data_file(await download_archive(context, patient), "staff")

    assert {member["fullName"] for member in staff} == {"Dr Helen Marsh", "Amara Okafor"}


async def test_staff_file_names_a_former_member_who_only_read_the_thread(
    context, patient, coordinator, other_coordinator
):
    await mark_read(coordinator, patient, (await send_message(patient, patient))["sentAt"])
    await update_profile(context, patient.id, coordinator_id=other_coordinator.id)

    staff = read_data_file(await download_archive(context, patient), "staff")

    assert str(coordinator.id) in {member["id"] for member in staff}


async def test_draft_invoice_is_left_out(context, patient):
    issued = await create_invoice(context, patient.id)
    await create_invoice(context, patient.id, status=InvoiceStatus.DRAFT)

    invoices = read_data_file(await download_archive(context, patient), "invoices")

    assert [invoice["id"] for invoice in invoices] == [str(issued.id)]


async def test_amh_below_the_limit_keeps_its_comparator_in_both_units(context, patient):
    await create_result(patient, patient, comparator="<", value="0.01", unit="ng/mL")

    archive = await download_archive(context, patient)

    [result] = read_data_file(archive, "hormone-results")
    texts = [f"{value['text']} {value['unit']}" for value in result["displayValues"]]
    assert texts == ["<0.07 pmol/L", "<0.01 ng/mL"]
    assert all(html.escape(text) in read_summary(archive) for text in texts)


async def test_summary_names_the_country(context, patient):
    assert "<td>India</td>" in read_summary(await download_archive(context, patient))


@pytest.mark.parametrize(
    ("time_zone", "expected_place"),
    [("Asia/Calcutta", "India"), ("Europe/London", "UK"), ("America/New_York", "New York")],
)
async def test_summary_names_the_time_zone_by_place(
    context, create_patient, time_zone, expected_place
):
    archive = await download_archive(context, await create_patient(time_zone=time_zone))

    assert f"All times are {expected_place} time." in read_summary(archive)


async def test_summary_shows_false_and_zero_as_answers(context, patient):
    await publish_questions(
        context,
        {"id": "smokes", "label": "Do you smoke?", "type": "yesno"},
        {"id": "births", "label": "How many births?", "type": "number"},
    )
    await save_answers(patient, {"smokes": False, "births": 0})

    summary = read_summary(await download_archive(context, patient))

    assert ">No</span>" in summary
    assert ">0</span>" in summary


@pytest.mark.parametrize(
    ("title", "expected_path"),
    [
        ("../a", "documents/001 .._a.pdf"),
        ("..\\..\\a", "documents/001 .._.._a.pdf"),
        ("<script>", "documents/001 _script_.pdf"),
        ("रक्त जाँच", "documents/001 रक्त जाँच.pdf"),
        ("क" * 120, f"documents/001 {'क' * 66}.pdf"),
    ],
)
async def test_title_stays_text_in_the_file_name(context, patient, title, expected_path):
    await upload_document(patient, title=title)

    archive = await download_archive(context, patient)

    assert list_document_paths(archive) == [expected_path]
    assert archive.read(expected_path) == SMALL_PDF


async def test_title_stays_text_in_the_summary(context, patient):
    await upload_document(patient, title="<script>#1")

    summary = read_summary(await download_archive(context, patient))

    assert '<a href="documents/001%20_script_%231.pdf">&lt;script&gt;#1</a>' in summary
    assert "<script>" not in summary


async def test_equal_titles_get_distinct_paths(context, patient):
    await upload_document(patient)
    await upload_document(patient)

    assert len(set(list_document_paths(await download_archive(context, patient)))) == 2


@pytest.mark.parametrize(
    "damage_file",
    [lambda path: path.unlink(), lambda path: path.write_bytes(path.read_bytes()[:-1])],
    ids=["missing", "truncated"],
)
async def test_unreadable_document_is_named_as_missing(context, patient, damage_file):
    await upload_document(patient)
    damage_file(*list_stored_files(context))

    archive = await download_archive(context, patient)

    assert read_data_file(archive, "documents")[0]["path"] is None
    assert "This file could not be included" in read_summary(archive)
