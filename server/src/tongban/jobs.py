"""The definition of a background job. Each feature lists its own in `<feature>/jobs.py`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from tongban.clock import Clock
from tongban.database import SessionFactory
from tongban.mail.mailer import Mailer
from tongban.media.storage import MediaStorage
from tongban.settings import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory
    clock: Clock
    mailer: Mailer
    media_storage: MediaStorage


@dataclass(frozen=True)
class Job:
    """A function that runs every `interval`. It must be idempotent, and runs may overlap."""

    function: Callable[[JobContext], Awaitable[None]]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__
