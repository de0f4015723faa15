"""Publishes and reads form versions. A published version never changes."""

from sqlalchemy import select, text

from app.db.transaction import Transaction
from app.features.intake.definition import FormDefinition
from app.features.intake.models import IntakeForm

LOCK_FORM_TABLE = text("LOCK TABLE intake_form IN SHARE ROW EXCLUSIVE MODE")


async def load_form(transaction: Transaction, version: int | None = None) -> IntakeForm | None:
    """Return `version`, or the latest version when it is None."""
    statement = select(IntakeForm).order_by(IntakeForm.version.desc()).limit(1)
    if version is not None:
        statement = statement.where(IntakeForm.version == version)
    return await transaction.db.scalar(statement)


async def publish_form(transaction: Transaction, definition: FormDefinition) -> int:
    """Store `definition` as the next version and return its number. Drafts move to it on read."""
    await transaction.db.execute(LOCK_FORM_TABLE)
    latest_form = await load_form(transaction)
    version = latest_form.version + 1 if latest_form else 1
    document = definition.model_dump(mode="json", by_alias=True, exclude_defaults=True)
    transaction.db.add(
        IntakeForm(version=version, sections=document["sections"], published_at=transaction.now)
    )
    return version
