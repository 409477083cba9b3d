"""Find a user's overdue tasks and unread notifications without reading that user's other rows."""

import sqlalchemy as sa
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
    replace_unread_index(["user_id", "created_at"])


def downgrade() -> None:
    replace_unread_index(["user_id"])
    for name in USER_COLUMN_NAMES:
        op.drop_index(op.f(f"ix_tasks_{name}_status_due_date"))
        op.create_index(op.f(f"ix_tasks_{name}"), "tasks", [name])


def replace_unread_index(columns: list[str]) -> None:
    op.drop_index("ix_notifications_unread")
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        columns,
        postgresql_where=sa.text("read_at IS NULL"),
    )
