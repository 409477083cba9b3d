"""The application with test adapters, in process or on a loopback port."""

import asyncio
import secrets
import socket

import pytest
import uvicorn

from tests.support.database_fixtures import POOL_SIZE
from tests.support.fakes import FakeClock, FakeJobQueue, InMemoryMailer, InMemoryMediaStorage
from tests.support.polling import wait_until
from tongban.accounts.codes import StoredCodeVerifier
from tongban.app import build_api, create_app
from tongban.app_context import Adapters, AppContext
from tongban.jobs import JobContext
from tongban.settings import Settings


@pytest.fixture
def settings(database_url):
    return Settings(
        _env_file=None,
        database_url=database_url,
        database_pool_size=POOL_SIZE,
        secret_key=secrets.token_urlsafe(48),
        public_url="https://tongban.example",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def job_queue():
    return FakeJobQueue()


@pytest.fixture
def mailer():
    return InMemoryMailer()


@pytest.fixture
def media_storage():
    return InMemoryMediaStorage()


@pytest.fixture
def adapters(settings, job_queue, media_storage, clock):
    return Adapters(job_queue, StoredCodeVerifier(settings.secret_key), media_storage, clock)


@pytest.fixture
def job_context(settings, session_factory, clock, mailer, media_storage):
    return JobContext(settings, session_factory, clock, mailer, media_storage)


@pytest.fixture(scope="session")
def shared_api():
    """The routes, built once because building them takes longer than most tests."""
    return build_api()


@pytest.fixture
def app(shared_api, settings, adapters, engine, session_factory):
    shared_api.state.context = AppContext(settings, adapters, engine, session_factory)
    return shared_api


@pytest.fixture(scope="session")
def live_server_api():
    return build_api()


@pytest.fixture
async def live_server_url(live_server_api, settings, adapters, monkeypatch):
    """The `http://` URL of a second API worker under uvicorn, with its lifespan running."""
    monkeypatch.setattr("tongban.app.build_api", lambda: live_server_api)
    config = uvicorn.Config(create_app(settings, adapters), log_config=None, ws="websockets-sansio")
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        server_task = asyncio.create_task(server.serve([listening_socket]))
        await wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        server.should_exit = True
        await server_task
