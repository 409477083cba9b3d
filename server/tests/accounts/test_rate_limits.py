import asyncio
from datetime import timedelta

from httpx import ASGITransport, AsyncClient

from tests.support.responses import get_error
from tongban.accounts.rate_limits import AttemptKind, RateLimiter

EMAIL = "li@test.example"


async def post_code_request(client, email=EMAIL):
    return await client.post("/auth/code/request", json={"email": email})


async def test_code_requests_are_limited_per_address(anonymous_client, settings, get_queued_emails):
    settings.hourly_code_requests_per_email = 2

    responses = [await post_code_request(anonymous_client) for _ in range(3)]

    assert get_error(responses[-1]) == (429, "rate_limited")
    assert len(await get_queued_emails()) == 2
    assert (await post_code_request(anonymous_client, "wang@test.example")).status_code == 200


async def test_code_requests_are_limited_per_client_address(anonymous_client, app, settings):
    settings.hourly_code_requests_per_client = 1
    await post_code_request(anonymous_client, "wang@test.example")
    other_transport = ASGITransport(app, client=("127.0.0.2", 1234))

    assert (await post_code_request(anonymous_client)).status_code == 429
    async with AsyncClient(transport=other_transport, base_url="http://localhost") as other_client:
        assert (await post_code_request(other_client)).status_code == 200


async def test_limit_is_shared_between_workers(anonymous_client, live_server_url, settings):
    settings.hourly_code_requests_per_email = 1
    await post_code_request(anonymous_client)

    async with AsyncClient(base_url=live_server_url, trust_env=False) as second_worker_client:
        response = await post_code_request(second_worker_client)

    assert response.status_code == 429


async def test_limit_resets_after_an_hour(anonymous_client, settings, clock):
    settings.hourly_code_requests_per_email = 1
    await post_code_request(anonymous_client)
    clock.advance_time(timedelta(hours=1))

    assert (await post_code_request(anonymous_client)).status_code == 200
    assert (await post_code_request(anonymous_client)).status_code == 429


async def test_concurrent_wrong_passwords_do_not_exceed_the_limit(sign_in_with_password, settings):
    settings.hourly_failed_sign_ins_per_email = 2

    responses = await asyncio.gather(*(sign_in_with_password(EMAIL, "wrong") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429]


async def test_wrong_passwords_are_limited_per_client_address(sign_in_with_password, settings):
    settings.hourly_failed_sign_ins_per_client = 1
    await sign_in_with_password("wang@test.example", "wrong")

    assert (await sign_in_with_password(EMAIL, "wrong")).status_code == 429


async def test_wrong_codes_are_limited_across_codes(request_code, verify_code, settings):
    settings.hourly_failed_sign_ins_per_email = 1
    await verify_code(EMAIL, "000000")

    assert (await verify_code(EMAIL, await request_code(EMAIL))).status_code == 429


async def test_wrong_current_passwords_are_limited(
    create_user_with_password, create_client, settings
):
    settings.hourly_failed_sign_ins_per_email = 1
    client = await create_client(await create_user_with_password())
    body = {"password": "a new password", "currentPassword": "wrong"}
    await client.patch("/me", json=body)

    assert (await client.patch("/me", json=body)).status_code == 429


async def test_successful_sign_ins_do_not_count(
    create_user_with_password, sign_in_with_password, settings
):
    settings.hourly_failed_sign_ins_per_email = 1
    await create_user_with_password(email=EMAIL)

    responses = [await sign_in_with_password(EMAIL) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_wrong_passwords_do_not_block_a_code_sign_in(
    sign_in_with_password, request_code, verify_code, settings
):
    settings.hourly_failed_sign_ins_per_email = 1
    await sign_in_with_password(EMAIL, "wrong")

    assert (await verify_code(EMAIL, await request_code(EMAIL))).status_code == 200


async def test_300th_colleague_behind_one_client_address_can_sign_in(
    db_session, settings, clock, request_code, verify_code
):
    rate_limiter = RateLimiter(db_session, settings, "127.0.0.1", clock.get_current_time())
    # Each earlier colleague has requested two codes and mistyped one.
    for index in range(299):
        for kind in (AttemptKind.CODE_REQUEST, AttemptKind.CODE_REQUEST, AttemptKind.CODE_CHECK):
            await rate_limiter.consume_attempt(kind, f"colleague{index}@test.example")

    assert (await verify_code(EMAIL, await request_code(EMAIL))).status_code == 200
