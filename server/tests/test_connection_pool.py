import asyncpg
import pytest
from sqlalchemy import func, select

from tests.support.polling import wait_until
from tests.support.responses import get_error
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
    async with pooled_engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
    closed_pid = driver_connection.get_server_pid()

    await db_session.execute(select(func.pg_terminate_backend(closed_pid)))
    await wait_until(driver_connection.is_closed)

    assert await get_backend_pid(pooled_engine) != closed_pid


async def test_request_on_a_connection_that_the_server_is_closing_gets_503(
    member_client, monkeypatch
):
    async def raise_state_error(_transaction):
        raise asyncpg.InternalClientError("cannot switch to state 15")

    monkeypatch.setattr("asyncpg.transaction.Transaction.start", raise_state_error)

    response = await member_client.get("/projects")

    assert get_error(response) == (503, "database_unavailable")


async def test_idle_connection_that_answers_its_ping_is_reused(pooled_engine, monkeypatch):
    monkeypatch.setattr(database, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)

    first_pid = await get_backend_pid(pooled_engine)

    assert await get_backend_pid(pooled_engine) == first_pid
