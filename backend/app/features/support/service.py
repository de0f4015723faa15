"""Forwards support requests to the clinic."""

from datetime import timedelta

from app.core.context import AppContext
from app.core.mail import send_mail
from app.db.rate_limits import RateLimit, commit_rate_limits
from app.features.support.schemas import SupportRequest

EMAIL_AND_IP_LIMIT = RateLimit("support_requests_per_email_and_ip", 3, timedelta(hours=1))
IP_LIMIT = RateLimit("support_requests_per_ip", 20, timedelta(hours=1))

SUPPORT_MAIL_BODY = """Someone used Anara's help form. Their address has not been verified.

Reply to: {email}

{message}
"""


async def send_support_request(
    context: AppContext, request: SupportRequest, client_address: str
) -> None:
    await commit_rate_limits(
        context, {EMAIL_AND_IP_LIMIT: f"{request.email} {client_address}", IP_LIMIT: client_address}
    )
    await send_mail(
        context.settings.smtp,
        context.settings.clinic.support_email,
        "Anara support request",
        SUPPORT_MAIL_BODY.format(email=request.email, message=request.message),
    )
