import datetime as dt
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from tongban.attendance.enums import RecordKind, RecordStatus
from tongban.database import Base, CompanyId, PrimaryKey, build_enum_type


class AttendanceRule(Base):
    """One immutable version of a company's rule. Its timezone is `Company.timezone`."""

    __tablename__ = "attendance_rules"
    __table_args__ = (
        CheckConstraint("work_start <> work_end", name="work_hours_differ"),
        Index(None, "company_id", "sequence_number"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    effective_at: Mapped[dt.datetime]
    # The local date of `effective_at`, stored so that a later timezone change does not move it.
    effective_date: Mapped[dt.date]
    work_start: Mapped[dt.time]
    work_end: Mapped[dt.time]
    # ISO weekday numbers: Monday is 1.
    workdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]


class CalendarOverride(Base):
    """A holiday (`is_workday` is false) or a make-up workday."""

    __tablename__ = "calendar_overrides"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    is_workday: Mapped[bool]


class AttendanceRecord(Base):
    __tablename__ = "attendance_records"
    __table_args__ = (
        UniqueConstraint("user_id", "date", "kind"),
        CheckConstraint("NOT outside OR remark IS NOT NULL", name="outside_has_remark"),
        CheckConstraint("at <= received_at", name="at_is_not_after_received_at"),
        Index(None, "company_id", "date"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    kind: Mapped[RecordKind] = mapped_column(build_enum_type(RecordKind))
    at: Mapped[dt.datetime]
    received_at: Mapped[dt.datetime]
    # The company's UTC offset at `at`, so that a timezone change does not alter the displayed time.
    utc_offset_minutes: Mapped[int] = mapped_column(SmallInteger)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    distance_m: Mapped[float]
    outside: Mapped[bool]
    is_location_mocked: Mapped[bool]
    status: Mapped[RecordStatus] = mapped_column(build_enum_type(RecordStatus))
    late_minutes: Mapped[int]
    early_minutes: Mapped[int]
    remark: Mapped[str | None]
    photo_key: Mapped[str]


class InactivePeriod(Base):
    """The full days between a user's deactivation and reactivation."""

    __tablename__ = "inactive_periods"
    __table_args__ = (Index(None, "company_id", "end_date"),)

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
