"""Create the tables of attendance."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

ENUM_OPTIONS = {"native_enum": False, "create_constraint": True, "length": 32}


def upgrade() -> None:
    op.create_table(
        "attendance_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("work_start", sa.Time(), nullable=False),
        sa.Column("work_end", sa.Time(), nullable=False),
        sa.Column("workdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "work_start <> work_end", name=op.f("ck_attendance_rules_work_hours_differ")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_attendance_rules_company_id_sequence_number"),
        "attendance_rules",
        ["company_id", "sequence_number"],
    )
    op.create_table(
        "calendar_overrides",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_workday", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("company_id", "date"),
    )
    op.create_table(
        "attendance_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.Enum("in", "out", name="record_kind", **ENUM_OPTIONS), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.Double(), nullable=False),
        sa.Column("outside", sa.Boolean(), nullable=False),
        sa.Column("is_location_mocked", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("normal", "late", "early", "outside", name="record_status", **ENUM_OPTIONS),
            nullable=False,
        ),
        sa.Column("late_minutes", sa.Integer(), nullable=False),
        sa.Column("early_minutes", sa.Integer(), nullable=False),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "NOT outside OR remark IS NOT NULL",
            name=op.f("ck_attendance_records_outside_has_remark"),
        ),
        sa.CheckConstraint(
            "at <= received_at", name=op.f("ck_attendance_records_at_is_not_after_received_at")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "date", "kind"),
    )
    op.create_index(
        op.f("ix_attendance_records_company_id_date"), "attendance_records", ["company_id", "date"]
    )
    op.create_table(
        "inactive_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_inactive_periods_company_id_end_date"),
        "inactive_periods",
        ["company_id", "end_date"],
    )
    op.create_index(op.f("ix_inactive_periods_user_id"), "inactive_periods", ["user_id"])


def downgrade() -> None:
    op.drop_table("inactive_periods")
    op.drop_table("attendance_records")
    op.drop_table("calendar_overrides")
    op.drop_table("attendance_rules")
