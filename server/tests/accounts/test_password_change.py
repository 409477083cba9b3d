from datetime import timedelta

import pytest

from tests.support.responses import get_field_errors

NEW_PASSWORD = "a new password"


@pytest.fixture
async def user(create_user_with_password):
    return await create_user_with_password("old password")


async def change_password(client, **fields):
    return await client.patch("/me", json={"password": NEW_PASSWORD, **fields})


async def test_first_password_needs_no_current_password(
    create_user, create_client, sign_in_with_password
):
    user = await create_user(password_hash=None)

    await change_password(await create_client(user))

    assert (await sign_in_with_password(user.email, NEW_PASSWORD)).status_code == 200


async def test_change_replaces_the_password(user, create_client, sign_in_with_password):
    await change_password(await create_client(user), currentPassword="old password")

    assert (await sign_in_with_password(user.email, NEW_PASSWORD)).status_code == 200
    assert (await sign_in_with_password(user.email, "old password")).status_code == 401


async def test_change_requires_the_current_password(user, create_client, sign_in_with_password):
    token = (await sign_in_with_password(user.email, "old password")).json()["token"]

    response = await change_password(await create_client(token=token))

    assert get_field_errors(response) == {"currentPassword": "current_password_required"}


async def test_wrong_current_password_changes_nothing(user, create_client):
    client = await create_client(user)

    response = await change_password(client, currentPassword="wrong", name="Other Name")

    assert get_field_errors(response) == {"currentPassword": "incorrect_password"}
    assert (await client.get("/me")).json()["name"] == user.name


async def test_change_revokes_only_the_other_sessions_of_the_user(user, create_user, create_client):
    client = await create_client(user)
    second_device_client = await create_client(user)
    colleague_client = await create_client(await create_user())

    await change_password(client, currentPassword="old password")

    assert (await client.get("/me")).status_code == 200
    assert (await second_device_client.get("/me")).status_code == 401
    assert (await colleague_client.get("/me")).status_code == 200


async def test_code_sign_in_allows_one_reset_without_the_current_password(user, sign_in_with_code):
    client = await sign_in_with_code(user.email)

    assert (await change_password(client)).status_code == 200
    assert (await change_password(client)).status_code == 422


async def test_reset_is_rejected_15_minutes_after_the_code_sign_in(user, sign_in_with_code, clock):
    client = await sign_in_with_code(user.email)
    clock.advance_time(timedelta(minutes=15))

    assert (await change_password(client)).json()["code"] == "current_password_required"


@pytest.mark.parametrize(("length", "expected_code"), [(7, "too_short"), (129, "too_long")])
async def test_password_length_is_limited(user, create_client, length, expected_code):
    response = await change_password(await create_client(user), password="x" * length)

    assert get_field_errors(response) == {"password": expected_code}
