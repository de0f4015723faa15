import re
from unittest.mock import Mock

import pytest

from app.features.accounts.models import PatientProfile
from app.features.appointments.models import Slot, SlotState
from app.features.billing.models import PaymentIntent, PaymentState
from app.features.privacy import purge
from app.features.privacy.deletion_warnings import send_deletion_warnings
from app.features.privacy.purge import purge_due_patients, replay_purge_log
from app.features.privacy.purge_log import read_purge_log
from tests.billing.factories import create_intent, create_invoice
from tests.documents.factories import list_stored_files, upload_document
from tests.privacy.factories import create_full_record, purge_patient, request_deletion
from tests.support.database import list_audit_entries, list_rows, update_profile
from tests.support.responses import get_json


async def is_stored(context, patient):
    return bool(await list_rows(context, PatientProfile, patient_id=patient.id))


async def test_nothing_is_removed_during_the_grace_period(context, clock, patient):
    await request_deletion(patient)
    clock.advance(days=30, seconds=-1)

    await purge_due_patients(context)

    assert await is_stored(context, patient)


async def test_cancelled_request_is_not_purged(context, clock, patient):
    await request_deletion(patient)
    await patient.client.delete("/me/deletion")
    clock.advance(days=31)

    await purge_due_patients(context)

    assert await is_stored(context, patient)


async def test_request_is_rechecked_under_the_lock(context, clock, patient, monkeypatch):
    async def cancel_request(context, patient_id):
        await update_profile(context, patient_id, deletion_requested_at=None)

    monkeypatch.setattr(purge, "cancel_open_intents", cancel_request)

    await purge_patient(context, clock, patient)

    assert await is_stored(context, patient)


async def test_only_the_purged_patients_files_are_deleted(
    context, clock, patient, other_patient, doctor
):
    await create_full_record(context, patient, doctor)
    await upload_document(other_patient)

    await purge_patient(context, clock, patient)

    assert [path.parent.name for path in list_stored_files(context)] == [str(other_patient.id)]


async def test_held_and_booked_slots_are_freed(context, clock, patient, doctor):
    await create_full_record(context, patient, doctor)

    await purge_patient(context, clock, patient)

    assert [slot.state for slot in await list_rows(context, Slot)] == [SlotState.FREE] * 2


async def test_purge_is_audited(context, clock, patient):
    await purge_patient(context, clock, patient)

    entry = (await list_audit_entries(context, patient.id))[-1]
    assert (entry.actor_id, entry.action, entry.resource) == (None, "delete", "account")


async def test_same_email_registers_afresh(context, clock, patient, anonymous_client, smtp_server):
    await purge_patient(context, clock, patient)
    await anonymous_client.post("/auth/code", json={"email": patient.email})
    code = re.search(r"\d{6}", smtp_server.mails[-1].text)[0]
    credentials = {"email": patient.email, "code": code, "deviceId": "phone"}
    verification = get_json(await anonymous_client.post("/auth/verify", json=credentials))

    response = await anonymous_client.post(
        "/auth/register",
        json={
            "registrationToken": verification["token"],
            "deviceId": "phone",
            "fullName": "Priya Nair",
            "dateOfBirth": "1990-04-12",
            "country": "IN",
            "timeZone": "Asia/Kolkata",
            "acceptsTerms": True,
            "acceptsDisclaimer": True,
        },
    )

    assert get_json(response)["userId"] != str(patient.id)


async def test_file_deletion_is_retried(context, clock, patient, monkeypatch):
    await upload_document(patient)
    with monkeypatch.context() as patch:
        patch.setattr(context.file_store, "delete_directory", Mock(side_effect=OSError))
        await purge_patient(context, clock, patient)

    await purge_due_patients(context)

    assert list_stored_files(context) == []


async def test_id_is_logged_once(context, clock, patient):
    await purge_patient(context, clock, patient)
    await purge_due_patients(context)

    assert context.settings.purge_log_file.read_text() == f"{patient.id}\n"


async def test_id_is_logged_after_a_truncated_line(context, clock, patient):
    context.settings.purge_log_file.write_text(str(patient.id)[:28])

    await purge_patient(context, clock, patient)

    assert patient.id in read_purge_log(context.settings.purge_log_file)


async def test_replay_purges_a_restored_patient(context, patient, other_patient):
    await upload_document(patient)
    context.settings.purge_log_file.write_text(f"{patient.id}\n")

    assert await replay_purge_log(context) == 1

    assert [row.patient_id for row in await list_rows(context, PatientProfile)] == [
        other_patient.id
    ]
    assert list_stored_files(context) == []


async def test_replay_ignores_staff_ids_and_truncated_lines(context, patient, doctor):
    context.settings.purge_log_file.write_text(f"{doctor.id}\n{str(patient.id)[:20]}")

    assert await replay_purge_log(context) == 0


class TestRestoredDeletionRequest:
    """The patient may have cancelled the request after the backup was made."""

    @pytest.fixture(autouse=True)
    async def replay_with_overdue_request(self, context, clock, patient):
        await request_deletion(patient)
        await update_profile(context, patient.id, deletion_warned_at=clock.now)
        clock.advance(days=31)
        await replay_purge_log(context)

    async def test_patient_is_warned_again(self, context, patient, smtp_server):
        await send_deletion_warnings(context)

        assert [mail.to for mail in smtp_server.mails] == [patient.email]

    @pytest.mark.parametrize(("hours", "is_expected_stored"), [(47, True), (48, False)])
    async def test_purge_waits_48_hours(self, context, clock, patient, hours, is_expected_stored):
        clock.advance(hours=hours)

        await purge_due_patients(context)

        assert await is_stored(context, patient) is is_expected_stored


class TestWithPaymentService:
    @pytest.fixture
    def app(self, payment_app):
        return payment_app

    async def test_purge_waits_for_a_payment_in_flight(self, context, clock, patient):
        invoice = await create_invoice(context, patient.id)
        await create_intent(context, invoice, PaymentState.CONFIRMING)

        await purge_patient(context, clock, patient)

        assert await is_stored(context, patient)

    async def test_intent_without_a_card_does_not_delay_the_purge(self, context, clock, patient):
        invoice = await create_invoice(context, patient.id)
        get_json(await patient.client.post(f"/invoices/{invoice.id}/pay"))

        await purge_patient(context, clock, patient)

        assert await list_rows(context, PaymentIntent) == []
