from datetime import UTC, datetime, timedelta

from tests.support.dates import TODAY, TOMORROW, YESTERDAY
from tests.support.responses import get_json


async def get_workbench(client):
    return await get_json(client, "/workbench")


async def test_today_is_date_in_company_timezone(member_client, clock):
    clock.set_time(datetime(2027, 3, 10, 16, 30, tzinfo=UTC))

    assert (await get_workbench(member_client))["today"] == "2027-03-11"


async def test_due_today_lists_only_own_open_tasks(create_task, manager, member, member_client):
    await create_task(assignee=member, title="Expected", due_date=TODAY)
    await create_task(assignee=member, due_date=TODAY, status="done")
    await create_task(assignee=member, due_date=TOMORROW)
    await create_task(assignee=manager, creator=member, due_date=TODAY)

    tasks = (await get_workbench(member_client))["tasksDueToday"]

    assert [task["title"] for task in tasks] == ["Expected"]


async def test_due_today_is_limited_to_ten_tasks(create_task, member, member_client):
    for _ in range(11):
        await create_task(assignee=member, due_date=TODAY)

    workbench = await get_workbench(member_client)

    assert (len(workbench["tasksDueToday"]), workbench["hasMoreTasksDueToday"]) == (10, True)


async def test_overdue_count_matches_overdue_segment(create_task, manager, member, manager_client):
    for assignee in (manager, member):
        await create_task(assignee=assignee, creator=manager, due_date=YESTERDAY)

    workbench = await get_workbench(manager_client)

    segment = (await manager_client.get("/tasks?segment=overdue")).json()
    assert workbench["overdueTaskCount"] == len(segment["items"]) == 2


async def test_archived_project_and_its_tasks_are_omitted(
    create_project, create_task, manager, manager_client
):
    project = await create_project(manager=manager, status="archived")
    for due_date in (TODAY, YESTERDAY):
        await create_task(assignee=manager, project=project, due_date=due_date)

    workbench = await get_workbench(manager_client)

    assert workbench["tasksDueToday"] == workbench["recentProjects"] == []
    assert workbench["overdueTaskCount"] == 0


async def test_lists_three_most_recent_projects(create_project, manager, manager_client, clock):
    for name in "ABCD":
        clock.advance_time(timedelta(minutes=5))
        await create_project(manager=manager, name=name)

    projects = (await get_workbench(manager_client))["recentProjects"]

    assert [project["name"] for project in projects] == ["D", "C", "B"]


async def test_counts_pending_request_and_its_notification(approval_team, pending_request):
    workbench = await get_workbench(approval_team.first_approver.client)

    assert (workbench["pendingApprovalCount"], workbench["unreadNotificationCount"]) == (1, 1)


async def test_includes_attendance_rule(attendee):
    assert (await get_workbench(attendee.client))["attendance"]["rule"]["workStart"] == "09:00"


async def test_setup_marks_completed_steps(project, admin_client):
    assert (await get_workbench(admin_client))["setup"] == {
        "hasStaff": True,
        "hasAttendanceRule": False,
        "hasTemplate": False,
        "hasProject": True,
    }


async def test_setup_is_null_when_complete(
    project, attendance_admin, create_approval_template, admin_client
):
    await create_approval_template()

    assert (await get_workbench(admin_client))["setup"] is None


async def test_setup_is_null_for_other_roles(manager_client):
    assert (await get_workbench(manager_client))["setup"] is None


async def test_other_company_sees_no_projects_or_setup_progress(
    project, attendance_admin, pending_request, other_company_client
):
    workbench = await get_workbench(other_company_client)

    assert workbench["recentProjects"] == []
    assert set(workbench["setup"].values()) == {False}


async def test_statement_count_is_independent_of_row_count(
    create_project, create_task, manager, manager_client, count_statements
):
    expected_count = await count_statements(manager_client, "/workbench")
    for _ in range(3):
        project = await create_project(manager=manager)
        await create_task(assignee=manager, project=project, due_date=TODAY)

    assert await count_statements(manager_client, "/workbench") == expected_count
