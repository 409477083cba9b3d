from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.requests import HTTPConnection

from tongban.accounts.codes import CodeVerifier
from tongban.clock import Clock
from tongban.database import SessionFactory
from tongban.job_queue import JobQueue
from tongban.media.storage import MediaStorage
from tongban.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """The collaborators that an entry point passes to `create_app`."""

    job_queue: JobQueue
    code_verifier: CodeVerifier
    media_storage: MediaStorage
    clock: Clock


@dataclass(frozen=True)
class AppContext:
    """The objects that all requests of one API worker share."""

    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    session_factory: SessionFactory


def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context
