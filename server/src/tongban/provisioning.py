"""Creation, migration and removal of a whole database."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from tongban.database import build_dsn

PACKAGE_DIRECTORY = Path(__file__).parent
MAINTENANCE_DATABASE_NAME = "postgres"


def get_migrations_directory() -> Path:
    """Return `tongban/migrations` in an installed wheel, else `server/migrations`."""
    packaged_directory = PACKAGE_DIRECTORY / "migrations"
    if packaged_directory.is_dir():
        return packaged_directory
    return PACKAGE_DIRECTORY.parents[1] / "migrations"


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(get_migrations_directory()).replace("%", "%%"))
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    statement_format = "CREATE DATABASE %I ENCODING 'UTF8' TEMPLATE template0"
    asyncio.run(_execute_maintenance_statement(database_url, statement_format))


def drop_database(database_url: str) -> None:
    statement_format = "DROP DATABASE IF EXISTS %I WITH (FORCE)"
    asyncio.run(_execute_maintenance_statement(database_url, statement_format))


@contextmanager
def create_temporary_database(server_url: str, *, name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new migrated database on the server of `server_url`, then drop it."""
    database_url = replace_database_name(server_url, f"{name_prefix}_{secrets.token_hex(6)}")
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


async def _execute_maintenance_statement(database_url: str, statement_format: str) -> None:
    """Execute `statement_format` with `%I` replaced by the database name of `database_url`."""
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    connection = await asyncpg.connect(build_dsn(maintenance_url))
    try:
        statement = await connection.fetchval(
            "SELECT format($1, $2::text)", statement_format, make_url(database_url).database
        )
        await connection.execute(statement)
    finally:
        await connection.close()
