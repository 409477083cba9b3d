from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.accounts.schemas import UserSummary
from tongban.comments.models import Comment
from tongban.comments.parents import CommentParent
from tongban.comments.schemas import CommentOrder, CommentResponse
from tongban.pagination import Page, PageRequest, RowValues, fetch_page, fetch_rows
from tongban.text_search import match_substring

COMMENTS_STATEMENT = select(
    Comment.id,
    Comment.author_id,
    Comment.text,
    Comment.mentions,
    Comment.at,
    User.name,
    User.active,
).join(User, User.id == Comment.author_id)


async def list_comments(
    db_session: AsyncSession,
    user: Actor,
    parent: CommentParent,
    order: CommentOrder,
    page_request: PageRequest,
) -> Page[CommentResponse]:
    sort_key = Comment.sequence_number.desc() if order == "newest" else Comment.sequence_number
    is_read_only = await parent.is_read_only(db_session)
    return await fetch_page(
        db_session,
        COMMENTS_STATEMENT.where(parent.build_comment_condition()).order_by(sort_key),
        page_request,
        id_column=Comment.id,
        build_item=partial(_build_response, user=user, parent=parent, is_read_only=is_read_only),
    )


async def find_comment(
    db_session: AsyncSession, user: Actor, parent: CommentParent, comment_id: UUID
) -> CommentResponse | None:
    statement = COMMENTS_STATEMENT.where(Comment.id == comment_id, parent.build_comment_condition())
    rows = await fetch_rows(db_session, statement)
    if not rows:
        return None
    return _build_response(rows[0], user, parent, await parent.is_read_only(db_session))


async def list_mentionable_users(
    db_session: AsyncSession,
    user: Actor,
    parent: CommentParent,
    search_text: str,
    page_request: PageRequest,
) -> Page[UserSummary]:
    colleague_ids = await parent.get_viewer_ids(db_session) - {user.id}
    statement = (
        select(User.id, User.name, User.active)
        .where(User.id.in_(colleague_ids), match_substring(User.name, search_text))
        .order_by(User.name)
    )
    return await fetch_page(
        db_session,
        statement,
        page_request,
        id_column=User.id,
        build_item=UserSummary.model_validate,
    )


def _build_response(
    row: RowValues, user: Actor, parent: CommentParent, is_read_only: bool
) -> CommentResponse:
    can_delete = row["author_id"] == user.id and not is_read_only
    return CommentResponse.model_validate(
        {
            **row,
            "parent_type": parent.type,
            "parent_id": parent.id,
            "author": UserSummary(id=row["author_id"], name=row["name"], active=row["active"]),
            "allowed_actions": ["delete"] if can_delete else [],
        }
    )
