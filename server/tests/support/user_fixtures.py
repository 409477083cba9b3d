"""One user of each role in the default company, another company's admin, and their clients."""

import pytest


@pytest.fixture
async def admin(create_user):
    return await create_user(role="admin", name="Lin Mei", email="lin@test.example")


@pytest.fixture
async def admin_client(admin, create_client):
    return await create_client(admin)


@pytest.fixture
async def manager(create_user):
    return await create_user(role="manager", name="Zhou Wen")


@pytest.fixture
async def manager_client(create_client, manager):
    return await create_client(manager)


@pytest.fixture
async def member(create_user):
    return await create_user(name="Chen Jie")


@pytest.fixture
async def member_client(create_client, member):
    return await create_client(member)


@pytest.fixture
async def other_company_admin(create_company, create_user):
    return await create_user(company=await create_company(), role="admin")


@pytest.fixture
async def other_company_client(create_client, other_company_admin):
    return await create_client(other_company_admin)
