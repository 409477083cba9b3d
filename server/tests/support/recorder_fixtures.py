"""Observers of a request's side effects: SQL statements, queued e-mail and live events."""

from contextlib import contextmanager

import asyncpg
import pytest
from sqlalchemy import event, select

from tests.support.polling import wait_until
from tongban.database import build_dsn
from tongban.live_events import LIVE_EVENT_CHANNEL, LiveEvent
from tongban.mail.models import OutgoingEmail

SENTINEL_PAYLOAD = LiveEvent(tags=[]).model_dump_json()


@pytest.fixture
def record_statements(engine):
    """A context manager that yields the list of SQL statements executed inside it."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine.sync_engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
def count_statements(record_statements):
    """Return the number of SQL statements of a successful GET request."""

    async def count_statements(client, url):
        with record_statements() as statements:
            response = await client.get(url)
        response.raise_for_status()
        return len(statements)

    return count_statements


@pytest.fixture
def get_queued_emails(session_factory):
    async def get_queued_emails():
        async with session_factory() as db_session:
            return list(await db_session.scalars(select(OutgoingEmail).order_by(OutgoingEmail.id)))

    return get_queued_emails


@pytest.fixture
async def get_published_tags(database_url):
    """Return the set of tags that this test has published to `user` or to the user's company."""
    payloads = []
    connection = await asyncpg.connect(build_dsn(database_url))
    await connection.add_listener(
        LIVE_EVENT_CHANNEL, lambda _connection, _pid, _channel, payload: payloads.append(payload)
    )

    async def get_published_tags(user):
        # Notifications arrive in commit order, so the sentinel follows every earlier event.
        await connection.execute("SELECT pg_notify($1, $2)", LIVE_EVENT_CHANNEL, SENTINEL_PAYLOAD)
        await wait_until(lambda: SENTINEL_PAYLOAD in payloads)
        payloads.remove(SENTINEL_PAYLOAD)
        tags = set()
        for live_event in map(LiveEvent.model_validate_json, payloads):
            is_for_company = live_event.company_id and live_event.company_id == user.company_id
            if is_for_company or user.id in live_event.user_ids:
                tags.update(live_event.tags)
        return tags

    yield get_published_tags
    await connection.close()
