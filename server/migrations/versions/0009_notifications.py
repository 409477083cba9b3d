"""Create the tables of notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

KINDS = (
    "taskAssigned",
    "taskCompleted",
    "mentioned",
    "commented",
    "projectMemberAdded",
    "projectManagerAssigned",
    "approvalRequired",
    "approvalReminder",
    "approvalReassigned",
    "requestStepApproved",
    "requestApproved",
    "requestRejected",
    "requestWithdrawn",
    "requestCopied",
    "dailyReminder",
)
CATEGORIES = (
    "assignments",
    "mentions",
    "approvals",
    "comments",
    "completions",
    "projects",
    "reminders",
)
TARGET_TYPES = ("task", "project", "request")
ENUM_OPTIONS = {"native_enum": False, "create_constraint": True, "length": 32}


def upgrade() -> None:
    create_notifications_table()
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column(
            "category",
            sa.Enum(*CATEGORIES, name="notification_category", **ENUM_OPTIONS),
            primary_key=True,
        ),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("is_alert_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "daily_reminder_runs",
        sa.Column("company_id", sa.Uuid(), primary_key=True),
        sa.Column("local_date", sa.Date(), primary_key=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "live_connections",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_notifications_table() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum(*KINDS, name="notification_kind", **ENUM_OPTIONS), nullable=False
        ),
        sa.Column("actor_id", sa.Uuid()),
        sa.Column("target_type", sa.Enum(*TARGET_TYPES, name="target_type", **ENUM_OPTIONS)),
        sa.Column("target_id", sa.Uuid()),
        sa.Column("target_title", sa.Text()),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("overdue_count", sa.Integer(), nullable=False),
        sa.Column("excerpt", sa.Text()),
        sa.Column("should_alert", sa.Boolean(), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index("ix_notifications_user_id_created_at", "user_id", "created_at"),
        sa.Index("ix_notifications_unread", "user_id", postgresql_where=sa.text("read_at IS NULL")),
        sa.Index(
            "ix_notifications_email_pending",
            "created_at",
            postgresql_where=sa.text("is_email_pending"),
        ),
    )


def downgrade() -> None:
    op.drop_table("live_connections")
    op.drop_table("daily_reminder_runs")
    op.drop_table("notification_settings")
    op.drop_table("notifications")
