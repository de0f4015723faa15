from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import event, insert

from app.core.actor import Role
from app.db.transaction import begin_system_transaction
from app.features.accounts.models import PatientProfile, UserAccount
from app.features.documents.models import Document
from app.features.messages.models import Thread
from tests.documents.factories import upload_document
from tests.support.database import list_rows
from tests.support.responses import get_json


@contextmanager
def record_statements(context):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)


async def copy_patient(context, patient_id, copy_count):
    """Add patients with the same care team and the same new document."""
    [profile] = await list_rows(context, PatientProfile, patient_id=patient_id)
    [document] = await list_rows(context, Document, patient_id=patient_id)
    account = {"role": Role.PATIENT, "email": "copy@example.com", "created_at": context.clock()}
    ids = [uuid4() for _ in range(copy_count)]

    def copy_row(row, **values):
        return {column.key: getattr(row, column.key) for column in row.__table__.columns} | values

    rows_by_model = {
        UserAccount: [account | {"id": id_, "email_hash": id_.bytes} for id_ in ids],
        PatientProfile: [copy_row(profile, patient_id=id_) for id_ in ids],
        Thread: [{"patient_id": id_} for id_ in ids],
        Document: [copy_row(document, id=id_, patient_id=id_, uploader_id=id_) for id_ in ids],
    }
    async with begin_system_transaction(context) as transaction:
        for model, rows in rows_by_model.items():
            await transaction.connection.execute(insert(model), rows)


async def test_statement_counts_are_equal_for_3_and_3000_patients(context, patient, doctor):
    async def count_statements():
        counts = []
        for request in (
            patient.client.get("/home"),
            doctor.client.post("/inbox/search", json={}),
            doctor.client.get("/tasks"),
            doctor.client.get("/tasks/count"),
        ):
            with record_statements(context) as statements:
                get_json(await request)
            counts.append(len(statements))
        return counts

    await upload_document(patient)
    await copy_patient(context, patient.id, 2)
    expected_counts = await count_statements()

    await copy_patient(context, patient.id, 2997)

    assert get_json(await doctor.client.get("/tasks/count")) == {"taskCount": 3000}
    assert await count_statements() == expected_counts
