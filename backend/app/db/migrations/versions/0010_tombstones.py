"""Create the table of deleted records' idempotency keys."""

import sqlalchemy as sa
from alembic import op

from app.db.migrations.policies import enable_patient_policy

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "tombstone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_tombstone_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstone")),
        sa.UniqueConstraint(
            "patient_id",
            "table_name",
            "client_id",
            name=op.f("uq_tombstone_patient_id_table_name_client_id"),
        ),
    )
    enable_patient_policy("tombstone")
