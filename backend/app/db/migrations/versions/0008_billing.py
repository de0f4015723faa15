"""Create the tables for billing."""

import sqlalchemy as sa
from alembic import op

from app.db.migrations.policies import enable_patient_policy

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "invoice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("items", sa.LargeBinary(), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("total_minor", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("payment_intent_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.LargeBinary(), nullable=True),
        sa.Column("exception_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_invoice_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice")),
        sa.UniqueConstraint("number", name=op.f("uq_invoice_number")),
    )
    op.create_index(op.f("ix_invoice_patient_id_status"), "invoice", ["patient_id", "status"])
    op.create_index(
        op.f("ix_invoice_patient_id"),
        "invoice",
        ["patient_id"],
        postgresql_where=sa.text("exception_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_invoice_patient_id_created_at"),
        "invoice",
        ["patient_id", "created_at"],
        unique=False,
    )
    enable_patient_policy("invoice")

    op.create_table(
        "payment_intent",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("state_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.LargeBinary(), nullable=True),
        sa.Column("charge", sa.LargeBinary(), nullable=True),
        sa.Column("exception_kind", sa.String(32), nullable=True),
        sa.Column("exception_resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_payment_intent_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["invoice.id"],
            name=op.f("fk_payment_intent_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_intent")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_payment_intent_payment_id")),
        sa.UniqueConstraint(
            "invoice_id", "attempt_number", name=op.f("uq_payment_intent_invoice_id_attempt_number")
        ),
    )
    op.create_index(op.f("ix_payment_intent_patient_id"), "payment_intent", ["patient_id"])
    op.create_index(op.f("ix_payment_intent_next_check_at"), "payment_intent", ["next_check_at"])
    # At most one intent per invoice can still charge a card.
    op.create_index(
        op.f("ix_payment_intent_invoice_id"),
        "payment_intent",
        ["invoice_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('open', 'authenticating', 'confirming')"),
    )
    enable_patient_policy("payment_intent")

    op.create_table(
        "invoice_counter",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_counter")),
    )
