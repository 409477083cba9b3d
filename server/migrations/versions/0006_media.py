"""Create the tables of media."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("long_edge", sa.Integer(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("attendance_record_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(task_id, request_id, attendance_record_id, expires_at) <= 1",
            name=op.f("ck_media_one_record_or_expiry"),
        ),
        sa.ForeignKeyConstraint(
            ["attendance_record_id"], ["attendance_records.id"], ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["request_id"], ["approval_requests.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index(
        op.f("ix_media_attendance_record_id"),
        "media",
        ["attendance_record_id"],
        postgresql_where=sa.text("attendance_record_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_media_request_id"),
        "media",
        ["request_id"],
        postgresql_where=sa.text("request_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_media_task_id"),
        "media",
        ["task_id"],
        postgresql_where=sa.text("task_id IS NOT NULL"),
    )
    op.create_index(
        "ix_media_unattached",
        "media",
        ["expires_at"],
        postgresql_where=sa.text(
            "task_id IS NULL AND request_id IS NULL AND attendance_record_id IS NULL"
        ),
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"])


def downgrade() -> None:
    op.drop_table("media")
