"""Index the searched values and the read receipts of requests by user."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

COPY_SEARCH_VALUES = """
UPDATE request_participants
SET submitter_id = requests.submitter_id,
    short_search_text = CASE WHEN char_length(search_text) <= 300 THEN search_text END
FROM approval_requests AS requests
WHERE requests.id = request_id
"""

# The sort key and the condition of each index.
SEGMENT_INDEXES = {
    "ix_request_participants_cc": ("submitted_at DESC", "cc_position IS NOT NULL"),
    "ix_request_participants_done": ("done_at DESC", "done_at IS NOT NULL"),
}


def upgrade() -> None:
    drop_segment_indexes()
    op.add_column("request_participants", sa.Column("submitter_id", sa.Uuid()))
    op.add_column("request_participants", sa.Column("short_search_text", sa.Text()))
    op.execute(COPY_SEARCH_VALUES)
    op.alter_column("request_participants", "submitter_id", nullable=False)
    create_segment_indexes(included_columns=["submitter_id", "short_search_text"])

    replace_receipt_primary_key(["user_id", "request_id"])
    op.create_index(op.f("ix_read_receipts_request_id"), "read_receipts", ["request_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_read_receipts_request_id"))
    replace_receipt_primary_key(["request_id", "user_id"])

    drop_segment_indexes()
    op.drop_column("request_participants", "short_search_text")
    op.drop_column("request_participants", "submitter_id")
    create_segment_indexes(included_columns=[])


def create_segment_indexes(included_columns: list[str]) -> None:
    for name, (sort_key, condition) in SEGMENT_INDEXES.items():
        op.create_index(
            name,
            "request_participants",
            ["user_id", sa.literal_column(sort_key), "request_id"],
            postgresql_include=included_columns,
            postgresql_where=sa.text(condition),
        )


def drop_segment_indexes() -> None:
    for name in SEGMENT_INDEXES:
        op.drop_index(name)


def replace_receipt_primary_key(columns: list[str]) -> None:
    op.drop_constraint(op.f("pk_read_receipts"), "read_receipts")
    op.create_primary_key(op.f("pk_read_receipts"), "read_receipts", columns)
