from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.responses import get_json


async def list_project_names(client, **params):
    return [item["name"] for item in (await get_json(client, "/projects", **params))["items"]]


async def test_user_sees_only_own_projects(create_project, manager, project, member_client):
    await create_project(manager=manager, name="Confidential")

    assert await list_project_names(member_client) == [project.name]


async def test_admin_sees_projects_without_membership(create_user, create_client, project):
    client = await create_client(await create_user(role="admin"))

    assert await list_project_names(client) == [project.name]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [({"status": "active"}, ["New"]), ({"status": "archived"}, ["Old"]), ({}, ["New", "Old"])],
)
async def test_filters_by_status(create_project, manager, manager_client, params, expected_names):
    await create_project(manager=manager, name="Old", status="archived")
    await create_project(manager=manager, name="New")

    assert await list_project_names(manager_client, **params) == expected_names


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("预算", "年度预算编制"),
        (" AUDIT ", "Annual audit"),
        ("%", "100% recycled"),
        ("_", "q1_plan"),
    ],
)
async def test_query_matches_substring(
    create_project, manager, manager_client, query, expected_name
):
    for name in ("年度预算编制", "Annual audit", "100% recycled", "q1_plan"):
        await create_project(manager=manager, name=name)

    assert await list_project_names(manager_client, query=query) == [expected_name]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("name", ["audit", "Budget", "Catalogue"]),
        ("dueDate", ["Catalogue", "Budget", "audit"]),
        ("recent", ["Budget", "audit", "Catalogue"]),
    ],
)
async def test_sorts_projects(create_project, manager, manager_client, sort, expected_names):
    for name, due_date, activity_day in [
        ("Budget", date(2027, 5, 1), 9),
        ("audit", None, 8),
        ("Catalogue", date(2027, 4, 1), 7),
    ]:
        last_activity_at = datetime(2027, 3, activity_day, tzinfo=UTC)
        await create_project(
            manager=manager, name=name, due_date=due_date, last_activity_at=last_activity_at
        )

    assert await list_project_names(manager_client, sort=sort) == expected_names


async def test_task_change_makes_project_most_recent(
    create_project, create_task, manager, project, manager_client, clock
):
    task = await create_task(assignee=manager, project=project)
    clock.advance_time(timedelta(hours=1))
    await create_project(manager=manager, name="Newer")
    clock.advance_time(timedelta(hours=1))

    await manager_client.patch(f"/tasks/{task.id}", json={"status": "doing"})

    assert await list_project_names(manager_client) == [project.name, "Newer"]


async def test_pages_cover_each_project_once(create_project, manager, manager_client):
    for name in "ABC":
        await create_project(manager=manager, name=name)

    first_names = await list_project_names(manager_client, limit=2)
    last_names = await list_project_names(manager_client, limit=2, offset=2)

    assert sorted(first_names + last_names) == ["A", "B", "C"]


async def test_one_done_task_of_four_is_25_percent(create_task, member, project, member_client):
    for status in ("todo", "todo", "doing", "done"):
        await create_task(assignee=member, project=project, status=status)

    (item,) = (await member_client.get("/projects")).json()["items"]

    assert (item["taskCount"], item["doneCount"], item["progressPercent"]) == (4, 1, 25)


async def test_overdue_count_uses_company_date_and_open_tasks(
    create_task, member, project, member_client, clock
):
    clock.set_time(datetime(2027, 3, 10, 16, 30, tzinfo=UTC))  # 11 March in Shanghai.
    for status, day in [("doing", 10), ("done", 10), ("todo", 11)]:
        await create_task(
            assignee=member, project=project, status=status, due_date=date(2027, 3, day)
        )

    (item,) = (await member_client.get("/projects")).json()["items"]

    assert item["overdueCount"] == 1


async def test_days_until_due_counts_from_today(create_project, manager, manager_client):
    await create_project(manager=manager, due_date=date(2027, 3, 13))

    (item,) = (await manager_client.get("/projects")).json()["items"]

    assert item["daysUntilDue"] == 3


async def test_member_preview_is_manager_and_two_members(
    create_project, create_user, manager, manager_client
):
    await create_project(manager=manager, members=[await create_user() for _ in range(4)])

    (item,) = (await manager_client.get("/projects")).json()["items"]

    assert item["memberCount"] == 5
    assert len({user["id"] for user in item["memberPreview"]}) == 3
    assert item["memberPreview"][0] == {"id": str(manager.id), "name": "Zhou Wen", "active": True}


async def test_statement_count_is_independent_of_project_count(
    create_project, create_task, manager, project, manager_client, count_statements
):
    expected_count = await count_statements(manager_client, "/projects")
    for _ in range(5):
        await create_task(assignee=manager, project=await create_project(manager=manager))

    assert await count_statements(manager_client, "/projects") == expected_count
