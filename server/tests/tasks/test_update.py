import asyncio
from datetime import datetime

import pytest

from tests.support.dates import TODAY
from tests.support.responses import get_error, get_error_fields
from tests.tasks.helpers import get_task


async def test_completing_stores_the_completion_time(member_client, task, clock):
    response = await member_client.patch(f"/tasks/{task.id}", json={"status": "done"})

    assert datetime.fromisoformat(response.json()["completedAt"]) == clock.get_current_time()


async def test_reopening_clears_the_completion_time(create_task, member, member_client):
    task = await create_task(assignee=member, status="done")

    response = await member_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    assert response.json()["completedAt"] is None


async def test_null_clears_the_due_date(create_task, member, member_client):
    task = await create_task(assignee=member, due_date=TODAY)

    response = await member_client.patch(f"/tasks/{task.id}", json={"dueDate": None})

    assert response.json()["dueDate"] is None


@pytest.mark.parametrize("field", ["title", "assigneeId", "status", "priority", "attachmentKeys"])
async def test_required_field_cannot_be_null(member_client, task, field):
    response = await member_client.patch(f"/tasks/{task.id}", json={field: None})

    assert get_error_fields(response) == [field]


async def test_edits_to_different_fields_merge(manager_client, member_client, task):
    await manager_client.patch(f"/tasks/{task.id}", json={"priority": "high"})
    body = {"title": "New title", "expectedValues": {"title": task.title}}

    response = await member_client.patch(f"/tasks/{task.id}", json=body)

    assert (response.json()["title"], response.json()["priority"]) == ("New title", "high")


async def test_stale_edit_names_the_field_and_changes_nothing(manager_client, member_client, task):
    await manager_client.patch(f"/tasks/{task.id}", json={"status": "done"})
    expected_task = await get_task(member_client, task)
    body = {"title": "New title", "status": "doing", "expectedValues": {"status": "todo"}}

    response = await member_client.patch(f"/tasks/{task.id}", json=body)

    assert get_error(response) == (409, "stale_edit")
    assert get_error_fields(response) == ["status"]
    assert await get_task(member_client, task) == expected_task


async def test_repeated_edit_is_not_stale(member_client, task):
    body = {"status": "doing", "expectedValues": {"status": "todo"}}
    await member_client.patch(f"/tasks/{task.id}", json=body)

    response = await member_client.patch(f"/tasks/{task.id}", json=body)

    assert response.status_code == 200


async def test_one_of_two_concurrent_edits_of_a_field_succeeds(manager_client, member_client, task):
    expected_values = {"expectedValues": {"title": task.title}}

    responses = await asyncio.gather(
        manager_client.patch(f"/tasks/{task.id}", json={"title": "A"} | expected_values),
        member_client.patch(f"/tasks/{task.id}", json={"title": "B"} | expected_values),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_new_assignee_must_be_project_member(manager_client, task, non_member):
    body = {"assigneeId": str(non_member.id)}

    response = await manager_client.patch(f"/tasks/{task.id}", json=body)

    assert get_error(response) == (422, "assignee_not_eligible")


async def test_assignee_can_reassign_task_that_then_becomes_invisible(
    create_task, member_client, manager, member, non_member
):
    task = await create_task(creator=manager, assignee=member)
    body = {"assigneeId": str(non_member.id)}

    response = await member_client.patch(f"/tasks/{task.id}", json=body)

    assert response.json()["assigneeId"] == str(non_member.id)
    assert (await member_client.get(f"/tasks/{task.id}")).status_code == 404


async def test_done_task_of_former_member_stays_editable(
    create_task, manager_client, project, non_member
):
    task = await create_task(project=project, assignee=non_member, status="done")
    body = {"title": "New title", "assigneeId": str(non_member.id)}

    response = await manager_client.patch(f"/tasks/{task.id}", json=body)

    assert {name: response.json()[name] for name in body} == body


async def test_reopening_task_of_former_member_assigns_it_to_the_manager(
    create_task, member_client, project, manager, member, non_member
):
    task = await create_task(project=project, creator=member, assignee=non_member, status="done")

    response = await member_client.patch(f"/tasks/{task.id}", json={"status": "todo"})

    assert response.json()["assigneeId"] == str(manager.id)


async def test_reopening_deactivated_users_task_without_project_assigns_it_to_the_editor(
    create_task, create_user, member_client, member
):
    deactivated_user = await create_user(active=False)
    task = await create_task(creator=member, assignee=deactivated_user, status="done")

    response = await member_client.patch(f"/tasks/{task.id}", json={"status": "todo"})

    assert response.json()["assigneeId"] == str(member.id)


async def test_move_keeps_an_assignee_who_is_a_member_of_the_target(
    create_project, manager_client, task, manager, member
):
    target = await create_project(manager=manager, members=[member], name="Spring launch")

    response = await manager_client.patch(f"/tasks/{task.id}", json={"projectId": str(target.id)})

    assert response.json()["projectName"] == "Spring launch"
    assert response.json()["assigneeId"] == str(member.id)


async def test_move_assigns_task_of_non_member_to_the_targets_manager(
    create_project, manager_client, task, manager, non_member
):
    target = await create_project(manager=non_member, members=[manager])

    response = await manager_client.patch(f"/tasks/{task.id}", json={"projectId": str(target.id)})

    assert response.json()["assigneeId"] == str(non_member.id)


async def test_move_to_invisible_project_is_rejected(
    create_project, manager_client, task, non_member
):
    target = await create_project(manager=non_member)

    response = await manager_client.patch(f"/tasks/{task.id}", json={"projectId": str(target.id)})

    assert response.status_code == 404
