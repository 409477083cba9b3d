async def get_json(client, path, **params):
    """Return the body of a successful GET request with the query `params`."""
    response = await client.get(path, params=params or None)
    return response.raise_for_status().json()


def get_error(response):
    """Return the status and `code` of an error response."""
    return response.status_code, response.json()["code"]


def get_error_fields(response):
    """Return the `field` of each of the `fieldErrors` of a response."""
    return [error["field"] for error in response.json()["fieldErrors"]]


def get_field_errors(response):
    """Return the `fieldErrors` of a 422 response as a mapping from `field` to `code`."""
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
