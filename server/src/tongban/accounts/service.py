from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.models import Role, User
from tongban.locales import Locale
from tongban.schemas import MAX_NAME_LENGTH


def get_default_name(email: str) -> str:
    """Return the name of a user who has not entered one: the local part of `email`."""
    return email.partition("@")[0][:MAX_NAME_LENGTH]


async def get_or_create_user(db_session: AsyncSession, email: str, locale: Locale) -> User:
    """Return the locked user of `email`. A new user has `locale` and no company."""
    await db_session.execute(
        insert(User)
        .values(email=email, name=get_default_name(email), locale=locale)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    return (await db_session.scalars(statement)).one()


async def create_admin(db_session: AsyncSession, email: str) -> User:
    """Create an admin with no company, or promote and reactivate the user of `email`."""
    user = await get_or_create_user(db_session, email, Locale.ZH)
    user.role = Role.ADMIN
    user.active = True
    user.deactivated_at = None
    return user
