from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tongban.database import Base, CompanyId, PrimaryKey, build_enum_type
from tongban.text_search import build_ngram_index

IS_PENDING_SQL = "current_approver_id IS NOT NULL"
# A list segment whose index includes these columns is searched in that index alone.
SEARCH_COLUMN_NAMES = ["submitter_id", "short_search_text"]

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
TemplateId = Annotated[UUID, mapped_column(ForeignKey("approval_templates.id", ondelete="CASCADE"))]
RequestId = Annotated[UUID, mapped_column(ForeignKey("approval_requests.id", ondelete="CASCADE"))]


class TemplateIcon(StrEnum):
    GENERAL = "general"
    LEAVE = "leave"
    EXPENSE = "expense"
    PURCHASE = "purchase"
    TRIP = "trip"
    OVERTIME = "overtime"
    CONTRACT = "contract"
    EQUIPMENT = "equipment"


class RequestState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class ActionType(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    WITHDRAW = "withdraw"


class TemplateStep(Base):
    __tablename__ = "template_steps"

    template_id: Mapped[TemplateId] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    approver_id: Mapped[UserId] = mapped_column(index=True)


class TemplateCcUser(Base):
    __tablename__ = "template_cc_users"

    template_id: Mapped[TemplateId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    position: Mapped[int]


class ApprovalTemplate(Base):
    __tablename__ = "approval_templates"
    __table_args__ = (Index(None, "company_id", "created_at"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    creator_id: Mapped[UserId]
    name: Mapped[str]
    icon: Mapped[TemplateIcon] = mapped_column(build_enum_type(TemplateIcon))
    fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    is_leave: Mapped[bool]
    active: Mapped[bool]
    created_at: Mapped[datetime]

    steps: Mapped[list[TemplateStep]] = relationship(
        order_by=TemplateStep.order, cascade="all, delete-orphan", lazy="joined"
    )
    cc_users: Mapped[list[TemplateCcUser]] = relationship(
        order_by=TemplateCcUser.position, cascade="all, delete-orphan", lazy="joined"
    )

    @property
    def approver_ids(self) -> list[UUID]:
        return [step.approver_id for step in self.steps]

    @property
    def cc_ids(self) -> list[UUID]:
        return [cc_user.user_id for cc_user in self.cc_users]


class RequestStep(Base):
    __tablename__ = "request_steps"
    __table_args__ = (Index(None, "approver_id", postgresql_where=text("is_pending")),)

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    approver_id: Mapped[UserId]
    # True for the current step and the later steps of a pending request.
    is_pending: Mapped[bool]


class RequestParticipant(Base):
    """The submitter, an approver or a CC user. Grants access and indexes two list segments."""

    __tablename__ = "request_participants"
    __table_args__ = (
        Index(
            "ix_request_participants_cc",
            "user_id",
            text("submitted_at DESC"),
            "request_id",
            postgresql_include=SEARCH_COLUMN_NAMES,
            postgresql_where=text("cc_position IS NOT NULL"),
        ),
        Index(
            "ix_request_participants_done",
            "user_id",
            text("done_at DESC"),
            "request_id",
            postgresql_include=SEARCH_COLUMN_NAMES,
            postgresql_where=text("done_at IS NOT NULL"),
        ),
    )

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    # The index in the CC list, or null for a user who is not on it.
    cc_position: Mapped[int | None]
    # Copies of immutable values of the request, for the two indexes.
    submitted_at: Mapped[datetime]
    submitter_id: Mapped[UUID]
    short_search_text: Mapped[str | None]
    # When the user last acted or, without an action, when the request finished.
    done_at: Mapped[datetime | None]


class ApprovalRequest(Base):
    """A submission. `title`, `icon`, `fields`, steps and CC users are a template snapshot."""

    __tablename__ = "approval_requests"
    __table_args__ = (
        CheckConstraint("current_step BETWEEN 1 AND step_count", name="current_step_exists"),
        CheckConstraint(
            "(state = 'pending') = (current_approver_id IS NOT NULL)", name="pending_has_approver"
        ),
        CheckConstraint("leave_start <= leave_end", name="leave_range_is_ordered"),
        Index(
            "ix_approval_requests_to_me",
            "current_approver_id",
            text("updated_at DESC"),
            "id",
            postgresql_where=text(IS_PENDING_SQL),
        ),
        Index(
            "ix_approval_requests_pending",
            "company_id",
            "updated_at",
            "id",
            postgresql_include=SEARCH_COLUMN_NAMES,
            postgresql_where=text(IS_PENDING_SQL),
        ),
        Index(
            "ix_approval_requests_pending_submitter",
            "submitter_id",
            postgresql_include=["company_id", "updated_at", "id"],
            postgresql_where=text(IS_PENDING_SQL),
        ),
        Index(
            "ix_approval_requests_pending_long_text",
            "company_id",
            postgresql_where=text(f"{IS_PENDING_SQL} AND short_search_text IS NULL"),
        ),
        build_ngram_index("approval_requests", "short_search_text", where=text(IS_PENDING_SQL)),
        Index("ix_approval_requests_submitted", "submitter_id", text("created_at DESC"), "id"),
        Index(None, "company_id", "leave_end", postgresql_where=text("leave_end IS NOT NULL")),
        Index(None, "submitter_id", "leave_end", postgresql_where=text("leave_end IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    template_id: Mapped[UUID] = mapped_column(ForeignKey("approval_templates.id"), index=True)
    submitter_id: Mapped[UserId]
    title: Mapped[str]
    icon: Mapped[TemplateIcon] = mapped_column(build_enum_type(TemplateIcon))
    fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    values: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Derived from the immutable `values`, so that lists, search and attendance need not read them.
    summary: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # In lower case, because LIKE is several times faster than ILIKE.
    search_text: Mapped[str]
    # Equal to `search_text`, or null where that is too long for an index entry.
    short_search_text: Mapped[str | None]
    leave_start: Mapped[date | None]
    leave_end: Mapped[date | None]
    state: Mapped[RequestState] = mapped_column(build_enum_type(RequestState))
    step_count: Mapped[int]
    current_step: Mapped[int]
    current_approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reminded_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # When the request reached its current approver or its final state.
    updated_at: Mapped[datetime]

    steps: Mapped[list[RequestStep]] = relationship(order_by=RequestStep.order, lazy="raise")
    participants: Mapped[list[RequestParticipant]] = relationship(
        order_by=RequestParticipant.cc_position, cascade="all, delete-orphan", lazy="raise"
    )

    @property
    def is_pending(self) -> bool:
        return self.state == RequestState.PENDING

    @property
    def cc_ids(self) -> list[UUID]:
        return [
            participant.user_id
            for participant in self.participants
            if participant.cc_position is not None
        ]

    def get_current_step(self) -> RequestStep:
        return self.steps[self.current_step - 1]


class ApprovalAction(Base):
    __tablename__ = "approval_actions"
    __table_args__ = (UniqueConstraint("request_id", "step"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    request_id: Mapped[RequestId]
    step: Mapped[int]
    actor_id: Mapped[UserId]
    action: Mapped[ActionType] = mapped_column(build_enum_type(ActionType))
    comment: Mapped[str]
    at: Mapped[datetime]


class StepReassignment(Base):
    __tablename__ = "step_reassignments"

    id: Mapped[PrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[CompanyId]
    request_id: Mapped[RequestId] = mapped_column(index=True)
    step: Mapped[int]
    actor_id: Mapped[UserId]
    previous_approver_id: Mapped[UserId]
    new_approver_id: Mapped[UserId]
    at: Mapped[datetime]


class ReadReceipt(Base):
    __tablename__ = "read_receipts"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    request_id: Mapped[RequestId] = mapped_column(primary_key=True, index=True)
    company_id: Mapped[CompanyId]
    first_read_at: Mapped[datetime]
