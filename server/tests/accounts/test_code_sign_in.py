import asyncio
from datetime import timedelta

import pytest

from tests.support.responses import get_error, get_field_errors
from tongban.accounts.models import SignInCode, User

EMAIL = "li@test.example"


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


async def test_code_signs_in_an_existing_user(create_user, request_code, verify_code):
    user = await create_user(email=EMAIL)

    response = await verify_code(EMAIL, await request_code(EMAIL))

    assert response.json()["user"]["id"] == str(user.id)


async def test_unknown_address_gets_an_employee_account_with_no_company(request_code, verify_code):
    response = await verify_code(EMAIL, await request_code(EMAIL))

    user = response.json()["user"]
    assert (user["role"], user["company"], user["needsProfile"]) == ("employee", None, True)


async def test_code_request_does_not_reveal_whether_the_address_is_known(
    create_user, anonymous_client
):
    user = await create_user()

    known = await anonymous_client.post("/auth/code/request", json={"email": user.email})
    unknown = await anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    assert known.status_code == unknown.status_code == 200
    assert known.json() == unknown.json()


@pytest.mark.parametrize("typed_email", [" Li@Test.Example ", "ｌｉ＠test.example\u3000"])
async def test_address_is_normalized(create_user, request_code, verify_code, typed_email):
    user = await create_user(email=EMAIL)

    response = await verify_code(typed_email, await request_code(EMAIL))

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "email",
    ["", "li@", "=?utf-8?q?a=0Ab?=@test.example", "li@test.example\nBcc: wang@test.example"],
)
async def test_invalid_address_gets_a_field_error(anonymous_client, email):
    response = await anonymous_client.post("/auth/code/request", json={"email": email})

    assert get_field_errors(response) == {"email": "invalid_email"}


async def test_code_may_have_spaces_and_full_width_digits(request_code, verify_code):
    code = await request_code(EMAIL)
    full_width_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    response = await verify_code(EMAIL, f" {code[:3]} {full_width_code[3:]}\n")

    assert response.status_code == 200


async def test_code_is_not_stored_in_plain_text(request_code, db_session):
    code = await request_code(EMAIL)

    stored_code = await db_session.get_one(SignInCode, EMAIL)

    assert code not in stored_code.code_hash


async def test_code_is_single_use_under_concurrency(request_code, verify_code):
    code = await request_code(EMAIL)

    responses = await asyncio.gather(*(verify_code(EMAIL, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_code_is_valid_only_for_its_address(request_code, verify_code):
    response = await verify_code("wang@test.example", await request_code(EMAIL))

    assert get_error(response) == (401, "invalid_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_10_minutes(
    request_code, verify_code, clock, elapsed_seconds, expected_status
):
    code = await request_code(EMAIL)
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    assert (await verify_code(EMAIL, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_is_void_after_5_wrong_attempts(
    request_code, verify_code, wrong_attempt_count, expected_status
):
    code = await request_code(EMAIL)
    for _ in range(wrong_attempt_count):
        await verify_code(EMAIL, get_wrong_code(code))

    assert (await verify_code(EMAIL, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(request_code, verify_code, monkeypatch):
    random_numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_numbers))
    await request_code(EMAIL)
    await request_code(EMAIL)

    assert (await verify_code(EMAIL, "000042")).status_code == 401
    assert (await verify_code(EMAIL, "000043")).status_code == 200


async def test_deactivated_user_cannot_sign_in_with_a_code(create_user, request_code, verify_code):
    await create_user(email=EMAIL, active=False)

    response = await verify_code(EMAIL, await request_code(EMAIL))

    assert get_error(response) == (403, "user_deactivated")


async def test_email_is_in_the_language_of_the_user(create_user, request_code, get_queued_emails):
    await create_user(email=EMAIL, locale="zh")

    code = await request_code(EMAIL, locale="en")

    [email] = await get_queued_emails()
    assert email.subject == f"同办登录验证码：{code}"


async def test_email_to_a_new_admin_is_in_the_requested_language(
    create_user, request_code, get_queued_emails
):
    await create_user(email=EMAIL, locale="zh", company=None, first_signed_in_at=None)

    code = await request_code(EMAIL, locale="en")

    [email] = await get_queued_emails()
    assert email.subject == f"{code} is your Tongban sign-in code"


async def test_only_the_first_sign_in_sets_its_time_and_the_locale(
    create_user, request_code, verify_code, clock, db_session
):
    invitee = await create_user(email=EMAIL, locale="zh", first_signed_in_at=None)
    first_sign_in_time = clock.get_current_time()

    await verify_code(EMAIL, await request_code(EMAIL), locale="en")
    clock.advance_time(timedelta(days=1))
    await verify_code(EMAIL, await request_code(EMAIL), locale="zh")

    user = await db_session.get_one(User, invitee.id)
    assert (user.first_signed_in_at, user.locale) == (first_sign_in_time, "en")
