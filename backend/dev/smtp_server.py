"""A stand-in SMTP server that keeps what it receives in memory."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    text: str


class FakeSmtpServer:
    def __init__(self, on_mail: Callable[[ReceivedMail], None] | None = None) -> None:
        self.mails: list[ReceivedMail] = []
        self.is_available = True
        self.port = 0
        self._on_mail = on_mail

    def find_latest_mail(self, recipient: str) -> ReceivedMail | None:
        return next((mail for mail in reversed(self.mails) if mail.to == recipient), None)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if not self.is_available:
            return "451 Temporary failure"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(envelope.rcpt_tos[0], str(message["Subject"]), message.get_content())
        self.mails.append(mail)
        if self._on_mail:
            self._on_mail(mail)
        return "250 OK"

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        """Listen on a free loopback port, which is stored in `port`."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", 0
        )
        self.port = server.sockets[0].getsockname()[1]
        async with server:
            yield
