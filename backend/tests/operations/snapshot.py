from sqlalchemy import select

from app.db.transaction import begin_system_transaction
from app.features.tables import metadata


async def read_all_data(context):
    """Return every decrypted row and file, apart from the audit log, which commands extend."""
    async with begin_system_transaction(context) as transaction:
        rows_by_table = {
            table.name: (
                await transaction.db.execute(select(table).order_by(*table.primary_key))
            ).all()
            for table in metadata.sorted_tables
            if table.name != "audit_entry"
        }
    store = context.file_store
    return rows_by_table, {key: store.read_file(key) for key in store.list_keys()}
