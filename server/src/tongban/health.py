from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tongban.dependencies import DatabaseSession
from tongban.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    """`service` lets the app tell a Tongban server from any other that answers 200."""

    status: Literal["ok"] = "ok"
    service: Literal["tongban"] = "tongban"


@router.get("/health")
async def get_health(db_session: DatabaseSession) -> HealthResponse:
    await db_session.execute(select(1))
    return HealthResponse()
