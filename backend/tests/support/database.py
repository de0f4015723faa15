"""Reads and writes rows directly, without row-level security."""

from sqlalchemy import select, text, update

from app.db.transaction import begin_system_transaction
from app.features.accounts.models import PatientProfile
from app.features.audit.models import AuditEntry
from dev.processes import wait_until

SELECT_BLOCKED_SESSION = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


async def wait_for_blocked_session(transaction):
    """Return once another database session waits for a lock that `transaction` holds."""
    await wait_until(lambda: transaction.db.scalar(SELECT_BLOCKED_SESSION))


async def execute_statements(context, *statements):
    async with begin_system_transaction(context) as transaction:
        for statement in statements:
            await transaction.db.execute(text(statement))


async def list_rows(context, model, **filters):
    async with begin_system_transaction(context) as transaction:
        return list(await transaction.db.scalars(select(model).filter_by(**filters)))


async def add_rows(context, *rows):
    async with begin_system_transaction(context) as transaction:
        for row in rows:
            transaction.db.add(row)
            await transaction.db.flush()


async def update_profile(context, patient_id, **values):
    async with begin_system_transaction(context) as transaction:
        await transaction.db.execute(
            update(PatientProfile).filter_by(patient_id=patient_id).values(**values)
        )


async def list_audit_entries(context, patient_id, **filters):
    entries = await list_rows(context, AuditEntry, patient_id=patient_id, **filters)
    return sorted(entries, key=lambda entry: entry.id)
