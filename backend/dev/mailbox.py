"""Shows the mail that the stand-in SMTP server received."""

from fastapi import APIRouter, HTTPException
from fastapi.responses import HTMLResponse

from app.core.context import Context
from app.core.pages import templates
from dev.smtp_server import FakeSmtpServer, ReceivedMail

MAX_DISPLAYED_MAILS = 50

MAILBOX_TEMPLATE = templates.from_string("""
{% extends "base.html" %}
{% block title %}Mailbox{% endblock %}
{% block content %}
  {% for mail in mails %}
    <article class="card">
      <h2>{{ mail.subject }}</h2>
      <p class="muted">To {{ mail.to }}</p>
      <p class="preformatted">{{ mail.text }}</p>
    </article>
  {% else %}
    <p class="card">No mail yet. Ask for a sign-in code in the app, then reload this page.</p>
  {% endfor %}
{% endblock %}
""")


def print_mail(mail: ReceivedMail) -> None:
    first_line = mail.text.strip().partition("\n")[0].strip()
    print(f"Mail to {mail.to}: {mail.subject}: {first_line}", flush=True)


def create_mailbox_router(smtp_server: FakeSmtpServer) -> APIRouter:
    router = APIRouter(prefix="/dev/mailbox")

    @router.get("")
    async def get_mailbox_page(context: Context) -> HTMLResponse:
        mails = smtp_server.mails[-MAX_DISPLAYED_MAILS:][::-1]
        return HTMLResponse(MAILBOX_TEMPLATE.render(mails=mails, clinic=context.settings.clinic))

    @router.get("/latest")
    async def get_latest_mail(to: str) -> dict[str, str]:
        mail = smtp_server.find_latest_mail(to.strip().lower())
        if mail is None:
            raise HTTPException(404, f"no mail was received for to={to}")
        return {"subject": mail.subject, "text": mail.text}

    return router
