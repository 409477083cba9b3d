"""The guarantees that hold after every fault."""

import asyncio
import json
import re
from collections import Counter
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import select
from websockets.asyncio.client import connect

from fault_tests.processes import TIMEOUT_SECONDS
from fault_tests.workload import build_file_content
from tongban.comments.models import Comment
from tongban.database import open_standalone_session
from tongban.mail.models import OutgoingEmail
from tongban.media.models import Media
from tongban.notifications.kinds import NotificationKind
from tongban.notifications.models import Notification
from tongban.tasks.models import Task, TaskStatus

POLL_INTERVAL_SECONDS = 0.2
TASK_ID_PATTERN = re.compile(r"[0-9a-f-]{36}")


async def fetch_rows(installation, statement):
    async with open_standalone_session(installation.database_url) as db_session:
        return (await db_session.execute(statement)).all()


async def assert_writes_are_stored_once(installation, workload):
    tasks = select(Task.id).where(Task.project_id == UUID(workload.project_id))
    is_assignment = Notification.kind == NotificationKind.TASK_ASSIGNED
    statements = {
        "task": tasks,
        "status change": tasks.where(Task.status == TaskStatus.DOING),
        "attachment": tasks.join(Media, Media.task_id == Task.id),
        "comment": tasks.join(Comment, Comment.task_id == Task.id),
        "notification": tasks.join(Notification, Notification.target_id == Task.id).where(
            is_assignment
        ),
    }
    for write_name, statement in statements.items():
        task_ids = [str(row.id) for row in await fetch_rows(installation, statement)]
        assert Counter(task_ids) == Counter(workload.acknowledged_task_ids), write_name


async def assert_served_files_are_complete(installation, workload):
    """Request every stored key, including those of uploads that were never acknowledged."""
    statement = select(Media.key, Media.name, Media.task_id).where(
        Media.name.in_(workload.acknowledged_task_ids)
    )
    for key, name, task_id in await fetch_rows(installation, statement):
        response = await workload.client.get(f"/media/{key}")
        is_complete = response.content == build_file_content(name)
        is_refused = response.is_error and task_id is None
        assert is_complete or is_refused, f"name={name} status={response.status_code}"


async def count_emails_by_task_id(installation, workload):
    """Wait until no e-mail is queued, and count those that the SMTP server has accepted."""
    queued_emails = select(OutgoingEmail.recipient).union(
        select(Notification.target_title).where(Notification.is_email_pending)
    )
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while await fetch_rows(installation, queued_emails):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    subjects = installation.smtp.get_subjects(workload.assignee["email"])
    return Counter(TASK_ID_PATTERN.findall("\n".join(subjects)))


async def assert_logs_have_no_secret(installation, token):
    media_keys = [row.key for row in await fetch_rows(installation, select(Media.key))]
    logs = installation.read_application_logs()

    assert [secret for secret in (token, *media_keys) if secret in logs] == []


@asynccontextmanager
async def open_event_socket(api_url, token):
    url = f"{api_url.replace('http', 'ws')}/events"
    socket_options = {"open_timeout": TIMEOUT_SECONDS, "ping_interval": None, "max_queue": None}
    async with connect(url, proxy=None, **socket_options) as socket:
        await socket.send(json.dumps({"token": token}))
        assert json.loads(await socket.recv()) == {"type": "ready"}
        yield socket


async def assert_write_is_published(socket, workload):
    expected_tag = f"Task:{await workload.write_task()}"
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while expected_tag not in json.loads(await socket.recv()).get("tags", []):
            pass
