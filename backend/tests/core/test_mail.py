import pytest

from app.core.errors import ServiceUnavailableError
from app.core.mail import send_mail


async def test_mail_is_not_sent_when_server_lacks_starttls(context, smtp_server):
    settings = context.settings.smtp.model_copy(update={"security": "starttls"})

    with pytest.raises(ServiceUnavailableError):
        await send_mail(settings, "name@example.com", "Subject", "Body")

    assert smtp_server.mails == []
