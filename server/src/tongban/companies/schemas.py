from datetime import datetime
from uuid import UUID

from tongban.schemas import Name, RequestModel, ResponseModel, TimezoneName


class CompanyCreate(RequestModel):
    id: UUID | None = None
    name: Name
    admin_name: Name
    timezone: TimezoneName


class CompanyResponse(ResponseModel):
    id: UUID
    name: str
    timezone: str
    created_at: datetime
