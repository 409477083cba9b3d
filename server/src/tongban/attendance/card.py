from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.attendance.calendar_queries import build_work_calendar, select_work_calendar
from tongban.attendance.date_ranges import ONE_DAY, DateRange, is_in_any_range
from tongban.attendance.record_queries import list_records
from tongban.attendance.roster import select_leave_periods
from tongban.attendance.rules import build_rule_response
from tongban.attendance.schemas import AttendanceCard

# How long a cached card can show rest days and leave without a connection.
CALENDAR_LOOKAHEAD = timedelta(days=14)


async def get_attendance_card(
    db_session: AsyncSession, user: Actor, now: datetime
) -> AttendanceCard:
    """Return the Workbench card. It starts at yesterday, whose check-out can still be open."""
    today = user.get_today(now)
    date_range = DateRange(today - ONE_DAY, today + CALENDAR_LOOKAHEAD)
    leave_periods = select_leave_periods(user.company_id, date_range)
    leave_bounds = select(
        func.array_agg(array([leave_periods.c.start_date, leave_periods.c.end_date]))
    ).where(leave_periods.c.user_id == user.id)
    statement = select_work_calendar(user.company_id, date_range).add_columns(
        leave_bounds.scalar_subquery().label("leave_bounds")
    )
    rows = (await db_session.execute(statement)).all()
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
