from datetime import date
from io import BytesIO

from openpyxl import load_workbook

from tests.support.responses import get_error
from tongban.provisioning import replace_database_name


async def download_rows(client, project):
    response = await client.get(f"/projects/{project.id}/export")
    titles, *rows = load_workbook(BytesIO(response.content)).active.values
    return [dict(zip(titles, row, strict=True)) for row in rows]


async def test_exports_only_tasks_of_project_in_creation_order(
    create_task, member, project, member_client
):
    await create_task(assignee=member, project=project, title="Order chairs")
    await create_task(assignee=member, title="Personal task")
    await create_task(assignee=member, project=project, title="Book movers", status="done")

    rows = await download_rows(member_client, project)

    assert [(row["Title"], row["Status"], row["Assignee"]) for row in rows] == [
        ("Order chairs", "To do", "Chen Jie"),
        ("Book movers", "Done", "Chen Jie"),
    ]


async def test_dates_are_date_cells_in_company_timezone(
    create_task, member, project, member_client
):
    await create_task(assignee=member, project=project, status="done", due_date=date(2027, 3, 12))

    (row,) = await download_rows(member_client, project)

    assert row["Due date"].date() == date(2027, 3, 12)
    assert row["Completed"].isoformat() == "2027-03-10T10:00:00"


async def test_labels_follow_user_locale(create_user, create_client, create_task, member, project):
    await create_task(assignee=member, project=project, priority="high", due_date=date(2027, 3, 9))
    client = await create_client(await create_user(role="admin", locale="zh"))

    (row,) = await download_rows(client, project)

    assert (row["状态"], row["优先级"], row["是否逾期"]) == ("待办", "高", "是")


async def test_title_that_looks_like_a_formula_stays_text(
    create_task, member, project, member_client
):
    await create_task(assignee=member, project=project, title="=1+1")

    response = await member_client.get(f"/projects/{project.id}/export")

    cell = load_workbook(BytesIO(response.content)).active["A2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")


async def test_file_name_is_percent_encoded(create_project, manager, manager_client):
    project = await create_project(manager=manager, name='装修/"A"\r\nB')

    response = await manager_client.get(f"/projects/{project.id}/export")

    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''%E8%A3%85%E4%BF%AE%2F%22A%22%0D%0AB.xlsx"
    )


async def test_export_that_cannot_connect_to_the_database_gets_503(
    settings, project, member_client
):
    settings.database_url = replace_database_name(settings.database_url, "tongban_test_missing")

    response = await member_client.get(f"/projects/{project.id}/export")

    assert get_error(response) == (503, "database_unavailable")
