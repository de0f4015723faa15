"""Sample documents, hormone results and cycles."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from app.db.transaction import Transaction
from app.features.cycles.models import Cycle, CycleContent, CycleStatus, CycleType
from app.features.documents.file_types import (
    HEADER_SIZE_BYTES,
    detect_mime_type,
    normalize_file_name,
)
from app.features.documents.models import Document, DocumentCategory, DocumentStatus
from app.features.documents.storage import generate_storage_key
from app.features.hormones.models import HormoneResult, Marker, Measurement, ResultSource, Unit
from dev.seed.people import SampleClinic
from dev.seed.sample_files import Rows, draw_page, draw_scan, encode_jpeg, encode_pdf

LAB, REPORT, SCAN = DocumentCategory.LAB, DocumentCategory.REPORT, DocumentCategory.SCAN
PDF_PASSWORD = "anara"
UNITS: dict[Marker, Unit] = {Marker.AMH: "pmol/L", Marker.FSH: "IU/L", Marker.AFC: "count"}
PLAN_PAGES: dict[str, Rows] = {
    "Treatment plan": [("Treatment", "ICSI"), ("Doctor", "Dr Helen Marsh")],
    "Your visits": [("Day 1", "Baseline scan"), ("Days 7 and 10", "Monitoring scans")],
    "Travel": [("Stay in London", "About three weeks"), ("Coordinator", "Amara Okafor")],
}


@dataclass(frozen=True)
class RecordWriter:
    """Adds one patient's records. Ages are in days before today."""

    transaction: Transaction
    patient_id: UUID
    doctor_id: UUID

    def get_date(self, age_days: int) -> date:
        return self.transaction.now.date() - timedelta(days=age_days)

    def create_report(self, issuer: str, age_days: int, rows: Rows) -> bytes:
        subtitle = f"Collected {self.get_date(age_days):%d %B %Y}"
        return encode_pdf([draw_page(issuer, "Hormone profile", subtitle, rows)])

    async def add_document(
        self,
        title: str,
        category: DocumentCategory,
        content: bytes,
        age_days: int,
        *,
        is_from_clinic: bool = False,
        is_new: bool = False,
    ) -> UUID:
        created_at = self.transaction.now - timedelta(days=age_days, hours=5)
        mime_type = detect_mime_type(content[:HEADER_SIZE_BYTES]) or ""
        document = Document(
            patient_id=self.patient_id,
            uploader_id=self.doctor_id if is_from_clinic else self.patient_id,
            client_id=str(uuid4()),
            category=category,
            title=title,
            file_name=normalize_file_name(title, mime_type),
            mime_type=mime_type,
            size_bytes=len(content),
            storage_key=generate_storage_key(self.patient_id),
            status=DocumentStatus.STORED,
            created_at=created_at,
            reviewed_at=None if is_new else created_at,
        )
        self.transaction.context.file_store.write_file(document.storage_key, content)
        self.transaction.db.add(document)
        await self.transaction.db.flush()
        return document.id

    def add_result(
        self,
        marker: Marker,
        value: str,
        age_days: int,
        *,
        report_id: UUID | None = None,
        is_verified: bool = True,
    ) -> None:
        """A result with a `report_id` comes from an outside lab."""
        created_at = self.transaction.now - timedelta(days=age_days if is_verified else 0, hours=5)
        self.transaction.db.add(
            HormoneResult(
                patient_id=self.patient_id,
                measurement=Measurement(
                    marker=marker,
                    comparator=None,
                    value=Decimal(value),
                    unit=UNITS[marker],
                    taken_on=self.get_date(age_days),
                ),
                source=ResultSource.PATIENT if report_id else ResultSource.CLINIC,
                verified_by=self.doctor_id if is_verified else None,
                document_id=report_id,
                created_at=created_at,
                updated_at=created_at,
            )
        )

    def add_cycle(
        self, cycle_type: CycleType, start_age_days: int, end_age_days: int | None, notes: str
    ) -> None:
        open_status = CycleStatus.PLANNED if start_age_days < 0 else CycleStatus.IN_PROGRESS
        content = CycleContent(
            type=cycle_type,
            start_date=self.get_date(start_age_days),
            end_date=None if end_age_days is None else self.get_date(end_age_days),
            status=open_status if end_age_days is None else CycleStatus.COMPLETED,
            notes=notes,
        )
        now = self.transaction.now
        self.transaction.db.add(
            Cycle(patient_id=self.patient_id, content=content, created_at=now, updated_at=now)
        )


async def seed_main_patient(writer: RecordWriter) -> None:
    lab, clinic = "Seaview Diagnostics, Mumbai", "Anara Fertility Clinic"
    first_report = writer.create_report(lab, 368, [("AMH", "15.0 pmol/L"), ("FSH", "6.9 IU/L")])
    last_report = writer.create_report(lab, 191, [("AMH", "15.7 pmol/L"), ("LH", "5.1 IU/L")])
    plan = encode_pdf(
        [draw_page(clinic, name, "Priya Nair", PLAN_PAGES[name]) for name in PLAN_PAGES]
    )
    thyroid_page = draw_page(lab, "Thyroid profile", "Priya Nair", [("TSH", "1.9 mIU/L")])
    scan = encode_jpeg(draw_scan("Priya Nair  Right ovary  Sample data"))

    first_report_id = await writer.add_document("Hormone profile", LAB, first_report, 260)
    await writer.add_document("Thyroid profile", LAB, encode_pdf([thyroid_page], PDF_PASSWORD), 40)
    await writer.add_document("Treatment plan", REPORT, plan, 20, is_from_clinic=True)
    await writer.add_document("Baseline scan", SCAN, scan, 6, is_from_clinic=True)
    last_report_id = await writer.add_document("AMH from Mumbai", LAB, last_report, 0, is_new=True)

    writer.add_result(Marker.AMH, "17.8", 550)
    writer.add_result(Marker.AMH, "15.0", 368, report_id=first_report_id)
    writer.add_result(Marker.AMH, "15.7", 191, report_id=last_report_id, is_verified=False)
    writer.add_result(Marker.AMH, "12.9", 2)
    writer.add_result(Marker.FSH, "6.9", 368, report_id=first_report_id)
    writer.add_result(Marker.FSH, "7.1", 244)
    writer.add_result(Marker.FSH, "7.4", 6)
    writer.add_result(Marker.AFC, "13", 244)
    writer.add_result(Marker.AFC, "11", 6)

    writer.add_cycle(CycleType.IVF, 244, 221, "9 eggs collected, 2 embryos frozen.")
    writer.add_cycle(CycleType.FET, 130, 96, "Follow-up consultation held two weeks later.")
    writer.add_cycle(
        CycleType.ICSI, 6, None, "Monitoring scans this week. We will plan egg collection together."
    )


async def seed_records(transaction: Transaction, clinic: SampleClinic) -> None:
    await seed_main_patient(RecordWriter(transaction, clinic.patient_id, clinic.doctor.id))

    sophie = RecordWriter(transaction, clinic.other_patient_ids["sophie"], clinic.doctor.id)
    report = sophie.create_report("Northgate Pathology", 30, [("FSH", "8.2 IU/L")])
    report_id = await sophie.add_document("Earlier blood test", LAB, report, 1, is_new=True)
    sophie.add_result(Marker.FSH, "8.2", 30, report_id=report_id, is_verified=False)

    ritika = RecordWriter(transaction, clinic.other_patient_ids["ritika"], clinic.doctor.id)
    ritika.add_result(Marker.AMH, "21.4", 45)
    ritika.add_cycle(CycleType.EGG_FREEZING, -12, None, "Starts after you arrive in London.")
