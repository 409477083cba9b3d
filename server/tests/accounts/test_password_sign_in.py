import jwt

from tests.support.responses import get_error


async def test_token_subject_is_the_user_id(create_user_with_password, sign_in_with_password):
    user = await create_user_with_password()

    response = await sign_in_with_password(user.email)

    claims = jwt.decode(response.json()["token"], options={"verify_signature": False})
    assert claims["sub"] == str(user.id)


async def test_token_authenticates_later_requests(
    create_user_with_password, sign_in_with_password, create_client
):
    user = await create_user_with_password()
    sign_in_body = (await sign_in_with_password(user.email)).json()
    client = await create_client(token=sign_in_body["token"])

    assert (await client.get("/me")).json() == sign_in_body["user"]


async def test_failure_does_not_reveal_whether_the_address_is_known(
    create_user, create_user_with_password, sign_in_with_password
):
    users = [
        await create_user_with_password(),
        await create_user_with_password(active=False),
        await create_user(password_hash=None),
    ]

    unknown_response = await sign_in_with_password("nobody@test.example", "wrong password")
    responses = [await sign_in_with_password(user.email, "wrong password") for user in users]

    assert get_error(unknown_response) == (401, "invalid_credentials")
    assert [response.json() for response in responses] == [unknown_response.json()] * 3


async def test_deactivated_user_gets_403(create_user_with_password, sign_in_with_password):
    user = await create_user_with_password(active=False)

    assert get_error(await sign_in_with_password(user.email)) == (403, "user_deactivated")


async def test_characters_after_byte_72_are_significant(
    create_user_with_password, sign_in_with_password
):
    user = await create_user_with_password("密" * 24 + "甲")

    assert (await sign_in_with_password(user.email, "密" * 24 + "乙")).status_code == 401


async def test_full_width_form_of_the_password_is_accepted(
    create_user_with_password, sign_in_with_password
):
    user = await create_user_with_password("harbour!2027")

    assert (await sign_in_with_password(user.email, "harbour！２０２７")).status_code == 200
