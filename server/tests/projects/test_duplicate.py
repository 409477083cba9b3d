from datetime import date
from uuid import uuid4

import pytest

from tests.support.responses import get_json


async def list_tasks(client, project_id):
    return (await get_json(client, "/tasks", projectId=project_id))["items"]


@pytest.fixture
def duplicate_project(manager_client):
    async def duplicate_project(project, **body):
        url = f"/projects/{project.id}/duplicate"
        return (await manager_client.post(url, json={"name": "Second floor", **body})).json()

    return duplicate_project


@pytest.fixture
def get_single_task(manager_client):
    async def get_single_task(project_id):
        (item,) = await list_tasks(manager_client, project_id)
        return (await manager_client.get(f"/tasks/{item['id']}")).json()

    return get_single_task


async def test_copies_description_and_members_with_caller_as_manager(
    create_project, manager, member, duplicate_project
):
    source = await create_project(manager=member, members=[manager], description="12th floor")

    copy = await duplicate_project(source)

    assert (copy["name"], copy["description"]) == ("Second floor", "12th floor")
    assert copy["managerId"] == str(manager.id)
    assert copy["memberIds"] == [str(manager.id), str(member.id)]


async def test_shifts_project_and_task_dates(
    create_project, create_task, manager, duplicate_project, get_single_task
):
    source = await create_project(manager=manager, due_date=date(2027, 3, 31))
    await create_task(assignee=manager, project=source, due_date=date(2027, 2, 25))

    copy = await duplicate_project(source, shiftDays=7)

    assert copy["dueDate"] == "2027-04-07"
    assert (await get_single_task(copy["id"]))["dueDate"] == "2027-03-04"


async def test_resets_statuses_and_checklists(
    create_task, member, project, duplicate_project, get_single_task
):
    checklist = [
        {"id": str(uuid4()), "text": "Count the desks", "is_done": True},
        {"id": str(uuid4()), "text": "Book the movers", "is_done": False},
    ]
    await create_task(assignee=member, project=project, status="done", checklist=checklist)

    task = await get_single_task((await duplicate_project(project))["id"])

    assert task["status"] == "todo"
    assert [(item["text"], item["isDone"]) for item in task["checklist"]] == [
        ("Count the desks", False),
        ("Book the movers", False),
    ]


async def test_each_copy_has_only_its_own_checklist(
    create_task, member, project, manager_client, duplicate_project
):
    checklist = [{"id": str(uuid4()), "text": "Count the desks", "is_done": True}]
    await create_task(assignee=member, project=project, checklist=checklist)
    await create_task(assignee=member, project=project)

    copy = await duplicate_project(project)

    tasks = await list_tasks(manager_client, copy["id"])
    assert [task["checklistItemCount"] for task in tasks] == [1, 0]


async def test_copies_task_values_with_caller_as_creator(
    create_task, manager, member, project, duplicate_project, get_single_task
):
    values = {"title": "清点工位", "description": "含会议室", "priority": "high"}
    await create_task(assignee=member, project=project, **values)

    task = await get_single_task((await duplicate_project(project, shiftDays=7))["id"])

    assert {name: task[name] for name in values} == values
    assert (task["assigneeId"], task["creatorId"]) == (str(member.id), str(manager.id))
    assert (task["dueDate"], task["checklist"]) == (None, [])


async def test_keeps_the_order_of_tasks(
    create_task, member, project, manager_client, duplicate_project
):
    for title, status in [("First", "done"), ("Second", "todo"), ("Third", "doing")]:
        await create_task(assignee=member, project=project, title=title, status=status)

    copy = await duplicate_project(project)

    tasks = await list_tasks(manager_client, copy["id"])
    assert [task["title"] for task in tasks] == ["First", "Second", "Third"]


async def test_assignee_gets_one_notification_for_all_copies(
    create_task, member, member_client, project, duplicate_project
):
    for _ in range(2):
        await create_task(assignee=member, project=project)

    await duplicate_project(project)

    notifications = (await get_json(member_client, "/notifications"))["items"]
    assert sorted((item["kind"], item["recordCount"]) for item in notifications) == [
        ("projectMemberAdded", 1),
        ("taskAssigned", 2),
    ]


async def test_task_lists_of_members_become_stale(
    create_task, member, project, duplicate_project, get_published_tags
):
    await create_task(assignee=member, project=project)

    copy = await duplicate_project(project)

    assert {"Task", f"Project:{copy['id']}"} <= await get_published_tags(member)


async def test_tasks_of_deactivated_member_go_to_manager(
    create_user, create_project, create_task, manager, duplicate_project, get_single_task
):
    deactivated_user = await create_user(active=False)
    source = await create_project(manager=manager, members=[deactivated_user])
    await create_task(assignee=deactivated_user, project=source)

    copy = await duplicate_project(source)

    assert (copy["memberCount"], copy["reassignedTaskCount"]) == (1, 1)
    assert (await get_single_task(copy["id"]))["assigneeId"] == str(manager.id)


async def test_copy_of_archived_project_is_active(create_project, manager, duplicate_project):
    source = await create_project(manager=manager, status="archived")

    assert (await duplicate_project(source))["status"] == "active"


async def test_repeated_id_copies_tasks_once(create_task, member, project, duplicate_project):
    await create_task(assignee=member, project=project)
    copy_id = str(uuid4())
    await duplicate_project(project, id=copy_id)

    copy = await duplicate_project(project, id=copy_id)

    assert (copy["id"], copy["taskCount"]) == (copy_id, 1)


async def test_shift_beyond_supported_years_is_rejected(
    create_task, member, project, duplicate_project
):
    await create_task(assignee=member, project=project, due_date=date(2199, 12, 31))

    assert (await duplicate_project(project, shiftDays=1))["code"] == "date_out_of_range"
