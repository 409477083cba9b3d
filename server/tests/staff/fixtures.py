import pytest


@pytest.fixture
def create_invitee(create_user):
    """Create a user who has been invited and has not signed in."""

    async def create_invitee(**columns):
        return await create_user(first_signed_in_at=None, needs_profile=True, **columns)

    return create_invitee
