from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from tongban.accounts.routes import router as accounts_router
from tongban.activity.routes import router as activity_router
from tongban.app_context import Adapters, AppContext
from tongban.approvals.routes import router as approvals_router
from tongban.attendance.routes import router as attendance_router
from tongban.cache_control import CacheControlMiddleware
from tongban.comments.routes import router as comments_router
from tongban.companies.routes import router as companies_router
from tongban.database import create_database_engine, create_session_factory
from tongban.dependencies import reject_nul_in_parameters
from tongban.error_handlers import EXCEPTION_HANDLERS, OPENAPI_ERROR_RESPONSES
from tongban.health import router as health_router
from tongban.media.routes import router as media_router
from tongban.media.uploads import MAX_FILE_SIZE
from tongban.notifications.lifespan import run_live_updates
from tongban.notifications.routes import router as notifications_router
from tongban.projects.routes import router as projects_router
from tongban.request_logging import RequestLoggingMiddleware
from tongban.search.routes import router as search_router
from tongban.settings import Settings
from tongban.staff.routes import router as staff_router
from tongban.tasks.routes import router as tasks_router
from tongban.workbench.routes import router as workbench_router

# The largest file plus its multipart framing.
MAX_REQUEST_BODY_BYTES = MAX_FILE_SIZE + 2**16

# Routes are matched in order, so the most frequent come first.
ROUTERS = (
    tasks_router,
    projects_router,
    health_router,
    accounts_router,
    companies_router,
    media_router,
    notifications_router,
    activity_router,
    approvals_router,
    attendance_router,
    comments_router,
    staff_router,
    search_router,
    workbench_router,
)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    try:
        async with run_live_updates(app, context):
            yield
    finally:
        await context.engine.dispose()


def build_api() -> FastAPI:
    """Return the routes and middleware without an `AppContext`, which suffices for OpenAPI."""
    app = FastAPI(
        title="Tongban",
        version=version("tongban"),
        lifespan=run_lifespan,
        dependencies=[Depends(reject_nul_in_parameters)],
        exception_handlers=EXCEPTION_HANDLERS,
        responses=OPENAPI_ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    session_factory = create_session_factory(engine, adapters.job_queue)
    app = build_api()
    app.state.context = AppContext(settings, adapters, engine, session_factory)
    return app
