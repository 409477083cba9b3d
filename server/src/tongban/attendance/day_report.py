"""Every user's status on one day, exceptions first.

PostgreSQL groups the users by their `DayFacts`, so `get_day_status` runs once per group and only
one page of users is loaded.
"""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, case, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.attendance import roster
from tongban.attendance.calendar_queries import load_work_calendar
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.enums import DayStatus, RecordKind
from tongban.attendance.models import AttendanceRecord
from tongban.attendance.record_queries import IS_UPLOAD_DELAYED, list_records
from tongban.attendance.schemas import DayReport, DayReportRow, DayReportSummary
from tongban.attendance.statuses import DayContext, DayFacts, get_day_status
from tongban.pagination import PageRequest, Parameters, RowValues, fetch_page_rows, fetch_rows

EXCEPTION_STATUSES = (
    DayStatus.ABSENT,
    DayStatus.NOT_CHECKED_IN,
    DayStatus.MISSING_RECORD,
    DayStatus.OUTSIDE,
    DayStatus.LATE,
    DayStatus.EARLY,
)


class UserGroup(NamedTuple):
    """The users who have equal `facts` and `is_flagged` on the day."""

    facts: DayFacts
    is_flagged: bool
    status: DayStatus | None
    user_count: int

    @property
    def has_records(self) -> bool:
        return self.facts.has_check_in or self.facts.has_check_out

    @property
    def is_exception(self) -> bool:
        return self.status in EXCEPTION_STATUSES or self.is_flagged

    def get_sort_rank(self) -> int:
        """Rank exception statuses first, then flagged users, other attendees and the rest."""
        status_matches = [self.status == status for status in EXCEPTION_STATUSES]
        return [*status_matches, self.is_flagged, self.has_records, True].index(True)

    def build_condition(self, user_days: Subquery) -> ColumnElement[bool]:
        values = self.facts._asdict() | {"is_flagged": self.is_flagged}
        return and_(*(user_days.c[name] == value for name, value in values.items()))


async def get_day_report(
    db_session: AsyncSession,
    admin: Actor,
    page_request: PageRequest,
    *,
    day: date,
    department_id: UUID | None,
    exceptions_only: bool,
    now: datetime,
) -> DayReport:
    day_range = DateRange(day, day)
    calendar = await load_work_calendar(db_session, admin, day_range)
    [context] = calendar.list_day_contexts(day_range, now)
    user_days = _select_user_days(admin, day, department_id)
    parameters = admin.build_parameters(**day_range.build_parameters())
    groups = await _load_user_groups(db_session, user_days, parameters, context)
    summary = _build_summary(groups, context)

    listed_groups = [group for group in groups if group.is_exception or not exceptions_only]
    if not listed_groups:
        return DayReport(items=[], next_offset=None, date=day, summary=summary)
    sort_rank = case(
        *((group.build_condition(user_days), group.get_sort_rank()) for group in listed_groups)
    )
    rows, next_offset = await fetch_page_rows(
        db_session,
        select(user_days).where(sort_rank.is_not(None)).order_by(sort_rank, user_days.c.name),
        page_request,
        id_column=user_days.c.id,
        parameters=parameters,
    )
    user_ids = [row["id"] for row in rows]
    records = await list_records(db_session, admin.company_id, user_ids, day_range)
    items = [
        DayReportRow(
            **row,
            status=get_day_status(context, _get_day_facts(row)),
            records=[record for record in records if record.user_id == row["id"]],
        )
        for row in rows
    ]
    return DayReport(items=items, next_offset=next_offset, date=day, summary=summary)


def _select_user_days(admin: Actor, day: date, department_id: UUID | None) -> Subquery:
    """Select the roster columns, the fields of `DayFacts` and `is_flagged`."""
    day_range = DateRange(day, day)
    record_conditions = {
        "has_check_in": AttendanceRecord.kind == RecordKind.IN,
        "has_check_out": AttendanceRecord.kind == RecordKind.OUT,
        "is_outside": AttendanceRecord.outside,
        "is_late": AttendanceRecord.late_minutes > 0,
        "is_early": AttendanceRecord.early_minutes > 0,
        "is_flagged": or_(IS_UPLOAD_DELAYED, AttendanceRecord.is_location_mocked),
    }
    record_facts = (
        select(
            AttendanceRecord.user_id,
            *(func.bool_or(condition).label(name) for name, condition in record_conditions.items()),
        )
        .where(AttendanceRecord.company_id == admin.company_id, AttendanceRecord.date == day)
        .group_by(AttendanceRecord.user_id)
        .subquery()
    )
    is_employed = and_(
        roster.build_employment_condition(day_range, admin.timezone),
        User.id.not_in(select(roster.INACTIVE_PERIODS.c.user_id)),
    )
    return (
        roster.select_roster(admin.company_id, department_id)
        .outerjoin(record_facts, record_facts.c.user_id == User.id)
        .add_columns(
            is_employed.label("is_employed"),
            User.id.in_(select(roster.LEAVE_PERIODS.c.user_id)).label("is_on_leave"),
            *(
                func.coalesce(record_facts.c[name], false()).label(name)
                for name in record_conditions
            ),
        )
        .where(or_(is_employed, record_facts.c.user_id.is_not(None)))
        .subquery()
    )


async def _load_user_groups(
    db_session: AsyncSession, user_days: Subquery, parameters: Parameters, context: DayContext
) -> list[UserGroup]:
    columns = [user_days.c[name] for name in (*DayFacts._fields, "is_flagged")]
    statement = select(*columns, func.count().label("user_count")).group_by(*columns)
    groups = []
    for row in await fetch_rows(db_session, statement, parameters):
        facts = _get_day_facts(row)
        status = get_day_status(context, facts)
        groups.append(UserGroup(facts, row["is_flagged"], status, row["user_count"]))
    return groups


def _get_day_facts(row: RowValues) -> DayFacts:
    return DayFacts._make(row[name] for name in DayFacts._fields)


def _build_summary(groups: Sequence[UserGroup], context: DayContext) -> DayReportSummary:
    status_counts: Counter[DayStatus | None] = Counter()
    for group in groups:
        status_counts[group.status] += group.user_count
    return DayReportSummary(
        is_workday=context.is_workday,
        user_count=status_counts.total(),
        attended_count=sum(group.user_count for group in groups if group.has_records),
        exception_count=sum(group.user_count for group in groups if group.is_exception),
        status_counts={status: status_counts[status] for status in DayStatus},
    )
