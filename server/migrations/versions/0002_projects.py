"""Create the tables of projects."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

ENUM_OPTIONS = {"native_enum": False, "create_constraint": True, "length": 32}


def upgrade() -> None:
    status_type = sa.Enum("active", "archived", name="project_status", **ENUM_OPTIONS)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(collation="zh-x-icu"), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("manager_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("status", status_type, nullable=False),
        sa.Column("due_date", sa.Date()),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column(
            "last_activity_at",
            sa.DateTime(timezone=True),
            server_default=sa.func.now(),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["manager_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"]),
    )
    op.create_index(
        "ix_projects_company_id_status_last_activity_at",
        "projects",
        ["company_id", "status", sa.text("last_activity_at DESC"), "id"],
    )
    op.create_index(None, "projects", ["company_id", "status", "due_date", "id"])
    op.create_index(
        "ix_projects_company_id_status_name",
        "projects",
        ["company_id", "status", sa.text("lower(name)")],
    )
    op.create_index(
        "ix_projects_name_short_ngrams",
        "projects",
        [sa.text("extract_short_ngrams(name)")],
        postgresql_using="gin",
    )
    op.create_table(
        "project_members",
        sa.Column("project_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), primary_key=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["project_id"], ["projects.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
    )
    op.create_index(None, "project_members", ["user_id", "project_id"])
    op.create_foreign_key(
        "fk_projects_manager_is_member",
        "projects",
        "project_members",
        ["id", "manager_id"],
        ["project_id", "user_id"],
        deferrable=True,
        initially="DEFERRED",
    )


def downgrade() -> None:
    op.drop_constraint("fk_projects_manager_is_member", "projects")
    op.drop_table("project_members")
    op.drop_table("projects")
