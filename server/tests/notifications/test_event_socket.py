import asyncio
import json

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosed

from tests.support.polling import wait_until
from tongban.live_events import publish_event
from tongban.notifications.listener import APPLICATION_NAME
from tongban.notifications.models import LiveConnection

TIMEOUT_SECONDS = 20
TERMINATE_LISTENER_STATEMENT = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :application_name"
)


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_tags(socket):
    return (await receive_message(socket))["tags"]


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_tags(socket)
    return socket.close_code


@pytest.fixture
def publish_tags(session_factory):
    async def publish_tags(tags, **recipients):
        async with session_factory.begin() as db_session:
            publish_event(db_session, tags=tags, **recipients)

    return publish_tags


async def test_write_on_another_worker_reaches_the_socket(
    open_ready_socket, member, manager_client, task
):
    socket = await open_ready_socket(member)

    await manager_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    assert f"Task:{task.id}" in await receive_tags(socket)


async def test_socket_receives_only_the_events_of_its_user_and_company(
    open_ready_socket, publish_tags, member, manager, company, create_company
):
    socket = await open_ready_socket(member)

    await publish_tags(["Task"], user_ids=[manager.id])
    await publish_tags(["Project"], company_id=(await create_company()).id)
    await publish_tags(["User"], company_id=company.id)

    assert await receive_tags(socket) == ["User"]


@pytest.mark.parametrize("first_message", ['{"token": "invalid"}', "{}", "text", b"\x00"])
async def test_first_message_without_a_valid_token_closes_the_socket(open_socket, first_message):
    socket = await open_socket(first_message)

    assert await receive_close_code(socket) == 4401


async def test_idle_socket_receives_a_heartbeat(open_ready_socket, member, monkeypatch):
    monkeypatch.setattr("tongban.notifications.event_socket.HEARTBEAT_INTERVAL_SECONDS", 0.1)

    socket = await open_ready_socket(member)

    assert await receive_message(socket) == {"type": "heartbeat"}


async def test_sign_out_closes_only_the_socket_of_that_session(
    open_ready_socket, member, create_token, create_client
):
    token = await create_token(member)
    socket = await open_ready_socket(token=token)
    other_socket = await open_ready_socket(member)

    await (await create_client(token=token)).post("/auth/sign-out")

    assert await receive_close_code(socket) == 4401
    assert await receive_tags(other_socket) == ["Me"]


async def test_deactivation_closes_the_socket(
    open_ready_socket, member, create_user, create_client
):
    admin_client = await create_client(await create_user(role="admin"))
    socket = await open_ready_socket(member)

    await admin_client.patch(f"/users/{member.id}", json={"active": False})

    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    assert (socket.close_code, socket.close_reason) == (4403, "user_deactivated")


async def test_invitation_is_published_to_a_user_without_a_company(
    open_ready_socket, create_user, create_client
):
    admin_client = await create_client(await create_user(role="admin"))
    waiting_user = await create_user(company=None)
    socket = await open_ready_socket(waiting_user)

    await admin_client.post("/invitations", json={"emails": [waiting_user.email]})

    assert await receive_tags(socket) == ["Me"]


async def test_lost_listen_closes_sockets_and_resumes_without_a_restart(
    open_ready_socket, publish_tags, member, db_session
):
    socket = await open_ready_socket(member)

    await db_session.execute(TERMINATE_LISTENER_STATEMENT, {"application_name": APPLICATION_NAME})

    assert await receive_close_code(socket) == 1013
    new_socket = await open_ready_socket(member)
    await publish_tags(["Task"], user_ids=[member.id])
    assert await receive_tags(new_socket) == ["Task"]


async def test_open_sockets_can_exceed_the_database_pool_size(
    open_ready_socket, publish_tags, member, settings
):
    socket_count = 5 * settings.database_pool_size
    sockets = [await open_ready_socket(member) for _ in range(socket_count)]

    await publish_tags(["Task"], user_ids=[member.id])

    assert [await receive_tags(socket) for socket in sockets] == [["Task"]] * socket_count


async def test_email_resumes_after_the_socket_closes(
    open_ready_socket, member, count_rows, notify_member, run_email_job
):
    async def is_disconnected():
        return await count_rows(LiveConnection) == 0

    socket = await open_ready_socket(member)
    await socket.close()
    await wait_until(is_disconnected)

    await notify_member()

    assert len(await run_email_job()) == 1
