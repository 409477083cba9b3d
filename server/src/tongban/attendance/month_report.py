from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.models import AttendanceRecord
from tongban.attendance.record_queries import list_records
from tongban.attendance.roster import build_employment_condition, select_roster
from tongban.attendance.schemas import AttendanceDay, AttendanceMonth
from tongban.attendance.timesheet_queries import load_timesheets
from tongban.attendance.timesheets import Timesheet, compute_totals
from tongban.errors import NotFoundError
from tongban.pagination import PageRequest, fetch_page_rows, fetch_rows


async def get_user_month(
    db_session: AsyncSession,
    viewer: Actor,
    user_id: UUID,
    page_request: PageRequest,
    *,
    month_range: DateRange,
    now: datetime,
) -> AttendanceMonth:
    """Return the month of `user_id`, which is visible to that user and to admins."""
    statement = select_roster(viewer.company_id).where(User.id == user_id)
    roster_rows = await fetch_rows(db_session, statement)
    if not roster_rows or not (viewer.is_admin or viewer.id == user_id):
        raise NotFoundError(f"The attendance of user_id={user_id} was not found")
    [timesheet] = await load_timesheets(db_session, viewer, roster_rows, month_range, now)
    # A record's flags depend on the other record of its day, so the whole month is loaded.
    records = await list_records(db_session, viewer.company_id, [user_id], month_range)
    items, next_offset = page_request.split_rows(records[page_request.offset :])
    return AttendanceMonth(
        items=items,
        next_offset=next_offset,
        user=timesheet.user,
        days=[AttendanceDay.model_validate(day) for day in timesheet.days],
        totals=compute_totals(timesheet.days),
    )


async def load_timesheet_page(
    db_session: AsyncSession,
    admin: Actor,
    page_request: PageRequest,
    *,
    month_range: DateRange,
    department_id: UUID | None,
    now: datetime,
) -> tuple[list[Timesheet], int | None]:
    """Return one page of the month's timesheets, ordered by name, and the next offset."""
    # PostgreSQL evaluates a scalar subquery per user, but may hash the whole month for EXISTS.
    any_record_date = (
        select(AttendanceRecord.date)
        .where(
            AttendanceRecord.user_id == User.id,
            AttendanceRecord.date.between(month_range.start_date, month_range.end_date),
        )
        .limit(1)
        .scalar_subquery()
    )
    is_employed = build_employment_condition(month_range, admin.timezone)
    statement = (
        select_roster(admin.company_id, department_id)
        .where(or_(is_employed, any_record_date.is_not(None)))
        .order_by(User.name)
    )
    roster_rows, next_offset = await fetch_page_rows(
        db_session, statement, page_request, id_column=User.id
    )
    return await load_timesheets(db_session, admin, roster_rows, month_range, now), next_offset
