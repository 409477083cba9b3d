import pytest


@pytest.fixture
async def admin(create_user):
    return await create_user(role="admin", name="Lin Mei", email="lin@test.example")


@pytest.fixture
async def admin_client(admin, create_client):
    return await create_client(admin)
