from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.dates import TODAY
from tests.support.responses import get_error, get_error_fields
from tests.tasks.helpers import get_task, list_tasks, list_titles


@pytest.fixture
def post_titles(manager_client, project, member):
    async def post_titles(titles):
        body = {
            "projectId": str(project.id),
            "assigneeId": str(member.id),
            "dueDate": str(TODAY),
            "tasks": [{"title": title} for title in titles],
        }
        return await manager_client.post("/tasks/bulk-create", json=body)

    return post_titles


def build_titles(count):
    return [f"Task {number}" for number in range(1, count + 1)]


async def test_200_titles_become_200_tasks_in_order(post_titles, manager_client):
    titles = build_titles(200)

    response = await post_titles(titles)

    assert response.status_code == 201
    assert await list_titles(manager_client) == titles


async def test_201_titles_are_rejected(post_titles):
    response = await post_titles(build_titles(201))

    assert get_error_fields(response) == ["tasks"]


async def test_invalid_title_is_named_and_nothing_is_created(post_titles, manager_client):
    response = await post_titles(["First", "Second", "x" * 101, "Fourth"])

    assert get_error_fields(response) == ["tasks.2.title"]
    assert await list_titles(manager_client) == []


async def test_repeated_create_adds_only_the_new_ids(manager_client, member):
    first, second = ({"id": str(uuid4()), "title": title} for title in ("First", "Second"))
    body = {"assigneeId": str(member.id)}
    await manager_client.post("/tasks/bulk-create", json=body | {"tasks": [first]})

    await manager_client.post("/tasks/bulk-create", json=body | {"tasks": [first, second]})

    assert await list_titles(manager_client) == ["First", "Second"]


@pytest.mark.parametrize("path", ["/tasks/bulk-create", "/tasks/bulk-update"])
async def test_duplicate_id_is_rejected(manager_client, member, path):
    body = {"assigneeId": str(member.id), "tasks": [{"id": str(uuid4()), "title": "Task"}] * 2}

    response = await manager_client.post(path, json=body)

    assert response.json()["fieldErrors"][0]["code"] == "duplicate_task_id"


@pytest.mark.parametrize("call_count", [1, 2])
async def test_60_due_dates_shift_once(post_titles, manager_client, call_count):
    tasks = (await post_titles(build_titles(60))).json()["items"]
    expected_date = str(TODAY + timedelta(days=7))
    changes = [
        {"id": task["id"], "dueDate": expected_date, "expectedValues": {"dueDate": str(TODAY)}}
        for task in tasks
    ]

    for _ in range(call_count):
        response = await manager_client.post("/tasks/bulk-update", json={"tasks": changes})

    assert response.status_code == 200
    assert [task["dueDate"] for task in await list_tasks(manager_client)] == [expected_date] * 60


async def test_update_statement_count_is_independent_of_task_count(
    post_titles, manager_client, other_member, record_statements
):
    tasks = (await post_titles(build_titles(22))).json()["items"]
    changes = [{"id": task["id"], "assigneeId": str(other_member.id)} for task in tasks]

    with record_statements() as statements_for_2:
        await manager_client.post("/tasks/bulk-update", json={"tasks": changes[:2]})
    with record_statements() as statements_for_20:
        await manager_client.post("/tasks/bulk-update", json={"tasks": changes[2:]})

    assert len(statements_for_20) == len(statements_for_2)


async def test_one_forbidden_task_rejects_the_whole_update(
    create_task, member_client, project, task, other_member
):
    forbidden_task = await create_task(project=project, assignee=other_member)
    changes = [{"id": str(record.id), "status": "done"} for record in (task, forbidden_task)]

    response = await member_client.post("/tasks/bulk-update", json={"tasks": changes})

    assert get_error(response) == (403, "task_action_forbidden")
    assert (await get_task(member_client, task))["status"] == "todo"


async def test_delete_removes_the_selected_tasks(post_titles, manager_client):
    tasks = (await post_titles(build_titles(3))).json()["items"]
    body = {"taskIds": [task["id"] for task in tasks[:2]]}

    await manager_client.post("/tasks/bulk-delete", json=body)

    assert await list_titles(manager_client) == ["Task 3"]


async def test_one_unknown_id_rejects_the_whole_delete(manager_client, task):
    body = {"taskIds": [str(task.id), str(uuid4())]}

    response = await manager_client.post("/tasks/bulk-delete", json=body)

    assert response.status_code == 404
    assert await list_titles(manager_client) == [task.title]
