"""Recording of the history of projects and tasks."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import text, update
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.activity.models import Activity, ActivityKind

MAX_VALUE_LENGTH = 200
# Limits the updates of a busy project's row to one a minute.
LAST_ACTIVITY_PRECISION = timedelta(minutes=1)

# SKIP LOCKED: a transaction that holds the row is recording its own activity, and waiting for it
# while holding task locks could deadlock.
RECORD_STATEMENT = text("""
    WITH new_activities AS (
        INSERT INTO activities (
            id, company_id, actor_id, at, project_id, task_id, kind,
            field, old_text, old_record_id, new_text, new_record_id
        )
        SELECT
            gen_random_uuid(), :actor_company_id, :actor_user_id, :now, project_id, task_id, kind,
            field, old_text, old_record_id, new_text, new_record_id
        FROM json_populate_recordset(CAST(NULL AS activities), :rows)
        RETURNING project_id
    )
    UPDATE projects SET last_activity_at = :now
    WHERE id = ANY(ARRAY(
        SELECT id FROM projects
        WHERE id = ANY(ARRAY(SELECT project_id FROM new_activities))
            AND last_activity_at < :threshold
        FOR NO KEY UPDATE SKIP LOCKED
    ))
""")

ActivityValue = str | date | UUID | None


@dataclass(frozen=True, slots=True)
class ActivityEntry:
    """A change to record. `field` is an attribute name; a UUID value names a user or project."""

    kind: ActivityKind
    project_id: UUID | None
    task_id: UUID | None = None
    field: str | None = None
    old_value: ActivityValue = None
    new_value: ActivityValue = None


def build_change_entries(
    kind: ActivityKind,
    record: object,
    changes: Mapping[str, Any],
    *,
    project_id: UUID | None,
    task_id: UUID | None = None,
) -> list[ActivityEntry]:
    """Return an entry for each value of `changes` that differs from the attribute of `record`."""
    return [
        ActivityEntry(kind, project_id, task_id, field, getattr(record, field), new_value)
        for field, new_value in changes.items()
        if getattr(record, field) != new_value
    ]


async def record_activities(
    db_session: AsyncSession, user: Actor, entries: Sequence[ActivityEntry], now: datetime
) -> None:
    """Store `entries`, and advance `last_activity_at` of their projects.

    An entry with neither a project nor a task belongs to no history and is skipped.
    """
    rows = [_build_row(entry) for entry in entries if entry.project_id or entry.task_id]
    if not rows:
        return
    parameters = user.build_parameters(
        rows=to_json(rows).decode(), now=now, threshold=now - LAST_ACTIVITY_PRECISION
    )
    await db_session.execute(RECORD_STATEMENT, parameters)


async def move_task_activities(
    db_session: AsyncSession, task_id: UUID, project_id: UUID | None
) -> None:
    """Move the history of `task_id` to `project_id`, so that it outlives the former project."""
    await db_session.execute(
        update(Activity).where(Activity.task_id == task_id).values(project_id=project_id)
    )


def _build_row(entry: ActivityEntry) -> dict[str, object]:
    old_text, old_record_id = _serialize_value(entry.old_value)
    new_text, new_record_id = _serialize_value(entry.new_value)
    return {
        "project_id": entry.project_id,
        "task_id": entry.task_id,
        "kind": entry.kind,
        "field": entry.field and to_camel(entry.field),
        "old_text": old_text,
        "old_record_id": old_record_id,
        "new_text": new_text,
        "new_record_id": new_record_id,
    }


def _serialize_value(value: ActivityValue) -> tuple[str | None, UUID | None]:
    """Return `value` as a pair of text and record id, of which at most one is set."""
    if value is None or isinstance(value, UUID):
        return None, value
    value_text = str(value)
    if len(value_text) > MAX_VALUE_LENGTH:
        value_text = f"{value_text[:MAX_VALUE_LENGTH]}…"
    return value_text or None, None
