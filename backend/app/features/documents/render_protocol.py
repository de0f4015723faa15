"""What the server and the render worker exchange. It keeps the decoders out of the server."""

from dataclasses import dataclass

from app.core.error_codes import ErrorCode

MAX_PAGE_COUNT = 1000


class RenderError(Exception):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


@dataclass(frozen=True)
class RenderOptions:
    mime_type: str
    max_edge_pixels: int
    page_number: int = 1
    password: str = ""


@dataclass(frozen=True)
class RenderedPage:
    jpeg: bytes
    width: int
    height: int
    page_count: int
