"""The engine, the session factory and the building blocks of every model."""

import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from asyncpg import InternalClientError
from pydantic.alias_generators import to_snake
from pydantic_core import from_json
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection, Dialect, ExceptionContext
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

from tongban.job_queue import JobEnqueuingSession, JobQueue

CONNECT_TIMEOUT_SECONDS = 10
MAX_IDLE_SECONDS_WITHOUT_PING = 1
# Above the number of distinct statements in the server; the default is 100.
PREPARED_STATEMENT_CACHE_SIZE = 500
CONNECTION_SETTINGS = {
    # JIT compilation and starting a parallel worker both take longer than a typical statement.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default of 4 models a rotating disk, and prefers a table scan to a few index lookups.
    "random_page_cost": "1.1",
    # Each text search scans the index entries that are not yet merged. The default is 4MB.
    "gin_pending_list_limit": "1MB",
}

SessionFactory = async_sessionmaker[AsyncSession]

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CompanyId = Annotated[UUID, mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))]
# Sorts Chinese names by pinyin, followed by Latin names without regard to case.
SortableName = Annotated[str, mapped_column(Text(collation="zh-x-icu"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR column type with a CHECK constraint on the values of `enum_class`."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        native_enum=False,
        create_constraint=True,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def build_dsn(database_url: str) -> str:
    """Return `database_url` in the form that `asyncpg.connect` accepts."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the DSN itself, so that libpq options such as `sslmode` work.
            "dsn": build_dsn(database_url),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
            "server_settings": CONNECTION_SETTINGS,
        },
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_use_lifo=True,
        json_deserializer=from_json,
        # Bound parameters include password hashes and codes, which must not reach the logs.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", _connect_dialect)
    event.listen(engine.sync_engine, "handle_error", _detect_disconnect)
    _check_connections_on_checkout(engine)
    return engine


def create_session_factory(engine: AsyncEngine, job_queue: JobQueue) -> SessionFactory:
    return async_sessionmaker(
        engine, class_=JobEnqueuingSession, job_queue=job_queue, expire_on_commit=False
    )


@asynccontextmanager
async def open_standalone_session(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield a session with an engine of its own and no job queue, for a one-off command."""
    engine = create_database_engine(database_url)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as db_session:
            yield db_session
    finally:
        await engine.dispose()


def _connect_dialect(
    dialect: Dialect, _entry: ConnectionPoolEntry, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    """Connect, or raise `ConnectionError` whichever layer failed."""
    try:
        return dialect.connect(*arguments, **options)
    except (OSError, dialect.loaded_dbapi.Error) as error:
        raise ConnectionError(f"{type(error).__name__}: {error}") from error


def _detect_disconnect(context: ExceptionContext) -> None:
    """asyncpg raises `InternalClientError` between a FATAL message and the socket's EOF."""
    if isinstance(context.original_exception.__cause__, InternalClientError):
        context.is_disconnect = True


def _check_connections_on_checkout(engine: AsyncEngine) -> None:
    """Replace dead connections, as `pool_pre_ping` does at three round trips a request.

    asyncpg notices a closed socket by itself. A ping is needed only for a connection that the
    network has dropped silently, which happens to idle ones.
    """

    @event.listens_for(engine.sync_engine, "checkin")
    def store_checkin_time(_connection: DBAPIConnection, entry: ConnectionPoolEntry) -> None:
        entry.info["checkin_time"] = time.monotonic()

    @event.listens_for(engine.sync_engine, "checkout")
    def check_connection(connection: Any, entry: ConnectionPoolEntry, _proxy: object) -> None:
        now = time.monotonic()
        idle_seconds = now - entry.info.get("checkin_time", now)
        if connection.driver_connection.is_closed() or idle_seconds > MAX_IDLE_SECONDS_WITHOUT_PING:
            try:
                engine.dialect.do_ping(connection)
            except Exception as error:
                raise InvalidatePoolError from error
