import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_field_errors


@pytest.fixture
async def founder_client(create_user, create_client):
    return await create_client(await create_user(role="admin", company=None, needs_profile=True))


async def post_company(client, **fields):
    body = {"name": "New Co", "adminName": "Qian Yu", "timezone": "Europe/London", **fields}
    return await client.post("/companies", json=body)


async def test_admin_without_a_company_creates_and_joins_one(founder_client):
    company = (await post_company(founder_client)).json()

    profile = (await founder_client.get("/me")).json()
    assert (company["name"], company["timezone"]) == ("New Co", "Europe/London")
    assert profile["company"] == company
    assert (profile["name"], profile["needsProfile"]) == ("Qian Yu", False)


async def test_employee_cannot_create_a_company(create_user, create_client):
    client = await create_client(await create_user(company=None))

    assert get_error(await post_company(client)) == (403, "admin_required")


async def test_admin_cannot_create_a_second_company(founder_client):
    await post_company(founder_client)

    assert get_error(await post_company(founder_client)) == (409, "already_in_company")


async def test_one_of_two_concurrent_creates_succeeds(founder_client):
    responses = await asyncio.gather(post_company(founder_client), post_company(founder_client))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_repeated_id_returns_the_existing_company(founder_client):
    company_id = str(uuid4())
    first_response = await post_company(founder_client, id=company_id)

    second_response = await post_company(founder_client, id=company_id)

    assert second_response.status_code == 201
    assert second_response.json() == first_response.json()


async def test_id_of_another_company_does_not_join_it(founder_client, company):
    response = await post_company(founder_client, id=str(company.id))

    assert get_error(response) == (409, "id_conflict")
    assert (await founder_client.get("/me")).json()["company"] is None


@pytest.mark.parametrize("timezone", ["", "Mars/Olympus", "Asia", "localtime"])
async def test_unknown_timezone_gets_a_field_error(founder_client, timezone):
    response = await post_company(founder_client, timezone=timezone)

    assert get_field_errors(response) == {"timezone": "invalid_timezone"}
