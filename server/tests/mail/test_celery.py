"""The API, a Celery worker and an SMTP server together. REDIS_URL selects the broker."""

import pytest
from celery.contrib.testing.worker import start_worker

from tests.support.polling import wait_until
from tongban.celery_jobs import CeleryJobQueue, create_worker_app
from tongban.clock import SystemClock
from tongban.job_registry import JOBS_BY_NAME
from tongban.mail.service import DELIVERY_JOB_NAME


@pytest.fixture
def clock():
    """The worker's clock, with which it decides whether a code's e-mail has expired."""
    return SystemClock()


@pytest.fixture
def job_queue(production_settings):
    return CeleryJobQueue(production_settings)


@pytest.fixture
def worker_app(production_settings):
    celery_app = create_worker_app(production_settings)
    celery_app.conf.broker_transport_options = {"polling_interval": 0.05}
    celery_app.conf.worker_hijack_root_logger = False
    with start_worker(celery_app, perform_ping_check=False, shutdown_timeout=60):
        yield celery_app


async def post_code_request(create_client):
    client = await create_client()
    return await client.post("/auth/code/request", json={"email": "li@test.example"})


@pytest.mark.usefixtures("worker_app")
async def test_worker_retries_until_the_smtp_server_accepts_the_code(create_client, smtp_server):
    smtp_server.handler.rejections["MAIL"] = ["451 Try again later"] * 2

    await post_code_request(create_client)

    [message] = await wait_until(lambda: smtp_server.handler.messages)
    assert message["To"] == "li@test.example"


async def test_periodic_run_delivers_an_email_that_was_never_enqueued(
    worker_app, create_outgoing_email, smtp_server
):
    await create_outgoing_email(subject="Invitation")
    schedule_entry = worker_app.conf.beat_schedule[DELIVERY_JOB_NAME]

    worker_app.send_task(schedule_entry["task"], schedule_entry["args"])

    [message] = await wait_until(lambda: smtp_server.handler.messages)
    assert message["Subject"] == "Invitation"


def test_beat_schedules_every_job_at_its_interval(production_settings):
    schedule = create_worker_app(production_settings).conf.beat_schedule

    assert {name: entry["schedule"] for name, entry in schedule.items()} == {
        name: job.interval for name, job in JOBS_BY_NAME.items()
    }


class TestUnreachableBroker:
    @pytest.fixture
    def broker_url(self, closed_port):
        return f"redis://127.0.0.1:{closed_port}"

    async def test_write_succeeds_and_its_email_stays_queued(
        self, create_client, get_queued_emails, caplog
    ):
        caplog.set_level("WARNING", logger="tongban")

        response = await post_code_request(create_client)

        await wait_until(lambda: "waits for its periodic run" in caplog.text)
        assert response.status_code == 200
        assert len(await get_queued_emails()) == 1
