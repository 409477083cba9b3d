"""The attendance rule and five weeks of records."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.server.demo.context import DemoContext
from dev.server.demo.portraits import draw_portrait
from dev.server.demo.uploads import upload_demo_file
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.enums import DayStatus, RecordKind
from tongban.attendance.holidays import set_calendar_day
from tongban.attendance.models import AttendanceRule
from tongban.attendance.roster import select_roster
from tongban.attendance.rules import get_rule_in_force, save_rule
from tongban.attendance.schemas import AttendanceRecordRequest, AttendanceRuleRequest
from tongban.attendance.service import build_record, insert_record
from tongban.attendance.timesheet_queries import load_timesheets
from tongban.pagination import fetch_rows

HISTORY_DURATION = timedelta(days=35)
METERS_PER_LATITUDE_DEGREE = 111_195
RULE = AttendanceRuleRequest(work_start="09:00", work_end="18:00", lat=31.2304, lng=121.4737)
# (month, day)
HOLIDAYS = ((1, 1), (5, 1), (5, 2), (10, 1), (10, 2), (10, 3))


@dataclass(frozen=True)
class RecordPlan:
    """`offset_minutes` is relative to the start of work or, for a check-out, to its end."""

    kind: RecordKind
    offset_minutes: int
    distance_m: int = 50
    remark: str | None = None
    is_location_mocked: bool = False
    upload_delay_minutes: int = 0


CHECK_IN = RecordPlan(RecordKind.IN, -13)
CHECK_OUT = RecordPlan(RecordKind.OUT, 24)
EXCEPTION_PLANS = {
    "late": [replace(CHECK_IN, offset_minutes=18), CHECK_OUT],
    "slightly_late": [replace(CHECK_IN, offset_minutes=4), CHECK_OUT],
    "early": [CHECK_IN, replace(CHECK_OUT, offset_minutes=-35)],
    "site_visit": [
        replace(CHECK_IN, distance_m=2000, remark="Site visit with the contractor"),
        CHECK_OUT,
    ],
    "client_visit": [CHECK_IN, replace(CHECK_OUT, distance_m=8600, remark="在浦东拜访客户")],
    "delayed_upload": [replace(CHECK_IN, upload_delay_minutes=42), CHECK_OUT],
    "mocked_location": [replace(CHECK_IN, is_location_mocked=True), CHECK_OUT],
    "missing_check_in": [CHECK_OUT],
    "missing_check_out": [CHECK_IN],
    "absent": [],
}
EXCEPTION_RATE = 0.15
# Keyed by user and days before today. The manager's login has no record today, so it can check in.
FIXED_EXCEPTIONS = {
    ("he.tao", 0): "absent",
    ("zhou.wen", 0): "absent",
    ("zhang.wei", 0): "late",
    ("chen.jie", 0): "slightly_late",
    ("sun.yi", 0): "site_visit",
    ("wang.fang", 0): "delayed_upload",
    ("liu.yang", 1): "mocked_location",
    ("lin.mei", 2): "late",
    ("lin.mei", 10): "site_visit",
    ("lin.mei", 15): "missing_check_out",
    ("lin.mei", 21): "early",
}


async def seed_attendance(context: DemoContext) -> None:
    db_session, admin, now = context.db_session, context.get_actor("lin.mei"), context.now
    await save_rule(db_session, admin, RULE, now - HISTORY_DURATION)
    for month, day_of_month in HOLIDAYS:
        holiday = date(context.today.year, month, day_of_month)
        await set_calendar_day(db_session, admin, holiday, is_workday=False, now=now)

    rule = await get_rule_in_force(db_session, admin, now)
    roster_rows = await fetch_rows(db_session, select_roster(admin.company_id))
    date_range = DateRange(context.today - HISTORY_DURATION, context.today)
    for timesheet in await load_timesheets(db_session, admin, roster_rows, date_range, now):
        user_key = timesheet.user.email.partition("@")[0]
        for day in timesheet.days:
            if day.status in (DayStatus.ABSENT, DayStatus.NOT_CHECKED_IN):
                for plan in _plan_records(user_key, day.date, context.today):
                    await _add_record(context, user_key, rule, day.date, plan)


def _plan_records(user_key: str, day: date, today: date) -> list[RecordPlan]:
    day_offset = (today - day).days
    if exception_name := FIXED_EXCEPTIONS.get((user_key, day_offset)):
        return EXCEPTION_PLANS[exception_name]
    random = Random(f"{user_key} {day_offset}")
    if day < today and random.random() < EXCEPTION_RATE:
        return random.choice(list(EXCEPTION_PLANS.values()))
    return [
        RecordPlan(RecordKind.IN, -random.randint(1, 28), random.randint(12, 90)),
        RecordPlan(RecordKind.OUT, random.randint(1, 75), random.randint(12, 90)),
    ]


async def _add_record(
    context: DemoContext, user_key: str, rule: AttendanceRule, day: date, plan: RecordPlan
) -> None:
    rule_time = rule.work_start if plan.kind == RecordKind.IN else rule.work_end
    due_at = datetime.combine(day, rule_time, ZoneInfo(context.company.timezone))
    at = due_at + timedelta(minutes=plan.offset_minutes)
    received_at = at + timedelta(minutes=plan.upload_delay_minutes)
    if received_at > context.now:
        return
    person_index = list(context.users).index(user_key)
    photo = draw_portrait(person_index, day.weekday(), is_outdoors=plan.distance_m > rule.radius_m)
    body = AttendanceRecordRequest(
        kind=plan.kind,
        lat=rule.lat + plan.distance_m / METERS_PER_LATITUDE_DEGREE,
        lng=rule.lng,
        accuracy_m=12,
        photo_key=await upload_demo_file(context, user_key, "attendance.jpg", photo),
        remark=plan.remark,
        is_location_mocked=plan.is_location_mocked,
    )
    user = context.get_actor(user_key)
    record = build_record(user, body, rule, record_id=uuid4(), at=at, received_at=received_at)
    await insert_record(context.db_session, user, record)
