"""The operator's way to create a company's first admin, or to restore one."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.events import publish_account_change
from tongban.accounts.models import Role, User
from tongban.accounts.service import get_or_create_user
from tongban.attendance.inactive_periods import add_inactive_period
from tongban.companies.models import Company


async def create_or_promote_admin(db_session: AsyncSession, email: str, now: datetime) -> User:
    """Create an admin with no company, or promote and reactivate the user of `email`."""
    user = await get_or_create_user(db_session, email)
    if user.company_id is not None and not user.active:
        company = await db_session.get_one(Company, user.company_id)
        add_inactive_period(db_session, user, timezone=company.timezone, now=now)
    user.role = Role.ADMIN
    user.active = True
    user.deactivated_at = None
    publish_account_change(db_session, [user.id])
    return user
