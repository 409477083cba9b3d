"""Requests to run a background job, sent once the requesting transaction has committed."""

from typing import Any, Protocol

from sqlalchemy.ext.asyncio import AsyncSession

PENDING_JOB_NAMES_KEY = "pending_job_names"


class JobQueue(Protocol):
    def enqueue_job(self, job_name: str) -> None:
        """Request a run of `job_name` without blocking or raising.

        A request may be lost; the job's next periodic run then does the work.
        """


class JobEnqueuingSession(AsyncSession):
    """A session that passes the jobs of `enqueue_after_commit` to `job_queue` on commit."""

    def __init__(self, *, job_queue: JobQueue, **session_options: Any) -> None:
        super().__init__(**session_options)
        self.job_queue = job_queue

    async def commit(self) -> None:
        await super().commit()
        for job_name in self.info.pop(PENDING_JOB_NAMES_KEY, ()):
            self.job_queue.enqueue_job(job_name)


def enqueue_after_commit(db_session: AsyncSession, job_name: str) -> None:
    db_session.info.setdefault(PENDING_JOB_NAMES_KEY, set()).add(job_name)
