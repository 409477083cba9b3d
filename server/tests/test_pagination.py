"""The `offset` and `limit` convention of lists."""

import pytest

from tests.support.responses import get_error_fields, get_json

LIST_PATHS = [
    "/departments",
    "/notifications",
    "/projects",
    "/requests",
    "/tasks",
    "/templates",
    "/users",
]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_offset_beyond_the_last_item_gives_an_empty_page(admin_client, path):
    page = await get_json(admin_client, path, offset=1, limit=200)

    assert page == {"items": [], "nextOffset": None}


@pytest.mark.parametrize(("name", "value"), [("limit", 0), ("limit", 201), ("offset", -1)])
async def test_parameter_out_of_range_gets_422(admin_client, name, value):
    response = await admin_client.get("/tasks", params={name: value})

    assert (response.status_code, get_error_fields(response)) == (422, [name])


async def test_limit_defaults_to_50(admin, admin_client):
    body = {"assigneeId": str(admin.id), "tasks": [{"title": "Order chairs"}] * 51}
    await admin_client.post("/tasks/bulk-create", json=body)

    page = await get_json(admin_client, "/tasks")

    assert (len(page["items"]), page["nextOffset"]) == (50, 50)
