"""Reading the work calendar, and setting its holidays and make-up workdays."""

from datetime import date, datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.attendance.calendar_queries import load_work_calendar
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.models import CalendarOverride
from tongban.attendance.rules import RULE_CHANGE_TAGS, get_rule_in_force
from tongban.attendance.schemas import CalendarDay, CalendarMonth
from tongban.errors import InvalidInputError
from tongban.live_events import publish_event

MAX_RANGE_DAY_COUNT = 3 * 366


async def get_calendar_month(
    db_session: AsyncSession, user: Actor, month_range: DateRange
) -> CalendarMonth:
    calendar = await load_work_calendar(db_session, user, month_range)
    days = [
        CalendarDay(date=day, type=calendar.get_day_type(day), is_workday=calendar.is_workday(day))
        for day in month_range.list_dates()
    ]
    return CalendarMonth(days=days, workday_count=calendar.count_workdays(month_range))


async def count_workdays(db_session: AsyncSession, user: Actor, date_range: DateRange) -> int:
    day_count = date_range.count_days()
    if not 1 <= day_count <= MAX_RANGE_DAY_COUNT:
        raise InvalidInputError(
            "date_out_of_range",
            f"startDate to endDate is {day_count} days, expected 1 to {MAX_RANGE_DAY_COUNT}",
            field="endDate",
        )
    calendar = await load_work_calendar(db_session, user, date_range)
    return calendar.count_workdays(date_range)


async def set_calendar_day(
    db_session: AsyncSession, admin: Actor, day: date, *, is_workday: bool, now: datetime
) -> None:
    """Store an override for `day`, or remove it when `is_workday` equals the weekly value."""
    rule = await get_rule_in_force(db_session, admin, now)
    calendar = await load_work_calendar(db_session, admin, DateRange(day, day))
    primary_key = {"company_id": rule.company_id, "date": day}
    if is_workday == calendar.is_weekly_workday(day):
        await db_session.execute(delete(CalendarOverride).filter_by(**primary_key))
    else:
        await db_session.execute(
            insert(CalendarOverride)
            .values(**primary_key, is_workday=is_workday)
            .on_conflict_do_update(
                index_elements=list(primary_key), set_={"is_workday": is_workday}
            )
        )
    publish_event(db_session, tags=RULE_CHANGE_TAGS, company_id=admin.company_id)
