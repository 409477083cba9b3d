"""Factories of committed records and of HTTP clients."""

import itertools
from contextlib import AsyncExitStack

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.dates import DISTANT_FUTURE, DISTANT_PAST
from tongban.accounts.models import Role, User, UserSession
from tongban.accounts.sessions import encode_token
from tongban.companies.models import Company, Department
from tongban.locales import Locale


@pytest.fixture
def create_company(save_records):
    async def create_company(name="Other Co", timezone="Asia/Shanghai"):
        company = Company(name=name, timezone=timezone)
        await save_records(company)
        return company

    return create_company


@pytest.fixture
async def company(create_company):
    """The default company of the other factories."""
    return await create_company(name="Test Co")


@pytest.fixture
def create_department(save_records, company):
    async def create_department(name="Design", company=company):
        department = Department(name=name, company_id=company.id)
        await save_records(department)
        return department

    return create_department


@pytest.fixture
def create_user(save_records, company, clock):
    """Create a user who has signed in before. `columns` override any column of `User`."""
    user_numbers = itertools.count(1)

    async def create_user(*, company=company, role="employee", locale="en", active=True, **columns):
        user_number = next(user_numbers)
        default_columns = {
            "company_id": company.id if company else None,
            "email": f"user{user_number}@test.example",
            "name": f"User {user_number}",
            "needs_profile": False,
            "joined_at": DISTANT_PAST if company else None,
            "first_signed_in_at": DISTANT_PAST,
            "deactivated_at": None if active else clock.get_current_time(),
        }
        user = User(
            role=Role(role), locale=Locale(locale), active=active, **(default_columns | columns)
        )
        await save_records(user)
        return user

    return create_user


@pytest.fixture
def create_invitee(create_user):
    """Create a user who has been invited and has not signed in."""

    async def create_invitee(**columns):
        return await create_user(first_signed_in_at=None, needs_profile=True, **columns)

    return create_invitee


@pytest.fixture
def create_token(save_records, settings):
    async def create_token(user):
        user_session = UserSession(user_id=user.id, expires_at=DISTANT_FUTURE)
        await save_records(user_session)
        return encode_token(user_session, settings.secret_key)

    return create_token


@pytest.fixture
async def create_client(app, create_token):
    """Create a client with a new session of `user`, with `token`, or with neither."""
    async with AsyncExitStack() as exit_stack:

        async def create_client(user=None, *, token=None):
            if user is not None:
                token = await create_token(user)
            client = AsyncClient(
                transport=ASGITransport(app),
                base_url="http://localhost",
                headers={"Authorization": f"Bearer {token}"} if token else {},
            )
            return await exit_stack.enter_async_context(client)

        yield create_client
