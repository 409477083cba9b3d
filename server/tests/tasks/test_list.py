from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from tests.support.dates import TODAY, TOMORROW, YESTERDAY
from tests.tasks.helpers import list_tasks, list_titles


@pytest.fixture
def add_task(create_task, project, manager, member):
    """Create a task of `project` that `manager` assigned to `member`, unless overridden."""
    return partial(create_task, project=project, creator=manager, assignee=member)


async def test_mine_lists_tasks_assigned_to_me(add_task, member_client, other_member):
    await add_task(title="Mine")
    await add_task(title="Theirs", assignee=other_member)

    assert await list_titles(member_client, segment="mine") == ["Mine"]


async def test_assigned_by_me_lists_tasks_created_for_or_reassigned_to_others(
    add_task, manager_client, manager, other_member
):
    await add_task(title="Created")
    await add_task(title="Reassigned", creator=other_member, assigner_id=manager.id)
    await add_task(title="Own", assignee=manager)
    await add_task(title="Unrelated", creator=other_member)

    assert await list_titles(manager_client, segment="assignedByMe") == ["Created", "Reassigned"]


async def test_overdue_lists_my_tasks_before_those_assigned_to_others(
    add_task, manager_client, manager, other_member
):
    await add_task(title="Delegated", due_date=YESTERDAY - timedelta(days=5))
    await add_task(title="Own", assignee=manager, due_date=YESTERDAY)
    await add_task(title="Unrelated", creator=other_member, due_date=YESTERDAY)

    assert await list_titles(manager_client, segment="overdue") == ["Own", "Delegated"]


async def test_overdue_omits_done_tasks_and_tasks_due_today(add_task, member_client):
    await add_task(status="done", due_date=YESTERDAY)
    await add_task(due_date=TODAY)
    await add_task(due_date=None)

    assert await list_titles(member_client, segment="overdue") == []


async def test_task_becomes_overdue_at_midnight_in_company_timezone(add_task, member_client, clock):
    await add_task(title="Due today", due_date=TODAY)

    clock.set_time(datetime(2027, 3, 10, 16, 0, tzinfo=UTC))

    assert await list_titles(member_client, segment="overdue") == ["Due today"]


async def test_open_tasks_sort_by_due_date_then_priority_before_done_tasks(add_task, member_client):
    await add_task(title="Done", status="done", due_date=YESTERDAY)
    await add_task(title="No date", priority="high")
    await add_task(title="Tomorrow", due_date=TOMORROW, priority="high")
    await add_task(title="Today, low", due_date=TODAY, priority="low")
    await add_task(title="Today, normal", due_date=TODAY)
    await add_task(title="Today, high", due_date=TODAY, priority="high")

    titles = await list_titles(member_client)

    assert titles == ["Today, high", "Today, normal", "Today, low", "Tomorrow", "No date", "Done"]


@pytest.mark.parametrize(
    ("sort", "expected_titles"),
    [("priority", ["high", "normal", "low"]), ("newest", ["low", "high", "normal"])],
)
async def test_other_sort_orders(add_task, member_client, sort, expected_titles):
    for priority in ("normal", "high", "low"):
        await add_task(title=priority, priority=priority)

    assert await list_titles(member_client, sort=sort) == expected_titles


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"due": "overdue"}, ["Yesterday"]),
        ({"due": "today"}, ["Today"]),
        ({"due": "next7Days"}, ["Today", "In 6 days"]),
        ({"due": "none"}, ["No date"]),
        ({"priority": "high"}, ["In 7 days"]),
        ({"status": ["doing", "done"]}, ["Today", "No date"]),
    ],
)
async def test_filters(add_task, member_client, params, expected_titles):
    await add_task(title="Yesterday", due_date=YESTERDAY)
    await add_task(title="Today", due_date=TODAY, status="doing")
    await add_task(title="In 6 days", due_date=TODAY + timedelta(days=6))
    await add_task(title="In 7 days", due_date=TODAY + timedelta(days=7), priority="high")
    await add_task(title="No date", status="done")

    assert await list_titles(member_client, **params) == expected_titles


async def test_project_and_assignee_filters_combine(
    add_task, manager_client, project, other_member
):
    await add_task(title="Match", assignee=other_member)
    await add_task(title="Other assignee")
    await add_task(title="No project", assignee=other_member, project=None)

    titles = await list_titles(manager_client, projectId=project.id, assigneeId=other_member.id)

    assert titles == ["Match"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("预算", ["提交年度预算报告"]),
        ("算预", []),
        ("年度预算", ["提交年度预算报告"]),
        ("INVOICE", ["Collect Q4 invoices"]),
        ("q4", ["Collect Q4 invoices"]),
        ("%", ["Cut costs by 8%"]),
        ("_", []),
    ],
)
@pytest.mark.parametrize("role", ["employee", "admin"])
async def test_search_matches_literal_substrings_without_case(
    create_user, create_client, create_task, role, query, expected_titles
):
    user = await create_user(role=role)
    for title in ("提交年度预算报告", "Collect Q4 invoices", "Cut costs by 8%"):
        await create_task(assignee=user, title=title)

    assert await list_titles(await create_client(user), query=query) == expected_titles


async def test_next_offset_continues_the_list(add_task, member_client):
    for title in ("First", "Second", "Third"):
        await add_task(title=title)

    first_page = (await member_client.get("/tasks?limit=2")).json()

    assert await list_titles(member_client, offset=first_page["nextOffset"]) == ["Third"]


async def test_counts_cover_the_tasks_that_match_the_filters(
    add_task, member_client, project, other_member
):
    await add_task(due_date=YESTERDAY)
    await add_task(due_date=TODAY, status="doing")
    await add_task(due_date=TOMORROW)
    await add_task(assignee=other_member)
    await add_task(due_date=YESTERDAY, status="done")
    await add_task(project=None)

    response = await member_client.get(f"/tasks/counts?projectId={project.id}")

    assert response.json() == {
        "todo": 3,
        "doing": 1,
        "done": 1,
        "overdue": 1,
        "dueToday": 1,
        "dueLater": 1,
        "noDueDate": 1,
        "assignedToMe": 4,
        "assignedToOthers": 1,
    }


async def test_statement_count_is_independent_of_row_count(
    add_task, member_client, other_member, count_statements
):
    await add_task()
    expected_count = await count_statements(member_client, "/tasks")

    for _ in range(5):
        await add_task(assignee=other_member)

    assert await count_statements(member_client, "/tasks") == expected_count


async def test_only_done_task_of_ineligible_assignee_reassigns_on_reopen(
    add_task, manager_client, non_member
):
    await add_task(title="Member", status="done")
    await add_task(title="No project", status="done", assignee=non_member, project=None)
    await add_task(title="Former member", status="done", assignee=non_member)

    rows = await list_tasks(manager_client)

    assert [row["title"] for row in rows if row["reassignsOnReopen"]] == ["Former member"]
