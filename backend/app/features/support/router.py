"""Public routes: the clinic's details, and the help, terms and privacy pages."""

from pathlib import Path
from typing import Annotated

import anyio
from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from app.core.context import AppContext, ClientAddress, Context
from app.core.errors import DomainError
from app.core.pages import render_page
from app.features.support.schemas import MAX_SUPPORT_MESSAGE_LENGTH, ClinicResponse, SupportRequest
from app.features.support.service import send_support_request

router = APIRouter(tags=["support"])


def render_help_page(
    context: AppContext,
    outcome: str | None = None,
    status_code: int = 200,
    email: str = "",
    message: str = "",
) -> HTMLResponse:
    return render_page(
        "help.html",
        status_code,
        clinic=context.settings.clinic,
        max_length=MAX_SUPPORT_MESSAGE_LENGTH,
        outcome=outcome,
        email=email,
        message=message,
    )


async def render_text_page(context: AppContext, title: str, text_file: Path) -> HTMLResponse:
    text = await anyio.Path(text_file).read_text(encoding="utf-8-sig")
    return render_page("text.html", clinic=context.settings.clinic, title=title, text=text)


@router.get("/clinic")
async def get_clinic(context: Context) -> ClinicResponse:
    settings = context.settings
    return ClinicResponse(
        **settings.clinic.model_dump(exclude={"terms_version", "terms_file", "privacy_file"}),
        accepts_card_payments=settings.payment is not None,
    )


@router.get("/help", include_in_schema=False)
async def get_help_page(context: Context) -> HTMLResponse:
    return render_help_page(context)


@router.post("/help", include_in_schema=False)
async def submit_support_form(
    context: Context,
    client_address: ClientAddress,
    email: Annotated[str, Form()] = "",
    message: Annotated[str, Form()] = "",
) -> HTMLResponse:
    """Mail the form to the clinic. After a failure the page keeps what was typed."""
    try:
        # Browsers count a line break as one character but submit it as two.
        request = SupportRequest(email=email, message=message.replace("\r\n", "\n"))
        await send_support_request(context, request, client_address)
    except ValidationError as error:
        field_name = error.errors()[0]["loc"][0]
        return render_help_page(context, f"invalid_{field_name}", 422, email, message)
    except DomainError as error:
        return render_help_page(context, error.code, error.status_code, email, message)
    return render_help_page(context, "sent")


@router.get("/terms", include_in_schema=False)
async def get_terms_page(context: Context) -> HTMLResponse:
    return await render_text_page(context, "Terms of use", context.settings.clinic.terms_file)


@router.get("/privacy", include_in_schema=False)
async def get_privacy_page(context: Context) -> HTMLResponse:
    return await render_text_page(context, "Privacy notice", context.settings.clinic.privacy_file)
