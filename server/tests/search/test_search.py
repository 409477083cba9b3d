import pytest


async def search_names(client, query):
    results = (await client.get("/search", params={"query": query})).json()
    project_names = [project["name"] for project in results["projects"]["items"]]
    return project_names, [task["title"] for task in results["tasks"]["items"]]


@pytest.fixture
async def budget_project(create_project, create_task, manager):
    project = await create_project(manager=manager, name="年度预算")
    await create_task(assignee=manager, project=project, title="提交年度预算报告")
    await create_task(assignee=manager, project=project, title="核对发票")
    return project


async def test_finds_projects_and_tasks_by_substring(budget_project, manager_client):
    assert await search_names(manager_client, "预算") == (["年度预算"], ["提交年度预算报告"])


async def test_finds_archived_projects_and_done_tasks(
    create_project, create_task, manager, manager_client
):
    project = await create_project(manager=manager, name="Trade fair", status="archived")
    await create_task(assignee=manager, project=project, title="Fair report", status="done")

    assert await search_names(manager_client, "FAIR") == (["Trade fair"], ["Fair report"])


async def test_non_member_finds_nothing(budget_project, member_client):
    assert await search_names(member_client, "预算") == ([], [])


async def test_other_company_finds_nothing(budget_project, other_company_client):
    assert await search_names(other_company_client, "预算") == ([], [])


async def test_next_offset_indicates_further_matches(create_project, manager, manager_client):
    for floor_number in range(4):
        await create_project(manager=manager, name=f"Floor {floor_number}")

    results = (await manager_client.get("/search?query=floor")).json()

    assert (results["projects"]["nextOffset"], results["tasks"]["nextOffset"]) == (3, None)


@pytest.mark.parametrize("query", ["", "  ", "x" * 101])
async def test_blank_or_long_query_gets_422(manager_client, query):
    assert (await manager_client.get("/search", params={"query": query})).status_code == 422


async def test_statement_count_is_independent_of_match_count(
    budget_project, manager_client, count_statements
):
    expected_count = await count_statements(manager_client, "/search?query=missing")

    assert await count_statements(manager_client, "/search?query=预算") == expected_count
