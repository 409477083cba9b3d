"""Publication of cache invalidations to every API worker through PostgreSQL `NOTIFY`."""

from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

LIVE_EVENT_CHANNEL = "live_events"
PENDING_EVENTS_KEY = "pending_live_events"

# A NOTIFY payload must be under 8000 bytes: 100 ids take 3900, which leaves 80 bytes a tag.
MAX_USER_IDS_PER_PAYLOAD = 100
MAX_TAGS_PER_PAYLOAD = 50

NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

ValueT = TypeVar("ValueT")


class LiveEvent(BaseModel):
    """Cache `tags` that are stale for `user_ids` and for every user of `company_id`."""

    tags: list[str]
    user_ids: list[UUID] = []
    company_id: UUID | None = None


def publish_event(
    db_session: AsyncSession,
    *,
    tags: Iterable[str],
    user_ids: Iterable[UUID] = (),
    company_id: UUID | None = None,
) -> None:
    """Publish `tags`, such as "Task" or "Task:<id>", when the transaction commits."""
    user_id_batches = _split_distinct_values(user_ids, MAX_USER_IDS_PER_PAYLOAD)
    events: list[LiveEvent] = db_session.info.setdefault(PENDING_EVENTS_KEY, [])
    for tag_batch in _split_distinct_values(tags, MAX_TAGS_PER_PAYLOAD):
        events.extend(LiveEvent(tags=tag_batch, user_ids=batch) for batch in user_id_batches)
        if company_id is not None:
            events.append(LiveEvent(tags=tag_batch, company_id=company_id))


@listens_for(Session, "before_commit")
def _send_pending_events(session: Session) -> None:
    """Send all events of the transaction in one statement."""
    payloads = [event.model_dump_json() for event in session.info.pop(PENDING_EVENTS_KEY, ())]
    if payloads:
        session.execute(NOTIFY_STATEMENT, {"channel": LIVE_EVENT_CHANNEL, "payloads": payloads})


@listens_for(Session, "after_soft_rollback")
def _discard_pending_events(session: Session, _transaction: SessionTransaction) -> None:
    session.info.pop(PENDING_EVENTS_KEY, None)


def _split_distinct_values(values: Iterable[ValueT], batch_size: int) -> list[list[ValueT]]:
    distinct_values = list(dict.fromkeys(values))
    return [
        distinct_values[start : start + batch_size]
        for start in range(0, len(distinct_values), batch_size)
    ]
