from datetime import date, timedelta

# The date of the test clock in the default company's timezone.
TODAY = date(2027, 3, 10)
YESTERDAY = TODAY - timedelta(days=1)
TOMORROW = TODAY + timedelta(days=1)


async def list_tasks(client, **params):
    response = await client.get("/tasks", params={"limit": 200, **params})
    return response.raise_for_status().json()["items"]


async def list_titles(client, **params):
    return [task["title"] for task in await list_tasks(client, **params)]


async def get_task(client, task):
    response = await client.get(f"/tasks/{task.id}")
    return response.raise_for_status().json()


def get_error(response):
    """Return the status code and the error code of `response`."""
    return response.status_code, response.json().get("code")


def get_error_fields(response):
    return [field_error["field"] for field_error in response.json()["fieldErrors"]]
