"""Adds, edits, verifies and removes hormone results."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.core.time import get_local_date
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.tombstones import delete_record, require_not_deleted
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_creation, authorize_record_access
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.documents.service import find_stored_document
from app.features.hormones.models import HormoneResult, ResultSource
from app.features.hormones.queries import fetch_result, fetch_results
from app.features.hormones.schemas import (
    HormoneResultCreate,
    HormoneResultEdit,
    HormoneResultList,
    HormoneResultResponse,
)
from app.features.notifications.models import LinkType
from app.features.notifications.schemas import Link
from app.features.updates.service import create_update

RESOURCE = AuditResource.HORMONE_RESULT
CREATE_LIMIT = RateLimit("hormone_results_per_user", 300, timedelta(days=1))


async def list_results(caller: Caller, patient_id: UUID) -> HormoneResultList:
    async with begin_patient_read(caller, patient_id, RESOURCE) as transaction:
        return HormoneResultList(items=await fetch_results(transaction, patient_id))


async def get_result(transaction: ActorTransaction, result_id: UUID) -> HormoneResultResponse:
    await authorize_record_access(transaction, HormoneResult, result_id, AuditAction.READ, RESOURCE)
    return await fetch_result(transaction, result_id)


async def validate_entry(
    transaction: ActorTransaction, patient_id: UUID, request: HormoneResultEdit
) -> None:
    profile = await transaction.db.get_one(PatientProfile, patient_id)
    # A test may be taken where the patient lives or at the clinic.
    time_zones = (profile.time_zone, transaction.context.settings.clinic.time_zone)
    if request.taken_on > max(get_local_date(transaction.now, zone) for zone in time_zones):
        raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, "takenOn is in the future", ["takenOn"])
    document_id = request.document_id
    if document_id and not await find_stored_document(transaction, patient_id, document_id):
        raise InvalidInputError(
            ErrorCode.DOCUMENT_NOT_STORED, "documentId is not a stored document of this patient"
        )


async def announce_result(transaction: ActorTransaction, result: HormoneResult, title: str) -> None:
    link = Link(type=LinkType.HORMONE_RESULT, id=result.id)
    await create_update(transaction, result.patient_id, title, link=link)


async def insert_result(
    transaction: ActorTransaction, patient_id: UUID, request: HormoneResultCreate
) -> None:
    actor = transaction.actor
    await enforce_rate_limit(transaction, CREATE_LIMIT, str(actor.user_id))
    await validate_entry(transaction, patient_id, request)
    is_doctor = actor.role is Role.DOCTOR
    result = await transaction.db.scalar(
        insert(HormoneResult)
        .values(
            id=request.id,
            patient_id=patient_id,
            measurement=request.create_measurement(),
            source=ResultSource.CLINIC if is_doctor else ResultSource.PATIENT,
            verified_by=actor.user_id if is_doctor else None,
            document_id=request.document_id,
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(HormoneResult)
    )
    if result is None:
        raise ConflictError(ErrorCode.RESULT_CHANGED, "id belongs to a different result")
    await publish_patient_update(transaction, patient_id)
    if is_doctor:
        await announce_result(transaction, result, "You have a new result")


async def create_result(
    transaction: ActorTransaction, patient_id: UUID, request: HormoneResultCreate
) -> HormoneResultResponse:
    """Add a result. A doctor's is verified at once. Repeating a request changes nothing."""
    stored_id = await authorize_creation(
        transaction,
        patient_id,
        RESOURCE,
        request.id,
        select(HormoneResult.id)
        .filter_by(id=request.id, patient_id=patient_id)
        .with_for_update(read=True, key_share=True),
        roles={Role.PATIENT, Role.DOCTOR},
    )
    if stored_id is None:
        await require_not_deleted(transaction, HormoneResult, patient_id, request.id)
        await insert_result(transaction, patient_id, request)
    else:
        stored_result = await transaction.db.get_one(HormoneResult, stored_id)
        if stored_result.measurement != request.create_measurement():
            raise ConflictError(ErrorCode.RESULT_CHANGED, "id belongs to another measurement")
    return await fetch_result(transaction, request.id)


async def lock_current_result(
    transaction: ActorTransaction, result_id: UUID, action: AuditAction, role: Role
) -> HormoneResult:
    result = await authorize_record_access(
        transaction, HormoneResult, result_id, action, RESOURCE, roles={role}
    )
    if result.removed_at is not None:
        raise ConflictError(ErrorCode.RESULT_CHANGED, "the result was removed")
    return result


async def lock_unverified_result(
    transaction: ActorTransaction, result_id: UUID, action: AuditAction
) -> HormoneResult:
    result = await lock_current_result(transaction, result_id, action, Role.PATIENT)
    if result.verified_by is not None:
        raise ConflictError(ErrorCode.RESULT_VERIFIED, "a verified result is read-only")
    return result


async def publish_change(
    transaction: ActorTransaction, result: HormoneResult
) -> HormoneResultResponse:
    result.updated_at = transaction.now
    await publish_patient_update(transaction, result.patient_id)
    return await fetch_result(transaction, result.id)


async def edit_result(
    transaction: ActorTransaction, result_id: UUID, request: HormoneResultEdit
) -> HormoneResultResponse:
    result = await lock_unverified_result(transaction, result_id, AuditAction.UPDATE)
    await validate_entry(transaction, result.patient_id, request)
    result.measurement = request.create_measurement()
    result.document_id = request.document_id
    result.version += 1
    return await publish_change(transaction, result)


async def delete_result(transaction: ActorTransaction, result_id: UUID) -> None:
    result = await lock_unverified_result(transaction, result_id, AuditAction.DELETE)
    await delete_record(transaction, result, result_id)
    await publish_patient_update(transaction, result.patient_id)


async def verify_result(
    transaction: ActorTransaction, result_id: UUID, version: int
) -> HormoneResultResponse:
    result = await lock_current_result(transaction, result_id, AuditAction.UPDATE, Role.DOCTOR)
    if result.version != version:
        raise ConflictError(ErrorCode.RESULT_CHANGED, f"version={version} is not {result.version}")
    if result.verified_by is None:
        result.verified_by = transaction.actor.user_id
        await announce_result(transaction, result, "Your doctor has verified a result")
    return await publish_change(transaction, result)


async def remove_result(
    transaction: ActorTransaction, result_id: UUID, reason: str
) -> HormoneResultResponse:
    """Withdraw a result. The row stays, so that the patient can read the reason."""
    result = await lock_current_result(transaction, result_id, AuditAction.DELETE, Role.DOCTOR)
    result.removed_at = transaction.now
    result.removal_reason = reason
    return await publish_change(transaction, result)
