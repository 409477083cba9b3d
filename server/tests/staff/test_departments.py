from uuid import uuid4

import pytest

from tests.support.responses import get_error


async def list_departments(client):
    items = (await client.get("/departments")).json()["items"]
    return [(item["name"], item["memberCount"]) for item in items]


async def test_admin_creates_department(admin_client):
    await admin_client.post("/departments", json={"name": " 财务部 "})

    assert await list_departments(admin_client) == [("财务部", 0)]


async def test_repeated_create_returns_the_existing_department(admin_client):
    body = {"id": str(uuid4()), "name": "Sales"}
    first_response = await admin_client.post("/departments", json=body)

    second_response = await admin_client.post("/departments", json=body)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


async def test_name_must_be_unique_without_case(admin_client, create_department):
    await create_department(name="Sales")

    response = await admin_client.post("/departments", json={"name": "SALES"})

    assert get_error(response) == (409, "department_name_taken")


async def test_query_matches_part_of_a_name(admin_client, create_department):
    await create_department(name="财务部")
    await create_department(name="销售部")

    response = await admin_client.get("/departments", params={"query": "财务"})

    assert [item["name"] for item in response.json()["items"]] == ["财务部"]


async def test_admin_renames_department(admin_client, create_department):
    department = await create_department(name="Design")

    await admin_client.patch(f"/departments/{department.id}", json={"name": "Studio"})

    assert await list_departments(admin_client) == [("Studio", 0)]


async def test_member_count_excludes_deactivated_users(
    admin_client, create_department, create_user
):
    department = await create_department(name="Design")
    await create_user(department_id=department.id)
    await create_user(department_id=department.id, active=False)

    assert await list_departments(admin_client) == [("Design", 1)]


async def test_staff_of_a_deleted_department_have_none(
    admin_client, create_department, create_user
):
    department = await create_department()
    member = await create_user(department_id=department.id)

    await admin_client.delete(f"/departments/{department.id}")

    assert await list_departments(admin_client) == []
    assert (await admin_client.get(f"/users/{member.id}")).json()["departmentId"] is None


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/departments"), ("PATCH", "/departments/{id}"), ("DELETE", "/departments/{id}")],
)
async def test_manager_cannot_change_departments(
    create_user, create_client, create_department, method, path
):
    department = await create_department()
    client = await create_client(await create_user(role="manager"))

    response = await client.request(method, path.format(id=department.id), json={"name": "Sales"})

    assert response.status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_department_of_another_company_is_not_found(
    admin_client, create_department, create_company, method
):
    department = await create_department(company=await create_company())

    response = await admin_client.request(
        method, f"/departments/{department.id}", json={"name": "Sales"}
    )

    assert response.status_code == 404
    assert await list_departments(admin_client) == []
