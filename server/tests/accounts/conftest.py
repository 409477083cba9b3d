import re

import pytest

from tongban.accounts import passwords

CODE_PATTERN = re.compile(r"\d{6}")


@pytest.fixture(autouse=True)
def use_minimum_hash_cost(monkeypatch):
    fast_context = passwords.crypt_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "crypt_context", fast_context)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
def create_user_with_password(create_user):
    async def create_user_with_password(password="correct password", **columns):
        return await create_user(password_hash=passwords.crypt_context.hash(password), **columns)

    return create_user_with_password


@pytest.fixture
def sign_in_with_password(anonymous_client):
    async def sign_in_with_password(email, password="correct password"):
        body = {"email": email, "password": password}
        return await anonymous_client.post("/auth/password", json=body)

    return sign_in_with_password


@pytest.fixture
def request_code(anonymous_client, get_queued_emails):
    """Request a code and return it, as read from the queued e-mail."""

    async def request_code(email, **fields):
        body = {"email": email, **fields}
        (await anonymous_client.post("/auth/code/request", json=body)).raise_for_status()
        emails = await get_queued_emails()
        return CODE_PATTERN.search(emails[-1].body).group()

    return request_code


@pytest.fixture
def verify_code(anonymous_client):
    async def verify_code(email, code, **fields):
        body = {"email": email, "code": code, **fields}
        return await anonymous_client.post("/auth/code/verify", json=body)

    return verify_code


@pytest.fixture
def sign_in_with_code(request_code, verify_code, create_client):
    """Complete a code sign-in and return a client with its token."""

    async def sign_in_with_code(email):
        response = await verify_code(email, await request_code(email))
        return await create_client(token=response.json()["token"])

    return sign_in_with_code
