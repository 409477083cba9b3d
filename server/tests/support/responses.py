def get_error(response):
    """Return the status and `code` of an error response."""
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    """Return the `fieldErrors` of a response as a mapping from `field` to `code`."""
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
