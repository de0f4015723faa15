"""The JSON files of an export. A test fails when a table with patient data has none."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from app.core.actor import Role
from app.db.base import Base, PatientRecord
from app.db.transaction import Transaction
from app.features.accounts.models import PatientProfile, UserAccount, UserSession
from app.features.accounts.service import SELECT_STAFF
from app.features.appointments.models import Appointment
from app.features.audit.models import AuditEntry
from app.features.billing.models import Invoice, InvoiceStatus, PaymentIntent
from app.features.cycles.models import Cycle
from app.features.cycles.service import fetch_cycles
from app.features.documents.models import Document, DocumentStatus
from app.features.hormones.models import HormoneResult
from app.features.hormones.queries import fetch_results
from app.features.intake.models import IntakeEditRequest, IntakeForm, IntakeResponse, PriorTreatment
from app.features.messages.models import Message, Thread
from app.features.notifications.models import NotificationOptOut
from app.features.privacy.history import fetch_full_history
from app.features.privacy.models import ExportRequest
from app.features.updates.models import Update

Loader = Callable[[Transaction, UUID], Awaitable[Sequence[Any]]]
JsonObject = dict[str, Any]

PATIENT_ID = bindparam("patient_id", type_=PatientProfile.patient_id.type)
# Lookup hashes, storage keys and job state. Every other column is exported.
INTERNAL_COLUMN_NAMES = {
    "accepts_new_patients",
    "build_due_at",
    "client_id",
    "email_hash",
    "file_key",
    "next_check_at",
    "reminded_start",
    "staff_name",
    "storage_key",
}


@dataclass(frozen=True)
class DataFile:
    name: str
    model: type[Base]
    load_rows: Loader


def define_table_file(
    name: str, sort_column: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> DataFile:
    """Define a file with the rows of `sort_column`'s table that meet `conditions`.

    A PatientRecord is limited to the patient here. For any other table, `conditions` must do it.
    """
    model = sort_column.parent.mapper.class_
    columns = [column for column in model.__table__.c if column.name not in INTERNAL_COLUMN_NAMES]
    statement = select(*columns).where(*conditions).order_by(sort_column)
    if issubclass(model, PatientRecord):
        statement = statement.where(model.patient_id == PATIENT_ID)

    async def load_rows(transaction: Transaction, patient_id: UUID) -> list[JsonObject]:
        result = await transaction.connection.execute(statement, {"patient_id": patient_id})
        return [convert_fields(row._asdict()) for row in result]

    return DataFile(name, model, load_rows)


ANSWERED_FORM_VERSION = select(IntakeResponse.form_version).filter_by(patient_id=PATIENT_ID)

DATA_FILES = [
    define_table_file("account", UserAccount.id, UserAccount.id == PATIENT_ID),
    define_table_file("profile", PatientProfile.status, PatientProfile.patient_id == PATIENT_ID),
    define_table_file("devices", UserSession.created_at, UserSession.user_id == PATIENT_ID),
    define_table_file(
        "notification-opt-outs",
        NotificationOptOut.category,
        NotificationOptOut.user_id == PATIENT_ID,
    ),
    define_table_file(
        "intake-form", IntakeForm.version, IntakeForm.version.in_(ANSWERED_FORM_VERSION)
    ),
    define_table_file("intake-response", IntakeResponse.updated_at),
    define_table_file("intake-edit-requests", IntakeEditRequest.created_at),
    define_table_file("prior-treatments", PriorTreatment.id),
    define_table_file("appointments", Appointment.start),
    define_table_file("thread", Thread.id),
    define_table_file("messages", Message.sent_at),
    define_table_file("documents", Document.created_at, Document.status == DocumentStatus.STORED),
    define_table_file("invoices", Invoice.created_at, Invoice.status != InvoiceStatus.DRAFT),
    define_table_file("payments", PaymentIntent.state_changed_at),
    define_table_file("updates", Update.created_at),
    define_table_file("exports", ExportRequest.requested_at),
    DataFile("hormone-results", HormoneResult, fetch_results),
    DataFile("cycles", Cycle, fetch_cycles),
    DataFile("access-history", AuditEntry, fetch_full_history),
]


def convert_fields(fields: JsonObject) -> JsonObject:
    return {to_camel(name): convert_value(value) for name, value in fields.items()}


def convert_value(value: Any) -> Any:
    """Give models camelCase field names. A dict keeps its keys, which can be question ids."""
    if isinstance(value, BaseModel):
        return convert_fields(dict(value))
    if isinstance(value, dict):
        return {key: convert_value(item) for key, item in value.items()}
    if isinstance(value, list):
        return [convert_value(item) for item in value]
    return value


async def load_export_data(
    transaction: Transaction, patient_id: UUID
) -> dict[str, list[JsonObject]]:
    """Return the rows of each file by its name, and as `staff` the people that they refer to."""
    data: dict[str, list[JsonObject]] = {
        file.name: convert_value(await file.load_rows(transaction, patient_id))
        for file in DATA_FILES
    }
    values = (value for rows in data.values() for row in rows for value in row.values())
    referenced_ids = {value for value in values if isinstance(value, UUID)}
    referenced_ids.update(UUID(key) for thread in data["thread"] for key in thread["readUntil"])
    staff = await transaction.db.execute(SELECT_STAFF.where(UserAccount.role != Role.PATIENT))
    data["staff"] = [convert_fields(row._asdict()) for row in staff if row.id in referenced_ids]
    return data
