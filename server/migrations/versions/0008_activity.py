"""Create the tables of activity."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

ENUM_OPTIONS = {"native_enum": False, "create_constraint": True, "length": 32}


def upgrade() -> None:
    kind_type = sa.Enum(
        "projectCreated",
        "projectDuplicated",
        "projectUpdated",
        "projectArchived",
        "projectUnarchived",
        "memberAdded",
        "memberRemoved",
        "taskCreated",
        "taskUpdated",
        "taskDeleted",
        "taskMovedOut",
        "checklistItemAdded",
        "checklistItemRenamed",
        "checklistItemChecked",
        "checklistItemUnchecked",
        "checklistItemRemoved",
        "attachmentAdded",
        "attachmentRemoved",
        name="activity_kind",
        **ENUM_OPTIONS,
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid()),
        sa.Column("task_id", sa.Uuid(), index=True),
        sa.Column("actor_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("kind", kind_type, nullable=False),
        sa.Column("field", sa.Text()),
        sa.Column("old_text", sa.Text()),
        sa.Column("old_record_id", sa.Uuid()),
        sa.Column("new_text", sa.Text()),
        sa.Column("new_record_id", sa.Uuid()),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("project_id IS NOT NULL OR task_id IS NOT NULL", name="has_parent"),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
    )
    op.create_index(None, "activities", ["project_id", "at", "sequence_number"])


def downgrade() -> None:
    op.drop_table("activities")
