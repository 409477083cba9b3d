from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Subquery, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.attendance.calendar_queries import load_work_calendar
from tongban.attendance.date_ranges import DateRange, is_in_any_range
from tongban.attendance.record_queries import load_record_results
from tongban.attendance.roster import INACTIVE_PERIODS, LEAVE_PERIODS
from tongban.attendance.schemas import AttendanceUser
from tongban.attendance.timesheets import Timesheet, build_timesheet_day
from tongban.clock import get_local_date
from tongban.conditions import match_any_id
from tongban.pagination import AnySelect, Parameters, RowValues


async def load_timesheets(
    db_session: AsyncSession,
    viewer: Actor,
    roster_rows: Sequence[RowValues],
    date_range: DateRange,
    now: datetime,
) -> list[Timesheet]:
    """Return one timesheet over `date_range` for each row of `select_roster`."""
    company_id = viewer.company_id
    calendar = await load_work_calendar(db_session, viewer, date_range)
    day_contexts = calendar.list_day_contexts(date_range, now)
    user_ids = [row["id"] for row in roster_rows]
    parameters = viewer.build_parameters(user_ids=user_ids, **date_range.build_parameters())
    leave_ranges = await _load_ranges_by_user_id(db_session, LEAVE_PERIODS, parameters)
    inactive_ranges = await _load_ranges_by_user_id(db_session, INACTIVE_PERIODS, parameters)
    results_by_user_day = await load_record_results(db_session, company_id, user_ids, date_range)

    def build_timesheet(roster_row: RowValues) -> Timesheet:
        user = AttendanceUser.model_validate(roster_row)
        employment_range = _get_employment_range(roster_row, viewer.timezone)
        days = [
            build_timesheet_day(
                context,
                results_by_user_day[user.id, context.date],
                is_employed=context.date in employment_range
                and not is_in_any_range(context.date, inactive_ranges[user.id]),
                is_on_leave=is_in_any_range(context.date, leave_ranges[user.id]),
            )
            for context in day_contexts
        ]
        return Timesheet(user, days)

    return [build_timesheet(roster_row) for roster_row in roster_rows]


async def _load_ranges_by_user_id(
    db_session: AsyncSession, periods: Subquery, parameters: Parameters
) -> defaultdict[UUID, list[DateRange]]:
    ranges_by_user_id = defaultdict(list)
    for row in await db_session.execute(_select_periods_of_users(periods), parameters):
        ranges_by_user_id[row.user_id].append(DateRange(row.start_date, row.end_date))
    return ranges_by_user_id


@cache
def _select_periods_of_users(periods: Subquery) -> AnySelect:
    return select(periods).where(match_any_id(periods.c.user_id, "user_ids"))


def _get_employment_range(roster_row: RowValues, timezone: str) -> DateRange:
    start_date, end_date = (
        date.max if instant is None else get_local_date(instant, timezone)
        for instant in (roster_row["employed_since"], roster_row["deactivated_at"])
    )
    return DateRange(start_date, end_date)
