from typing import Annotated

from pydantic import Field

from app.core.schemas import Email, RequestModel, RequiredText, ResponseModel

MAX_SUPPORT_MESSAGE_LENGTH = 2000


class ClinicResponse(ResponseModel):
    name: str
    address: str
    time_zone: str
    phone: str
    out_of_hours_phone: str
    support_email: str
    reply_time: str
    """Completes the sentence "We usually reply …"."""
    accepts_card_payments: bool


class SupportRequest(RequestModel):
    email: Email
    message: Annotated[RequiredText, Field(max_length=MAX_SUPPORT_MESSAGE_LENGTH)]
