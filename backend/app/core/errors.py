"""Domain errors that services raise. `detail` is technical and must hold no health data."""

from collections.abc import Sequence

from app.core.error_codes import ErrorCode


class DomainError(Exception):
    status_code = 400

    def __init__(self, code: ErrorCode, detail: str, values: Sequence[str] = ()) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.values = list(values)


class UnauthenticatedError(DomainError):
    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class ExpiredError(DomainError):
    status_code = 410


class ContentTooLargeError(DomainError):
    status_code = 413


class UnsupportedMediaTypeError(DomainError):
    status_code = 415


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitError(DomainError):
    status_code = 429


class ServiceUnavailableError(DomainError):
    status_code = 503
