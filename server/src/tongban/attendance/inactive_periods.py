from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.models import User
from tongban.attendance.date_ranges import ONE_DAY
from tongban.attendance.models import InactivePeriod
from tongban.clock import get_local_date


def add_inactive_period(
    db_session: AsyncSession, user: User, *, timezone: str, now: datetime
) -> None:
    """Exempt the days between `user.deactivated_at` and `now` from absence.

    Call it on reactivation, before `user.deactivated_at` is cleared.
    """
    if user.deactivated_at is None:
        return
    start_date = get_local_date(user.deactivated_at, timezone) + ONE_DAY
    end_date = get_local_date(now, timezone) - ONE_DAY
    if start_date <= end_date:
        db_session.add(
            InactivePeriod(
                company_id=user.company_id,
                user_id=user.id,
                start_date=start_date,
                end_date=end_date,
            )
        )
