from fastapi import APIRouter

from app.core.schemas import Instant
from app.db.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from app.features.accounts.authentication import PatientId, RequestCaller, RequestTransaction
from app.features.messages import inbox, sending, service
from app.features.messages.schemas import (
    InboxCounts,
    InboxPage,
    InboxSearch,
    MessageCreate,
    MessagePage,
    MessageResponse,
    ThreadPosition,
    ThreadResponse,
)

router = APIRouter(tags=["messages"])


@router.get("/patients/{patientId}/thread")
async def get_thread(caller: RequestCaller, patient_id: PatientId) -> ThreadResponse:
    return await service.get_thread(caller, patient_id)


@router.get("/patients/{patientId}/messages")
async def list_messages(
    caller: RequestCaller,
    patient_id: PatientId,
    cursor: Cursor = None,
    after: Instant | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> MessagePage:
    """List messages, newest first. `after` keeps only those with a later sentAt."""
    return await service.list_messages(caller, patient_id, cursor, after, limit)


@router.post("/patients/{patientId}/messages", status_code=201)
async def send_message(
    caller: RequestCaller, patient_id: PatientId, body: MessageCreate
) -> MessageResponse:
    return await sending.send_message(caller, patient_id, body)


@router.post("/patients/{patientId}/messages/read", status_code=204)
async def mark_messages_read(
    transaction: RequestTransaction, patient_id: PatientId, body: ThreadPosition
) -> None:
    await service.mark_messages_read(transaction, patient_id, body.sent_at)


@router.post("/patients/{patientId}/messages/resolve", status_code=204)
async def resolve_thread(
    transaction: RequestTransaction, patient_id: PatientId, body: ThreadPosition
) -> None:
    """Record that the patient's messages up to sentAt need no reply."""
    await service.resolve_thread(transaction, patient_id, body.sent_at)


@router.post("/inbox/search")
async def search_inbox(caller: RequestCaller, body: InboxSearch) -> InboxPage:
    """List the actor's patients. It is a POST so that the search term stays out of URLs."""
    return await inbox.search_inbox(caller, body)


@router.get("/inbox/counts")
async def count_inbox_threads(transaction: RequestTransaction) -> InboxCounts:
    return await inbox.count_inbox_threads(transaction)
