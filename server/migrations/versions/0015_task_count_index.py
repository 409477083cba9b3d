"""Count a project's tasks in a smaller index."""

from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.drop_index(op.f("ix_tasks_project_id_status_due_date"))
    op.create_index(op.f("ix_tasks_project_id_status"), "tasks", ["project_id", "status"])


def downgrade() -> None:
    op.drop_index(op.f("ix_tasks_project_id_status"))
    op.create_index(
        op.f("ix_tasks_project_id_status_due_date"), "tasks", ["project_id", "status", "due_date"]
    )
