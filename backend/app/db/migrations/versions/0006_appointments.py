"""Create the tables for appointments."""

import sqlalchemy as sa
from alembic import op

from app.db.migrations.policies import enable_patient_policy

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["doctor_id"], ["user_account.id"], name=op.f("fk_slot_doctor_id")),
        sa.ForeignKeyConstraint(
            ["holder_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_slot_holder_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slot")),
        sa.UniqueConstraint("holder_id", name=op.f("uq_slot_holder_id")),
    )
    op.create_index(op.f("ix_slot_doctor_id_start"), "slot", ["doctor_id", "start"], unique=False)
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    # Ranges are half-open, so adjacent slots do not conflict.
    op.execute("""
        ALTER TABLE slot ADD CONSTRAINT ex_slot_overlap
        EXCLUDE USING gist (doctor_id WITH =, tstzrange(start, "end") WITH &&)
    """)
    op.create_table(
        "appointment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("notes", sa.LargeBinary(), nullable=False),
        sa.Column("video_url", sa.LargeBinary(), nullable=True),
        sa.Column("cancelled_by", sa.String(32), nullable=True),
        sa.Column("cancellation_reason", sa.LargeBinary(), nullable=True),
        sa.Column("reminded_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["user_account.id"], name=op.f("fk_appointment_doctor_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_appointment_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["slot_id"], ["slot.id"], name=op.f("fk_appointment_slot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointment")),
        sa.UniqueConstraint("slot_id", name=op.f("uq_appointment_slot_id")),
    )
    op.create_index(
        op.f("ix_appointment_patient_id_start"),
        "appointment",
        ["patient_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointment_patient_id"),
        "appointment",
        ["patient_id"],
        postgresql_where=sa.text("status IN ('requested', 'confirmed')"),
    )
    op.create_index(op.f("ix_appointment_status_start"), "appointment", ["status", "start"])
    enable_patient_policy("appointment")
