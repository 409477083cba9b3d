from tests.support.responses import get_error, get_error_fields
from tests.support.uploads import upload_file
from tests.tasks.helpers import list_tasks, list_titles


async def test_create_attaches_uploaded_files_in_order(manager_client, task_body):
    keys = [await upload_file(manager_client) for _ in range(2)]

    response = await manager_client.post("/tasks", json=task_body | {"attachmentKeys": keys})

    assert response.json()["attachmentKeys"] == keys


async def test_unknown_key_creates_no_task(manager_client, task_body):
    response = await manager_client.post("/tasks", json=task_body | {"attachmentKeys": ["0" * 32]})

    assert get_error(response) == (422, "media_not_found")
    assert await list_titles(manager_client) == []


async def test_repeated_append_attaches_the_file_once(member_client, task):
    body = {"key": await upload_file(member_client)}

    for _ in range(2):
        await member_client.post(f"/tasks/{task.id}/attachments", json=body)

    (row,) = await list_tasks(member_client)
    assert row["attachmentCount"] == 1


async def test_appending_a_tenth_attachment_is_rejected(member_client, task):
    *keys, tenth_key = [await upload_file(member_client) for _ in range(10)]
    await member_client.patch(f"/tasks/{task.id}", json={"attachmentKeys": keys})

    response = await member_client.post(f"/tasks/{task.id}/attachments", json={"key": tenth_key})

    assert get_error(response) == (422, "too_many_attachments")


async def test_stale_edit_does_not_remove_a_colleagues_attachment(
    manager_client, member_client, task
):
    member_key, manager_key = await upload_file(member_client), await upload_file(manager_client)
    await member_client.post(f"/tasks/{task.id}/attachments", json={"key": member_key})
    body = {"attachmentKeys": [manager_key], "expectedValues": {"attachmentKeys": []}}

    response = await manager_client.patch(f"/tasks/{task.id}", json=body)

    assert get_error(response) == (409, "stale_edit")
    assert get_error_fields(response) == ["attachmentKeys"]
