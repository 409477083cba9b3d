import pytest
from sqlalchemy import select

from tongban.notifications.models import Notification


@pytest.fixture
def get_notifications(session_factory):
    """Return the stored notifications of `user`, oldest first."""

    async def get_notifications(user):
        statement = select(Notification).where(Notification.user_id == user.id)
        async with session_factory() as db_session:
            return list(await db_session.scalars(statement.order_by(Notification.created_at)))

    return get_notifications


@pytest.fixture
def get_notification_kinds(get_notifications):
    async def get_notification_kinds(user):
        return [notification.kind for notification in await get_notifications(user)]

    return get_notification_kinds
