from uuid import uuid4

import pytest

from tests.support.dates import YESTERDAY
from tests.support.responses import get_error
from tests.tasks.helpers import get_task, list_titles

CHECKLIST_ITEM = {"id": str(uuid4()), "text": "Count the desks", "is_done": False}


async def send_every_write(client, task):
    """Send one request to each route that changes an existing task, and return the responses."""
    path = f"/tasks/{task.id}"
    item_path = f"{path}/checklist-items/{CHECKLIST_ITEM['id']}"
    bulk_change = {"id": str(task.id), "status": "done"}
    return [
        await client.patch(path, json={"status": "done"}),
        await client.post(f"{path}/attachments", json={"key": "0" * 32}),
        await client.post(f"{path}/checklist-items", json={"text": "Get two quotes"}),
        await client.patch(item_path, json={"isDone": True}),
        await client.delete(item_path),
        await client.post("/tasks/bulk-update", json={"tasks": [bulk_change]}),
        await client.post("/tasks/bulk-delete", json={"taskIds": [str(task.id)]}),
        await client.delete(path),
    ]


@pytest.mark.parametrize(
    ("relation", "has_project", "expected_status_codes"),
    [
        ("admin", True, [200, 200, 204]),
        ("manager", True, [200, 200, 204]),
        ("creator", True, [200, 200, 204]),
        ("assignee", True, [200, 200, 403]),
        ("member", True, [200, 403, 403]),
        ("non_member", True, [404, 404, 404]),
        ("admin", False, [200, 200, 204]),
        ("creator", False, [200, 200, 204]),
        ("assignee", False, [200, 200, 403]),
        ("manager", False, [404, 404, 404]),
    ],
)
async def test_rights_to_read_edit_and_delete(
    create_user,
    create_project,
    create_task,
    create_client,
    relation,
    has_project,
    expected_status_codes,
):
    members = {name: await create_user() for name in ("creator", "assignee", "member")}
    users = members | {
        "admin": await create_user(role="admin"),
        "manager": await create_user(role="manager"),
        "non_member": await create_user(),
    }
    project = await create_project(manager=users["manager"], members=members.values())
    task = await create_task(
        project=project if has_project else None,
        creator=users["creator"],
        assignee=users["assignee"],
    )
    client = await create_client(users[relation])

    responses = [
        await client.get(f"/tasks/{task.id}"),
        await client.patch(f"/tasks/{task.id}", json={"status": "done"}),
        await client.delete(f"/tasks/{task.id}"),
    ]

    assert [response.status_code for response in responses] == expected_status_codes


async def test_response_lists_the_allowed_actions(member_client, task):
    assert (await get_task(member_client, task))["allowedActions"] == ["edit", "comment"]


async def test_former_member_does_not_see_own_done_task(
    create_task, create_client, project, non_member
):
    await create_task(project=project, assignee=non_member, status="done")

    assert await list_titles(await create_client(non_member), segment="mine") == []


@pytest.fixture
async def archived_task(create_project, create_task, manager, member):
    project = await create_project(manager=manager, members=[member], status="archived")
    return await create_task(
        project=project,
        creator=manager,
        assignee=member,
        due_date=YESTERDAY,
        checklist=[CHECKLIST_ITEM],
    )


async def test_archived_project_rejects_changes_of_its_tasks(manager_client, archived_task):
    responses = await send_every_write(manager_client, archived_task)

    assert {get_error(response) for response in responses} == {(409, "project_archived")}


async def test_archived_project_rejects_new_and_moved_tasks(
    manager_client, archived_task, task, task_body
):
    body = task_body | {"projectId": str(archived_task.project_id)}

    responses = [
        await manager_client.post("/tasks", json=body),
        await manager_client.patch(f"/tasks/{task.id}", json=body),
    ]

    assert {get_error(response) for response in responses} == {(409, "project_archived")}


async def test_task_of_archived_project_allows_no_action(manager_client, archived_task):
    assert (await get_task(manager_client, archived_task))["allowedActions"] == []


async def test_archived_project_accepts_a_read_receipt(member_client, archived_task):
    await member_client.post(f"/tasks/{archived_task.id}/read")

    assert (await get_task(member_client, archived_task))["assigneeReadAt"] is not None


@pytest.mark.usefixtures("archived_task")
@pytest.mark.parametrize("segment", ["mine", "assignedByMe", "overdue"])
async def test_tasks_of_archived_project_leave_the_segments(manager_client, member_client, segment):
    assert await list_titles(manager_client, segment=segment) == []
    assert await list_titles(member_client, segment=segment) == []


async def test_another_company_reads_nothing(other_company_client, task):
    counts = await other_company_client.get(f"/tasks/counts?projectId={task.project_id}")

    assert set(counts.json().values()) == {0}
    assert await list_titles(other_company_client, projectId=task.project_id) == []
    assert (await other_company_client.get(f"/tasks/{task.id}")).status_code == 404


async def test_another_company_changes_nothing(other_company_client, manager_client, task):
    expected_task = await get_task(manager_client, task)

    responses = await send_every_write(other_company_client, task)
    responses.append(await other_company_client.post(f"/tasks/{task.id}/read"))

    assert {response.status_code for response in responses} == {404}
    assert await get_task(manager_client, task) == expected_task


@pytest.mark.parametrize(("field", "expected_status"), [("assigneeId", 422), ("projectId", 404)])
async def test_id_of_another_company_in_the_body_is_rejected(
    create_task, other_company_client, other_company_admin, task_body, field, expected_status
):
    own_task = await create_task(assignee=other_company_admin)
    body = {"title": "Task", "assigneeId": str(other_company_admin.id), field: task_body[field]}

    responses = [
        await other_company_client.post("/tasks", json=body),
        await other_company_client.patch(f"/tasks/{own_task.id}", json=body),
    ]

    assert {response.status_code for response in responses} == {expected_status}
    assert await list_titles(other_company_client) == [own_task.title]
