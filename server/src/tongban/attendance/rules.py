"""Reading and saving the attendance rule."""

from datetime import datetime, time

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.attendance.calendar_queries import select_rule_versions
from tongban.attendance.models import AttendanceRule
from tongban.attendance.schemas import AttendanceRuleRequest, AttendanceRuleResponse
from tongban.attendance.work_calendar import DEFAULT_WORKDAYS, WorkCalendar
from tongban.clock import get_local_date
from tongban.companies.models import Company
from tongban.errors import ConflictError, NotFoundError
from tongban.live_events import publish_event

RULE_CHANGE_TAGS = ("AttendanceRule", "Attendance")
# A new timezone can change today's date, on which overdue tasks and projects depend.
TIMEZONE_CHANGE_TAGS = ("Me", "Task", "Project")


def build_rule_response(rule: AttendanceRule, timezone: str) -> AttendanceRuleResponse:
    return AttendanceRuleResponse(
        company_id=rule.company_id,
        work_start=rule.work_start.isoformat("minutes"),
        work_end=rule.work_end.isoformat("minutes"),
        lat=rule.lat,
        lng=rule.lng,
        radius_m=rule.radius_m,
        timezone=timezone,
        workdays=rule.workdays,
    )


async def get_rule_response(db_session: AsyncSession, user: Actor) -> AttendanceRuleResponse:
    versions = await _list_rule_versions(db_session, user)
    if not versions:
        raise NotFoundError(f"company_id={user.company_id} has no attendance rule")
    return build_rule_response(versions[-1], user.timezone)


async def get_rule_in_force(
    db_session: AsyncSession, user: Actor, instant: datetime
) -> AttendanceRule:
    """Return the version that applies at `instant`. Raises `ConflictError` without a rule."""
    versions = await _list_rule_versions(db_session, user)
    rule = WorkCalendar(user.timezone, versions).get_rule_at(instant)
    if rule is None:
        raise ConflictError(
            "attendance_rule_missing", f"company_id={user.company_id} has no attendance rule"
        )
    return rule


async def save_rule(
    db_session: AsyncSession, admin: Actor, body: AttendanceRuleRequest, now: datetime
) -> AttendanceRuleResponse:
    """Append a version that is in force from `now`, and update the company's timezone."""
    versions = await _list_rule_versions(db_session, admin)
    current_workdays = versions[-1].workdays if versions else DEFAULT_WORKDAYS
    timezone = body.timezone or admin.timezone
    rule = AttendanceRule(
        company_id=admin.company_id,
        effective_at=now,
        effective_date=get_local_date(now, timezone),
        work_start=time.fromisoformat(body.work_start),
        work_end=time.fromisoformat(body.work_end),
        workdays=sorted(set(body.workdays or current_workdays)),
        lat=body.lat,
        lng=body.lng,
        radius_m=body.radius_m,
    )
    db_session.add(rule)
    tags = list(RULE_CHANGE_TAGS)
    if timezone != admin.timezone:
        await db_session.execute(
            update(Company).where(Company.id == admin.company_id).values(timezone=timezone)
        )
        tags.extend(TIMEZONE_CHANGE_TAGS)
    publish_event(db_session, tags=tags, company_id=admin.company_id)
    return build_rule_response(rule, timezone)


async def _list_rule_versions(db_session: AsyncSession, user: Actor) -> list[AttendanceRule]:
    return list(await db_session.scalars(select_rule_versions(), user.build_parameters()))
