"""Writes a patient's ZIP. Only one document is in memory at a time."""

import re
from collections.abc import Mapping
from datetime import datetime
from typing import Any, BinaryIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import structlog
from anyio import to_thread
from pydantic_core import to_json
from sqlalchemy import select
from tink import TinkError

from app.core.file_store import EncryptedFileStore
from app.db.transaction import Transaction
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access, write_audit_entries
from app.features.documents.file_types import EXTENSIONS
from app.features.documents.models import Document
from app.features.privacy.export_data import JsonObject, load_export_data
from app.features.privacy.summary import load_summary_values, render_summary

RESERVED_CHARACTERS = re.compile(r'[<>:"/\\|?*]')
# File systems allow 255 bytes in a name.
MAX_TITLE_BYTES = 200
# Documents are compressed already. Level 0 replaces ZIP_STORED, which streaming readers reject
# when the entry's size follows its content.
DOCUMENT_COMPRESS_LEVEL = 0
TEXT_COMPRESS_LEVEL = 6

logger = structlog.get_logger()


def build_document_path(number: int, title: str, mime_type: str) -> str:
    """The number keeps names unique, and apart from `..` and Windows device names."""
    name = RESERVED_CHARACTERS.sub("_", "".join(filter(str.isprintable, title)))
    name = name.encode()[:MAX_TITLE_BYTES].decode(errors="ignore")
    return f"documents/{number:03d} {name}{EXTENSIONS[mime_type][0]}"


def read_document(file_store: EncryptedFileStore, storage_key: str | None) -> bytes | None:
    """Return None for a deleted or damaged file, which must not withhold the rest of the record."""
    if storage_key is None:
        return None
    try:
        return file_store.read_file(storage_key)
    except (FileNotFoundError, TinkError) as error:
        logger.error("export_document_unreadable", storage_key=storage_key, exc_info=error)
        return None


def write_zip(
    stream: BinaryIO,
    file_store: EncryptedFileStore,
    storage_keys: Mapping[UUID, str],
    data: Mapping[str, list[JsonObject]],
    summary_values: Mapping[str, Any],
    created_at: datetime,
) -> None:
    """Write the archive, and set each document's `path` in `data`: null if it is not included."""
    with ZipFile(stream, "w") as archive:

        def write_entry(path: str, content: bytes | str, compress_level: int) -> None:
            entry = ZipInfo(path, created_at.timetuple()[:6])
            archive.writestr(entry, content, ZIP_DEFLATED, compress_level)

        for number, document in enumerate(data["documents"], start=1):
            document["path"] = None
            if content := read_document(file_store, storage_keys.get(document["id"])):
                path = build_document_path(number, document["title"], document["mimeType"])
                write_entry(path, content, DOCUMENT_COMPRESS_LEVEL)
                document["path"] = path
        for name, rows in data.items():
            write_entry(f"data/{name}.json", to_json(rows, indent=2), TEXT_COMPRESS_LEVEL)
        write_entry("summary.html", render_summary(summary_values, data), TEXT_COMPRESS_LEVEL)


async def write_patient_archive(
    transaction: Transaction, patient_id: UUID, stream: BinaryIO
) -> None:
    """Write the ZIP to `stream`, seekable or not, and audit it. The caller authorizes."""
    access = Access(AuditAction.EXPORT, AuditResource.ACCOUNT, patient_id)
    await write_audit_entries(transaction, [patient_id], access)
    data = await load_export_data(transaction, patient_id)
    summary_values = await load_summary_values(transaction, patient_id)
    rows = await transaction.db.execute(
        select(Document.id, Document.storage_key).filter_by(patient_id=patient_id)
    )
    storage_keys = {row.id: row.storage_key for row in rows}
    file_store = transaction.context.file_store
    await to_thread.run_sync(
        write_zip, stream, file_store, storage_keys, data, summary_values, transaction.now
    )
