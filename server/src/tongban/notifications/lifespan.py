from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tongban.app_context import AppContext


@asynccontextmanager
async def run_live_updates(app: FastAPI, context: AppContext) -> AsyncIterator[None]:
    yield
