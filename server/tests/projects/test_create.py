import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_error_fields


async def test_creator_becomes_manager_and_member(manager, member, manager_client):
    response = await manager_client.post(
        "/projects", json={"name": "Spring launch", "memberIds": [str(member.id)]}
    )

    assert response.status_code == 201
    assert response.json()["managerId"] == str(manager.id)
    assert response.json()["memberIds"] == [str(manager.id), str(member.id)]


async def test_stores_trimmed_values(manager_client):
    body = {"name": " 春季新品发布\u3000", "description": " Press event ", "dueDate": "2027-03-12"}

    project = (await manager_client.post("/projects", json=body)).json()

    assert project["name"] == "春季新品发布"
    assert project["description"] == "Press event"
    assert project["dueDate"] == "2027-03-12"


async def test_repeated_member_ids_count_once(manager, member, manager_client):
    member_ids = [str(member.id), str(member.id), str(manager.id)]

    response = await manager_client.post("/projects", json={"name": "A", "memberIds": member_ids})

    assert response.json()["memberCount"] == 2


async def test_employee_cannot_create_project(member_client):
    response = await member_client.post("/projects", json={"name": "Spring launch"})

    assert get_error(response) == (403, "manager_role_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "项" * 101),
        ("description", "x" * 10_001),
        ("dueDate", "2027-02-30"),
        ("memberIds", [str(uuid4()) for _ in range(501)]),
    ],
    ids=["blank name", "long name", "long description", "invalid date", "too many members"],
)
async def test_invalid_value_gets_422_naming_its_field(manager_client, field, value):
    response = await manager_client.post("/projects", json={"name": "A", field: value})

    assert response.status_code == 422
    assert get_error_fields(response) == [field]


async def test_deactivated_member_is_rejected(create_user, manager_client):
    deactivated_user = await create_user(active=False)

    response = await manager_client.post(
        "/projects", json={"name": "A", "memberIds": [str(deactivated_user.id)]}
    )

    assert get_error(response) == (422, "invalid_member")
    assert (await manager_client.get("/projects")).json()["items"] == []


async def test_notifies_members_but_not_creator(
    manager, member, manager_client, get_notification_kinds
):
    await manager_client.post("/projects", json={"name": "A", "memberIds": [str(member.id)]})

    assert await get_notification_kinds(member) == ["projectMemberAdded"]
    assert await get_notification_kinds(manager) == []


async def test_concurrent_requests_with_one_id_create_and_notify_once(
    member, manager_client, get_notifications
):
    body = {"id": str(uuid4()), "name": "A", "memberIds": [str(member.id)]}

    responses = await asyncio.gather(
        *(manager_client.post("/projects", json=body) for _ in range(3))
    )

    assert [response.json()["id"] for response in responses] == [body["id"]] * 3
    assert len(await get_notifications(member)) == 1
