from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.models import AttendanceRule, CalendarOverride
from tongban.attendance.work_calendar import WorkCalendar
from tongban.pagination import AnySelect


def select_rule_versions(company_id: UUID) -> AnySelect:
    return (
        select(AttendanceRule)
        .where(AttendanceRule.company_id == company_id)
        .order_by(AttendanceRule.sequence_number)
    )


def select_work_calendar(company_id: UUID, date_range: DateRange) -> AnySelect:
    """Select one row per rule version, each with the calendar overrides of `date_range`."""
    return select_rule_versions(company_id).add_columns(
        _select_override_dates(company_id, date_range, is_workday=False).label("holidays"),
        _select_override_dates(company_id, date_range, is_workday=True).label("make_up_workdays"),
    )


def build_work_calendar(rows: Sequence[Row[*tuple[Any, ...]]], timezone: str) -> WorkCalendar:
    """Build the calendar from the rows of `select_work_calendar`."""
    if not rows:
        return WorkCalendar(timezone)
    return WorkCalendar(
        timezone,
        rule_versions=[row.AttendanceRule for row in rows],
        holidays=frozenset(rows[0].holidays or ()),
        make_up_workdays=frozenset(rows[0].make_up_workdays or ()),
    )


async def load_work_calendar(
    db_session: AsyncSession, user: Actor, date_range: DateRange
) -> WorkCalendar:
    """Return the company's calendar, which is valid for the dates of `date_range` only."""
    result = await db_session.execute(select_work_calendar(user.company_id, date_range))
    return build_work_calendar(result.all(), user.timezone)


def _select_override_dates(
    company_id: UUID, date_range: DateRange, *, is_workday: bool
) -> ScalarSelect[Sequence[date]]:
    return (
        select(func.array_agg(CalendarOverride.date))
        .where(
            CalendarOverride.company_id == company_id,
            CalendarOverride.date.between(date_range.start_date, date_range.end_date),
            CalendarOverride.is_workday == is_workday,
        )
        .scalar_subquery()
    )
