from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tongban.database import Base, CompanyId, PrimaryKey, build_enum_type
from tongban.notifications.kinds import NotificationCategory, NotificationKind, TargetType


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "created_at",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(
            "ix_notifications_email_pending",
            "created_at",
            postgresql_where=text("is_email_pending"),
        ),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind] = mapped_column(build_enum_type(NotificationKind))
    # A daily reminder has neither an actor nor a target.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    target_type: Mapped[TargetType | None] = mapped_column(build_enum_type(TargetType))
    # Not a foreign key: a notification outlives its target. A bulk change stores its first record.
    target_id: Mapped[UUID | None]
    target_title: Mapped[str | None]
    # The records of a bulk change, or the due and overdue tasks of a daily reminder.
    record_count: Mapped[int]
    overdue_count: Mapped[int]
    excerpt: Mapped[str | None]
    # The channels that the recipient's settings and connections selected at `created_at`.
    should_alert: Mapped[bool]
    is_email_pending: Mapped[bool]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class NotificationSetting(Base):
    """A user's channels for one category. Without a row, the category's defaults apply."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(
        build_enum_type(NotificationCategory), primary_key=True
    )
    company_id: Mapped[CompanyId]
    is_alert_enabled: Mapped[bool]
    is_email_enabled: Mapped[bool]


class DailyReminderRun(Base):
    """A company's local date whose reminders exist. The primary key prevents a second run."""

    __tablename__ = "daily_reminder_runs"

    company_id: Mapped[CompanyId] = mapped_column(primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)


class LiveConnection(Base):
    """An open WebSocket on any worker. The rows of a crashed worker expire without renewal."""

    __tablename__ = "live_connections"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
