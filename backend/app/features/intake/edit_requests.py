"""A patient's requests to change submitted answers, and the coordinator's decisions."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, NotFoundError
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.events import publish_patient_update
from app.features.intake.models import EditRequestStatus, IntakeEditRequest, IntakeStatus
from app.features.intake.state import begin_intake_change, store_intake_state
from app.features.notifications.models import LinkType
from app.features.notifications.schemas import Link
from app.features.updates.service import create_update

APPROVAL_TITLE = "You can edit your questionnaire"
APPROVAL_BODY = "Make your changes, then submit it again."
DECLINE_TITLE = "A reply about your questionnaire"


async def find_latest_edit_request(
    transaction: Transaction, patient_id: UUID
) -> IntakeEditRequest | None:
    return await transaction.db.scalar(
        select(IntakeEditRequest)
        .filter_by(patient_id=patient_id)
        .order_by(IntakeEditRequest.decided_at.desc().nulls_first())
        .limit(1)
    )


async def create_edit_request(transaction: ActorTransaction, patient_id: UUID, reason: str) -> None:
    """Open a request. Repeating the open request's reason is a retry, and changes nothing."""
    _, state = await begin_intake_change(transaction, patient_id, Role.PATIENT)
    state.require_submitted()
    latest_request = await find_latest_edit_request(transaction, patient_id)
    if latest_request and latest_request.status is EditRequestStatus.OPEN:
        if latest_request.reason == reason:
            return
        raise ConflictError(ErrorCode.EDIT_REQUEST_OPEN, "an edit request is already open")
    transaction.db.add(
        IntakeEditRequest(
            patient_id=patient_id,
            reason=reason,
            status=EditRequestStatus.OPEN,
            created_at=transaction.now,
        )
    )
    await publish_patient_update(transaction, patient_id)


async def close_edit_request(
    transaction: ActorTransaction, patient_id: UUID, request_id: UUID, status: EditRequestStatus
) -> IntakeEditRequest:
    request = await transaction.db.get(IntakeEditRequest, request_id)
    if request is None or request.patient_id != patient_id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"editRequestId={request_id} does not exist")
    if request.status is not EditRequestStatus.OPEN:
        raise ConflictError(ErrorCode.EDIT_REQUEST_CLOSED, f"status={request.status} is not open")
    request.status = status
    request.decided_by = transaction.actor.user_id
    request.decided_at = transaction.now
    return request


async def announce_decision(
    transaction: Transaction, patient_id: UUID, title: str, body: str
) -> None:
    link = Link(type=LinkType.INTAKE, id=patient_id)
    await create_update(transaction, patient_id, title, body, link=link)
    await publish_patient_update(transaction, patient_id)


async def approve_edit_request(
    transaction: ActorTransaction, patient_id: UUID, request_id: UUID
) -> None:
    _, state = await begin_intake_change(transaction, patient_id, Role.COORDINATOR)
    await close_edit_request(transaction, patient_id, request_id, EditRequestStatus.APPROVED)
    await store_intake_state(transaction, replace(state, status=IntakeStatus.DRAFT))
    await announce_decision(transaction, patient_id, APPROVAL_TITLE, APPROVAL_BODY)


async def decline_edit_request(
    transaction: ActorTransaction, patient_id: UUID, request_id: UUID, reason: str
) -> None:
    await begin_intake_change(transaction, patient_id, Role.COORDINATOR)
    request = await close_edit_request(
        transaction, patient_id, request_id, EditRequestStatus.DECLINED
    )
    request.decline_reason = reason
    await announce_decision(transaction, patient_id, DECLINE_TITLE, reason)
