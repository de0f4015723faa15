"""A patient's answers together with the form version that applies to them."""

import json
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property, lru_cache
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import ConflictError
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import authorize_patient_access, lock_patient
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditAction, AuditResource
from app.features.intake.answers import migrate_answers
from app.features.intake.definition import FormDefinition, IntakeQuestion
from app.features.intake.models import (
    EditRequestStatus,
    IntakeEditRequest,
    IntakeForm,
    IntakeResponse,
    IntakeStatus,
    StoredAnswer,
)
from app.features.intake.visibility import AnswerValues, list_visible_questions

LATEST_VERSION = select(func.max(aliased(IntakeForm).version)).scalar_subquery()
SUBMITTED_VERSION = (
    select(IntakeResponse.form_version)
    .where(
        IntakeResponse.patient_id == bindparam("patient_id"),
        IntakeResponse.status == IntakeStatus.SUBMITTED,
    )
    .correlate(None)
    .scalar_subquery()
)
HAS_OPEN_EDIT_REQUEST = (
    select(IntakeEditRequest.id)
    .where(
        IntakeEditRequest.patient_id == bindparam("patient_id"),
        IntakeEditRequest.status == EditRequestStatus.OPEN,
    )
    .exists()
)
SELECT_STATE = (
    select(
        IntakeForm.version,
        cast(IntakeForm.sections, Text).label("sections_json"),
        IntakeResponse.form_version.label("answers_version"),
        IntakeResponse.answers,
        IntakeResponse.status,
        IntakeResponse.updated_at,
        IntakeResponse.submitted_at,
        IntakeResponse.reviewed_at,
        HAS_OPEN_EDIT_REQUEST.label("has_open_edit_request"),
    )
    .outerjoin_from(
        IntakeForm, IntakeResponse, IntakeResponse.patient_id == bindparam("patient_id")
    )
    .where(IntakeForm.version == func.coalesce(SUBMITTED_VERSION, LATEST_VERSION))
)


@dataclass(frozen=True)
class IntakeState:
    patient_id: UUID
    form_version: int
    form: FormDefinition
    answers: dict[str, StoredAnswer]
    status: IntakeStatus
    updated_at: datetime | None
    submitted_at: datetime | None
    reviewed_at: datetime | None
    has_open_edit_request: bool

    @cached_property
    def values(self) -> AnswerValues:
        return {key: item.value for key, item in self.answers.items() if item.value is not None}

    @cached_property
    def visible_questions(self) -> list[IntakeQuestion]:
        return list_visible_questions(self.form, self.values)

    @property
    def visible_answers(self) -> dict[str, StoredAnswer]:
        question_ids = {question.id for question in self.visible_questions}
        return {key: answer for key, answer in self.answers.items() if key in question_ids}

    @property
    def are_prior_treatments_visible(self) -> bool:
        return any(
            question.collects_prior_treatments and self.values.get(question.id) is True
            for question in self.visible_questions
        )

    def require_submitted(self) -> None:
        if self.status is not IntakeStatus.SUBMITTED:
            raise ConflictError(ErrorCode.INTAKE_NOT_SUBMITTED, "the intake is a draft")

    def require_draft(self) -> None:
        if self.status is not IntakeStatus.DRAFT:
            raise ConflictError(ErrorCode.INTAKE_SUBMITTED, "the intake is submitted")


@lru_cache(maxsize=16)
def parse_sections(sections_json: str) -> FormDefinition:
    """A definition holds no patient data, so requests share it. Callers must not change it."""
    return FormDefinition.model_validate({"sections": json.loads(sections_json)})


async def load_intake_state(transaction: Transaction, patient_id: UUID) -> IntakeState:
    """Load a submission with its own version, and a draft migrated to the latest version."""
    row = (await transaction.connection.execute(SELECT_STATE, {"patient_id": patient_id})).one()
    form = parse_sections(row.sections_json)
    answers = row.answers or {}
    return IntakeState(
        patient_id=patient_id,
        form_version=row.version,
        form=form,
        answers=answers if row.answers_version == row.version else migrate_answers(answers, form),
        status=row.status or IntakeStatus.DRAFT,
        updated_at=row.updated_at,
        submitted_at=row.submitted_at,
        reviewed_at=row.reviewed_at,
        has_open_edit_request=row.has_open_edit_request,
    )


async def begin_intake_change(
    transaction: ActorTransaction, patient_id: UUID, role: Role
) -> tuple[PatientProfile, IntakeState]:
    """Authorize `role` and load the state under the patient's lock, which serializes changes."""
    await authorize_patient_access(
        transaction, patient_id, AuditAction.UPDATE, AuditResource.INTAKE, roles={role}
    )
    profile = await lock_patient(transaction, patient_id)
    return profile, await load_intake_state(transaction, patient_id)


async def store_intake_state(transaction: Transaction, state: IntakeState) -> None:
    columns: dict[str, Any] = {
        "form_version": state.form_version,
        "answers": state.answers,
        "status": state.status,
        "updated_at": state.updated_at or transaction.now,
        "submitted_at": state.submitted_at,
        "reviewed_at": state.reviewed_at,
    }
    statement = insert(IntakeResponse).values(id=uuid4(), patient_id=state.patient_id, **columns)
    await transaction.db.execute(
        statement.on_conflict_do_update(
            index_elements=[IntakeResponse.patient_id],
            set_={name: statement.excluded[name] for name in columns},
        )
    )
