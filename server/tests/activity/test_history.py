import pytest


@pytest.fixture
async def task(create_task, manager, member, project):
    return await create_task(
        assignee=member, creator=manager, project=project, title="Order chairs"
    )


async def get_entries(client, parent_url):
    return (await client.get(f"{parent_url}/activity")).json()["items"]


async def get_changes(client, parent_url):
    entries = await get_entries(client, parent_url)
    return [(row["kind"], row["field"], row["oldValue"], row["newValue"]) for row in entries]


async def test_project_history_lists_newest_first(member, manager_client):
    project = (await manager_client.post("/projects", json={"name": "Office"})).json()
    url = f"/projects/{project['id']}"
    await manager_client.patch(url, json={"dueDate": "2027-04-01"})
    await manager_client.post(f"{url}/members", json={"userIds": [str(member.id)]})
    await manager_client.delete(f"{url}/members/{member.id}")
    await manager_client.post(f"{url}/archive")
    await manager_client.post(f"{url}/unarchive")

    assert await get_changes(manager_client, url) == [
        ("projectUnarchived", None, None, None),
        ("projectArchived", None, None, None),
        ("memberRemoved", None, "Chen Jie", None),
        ("memberAdded", None, None, "Chen Jie"),
        ("projectUpdated", "dueDate", None, "2027-04-01"),
        ("projectCreated", None, None, None),
    ]


async def test_unchanged_value_is_not_recorded(project, manager_client):
    await manager_client.patch(f"/projects/{project.id}", json={"name": project.name})

    assert await get_entries(manager_client, f"/projects/{project.id}") == []


async def test_long_value_is_truncated(project, manager_client):
    await manager_client.patch(f"/projects/{project.id}", json={"description": "长" * 10_000})

    (entry,) = await get_entries(manager_client, f"/projects/{project.id}")

    assert entry["newValue"] == "长" * 200 + "…"


async def test_project_history_names_actor_and_task(project, task, member_client):
    await member_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    (entry,) = await get_entries(member_client, f"/projects/{project.id}")

    assert (entry["actorName"], entry["taskTitle"]) == ("Chen Jie", "Order chairs")
    assert (entry["field"], entry["oldValue"], entry["newValue"]) == ("status", "todo", "doing")


async def test_task_history_has_only_its_changes_with_user_names(
    manager, project, task, manager_client
):
    await manager_client.patch(f"/projects/{project.id}", json={"name": "Office move"})
    await manager_client.patch(f"/tasks/{task.id}", json={"assigneeId": str(manager.id)})

    assert await get_changes(manager_client, f"/tasks/{task.id}") == [
        ("taskUpdated", "assigneeId", "Chen Jie", "Zhou Wen")
    ]


async def test_deleted_task_leaves_only_its_deletion(project, task, manager_client):
    await manager_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    await manager_client.delete(f"/tasks/{task.id}")

    assert await get_changes(manager_client, f"/projects/{project.id}") == [
        ("taskDeleted", None, "Order chairs", None)
    ]


async def test_history_of_moved_task_outlives_former_project(project, task, manager_client):
    await manager_client.patch(f"/tasks/{task.id}", json={"status": "doing"})
    await manager_client.patch(f"/tasks/{task.id}", json={"projectId": None})

    await manager_client.delete(f"/projects/{project.id}")

    entries = await get_entries(manager_client, f"/tasks/{task.id}")
    assert [entry["field"] for entry in entries] == ["projectId", "status"]


async def test_name_of_invisible_project_is_omitted(
    create_project, create_task, manager, project, manager_client, member_client
):
    confidential_project = await create_project(manager=manager, name="Confidential")
    task = await create_task(assignee=manager, project=confidential_project)

    await manager_client.patch(f"/tasks/{task.id}", json={"projectId": str(project.id)})

    (manager_entry,) = await get_entries(manager_client, f"/tasks/{task.id}")
    (member_entry,) = await get_entries(member_client, f"/tasks/{task.id}")
    assert manager_entry["oldValue"] == "Confidential"
    assert (member_entry["oldValue"], member_entry["newValue"]) == (None, project.name)


async def test_non_member_cannot_read_task_history(create_user, create_client, task):
    client = await create_client(await create_user())

    assert (await client.get(f"/tasks/{task.id}/activity")).status_code == 404


async def test_other_company_cannot_read_task_history(other_company_client, task):
    assert (await other_company_client.get(f"/tasks/{task.id}/activity")).status_code == 404


async def test_statement_count_is_independent_of_entry_count(
    manager, project, task, manager_client, count_statements
):
    url = f"/projects/{project.id}/activity"
    expected_count = await count_statements(manager_client, url)
    changes = {"title": "Order desks", "priority": "high", "assigneeId": str(manager.id)}
    await manager_client.patch(f"/tasks/{task.id}", json=changes)

    assert await count_statements(manager_client, url) == expected_count
