import json
from pathlib import Path

import pytest

from app.features.intake.definition import parse_form_definition
from app.features.intake.visibility import (
    calculate_percent,
    count_remaining_questions,
    list_missing_question_ids,
    list_visible_questions,
)

# The app's tests read the same file.
FIXTURE = json.loads(Path(__file__).with_name("visibility_cases.json").read_text())
FORM = parse_form_definition({"sections": FIXTURE["sections"]})


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
def test_visibility_and_progress(case):
    questions = list_visible_questions(FORM, case["values"])

    assert [question.id for question in questions] == case["visibleIds"]
    assert list_missing_question_ids(questions, case["values"]) == case["missingIds"]
    assert calculate_percent(questions, case["values"]) == case["percent"]


def test_form_without_required_questions_is_complete():
    assert calculate_percent([], {}) == 100


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({}, 6),
        ({"organs": ["A"]}, 5),
        ({"organs": ["A"], "pregnant": "Yes"}, 4),
        ({"organs": ["A"], "pregnant": "Yes", "allergic": True}, 2),
    ],
)
def test_remaining_count_falls_when_an_answer_reveals_questions(values, expected_count):
    assert count_remaining_questions(FORM, values) == expected_count


def test_remaining_count_omits_questions_behind_a_hidden_answer():
    assert count_remaining_questions(FORM, {"organs": ["C"], "pregnant": "Yes"}) == 3
