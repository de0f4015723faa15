"""The earlier treatments that a patient lists in the intake."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from app.core.actor import Role
from app.core.error_codes import ErrorCode
from app.core.errors import InvalidInputError
from app.core.time import get_local_date
from app.db.tombstones import delete_record, require_not_deleted
from app.db.transaction import ActorTransaction, Transaction
from app.features.accounts.access import AccessDeniedError
from app.features.accounts.authentication import Caller, begin_patient_read
from app.features.accounts.events import publish_patient_update
from app.features.audit.models import AuditAction, AuditResource
from app.features.audit.service import Access
from app.features.intake.models import PriorTreatment
from app.features.intake.schemas import PriorTreatmentInput, PriorTreatmentResponse
from app.features.intake.state import begin_intake_change, load_intake_state

MAX_PRIOR_TREATMENTS = 50


async def load_prior_treatments(
    transaction: Transaction, patient_id: UUID
) -> list[PriorTreatmentResponse]:
    """Return the treatments, latest year first, including hidden ones."""
    rows = await transaction.db.scalars(select(PriorTreatment).filter_by(patient_id=patient_id))
    treatments = map(PriorTreatmentResponse.model_validate, rows)
    return sorted(treatments, key=lambda treatment: (-treatment.year, treatment.id))


async def list_prior_treatments(caller: Caller, patient_id: UUID) -> list[PriorTreatmentResponse]:
    async with begin_patient_read(caller, patient_id, AuditResource.INTAKE) as transaction:
        state = await load_intake_state(transaction, patient_id)
        if not state.are_prior_treatments_visible:
            return []
        return await load_prior_treatments(transaction, patient_id)


async def insert_prior_treatment(
    transaction: Transaction, patient_id: UUID, treatment_id: UUID, content: PriorTreatmentInput
) -> None:
    if len(await load_prior_treatments(transaction, patient_id)) >= MAX_PRIOR_TREATMENTS:
        raise InvalidInputError(
            ErrorCode.INVALID_ANSWER, f"count exceeds MAX_PRIOR_TREATMENTS={MAX_PRIOR_TREATMENTS}"
        )
    inserted_id = await transaction.db.scalar(
        insert(PriorTreatment)
        .values(id=treatment_id, patient_id=patient_id, **content.model_dump())
        .on_conflict_do_nothing()
        .returning(PriorTreatment.id)
    )
    if inserted_id is None:
        # The id belongs to another patient's row, which row-level security hides.
        access = Access(AuditAction.UPDATE, AuditResource.INTAKE, treatment_id)
        raise AccessDeniedError(access, record_type=PriorTreatment)


async def save_prior_treatment(
    transaction: ActorTransaction,
    patient_id: UUID,
    treatment_id: UUID,
    content: PriorTreatmentInput,
) -> None:
    profile, state = await begin_intake_change(transaction, patient_id, Role.PATIENT)
    treatment = await transaction.db.get(PriorTreatment, treatment_id)
    fields = content.model_dump()
    if treatment and all(getattr(treatment, name) == value for name, value in fields.items()):
        return
    state.require_draft()
    if content.year > get_local_date(transaction.now, profile.time_zone).year:
        raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, "year is in the future", ["year"])

    if treatment:
        for name, value in fields.items():
            setattr(treatment, name, value)
    else:
        await require_not_deleted(transaction, PriorTreatment, patient_id, treatment_id)
        await insert_prior_treatment(transaction, patient_id, treatment_id, content)
    await publish_patient_update(transaction, patient_id)


async def delete_prior_treatment(
    transaction: ActorTransaction, patient_id: UUID, treatment_id: UUID
) -> None:
    _, state = await begin_intake_change(transaction, patient_id, Role.PATIENT)
    if treatment := await transaction.db.get(PriorTreatment, treatment_id):
        state.require_draft()
        await delete_record(transaction, treatment, treatment_id)
        await publish_patient_update(transaction, patient_id)
