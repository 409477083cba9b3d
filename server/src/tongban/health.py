from typing import Literal

from asyncpg import PostgresError
from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from tongban.dependencies import DatabaseSession
from tongban.errors import ServiceUnavailableError
from tongban.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    """`service` lets the app tell a Tongban server from any other that answers 200."""

    status: Literal["ok"] = "ok"
    service: Literal["tongban"] = "tongban"


@router.get("/health")
async def get_health(db_session: DatabaseSession) -> HealthResponse:
    try:
        await db_session.execute(select(1))
    except (OSError, PostgresError, SQLAlchemyError) as error:
        raise ServiceUnavailableError(
            "database_unavailable", "The database does not answer"
        ) from error
    return HealthResponse()
