"""Converts exceptions to the API's one error format."""

from collections.abc import Sequence

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.core.error_codes import ErrorCode
from app.core.errors import DomainError
from app.core.schemas import ResponseModel

ERROR_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}


class ErrorResponse(ResponseModel):
    code: ErrorCode
    detail: str
    values: list[str]
    """The fields, dates or ids that caused the error, for the app to name."""


def create_error_response(
    status_code: int, code: ErrorCode, detail: str, values: Sequence[str] = ()
) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail, values=list(values))
    return JSONResponse(body.model_dump(mode="json"), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail, error.values)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default body echoes the input, which may be health data.
        messages = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()}
        detail = "; ".join(f"{field or 'body'}: {message}" for field, message in messages.items())
        return create_error_response(422, ErrorCode.INVALID_REQUEST, detail, list(messages))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response
