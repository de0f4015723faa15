from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from app.core.schemas import ClientId, Page, RequestModel, RequiredText, ResponseModel
from app.features.documents.models import DocumentCategory, DocumentStatus
from app.features.documents.render_protocol import MAX_PAGE_COUNT


class DocumentEdit(RequestModel):
    category: DocumentCategory
    title: Annotated[RequiredText, Field(max_length=120)]


class DocumentUpload(DocumentEdit):
    file: UploadFile
    client_id: ClientId
    patient_id: UUID | None = None
    """Required from staff. It defaults to the patient who uploads."""


class DocumentResponse(ResponseModel):
    id: UUID
    patient_id: UUID
    uploader_id: UUID
    client_id: str
    category: DocumentCategory
    title: str
    file_name: str
    mime_type: str
    size_bytes: int
    status: DocumentStatus
    created_at: datetime
    reviewed_at: datetime | None
    """When the care team first opened it."""


class DocumentPage(Page[DocumentResponse]):
    pass


class RenderRequest(RequestModel):
    page_number: int = Field(default=1, ge=1, le=MAX_PAGE_COUNT)
    password: Annotated[str, Field(max_length=127, pattern=r"^[^\x00]*$", repr=False)] = ""
    """Opens a protected PDF. It is never stored or logged."""


class RenderResponse(ResponseModel):
    page_count: int
    width: int
    height: int
    data_uri: str
    """The page as an upright JPEG."""


class ThumbnailResponse(ResponseModel):
    data_uri: str | None
    """Null for a file that is protected, damaged or too large to render."""
