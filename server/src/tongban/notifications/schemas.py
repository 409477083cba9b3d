from datetime import datetime
from uuid import UUID

from pydantic import Field

from tongban.notifications.kinds import NotificationCategory, NotificationKind, TargetType
from tongban.schemas import OMITTED, RequestModel, ResponseModel

MAX_UNREAD_COUNT = 100


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    actor_id: UUID | None
    actor_name: str | None
    target_type: TargetType | None
    target_id: UUID | None
    target_title: str | None
    submitter_name: str | None = Field(description="Set when the target is a request.")
    record_count: int = Field(
        description="The records of a bulk change, or the tasks of a daily reminder."
    )
    overdue_count: int
    excerpt: str | None
    should_alert: bool = Field(description="Whether the app displays a system notification.")
    created_at: datetime
    read_at: datetime | None


class UnreadCount(ResponseModel):
    count: int = Field(le=MAX_UNREAD_COUNT)


class CategorySetting(ResponseModel):
    category: NotificationCategory
    is_alert_enabled: bool
    is_email_enabled: bool


class NotificationSettings(ResponseModel):
    categories: list[CategorySetting]


class CategorySettingUpdate(RequestModel):
    is_alert_enabled: bool = OMITTED
    is_email_enabled: bool = OMITTED
