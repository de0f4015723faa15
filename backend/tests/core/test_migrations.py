from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from app.db.base import PatientRecord
from app.db.engine import create_owner_engine
from app.db.transaction import begin_system_transaction
from app.features.tables import metadata


async def test_migrations_match_the_models(database_url):
    async with create_owner_engine(database_url).connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), metadata
            )
        )

    assert differences == []


async def test_every_patient_table_has_the_care_team_policy(context):
    async with begin_system_transaction(context) as transaction:
        protected_tables = await transaction.db.scalars(
            text("""
                SELECT tablename FROM pg_policies JOIN pg_tables USING (schemaname, tablename)
                WHERE policyname = 'care_team_access' AND rowsecurity
            """)
        )

    patient_tables = {model.__tablename__ for model in PatientRecord.__subclasses__()}
    assert set(protected_tables) >= patient_tables | {"patient_profile"}
