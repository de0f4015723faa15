"""The stand-in's HTTP interface: the subset of Hyperswitch's v1 API that the portal uses."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, FastAPI, Form, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse
from jinja2 import Template
from starlette.middleware.cors import CORSMiddleware

from dev.payment.cards import AUTHENTICATION_FAILURE, SUCCESS
from dev.payment.schemas import CancelRequest, ConfirmRequest, CreateRequest
from dev.payment.server import (
    PUBLISHABLE_KEY,
    SECRET_KEY,
    FakePaymentServer,
    PaymentObject,
    ProtocolError,
)

CHALLENGE_PAGE = Template(Path(__file__).with_name("challenge.html").read_text(), autoescape=True)

router = APIRouter()


async def get_server(request: Request) -> FakePaymentServer:
    server: FakePaymentServer = request.app.state.server
    return server


Server = Annotated[FakePaymentServer, Depends(get_server)]


def require_api_key(request: Request, *api_keys: str) -> None:
    # At the real service, an Authorization header selects another authentication scheme.
    if request.headers.get("api-key") not in api_keys or "authorization" in request.headers:
        raise ProtocolError(401, "IR_01", "API key not provided or invalid API key used")


@router.post("/payments")
async def create_payment(server: Server, request: Request, body: CreateRequest) -> PaymentObject:
    require_api_key(request, SECRET_KEY)
    return server.create_payment(body)


@router.get("/payments/{payment_id}")
async def retrieve_payment(
    server: Server,
    request: Request,
    payment_id: str,
    force_sync: bool = False,
    client_secret: str | None = None,
) -> PaymentObject:
    require_api_key(request, SECRET_KEY, PUBLISHABLE_KEY)
    if request.headers["api-key"] == PUBLISHABLE_KEY:
        server.verify_client_secret(payment_id, client_secret)
    return server.retrieve_payment(payment_id, force_sync)


@router.post("/payments/{payment_id}/confirm")
async def confirm_payment(
    server: Server, request: Request, payment_id: str, body: ConfirmRequest
) -> PaymentObject:
    require_api_key(request, PUBLISHABLE_KEY)
    challenge_url = request.url_for("show_challenge", payment_id=payment_id)
    return server.confirm_payment(payment_id, body, str(challenge_url))


@router.post("/payments/{payment_id}/cancel")
async def cancel_payment(
    server: Server, request: Request, payment_id: str, body: CancelRequest
) -> PaymentObject:
    require_api_key(request, SECRET_KEY)
    return server.cancel_payment(payment_id)


@router.get("/challenges/{payment_id}")
async def show_challenge(server: Server, payment_id: str) -> HTMLResponse:
    payment = server.get_payment(payment_id)
    amount = f"{payment['currency']} {Decimal(payment['amount']).scaleb(-2)}"
    last4 = payment["payment_method_data"]["card"]["last4"]
    return HTMLResponse(CHALLENGE_PAGE.render(amount=amount, last4=last4))


@router.post("/challenges/{payment_id}")
async def complete_challenge(
    server: Server, payment_id: str, decision: Annotated[Literal["approve", "reject"], Form()]
) -> HTMLResponse:
    outcome = SUCCESS if decision == "approve" else AUTHENTICATION_FAILURE
    payment = server.complete_challenge(payment_id, outcome)
    query = urlencode({"status": payment["status"], "payment_id": payment_id})
    return HTMLResponse(CHALLENGE_PAGE.render(return_url=f"{payment['return_url']}?{query}"))


def create_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    error = {"type": "invalid_request", "message": message, "code": code}
    return JSONResponse({"error": error}, status_code)


def create_payment_app(server: FakePaymentServer) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.server = server
    app.include_router(router)
    # For the browser preview. A phone sends no preflight request.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )

    @app.exception_handler(ProtocolError)
    async def handle_protocol_error(_: Request, error: ProtocolError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, str(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = ", ".join(".".join(map(str, item["loc"])) for item in error.errors())
        return create_error_response(400, "IR_06", f"invalid fields: {fields}")

    return app
