import json
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

from app.db.tombstones import Tombstone
from app.features.appointments.models import Slot, SlotState
from app.features.billing.models import PaymentState
from app.features.documents.models import FileDeletion
from app.features.notifications.models import NotificationOptOut, PushPlatform, PushToken
from app.features.privacy.export_files import build_pending_exports
from app.features.privacy.purge import purge_due_patients
from tests.appointments.factories import SLOT_DURATION, create_appointment
from tests.billing.factories import create_intent, create_invoice
from tests.cycles.factories import create_cycle
from tests.documents.factories import upload_document
from tests.hormones.factories import create_result
from tests.intake.factories import put_prior_treatment, request_edit, submit_intake
from tests.messages.factories import mark_read, send_message
from tests.support.database import add_rows
from tests.support.responses import get_json

PUSH_TOKEN = "f" * 64


async def request_export(patient):
    return get_json(await patient.client.post("/me/export"))


async def get_export(patient):
    return get_json(await patient.client.get("/me/export"))


async def create_ready_export(context, patient):
    await request_export(patient)
    await build_pending_exports(context)
    return await get_export(patient)


async def download_archive(context, patient):
    export = await create_ready_export(context, patient)
    response = await patient.client.get(export["downloadUrl"])
    return ZipFile(BytesIO(response.content))


def read_data_file(archive, name):
    return json.loads(archive.read(f"data/{name}.json"))


def read_archive_text(archive):
    return b"".join(map(archive.read, archive.namelist())).decode(errors="replace")


async def request_deletion(patient):
    return get_json(await patient.client.post("/me/deletion", json={"confirmation": "DELETE"}))


async def purge_patient(context, clock, patient):
    await request_deletion(patient)
    clock.advance(days=30)
    await purge_due_patients(context)


async def create_full_record(context, patient, doctor):
    """Give `patient` a row in every table that can refer to a patient."""
    await put_prior_treatment(patient)
    await submit_intake(patient, has_prior_treatment=True)
    await request_edit(patient)
    document = await upload_document(patient)
    await create_result(doctor, patient, documentId=document["id"])
    await create_cycle(doctor, patient)
    await create_appointment(context, patient, doctor)
    await create_intent(context, await create_invoice(context, patient.id), PaymentState.DECLINED)
    await send_message(patient, patient)
    await mark_read(patient, patient, (await send_message(doctor, patient))["sentAt"])
    await create_ready_export(context, patient)
    device = get_json(await patient.client.get("/me/devices"))[0]
    now = context.clock()
    await add_rows(
        context,
        PushToken(token=PUSH_TOKEN, platform=PushPlatform.IOS, session_id=device["sessionId"]),
        NotificationOptOut(user_id=patient.id, category="billing"),
        FileDeletion(storage_key=f"{patient.id}/{uuid4()}", due_at=now),
        Tombstone(patient_id=patient.id, table_name="cycle", client_id=str(uuid4())),
        Slot(
            doctor_id=doctor.id,
            start=now,
            end=now + SLOT_DURATION,
            mode="video",
            state=SlotState.HELD,
            holder_id=patient.id,
            hold_expires_at=now,
        ),
    )
