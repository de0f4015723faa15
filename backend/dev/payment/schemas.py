"""The request bodies that the stand-in accepts. Like the service, it rejects unknown fields."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field


class StrictModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class CreateRequest(StrictModel):
    payment_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
    amount: int = Field(ge=1, le=999_999_999)
    currency: Literal["GBP", "INR"]
    confirm: Literal[False]
    capture_method: Literal["automatic"]
    authentication_type: Literal["three_ds", "no_three_ds"]
    session_expiry: int = Field(ge=60, le=7_890_000)
    return_url: str = Field(max_length=2048)
    profile_id: str | None = None


class Card(StrictModel):
    card_number: str = Field(pattern=r"^\d{8,19}$")
    card_exp_month: str = Field(pattern=r"^(0?[1-9]|1[0-2])$")
    card_exp_year: str = Field(pattern=r"^(\d{2}|\d{4})$")
    card_cvc: str = Field(pattern=r"^\d{3,4}$")
    card_holder_name: str


class PaymentMethodData(StrictModel):
    card: Card


class BrowserInfo(StrictModel):
    user_agent: str
    accept_header: str
    language: str
    color_depth: int
    screen_height: int
    screen_width: int
    time_zone: int
    java_enabled: bool
    java_script_enabled: bool


class ConfirmRequest(StrictModel):
    client_secret: str
    payment_method: Literal["card"]
    payment_method_data: PaymentMethodData
    browser_info: BrowserInfo


class CancelRequest(StrictModel):
    cancellation_reason: str | None = None
