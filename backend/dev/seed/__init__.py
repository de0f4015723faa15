"""A believable clinic, dated relative to today."""

from sqlalchemy import select

from app.core.context import AppContext
from app.db.transaction import begin_system_transaction
from app.features.accounts.models import UserAccount
from dev.seed.appointments import seed_appointments
from dev.seed.billing import seed_billing
from dev.seed.intake import seed_intake
from dev.seed.messages import seed_messages
from dev.seed.people import seed_people
from dev.seed.records import seed_records
from dev.seed.updates import seed_updates

FEATURE_SEEDS = [
    seed_intake,
    seed_records,
    seed_appointments,
    seed_billing,
    seed_messages,
    seed_updates,
]


async def seed_database(context: AppContext) -> None:
    """Add the sample clinic, unless the database already has an account."""
    async with begin_system_transaction(context) as transaction:
        if await transaction.db.scalar(select(UserAccount.id).limit(1)):
            return
        clinic = await seed_people(transaction)
        for seed_feature in FEATURE_SEEDS:
            await seed_feature(transaction, clinic)
