"""The notifications, history entries and live events of task writes."""

from uuid import uuid4

from tongban.notifications.kinds import NotificationKind


async def list_activity_kinds(client, path):
    response = await client.get(f"{path}/activity")
    return [activity["kind"] for activity in response.raise_for_status().json()["items"]]


async def test_repeated_create_notifies_the_assignee_once(
    manager_client, task_body, member, get_notification_kinds
):
    body = task_body | {"id": str(uuid4())}

    for _ in range(2):
        await manager_client.post("/tasks", json=body)

    assert await get_notification_kinds(member) == [NotificationKind.TASK_ASSIGNED]


async def test_self_assignment_notifies_nobody(member_client, task_body, member, get_notifications):
    await member_client.post("/tasks", json=task_body)

    assert await get_notifications(member) == []


async def test_repeated_completion_notifies_the_creator_once(
    member_client, task, manager, get_notification_kinds
):
    for _ in range(2):
        await member_client.patch(f"/tasks/{task.id}", json={"status": "done"})

    assert await get_notification_kinds(manager) == [NotificationKind.TASK_COMPLETED]


async def test_bulk_reassignment_causes_one_notification_a_person(
    create_task, manager_client, project, member, other_member, get_notifications
):
    tasks = [await create_task(project=project, assignee=member) for _ in range(3)]
    changes = [{"id": str(task.id), "assigneeId": str(other_member.id)} for task in tasks]

    await manager_client.post("/tasks/bulk-update", json={"tasks": changes})

    assert len(await get_notifications(other_member)) == 1


async def test_task_history_lists_each_write_newest_first(manager_client, task_body):
    path = f"/tasks/{(await manager_client.post('/tasks', json=task_body)).json()['id']}"

    await manager_client.patch(path, json={"status": "doing", "title": task_body["title"]})
    await manager_client.post(f"{path}/checklist-items", json={"text": "Count the desks"})

    kinds = await list_activity_kinds(manager_client, path)
    assert kinds == ["checklistItemAdded", "taskUpdated", "taskCreated"]


async def test_deletion_replaces_the_tasks_entries_in_the_project_history(manager_client, task):
    await manager_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    await manager_client.delete(f"/tasks/{task.id}")

    kinds = await list_activity_kinds(manager_client, f"/projects/{task.project_id}")
    assert kinds == ["taskDeleted"]


async def test_move_is_recorded_in_both_projects(create_project, manager_client, task, manager):
    target = await create_project(manager=manager, members=[])
    source_path = f"/projects/{task.project_id}"

    await manager_client.patch(f"/tasks/{task.id}", json={"projectId": str(target.id)})

    assert await list_activity_kinds(manager_client, source_path) == ["taskMovedOut"]
    assert "taskUpdated" in await list_activity_kinds(manager_client, f"/projects/{target.id}")


async def test_status_change_is_published_to_project_members_only(
    member_client, task, other_member, non_member, get_published_tags
):
    await member_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    expected_tags = {f"Task:{task.id}", f"Project:{task.project_id}", "Activity"}
    assert await get_published_tags(other_member) == expected_tags
    assert await get_published_tags(non_member) == set()


async def test_reassignment_is_published_to_the_user_who_loses_access(
    create_task, manager_client, manager, member, non_member, get_published_tags
):
    task = await create_task(creator=manager, assignee=member)

    await manager_client.patch(f"/tasks/{task.id}", json={"assigneeId": str(non_member.id)})

    assert f"Task:{task.id}" in await get_published_tags(member)
