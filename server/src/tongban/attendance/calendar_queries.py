from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import Any

from sqlalchemy import Row, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.attendance.date_ranges import RANGE_END, RANGE_START, DateRange
from tongban.attendance.models import AttendanceRule, CalendarOverride
from tongban.attendance.work_calendar import WorkCalendar
from tongban.pagination import AnySelect


@cache
def select_rule_versions() -> AnySelect:
    return (
        select(AttendanceRule)
        .where(AttendanceRule.company_id == ActorPlaceholder.company_id)
        .order_by(AttendanceRule.sequence_number)
    )


@cache
def select_work_calendar() -> AnySelect:
    """Select one row per rule version, each with the calendar overrides of a `DateRange`."""
    return select_rule_versions().add_columns(
        _select_override_dates(is_workday=False).label("holidays"),
        _select_override_dates(is_workday=True).label("make_up_workdays"),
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
    parameters = user.build_parameters(**date_range.build_parameters())
    result = await db_session.execute(select_work_calendar(), parameters)
    return build_work_calendar(result.all(), user.timezone)


def _select_override_dates(*, is_workday: bool) -> ScalarSelect[Sequence[date]]:
    return (
        select(func.array_agg(CalendarOverride.date))
        .where(
            CalendarOverride.company_id == ActorPlaceholder.company_id,
            CalendarOverride.date.between(RANGE_START, RANGE_END),
            CalendarOverride.is_workday == is_workday,
        )
        .scalar_subquery()
    )
