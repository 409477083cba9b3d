from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta, timezone
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.attendance.capture_time import MAX_UNFLAGGED_UPLOAD_DELAY
from tongban.attendance.date_ranges import RANGE_END, RANGE_START, DateRange
from tongban.attendance.enums import RecordFlag, RecordKind
from tongban.attendance.models import AttendanceRecord
from tongban.attendance.schemas import AttendanceRecordResponse
from tongban.attendance.timesheets import RecordResult
from tongban.conditions import match_any_id
from tongban.pagination import RowValues, fetch_rows

IS_UPLOAD_DELAYED = AttendanceRecord.received_at - AttendanceRecord.at > MAX_UNFLAGGED_UPLOAD_DELAY

IS_REQUESTED_RECORD = and_(
    AttendanceRecord.company_id == bindparam("company_id"),
    match_any_id(AttendanceRecord.user_id, "user_ids"),
    AttendanceRecord.date.between(RANGE_START, RANGE_END),
)
RECORDS_STATEMENT = (
    select(AttendanceRecord.__table__, IS_UPLOAD_DELAYED.label("is_upload_delayed"))
    .where(IS_REQUESTED_RECORD)
    .order_by(AttendanceRecord.user_id, AttendanceRecord.date, AttendanceRecord.kind)
)
RESULTS_STATEMENT = select(
    AttendanceRecord.user_id,
    AttendanceRecord.date,
    *(getattr(AttendanceRecord, name) for name in RecordResult._fields),
).where(IS_REQUESTED_RECORD)


async def list_records(
    db_session: AsyncSession, company_id: UUID, user_ids: Collection[UUID], date_range: DateRange
) -> list[AttendanceRecordResponse]:
    """Return the records of `user_ids` by date, with a check-in before its check-out."""
    rows = await fetch_rows(
        db_session, RECORDS_STATEMENT, _build_parameters(company_id, user_ids, date_range)
    )
    check_in_keys = {(row["user_id"], row["date"]) for row in rows if row["kind"] == RecordKind.IN}
    return [
        _build_record_response(row, has_check_in=(row["user_id"], row["date"]) in check_in_keys)
        for row in rows
    ]


async def load_record_results(
    db_session: AsyncSession, company_id: UUID, user_ids: Collection[UUID], date_range: DateRange
) -> defaultdict[tuple[UUID, date], list[RecordResult]]:
    """Return the results of the records of `user_ids`, by user id and date."""
    parameters = _build_parameters(company_id, user_ids, date_range)
    results_by_user_day = defaultdict(list)
    for user_id, day, *values in (await db_session.execute(RESULTS_STATEMENT, parameters)).all():
        results_by_user_day[user_id, day].append(RecordResult(*values))
    return results_by_user_day


def _build_parameters(
    company_id: UUID, user_ids: Collection[UUID], date_range: DateRange
) -> dict[str, object]:
    return {"company_id": company_id, "user_ids": list(user_ids), **date_range.build_parameters()}


def _build_record_response(row: RowValues, *, has_check_in: bool) -> AttendanceRecordResponse:
    utc_offset = timezone(timedelta(minutes=row["utc_offset_minutes"]))
    flag_states = {
        RecordFlag.DELAYED_UPLOAD: row["is_upload_delayed"],
        RecordFlag.MOCKED_LOCATION: row["is_location_mocked"],
        RecordFlag.MISSING_CHECK_IN: not has_check_in,
    }
    derived_values = {
        "at": row["at"].astimezone(utc_offset),
        "received_at": row["received_at"].astimezone(utc_offset),
        "flags": [flag for flag, is_set in flag_states.items() if is_set],
    }
    return AttendanceRecordResponse.model_validate(row | derived_values)
