"""The users that attendance reports cover, and the periods in which they are exempt."""

from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, case, func, or_, select

from tongban.accounts.actor import ActorPlaceholder
from tongban.accounts.models import User
from tongban.approvals.leave import select_approved_leave
from tongban.attendance.date_ranges import ONE_DAY, RANGE_END, RANGE_START, DateRange
from tongban.attendance.models import InactivePeriod
from tongban.companies.models import Department
from tongban.pagination import AnySelect

# NULL until the first sign-in. A user can sign in before joining the company.
EMPLOYED_SINCE = case(
    (User.first_signed_in_at.is_not(None), func.greatest(User.first_signed_in_at, User.joined_at))
)

# The actor's company's approved leave and ended deactivations that overlap a `DateRange`. Both have
# the columns `user_id`, `start_date` and `end_date`.
LEAVE_PERIODS = select_approved_leave(
    ActorPlaceholder.company_id, RANGE_START, RANGE_END
).subquery()
INACTIVE_PERIODS = (
    select(InactivePeriod.user_id, InactivePeriod.start_date, InactivePeriod.end_date)
    .where(
        InactivePeriod.company_id == ActorPlaceholder.company_id,
        InactivePeriod.end_date >= RANGE_START,
        InactivePeriod.start_date <= RANGE_END,
    )
    .subquery()
)


def select_roster(company_id: UUID, department_id: UUID | None = None) -> AnySelect:
    """Select the columns of `AttendanceUser`, `employed_since` and `deactivated_at`."""
    statement = (
        select(
            User.id,
            User.name,
            User.email,
            User.active,
            Department.name.label("department_name"),
            EMPLOYED_SINCE.label("employed_since"),
            User.deactivated_at,
        )
        .outerjoin(Department, Department.id == User.department_id)
        .where(User.company_id == company_id)
    )
    if department_id is not None:
        statement = statement.where(User.department_id == department_id)
    return statement


def build_employment_condition(date_range: DateRange, timezone: str) -> ColumnElement[bool]:
    """Match the users whose time from first sign-in to deactivation overlaps `date_range`."""
    starts_at = _get_start_of_day(date_range.start_date, timezone)
    ends_at = _get_start_of_day(date_range.end_date + ONE_DAY, timezone)
    return and_(
        func.coalesce(ends_at > EMPLOYED_SINCE, False),
        or_(User.deactivated_at.is_(None), User.deactivated_at >= starts_at),
    )


def _get_start_of_day(day: date, timezone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(timezone))
