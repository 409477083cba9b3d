"""Store each task's title in lower case, and search that instead of converting every row."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    drop_search_indexes()
    lower_title = sa.Computed("lower(title)", persisted=True)
    op.add_column("tasks", sa.Column("search_title", sa.Text(), lower_title, nullable=False))
    create_search_indexes("search_title", sequence_included_columns=["id", "search_title"])
    move_statistics_target(source_column_name="title", target_column_name="search_title")


def downgrade() -> None:
    drop_search_indexes()
    move_statistics_target(source_column_name="search_title", target_column_name="title")
    op.drop_column("tasks", "search_title")
    create_search_indexes("title", sequence_included_columns=[])


def create_search_indexes(column_name: str, sequence_included_columns: list[str]) -> None:
    op.create_index(
        op.f("ix_tasks_company_id_sequence_number"),
        "tasks",
        ["company_id", "sequence_number"],
        postgresql_include=sequence_included_columns,
    )
    op.create_index(
        "ix_tasks_project_listing",
        "tasks",
        ["project_id", sa.literal_column("completed_at DESC"), "due_date"],
        postgresql_include=[
            *("id", "company_id", "assignee_id", "creator_id", "sequence_number"),
            *("created_at", "status", "priority", column_name),
        ],
    )
    op.create_index(
        "ix_tasks_title_trigrams",
        "tasks",
        [column_name],
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


def drop_search_indexes() -> None:
    op.drop_index(op.f("ix_tasks_company_id_sequence_number"))
    op.drop_index("ix_tasks_project_listing")
    op.drop_index("ix_tasks_title_trigrams")


def move_statistics_target(source_column_name: str, target_column_name: str) -> None:
    op.execute(f"ALTER TABLE tasks ALTER COLUMN {source_column_name} SET STATISTICS -1")
    op.execute(f"ALTER TABLE tasks ALTER COLUMN {target_column_name} SET STATISTICS 1000")
    op.execute("ANALYZE tasks")
