"""Create the tables for privacy."""

import sqlalchemy as sa
from alembic import op

from app.db.migrations.policies import enable_patient_policy

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "export_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("build_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_export_request_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_request")),
    )
    op.create_index(
        op.f("ix_export_request_patient_id_requested_at"),
        "export_request",
        ["patient_id", "requested_at"],
        unique=False,
    )
    op.create_index(op.f("ix_export_request_build_due_at"), "export_request", ["build_due_at"])
    enable_patient_policy("export_request")
    op.create_table(
        "unlogged_purge",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("patient_id", name=op.f("pk_unlogged_purge")),
    )
