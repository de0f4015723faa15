"""Create the tables for records."""

import sqlalchemy as sa
from alembic import op

from app.db.migrations.policies import enable_patient_policy

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("file_name", sa.LargeBinary(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_document_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["user_account.id"],
            name=op.f("fk_document_uploader_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document")),
        sa.UniqueConstraint(
            "uploader_id", "client_id", name=op.f("uq_document_uploader_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_document_patient_id_created_at"),
        "document",
        ["patient_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "file_deletion",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_file_deletion")),
    )
    op.create_table(
        "hormone_result",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("measurement", sa.LargeBinary(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("verified_by", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removal_reason", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["document.id"],
            name=op.f("fk_hormone_result_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_hormone_result_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["verified_by"], ["user_account.id"], name=op.f("fk_hormone_result_verified_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hormone_result")),
    )
    op.create_index(
        op.f("ix_hormone_result_document_id"), "hormone_result", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_hormone_result_patient_id"), "hormone_result", ["patient_id"], unique=False
    )
    op.create_table(
        "cycle",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_cycle_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cycle")),
    )
    # Tasks reads these two.
    op.create_index(
        op.f("ix_document_patient_id"),
        "document",
        ["patient_id"],
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_hormone_result_patient_id_created_at"),
        "hormone_result",
        ["patient_id", "created_at"],
        postgresql_where=sa.text("verified_by IS NULL"),
    )
    op.create_index(op.f("ix_cycle_patient_id"), "cycle", ["patient_id"], unique=False)
    enable_patient_policy("document")
    enable_patient_policy("hormone_result")
    enable_patient_policy("cycle")
