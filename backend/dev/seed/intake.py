"""Submitted questionnaires, including one that awaits review and one with an edit request."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from app.db.transaction import Transaction
from app.features.cycles.models import CycleType
from app.features.intake.models import (
    AnswerValue,
    EditRequestStatus,
    IntakeEditRequest,
    IntakeResponse,
    IntakeStatus,
    PriorTreatment,
    StoredAnswer,
)
from dev.seed.people import SampleClinic

GENERAL_ANSWERS: dict[str, AnswerValue] = {
    "phone_number": "+44 7700 900123",
    "voicemail_allowed": True,
    "care_goals": ["Trying for a pregnancy"],
    "family_arrangement": "With a partner",
    "travels_from_abroad": False,
    "has_prior_treatment": False,
    "medical_history": ["None"],
    "current_medications": "Folic acid",
    "has_allergies": False,
    "nicotine_use": "Never",
}
OVARIAN_ANSWERS: dict[str, AnswerValue] = {
    **GENERAL_ANSWERS,
    "reproductive_anatomy": ["Ovaries", "A womb (uterus)"],
    "period_pattern": "Regular",
    "gynaecological_conditions": ["None"],
    "previous_pregnancy": "No",
}
TESTICULAR_ANSWERS: dict[str, AnswerValue] = {
    **GENERAL_ANSWERS,
    "reproductive_anatomy": ["Testes"],
    "current_medications": "None",
    "has_semen_analysis": True,
    "testicular_history": ["Varicocele"],
}
MAIN_PATIENT_ANSWERS: dict[str, AnswerValue] = {
    **OVARIAN_ANSWERS,
    "preferred_name": "Priya",
    "pronouns": "She/her",
    "phone_number": "+91 90000 00000",
    "partner_contribution": ["Providing sperm", "Supporting me"],
    "conception_attempt_months": 30,
    "travels_from_abroad": True,
    "cycle_length_days": 29,
    "gynaecological_conditions": ["Endometriosis"],
    "has_prior_treatment": True,
    "cryopreserved_material": ["None"],
    "medical_history": ["Thyroid condition"],
    "surgical_history": "A laparoscopy for endometriosis. No problems with the anaesthetic.",
    "current_medications": "Levothyroxine 50 micrograms, folic acid and vitamin D",
    "has_allergies": True,
    "allergy_details": "Penicillin gives me a rash.",
    "height_cm": 163,
    "weight_kg": 58.5,
    "alcohol_frequency": "Monthly or less",
    "counselling_interest": True,
}


def add_submission(
    transaction: Transaction,
    patient_id: UUID,
    values: Mapping[str, AnswerValue],
    age: timedelta,
    is_reviewed: bool = True,
) -> None:
    submitted_at = transaction.now - age
    answers = {
        question_id: StoredAnswer(value=value, updated_at=submitted_at)
        for question_id, value in values.items()
    }
    transaction.db.add(
        IntakeResponse(
            patient_id=patient_id,
            form_version=1,
            answers=answers,
            status=IntakeStatus.SUBMITTED,
            updated_at=submitted_at,
            submitted_at=submitted_at,
            reviewed_at=submitted_at + timedelta(days=1) if is_reviewed else None,
        )
    )


async def seed_intake(transaction: Transaction, clinic: SampleClinic) -> None:
    add_submission(transaction, clinic.patient_id, MAIN_PATIENT_ANSWERS, timedelta(days=280))
    transaction.db.add(
        PriorTreatment(
            patient_id=clinic.patient_id,
            type=CycleType.IUI,
            year=transaction.now.year - 3,
            clinic_country="IN",
            outcome="Two rounds, with no pregnancy.",
        )
    )

    for login, patient_id in clinic.other_patient_ids.items():
        values = TESTICULAR_ANSWERS if login == "tom" else OVARIAN_ANSWERS
        is_recent = login == "erin"
        age = timedelta(days=1 if is_recent else 60)
        add_submission(transaction, patient_id, values, age, is_reviewed=not is_recent)

    transaction.db.add(
        IntakeEditRequest(
            patient_id=clinic.other_patient_ids["ritika"],
            reason="I have started a new medicine and would like to add it.",
            status=EditRequestStatus.OPEN,
            created_at=transaction.now - timedelta(hours=5),
        )
    )
