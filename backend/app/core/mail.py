"""Sends plain-text email through the clinic's SMTP server."""

from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
import structlog

from app.core.error_codes import ErrorCode
from app.core.errors import ServiceUnavailableError
from app.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def create_smtp_client(settings: SmtpSettings) -> aiosmtplib.SMTP:
    return aiosmtplib.SMTP(
        hostname=settings.host,
        port=settings.port,
        username=settings.username,
        password=settings.password.get_secret_value() if settings.password else None,
        use_tls=settings.security == "tls",
        # The default, None, would continue in plaintext if the server did not offer STARTTLS.
        start_tls=settings.security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )


async def send_mail(settings: SmtpSettings, recipient: str, subject: str, body: str) -> None:
    """Send one email. `subject` must hold no user text. Call it outside any transaction."""
    message = EmailMessage()
    message["From"] = formataddr(("Anara", settings.sender))
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.sender.partition("@")[2])
    message.set_content(body)
    try:
        async with create_smtp_client(settings) as client:
            await client.send_message(message)
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("mail_failed", exc_info=error)
        raise ServiceUnavailableError(
            ErrorCode.MAIL_UNAVAILABLE, "the SMTP server did not accept the message"
        ) from error
