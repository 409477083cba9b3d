"""Concurrent clients that, like the app, repeat a request until the server acknowledges it."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx

from fault_tests.processes import TIMEOUT_SECONDS
from tests.support.polling import wait_until

WRITER_COUNT = 4
RETRY_DELAY_SECONDS = 0.2


def build_file_content(task_id):
    """Return content that is unique to `task_id` and longer than one chunk of the storage."""
    return task_id.encode() * 8000


class Workload:
    """Each iteration uploads a file, creates a task with it, comments and sets the status.

    A task's id is also its title and the name of its file.
    """

    def __init__(self, client, project_id, assignee):
        self.client = client
        self.project_id = project_id
        self.assignee = assignee
        self.acknowledged_task_ids = []
        self.failures = []

    @asynccontextmanager
    async def run_writers(self):
        """Write until the block ends or calls the yielded function."""
        stop_requested = asyncio.Event()

        async def write_until_stopped():
            while not stop_requested.is_set():
                await self.write_task()

        async def stop_writers():
            stop_requested.set()
            await asyncio.wait(writers)

        async with asyncio.TaskGroup() as task_group:
            writers = [task_group.create_task(write_until_stopped()) for _ in range(WRITER_COUNT)]
            await self.wait_for_writes()
            yield stop_writers
            await stop_writers()

    async def wait_for_writes(self):
        """Wait for more iterations than can be in progress, so that some start after this call."""
        expected_count = len(self.acknowledged_task_ids) + 2 * WRITER_COUNT
        await wait_until(lambda: len(self.acknowledged_task_ids) >= expected_count, TIMEOUT_SECONDS)

    async def wait_for_failures(self):
        await wait_until(lambda: len(self.failures) >= 2 * WRITER_COUNT, TIMEOUT_SECONDS)

    async def write_task(self):
        task_id = str(uuid4())
        file_part = (task_id, build_file_content(task_id))
        attachment = await self._send_with_retries("POST", "/media", files={"file": file_part})
        task = {
            "id": task_id,
            "title": task_id,
            "projectId": self.project_id,
            "assigneeId": self.assignee["id"],
            "attachmentKeys": [attachment["key"]],
        }
        comment = {"id": str(uuid4()), "text": "The quote is attached."}
        await self._send_with_retries("POST", "/tasks", json=task)
        await self._send_with_retries("POST", f"/tasks/{task_id}/comments", json=comment)
        await self._send_with_retries("PATCH", f"/tasks/{task_id}", json={"status": "doing"})
        self.acknowledged_task_ids.append(task_id)
        return task_id

    async def _send_with_retries(self, method, url, **request_options):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                try:
                    response = await self.client.request(method, url, **request_options)
                except httpx.TransportError:
                    self.failures.append("network_error")
                else:
                    if not response.is_server_error:
                        return response.raise_for_status().json()
                    self.failures.append(response.json()["code"])
                await asyncio.sleep(RETRY_DELAY_SECONDS)
