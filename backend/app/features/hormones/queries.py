"""Reads hormone results as responses. The caller authorizes."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from app.db.rows import Fields, fetch_rows
from app.db.transaction import Transaction
from app.features.accounts.models import UserAccount
from app.features.documents.models import Document
from app.features.hormones.models import HormoneResult, Marker
from app.features.hormones.schemas import HormoneResultResponse
from app.features.hormones.units import UNIT_FACTORS, convert_value

SELECT_RESULTS = (
    select(
        *HormoneResult.__table__.columns,
        UserAccount.staff_name.label("verified_by_name"),
        Document.title.label("document_title"),
    )
    .outerjoin_from(HormoneResult, UserAccount, UserAccount.id == HormoneResult.verified_by)
    .outerjoin_from(HormoneResult, Document, Document.id == HormoneResult.document_id)
)
SELECT_PATIENT_RESULTS = SELECT_RESULTS.where(HormoneResult.patient_id == bindparam("patient_id"))
SELECT_RESULT = SELECT_RESULTS.where(HormoneResult.id == bindparam("result_id"))


def create_result_response(row: Fields) -> HormoneResultResponse:
    measurement = row["measurement"]
    display_values = {}
    for unit in UNIT_FACTORS[measurement.marker]:
        value = convert_value(measurement, unit)
        text = f"{measurement.comparator or ''}{value:f}"
        display_values[unit] = {"unit": unit, "value": float(value), "text": text}
    entered_value = display_values[measurement.unit]
    return HormoneResultResponse.model_validate(
        {**row, **vars(measurement), **entered_value, "display_values": display_values.values()}
    )


async def fetch_result(transaction: Transaction, result_id: UUID) -> HormoneResultResponse:
    await transaction.db.flush()
    [row] = await fetch_rows(transaction, SELECT_RESULT, {"result_id": result_id})
    return create_result_response(row)


async def fetch_results(transaction: Transaction, patient_id: UUID) -> list[HormoneResultResponse]:
    """Return every result, removed ones included, latest first. SQL cannot sort ciphertext."""
    rows = await fetch_rows(transaction, SELECT_PATIENT_RESULTS, {"patient_id": patient_id})
    results = map(create_result_response, rows)
    return sorted(results, key=lambda item: (item.taken_on, item.created_at, item.id), reverse=True)


def select_latest_results(results: Iterable[HormoneResultResponse]) -> list[HormoneResultResponse]:
    """Return each marker's latest result, in marker order, from the output of `fetch_results`."""
    latest: dict[Marker, HormoneResultResponse] = {}
    for result in results:
        if result.removed_at is None:
            latest.setdefault(result.marker, result)
    return [latest[marker] for marker in Marker if marker in latest]
