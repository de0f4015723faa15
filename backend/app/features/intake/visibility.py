"""Which questions a patient sees, and how far they are.

The app has the same visibility and percent offline. Both are tested with visibility_cases.json.
"""

from collections.abc import Mapping, Sequence

from app.features.intake.definition import FormDefinition, IntakeQuestion, VisibilityCondition
from app.features.intake.models import AnswerValue

AnswerValues = Mapping[str, AnswerValue]


def is_condition_met(condition: VisibilityCondition | None, values: AnswerValues) -> bool:
    if condition is None:
        return True
    value = values.get(condition.question_id)
    choices = value if isinstance(value, list) else [value]
    return any(choice in condition.values for choice in choices)


def list_visible_questions(form: FormDefinition, values: AnswerValues) -> list[IntakeQuestion]:
    """A hidden question's answer satisfies no condition, so hiding cascades."""
    questions = []
    visible_values: dict[str, AnswerValue] = {}
    for section in form.sections:
        if not is_condition_met(section.visible_when, visible_values):
            continue
        for question in section.questions:
            if is_condition_met(question.visible_when, visible_values):
                questions.append(question)
                if question.id in values:
                    visible_values[question.id] = values[question.id]
    return questions


def list_missing_question_ids(
    questions: Sequence[IntakeQuestion], values: AnswerValues
) -> list[str]:
    return [
        question.id for question in questions if question.required and question.id not in values
    ]


def calculate_percent(questions: Sequence[IntakeQuestion], values: AnswerValues) -> int:
    """Return the answered share of the required questions, rounded down."""
    required_count = sum(question.required for question in questions)
    answered_count = required_count - len(list_missing_question_ids(questions, values))
    return 100 * answered_count // required_count if required_count else 100


def count_remaining_questions(form: FormDefinition, values: AnswerValues) -> int:
    """Count the unanswered questions that are visible, or that a missing answer could reveal.

    A new answer can only rule questions out, so it never raises the count.
    """
    reachable_ids: set[str] = set()

    def is_reachable(condition: VisibilityCondition | None) -> bool:
        if condition is None:
            return True
        if condition.question_id not in reachable_ids:
            return False
        return condition.question_id not in values or is_condition_met(condition, values)

    for section in form.sections:
        if not is_reachable(section.visible_when):
            continue
        for question in section.questions:
            if is_reachable(question.visible_when):
                reachable_ids.add(question.id)
    return len(reachable_ids - values.keys())
