"""Renders pages and thumbnails outside the event loop, holding no database connection."""

import json
import os
import sys
from base64 import b64encode
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

import anyio
from anyio import to_thread

from app.core.context import AppContext
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.db.rate_limits import RateLimit, enforce_rate_limit
from app.features.accounts.authentication import Caller, begin_actor_transaction
from app.features.documents import storage
from app.features.documents.render_protocol import RenderedPage, RenderError, RenderOptions
from app.features.documents.schemas import RenderRequest, RenderResponse, ThumbnailResponse
from app.features.documents.service import authorize_stored_document

# The viewer turns off expo-image's downscaling, so a page must fit in one GPU texture. The margin
# below 8,192 allows for PDFium, which rounds dimensions up.
PAGE_EDGE_PIXELS = 8000
THUMBNAIL_EDGE_PIXELS = 240
RENDER_TIMEOUT_SECONDS = 30
WORKER_COMMAND = [sys.executable, "-m", "app.features.documents.render_worker"]
RENDER_LIMIT = RateLimit("page_renders_per_user", 240, timedelta(minutes=1))

render_limiter = anyio.CapacityLimiter(2)


def create_data_uri(jpeg: bytes) -> str:
    return f"data:image/jpeg;base64,{b64encode(jpeg).decode()}"


async def run_worker(content: bytes, options: RenderOptions) -> RenderedPage:
    """Render in a new process, which shares no memory with other files and inherits no keys."""
    environment = {"PYTHONPATH": os.pathsep.join(sys.path)}
    if library_path := os.environ.get("LD_LIBRARY_PATH"):
        environment["LD_LIBRARY_PATH"] = library_path
    request = json.dumps(asdict(options)).encode() + b"\n" + content
    process = None
    with anyio.move_on_after(RENDER_TIMEOUT_SECONDS):
        process = await anyio.run_process(
            WORKER_COMMAND, input=request, env=environment, check=False
        )
    if process is None or process.returncode < 0:
        raise InvalidInputError(
            ErrorCode.RENDER_LIMIT_EXCEEDED,
            f"the worker was killed or exceeded RENDER_TIMEOUT_SECONDS={RENDER_TIMEOUT_SECONDS}",
        )
    process.check_returncode()

    header_line, _, jpeg = process.stdout.partition(b"\n")
    header = json.loads(header_line)
    if "code" in header:
        raise RenderError(ErrorCode(header["code"]), header["detail"])
    return RenderedPage(jpeg, **header)


async def render_stored_file(
    context: AppContext, storage_key: str, options: RenderOptions
) -> RenderedPage:
    # The file is read inside the limiter, so that waiting requests hold none in memory.
    async with render_limiter:
        try:
            content = await to_thread.run_sync(context.file_store.read_file, storage_key)
        except FileNotFoundError:
            raise ConflictError(ErrorCode.DOCUMENT_NOT_STORED, "the file was deleted") from None
        return await run_worker(content, options)


async def render_document_page(
    caller: Caller, document_id: UUID, request: RenderRequest
) -> RenderResponse:
    async with begin_actor_transaction(caller) as transaction:
        document = await authorize_stored_document(transaction, document_id)
        await enforce_rate_limit(transaction, RENDER_LIMIT, str(transaction.actor.user_id))
    options = RenderOptions(
        document.mime_type, PAGE_EDGE_PIXELS, request.page_number, request.password
    )
    try:
        page = await render_stored_file(caller.context, document.storage_key, options)
    except RenderError as error:
        raise InvalidInputError(error.code, error.detail) from None
    return RenderResponse(
        page_count=page.page_count,
        width=page.width,
        height=page.height,
        data_uri=create_data_uri(page.jpeg),
    )


async def get_thumbnail(caller: Caller, document_id: UUID) -> ThumbnailResponse:
    async with begin_actor_transaction(caller) as transaction:
        document = await authorize_stored_document(transaction, document_id)
    file_store, storage_key = caller.context.file_store, document.storage_key
    jpeg = await to_thread.run_sync(storage.read_thumbnail, file_store, storage_key)
    if jpeg is None:
        options = RenderOptions(document.mime_type, THUMBNAIL_EDGE_PIXELS)
        try:
            jpeg = (await render_stored_file(caller.context, storage_key, options)).jpeg
        except RenderError:
            # An empty thumbnail records that the file has no preview, so it is decoded only once.
            jpeg = b""
        await to_thread.run_sync(storage.write_thumbnail, file_store, storage_key, jpeg)
    return ThumbnailResponse(data_uri=create_data_uri(jpeg) if jpeg else None)
