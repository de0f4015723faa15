"""The readable page of an export, for the patient to hand to another doctor."""

from collections.abc import Mapping
from datetime import date, datetime
from functools import cache
from importlib.resources import files
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from app.core.pages import templates
from app.core.time import format_date
from app.db.transaction import Transaction
from app.features.accounts.service import load_patient
from app.features.intake.definition import IntakeQuestion, QuestionType
from app.features.intake.models import AnswerValue
from app.features.intake.service import load_intake
from app.features.privacy.export_data import JsonObject


@cache
def load_country_names() -> dict[str, str]:
    """Return the names by ISO 3166-1 code, from the table in the time zone database."""
    lines = files("tzdata.zoneinfo").joinpath("iso3166.tab").read_text("utf-8").splitlines()
    names = dict(line.split("\t") for line in lines if not line.startswith("#"))
    # The table calls it "Britain (UK)".
    return names | {"GB": "United Kingdom"}


def format_country(code: str) -> str:
    return load_country_names().get(code, code)


def format_answer(question: IntakeQuestion, value: AnswerValue) -> str:
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, list):
        return "\n".join(value)
    if question.type is QuestionType.DATE:
        return format_date(date.fromisoformat(str(value)))
    return str(value)


async def load_summary_values(transaction: Transaction, patient_id: UUID) -> dict[str, Any]:
    """Return the template's values besides the export's data. Hidden answers are left out."""
    patient = await load_patient(transaction, patient_id)
    intake = await load_intake(transaction, patient_id, include_hidden=False)
    time_zone = ZoneInfo(patient.time_zone)

    def format_instant(value: datetime) -> str:
        local_time = value.astimezone(time_zone)
        return f"{format_date(local_time)}, {local_time:%H:%M}"

    answers_by_section = [
        (
            section.title,
            [
                (question.label, format_answer(question, answer.value))
                for question in section.questions
                if (answer := intake.answers.get(question.id)) and answer.value is not None
            ],
        )
        for section in intake.sections
    ]
    return {
        "clinic": transaction.context.settings.clinic,
        "created_at": transaction.now,
        "patient": patient,
        "intake": intake,
        "answers_by_section": answers_by_section,
        "format_country": format_country,
        "format_date": format_date,
        "format_instant": format_instant,
    }


def render_summary(values: Mapping[str, Any], data: Mapping[str, list[JsonObject]]) -> str:
    return templates.get_template("export_summary.html").render(values, data=data)
