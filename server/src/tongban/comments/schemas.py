from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tongban.accounts.schemas import UserSummary
from tongban.comments.models import ParentType
from tongban.schemas import CommentText, RequestModel, ResponseModel

MAX_MENTION_COUNT = 500

CommentOrder = Literal["oldest", "newest"]


class CommentCreate(RequestModel):
    id: UUID | None = None
    text: CommentText
    mentioned_user_ids: Annotated[list[UUID], Field(max_length=MAX_MENTION_COUNT)] = Field(
        default_factory=list
    )


class Mention(ResponseModel):
    """A mentioned user, with the name that they had when the comment was written."""

    id: UUID
    name: str


class CommentResponse(ResponseModel):
    id: UUID
    parent_type: ParentType
    parent_id: UUID
    author_id: UUID
    author: UserSummary
    text: str
    mentions: list[Mention]
    at: datetime
    allowed_actions: list[Literal["delete"]]
