import re
from uuid import uuid4

import pytest

from tests.support.responses import get_error
from tongban.app import ROUTERS

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/password"),
    ("POST", "/auth/code/request"),
    ("POST", "/auth/code/verify"),
}
ROUTES_WITHOUT_COMPANY = {
    ("GET", "/me"),
    ("PATCH", "/me"),
    ("POST", "/auth/sign-out"),
    ("POST", "/companies"),
}
HTTP_ROUTES = [route for router in ROUTERS for route in router.routes if hasattr(route, "methods")]
ALL_ROUTES = {(method, route.path) for route in HTTP_ROUTES for method in route.methods}
PROTECTED_ROUTES = ALL_ROUTES - PUBLIC_ROUTES


def fill_path_parameters(path):
    return re.sub(r"\{[^}]+\}", str(uuid4()), path)


@pytest.mark.parametrize(("method", "path"), sorted(PROTECTED_ROUTES))
async def test_route_gets_401_without_a_token(create_client, method, path):
    client = await create_client()

    response = await client.request(method, fill_path_parameters(path))

    assert get_error(response) == (401, "invalid_session")


@pytest.mark.parametrize(("method", "path"), sorted(PROTECTED_ROUTES - ROUTES_WITHOUT_COMPANY))
async def test_route_gets_403_without_a_company(create_user, create_client, method, path):
    client = await create_client(await create_user(role="admin", company=None))

    response = await client.request(method, fill_path_parameters(path))

    assert get_error(response) == (403, "company_required")


def test_operation_ids_are_unique(shared_api):
    operation_ids = [
        operation["operationId"]
        for operations in shared_api.openapi()["paths"].values()
        for operation in operations.values()
    ]

    assert sorted(operation_ids) == sorted(set(operation_ids))
