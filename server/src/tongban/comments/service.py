from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.comments.models import Comment, ParentType, StoredMention
from tongban.comments.parents import CommentParent, get_visible_parent, lock_writable_parent
from tongban.comments.queries import find_comment
from tongban.comments.schemas import CommentCreate, CommentResponse
from tongban.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from tongban.idempotency import is_repeated_create
from tongban.live_events import publish_event
from tongban.notifications.kinds import NotificationKind, NotificationTarget, TargetType
from tongban.notifications.models import Notification
from tongban.notifications.service import notify_users


async def create_comment(
    db_session: AsyncSession,
    user: Actor,
    parent_type: ParentType,
    parent_id: UUID,
    body: CommentCreate,
    now: datetime,
) -> CommentResponse:
    """Create the comment. A repeated `body.id` gets the existing one, even if it is read-only."""
    comment_id = body.id or uuid4()
    if await is_repeated_create(db_session, body.id, Comment.author_id, user.id):
        parent = await get_visible_parent(db_session, user, parent_type, parent_id)
    else:
        parent = await lock_writable_parent(db_session, user, parent_type, parent_id)
        await _insert_comment(db_session, user, parent, comment_id, body, now)
    response = await find_comment(db_session, user, parent, comment_id)
    if response is None:
        raise ConflictError("id_conflict", f"id={comment_id} is a comment on another record")
    return response


async def delete_comment(
    db_session: AsyncSession,
    user: Actor,
    parent_type: ParentType,
    parent_id: UUID,
    comment_id: UUID,
) -> None:
    parent = await lock_writable_parent(db_session, user, parent_type, parent_id)
    comment = await db_session.scalar(
        select(Comment).where(Comment.id == comment_id, parent.build_comment_condition())
    )
    if comment is None:
        raise NotFoundError(f"comment_id={comment_id} was not found")
    if comment.author_id != user.id:
        raise ForbiddenError(
            "not_comment_author", f"user_id={user.id} did not write comment_id={comment_id}"
        )
    viewer_ids = await parent.get_viewer_ids(db_session)
    await db_session.delete(comment)
    await _delete_notifications(db_session, parent, comment, viewer_ids)
    _publish_comment_change(db_session, parent, viewer_ids)


async def _delete_notifications(
    db_session: AsyncSession, parent: CommentParent, comment: Comment, viewer_ids: set[UUID]
) -> None:
    """Delete the notifications that quote `comment`, which have its author and its time."""
    recipient_ids = await db_session.scalars(
        delete(Notification)
        .where(
            Notification.user_id.in_(viewer_ids),
            Notification.created_at == comment.at,
            Notification.actor_id == comment.author_id,
            Notification.target_id == parent.id,
            Notification.kind.in_([NotificationKind.MENTIONED, NotificationKind.COMMENTED]),
        )
        .returning(Notification.user_id)
    )
    publish_event(db_session, tags=["Notification"], user_ids=recipient_ids)


async def _insert_comment(
    db_session: AsyncSession,
    user: Actor,
    parent: CommentParent,
    comment_id: UUID,
    body: CommentCreate,
    now: datetime,
) -> None:
    viewer_ids = await parent.get_viewer_ids(db_session)
    mentioned_ids = set(body.mentioned_user_ids)
    if not mentioned_ids <= viewer_ids:
        raise InvalidInputError(
            "invalid_mention",
            f"A mentioned user cannot see {parent.type}_id={parent.id}",
            field="mentionedUserIds",
        )
    db_session.add(
        Comment(
            id=comment_id,
            company_id=user.company_id,
            author_id=user.id,
            text=body.text,
            mentions=await _build_mentions(db_session, mentioned_ids),
            at=now,
            **{parent.get_comment_column().key: parent.id},
        )
    )
    subscriber_ids = await _get_subscriber_ids(db_session, parent)
    target = NotificationTarget(TargetType(parent.type), parent.id, parent.title)
    for kind, user_ids in (
        (NotificationKind.MENTIONED, mentioned_ids),
        (NotificationKind.COMMENTED, (subscriber_ids & viewer_ids) - mentioned_ids),
    ):
        await notify_users(
            db_session,
            user,
            kind=kind,
            user_ids=user_ids,
            target=target,
            now=now,
            excerpt=body.text,
        )
    _publish_comment_change(db_session, parent, viewer_ids)


async def _build_mentions(db_session: AsyncSession, user_ids: set[UUID]) -> list[StoredMention]:
    if not user_ids:
        return []
    statement = select(User.id, User.name).where(User.id.in_(user_ids)).order_by(User.name)
    rows = await db_session.execute(statement)
    return [StoredMention(id=str(row.id), name=row.name) for row in rows]


async def _get_subscriber_ids(db_session: AsyncSession, parent: CommentParent) -> set[UUID]:
    """Return the users responsible for `parent`, and everyone who has commented on it."""
    author_ids = await db_session.scalars(
        select(Comment.author_id).where(parent.build_comment_condition()).distinct()
    )
    return {*parent.responsible_user_ids, *author_ids}


def _publish_comment_change(
    db_session: AsyncSession, parent: CommentParent, viewer_ids: set[UUID]
) -> None:
    publish_event(db_session, tags=[f"Comment:{parent.id}"], user_ids=viewer_ids)
