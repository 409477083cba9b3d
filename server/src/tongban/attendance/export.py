"""The month's XLSX workbook: a summary sheet and a daily sheet."""

from collections.abc import AsyncIterable, AsyncIterator, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.attendance.date_ranges import DateRange
from tongban.attendance.enums import RecordKind
from tongban.attendance.export_labels import get_label
from tongban.attendance.month_report import load_timesheet_page
from tongban.attendance.record_queries import list_records
from tongban.attendance.schemas import AttendanceRecordResponse, AttendanceTotals, AttendanceUser
from tongban.attendance.timesheets import Timesheet, TimesheetDay, compute_totals
from tongban.locales import Locale
from tongban.pagination import PageRequest
from tongban.spreadsheets import CellValue, Column, Sheet

COLUMN_WIDTH = 18
WIDE_COLUMN_WIDTH = 30
WIDE_COLUMN_KEYS = ("email", "check_in_remark", "check_out_remark", "flags")
USER_COLUMN_KEYS = ("name", "email", "department_name")
SUMMARY_COLUMN_KEYS = (*USER_COLUMN_KEYS, *AttendanceTotals.model_fields)
DAILY_COLUMN_KEYS = (
    *USER_COLUMN_KEYS,
    "date",
    "status",
    "late_minutes",
    "early_minutes",
    "check_in_at",
    "check_in_distance",
    "check_in_remark",
    "check_out_at",
    "check_out_distance",
    "check_out_remark",
    "flags",
)


def build_export_file_name(month_range: DateRange, locale: Locale) -> str:
    return f"{get_label('file_name', locale)} {month_range.start_date:%Y-%m}.xlsx"


def build_month_sheets(
    db_session: AsyncSession,
    *,
    admin: Actor,
    month_range: DateRange,
    department_id: UUID | None,
    now: datetime,
) -> list[Sheet]:
    """Return sheets that hold one page of timesheets in memory at a time."""

    async def iterate_pages() -> AsyncIterator[list[Timesheet]]:
        offset: int | None = 0
        while offset is not None:
            page, offset = await load_timesheet_page(
                db_session,
                admin,
                PageRequest(offset),
                month_range=month_range,
                department_id=department_id,
                now=now,
            )
            yield page

    summary_sheet = Sheet(
        get_label("summary_sheet", admin.locale),
        _build_columns(SUMMARY_COLUMN_KEYS, admin.locale),
        _iterate_summary_rows(iterate_pages()),
    )
    daily_sheet = Sheet(
        get_label("daily_sheet", admin.locale),
        _build_columns(DAILY_COLUMN_KEYS, admin.locale),
        _iterate_daily_rows(db_session, admin, iterate_pages(), month_range),
    )
    return [summary_sheet, daily_sheet]


async def _iterate_summary_rows(
    pages: AsyncIterable[list[Timesheet]],
) -> AsyncIterator[list[CellValue]]:
    async for page in pages:
        for timesheet in page:
            totals = compute_totals(timesheet.days)
            yield [*_build_user_cells(timesheet.user), *totals.model_dump().values()]


async def _iterate_daily_rows(
    db_session: AsyncSession,
    admin: Actor,
    pages: AsyncIterable[list[Timesheet]],
    month_range: DateRange,
) -> AsyncIterator[list[CellValue]]:
    async for page in pages:
        user_ids = [timesheet.user.id for timesheet in page]
        records = {
            (record.user_id, record.date, record.kind): record
            for record in await list_records(db_session, admin.company_id, user_ids, month_range)
        }
        for timesheet in page:
            user = timesheet.user
            for day in timesheet.days:
                day_records = [records.get((user.id, day.date, kind)) for kind in RecordKind]
                yield [
                    *_build_user_cells(user),
                    *_build_day_cells(day, admin.locale),
                    *_build_record_cells(day_records, admin.locale),
                ]


def _build_columns(keys: Iterable[str], locale: Locale) -> list[Column]:
    return [
        Column(
            get_label(key, locale), WIDE_COLUMN_WIDTH if key in WIDE_COLUMN_KEYS else COLUMN_WIDTH
        )
        for key in keys
    ]


def _build_user_cells(user: AttendanceUser) -> list[CellValue]:
    return [user.name, user.email, user.department_name]


def _build_day_cells(day: TimesheetDay, locale: Locale) -> list[CellValue]:
    counted_records = day.get_counted_records()
    return [
        day.date,
        get_label(day.status, locale) if day.status else None,
        sum(record.late_minutes for record in counted_records),
        sum(record.early_minutes for record in counted_records),
    ]


def _build_record_cells(
    records: Sequence[AttendanceRecordResponse | None], locale: Locale
) -> list[CellValue]:
    """Return the time, distance and remark of each of `records`, and then their flags."""
    cells: list[CellValue] = []
    for record in records:
        if record is None:
            cells += [None, None, None]
        else:
            cells += [record.at.replace(microsecond=0), round(record.distance_m), record.remark]
    flags = sorted({flag for record in records if record for flag in record.flags})
    flag_text = get_label("list_separator", locale).join(get_label(flag, locale) for flag in flags)
    return [*cells, flag_text or None]
