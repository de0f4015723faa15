"""Kills the server and crashes PostgreSQL while patients write, retrying as the app does."""

import asyncio
from contextlib import ExitStack

import httpx
import pytest
from anyio import to_thread

from app.features.appointments.models import Appointment
from app.features.audit.models import AuditEntry
from app.features.billing.models import Invoice
from app.features.documents.models import Document
from app.features.messages.models import Message
from dev.payment.server import sign_event
from dev.processes import find_free_port, run_server_process, wait_for_port, wait_until
from tests.appointments.factories import create_slot
from tests.billing.factories import create_intent, create_invoice
from tests.documents.factories import SMALL_PDF, build_upload_request
from tests.support.database import list_rows

PATIENT_COUNT = 8
ROUNDS_PER_PATIENT = 3
MODELS = (Message, Document, Appointment, Invoice)
WRITE_COUNT = PATIENT_COUNT * ROUNDS_PER_PATIENT * len(MODELS)
DOCUMENT_CONTENT = SMALL_PDF.ljust(2_000_000)


@pytest.fixture
def app(create_test_app, cluster, payment_app, payment_proxy):
    payment_settings = payment_app.state.context.settings.payment
    return create_test_app(database_url=cluster.database_url, payment=payment_settings)


class RetryingWriter:
    def __init__(self, client):
        self.client = client
        self.acknowledged_ids = {model: [] for model in MODELS}
        self.retry_count = 0
        self.progress = asyncio.Condition()

    async def write(self, model, url, record_id=None, **request):
        async def is_acknowledged():
            nonlocal response
            try:
                response = await self.client.post(url, **request)
            except httpx.TransportError:
                response = None
            if response is None or response.is_server_error:
                self.retry_count += 1
                return False
            return True

        response = None
        await wait_until(is_acknowledged)
        response.raise_for_status()
        async with self.progress:
            self.acknowledged_ids[model].append(str(record_id or response.json()["id"]))
            self.progress.notify_all()

    async def wait_for_write_count(self, count):
        async with self.progress:
            await self.progress.wait_for(
                lambda: sum(map(len, self.acknowledged_ids.values())) >= count
            )


async def prepare_writes(context, patient, doctor, slot_index):
    """Return one write of each kind, as the arguments of RetryingWriter.write."""
    slot = await create_slot(context, doctor, hours_ahead=48 + slot_index)
    invoice = await create_invoice(context, patient.id)
    intent = await create_intent(context, invoice)
    amounts = {"amount": invoice.total_minor, "amount_received": invoice.total_minor}
    payment = {"payment_id": intent.payment_id, "status": "succeeded", "currency": "GBP", **amounts}
    event = sign_event(payment, context.clock())
    signed_in = {"headers": {"Authorization": f"Bearer {patient.token}"}}
    message = {"clientId": f"message-{slot_index}", "body": "Hello"}
    booking = {"slotId": str(slot.id)}
    webhook = {"content": event.body, "headers": event.headers, "record_id": invoice.id}
    writes = [
        (Message, f"/patients/{patient.id}/messages", signed_in | {"json": message}),
        (Document, "/documents", signed_in | build_upload_request(DOCUMENT_CONTENT)),
        (Appointment, f"/patients/{patient.id}/appointments", signed_in | {"json": booking}),
        (Invoice, "/payments/webhook", webhook),
    ]
    # Each round starts with another kind, so every kind is in flight at each fault.
    offset = slot_index % len(writes)
    return writes[offset:] + writes[:offset]


@pytest.fixture
async def writer_after_faults(system_time, context, cluster, create_patient, doctor):
    writes_by_patient = []
    for patient_index in range(PATIENT_COUNT):
        patient = await create_patient()
        first_index = patient_index * ROUNDS_PER_PATIENT
        writes_by_patient.append(
            [
                write
                for slot_index in range(first_index, first_index + ROUNDS_PER_PATIENT)
                for write in await prepare_writes(context, patient, doctor, slot_index)
            ]
        )
    await context.engine.dispose()
    port = find_free_port()
    writer = RetryingWriter(httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60))

    async def send_writes(writes):
        for model, url, request in writes:
            await writer.write(model, url, **request)

    with ExitStack() as processes:
        async with writer.client, asyncio.TaskGroup() as tasks:
            server = processes.enter_context(run_server_process(context.settings, port))
            await wait_for_port(port)
            for writes in writes_by_patient:
                tasks.create_task(send_writes(writes))

            await writer.wait_for_write_count(WRITE_COUNT // 4)
            server.kill()
            server.wait()
            processes.enter_context(run_server_process(context.settings, port))

            # Nothing restarts the server after this fault, so it has to reconnect by itself.
            await writer.wait_for_write_count(WRITE_COUNT // 2)
            cluster.crash()
            await to_thread.run_sync(cluster.start)
    return writer


async def test_acknowledged_writes_survive_faults_exactly_once(writer_after_faults, context):
    conditions = {Document: {"status": "stored"}, Invoice: {"status": "paid"}}
    audited_ids = {str(entry.resource_id) for entry in await list_rows(context, AuditEntry)}

    assert writer_after_faults.retry_count > 0
    for model, acknowledged_ids in writer_after_faults.acknowledged_ids.items():
        rows = await list_rows(context, model, **conditions.get(model, {}))
        assert sorted(str(row.id) for row in rows) == sorted(acknowledged_ids)
        assert audited_ids >= set(acknowledged_ids)
    for document in await list_rows(context, Document):
        assert context.file_store.read_file(document.storage_key) == DOCUMENT_CONTENT
