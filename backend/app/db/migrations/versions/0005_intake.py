"""Create the tables for intake, with the first form."""

import json
from importlib.resources import files

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from app.db.migrations.policies import enable_patient_policy

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    form_table = op.create_table(
        "intake_form",
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("sections", postgresql.JSONB(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_intake_form")),
    )
    op.create_table(
        "intake_response",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("form_version", sa.Integer(), nullable=False),
        sa.Column("answers", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["form_version"], ["intake_form.version"], name=op.f("fk_intake_response_form_version")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_intake_response_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intake_response")),
        sa.UniqueConstraint("patient_id", name=op.f("uq_intake_response_patient_id")),
    )
    op.create_table(
        "prior_treatment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.LargeBinary(), nullable=False),
        sa.Column("year", sa.LargeBinary(), nullable=False),
        sa.Column("clinic_country", sa.LargeBinary(), nullable=False),
        sa.Column("outcome", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_prior_treatment_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prior_treatment")),
    )
    op.create_index(
        op.f("ix_intake_response_patient_id_status"),
        "intake_response",
        ["patient_id", "status"],
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_prior_treatment_patient_id"), "prior_treatment", ["patient_id"], unique=False
    )
    op.create_table(
        "intake_edit_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("decline_reason", sa.LargeBinary(), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["user_account.id"], name=op.f("fk_intake_edit_request_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["patient_profile.patient_id"],
            name=op.f("fk_intake_edit_request_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intake_edit_request")),
    )
    op.create_index(
        op.f("ix_intake_edit_request_patient_id"),
        "intake_edit_request",
        ["patient_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_intake_edit_request_patient_id_created_at"),
        "intake_edit_request",
        ["patient_id", "created_at"],
        unique=False,
    )
    enable_patient_policy("intake_response")
    enable_patient_policy("prior_treatment")
    enable_patient_policy("intake_edit_request")

    first_form = json.loads(files("app.db.migrations").joinpath("intake_form_1.json").read_bytes())
    op.execute(
        form_table.insert().values(
            version=1, sections=first_form["sections"], published_at=sa.func.now()
        )
    )
