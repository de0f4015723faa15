"""The state of the stand-in payment service, in memory."""

import asyncio
import hmac
import json
import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

from app.core.time import Clock, get_system_time
from dev.payment.cards import (
    NETWORK_BY_FIRST_DIGIT,
    OUTCOME_BY_CARD_NUMBER,
    SUCCESS,
    UNSUPPORTED_CARD,
    CardOutcome,
)
from dev.payment.schemas import ConfirmRequest, CreateRequest

MERCHANT_ID = "merchant_sample"
SECRET_KEY = "dev_secret_key"
PUBLISHABLE_KEY = "pk_dev_publishable_key"
WEBHOOK_KEY = "dev_webhook_key"
SIGNATURE_HEADER = "X-Webhook-Signature-512"

EVENT_TYPE_BY_STATUS = {
    "cancelled": "payment_cancelled",
    "failed": "payment_failed",
    "processing": "payment_processing",
    "requires_customer_action": "action_required",
    "succeeded": "payment_succeeded",
}

PaymentObject = dict[str, Any]


class ProtocolError(Exception):
    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code


@dataclass(frozen=True)
class SignedEvent:
    payment_id: str
    body: bytes
    headers: dict[str, str]


def sign_event(payment: PaymentObject, now: datetime, key: str = WEBHOOK_KEY) -> SignedEvent:
    event = {
        "merchant_id": MERCHANT_ID,
        "event_id": f"evt_{secrets.token_hex(16)}",
        "event_type": EVENT_TYPE_BY_STATUS[payment["status"]],
        "timestamp": now.isoformat(),
        "content": {"type": "payment_details", "object": payment},
    }
    body = json.dumps(event).encode()
    signature = hmac.digest(key.encode(), body, "sha512").hex()
    headers = {"Content-Type": "application/json", SIGNATURE_HEADER: signature}
    return SignedEvent(payment["payment_id"], body, headers)


def require_status(payment: PaymentObject, *statuses: str) -> None:
    if payment["status"] not in statuses:
        raise ProtocolError(400, "IR_16", f"status={payment['status']} forbids this operation")


@dataclass
class FakePaymentServer:
    clock: Clock = get_system_time
    payments: dict[str, PaymentObject] = field(default_factory=dict)
    events: asyncio.Queue[SignedEvent] = field(default_factory=asyncio.Queue)
    """Events that are waiting for delivery."""

    def get_payment(self, payment_id: str) -> PaymentObject:
        if payment_id not in self.payments:
            raise ProtocolError(404, "HE_02", "Payment does not exist in our records")
        return self.payments[payment_id]

    def verify_client_secret(self, payment_id: str, client_secret: str | None) -> None:
        payment = self.get_payment(payment_id)
        if client_secret != payment["client_secret"]:
            raise ProtocolError(400, "IR_09", "client_secret does not match the payment")
        if self.clock() >= datetime.fromisoformat(payment["expires_on"]):
            raise ProtocolError(400, "IR_08", "client_secret has expired")

    def create_payment(self, request: CreateRequest) -> PaymentObject:
        if request.payment_id in self.payments:
            raise ProtocolError(400, "HE_01", "A payment with this payment_id already exists")
        now = self.clock()
        self.payments[request.payment_id] = {
            **request.model_dump(exclude={"confirm", "session_expiry"}),
            "merchant_id": MERCHANT_ID,
            "processor_merchant_id": MERCHANT_ID,
            "status": "requires_payment_method",
            "net_amount": request.amount,
            "amount_capturable": 0,
            "amount_received": None,
            "client_secret": f"{request.payment_id}_secret_{secrets.token_hex(10)}",
            "payment_method": None,
            "payment_method_data": None,
            "next_action": None,
            "attempt_count": 1,
            "created": now.isoformat(),
            "updated": now.isoformat(),
            "expires_on": (now + timedelta(seconds=request.session_expiry)).isoformat(),
        }
        return self.payments[request.payment_id]

    def apply_outcome(
        self, payment: PaymentObject, outcome: CardOutcome, redirect_url: str | None = None
    ) -> PaymentObject:
        needs_redirect = outcome.status == "requires_customer_action"
        next_action = {"type": "redirect_to_url", "redirect_to_url": redirect_url}
        payment.update(
            status=outcome.status,
            amount_received=payment["amount"] if outcome.status == "succeeded" else None,
            next_action=next_action if needs_redirect else None,
            error_code=outcome.error_code,
            error_message=outcome.error_message,
            unified_code=outcome.error_code and "UE_9000",
            unified_message=outcome.error_code and "Something went wrong",
            updated=self.clock().isoformat(),
        )
        self.events.put_nowait(sign_event(payment, self.clock()))
        return payment

    def confirm_payment(
        self, payment_id: str, request: ConfirmRequest, challenge_url: str
    ) -> PaymentObject:
        self.verify_client_secret(payment_id, request.client_secret)
        payment = self.get_payment(payment_id)
        require_status(payment, "requires_payment_method")
        number = request.payment_method_data.card.card_number
        card = {"last4": number[-4:], "card_network": NETWORK_BY_FIRST_DIGIT.get(number[0])}
        payment.update(payment_method="card", payment_method_data={"card": card})
        outcome = OUTCOME_BY_CARD_NUMBER.get(number, UNSUPPORTED_CARD)
        return self.apply_outcome(payment, outcome, challenge_url)

    def retrieve_payment(self, payment_id: str, force_sync: bool) -> PaymentObject:
        payment = self.get_payment(payment_id)
        if force_sync and payment["status"] == "processing":
            self.apply_outcome(payment, SUCCESS)
        return payment

    def complete_challenge(self, payment_id: str, outcome: CardOutcome) -> PaymentObject:
        payment = self.get_payment(payment_id)
        require_status(payment, "requires_customer_action")
        return self.apply_outcome(payment, outcome)

    def cancel_payment(self, payment_id: str) -> PaymentObject:
        payment = self.get_payment(payment_id)
        require_status(payment, "requires_payment_method", "requires_customer_action")
        return self.apply_outcome(payment, CardOutcome("cancelled"))
