"""The format of a form definition, and its validation."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from enum import StrEnum
from typing import Annotated, Any, Literal

from pydantic import ConfigDict, Field, StrictBool, StrictFloat, ValidationError

from app.core.schemas import RequestModel, RequiredText

MAX_NUMBER = 1_000_000_000

DefinitionId = Annotated[str, Field(pattern=r"^[A-Za-z][A-Za-z0-9_-]{0,63}$")]
Label = Annotated[RequiredText, Field(max_length=500)]
Bound = Annotated[StrictFloat, Field(ge=-MAX_NUMBER, le=MAX_NUMBER)]


class QuestionType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    SINGLE = "single"
    MULTI = "multi"
    YESNO = "yesno"


class DefinitionModel(RequestModel):
    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)


class VisibilityCondition(DefinitionModel):
    question_id: DefinitionId
    """An earlier single, multi or yesno question."""
    values: list[StrictBool | Label] = Field(min_length=1)
    """The condition holds when the answer is, or includes, one of these."""


class IntakeQuestion(DefinitionModel):
    id: DefinitionId
    label: Label
    type: QuestionType
    required: StrictBool = False
    description: Label | None = None
    visible_when: VisibilityCondition | None = None
    options: list[Label] = Field(default=[])
    exclusive_options: list[Label] = Field(default=[])
    """Options that cannot be combined with any other."""
    min: Bound | None = None
    max: Bound | None = None
    whole_number: StrictBool = False
    allow_future_date: StrictBool = False
    text_format: Literal["line", "paragraph", "phone"] = "line"
    collects_prior_treatments: StrictBool = False
    """A yes opens the editor for earlier treatments."""


class IntakeSection(DefinitionModel):
    id: DefinitionId
    title: Label
    description: Label | None = None
    visible_when: VisibilityCondition | None = None
    questions: list[IntakeQuestion] = Field(min_length=1)


class FormDefinition(DefinitionModel):
    sections: list[IntakeSection] = Field(min_length=1)

    @property
    def questions(self) -> list[IntakeQuestion]:
        return [question for section in self.sections for question in section.questions]


class DefinitionError(Exception):
    """Each of `messages` names a section or question and the field."""

    def __init__(self, messages: Sequence[str]) -> None:
        super().__init__("; ".join(messages))
        self.messages = messages


CHOICE_TYPES = (QuestionType.SINGLE, QuestionType.MULTI)
QUESTION_TYPES_BY_FIELD = {
    "options": CHOICE_TYPES,
    "exclusiveOptions": (QuestionType.MULTI,),
    "min": (QuestionType.NUMBER,),
    "max": (QuestionType.NUMBER,),
    "wholeNumber": (QuestionType.NUMBER,),
    "allowFutureDate": (QuestionType.DATE,),
    "textFormat": (QuestionType.TEXT,),
    "collectsPriorTreatments": (QuestionType.YESNO,),
}


def find_duplicates(values: Sequence[str]) -> list[str]:
    return [value for value, count in Counter(values).items() if count > 1]


def find_field_errors(question: IntakeQuestion) -> Iterator[str]:
    fields = question.model_dump(by_alias=True, exclude_defaults=True)
    for field, question_types in QUESTION_TYPES_BY_FIELD.items():
        if field in fields and question.type not in question_types:
            yield f"{field}: does not apply to type={question.type}"
    if question.type in CHOICE_TYPES and not question.options:
        yield f"options: must not be empty for type={question.type}"
    for option in find_duplicates(question.options):
        yield f"options: {option!r} is duplicated"
    for option in question.exclusive_options:
        if option not in question.options:
            yield f"exclusiveOptions: {option!r} is not in options"
    if question.min is not None and question.max is not None and question.min > question.max:
        yield f"min: {question.min:g} exceeds max={question.max:g}"


def find_condition_errors(
    condition: VisibilityCondition | None, earlier_questions: Mapping[str, IntakeQuestion]
) -> Iterator[str]:
    if condition is None:
        return
    source = earlier_questions.get(condition.question_id)
    if source is None:
        yield f"visibleWhen.questionId: {condition.question_id!r} is not an earlier question"
        return
    possible_values = [True, False] if source.type is QuestionType.YESNO else source.options
    for value in condition.values:
        if value not in possible_values:
            yield f"visibleWhen.values: {value!r} is not an option of question {source.id!r}"


def find_consistency_errors(form: FormDefinition) -> Iterator[str]:
    for section_id in find_duplicates([section.id for section in form.sections]):
        yield f"section {section_id!r}: id: is duplicated"
    for question_id in find_duplicates([question.id for question in form.questions]):
        yield f"question {question_id!r}: id: is duplicated"
    for question in [item for item in form.questions if item.collects_prior_treatments][1:]:
        yield f"question {question.id!r}: collectsPriorTreatments: is set on an earlier question"

    earlier_questions: dict[str, IntakeQuestion] = {}
    for section in form.sections:
        for error in find_condition_errors(section.visible_when, earlier_questions):
            yield f"section {section.id!r}: {error}"
        for question in section.questions:
            condition_errors = find_condition_errors(question.visible_when, earlier_questions)
            for error in (*find_field_errors(question), *condition_errors):
                yield f"question {question.id!r}: {error}"
            earlier_questions[question.id] = question


def describe_location(document: Any, location: Sequence[int | str]) -> str:
    """Return a Pydantic error location with the section's or question's id for its indexes."""
    match location:
        case ("sections", int(section_index), "questions", int(index), *field_path):
            kind, item = "question", document["sections"][section_index]["questions"][index]
        case ("sections", int(index), *field_path):
            kind, item = "section", document["sections"][index]
        case _:
            return ".".join(map(str, location)) or "form"
    if not isinstance(item, dict) or "id" not in item:
        return ".".join(map(str, location))
    return f"{kind} {item['id']!r}: {'.'.join(map(str, field_path))}"


def parse_form_definition(document: Any) -> FormDefinition:
    """Validate decoded JSON. Raises DefinitionError."""
    try:
        form = FormDefinition.model_validate(document, by_name=False, by_alias=True)
    except ValidationError as error:
        raise DefinitionError(
            [f"{describe_location(document, e['loc'])}: {e['msg']}" for e in error.errors()]
        ) from error
    if messages := list(find_consistency_errors(form)):
        raise DefinitionError(messages)
    return form
