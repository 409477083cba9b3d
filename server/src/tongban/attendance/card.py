from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.attendance.calendar_queries import build_work_calendar, select_work_calendar
from tongban.attendance.date_ranges import ONE_DAY, DateRange, is_in_any_range
from tongban.attendance.record_queries import list_records
from tongban.attendance.roster import LEAVE_PERIODS
from tongban.attendance.rules import build_rule_response
from tongban.attendance.schemas import AttendanceCard
from tongban.pagination import AnySelect

# How long a cached card can show rest days and leave without a connection.
CALENDAR_LOOKAHEAD = timedelta(days=14)


async def get_attendance_card(
    db_session: AsyncSession, user: Actor, now: datetime
) -> AttendanceCard:
    """Return the Workbench card. It starts at yesterday, whose check-out can still be open."""
    today = user.get_today(now)
    date_range = DateRange(today - ONE_DAY, today + CALENDAR_LOOKAHEAD)
    parameters = user.build_parameters(**date_range.build_parameters())
    rows = (await db_session.execute(_select_calendar_with_leave(), parameters)).all()
    calendar = build_work_calendar(rows, user.timezone)
    rule = calendar.get_rule_at(now)
    if rule is None:
        return AttendanceCard(rule=None, records=[], rest_dates=[], leave_dates=[])

    leave_ranges = [DateRange(*bounds) for bounds in rows[0].leave_bounds or ()]
    dates = date_range.list_dates()
    return AttendanceCard(
        rule=build_rule_response(rule, user.timezone),
        records=await list_records(db_session, user.company_id, [user.id], date_range),
        rest_dates=[day for day in dates if not calendar.is_workday(day)],
        leave_dates=[day for day in dates if is_in_any_range(day, leave_ranges)],
    )


@cache
def _select_calendar_with_leave() -> AnySelect:
    leave_bounds = select(
        func.array_agg(array([LEAVE_PERIODS.c.start_date, LEAVE_PERIODS.c.end_date]))
    ).where(LEAVE_PERIODS.c.user_id == ActorPlaceholder.id)
    return select_work_calendar().add_columns(leave_bounds.label("leave_bounds"))
