"""Reads, saves and submits a patient's intake."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import delete

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError, InvalidInputError
from app.core.time import get_local_date
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.accounts.models import PatientStatus
from app.features.audit.models import AuditResource
from app.features.intake.answers import InvalidAnswerError, merge_answer, parse_answer
from app.features.intake.edit_requests import find_latest_edit_request
from app.features.intake.models import IntakeStatus, PriorTreatment, StoredAnswer
from app.features.intake.prior_treatments import load_prior_treatments
from app.features.intake.schemas import (
    AnswerEdit,
    AnswerRefusal,
    IntakeDetailResponse,
    IntakeProgress,
    SavedAnswersResponse,
)
from app.features.intake.state import (
    IntakeState,
    begin_intake_change,
    load_intake_state,
    store_intake_state,
)
from app.features.intake.visibility import (
    calculate_percent,
    count_remaining_questions,
    list_missing_question_ids,
)


async def load_intake_progress(transaction: Transaction, patient_id: UUID) -> IntakeProgress:
    """Summarize the intake with one statement. The caller authorizes."""
    state = await load_intake_state(transaction, patient_id)
    questions = state.visible_questions
    required_count = sum(question.required for question in questions)
    return IntakeProgress(
        status=state.status,
        submitted_at=state.submitted_at,
        reviewed_at=state.reviewed_at,
        required_count=required_count,
        answered_count=required_count - len(list_missing_question_ids(questions, state.values)),
        percent=calculate_percent(questions, state.values),
        remaining_question_count=count_remaining_questions(state.form, state.values),
        has_open_edit_request=state.has_open_edit_request,
    )


async def load_intake(
    transaction: Transaction, patient_id: UUID, *, include_hidden: bool
) -> IntakeDetailResponse:
    """Return the form with its answers. The caller authorizes."""
    state = await load_intake_state(transaction, patient_id)
    prior_treatments = []
    if include_hidden or state.are_prior_treatments_visible:
        prior_treatments = await load_prior_treatments(transaction, patient_id)
    return IntakeDetailResponse(
        patient_id=patient_id,
        form_version=state.form_version,
        sections=state.form.sections,
        answers=state.answers if include_hidden else state.visible_answers,
        prior_treatments=prior_treatments,
        status=state.status,
        updated_at=state.updated_at,
        submitted_at=state.submitted_at,
        reviewed_at=state.reviewed_at,
        edit_request=await find_latest_edit_request(transaction, patient_id),
    )


async def get_intake(caller: Caller, patient_id: UUID) -> IntakeDetailResponse:
    async with begin_patient_read(caller, patient_id, AuditResource.INTAKE) as transaction:
        is_patient = transaction.actor.role is Role.PATIENT
        return await load_intake(transaction, patient_id, include_hidden=is_patient)


def refuse_edits_after_submission(state: IntakeState, edits: Sequence[AnswerEdit]) -> None:
    """An edit that repeats the submitted value is a retry, and is not refused."""
    question_ids = [
        edit.question_id for edit in edits if edit.value != state.values.get(edit.question_id)
    ]
    if question_ids:
        raise ConflictError(ErrorCode.INTAKE_SUBMITTED, "the intake is submitted", question_ids)


async def save_answers(
    transaction: ActorTransaction, patient_id: UUID, edits: Sequence[AnswerEdit]
) -> SavedAnswersResponse:
    profile, state = await begin_intake_change(transaction, patient_id, Role.PATIENT)
    if state.status is IntakeStatus.SUBMITTED:
        refuse_edits_after_submission(state, edits)
        return SavedAnswersResponse(answers=state.answers, refusals=[])

    today = get_local_date(transaction.now, profile.time_zone)
    questions = {question.id: question for question in state.form.questions}
    answers = dict(state.answers)
    refusals = []
    for edit in edits:
        try:
            value = parse_answer(questions[edit.question_id], edit.value, today)
        except KeyError:
            problem = f"is not in formVersion={state.form_version}"
            refusals.append(create_refusal(edit, ErrorCode.UNKNOWN_QUESTION, problem))
        except InvalidAnswerError as error:
            refusals.append(create_refusal(edit, ErrorCode.INVALID_ANSWER, f"value {error}"))
        else:
            answer = StoredAnswer(value=value, updated_at=min(edit.updated_at, transaction.now))
            answers[edit.question_id] = merge_answer(answers.get(edit.question_id), answer)

    if answers != state.answers:
        await store_intake_state(
            transaction, replace(state, answers=answers, updated_at=transaction.now)
        )
        await publish_patient_update(transaction, patient_id)
    return SavedAnswersResponse(answers=answers, refusals=refusals)


def create_refusal(edit: AnswerEdit, code: ErrorCode, problem: str) -> AnswerRefusal:
    detail = f"questionId={edit.question_id}: {problem}"
    return AnswerRefusal(question_id=edit.question_id, code=code, detail=detail)


async def submit_intake(transaction: ActorTransaction, patient_id: UUID) -> None:
    """Make the answers read-only and delete the hidden ones. A repeat changes nothing."""
    profile, state = await begin_intake_change(transaction, patient_id, Role.PATIENT)
    if state.status is IntakeStatus.SUBMITTED:
        return
    if missing_ids := list_missing_question_ids(state.visible_questions, state.values):
        raise InvalidInputError(
            ErrorCode.INTAKE_INCOMPLETE, "required questions have no answer", missing_ids
        )

    if not state.are_prior_treatments_visible:
        await transaction.db.execute(delete(PriorTreatment).filter_by(patient_id=patient_id))
    submission = replace(
        state,
        answers=state.visible_answers,
        status=IntakeStatus.SUBMITTED,
        updated_at=transaction.now,
        submitted_at=transaction.now,
        reviewed_at=None,
    )
    await store_intake_state(transaction, submission)
    if profile.status is PatientStatus.REGISTERING:
        profile.status = PatientStatus.ACTIVE
    await publish_patient_update(transaction, patient_id)


async def mark_intake_reviewed(transaction: ActorTransaction, patient_id: UUID) -> None:
    _, state = await begin_intake_change(transaction, patient_id, Role.DOCTOR)
    state.require_submitted()
    if state.reviewed_at is None:
        await store_intake_state(transaction, replace(state, reviewed_at=transaction.now))
        await publish_patient_update(transaction, patient_id)
