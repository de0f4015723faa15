from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

import anyio
from fastapi import APIRouter, File, Path, Request, Response
from fastapi.responses import StreamingResponse
from fastapi.routing import APIRoute
from starlette.formparsers import MultiPartParser

from app.core.downloads import create_download_response
from app.db.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from app.features.accounts.authentication import (
    PatientId,
    RequestCaller,
    RequestTransaction,
    get_caller,
)
from app.features.documents import previews, service, uploads
from app.features.documents.file_types import EXTENSIONS
from app.features.documents.models import DocumentCategory
from app.features.documents.schemas import (
    DocumentEdit,
    DocumentPage,
    DocumentResponse,
    DocumentUpload,
    RenderRequest,
    RenderResponse,
    ThumbnailResponse,
)

MAX_CONCURRENT_UPLOADS = 20
MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = uploads.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES

# Starlette would otherwise spool any file over 1 MB to disk as plaintext.
MultiPartParser.spool_max_size = MAX_UPLOAD_BODY_BYTES

# Each upload in progress holds its whole body in memory. Further ones wait with theirs unread.
upload_limiter = anyio.CapacityLimiter(MAX_CONCURRENT_UPLOADS)

DocumentId = Annotated[UUID, Path(alias="documentId")]


class UploadRoute(APIRoute):
    """Authenticates before the body is read. FastAPI runs dependencies only afterwards."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await uploads.admit_upload(await get_caller(request))
            async with upload_limiter:
                return await handle_request(request)

        return handle_upload


upload_router = APIRouter(route_class=UploadRoute)


@upload_router.post("/documents", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_document(
    caller: RequestCaller, form: Annotated[DocumentUpload, File()]
) -> DocumentResponse:
    """Store a PDF, JPEG, PNG or HEIC file of up to 26,214,400 bytes."""
    return DocumentResponse.model_validate(await uploads.upload_document(caller, form))


router = APIRouter(tags=["documents"])
router.include_router(upload_router)


@router.get("/patients/{patientId}/documents")
async def list_documents(
    caller: RequestCaller,
    patient_id: PatientId,
    category: DocumentCategory | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> DocumentPage:
    """List documents, newest first. Only its uploader sees one that is not stored."""
    return await service.list_documents(caller, patient_id, category, cursor, limit)


@router.get(
    "/documents/{documentId}",
    response_class=StreamingResponse,
    responses={200: {"content": {mime_type: {} for mime_type in EXTENSIONS}}},
)
async def download_document(caller: RequestCaller, document_id: DocumentId) -> StreamingResponse:
    """Stream the original file, unchanged."""
    document = await service.authorize_download(caller, document_id)
    return await create_download_response(
        caller.context.file_store, document.storage_key, document.mime_type, document.file_name
    )


@router.get("/documents/{documentId}/metadata")
async def open_document(
    transaction: RequestTransaction, document_id: DocumentId
) -> DocumentResponse:
    """Return the metadata. The first request by staff sets reviewedAt."""
    return DocumentResponse.model_validate(await service.open_document(transaction, document_id))


@router.get("/documents/{documentId}/thumbnail")
async def get_document_thumbnail(
    caller: RequestCaller, document_id: DocumentId
) -> ThumbnailResponse:
    return await previews.get_thumbnail(caller, document_id)


@router.post("/documents/{documentId}/render")
async def render_document_page(
    caller: RequestCaller, document_id: DocumentId, body: RenderRequest
) -> RenderResponse:
    """Render one page. It is a POST so that the password stays out of URLs."""
    return await previews.render_document_page(caller, document_id, body)


@router.patch("/documents/{documentId}")
async def edit_document(
    transaction: RequestTransaction, document_id: DocumentId, body: DocumentEdit
) -> DocumentResponse:
    document = await service.edit_document(transaction, document_id, body)
    return DocumentResponse.model_validate(document)


@router.delete("/documents/{documentId}", status_code=204)
async def delete_document(caller: RequestCaller, document_id: DocumentId) -> None:
    await service.delete_document(caller, document_id)
