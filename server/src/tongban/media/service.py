import asyncio
import secrets
from collections.abc import AsyncIterator
from datetime import datetime, timedelta
from io import BytesIO
from typing import BinaryIO

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.errors import NotFoundError
from tongban.media.images import DecodedImage
from tongban.media.models import IS_UNATTACHED, Media
from tongban.media.storage import CHUNK_SIZE, MediaStorage
from tongban.media.uploads import Upload

KEY_BYTE_COUNT = 16
UNATTACHED_LIFETIME = timedelta(days=7)


def get_thumbnail_key(key: str) -> str:
    return f"{key}.thumbnail"


def create_media(
    db_session: AsyncSession,
    user: Actor,
    upload: Upload,
    image: DecodedImage | None,
    now: datetime,
) -> Media:
    media = Media(
        key=secrets.token_hex(KEY_BYTE_COUNT),
        company_id=user.company_id,
        uploader_id=user.id,
        name=upload.name,
        size=upload.size,
        content_type=image.content_type if image else upload.content_type,
        long_edge=image.long_edge if image else None,
        expires_at=now + UNATTACHED_LIFETIME,
    )
    db_session.add(media)
    return media


async def write_media_files(
    storage: MediaStorage, key: str, upload: Upload, image: DecodedImage | None
) -> None:
    await storage.write_file(key, _read_chunks(upload.file))
    if image is not None:
        await storage.write_file(get_thumbnail_key(key), _read_chunks(BytesIO(image.thumbnail)))


async def delete_media_files(storage: MediaStorage, key: str) -> None:
    await storage.delete_file(key)
    await storage.delete_file(get_thumbnail_key(key))


async def get_visible_media(
    db_session: AsyncSession, user: Actor, key: str, now: datetime
) -> Media:
    media = await db_session.scalar(
        select(Media).where(
            Media.key == key,
            Media.company_id == user.company_id,
            or_(~IS_UNATTACHED, Media.expires_at > now),
        )
    )
    if media is None:
        raise NotFoundError("No media has this key")
    return media


async def _read_chunks(file: BinaryIO) -> AsyncIterator[bytes]:
    file.seek(0)
    while chunk := await asyncio.to_thread(file.read, CHUNK_SIZE):
        yield chunk
