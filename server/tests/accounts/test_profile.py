import pytest

from tests.support.responses import get_field_errors


async def test_profile_names_the_department_and_company(
    create_user, create_department, create_client
):
    department = await create_department("Finance")
    client = await create_client(await create_user(department_id=department.id))

    profile = (await client.get("/me")).json()

    assert profile["departmentName"] == "Finance"
    assert profile["company"]["name"] == "Test Co"
    assert profile["company"]["timezone"] == "Asia/Shanghai"


async def test_entering_a_name_completes_the_profile(create_user, create_client):
    client = await create_client(await create_user(needs_profile=True))

    profile = (await client.patch("/me", json={"name": "\u3000林梅 "})).json()

    assert (profile["name"], profile["needsProfile"]) == ("林梅", False)


async def test_locale_change_does_not_complete_the_profile(create_user, create_client):
    client = await create_client(await create_user(locale="en", needs_profile=True))

    profile = (await client.patch("/me", json={"locale": "zh"})).json()

    assert (profile["locale"], profile["needsProfile"]) == ("zh", True)


async def test_name_change_is_published_to_colleagues(
    create_user, create_client, get_published_tags
):
    client = await create_client(await create_user())

    await client.patch("/me", json={"name": "Lin Mei"})

    assert await get_published_tags(await create_user()) == {"User"}


async def test_user_cannot_change_own_role_or_company(create_user, create_company, create_client):
    client = await create_client(await create_user(role="employee"))
    original_profile = (await client.get("/me")).json()
    other_company = await create_company()

    response = await client.patch("/me", json={"role": "admin", "companyId": str(other_company.id)})

    assert response.json() == original_profile


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [("  ", "string_too_short"), ("名" * 101, "string_too_long"), (None, "string_type")],
)
async def test_invalid_name_gets_a_field_error(create_user, create_client, name, expected_code):
    client = await create_client(await create_user())

    response = await client.patch("/me", json={"name": name})

    assert get_field_errors(response) == {"name": expected_code}
