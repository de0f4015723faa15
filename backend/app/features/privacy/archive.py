"""Writes a patient's ZIP. Documents are streamed, so memory does not grow with their size."""

import re
import shutil
from dataclasses import dataclass
from typing import Any, BinaryIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

import structlog
from pydantic_core import to_json
from sqlalchemy import select
from tink import TinkError

from app.core.downloads import CHUNK_SIZE_BYTES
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


@dataclass(frozen=True)
class ArchiveContent:
    """Everything that the ZIP needs from the database."""

    data: dict[str, list[JsonObject]]
    summary_values: dict[str, Any]
    storage_keys: dict[UUID, str]


def build_document_path(number: int, title: str, mime_type: str) -> str:
    """The number keeps names unique, and apart from `..` and Windows device names."""
    name = RESERVED_CHARACTERS.sub("_", "".join(filter(str.isprintable, title)))
    name = name.encode()[:MAX_TITLE_BYTES].decode(errors="ignore")
    return f"documents/{number:03d} {name}{EXTENSIONS[mime_type][0]}"


def is_file_intact(file_store: EncryptedFileStore, storage_key: str) -> bool:
    """Decrypt the file once before it is added, since a ZIP entry cannot be taken back."""
    try:
        with file_store.open_reader(storage_key) as source:
            while source.read(CHUNK_SIZE_BYTES):
                pass
    except (FileNotFoundError, TinkError) as error:
        logger.error("export_document_unreadable", storage_key=storage_key, exc_info=error)
        return False
    return True


def write_zip(stream: BinaryIO, file_store: EncryptedFileStore, content: ArchiveContent) -> None:
    """Write the ZIP to `stream`, seekable or not. It blocks.

    It sets each document's `path` in `content.data`, to null if the file is not included.
    """
    data = content.data
    with ZipFile(stream, "w", ZIP_DEFLATED, compresslevel=DOCUMENT_COMPRESS_LEVEL) as archive:
        for number, document in enumerate(data["documents"], start=1):
            document["path"] = None
            storage_key = content.storage_keys.get(document["id"])
            # A deleted or damaged file must not withhold the rest of the record.
            if storage_key and is_file_intact(file_store, storage_key):
                path = build_document_path(number, document["title"], document["mimeType"])
                with (
                    file_store.open_reader(storage_key) as source,
                    archive.open(path, "w") as entry,
                ):
                    shutil.copyfileobj(source, entry, CHUNK_SIZE_BYTES)
                # ZipFile.open dates an entry 1980.
                archive.getinfo(path).date_time = document["createdAt"].timetuple()[:6]
                document["path"] = path
        for name, rows in data.items():
            rows_json = to_json(rows, indent=2)
            archive.writestr(f"data/{name}.json", rows_json, compresslevel=TEXT_COMPRESS_LEVEL)
        summary = render_summary(content.summary_values, data)
        archive.writestr("summary.html", summary, compresslevel=TEXT_COMPRESS_LEVEL)


async def load_archive_content(transaction: Transaction, patient_id: UUID) -> ArchiveContent:
    """Read the patient's record and audit its export. The caller authorizes."""
    access = Access(AuditAction.EXPORT, AuditResource.ACCOUNT, patient_id)
    await write_audit_entries(transaction, [patient_id], access)
    data = await load_export_data(transaction, patient_id)
    summary_values = await load_summary_values(transaction, patient_id)
    rows = await transaction.db.execute(
        select(Document.id, Document.storage_key).filter_by(patient_id=patient_id)
    )
    return ArchiveContent(data, summary_values, {row.id: row.storage_key for row in rows})
