import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from tongban.accounts.schemas import UserSummary
from tongban.attendance.enums import (
    CalendarDayType,
    DayStatus,
    RecordFlag,
    RecordKind,
    RecordStatus,
)
from tongban.pagination import Page
from tongban.schemas import BoundedDatetime, Remark, RequestModel, ResponseModel, TimezoneName

DEFAULT_RADIUS_M = 300
MIN_RADIUS_M = 10
MAX_RADIUS_M = 50_000
MAX_ACCURACY_M = 20_000_000

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class AttendanceRuleRequest(RequestModel):
    """An omitted `timezone` or `workdays` keeps its current value. Monday is workday 1."""

    work_start: TimeOfDay
    work_end: TimeOfDay
    lat: Latitude
    lng: Longitude
    radius_m: int = Field(default=DEFAULT_RADIUS_M, ge=MIN_RADIUS_M, le=MAX_RADIUS_M)
    timezone: TimezoneName | None = None
    workdays: Annotated[list[IsoWeekday], Field(min_length=1, max_length=7)] | None = None

    @field_validator("work_end")
    @classmethod
    def check_work_hours_differ(cls, work_end: str, validation_info: ValidationInfo) -> str:
        if work_end == validation_info.data.get("work_start"):
            raise PydanticCustomError("work_hours_equal", "workEnd should differ from workStart")
        return work_end


class AttendanceRuleResponse(ResponseModel):
    company_id: UUID
    work_start: str
    work_end: str
    lat: float
    lng: float
    radius_m: int
    timezone: str
    workdays: list[int]


class CalendarDayRequest(RequestModel):
    is_workday: bool


class CalendarDay(ResponseModel):
    date: dt.date
    type: CalendarDayType
    is_workday: bool


class WorkdayCount(ResponseModel):
    workday_count: int


class CalendarMonth(WorkdayCount):
    days: list[CalendarDay]


class AttendanceRecordRequest(RequestModel):
    """`capturedAt` and `sentAt` come from the device clock; `sentAt` is set on each attempt."""

    id: UUID | None = None
    kind: RecordKind
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0, le=MAX_ACCURACY_M)
    photo_key: str = Field(min_length=1, max_length=100)
    remark: Remark | None = None
    is_location_mocked: bool = False
    captured_at: BoundedDatetime | None = None
    sent_at: BoundedDatetime | None = None

    @model_validator(mode="after")
    def check_captured_at_has_sent_at(self) -> Self:
        if self.captured_at is not None and self.sent_at is None:
            raise PydanticCustomError("missing", "sentAt is required with capturedAt")
        return self


class AttendanceRecordResponse(ResponseModel):
    """`at` and `receivedAt` carry the UTC offset that the company had at the time."""

    id: UUID
    user_id: UUID
    date: dt.date
    kind: RecordKind
    at: dt.datetime
    received_at: dt.datetime
    lat: float
    lng: float
    accuracy_m: float
    distance_m: float
    outside: bool
    is_location_mocked: bool
    remark: str | None
    photo_key: str
    status: RecordStatus
    late_minutes: int
    early_minutes: int
    flags: list[RecordFlag]


class AttendanceCard(ResponseModel):
    """The Workbench card. The date lists cover the next days, so that it also works offline."""

    rule: AttendanceRuleResponse | None
    records: list[AttendanceRecordResponse]
    rest_dates: list[dt.date]
    leave_dates: list[dt.date]


class AttendanceUser(UserSummary):
    email: str
    department_name: str | None


class AttendanceDay(ResponseModel):
    date: dt.date
    status: DayStatus | None


class AttendanceTotals(ResponseModel):
    workday_count: int
    attended_day_count: int
    normal_day_count: int
    late_count: int
    late_minutes: int
    early_count: int
    early_minutes: int
    outside_day_count: int
    missing_record_day_count: int
    absent_day_count: int
    leave_day_count: int
    attended_rest_day_count: int


class AttendanceMonth(Page[AttendanceRecordResponse]):
    """One user's month. `days` and `totals` cover all of it, regardless of the page."""

    user: AttendanceUser
    days: list[AttendanceDay]
    totals: AttendanceTotals


class MonthReportRow(AttendanceUser):
    totals: AttendanceTotals


class DayReportRow(AttendanceUser):
    status: DayStatus | None
    records: list[AttendanceRecordResponse]


class DayReportSummary(ResponseModel):
    is_workday: bool
    user_count: int
    attended_count: int
    exception_count: int
    status_counts: dict[DayStatus, int]


class DayReport(Page[DayReportRow]):
    """`summary` covers the whole company or department, whatever the page."""

    date: dt.date
    summary: DayReportSummary
