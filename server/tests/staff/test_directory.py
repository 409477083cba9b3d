import pytest

from tests.support.responses import get_json


async def list_names(client, **params):
    return [item["name"] for item in (await get_json(client, "/users", **params))["items"]]


async def test_employee_lists_colleagues_by_name(create_user, create_client):
    client = await create_client(await create_user(name="Zhou Wen"))
    await create_user(name="Chen Jie")

    assert await list_names(client) == ["Chen Jie", "Zhou Wen"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("娜", ["李娜"]), (" MEI ", ["Lin Mei"]), ("lina@", ["李娜"]), ("%", [])],
)
async def test_query_matches_name_or_address(admin_client, create_user, query, expected_names):
    await create_user(name="李娜", email="lina@test.example")

    assert await list_names(admin_client, query=query) == expected_names


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"status": "invited"}, ["Invited"]),
        ({"status": "active"}, ["Lin Mei"]),
        ({"status": "deactivated"}, ["Deactivated"]),
        ({"active": True}, ["Invited", "Lin Mei"]),
        ({"role": "admin"}, ["Lin Mei"]),
    ],
)
async def test_list_filters_by_status_and_role(
    admin_client, create_user, create_invitee, params, expected_names
):
    await create_invitee(name="Invited")
    await create_user(name="Deactivated", active=False)

    assert await list_names(admin_client, **params) == expected_names


async def test_list_filters_by_department(admin_client, create_user, create_department):
    department = await create_department()
    await create_user(name="He Tao", department_id=department.id)

    assert await list_names(admin_client, departmentId=str(department.id)) == ["He Tao"]
    assert await list_names(admin_client, hasDepartment=False) == ["Lin Mei"]


async def test_counts_are_grouped_by_status(admin_client, create_invitee):
    await create_invitee()
    await create_invitee()

    response = await admin_client.get("/users/counts")

    assert response.json() == {"active": 1, "invited": 2, "deactivated": 0}


async def test_employee_has_no_allowed_actions(admin, create_user, create_client):
    client = await create_client(await create_user())

    response = await client.get(f"/users/{admin.id}")

    assert response.json()["allowedActions"] == []


async def test_user_of_another_company_is_not_visible(admin_client, create_user, create_company):
    other_user = await create_user(company=await create_company())

    assert await list_names(admin_client) == ["Lin Mei"]
    assert (await admin_client.get(f"/users/{other_user.id}")).status_code == 404


@pytest.mark.parametrize("url", ["/users", "/departments"])
async def test_statement_count_is_independent_of_row_count(
    admin_client, create_user, create_department, count_statements, url
):
    initial_count = await count_statements(admin_client, url)
    for index in range(5):
        department = await create_department(name=f"Department {index}")
        await create_user(department_id=department.id)

    assert await count_statements(admin_client, url) == initial_count
