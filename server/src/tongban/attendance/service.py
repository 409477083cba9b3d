"""Checking in and out."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, ActorPlaceholder
from tongban.accounts.models import IS_ADMIN, User
from tongban.attendance.capture_time import compute_record_time
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.enums import RecordKind
from tongban.attendance.geofence import Coordinates, compute_distance_m, is_outside_area
from tongban.attendance.models import AttendanceRecord, AttendanceRule
from tongban.attendance.record_queries import list_records
from tongban.attendance.rules import get_rule_in_force
from tongban.attendance.schemas import AttendanceRecordRequest, AttendanceRecordResponse
from tongban.attendance.shifts import ONE_MINUTE, Shift
from tongban.attendance.statuses import get_record_status
from tongban.errors import ConflictError, InvalidInputError
from tongban.idempotency import acquire_advisory_lock, is_repeated_create
from tongban.live_events import publish_event
from tongban.media.attachments import set_attachments, verify_photo
from tongban.media.models import Media

MAX_PHOTO_EDGE_PX = 1280
MAX_PHOTO_SIZE_BYTES = 512_000

ADMIN_IDS_STATEMENT = select(User.id).where(
    User.company_id == ActorPlaceholder.company_id, IS_ADMIN
)


async def create_record(
    db_session: AsyncSession, user: Actor, body: AttendanceRecordRequest, now: datetime
) -> AttendanceRecordResponse:
    """Store a record and return the one that its day keeps, whatever the order of arrival."""
    record_id = body.id or uuid4()
    if await is_repeated_create(db_session, body.id, AttendanceRecord.user_id, user.id):
        stored_record = await db_session.get_one(AttendanceRecord, record_id)
        return await _get_record_response(db_session, stored_record)

    at = compute_record_time(received_at=now, captured_at=body.captured_at, sent_at=body.sent_at)
    rule = await get_rule_in_force(db_session, user, at)
    record = build_record(user, body, rule, record_id=record_id, at=at, received_at=now)
    await verify_photo(
        db_session,
        user,
        body.photo_key,
        max_edge=MAX_PHOTO_EDGE_PX,
        max_size=MAX_PHOTO_SIZE_BYTES,
        field="photoKey",
    )
    kept_record = await _store_record(db_session, user, record)
    return await _get_record_response(db_session, kept_record)


def build_record(
    user: Actor,
    body: AttendanceRecordRequest,
    rule: AttendanceRule,
    *,
    record_id: UUID,
    at: datetime,
    received_at: datetime,
) -> AttendanceRecord:
    """Compute the distance, date and status of `body` under `rule`."""
    distance_m = compute_distance_m(
        Coordinates(body.lat, body.lng), Coordinates(rule.lat, rule.lng)
    )
    outside = is_outside_area(
        distance_m=distance_m, radius_m=rule.radius_m, accuracy_m=body.accuracy_m
    )
    if outside and not body.remark:
        raise InvalidInputError(
            "remark_required",
            f"remark is required: distance_m={distance_m:.0f} is outside radius_m={rule.radius_m}",
            field="remark",
        )
    shift = Shift(rule.work_start, rule.work_end, user.timezone)
    late_minutes = shift.count_late_minutes(at) if body.kind == RecordKind.IN else 0
    early_minutes = shift.count_early_minutes(at) if body.kind == RecordKind.OUT else 0
    utc_offset = at.astimezone(ZoneInfo(user.timezone)).utcoffset() or timedelta()
    return AttendanceRecord(
        id=record_id,
        company_id=user.company_id,
        user_id=user.id,
        date=shift.get_attendance_date(body.kind, at),
        kind=body.kind,
        at=at,
        received_at=received_at,
        utc_offset_minutes=utc_offset // ONE_MINUTE,
        lat=body.lat,
        lng=body.lng,
        accuracy_m=body.accuracy_m,
        distance_m=round(distance_m, 1),
        outside=outside,
        is_location_mocked=body.is_location_mocked,
        status=get_record_status(
            outside=outside, late_minutes=late_minutes, early_minutes=early_minutes
        ),
        late_minutes=late_minutes,
        early_minutes=early_minutes,
        remark=body.remark or None,
        photo_key=body.photo_key,
    )


async def insert_record(db_session: AsyncSession, user: Actor, record: AttendanceRecord) -> None:
    db_session.add(record)
    await db_session.flush()
    await set_attachments(
        db_session,
        user,
        [record.photo_key],
        record_column=Media.attendance_record_id,
        record_id=record.id,
        now=record.received_at,
        field="photoKey",
    )


async def _store_record(
    db_session: AsyncSession, user: Actor, record: AttendanceRecord
) -> AttendanceRecord:
    """Keep the day's earliest check-in or latest check-out, and return it."""
    await acquire_advisory_lock(db_session, user.id)
    stored_record = await db_session.scalar(
        select(AttendanceRecord).filter_by(user_id=user.id, date=record.date, kind=record.kind)
    )
    if stored_record is not None:
        if record.kind == RecordKind.IN and record.at >= stored_record.at:
            raise ConflictError(
                "already_checked_in", f"user_id={user.id} has a check-in on date={record.date}"
            )
        if record.kind == RecordKind.OUT and record.at < stored_record.at:
            return stored_record
        await db_session.delete(stored_record)
        await db_session.flush()
    await insert_record(db_session, user, record)
    await _publish_attendance_change(db_session, user)
    return record


async def _publish_attendance_change(db_session: AsyncSession, user: Actor) -> None:
    admin_ids = await db_session.scalars(ADMIN_IDS_STATEMENT, user.build_parameters())
    publish_event(db_session, tags=["Attendance"], user_ids=[user.id, *admin_ids])


async def _get_record_response(
    db_session: AsyncSession, record: AttendanceRecord
) -> AttendanceRecordResponse:
    day_range = DateRange(record.date, record.date)
    responses = await list_records(db_session, record.company_id, [record.user_id], day_range)
    return next(response for response in responses if response.kind == record.kind)
