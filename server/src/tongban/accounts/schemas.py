from uuid import UUID

from tongban.schemas import ResponseModel


class UserSummary(ResponseModel):
    """A person, as embedded in other responses."""

    id: UUID
    name: str
    active: bool
