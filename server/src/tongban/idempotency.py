"""Idempotent creates: a client that repeats a request with the same `id` creates one record."""

from uuid import UUID

from sqlalchemy import BigInteger, SQLColumnExpression, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.errors import ConflictError


async def acquire_advisory_lock(db_session: AsyncSession, record_id: UUID) -> None:
    """Hold a lock on `record_id`, which need not exist yet, until the transaction ends."""
    lock_key = func.hashtextextended(str(record_id), literal(0, BigInteger))
    await db_session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def is_repeated_create(
    db_session: AsyncSession,
    record_id: UUID | None,
    *,
    id_column: SQLColumnExpression[UUID],
    creator_column: SQLColumnExpression[UUID],
    user_id: UUID,
) -> bool:
    """Return whether `user_id` has already created the record `record_id`.

    Concurrent requests with one `record_id` are serialized. Raises `ConflictError` when the
    record belongs to another creator.
    """
    if record_id is None:
        return False
    await acquire_advisory_lock(db_session, record_id)
    creator_id = await db_session.scalar(select(creator_column).where(id_column == record_id))
    if creator_id is None:
        return False
    if creator_id != user_id:
        raise ConflictError("id_conflict", f"id={record_id} is already in use")
    return True
