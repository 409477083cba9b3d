"""Find pending requests by a rare text or by their submitter, without scanning all of them."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_index(
        "ix_approval_requests_short_search_text_short_ngrams",
        "approval_requests",
        [sa.text("extract_ngram_keys(short_search_text)")],
        postgresql_using="gin",
        postgresql_where=sa.text("current_approver_id IS NOT NULL"),
    )
    op.create_index(
        "ix_approval_requests_pending_long_text",
        "approval_requests",
        ["company_id"],
        postgresql_where=sa.text("current_approver_id IS NOT NULL AND short_search_text IS NULL"),
    )
    op.create_index(
        "ix_approval_requests_pending_submitter",
        "approval_requests",
        ["submitter_id"],
        postgresql_include=["company_id", "updated_at", "id"],
        postgresql_where=sa.text("current_approver_id IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_approval_requests_pending_submitter")
    op.drop_index("ix_approval_requests_pending_long_text")
    op.drop_index("ix_approval_requests_short_search_text_short_ngrams")
