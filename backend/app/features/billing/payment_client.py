"""The HTTP client for the payment service, Hyperswitch. Call it outside any transaction."""

import secrets
from datetime import timedelta
from typing import Annotated, Any

import httpx
import structlog
from pydantic import AliasPath, BaseModel, Field, SecretStr, ValidationError

from app.core.error_codes import ErrorCode
from app.core.errors import ServiceUnavailableError
from app.core.http import create_http_client
from app.core.settings import PaymentSettings
from app.features.billing.models import Currency, PaymentState

REQUEST_TIMEOUT_SECONDS = 8.0
CLIENT_SECRET_LIFETIME = timedelta(minutes=30)
RETURN_URL = "anara://payment-return"

DUPLICATE_PAYMENT_CODE = "HE_01"
PAYMENT_NOT_FOUND_CODE = "HE_02"
INVALID_KEY_CODE = "IR_01"
STATUS_CONFLICT_CODE = "IR_16"
UNMAPPED_DECLINE_CODE = "UE_9000"

# Any other status may still end in a charge, so it maps to CONFIRMING.
STATE_BY_STATUS = {
    "requires_payment_method": PaymentState.OPEN,
    "requires_confirmation": PaymentState.OPEN,
    "requires_customer_action": PaymentState.AUTHENTICATING,
    "failed": PaymentState.DECLINED,
    "cancelled": PaymentState.CANCELLED,
    "cancelled_post_capture": PaymentState.CANCELLED,
    "expired": PaymentState.CANCELLED,
    "partially_captured": PaymentState.SUCCEEDED,
    "succeeded": PaymentState.SUCCEEDED,
}

logger = structlog.get_logger()


def define_nested_field(*path: str) -> Any:
    return Field(validation_alias=AliasPath(*path))


class Payment(BaseModel):
    """The fields of the service's payment object that the portal reads."""

    payment_id: str
    status: str
    amount: int
    currency: str
    amount_received: int | None = None
    client_secret: SecretStr | None = None
    error_message: str | None = None
    unified_code: str | None = None
    unified_message: str | None = None
    redirect_url: Annotated[str | None, define_nested_field("next_action", "redirect_to_url")] = (
        None
    )
    card_network: Annotated[
        str | None, define_nested_field("payment_method_data", "card", "card_network")
    ] = None
    card_last4: Annotated[
        str | None, define_nested_field("payment_method_data", "card", "last4")
    ] = None

    @property
    def state(self) -> PaymentState:
        return STATE_BY_STATUS.get(self.status, PaymentState.CONFIRMING)

    @property
    def decline_reason(self) -> str | None:
        is_mapped = self.unified_code not in (None, UNMAPPED_DECLINE_CODE)
        reason = self.unified_message if is_mapped else self.error_message
        return reason and reason.removeprefix("Payment declined: ").rstrip(". ")


class PaymentServiceError(ServiceUnavailableError):
    """A failed call. Without `service_code`, the service may have carried out the request."""

    def __init__(self, detail: str, service_code: str | None = None) -> None:
        super().__init__(ErrorCode.PAYMENT_UNAVAILABLE, detail)
        self.service_code = service_code


def generate_payment_id() -> str:
    """Return an id of 30 characters, the length that the service's response schema requires."""
    return f"pay_{secrets.token_hex(13)}"


def parse_payment_response(response: httpx.Response) -> Payment:
    detail = f"the payment service returned status={response.status_code}"
    try:
        body = response.json()
    except ValueError:
        raise PaymentServiceError(f"{detail} without JSON") from None
    # The status does not identify an error: a blocklisted payment is an error with status 200.
    error = body.get("error") if isinstance(body, dict) else None
    if isinstance(error, dict):
        raise PaymentServiceError(f"{detail} code={error.get('code')}", error.get("code"))
    try:
        return Payment.model_validate(body)
    except ValidationError:
        raise PaymentServiceError(f"{detail} without a payment") from None


async def send_request(
    settings: PaymentSettings, method: str, path: str, api_key: str | None = None, **options: Any
) -> Payment:
    headers = {"api-key": api_key or settings.secret_key.get_secret_value()}
    try:
        async with create_http_client(REQUEST_TIMEOUT_SECONDS) as client:
            response = await client.request(method, settings.url + path, headers=headers, **options)
    except httpx.HTTPError as error:
        logger.warning("payment_service_unreachable", exc_info=error)
        detail = f"the payment service did not respond: {type(error).__name__}"
        raise PaymentServiceError(detail) from error
    return parse_payment_response(response)


async def retrieve_payment(settings: PaymentSettings, payment_id: str) -> Payment:
    return await send_request(
        settings, "GET", f"/payments/{payment_id}", params={"force_sync": "true"}
    )


async def find_payment(settings: PaymentSettings, payment_id: str) -> Payment | None:
    """Return None if the service does not know `payment_id`."""
    try:
        return await retrieve_payment(settings, payment_id)
    except PaymentServiceError as error:
        if error.service_code != PAYMENT_NOT_FOUND_CODE:
            raise
        return None


async def create_payment(
    settings: PaymentSettings, payment_id: str, amount_minor: int, currency: Currency
) -> Payment:
    """Create the payment, or return it if it exists. The request identifies no patient."""
    body = {
        "payment_id": payment_id,
        "amount": amount_minor,
        "currency": currency,
        "confirm": False,
        "capture_method": "automatic",
        "authentication_type": "three_ds",
        "session_expiry": int(CLIENT_SECRET_LIFETIME.total_seconds()),
        "return_url": RETURN_URL,
    }
    if settings.profile_id:
        body["profile_id"] = settings.profile_id
    try:
        return await send_request(settings, "POST", "/payments", json=body)
    except PaymentServiceError as error:
        if error.service_code != DUPLICATE_PAYMENT_CODE:
            raise
        return await retrieve_payment(settings, payment_id)


async def cancel_payment(settings: PaymentSettings, payment_id: str) -> Payment:
    """Cancel the payment, or return it unchanged if its status no longer allows that."""
    try:
        return await send_request(settings, "POST", f"/payments/{payment_id}/cancel", json={})
    except PaymentServiceError as error:
        if error.service_code != STATUS_CONFLICT_CODE:
            raise
        return await retrieve_payment(settings, payment_id)


async def check_payment_service(settings: PaymentSettings) -> None:
    """Raise PaymentServiceError unless the service accepts both API keys. It creates nothing."""
    payment_id = generate_payment_id()
    checks = [
        ("PAYMENT_SECRET_KEY", settings.secret_key.get_secret_value(), {}),
        (
            "PAYMENT_PUBLISHABLE_KEY",
            settings.publishable_key,
            {"client_secret": f"{payment_id}_secret_check"},
        ),
    ]
    for name, api_key, params in checks:
        try:
            await send_request(settings, "GET", f"/payments/{payment_id}", api_key, params=params)
        except PaymentServiceError as error:
            if error.service_code == INVALID_KEY_CODE:
                raise PaymentServiceError(f"the payment service refused {name}") from error
            if error.service_code != PAYMENT_NOT_FOUND_CODE:
                raise
