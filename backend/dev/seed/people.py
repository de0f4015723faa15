"""The sample clinic's staff and patients."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from app.core.actor import Role
from app.db.transaction import Transaction
from app.features.accounts.models import PatientProfile, PatientStatus, UserAccount
from app.features.registration.schemas import PatientDetails
from app.features.registration.service import add_staff_member, create_patient

OTHER_PATIENTS = [
    ("sophie", "Sophie Whitlock", date(1991, 3, 22), "GB", "Europe/London"),
    ("joanna", "Joanna Adeyemi", date(1988, 11, 2), "GB", "Europe/London"),
    ("ritika", "Ritika Kapoor", date(1993, 6, 17), "IN", "Asia/Kolkata"),
    ("tom", "Tom Bennett", date(1986, 1, 30), "GB", "Europe/London"),
    ("mei", "Mei Lin", date(1989, 9, 8), "SG", "Asia/Singapore"),
    ("erin", "Erin O’Neill", date(1992, 12, 14), "IE", "Europe/Dublin"),
]


@dataclass(frozen=True)
class SampleClinic:
    doctor: UserAccount
    coordinator: UserAccount
    other_doctor: UserAccount
    patient_id: UUID
    """Lives in India and is mid-treatment."""
    new_patient_id: UUID
    """Has only registered."""
    other_patient_ids: dict[str, UUID]
    """More patients of the same care team, by the first field of OTHER_PATIENTS."""


async def seed_people(transaction: Transaction) -> SampleClinic:
    doctor = await add_staff_member(
        transaction, Role.DOCTOR, "doctor@anara.example", "Dr Helen Marsh", True
    )
    coordinator = await add_staff_member(
        transaction, Role.COORDINATOR, "coordinator@anara.example", "Amara Okafor", True
    )
    other_doctor = await add_staff_member(
        transaction, Role.DOCTOR, "other-doctor@anara.example", "Dr Daniel Reyes", False
    )

    async def add_patient(
        login: str,
        full_name: str,
        date_of_birth: date,
        country: str,
        time_zone: str,
        status: PatientStatus = PatientStatus.ACTIVE,
    ) -> UUID:
        details = PatientDetails(
            full_name=full_name, date_of_birth=date_of_birth, country=country, time_zone=time_zone
        )
        account = await create_patient(
            transaction, f"{login}@anara.example", details, doctor.id, coordinator.id
        )
        (await transaction.db.get_one(PatientProfile, account.id)).status = status
        return account.id

    return SampleClinic(
        doctor,
        coordinator,
        other_doctor,
        await add_patient("patient", "Priya Nair", date(1990, 4, 12), "IN", "Asia/Kolkata"),
        await add_patient(
            "new-patient",
            "Alex Morgan",
            date(1994, 8, 5),
            "GB",
            "Europe/London",
            PatientStatus.REGISTERING,
        ),
        {patient[0]: await add_patient(*patient) for patient in OTHER_PATIENTS},
    )
