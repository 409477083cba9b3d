"""Include the searched values of requests in the list indexes, and key read receipts by user."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

UPDATE_REQUESTS = """
UPDATE approval_requests SET (search_text, short_search_text) = (
    SELECT lower_text, CASE WHEN char_length(lower_text) <= 300 THEN lower_text END
    FROM lower(search_text COLLATE "und-x-icu") AS lower_text
)
"""

UPDATE_PARTICIPANTS = """
UPDATE request_participants
SET submitter_id = requests.submitter_id, short_search_text = requests.short_search_text
FROM approval_requests AS requests
WHERE requests.id = request_id
"""

# The table, the keys and the condition of each index.
LIST_INDEXES = {
    "ix_approval_requests_pending": (
        "approval_requests",
        ["company_id", "updated_at", "id"],
        "current_approver_id IS NOT NULL",
    ),
    "ix_request_participants_cc": (
        "request_participants",
        ["user_id", "submitted_at DESC", "request_id"],
        "cc_position IS NOT NULL",
    ),
    "ix_request_participants_done": (
        "request_participants",
        ["user_id", "done_at DESC", "request_id"],
        "done_at IS NOT NULL",
    ),
}


def upgrade() -> None:
    drop_list_indexes()
    op.add_column("approval_requests", sa.Column("short_search_text", sa.Text()))
    op.add_column("request_participants", sa.Column("submitter_id", sa.Uuid()))
    op.add_column("request_participants", sa.Column("short_search_text", sa.Text()))
    op.execute(UPDATE_REQUESTS)
    op.execute(UPDATE_PARTICIPANTS)
    op.alter_column("request_participants", "submitter_id", nullable=False)
    create_list_indexes(included_columns=["submitter_id", "short_search_text"])

    replace_receipt_primary_key(["user_id", "request_id"])
    op.create_index(op.f("ix_read_receipts_request_id"), "read_receipts", ["request_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_read_receipts_request_id"))
    replace_receipt_primary_key(["request_id", "user_id"])

    drop_list_indexes()
    op.drop_column("request_participants", "short_search_text")
    op.drop_column("request_participants", "submitter_id")
    op.drop_column("approval_requests", "short_search_text")
    create_list_indexes(included_columns=[])


def create_list_indexes(included_columns: list[str]) -> None:
    for name, (table_name, keys, condition) in LIST_INDEXES.items():
        op.create_index(
            name,
            table_name,
            [sa.literal_column(key) for key in keys],
            postgresql_include=included_columns,
            postgresql_where=sa.text(condition),
        )


def drop_list_indexes() -> None:
    for name in LIST_INDEXES:
        op.drop_index(name)


def replace_receipt_primary_key(columns: list[str]) -> None:
    op.drop_constraint(op.f("pk_read_receipts"), "read_receipts")
    op.create_primary_key(op.f("pk_read_receipts"), "read_receipts", columns)
