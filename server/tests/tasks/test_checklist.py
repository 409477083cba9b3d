import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_error_fields
from tests.tasks.helpers import get_task, list_tasks


@pytest.fixture
def add_item(member_client, task):
    """Add an item to the checklist of `task`, and return the item's path."""

    async def add_item(text):
        path = f"/tasks/{task.id}/checklist-items"
        response = await member_client.post(path, json={"text": text})
        return f"{path}/{response.json()['checklist'][-1]['id']}"

    return add_item


def get_item_texts(response):
    return [item["text"] for item in response.json()["checklist"]]


async def test_renamed_item_keeps_its_position(add_item, member_client):
    item_path = await add_item("Count the desks")
    await add_item("Get two quotes")

    response = await member_client.patch(item_path, json={"text": "Count the chairs"})

    assert get_item_texts(response) == ["Count the chairs", "Get two quotes"]


async def test_delete_removes_one_item(add_item, member_client):
    item_path = await add_item("Count the desks")
    await add_item("Get two quotes")

    response = await member_client.delete(item_path)

    assert get_item_texts(response) == ["Get two quotes"]


async def test_list_row_counts_the_checked_items(add_item, member_client):
    await add_item("Count the desks")

    await member_client.patch(await add_item("Get two quotes"), json={"isDone": True})

    (row,) = await list_tasks(member_client)
    assert (row["checklistDoneCount"], row["checklistItemCount"]) == (1, 2)


async def test_concurrent_checks_of_different_items_merge(add_item, member_client, task):
    item_paths = [await add_item(text) for text in ("First", "Second", "Third")]

    await asyncio.gather(*(member_client.patch(path, json={"isDone": True}) for path in item_paths))

    assert (await get_task(member_client, task))["checklistDoneCount"] == 3


async def test_repeated_add_stores_one_item(member_client, task):
    body = {"id": str(uuid4()), "text": "Count the desks"}
    await member_client.post(f"/tasks/{task.id}/checklist-items", json=body)

    response = await member_client.post(f"/tasks/{task.id}/checklist-items", json=body)

    assert get_item_texts(response) == ["Count the desks"]


async def test_blank_item_is_rejected(member_client, task):
    response = await member_client.post(f"/tasks/{task.id}/checklist-items", json={"text": " "})

    assert get_error_fields(response) == ["text"]


async def test_51st_item_is_rejected(create_task, member_client, member):
    checklist = [{"id": str(uuid4()), "text": "Item", "is_done": False} for _ in range(50)]
    task = await create_task(assignee=member, checklist=checklist)

    response = await member_client.post(f"/tasks/{task.id}/checklist-items", json={"text": "Item"})

    assert get_error(response) == (422, "too_many_checklist_items")


async def test_unknown_item_is_not_found(member_client, task):
    response = await member_client.delete(f"/tasks/{task.id}/checklist-items/{uuid4()}")

    assert response.status_code == 404
