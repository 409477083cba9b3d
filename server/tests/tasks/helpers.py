from tests.support.responses import get_json


async def list_tasks(client, **params):
    return (await get_json(client, "/tasks", limit=200, **params))["items"]


async def list_titles(client, **params):
    return [task["title"] for task in await list_tasks(client, **params)]


async def get_task(client, task):
    return await get_json(client, f"/tasks/{task.id}")
