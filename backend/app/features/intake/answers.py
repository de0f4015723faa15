"""Validates answers, merges them and migrates them between form versions."""

import json
from collections.abc import Mapping
from datetime import date, datetime
from typing import Annotated, Any

from pydantic import Field, TypeAdapter, ValidationError

from app.core.schemas import CalendarDate, Text
from app.features.intake.definition import MAX_NUMBER, FormDefinition, IntakeQuestion, QuestionType
from app.features.intake.models import AnswerValue, StoredAnswer

MAX_TEXT_LENGTH = 2000

TEXT_ADAPTER = TypeAdapter[str](Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)])
DATE_ADAPTER = TypeAdapter[date](CalendarDate)


class InvalidAnswerError(Exception):
    """Its message states the rule and never the value, which is health data."""


def parse_text(value: str) -> str | None:
    try:
        return TEXT_ADAPTER.validate_python(value) or None
    except ValidationError:
        raise InvalidAnswerError(
            f"must be valid text of at most {MAX_TEXT_LENGTH} characters"
        ) from None


def parse_number(question: IntakeQuestion, value: float) -> float:
    minimum = -MAX_NUMBER if question.min is None else question.min
    maximum = MAX_NUMBER if question.max is None else question.max
    if not minimum <= value <= maximum:
        raise InvalidAnswerError(f"must be between min={minimum:g} and max={maximum:g}")
    if value == int(value):
        return int(value)
    if question.whole_number:
        raise InvalidAnswerError("must be a whole number")
    return value


def parse_date(question: IntakeQuestion, value: str, today: date) -> str:
    try:
        parsed_date = DATE_ADAPTER.validate_python(date.fromisoformat(value))
    except ValueError:
        raise InvalidAnswerError("must be a date as YYYY-MM-DD") from None
    if parsed_date > today and not question.allow_future_date:
        raise InvalidAnswerError("must not be in the future")
    return parsed_date.isoformat()


def parse_choices(question: IntakeQuestion, values: list[Any]) -> list[str] | None:
    if any(value not in question.options for value in values):
        raise InvalidAnswerError("must be among the question's options")
    choices = [option for option in question.options if option in values]
    if len(choices) > 1 and any(choice in question.exclusive_options for choice in choices):
        raise InvalidAnswerError("must not combine an exclusive option with another")
    return choices or None


def parse_answer(question: IntakeQuestion, value: Any, today: date) -> AnswerValue | None:
    """Return the value in canonical form, None for a blank. Raises InvalidAnswerError."""
    match question.type, value:
        case _, None:
            return None
        case QuestionType.TEXT, str(text):
            return parse_text(text)
        # bool is a subclass of int.
        case QuestionType.NUMBER, int() | float() if not isinstance(value, bool):
            return parse_number(question, value)
        case QuestionType.DATE, str(text):
            return parse_date(question, text, today)
        case QuestionType.SINGLE, str(choice):
            parse_choices(question, [choice])
            return choice
        case QuestionType.MULTI, list(choices):
            return parse_choices(question, choices)
        case QuestionType.YESNO, bool(is_yes):
            return is_yes
    raise InvalidAnswerError(f"has the wrong JSON type for type={question.type}")


def get_merge_key(answer: StoredAnswer) -> tuple[datetime, str]:
    # The value breaks a tie, so that the result does not depend on the order of delivery.
    return answer.updated_at, json.dumps(answer.value)


def merge_answer(stored: StoredAnswer | None, received: StoredAnswer) -> StoredAnswer:
    return max(stored, received, key=get_merge_key) if stored else received


def migrate_answers(
    answers: Mapping[str, StoredAnswer], form: FormDefinition
) -> dict[str, StoredAnswer]:
    """Keep the answers whose ids are in `form`, less any value that it no longer accepts."""
    migrated_answers = {}
    for question in form.questions:
        if (answer := answers.get(question.id)) is None:
            continue
        value = answer.value
        if isinstance(value, list):
            value = [choice for choice in value if choice in question.options]
        try:
            value = parse_answer(question, value, today=date.max)
        except InvalidAnswerError:
            value = None
        migrated_answers[question.id] = StoredAnswer(value=value, updated_at=answer.updated_at)
    return migrated_answers
