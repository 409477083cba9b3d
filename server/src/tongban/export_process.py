"""Exports run in a child process, because a thread would hold the event loop's interpreter lock."""

import asyncio
import traceback
from collections.abc import Callable

from anyio import CapacityLimiter, to_process
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.database import open_standalone_session
from tongban.spreadsheets import Sheet, build_workbook

# With two processes, a short export does not wait for a long one.
EXPORT_PROCESS_LIMITER = CapacityLimiter(2)

SheetBuilder = Callable[[AsyncSession], list[Sheet]]


async def export_workbook(database_url: str, build_sheets: SheetBuilder) -> bytes:
    """Return an XLSX file from one snapshot of the database. `build_sheets` must be picklable."""
    return await to_process.run_sync(
        _run_export, database_url, build_sheets, cancellable=True, limiter=EXPORT_PROCESS_LIMITER
    )


def _run_export(database_url: str, build_sheets: SheetBuilder) -> bytes:
    try:
        return asyncio.run(_build_snapshot_workbook(database_url, build_sheets))
    except Exception as error:
        # Pickling drops the traceback, which the parent process has to log.
        error.add_note(traceback.format_exc())
        raise


async def _build_snapshot_workbook(database_url: str, build_sheets: SheetBuilder) -> bytes:
    async with open_standalone_session(database_url) as db_session:
        await db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        return await build_workbook(build_sheets(db_session))
