"""The link between uploaded files and a task, a request or an attendance record.

`record_column` is `Media.task_id`, `Media.request_id` or `Media.attendance_record_id`, and `field`
is the input that a 422 response names.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, SQLColumnExpression, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tongban.accounts.actor import Actor
from tongban.errors import InvalidInputError
from tongban.media.models import Media
from tongban.media.schemas import Attachment

MAX_ATTACHMENT_COUNT = 9

RecordColumn = InstrumentedAttribute[UUID | None]


@dataclass(frozen=True)
class AttachmentChanges:
    added: list[Attachment]
    removed: list[Attachment]


async def set_attachments(
    db_session: AsyncSession,
    user: Actor,
    keys: Sequence[str],
    *,
    record_column: RecordColumn,
    record_id: UUID,
    now: datetime,
    field: str = "attachmentKeys",
) -> AttachmentChanges:
    """Replace the record's attachments with `keys`. The caller holds the lock on the record."""
    distinct_keys = list(dict.fromkeys(keys))
    if len(distinct_keys) > MAX_ATTACHMENT_COUNT:
        raise InvalidInputError(
            "too_many_attachments",
            f"Got {len(distinct_keys)} attachments, expected at most {MAX_ATTACHMENT_COUNT}",
            field=field,
        )
    is_own_upload = Media.key.in_(distinct_keys) & (Media.uploader_id == user.id)
    locked_media = await db_session.scalars(
        select(Media)
        .where(or_(record_column == record_id, is_own_upload))
        .order_by(Media.key)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    media_by_key = {media.key: media for media in locked_media}

    changes = AttachmentChanges(added=[], removed=[])
    for index, key in enumerate(distinct_keys):
        media = media_by_key.pop(key, None)
        if media is None:
            raise _build_not_found_error(field)
        if getattr(media, record_column.key) != record_id:
            _check_is_attachable(media, now, field)
            setattr(media, record_column.key, record_id)
            media.expires_at = None
            changes.added.append(Attachment.model_validate(media))
        media.sort_index = index
    for media in media_by_key.values():
        setattr(media, record_column.key, None)
        changes.removed.append(Attachment.model_validate(media))
    return changes


async def list_attachments(
    db_session: AsyncSession, record_column: RecordColumn, record_id: UUID
) -> list[Attachment]:
    files = await db_session.scalars(_select_attachments(record_column), {"record_id": record_id})
    return [Attachment.model_validate(media) for media in files]


def select_attachment_count(
    record_column: RecordColumn, id_column: SQLColumnExpression[UUID]
) -> ScalarSelect[int]:
    """Return a subquery that counts the attachments of the outer query's `id_column`."""
    statement = select(func.count()).select_from(Media).where(record_column == id_column)
    return statement.scalar_subquery()


async def verify_photo(
    db_session: AsyncSession, user: Actor, key: str, *, max_edge: int, max_size: int, field: str
) -> None:
    """Require that `key` is the user's image within `max_edge` pixels and `max_size` bytes."""
    statement = select(Media).where(Media.key == key, Media.uploader_id == user.id)
    media = await db_session.scalar(statement)
    if media is None:
        raise _build_not_found_error(field)
    if media.long_edge is None or media.long_edge > max_edge or media.size > max_size:
        raise InvalidInputError(
            "invalid_photo",
            f"Expected an image within {max_edge} px and {max_size} bytes, "
            f"got long_edge={media.long_edge} and size={media.size}",
            field=field,
        )


@cache
def _select_attachments(record_column: RecordColumn) -> Select[Media]:
    return select(Media).where(record_column == bindparam("record_id")).order_by(Media.sort_index)


def _check_is_attachable(media: Media, now: datetime, field: str) -> None:
    if media.task_id or media.request_id or media.attendance_record_id:
        raise InvalidInputError(
            "media_already_attached", "The key is attached to another record", field=field
        )
    if media.expires_at is None or media.expires_at <= now:
        raise _build_not_found_error(field)


def _build_not_found_error(field: str) -> InvalidInputError:
    return InvalidInputError(
        "media_not_found", "The key is unknown, expired or uploaded by another user", field=field
    )
