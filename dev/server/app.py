import logging

from fastapi import APIRouter
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.server.fake_clock import ClockOffsetMiddleware, FakeClock
from dev.server.fake_code_verifier import FakeCodeVerifier
from dev.server.fake_mailer import FakeMailer
from dev.server.in_memory_job_queue import InMemoryJobQueue
from dev.server.routes import router as development_router
from dev.server.settings import DevelopmentSettings
from tongban.app import create_app
from tongban.app_context import Adapters
from tongban.jobs import JobContext
from tongban.media.storage import DiskMediaStorage
from tongban.request_logging import configure_logging

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_development_app() -> ASGIApp:
    """Return the application with stand-ins. Each uvicorn worker calls this once."""
    configure_logging(logging.WARNING)
    development_settings = DevelopmentSettings()
    settings = development_settings.build_app_settings()
    job_queue = InMemoryJobQueue()
    adapters = Adapters(
        job_queue=job_queue,
        code_verifier=FakeCodeVerifier(settings.secret_key),
        media_storage=DiskMediaStorage(development_settings.media_directory),
        clock=FakeClock(),
    )
    app = create_app(settings, adapters)
    job_context = JobContext(
        settings=settings,
        session_factory=app.state.context.session_factory,
        clock=adapters.clock,
        mailer=FakeMailer(),
        media_storage=adapters.media_storage,
    )
    app.include_router(APIRouter(lifespan=lambda _app: job_queue.run_jobs(job_context)))
    app.include_router(development_router)
    # Wrapping the whole application gives 500 responses the CORS headers too.
    return CORSMiddleware(
        ClockOffsetMiddleware(app),
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
