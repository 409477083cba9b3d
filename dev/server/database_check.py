"""Checks of the developer's PostgreSQL. Each failure exits with one line that names the fix."""

import asyncpg

from tongban.database import CONNECT_TIMEOUT_SECONDS, build_dsn
from tongban.provisioning import MAINTENANCE_DATABASE_NAME, replace_database_name

CREATE_ROLE_COMMAND = "sudo -u postgres createuser --createdb $USER"
ROLE_QUERY = "SELECT rolname, rolcreatedb OR rolsuper FROM pg_roles WHERE rolname = current_user"


async def is_database_present(database_url: str) -> bool:
    try:
        connection = await _open_connection(database_url)
    except asyncpg.InvalidCatalogNameError:
        return False
    await connection.close()
    return True


async def check_role_can_create_databases(database_url: str) -> None:
    connection = await _open_connection(
        replace_database_name(database_url, MAINTENANCE_DATABASE_NAME)
    )
    try:
        role_name, can_create_databases = await connection.fetchrow(ROLE_QUERY)
    finally:
        await connection.close()
    if not can_create_databases:
        raise SystemExit(
            f"The PostgreSQL role {role_name} cannot create databases: "
            f"""run `sudo -u postgres psql -c 'ALTER ROLE "{role_name}" CREATEDB'`."""
        )


async def _open_connection(database_url: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(build_dsn(database_url), timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, asyncpg.CannotConnectNowError):
        raise SystemExit(
            "PostgreSQL is not reachable: start it (for example `sudo service postgresql start`) "
            "or set DATABASE_URL to a running server."
        ) from None
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise SystemExit(
            f"PostgreSQL refused the login ({error.message}): run `{CREATE_ROLE_COMMAND}` "
            "or set DATABASE_URL with a valid user and password."
        ) from None
