import pytest
from sqlalchemy import func, select

from tongban import database


@pytest.fixture
async def pooled_engine(database_url):
    engine = database.create_database_engine(database_url)
    yield engine
    await engine.dispose()


async def get_backend_pid(engine):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.pg_backend_pid()))


async def test_connection_that_the_server_closed_is_replaced(pooled_engine, db_session):
    closed_pid = await get_backend_pid(pooled_engine)
    timeout_ms = 10_000

    await db_session.execute(select(func.pg_terminate_backend(closed_pid, timeout_ms)))

    assert await get_backend_pid(pooled_engine) != closed_pid


async def test_idle_connection_that_answers_its_ping_is_reused(pooled_engine, monkeypatch):
    monkeypatch.setattr(database, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)

    first_pid = await get_backend_pid(pooled_engine)

    assert await get_backend_pid(pooled_engine) == first_pid
