import pytest


@pytest.fixture
async def uploader(create_user):
    return await create_user()


@pytest.fixture
async def uploader_client(create_client, uploader):
    return await create_client(uploader)


@pytest.fixture
def post_task_with_keys(uploader, uploader_client):
    async def post_task_with_keys(keys):
        body = {"title": "Review", "assigneeId": str(uploader.id), "attachmentKeys": keys}
        return await uploader_client.post("/tasks", json=body)

    return post_task_with_keys
