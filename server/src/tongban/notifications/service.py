"""Creation of notifications, inside the transaction of the change that causes them."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.job_queue import enqueue_after_commit
from tongban.live_events import publish_event
from tongban.notifications.kinds import (
    CATEGORY_BY_KIND,
    DEFAULT_EMAIL_CATEGORIES,
    NotificationKind,
    NotificationTarget,
)

EMAIL_JOB_NAME = "queue_notification_emails"
MAX_EXCERPT_LENGTH = 140

# One statement filters the recipients, selects their channels and inserts their rows.
INSERT_STATEMENT = text("""
    INSERT INTO notifications (
        id, company_id, user_id, kind, actor_id, excerpt, created_at,
        target_type, target_id, target_title, record_count, overdue_count,
        should_alert, is_email_pending
    )
    SELECT
        gen_random_uuid(), users.company_id, users.id, :kind, :actor_id, :excerpt, :created_at,
        target_type, target_id, target_title, record_count, overdue_count,
        coalesce(settings.is_alert_enabled, true),
        coalesce(settings.is_email_enabled, :is_email_default) AND NOT EXISTS (
            SELECT FROM live_connections WHERE user_id = users.id AND expires_at > now()
        )
    FROM unnest(
        CAST(:user_ids AS uuid[]), CAST(:target_types AS text[]), CAST(:target_ids AS uuid[]),
        CAST(:target_titles AS text[]), CAST(:record_counts AS int[]),
        CAST(:overdue_counts AS int[])
    ) AS drafts (user_id, target_type, target_id, target_title, record_count, overdue_count)
    JOIN users ON users.id = drafts.user_id
    LEFT JOIN notification_settings AS settings
        ON settings.user_id = users.id AND settings.category = :category
    WHERE users.id = ANY(:user_ids) AND users.company_id = :company_id AND users.active
    RETURNING user_id, is_email_pending
""")


@dataclass(frozen=True, slots=True)
class NotificationDraft:
    """The values of a notification that differ between the recipients of one event."""

    user_id: UUID
    target: NotificationTarget | None
    record_count: int
    overdue_count: int = 0


async def notify_users(
    db_session: AsyncSession,
    actor: Actor,
    *,
    kind: NotificationKind,
    user_ids: Iterable[UUID],
    target: NotificationTarget,
    now: datetime,
    excerpt: str | None = None,
) -> None:
    """Notify each active user of `user_ids`, except `actor`, of an action on `target`."""
    await notify_users_in_bulk(
        db_session,
        actor,
        kind=kind,
        targets_by_user_id={user_id: [target] for user_id in user_ids},
        now=now,
        excerpt=excerpt,
    )


async def notify_users_in_bulk(
    db_session: AsyncSession,
    actor: Actor,
    *,
    kind: NotificationKind,
    targets_by_user_id: Mapping[UUID, Sequence[NotificationTarget]],
    now: datetime,
    excerpt: str | None = None,
) -> None:
    """Like `notify_users`, with one notification a user for all of that user's targets."""
    drafts = [
        NotificationDraft(user_id, targets[0], record_count=len(targets))
        for user_id, targets in targets_by_user_id.items()
        if targets and user_id != actor.id
    ]
    await insert_notifications(
        db_session,
        drafts,
        company_id=actor.company_id,
        kind=kind,
        now=now,
        actor_id=actor.id,
        excerpt=_shorten_excerpt(excerpt) if excerpt else None,
    )


async def insert_notifications(
    db_session: AsyncSession,
    drafts: Sequence[NotificationDraft],
    *,
    company_id: UUID,
    kind: NotificationKind,
    now: datetime,
    actor_id: UUID | None = None,
    excerpt: str | None = None,
) -> None:
    if not drafts:
        return
    category = CATEGORY_BY_KIND[kind]
    targets = [draft.target for draft in drafts]
    parameters = {
        "company_id": company_id,
        "kind": kind,
        "category": category,
        "is_email_default": category in DEFAULT_EMAIL_CATEGORIES,
        "actor_id": actor_id,
        "excerpt": excerpt,
        "created_at": now,
        "user_ids": [draft.user_id for draft in drafts],
        "target_types": [target.type if target else None for target in targets],
        "target_ids": [target.id if target else None for target in targets],
        "target_titles": [target.title if target else None for target in targets],
        "record_counts": [draft.record_count for draft in drafts],
        "overdue_counts": [draft.overdue_count for draft in drafts],
    }
    rows = (await db_session.execute(INSERT_STATEMENT, parameters)).all()
    publish_event(db_session, tags=["Notification"], user_ids=[row.user_id for row in rows])
    if any(row.is_email_pending for row in rows):
        enqueue_after_commit(db_session, EMAIL_JOB_NAME)


def _shorten_excerpt(excerpt: str) -> str:
    single_line = " ".join(excerpt.split())
    if len(single_line) <= MAX_EXCERPT_LENGTH:
        return single_line
    return f"{single_line[: MAX_EXCERPT_LENGTH - 1]}…"
