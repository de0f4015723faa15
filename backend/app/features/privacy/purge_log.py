"""The file of purged patients' ids, which is backed up apart from the database. It blocks."""

import os
import re
from collections.abc import Collection
from pathlib import Path
from uuid import UUID

from app.core.file_store import sync_directory

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def read_purge_log(path: Path) -> set[UUID]:
    """Return the logged ids. A line that a crash truncated is skipped, and is written again."""
    return set(map(UUID, UUID_PATTERN.findall(path.read_text()))) if path.exists() else set()


def append_to_purge_log(path: Path, patient_ids: Collection[UUID]) -> None:
    new_ids = set(patient_ids) - read_purge_log(path)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("a") as file:
        # A truncated last line would otherwise merge with the first new id.
        if file.tell() and not path.read_text().endswith("\n"):
            file.write("\n")
        file.writelines(f"{patient_id}\n" for patient_id in new_ids)
        file.flush()
        os.fsync(file.fileno())
    sync_directory(path.parent)
