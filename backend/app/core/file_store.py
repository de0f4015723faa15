"""Encrypted files. The methods block, so async code calls them in a worker thread."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from tink.streaming_aead import StreamingAead

PARTIAL_SUFFIX = ".partial"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class EncryptedFileStore:
    """Stores files under keys of the form `<patient id>/<file id>`.

    The key is authenticated with the content, so a file moved to another key does not decrypt.
    """

    def __init__(self, directory: Path, cipher: StreamingAead) -> None:
        self.directory = directory
        self._cipher = cipher

    @contextmanager
    def open_writer(self, key: str) -> Iterator[BinaryIO]:
        """Yield a plaintext stream. The file appears, durably, only if the block succeeds."""
        path = self.directory / key
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        partial_path = path.with_name(f"{path.name}.{uuid4().hex}{PARTIAL_SUFFIX}")
        try:
            with partial_path.open("wb") as file:
                # Tink closes its destination, and fsync needs the descriptor afterwards.
                destination = os.fdopen(file.fileno(), "wb", closefd=False)
                with self._cipher.new_encrypting_stream(destination, key.encode()) as stream:
                    yield stream
                os.fsync(file.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)
        sync_directory(path.parent)
        sync_directory(self.directory)

    def open_reader(self, key: str) -> BinaryIO:
        return self._cipher.new_decrypting_stream((self.directory / key).open("rb"), key.encode())

    def write_file(self, key: str, content: bytes) -> None:
        with self.open_writer(key) as stream:
            stream.write(content)

    def read_file(self, key: str) -> bytes:
        with self.open_reader(key) as stream:
            return stream.read()

    def list_keys(self) -> list[str]:
        return [
            path.relative_to(self.directory).as_posix()
            for path in self.directory.glob("*/**/*")
            if path.is_file() and path.suffix != PARTIAL_SUFFIX
        ]

    def delete_file(self, key: str) -> None:
        """Delete the file and any partial copy that a killed process left."""
        path = self.directory / key
        for partial_path in path.parent.glob(f"{path.name}.*{PARTIAL_SUFFIX}"):
            partial_path.unlink(missing_ok=True)
        path.unlink(missing_ok=True)

    def delete_directory(self, prefix: str) -> None:
        path = self.directory / prefix
        if path.exists():
            shutil.rmtree(path)
