from uuid import UUID

import pytest

from tests.support.responses import get_json
from tongban.notifications.kinds import NotificationTarget, TargetType


async def list_notifications(client, **params):
    return (await get_json(client, "/notifications", **params))["items"]


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_inbox_lists_newest_first(notify_member, member_client):
    await notify_member("taskAssigned")
    await notify_member("mentioned")

    items = await list_notifications(member_client)

    assert [item["kind"] for item in items] == ["mentioned", "taskAssigned"]


async def test_notification_names_its_actor_and_target(notify_member, member_client, task):
    await notify_member()

    [item] = await list_notifications(member_client)

    assert (item["actorName"], item["targetTitle"]) == ("Zhou Wen", "Order chairs")
    assert (item["targetType"], item["targetId"]) == ("task", str(task.id))


async def test_read_notification_leaves_the_unread_list(notify_member, member_client):
    await notify_member()
    await notify_member()
    newer, older = await list_notifications(member_client)

    await member_client.post(f"/notifications/{newer['id']}/read")

    assert await list_notifications(member_client, unreadOnly=True) == [older]
    assert await get_unread_count(member_client) == 1


async def test_mark_all_read_affects_only_the_caller(
    notify_member, member_client, create_user, create_client
):
    admin = await create_user(role="admin")
    await notify_member()
    await notify_member(user=admin)

    await member_client.post("/notifications/read")

    assert await get_unread_count(member_client) == 0
    assert await get_unread_count(await create_client(admin)) == 1


async def test_marking_one_record_read_leaves_the_others(
    notify_member, member_client, project, task
):
    await notify_member("taskAssigned")
    await notify_member(
        "projectMemberAdded",
        target=NotificationTarget(TargetType.PROJECT, project.id, project.name),
    )

    await member_client.post("/notifications/read", params={"targetId": str(task.id)})

    [item] = await list_notifications(member_client, unreadOnly=True)
    assert item["kind"] == "projectMemberAdded"


async def test_next_approver_sees_who_submitted_the_request(approval_team, pending_request):
    await approval_team.first_approver.send_action(pending_request, "approve", 1)

    [item] = await list_notifications(approval_team.second_approver.client)

    assert (item["kind"], item["submitterName"]) == ("approvalRequired", "Chen Jie")


async def test_notification_of_another_company_is_not_found(
    notify_member, member_client, other_company_client
):
    await notify_member()
    [item] = await list_notifications(member_client)

    response = await other_company_client.post(f"/notifications/{item['id']}/read")

    assert response.status_code == 404
    assert await list_notifications(other_company_client) == []
    assert await get_unread_count(member_client) == 1


async def test_removed_member_no_longer_sees_the_notifications_of_a_project(
    notify_member, member, member_client, manager_client, project
):
    project_target = NotificationTarget(TargetType.PROJECT, project.id, project.name)
    await notify_member("projectMemberAdded", target=project_target)
    await notify_member("mentioned")
    assert await get_unread_count(member_client) == 2

    await manager_client.delete(f"/projects/{project.id}/members/{member.id}")

    assert await list_notifications(member_client) == []
    assert await get_unread_count(member_client) == 0


async def test_request_notification_requires_taking_part(
    notify_member, member_client, pending_request
):
    target = NotificationTarget(TargetType.REQUEST, UUID(pending_request["id"]), "Leave")

    await notify_member("approvalRequired", target=target)

    assert await list_notifications(member_client) == []


async def test_notification_outlives_its_deleted_task(
    notify_member, member_client, manager_client, task
):
    await notify_member()

    (await manager_client.delete(f"/tasks/{task.id}")).raise_for_status()

    assert len(await list_notifications(member_client)) == 1


@pytest.mark.parametrize("url", ["/notifications", "/notifications/unread-count"])
async def test_statement_count_is_independent_of_row_count(
    notify_member, member_client, count_statements, url
):
    initial_count = await count_statements(member_client, url)
    for _ in range(5):
        await notify_member()

    assert await count_statements(member_client, url) == initial_count
