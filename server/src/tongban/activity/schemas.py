from datetime import datetime
from uuid import UUID

from tongban.activity.models import ActivityKind
from tongban.schemas import ResponseModel


class ActivityResponse(ResponseModel):
    """One change.

    A value is text, an ISO date, or the name of the user or project with the accompanying record
    id. The name is null when that project is deleted or not visible to the reader.
    """

    id: UUID
    kind: ActivityKind
    actor_id: UUID
    actor_name: str
    task_id: UUID | None
    task_title: str | None
    field: str | None
    old_value: str | None
    old_record_id: UUID | None
    new_value: str | None
    new_record_id: UUID | None
    at: datetime
