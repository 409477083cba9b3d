from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.events import publish_account_change
from tongban.notifications.kinds import DEFAULT_EMAIL_CATEGORIES, NotificationCategory
from tongban.notifications.models import NotificationSetting
from tongban.notifications.schemas import (
    CategorySetting,
    CategorySettingUpdate,
    NotificationSettings,
)


async def get_settings(db_session: AsyncSession, user: Actor) -> NotificationSettings:
    settings = {category: _build_default_setting(category) for category in NotificationCategory}
    statement = select(NotificationSetting).where(NotificationSetting.user_id == user.id)
    for stored_setting in await db_session.scalars(statement):
        settings[stored_setting.category] = CategorySetting.model_validate(stored_setting)
    return NotificationSettings(categories=list(settings.values()))


async def update_setting(
    db_session: AsyncSession,
    user: Actor,
    category: NotificationCategory,
    body: CategorySettingUpdate,
) -> None:
    changes = body.get_changes()
    if not changes:
        return
    initial_values = _build_default_setting(category).model_dump() | changes
    await db_session.execute(
        insert(NotificationSetting)
        .values(user_id=user.id, company_id=user.company_id, **initial_values)
        .on_conflict_do_update(index_elements=["user_id", "category"], set_=changes)
    )
    publish_account_change(db_session, [user.id])


def _build_default_setting(category: NotificationCategory) -> CategorySetting:
    return CategorySetting(
        category=category,
        is_alert_enabled=True,
        is_email_enabled=category in DEFAULT_EMAIL_CATEGORIES,
    )
