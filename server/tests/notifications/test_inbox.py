from uuid import UUID

import pytest

from tongban.notifications.kinds import NotificationTarget, TargetType


async def list_notifications(client, **parameters):
    response = await client.get("/notifications", params=parameters)
    return response.raise_for_status().json()["items"]


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_inbox_lists_newest_first(notify_recipient, recipient_client):
    await notify_recipient("taskAssigned")
    await notify_recipient("mentioned")

    items = await list_notifications(recipient_client)

    assert [item["kind"] for item in items] == ["mentioned", "taskAssigned"]


async def test_notification_names_its_actor_and_target(notify_recipient, recipient_client, task):
    await notify_recipient()

    [item] = await list_notifications(recipient_client)

    assert (item["actorName"], item["targetTitle"]) == ("Zhou Wen", "Order chairs")
    assert (item["targetType"], item["targetId"]) == ("task", str(task.id))


async def test_read_notification_leaves_the_unread_list(notify_recipient, recipient_client):
    await notify_recipient()
    await notify_recipient()
    newer, older = await list_notifications(recipient_client)

    await recipient_client.post(f"/notifications/{newer['id']}/read")

    assert await list_notifications(recipient_client, unreadOnly=True) == [older]
    assert await get_unread_count(recipient_client) == 1


async def test_mark_all_read_affects_only_the_caller(
    notify_recipient, recipient_client, create_user, create_client
):
    admin = await create_user(role="admin")
    await notify_recipient()
    await notify_recipient(user=admin)

    await recipient_client.post("/notifications/read")

    assert await get_unread_count(recipient_client) == 0
    assert await get_unread_count(await create_client(admin)) == 1


async def test_marking_one_record_read_leaves_the_others(
    notify_recipient, recipient_client, project, task
):
    await notify_recipient("taskAssigned")
    await notify_recipient(
        "projectMemberAdded",
        target=NotificationTarget(TargetType.PROJECT, project.id, project.name),
    )

    await recipient_client.post("/notifications/read", params={"targetId": str(task.id)})

    [item] = await list_notifications(recipient_client, unreadOnly=True)
    assert item["kind"] == "projectMemberAdded"


async def test_next_approver_sees_who_submitted_the_request(approval_team, pending_request):
    await approval_team.first_approver.send_action(pending_request, "approve", 1)

    [item] = await list_notifications(approval_team.second_approver.client)

    assert (item["kind"], item["submitterName"]) == ("approvalRequired", "Chen Jie")


async def test_notification_of_another_company_is_not_found(
    notify_recipient, recipient_client, create_user, create_company, create_client
):
    await notify_recipient()
    [item] = await list_notifications(recipient_client)
    other_client = await create_client(
        await create_user(company=await create_company(), role="admin")
    )

    response = await other_client.post(f"/notifications/{item['id']}/read")

    assert response.status_code == 404
    assert await list_notifications(other_client) == []
    assert await get_unread_count(recipient_client) == 1


async def test_removed_member_no_longer_sees_the_notifications_of_a_project(
    notify_recipient, recipient, recipient_client, manager_client, project
):
    project_target = NotificationTarget(TargetType.PROJECT, project.id, project.name)
    await notify_recipient("projectMemberAdded", target=project_target)
    await notify_recipient("mentioned")
    assert await get_unread_count(recipient_client) == 2

    await manager_client.delete(f"/projects/{project.id}/members/{recipient.id}")

    assert await list_notifications(recipient_client) == []
    assert await get_unread_count(recipient_client) == 0


async def test_request_notification_requires_taking_part(
    notify_recipient, recipient_client, pending_request
):
    target = NotificationTarget(TargetType.REQUEST, UUID(pending_request["id"]), "Leave")

    await notify_recipient("approvalRequired", target=target)

    assert await list_notifications(recipient_client) == []


async def test_notification_outlives_its_deleted_task(
    notify_recipient, recipient_client, manager_client, task
):
    await notify_recipient()

    (await manager_client.delete(f"/tasks/{task.id}")).raise_for_status()

    assert len(await list_notifications(recipient_client)) == 1


@pytest.mark.parametrize("url", ["/notifications", "/notifications/unread-count"])
async def test_statement_count_is_independent_of_row_count(
    notify_recipient, recipient_client, count_statements, url
):
    initial_count = await count_statements(recipient_client, url)
    for _ in range(5):
        await notify_recipient()

    assert await count_statements(recipient_client, url) == initial_count
