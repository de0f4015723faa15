"""Acts on one invoice as the patient's app, the coordinator and the payment service do."""

from dataclasses import dataclass

import httpx

from app.core.context import AppContext
from app.core.http import get_ssl_context
from app.features.billing.models import Invoice
from dev.payment.server import WEBHOOK_KEY, sign_event
from tests.support.payments import PaymentProxy
from tests.support.responses import get_json
from tests.support.users import SignedInUser

SUCCESS_CARD = "4242424242424242"
DECLINED_CARD = "4000000000009995"
CHALLENGE_CARD = "4000003800000446"
ACQUIRER_TIMEOUT_CARD = "4000000000000119"

BROWSER_INFO = {
    "user_agent": "Anara",
    "accept_header": "text/html",
    "language": "en-GB",
    "color_depth": 24,
    "screen_height": 844,
    "screen_width": 390,
    "time_zone": 0,
    "java_enabled": False,
    "java_script_enabled": True,
}


async def confirm_card(session, card_number):
    card = {
        "card_number": card_number,
        "card_exp_month": "12",
        "card_exp_year": "30",
        "card_cvc": "123",
        "card_holder_name": "A Cardholder",
    }
    async with httpx.AsyncClient(verify=get_ssl_context(), timeout=60) as client:
        return await client.post(
            f"{session['serviceUrl']}/payments/{session['paymentId']}/confirm",
            headers={"api-key": session["publishableKey"]},
            json={
                "client_secret": session["clientSecret"],
                "payment_method": "card",
                "payment_method_data": {"card": card},
                "browser_info": BROWSER_INFO,
            },
        )


@dataclass
class PaymentDriver:
    context: AppContext
    invoice: Invoice
    patient: SignedInUser
    coordinator: SignedInUser
    webhook_client: httpx.AsyncClient
    proxy: PaymentProxy

    @property
    def url(self):
        return f"/invoices/{self.invoice.id}"

    @property
    def payments(self):
        return self.proxy.server.payments

    def list_service_statuses(self):
        return [payment["status"] for payment in self.payments.values()]

    async def get_invoice(self):
        return get_json(await self.patient.client.get(self.url))

    async def get_status(self):
        return (await self.get_invoice())["status"]

    async def request_payment(self):
        return await self.patient.client.post(f"{self.url}/pay")

    async def start_payment(self):
        return get_json(await self.request_payment())

    async def refresh_payment(self):
        return get_json(await self.patient.client.post(f"{self.url}/refresh-payment"))

    async def submit_card(self, card_number):
        """Start a payment and confirm it at the service. Return its payment id."""
        session = await self.start_payment()
        get_json(await confirm_card(session, card_number))
        return session["paymentId"]

    async def void_invoice(self):
        body = {"reason": "Paid by bank transfer"}
        return await self.coordinator.client.post(f"{self.url}/void", json=body)

    async def resolve_exception(self, payment_id):
        body = {"paymentId": payment_id}
        return await self.coordinator.client.post(f"{self.url}/resolve-exception", json=body)

    def create_event(self, payment_id, key=WEBHOOK_KEY, **fields):
        """Return a signed event, by default for a charge of the payment's full amount."""
        payment = self.payments[payment_id]
        success = {"status": "succeeded", "amount_received": payment["amount"]}
        return sign_event(payment | success | fields, self.context.clock(), key)

    async def post_event(self, event):
        return await self.webhook_client.post(
            "/payments/webhook", content=event.body, headers=event.headers
        )

    async def send_event(self, payment_id, **fields):
        (await self.post_event(self.create_event(payment_id, **fields))).raise_for_status()

    async def deliver_events(self):
        events = self.proxy.server.events
        while not events.empty():
            (await self.post_event(events.get_nowait())).raise_for_status()
