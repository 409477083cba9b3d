from datetime import timedelta

from sqlalchemy import select, update

from dev.server.demo.context import DemoContext
from tongban.notifications.models import Notification

UNREAD_COUNT = 4
READ_DELAY = timedelta(minutes=1)


async def seed_notifications(context: DemoContext) -> None:
    """Leave only the latest notifications of the other modules unread, and e-mail none."""
    await context.db_session.execute(update(Notification).values(is_email_pending=False))
    for user in context.users.values():
        older_ids = (
            select(Notification.id)
            .where(Notification.user_id == user.id)
            .order_by(Notification.created_at.desc())
            .offset(UNREAD_COUNT)
        )
        await context.db_session.execute(
            update(Notification)
            .where(Notification.id.in_(older_ids))
            .values(read_at=Notification.created_at + READ_DELAY)
        )
