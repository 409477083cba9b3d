import asyncio
from uuid import uuid4

import pytest

from tests.support.dates import YESTERDAY
from tests.support.responses import get_error, get_error_fields
from tests.tasks.helpers import list_titles


async def test_project_member_creates_task_with_defaults(member_client, member, task_body):
    response = await member_client.post("/tasks", json=task_body)

    expected_values = task_body | {
        "creatorId": str(member.id),
        "description": "",
        "dueDate": None,
        "priority": "normal",
        "status": "todo",
        "attachmentKeys": [],
    }
    assert response.status_code == 201
    assert {name: response.json()[name] for name in expected_values} == expected_values


async def test_employee_assigns_task_without_project_to_any_colleague(member_client, non_member):
    body = {"title": "Plan the team dinner", "assigneeId": str(non_member.id)}

    response = await member_client.post("/tasks", json=body)

    assert response.json()["assigneeName"] == "Liu Yang"


async def test_non_member_cannot_create_task_in_project(create_client, non_member, task_body):
    client = await create_client(non_member)

    response = await client.post("/tasks", json=task_body)

    assert response.status_code == 404


async def test_task_due_yesterday_is_overdue_at_once(manager_client, task_body):
    response = await manager_client.post("/tasks", json=task_body | {"dueDate": str(YESTERDAY)})

    assert response.json()["isOverdue"] is True


async def test_title_length_counts_code_points_after_trimming(manager_client, task_body):
    title = "😀" * 100

    response = await manager_client.post("/tasks", json=task_body | {"title": f"\u3000{title} "})

    assert response.json()["title"] == title


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " \u3000"),
        ("title", "预" * 101),
        ("title", "a\x00b"),
        pytest.param("description", "x" * 10_001, id="description-too-long"),
        ("assigneeId", None),
        ("dueDate", "2027-02-30"),
        ("priority", "urgent"),
    ],
)
async def test_invalid_field_is_named(manager_client, task_body, field, value):
    response = await manager_client.post("/tasks", json=task_body | {field: value})

    assert response.status_code == 422
    assert get_error_fields(response) == [field]


async def test_assignee_must_be_project_member(manager_client, task_body, non_member):
    body = task_body | {"assigneeId": str(non_member.id)}

    response = await manager_client.post("/tasks", json=body)

    assert get_error(response) == (422, "assignee_not_eligible")
    assert get_error_fields(response) == ["assigneeId"]


async def test_assignee_must_be_active(manager_client, create_user):
    deactivated_user = await create_user(active=False)
    body = {"title": "Order chairs", "assigneeId": str(deactivated_user.id)}

    response = await manager_client.post("/tasks", json=body)

    assert get_error(response) == (422, "assignee_not_eligible")


async def test_invitee_can_be_assigned_before_the_first_sign_in(manager_client, create_invitee):
    body = {"title": "Order chairs", "assigneeId": str((await create_invitee()).id)}

    response = await manager_client.post("/tasks", json=body)

    assert response.status_code == 201


async def test_concurrent_creates_with_one_id_store_one_task(manager_client, task_body):
    body = task_body | {"id": str(uuid4())}

    responses = await asyncio.gather(*(manager_client.post("/tasks", json=body) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [body["id"]] * 3
    assert await list_titles(manager_client) == ["Order chairs"]


async def test_id_of_another_users_task_is_rejected(member_client, task, task_body):
    response = await member_client.post("/tasks", json=task_body | {"id": str(task.id)})

    assert get_error(response) == (409, "id_conflict")


async def test_repeated_create_does_not_reveal_task_to_former_member(
    create_task, create_client, project, member, non_member, task_body
):
    task = await create_task(project=project, creator=non_member, assignee=member)
    client = await create_client(non_member)

    response = await client.post("/tasks", json=task_body | {"id": str(task.id)})

    assert get_error(response) == (409, "id_conflict")
