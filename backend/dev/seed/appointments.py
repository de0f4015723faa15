from app.db.transaction import Transaction
from dev.seed.people import SampleClinic


async def seed_appointments(transaction: Transaction, clinic: SampleClinic) -> None:
    pass
