import pytest

from app.features.intake.definition import DefinitionError, parse_form_definition
from tests.intake.factories import build_form

FIRST_QUESTION = {"id": "first", "type": "yesno", "collectsPriorTreatments": True}


def get_messages(document):
    with pytest.raises(DefinitionError) as error:
        parse_form_definition(document)
    return error.value.messages


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"type": "slider"}, "type"),
        ({"label": " "}, "label"),
        ({"required": "yes"}, "required"),
        ({"requierd": True}, "requierd"),
        ({"options": ["A"]}, "options"),
        ({"type": "single"}, "options"),
        ({"type": "single", "options": ["A", "A"]}, "options"),
        ({"type": "multi", "options": ["A"], "exclusiveOptions": ["B"]}, "exclusiveOptions"),
        ({"type": "number", "min": 2, "max": 1}, "min"),
        ({"allowFutureDate": True}, "allowFutureDate"),
        ({"type": "yesno", "collectsPriorTreatments": True}, "collectsPriorTreatments"),
        ({"visibleWhen": {"questionId": "second", "values": [True]}}, "visibleWhen.questionId"),
        ({"visibleWhen": {"questionId": "first", "values": ["Yes"]}}, "visibleWhen.values"),
    ],
)
def test_error_names_question_and_field(fields, expected_field):
    [message] = get_messages(build_form(FIRST_QUESTION, {"id": "second", "type": "text"} | fields))

    assert message.startswith(f"question 'second': {expected_field}: ")


def test_duplicate_question_id_is_refused():
    question = {"id": "name", "type": "text"}

    assert get_messages(build_form(question, question)) == ["question 'name': id: is duplicated"]


def test_section_cannot_depend_on_its_own_question():
    document = build_form(FIRST_QUESTION)
    document["sections"][0]["visibleWhen"] = {"questionId": "first", "values": [True]}

    assert get_messages(document)[0].startswith("section 'main': visibleWhen.questionId: ")


@pytest.mark.parametrize(
    ("document", "expected_location"),
    [
        ([], "form"),
        ({"sections": []}, "sections"),
        ({"sections": ["text"]}, "sections.0"),
        (
            {
                "sections": [
                    {"id": "a", "title": "A", "questions": [{"label": "B", "type": "text"}]}
                ]
            },
            "sections.0.questions.0.id",
        ),
    ],
)
def test_error_without_id_names_json_path(document, expected_location):
    assert get_messages(document)[0].startswith(f"{expected_location}: ")
