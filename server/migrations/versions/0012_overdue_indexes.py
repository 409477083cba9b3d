"""Find the overdue tasks that a user has created or assigned without reading the others."""

from alembic import op

revision = "0012"
down_revision = "0011"

USER_COLUMN_NAMES = ("creator_id", "assigner_id")


def upgrade() -> None:
    for name in USER_COLUMN_NAMES:
        op.drop_index(op.f(f"ix_tasks_{name}"))
        op.create_index(
            op.f(f"ix_tasks_{name}_status_due_date"), "tasks", [name, "status", "due_date"]
        )


def downgrade() -> None:
    for name in USER_COLUMN_NAMES:
        op.drop_index(op.f(f"ix_tasks_{name}_status_due_date"))
        op.create_index(op.f(f"ix_tasks_{name}"), "tasks", [name])
