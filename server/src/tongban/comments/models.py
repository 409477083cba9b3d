from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tongban.database import Base, CompanyId, PrimaryKey


class ParentType(StrEnum):
    TASK = "task"
    REQUEST = "request"


class StoredMention(TypedDict):
    """An element of `Comment.mentions`. `name` is the one that the comment's text contains."""

    id: str
    name: str


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint("num_nonnulls(task_id, request_id) = 1", name="one_parent"),
        Index(None, "task_id", "sequence_number"),
        Index(None, "request_id", "sequence_number"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("approval_requests.id", ondelete="CASCADE")
    )
    # Insertion order, which `at` does not give when the clocks of several API hosts differ.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    mentions: Mapped[list[StoredMention]] = mapped_column(JSONB, server_default="[]")
    at: Mapped[datetime]
