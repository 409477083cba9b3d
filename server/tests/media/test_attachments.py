import asyncio
from datetime import timedelta

from tests.support.responses import get_error
from tests.support.uploads import upload_file


async def test_nine_attachments_keep_their_order(uploader_client, post_task_with_keys):
    names = [f"page {number}.pdf" for number in range(9)]
    keys = [await upload_file(uploader_client, name) for name in names]

    response = await post_task_with_keys(keys)

    assert [attachment["name"] for attachment in response.json()["attachments"]] == names


async def test_tenth_attachment_gets_422(uploader_client, post_task_with_keys):
    keys = [await upload_file(uploader_client) for _ in range(10)]

    response = await post_task_with_keys(keys)

    assert get_error(response) == (422, "too_many_attachments")


async def test_repeated_key_is_attached_once(uploader_client, post_task_with_keys):
    key = await upload_file(uploader_client)

    response = await post_task_with_keys([key, key])

    assert response.json()["attachmentKeys"] == [key]


async def test_key_of_a_colleague_gets_422(create_user, create_client, post_task_with_keys):
    key = await upload_file(await create_client(await create_user()))

    response = await post_task_with_keys([key])

    assert get_error(response) == (422, "media_not_found")


async def test_key_of_another_company_gets_422(
    create_company, create_user, create_client, post_task_with_keys
):
    other_user = await create_user(company=await create_company())
    key = await upload_file(await create_client(other_user))

    response = await post_task_with_keys([key])

    assert get_error(response) == (422, "media_not_found")


async def test_key_of_another_record_gets_422(uploader_client, post_task_with_keys):
    key = await upload_file(uploader_client)
    await post_task_with_keys([key])

    response = await post_task_with_keys([key])

    assert get_error(response) == (422, "media_already_attached")


async def test_concurrent_requests_attach_a_key_once(uploader_client, post_task_with_keys):
    key = await upload_file(uploader_client)

    responses = await asyncio.gather(*(post_task_with_keys([key]) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422]


async def test_expired_key_gets_422(uploader_client, post_task_with_keys, clock):
    key = await upload_file(uploader_client)
    clock.advance_time(timedelta(days=7))

    response = await post_task_with_keys([key])

    assert get_error(response) == (422, "media_not_found")


async def test_edit_keeps_the_attachment_of_another_uploader(
    uploader_client, post_task_with_keys, create_user, create_client
):
    task = (await post_task_with_keys([await upload_file(uploader_client)])).json()
    admin_client = await create_client(await create_user(role="admin"))
    keys = [await upload_file(admin_client), *task["attachmentKeys"]]

    response = await admin_client.patch(f"/tasks/{task['id']}", json={"attachmentKeys": keys})

    assert response.json()["attachmentKeys"] == keys
