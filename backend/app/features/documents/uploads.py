"""Stores an upload in three steps: reserve a row, write the file, mark the row as stored."""

from datetime import timedelta
from uuid import UUID, uuid4

from anyio import to_thread
from fastapi import UploadFile
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import STAFF_ROLES, Actor
from app.core.error_codes import ErrorCode
from app.core.errors import (
    ConflictError,
    ContentTooLargeError,
    InvalidInputError,
    UnsupportedMediaTypeError,
)
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.db.tombstones import require_not_deleted
from app.db.transaction import ActorTransaction
from app.features.accounts.access import authorize_creation, lock_patient
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.accounts.events import publish_patient_update
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access
from app.features.documents import storage
from app.features.documents.file_types import (
    HEADER_SIZE_BYTES,
    detect_mime_type,
    normalize_file_name,
)
from app.features.documents.models import Document, DocumentStatus, FileDeletion
from app.features.documents.schemas import DocumentUpload

MAX_UPLOAD_BYTES = 25 * 1024 * 1024
UPLOAD_TIMEOUT = timedelta(hours=24)
UPLOAD_LIMIT = RateLimit("uploads_per_user", 60, timedelta(minutes=10))


async def admit_upload(caller: Caller) -> None:
    """Authenticate and count an upload whose body has not been read yet."""
    async with begin_actor_transaction(caller) as transaction:
        await enforce_rate_limit(transaction, UPLOAD_LIMIT, str(transaction.actor.user_id))


async def validate_file(file: UploadFile) -> str:
    """Return the media type of an acceptable file."""
    if not file.size:
        raise InvalidInputError(ErrorCode.FILE_EMPTY, "size_bytes=0")
    if file.size > MAX_UPLOAD_BYTES:
        raise ContentTooLargeError(
            ErrorCode.FILE_TOO_LARGE,
            f"size_bytes={file.size} exceeds MAX_UPLOAD_BYTES={MAX_UPLOAD_BYTES}",
        )
    mime_type = detect_mime_type(await file.read(HEADER_SIZE_BYTES))
    if mime_type is None:
        raise UnsupportedMediaTypeError(
            ErrorCode.UNSUPPORTED_FILE_TYPE, "the content is not PDF, JPEG, PNG or HEIC"
        )
    return mime_type


def get_patient_id(actor: Actor, upload: DocumentUpload) -> UUID:
    if upload.patient_id is None and actor.role in STAFF_ROLES:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "patientId is required", ["patientId"])
    return upload.patient_id or actor.user_id


async def reserve_document(
    transaction: ActorTransaction, upload: DocumentUpload, mime_type: str
) -> Document:
    """Insert the row, or return the one that an earlier attempt with this clientId inserted."""
    actor = transaction.actor
    patient_id = get_patient_id(actor, upload)
    key = {"uploader_id": actor.user_id, "client_id": upload.client_id}
    document_id = uuid4()
    await authorize_creation(
        transaction,
        patient_id,
        AuditResource.DOCUMENT,
        document_id,
        select(Document.id).filter_by(**key).with_for_update(read=True, key_share=True),
    )
    identity = {**key, "patient_id": patient_id, "mime_type": mime_type}
    await transaction.db.execute(
        insert(Document)
        .values(
            **identity,
            id=document_id,
            category=upload.category,
            title=upload.title,
            file_name=normalize_file_name(upload.file.filename or "", mime_type),
            size_bytes=upload.file.size,
            storage_key=storage.generate_storage_key(patient_id),
            status=DocumentStatus.UPLOADING,
            created_at=transaction.now,
            reviewed_at=transaction.now if actor.role in STAFF_ROLES else None,
        )
        .on_conflict_do_nothing()
    )
    document = await transaction.db.scalar(select(Document).filter_by(**identity))
    if document is None or document.size_bytes != upload.file.size:
        raise ConflictError(ErrorCode.INVALID_REQUEST, "clientId was used for another upload")
    await require_not_deleted(transaction, Document, patient_id, document.idempotency_key)
    return document


async def complete_upload(
    transaction: ActorTransaction, reserved: Document, storage_key: str
) -> Document:
    # The reservation audited the creation. The lock refuses an actor who has lost access since.
    access = Access(AuditAction.CREATE, AuditResource.DOCUMENT, reserved.id)
    await lock_patient(transaction, reserved.patient_id, access)
    document = await transaction.db.get(Document, reserved.id, with_for_update=True)
    if document is None:
        raise ConflictError(ErrorCode.RECORD_DELETED, "the document was deleted meanwhile")
    # The first of several parallel attempts wins. The others' files stay scheduled for deletion.
    if document.status is not DocumentStatus.STORED:
        document.status = DocumentStatus.STORED
        document.storage_key = storage_key
        await transaction.db.execute(delete(FileDeletion).filter_by(storage_key=storage_key))
        await publish_patient_update(transaction, document.patient_id)
    return document


async def upload_document(caller: Caller, upload: DocumentUpload) -> Document:
    """Store a file. Repeating a clientId returns the stored document and changes nothing."""
    mime_type = await validate_file(upload.file)
    async with begin_actor_transaction(caller) as transaction:
        document = await reserve_document(transaction, upload, mime_type)
        if document.status is DocumentStatus.STORED:
            return document
        # Each attempt has its own file, which a job deletes unless the attempt completes.
        storage_key = storage.generate_storage_key(document.patient_id)
        due_at = transaction.now + UPLOAD_TIMEOUT
        transaction.db.add(FileDeletion(storage_key=storage_key, due_at=due_at))

    await to_thread.run_sync(
        storage.write_original, caller.context.file_store, storage_key, upload.file.file
    )
    async with begin_actor_transaction(caller) as transaction:
        return await complete_upload(transaction, document, storage_key)
