import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from tongban.job_registry import JOBS_BY_NAME
from tongban.jobs import Job, JobContext

logger = logging.getLogger(__name__)


class InMemoryJobQueue:
    """Runs each job in the API's event loop, when it is enqueued and at its interval."""

    def __init__(self) -> None:
        self.enqueued_events = {job_name: asyncio.Event() for job_name in JOBS_BY_NAME}

    def enqueue_job(self, job_name: str) -> None:
        self.enqueued_events[job_name].set()

    @asynccontextmanager
    async def run_jobs(self, context: JobContext) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(self._run_job_loop(job, context))
                for job in JOBS_BY_NAME.values()
            ]
            yield
            for task in tasks:
                task.cancel()

    async def _run_job_loop(self, job: Job, context: JobContext) -> None:
        enqueued_event = self.enqueued_events[job.name]
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(job.interval.total_seconds()):
                    await enqueued_event.wait()
            enqueued_event.clear()
            try:
                await job.function(context)
            except Exception:
                logger.exception("job_name=%s failed", job.name)
