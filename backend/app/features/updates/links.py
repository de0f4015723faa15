"""The patient's records that a post can link to."""

from uuid import UUID

from sqlalchemy import Select, select

from app.core.actor import STAFF_ROLES
from app.core.error_codes import ErrorCode
from app.core.errors import InvalidInputError
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_patient_access
from app.features.appointments.models import Appointment
from app.features.audit.models import AuditAction, AuditResource
from app.features.billing.models import Invoice, InvoiceStatus
from app.features.cycles.models import Cycle
from app.features.documents.models import Document, DocumentStatus
from app.features.hormones.models import HormoneResult
from app.features.notifications.models import LinkType
from app.features.notifications.schemas import Link
from app.features.updates.schemas import LinkTarget, LinkTargetList

MAX_TARGETS_PER_TYPE = 25

LinkableRecord = HormoneResult | Document | Cycle | Appointment | Invoice

# Each statement selects what the patient can see, latest first.
SELECT_TARGETS_BY_TYPE: dict[LinkType, Select[LinkableRecord]] = {
    LinkType.HORMONE_RESULT: select(HormoneResult)
    .where(HormoneResult.removed_at.is_(None))
    .order_by(HormoneResult.created_at.desc()),
    LinkType.DOCUMENT: select(Document)
    .where(Document.status == DocumentStatus.STORED)
    .order_by(Document.created_at.desc()),
    LinkType.CYCLE: select(Cycle).order_by(Cycle.created_at.desc()),
    LinkType.APPOINTMENT: select(Appointment).order_by(Appointment.start.desc()),
    LinkType.INVOICE: select(Invoice)
    .where(Invoice.status != InvoiceStatus.DRAFT)
    .order_by(Invoice.issued_at.desc()),
}


def describe_record(record: LinkableRecord) -> dict[str, object]:
    match record:
        case HormoneResult():
            return {"name": record.measurement.marker, "dated_at": record.measurement.taken_on}
        case Document():
            return {"name": record.title, "dated_at": record.created_at}
        case Cycle():
            return {"name": record.content.type, "dated_at": record.content.start_date}
        case Appointment():
            return {"name": record.mode, "dated_at": record.start}
        case Invoice():
            return {"name": record.number, "dated_at": record.issued_at or record.created_at}


async def list_link_targets(transaction: ActorTransaction, patient_id: UUID) -> LinkTargetList:
    await authorize_patient_access(
        transaction, patient_id, AuditAction.READ, AuditResource.SUMMARY, roles=STAFF_ROLES
    )
    targets = []
    for link_type, statement in SELECT_TARGETS_BY_TYPE.items():
        records = await transaction.db.scalars(
            statement.filter_by(patient_id=patient_id).limit(MAX_TARGETS_PER_TYPE)
        )
        targets += [
            LinkTarget(type=link_type, id=record.id, **describe_record(record))
            for record in records
        ]
    return LinkTargetList(items=targets)


async def validate_link(transaction: Transaction, patient_id: UUID, link: Link) -> None:
    statement = SELECT_TARGETS_BY_TYPE.get(link.type)
    if statement is None or not await transaction.db.scalar(
        statement.filter_by(patient_id=patient_id, id=link.id)
    ):
        raise InvalidInputError(
            ErrorCode.INVALID_LINK, f"link.id is not a {link.type} that this patient can see"
        )
