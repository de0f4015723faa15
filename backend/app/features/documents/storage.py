"""A document's files: the original and its cached thumbnail. These functions block."""

import shutil
from typing import BinaryIO
from uuid import UUID, uuid4

from app.core.file_store import EncryptedFileStore


def generate_storage_key(patient_id: UUID) -> str:
    return f"{patient_id}/{uuid4()}"


def get_thumbnail_key(storage_key: str) -> str:
    return f"{storage_key}-thumbnail"


def write_original(file_store: EncryptedFileStore, storage_key: str, source: BinaryIO) -> None:
    source.seek(0)
    with file_store.open_writer(storage_key) as destination:
        shutil.copyfileobj(source, destination)


def read_thumbnail(file_store: EncryptedFileStore, storage_key: str) -> bytes | None:
    try:
        return file_store.read_file(get_thumbnail_key(storage_key))
    except FileNotFoundError:
        return None


def write_thumbnail(file_store: EncryptedFileStore, storage_key: str, jpeg: bytes) -> None:
    file_store.write_file(get_thumbnail_key(storage_key), jpeg)
    # A deletion or a purge may have run while the thumbnail was rendering.
    if not (file_store.directory / storage_key).exists():
        file_store.delete_file(get_thumbnail_key(storage_key))


def delete_files(file_store: EncryptedFileStore, storage_key: str) -> None:
    file_store.delete_file(storage_key)
    file_store.delete_file(get_thumbnail_key(storage_key))
