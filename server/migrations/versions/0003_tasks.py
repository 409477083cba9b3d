"""Create the tables of tasks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

ENUM_OPTIONS = {"native_enum": False, "create_constraint": True, "length": 32}


def upgrade() -> None:
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("assigner_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "priority",
            sa.Enum("low", "normal", "high", name="task_priority", **ENUM_OPTIONS),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("todo", "doing", "done", name="task_status", **ENUM_OPTIONS),
            nullable=False,
        ),
        sa.Column("checklist", postgresql.JSONB(), server_default="[]", nullable=False),
        sa.Column(
            "checklist_item_count",
            sa.Integer(),
            sa.Computed("jsonb_array_length(checklist)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "checklist_done_count",
            sa.Integer(),
            sa.Computed(
                "jsonb_array_length("
                "jsonb_path_query_array(checklist, '$[*] ? (@.is_done == true)'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assignee_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)",
            name=op.f("ck_tasks_completed_at_matches_status"),
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 100", name=op.f("ck_tasks_title_length")
        ),
        sa.CheckConstraint(
            "jsonb_array_length(checklist) <= 50", name=op.f("ck_tasks_checklist_length")
        ),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["assigner_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_status_due_date"), "tasks", ["assignee_id", "status", "due_date"]
    )
    op.create_index(op.f("ix_tasks_assigner_id"), "tasks", ["assigner_id"])
    op.create_index(
        op.f("ix_tasks_company_id_sequence_number"), "tasks", ["company_id", "sequence_number"]
    )
    op.create_index(op.f("ix_tasks_creator_id"), "tasks", ["creator_id"])
    op.create_index(
        "ix_tasks_default_order",
        "tasks",
        [
            "company_id",
            sa.literal_column("completed_at DESC"),
            "due_date",
            sa.text("array_position(ARRAY['high', 'normal', 'low'], priority)"),
            "sequence_number",
        ],
    )
    op.create_index(
        op.f("ix_tasks_project_id_status_due_date"), "tasks", ["project_id", "status", "due_date"]
    )
    for column_name in ("assignee_id", "creator_id"):
        op.create_index(
            f"ix_tasks_personal_{column_name}",
            "tasks",
            [column_name],
            postgresql_where=sa.text("project_id IS NULL"),
        )
    op.create_index(
        "ix_tasks_project_listing",
        "tasks",
        ["project_id", sa.literal_column("completed_at DESC"), "due_date"],
        postgresql_include=[
            *("id", "company_id", "assignee_id", "creator_id", "sequence_number"),
            *("created_at", "status", "priority", "title"),
        ],
    )
    op.create_index(
        "ix_tasks_title_short_ngrams",
        "tasks",
        [sa.literal_column("extract_short_ngrams(title)")],
        postgresql_using="gin",
    )
    op.create_index(
        "ix_tasks_title_trigrams",
        "tasks",
        ["title"],
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_table("tasks")
