"""Dependency aliases for route signatures.

The functions are `async` because FastAPI runs synchronous dependencies in a thread pool.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from tongban.accounts.actor import Actor
from tongban.accounts.sessions import SessionUser, authenticate_token
from tongban.app_context import Adapters, get_app_context
from tongban.errors import ForbiddenError, InvalidInputError, UnauthorizedError
from tongban.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_app_context(connection).settings


async def get_adapters(connection: HTTPConnection) -> Adapters:
    return get_app_context(connection).adapters


async def get_current_time(connection: HTTPConnection) -> datetime:
    return get_app_context(connection).adapters.clock.get_current_time()


async def open_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_app_context(connection).session_factory() as db_session:
        yield db_session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppAdapters = Annotated[Adapters, Depends(get_adapters)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
# scope="function" returns the connection to the pool before a slow client reads the response.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]


async def get_authenticated_user(
    connection: HTTPConnection,
    db_session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> SessionUser:
    if credentials is None:
        raise UnauthorizedError("invalid_session", "The Authorization header has no bearer token")
    context = get_app_context(connection)
    return await authenticate_token(
        db_session,
        credentials.credentials,
        secret_key=context.settings.secret_key,
        now=context.adapters.clock.get_current_time(),
    )


AuthenticatedUser = Annotated[SessionUser, Depends(get_authenticated_user)]


async def get_company_user(user: AuthenticatedUser) -> Actor:
    if user.actor is None:
        raise ForbiddenError("company_required", f"user_id={user.id} belongs to no company")
    return user.actor


CompanyUser = Annotated[Actor, Depends(get_company_user)]


async def get_admin_user(user: CompanyUser) -> Actor:
    if not user.is_admin:
        raise ForbiddenError(
            "admin_required", f"user_id={user.id} has role={user.role}, expected admin"
        )
    return user


AdminUser = Annotated[Actor, Depends(get_admin_user)]


async def reject_nul_in_parameters(connection: HTTPConnection) -> None:
    """Reject NUL in path and query parameters. URL decoding has already replaced surrogates."""
    for name, value in (*connection.path_params.items(), *connection.query_params.multi_items()):
        if "\x00" in str(value):
            raise InvalidInputError("invalid_character", "Parameter contains NUL", field=name)
