"""Two API hosts on one database, Redis server and media directory. Writes go to the first."""

import pytest

from fault_tests.assertions import assert_write_is_published, open_event_socket
from fault_tests.workload import build_file_content


@pytest.fixture(scope="module")
async def second_api_url(installation):
    async with installation.run_second_api_host() as url:
        yield url


async def test_live_event_reaches_the_other_host(second_api_url, workload, token):
    async with open_event_socket(second_api_url, token) as socket:
        await assert_write_is_published(socket, workload)


async def test_other_host_serves_the_attachment(second_api_url, workload, client):
    task_id = await workload.write_task()

    (key,) = (await client.get(f"{second_api_url}/tasks/{task_id}")).json()["attachmentKeys"]
    response = await client.get(f"{second_api_url}/media/{key}")

    assert response.content == build_file_content(task_id)
