from app.db.transaction import Transaction
from dev.seed.people import SampleClinic


async def seed_updates(transaction: Transaction, clinic: SampleClinic) -> None:
    pass
