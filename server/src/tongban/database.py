"""The engine, the session factory and the building blocks of every model."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from pydantic.alias_generators import to_snake
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from tongban.job_queue import JobEnqueuingSession, JobQueue

CONNECT_TIMEOUT_SECONDS = 10

SessionFactory = async_sessionmaker[AsyncSession]

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CompanyId = Annotated[UUID, mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))]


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


async def open_connection(database_url: str) -> "asyncpg.Connection[Any]":
    """Connect, or raise `ConnectionError` whichever layer failed."""
    try:
        # asyncpg parses the DSN itself, so that libpq options such as `sslmode` work.
        return await asyncpg.connect(build_dsn(database_url), timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.PostgresError) as error:
        raise ConnectionError(f"{type(error).__name__}: {error}") from error


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(database_url),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_pre_ping=True,
        # Bound parameters include password hashes and codes, which must not reach the logs.
        hide_parameters=True,
    )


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
