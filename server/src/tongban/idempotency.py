"""Idempotent creates: a client that repeats a request with the same `id` creates one record."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tongban.errors import ConflictError

LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock(hashtextextended(:record_id, 0))")


async def acquire_advisory_lock(db_session: AsyncSession, record_id: UUID) -> None:
    """Hold a lock on `record_id`, which need not exist yet, until the transaction ends."""
    await db_session.execute(LOCK_STATEMENT, {"record_id": str(record_id)})


async def is_repeated_create(
    db_session: AsyncSession,
    record_id: UUID | None,
    creator_column: InstrumentedAttribute[UUID],
    creator_id: UUID,
) -> bool:
    """Return whether `record_id` exists with `creator_id` in `creator_column`.

    Concurrent requests with one `record_id` are serialized. Raises `ConflictError` when the
    record belongs to another creator.
    """
    if record_id is None:
        return False
    await acquire_advisory_lock(db_session, record_id)
    stored_creator_id = await db_session.scalar(
        _select_creator(creator_column), {"record_id": record_id}
    )
    if stored_creator_id is None:
        return False
    if stored_creator_id != creator_id:
        raise ConflictError("id_conflict", f"id={record_id} is already in use")
    return True


@cache
def _select_creator(creator_column: InstrumentedAttribute[UUID]) -> Select[UUID]:
    return select(creator_column).filter_by(id=bindparam("record_id"))
