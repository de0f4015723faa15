"""Streams a stored file as an attachment."""

from collections.abc import Iterator
from urllib.parse import quote

from anyio import to_thread
from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask

from app.core.file_store import EncryptedFileStore

CHUNK_SIZE_BYTES = 1024 * 1024


async def create_download_response(
    file_store: EncryptedFileStore, key: str, media_type: str, file_name: str
) -> StreamingResponse:
    stream = await to_thread.run_sync(file_store.open_reader, key)

    def read_chunks() -> Iterator[bytes]:
        while chunk := stream.read(CHUNK_SIZE_BYTES):
            yield chunk

    disposition = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
    return StreamingResponse(
        read_chunks(),
        media_type=media_type,
        headers={"Content-Disposition": disposition},
        # The task also runs after an aborted download, which never exhausts the generator.
        background=BackgroundTask(stream.close),
    )
