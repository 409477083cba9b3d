"""The tests share one installation, and each restores the service that it interrupts."""

import asyncio
from collections import Counter

from fault_tests.assertions import (
    assert_logs_have_no_secret,
    assert_served_files_are_complete,
    assert_write_is_published,
    assert_writes_are_stored_once,
    count_emails_by_task_id,
    open_event_socket,
)
from fault_tests.processes import TIMEOUT_SECONDS
from tests.support.polling import wait_until
from tongban.notifications.event_socket import CloseCode


async def test_killed_api_workers_lose_no_write(installation, workload, token):
    async with open_event_socket(installation.api_url, token) as socket, workload.run_writers():
        for pid in installation.get_api_worker_pids():
            await installation.kill_api_worker(pid)
            await workload.wait_for_writes()
        await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)

    async with open_event_socket(installation.api_url, token) as new_socket:
        await assert_write_is_published(new_socket, workload)
    await assert_writes_are_stored_once(installation, workload)
    await assert_served_files_are_complete(installation, workload)
    email_counts = await count_emails_by_task_id(installation, workload)
    assert email_counts == Counter(workload.acknowledged_task_ids)


async def test_postgresql_crash_loses_no_write(installation, workload, token):
    worker_pids = installation.get_api_worker_pids()

    async with open_event_socket(installation.api_url, token) as socket, workload.run_writers():
        async with installation.postgresql.simulate_outage():
            await workload.wait_for_failures()
            await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
            health_response = await workload.client.get("/health")
        await workload.wait_for_writes()

    assert health_response.status_code == 503
    assert "database_unavailable" in workload.failures
    assert socket.close_code == CloseCode.TRY_AGAIN_LATER
    async with open_event_socket(installation.api_url, token) as new_socket:
        await assert_write_is_published(new_socket, workload)
    assert installation.get_api_worker_pids() == worker_pids
    await assert_writes_are_stored_once(installation, workload)
    await assert_served_files_are_complete(installation, workload)
    await assert_logs_have_no_secret(installation, token)
    # An e-mail is sent again if the crash came between its delivery and the commit.
    email_counts = await count_emails_by_task_id(installation, workload)
    assert set(email_counts) == set(workload.acknowledged_task_ids)


async def test_redis_outage_only_delays_email(installation, workload, token):
    async with workload.run_writers() as stop_writers, installation.redis.simulate_outage():
        await workload.wait_for_writes()
        async with open_event_socket(installation.api_url, token) as socket:
            await assert_write_is_published(socket, workload)
        # With no write after the outage, only Celery beat can start the delivery.
        await stop_writers()

    assert workload.failures == []
    await assert_writes_are_stored_once(installation, workload)
    email_counts = await count_emails_by_task_id(installation, workload)
    assert email_counts == Counter(workload.acknowledged_task_ids)


async def test_smtp_outage_only_delays_email(installation, workload):
    async with workload.run_writers() as stop_writers:
        with installation.smtp.simulate_outage():
            await workload.wait_for_writes()
            await stop_writers()
            await wait_until(
                lambda: "MailerUnavailableError" in installation.worker.read_log(), TIMEOUT_SECONDS
            )

    assert workload.failures == []
    await assert_writes_are_stored_once(installation, workload)
    # An e-mail is sent again if the server stopped between accepting it and replying.
    email_counts = await count_emails_by_task_id(installation, workload)
    assert set(email_counts) == set(workload.acknowledged_task_ids)


async def test_unwritable_media_directory_fails_only_uploads(installation, workload, token):
    async with workload.run_writers():
        with installation.deny_media_writes():
            await workload.wait_for_failures()
            await assert_served_files_are_complete(installation, workload)
        await workload.wait_for_writes()

    assert set(workload.failures) == {"media_storage_unavailable"}
    await assert_writes_are_stored_once(installation, workload)
    await assert_served_files_are_complete(installation, workload)
    await assert_logs_have_no_secret(installation, token)
