"""Background jobs on Celery: the API's producer and the worker's application."""

import asyncio
import logging
import time
from concurrent.futures import ThreadPoolExecutor

from celery import Celery
from sqlalchemy import make_url

from tongban.clock import SystemClock
from tongban.database import create_database_engine, create_session_factory
from tongban.job_queue import JobQueue
from tongban.job_registry import JOBS_BY_NAME
from tongban.jobs import Job, JobContext
from tongban.mail.mailer import MailerUnavailableError, SmtpMailer
from tongban.media.storage import DiskMediaStorage
from tongban.settings import ProductionSettings

TASK_NAME = "tongban.run_job"
# The backoff of these retries spans the interval of the outbox's periodic run.
MAX_RETRY_COUNT = 5
BROKER_TIMEOUT_SECONDS = 1
# Requests for one job within this time merge into one run.
MIN_PUBLISH_INTERVAL_SECONDS = 0.2

logger = logging.getLogger(__name__)


def create_celery_app(settings: ProductionSettings) -> Celery:
    celery_app = Celery("tongban", broker=settings.redis_url, set_as_current=False)
    # One queue per database keeps installations that share a Redis server apart.
    celery_app.conf.task_default_queue = f"tongban.{make_url(settings.database_url).database}"
    return celery_app


class CeleryJobQueue:
    """Publishes from a thread of its own, so that a Redis outage delays no request."""

    def __init__(self, settings: ProductionSettings) -> None:
        self.celery_app = create_celery_app(settings)
        self.celery_app.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "max_retries": 0,
                "socket_timeout": BROKER_TIMEOUT_SECONDS,
                "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            },
        )
        self.executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-queue")
        # Merging requests for one job bounds the executor's backlog during an outage.
        self.pending_job_names: set[str] = set()

    def enqueue_job(self, job_name: str) -> None:
        if job_name not in self.pending_job_names:
            self.pending_job_names.add(job_name)
            self.executor.submit(self._publish_job, job_name)

    def _publish_job(self, job_name: str) -> None:
        self.pending_job_names.discard(job_name)
        try:
            self.celery_app.send_task(TASK_NAME, args=(job_name,))
        except Exception as error:
            # The executor would discard the exception unseen.
            logger.warning("job_name=%s waits for its periodic run: %r", job_name, error)
        time.sleep(MIN_PUBLISH_INTERVAL_SECONDS)


def create_worker_app(settings: ProductionSettings) -> Celery:
    """Return the Celery application of `celery worker` and `celery beat`."""
    job_queue = CeleryJobQueue(settings)
    celery_app = create_celery_app(settings)

    @celery_app.task(
        name=TASK_NAME,
        shared=False,
        autoretry_for=(MailerUnavailableError,),
        retry_backoff=True,
        max_retries=MAX_RETRY_COUNT,
    )
    def run_job(job_name: str) -> None:
        asyncio.run(_execute_job(JOBS_BY_NAME[job_name], settings, job_queue))

    celery_app.conf.beat_schedule = {
        job.name: {
            "task": TASK_NAME,
            "args": (job.name,),
            "schedule": job.interval,
            "options": {"expires": job.interval.total_seconds()},
        }
        for job in JOBS_BY_NAME.values()
    }
    return celery_app


async def _execute_job(job: Job, settings: ProductionSettings, job_queue: JobQueue) -> None:
    # An engine's connections belong to one event loop, and each run has a new loop.
    engine = create_database_engine(settings.database_url)
    context = JobContext(
        settings=settings,
        session_factory=create_session_factory(engine, job_queue),
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        media_storage=DiskMediaStorage(settings.media_directory),
    )
    try:
        await job.function(context)
    finally:
        await engine.dispose()
