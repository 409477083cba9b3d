"""Create the tables of approvals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

ENUM_OPTIONS = {"native_enum": False, "create_constraint": True, "length": 32}


def upgrade() -> None:
    op.create_table(
        "approval_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "general",
                "leave",
                "expense",
                "purchase",
                "trip",
                "overtime",
                "contract",
                "equipment",
                name="template_icon",
                **ENUM_OPTIONS,
            ),
            nullable=False,
        ),
        sa.Column("fields", postgresql.JSONB(), nullable=False),
        sa.Column("is_leave", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_approval_templates_company_id_created_at"),
        "approval_templates",
        ["company_id", "created_at"],
    )
    op.create_table(
        "approval_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("submitter_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "general",
                "leave",
                "expense",
                "purchase",
                "trip",
                "overtime",
                "contract",
                "equipment",
                name="template_icon",
                **ENUM_OPTIONS,
            ),
            nullable=False,
        ),
        sa.Column("fields", postgresql.JSONB(), nullable=False),
        sa.Column("values", postgresql.JSONB(), nullable=False),
        sa.Column("summary", postgresql.JSONB(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("leave_start", sa.Date(), nullable=True),
        sa.Column("leave_end", sa.Date(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "approved", "rejected", "withdrawn", name="request_state", **ENUM_OPTIONS
            ),
            nullable=False,
        ),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("current_step", sa.Integer(), nullable=False),
        sa.Column("current_approver_id", sa.Uuid(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'pending') = (current_approver_id IS NOT NULL)",
            name=op.f("ck_approval_requests_pending_has_approver"),
        ),
        sa.CheckConstraint(
            "current_step BETWEEN 1 AND step_count",
            name=op.f("ck_approval_requests_current_step_exists"),
        ),
        sa.CheckConstraint(
            "leave_start <= leave_end", name=op.f("ck_approval_requests_leave_range_is_ordered")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["current_approver_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["submitter_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["template_id"], ["approval_templates.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_approval_requests_company_id_leave_end"),
        "approval_requests",
        ["company_id", "leave_end"],
        postgresql_where=sa.text("leave_end IS NOT NULL"),
    )
    op.create_index(
        "ix_approval_requests_pending",
        "approval_requests",
        ["company_id", "updated_at", "id"],
        postgresql_where=sa.text("current_approver_id IS NOT NULL"),
    )
    op.create_index(
        "ix_approval_requests_submitted",
        "approval_requests",
        ["submitter_id", sa.literal_column("created_at DESC"), "id"],
    )
    op.create_index(
        op.f("ix_approval_requests_submitter_id_leave_end"),
        "approval_requests",
        ["submitter_id", "leave_end"],
        postgresql_where=sa.text("leave_end IS NOT NULL"),
    )
    op.create_index(op.f("ix_approval_requests_template_id"), "approval_requests", ["template_id"])
    op.create_index(
        "ix_approval_requests_to_me",
        "approval_requests",
        ["current_approver_id", sa.literal_column("updated_at DESC"), "id"],
        postgresql_where=sa.text("current_approver_id IS NOT NULL"),
    )
    op.create_table(
        "template_cc_users",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["template_id"], ["approval_templates.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("template_id", "user_id"),
    )
    op.create_table(
        "template_steps",
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["approver_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["template_id"], ["approval_templates.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("template_id", "order"),
    )
    op.create_index(op.f("ix_template_steps_approver_id"), "template_steps", ["approver_id"])
    op.create_table(
        "approval_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("step", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum("approve", "reject", "withdraw", name="action_type", **ENUM_OPTIONS),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["request_id"], ["approval_requests.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("request_id", "step"),
    )
    op.create_table(
        "read_receipts",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("first_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["request_id"], ["approval_requests.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("request_id", "user_id"),
    )
    op.create_table(
        "request_participants",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("cc_position", sa.Integer(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["request_id"], ["approval_requests.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("request_id", "user_id"),
    )
    op.create_index(
        "ix_request_participants_cc",
        "request_participants",
        ["user_id", sa.literal_column("submitted_at DESC"), "request_id"],
        postgresql_where=sa.text("cc_position IS NOT NULL"),
    )
    op.create_index(
        "ix_request_participants_done",
        "request_participants",
        ["user_id", sa.literal_column("done_at DESC"), "request_id"],
        postgresql_where=sa.text("done_at IS NOT NULL"),
    )
    op.create_table(
        "request_steps",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["approver_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["request_id"], ["approval_requests.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("request_id", "order"),
    )
    op.create_index(
        op.f("ix_request_steps_approver_id"),
        "request_steps",
        ["approver_id"],
        postgresql_where=sa.text("is_pending"),
    )
    op.create_table(
        "step_reassignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("step", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("previous_approver_id", sa.Uuid(), nullable=False),
        sa.Column("new_approver_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["new_approver_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["previous_approver_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["request_id"], ["approval_requests.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_step_reassignments_request_id"), "step_reassignments", ["request_id"])


def downgrade() -> None:
    op.drop_table("step_reassignments")
    op.drop_table("request_steps")
    op.drop_table("request_participants")
    op.drop_table("read_receipts")
    op.drop_table("approval_actions")
    op.drop_table("template_steps")
    op.drop_table("template_cc_users")
    op.drop_table("approval_requests")
    op.drop_table("approval_templates")
