from datetime import UTC, datetime

import pytest

from tests.support.dates import YESTERDAY


@pytest.fixture
def get_overview(project, member_client):
    async def get_overview():
        return (await member_client.get(f"/projects/{project.id}/overview")).json()

    return get_overview


async def test_project_without_tasks_has_no_chart_or_workload(get_overview):
    overview = await get_overview()

    assert (overview["burnUp"], overview["workload"]) == ([], [])


async def test_counts_tasks_by_status(create_task, member, project, get_overview):
    for status in ("todo", "todo", "doing", "done"):
        await create_task(assignee=member, project=project, status=status, due_date=YESTERDAY)

    overview = await get_overview()

    counts = [overview[f"{name}Count"] for name in ("todo", "doing", "done", "overdue")]
    assert counts == [2, 1, 1, 3]


async def test_workload_lists_most_open_tasks_first(
    create_task, manager, member, project, get_overview
):
    await create_task(assignee=manager, project=project, due_date=YESTERDAY)
    await create_task(assignee=manager, project=project, status="doing")
    await create_task(assignee=member, project=project)
    await create_task(assignee=member, project=project, status="done")

    workload = (await get_overview())["workload"]

    assert [(row["user"]["name"], row["openCount"], row["overdueCount"]) for row in workload] == [
        ("Zhou Wen", 2, 1),
        ("Chen Jie", 1, 0),
    ]


async def test_burn_up_dates_use_company_timezone(create_task, member, project, get_overview):
    instant = datetime(2027, 3, 9, 16, 30, tzinfo=UTC)  # 10 March in Shanghai.
    await create_task(
        assignee=member, project=project, status="done", created_at=instant, completed_at=instant
    )

    assert (await get_overview())["burnUp"][-2:] == [
        {"date": "2027-03-09", "taskCount": 0, "doneCount": 0},
        {"date": "2027-03-10", "taskCount": 1, "doneCount": 1},
    ]


async def test_forecast_uses_completions_and_due_date(
    create_task, member, project, manager_client, get_overview
):
    await manager_client.patch(f"/projects/{project.id}", json={"dueDate": "2027-03-15"})
    created_at = datetime(2027, 1, 1, tzinfo=UTC)
    for status in ("done", "done", "done", "done", "todo"):
        await create_task(assignee=member, project=project, status=status, created_at=created_at)

    forecast = (await get_overview())["forecast"]

    assert forecast == {"status": "atRisk", "completionDate": "2027-03-17", "delayDays": 2}
