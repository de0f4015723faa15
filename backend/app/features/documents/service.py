"""Lists, opens, edits and deletes documents."""

from uuid import UUID

from anyio import to_thread
from sqlalchemy import or_, select

from app.core.actor import STAFF_ROLES
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError
from app.db.pagination import fetch_page
from app.db.tombstones import delete_record
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_record_access
from app.features.accounts.authentication import Caller, begin_actor_transaction, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.audit.models import AuditAction, AuditResource
from app.features.documents import storage
from app.features.documents.models import Document, DocumentCategory, DocumentStatus, FileDeletion
from app.features.documents.schemas import DocumentEdit, DocumentPage, DocumentResponse


async def list_documents(
    caller: Caller,
    patient_id: UUID,
    category: DocumentCategory | None,
    cursor: str | None,
    limit: int,
) -> DocumentPage:
    async with begin_patient_read(caller, patient_id, AuditResource.DOCUMENT) as transaction:
        statement = select(Document).where(
            Document.patient_id == patient_id,
            or_(
                Document.status == DocumentStatus.STORED,
                Document.uploader_id == transaction.actor.user_id,
            ),
        )
        if category:
            statement = statement.where(Document.category == category)
        documents, next_cursor = await fetch_page(
            transaction.db, statement, Document.created_at, cursor, limit
        )
        items = list(map(DocumentResponse.model_validate, documents))
        return DocumentPage(items=items, next_cursor=next_cursor)


async def find_stored_document(
    transaction: Transaction, patient_id: UUID, document_id: UUID
) -> Document | None:
    """Return the patient's document for another record to refer to. The caller authorizes."""
    return await transaction.db.scalar(
        select(Document)
        .filter_by(id=document_id, patient_id=patient_id, status=DocumentStatus.STORED)
        # FOR KEY SHARE blocks a concurrent deletion until the reference is written.
        .with_for_update(read=True, key_share=True)
    )


async def authorize_document(
    transaction: ActorTransaction, document_id: UUID, action: AuditAction
) -> Document:
    return await authorize_record_access(
        transaction, Document, document_id, action, AuditResource.DOCUMENT
    )


async def authorize_stored_document(transaction: ActorTransaction, document_id: UUID) -> Document:
    document = await authorize_document(transaction, document_id, AuditAction.READ)
    if document.status is not DocumentStatus.STORED:
        raise ConflictError(ErrorCode.DOCUMENT_NOT_STORED, f"status={document.status}")
    return document


async def authorize_uploader(
    transaction: ActorTransaction, document_id: UUID, action: AuditAction
) -> Document:
    document = await authorize_document(transaction, document_id, action)
    if document.uploader_id != transaction.actor.user_id:
        raise ConflictError(ErrorCode.NOT_UPLOADER, "only the uploader may change a document")
    return document


async def open_document(transaction: ActorTransaction, document_id: UUID) -> Document:
    """Return a document's metadata. The first request by staff marks it as reviewed."""
    document = await authorize_document(transaction, document_id, AuditAction.READ)
    if document.reviewed_at is None and transaction.actor.role in STAFF_ROLES:
        document.reviewed_at = transaction.now
        await publish_patient_update(transaction, document.patient_id)
    return document


async def authorize_download(caller: Caller, document_id: UUID) -> Document:
    """Authorize in a transaction that ends before the transfer starts."""
    async with begin_actor_transaction(caller) as transaction:
        return await authorize_stored_document(transaction, document_id)


async def edit_document(
    transaction: ActorTransaction, document_id: UUID, request: DocumentEdit
) -> Document:
    document = await authorize_uploader(transaction, document_id, AuditAction.UPDATE)
    document.title = request.title
    document.category = request.category
    await publish_patient_update(transaction, document.patient_id)
    return document


async def delete_document(caller: Caller, document_id: UUID) -> None:
    async with begin_actor_transaction(caller) as transaction:
        document = await authorize_uploader(transaction, document_id, AuditAction.DELETE)
        await delete_record(transaction, document, document.idempotency_key)
        # If the process exits after the commit, a job deletes the files.
        transaction.db.add(FileDeletion(storage_key=document.storage_key, due_at=transaction.now))
        await publish_patient_update(transaction, document.patient_id)
    await to_thread.run_sync(storage.delete_files, caller.context.file_store, document.storage_key)
