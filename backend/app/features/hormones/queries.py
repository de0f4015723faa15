"""Reads hormone results as responses. The caller authorizes."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from app.db.transaction import Transaction
from app.features.accounts.models import UserAccount
from app.features.documents.models import Document
from app.features.hormones.models import HormoneResult, Marker
from app.features.hormones.schemas import DisplayValue, HormoneResultResponse
from app.features.hormones.units import UNIT_FACTORS, convert_value, format_value

SELECT_RESULTS = (
    select(HormoneResult, UserAccount.staff_name, Document.title)
    .outerjoin_from(HormoneResult, UserAccount, UserAccount.id == HormoneResult.verified_by)
    .outerjoin_from(HormoneResult, Document, Document.id == HormoneResult.document_id)
)
SELECT_PATIENT_RESULTS = SELECT_RESULTS.where(HormoneResult.patient_id == bindparam("patient_id"))
SELECT_RESULT = SELECT_RESULTS.where(HormoneResult.id == bindparam("result_id"))


def create_result_response(
    result: HormoneResult, verifier_name: str | None, document_title: str | None
) -> HormoneResultResponse:
    measurement = result.measurement
    return HormoneResultResponse(
        id=result.id,
        patient_id=result.patient_id,
        marker=measurement.marker,
        comparator=measurement.comparator,
        value=float(measurement.value),
        unit=measurement.unit,
        text=format_value(measurement),
        display_values=[
            DisplayValue(
                unit=unit,
                value=float(convert_value(measurement, unit)),
                text=format_value(measurement, unit),
            )
            for unit in UNIT_FACTORS[measurement.marker]
        ],
        taken_on=measurement.taken_on,
        source=result.source,
        verified_by=result.verified_by,
        verified_by_name=verifier_name,
        document_id=result.document_id,
        document_title=document_title,
        version=result.version,
        created_at=result.created_at,
        removed_at=result.removed_at,
        removal_reason=result.removal_reason,
    )


async def fetch_result(transaction: Transaction, result_id: UUID) -> HormoneResultResponse:
    rows = await transaction.db.execute(SELECT_RESULT, {"result_id": result_id})
    return create_result_response(*rows.one())


async def fetch_results(transaction: Transaction, patient_id: UUID) -> list[HormoneResultResponse]:
    """Return every result, removed ones included, latest first. SQL cannot sort ciphertext."""
    rows = await transaction.db.execute(SELECT_PATIENT_RESULTS, {"patient_id": patient_id})
    results = [create_result_response(*row) for row in rows]
    return sorted(results, key=lambda item: (item.taken_on, item.created_at, item.id), reverse=True)


def select_latest_results(results: Iterable[HormoneResultResponse]) -> list[HormoneResultResponse]:
    """Return each marker's latest result, in marker order, from the output of `fetch_results`."""
    latest: dict[Marker, HormoneResultResponse] = {}
    for result in results:
        if result.removed_at is None:
            latest.setdefault(result.marker, result)
    return [latest[marker] for marker in Marker if marker in latest]
