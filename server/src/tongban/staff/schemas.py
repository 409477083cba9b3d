from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tongban.accounts.models import Role
from tongban.locales import Locale
from tongban.schemas import OMITTED, Name, RequestModel, ResponseModel, SearchText
from tongban.staff.address_list import MAX_ENTRY_LENGTH

MAX_INVITATION_COUNT = 500
MAX_ADDRESS_LIST_LENGTH = 100_000


class StaffStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class StaffAction(StrEnum):
    EDIT = "edit"
    RESEND_INVITATION = "resendInvitation"
    REVOKE_INVITATION = "revokeInvitation"
    DEACTIVATE = "deactivate"
    REACTIVATE = "reactivate"
    TRANSFER_WORK = "transferWork"


class StaffFilters(RequestModel):
    query: SearchText = ""
    active: bool | None = None
    department_id: UUID | None = None
    has_department: bool | None = None
    role: Role | None = None
    status: StaffStatus | None = None


class StaffMember(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
    email: str
    role: Role
    locale: Locale
    active: bool
    status: StaffStatus
    department_id: UUID | None
    department_name: str | None
    joined_at: datetime | None
    deactivated_at: datetime | None
    allowed_actions: list[StaffAction]


class StaffCounts(ResponseModel):
    active: int = 0
    invited: int = 0
    deactivated: int = 0


class StaffMemberUpdate(RequestModel):
    role: Role = OMITTED
    department_id: UUID | None = None
    active: bool = OMITTED
    transfer_to_id: UUID | None = Field(
        default=None, description="The colleague who takes over the open work of this user."
    )


class OpenWorkGroup(ResponseModel):
    count: int
    titles: list[str] = Field(description="The titles of the first few records.")


class OpenWork(ResponseModel):
    tasks: OpenWorkGroup
    projects: OpenWorkGroup
    requests: OpenWorkGroup
    templates: OpenWorkGroup

    @property
    def total_count(self) -> int:
        return self.tasks.count + self.projects.count + self.requests.count + self.templates.count


class InvitationCreate(RequestModel):
    emails: list[Annotated[str, Field(max_length=MAX_ENTRY_LENGTH)]] = Field(
        min_length=1,
        max_length=MAX_INVITATION_COUNT,
        description="Each element is `address` or `Name <address>`.",
    )
    role: Role = Role.EMPLOYEE
    department_id: UUID | None = None
    locale: Locale | None = Field(
        default=None, description="The language of new accounts. Defaults to that of the caller."
    )


class InvitationResult(ResponseModel):
    users: list[StaffMember]
    rejected_emails: list[str] = Field(
        description="The elements of `emails` that are invalid or already belong to a company."
    )


class AddressStatus(StrEnum):
    VALID = "valid"
    INVALID = "invalid"
    DUPLICATE = "duplicate"
    ALREADY_MEMBER = "alreadyMember"
    DEACTIVATED = "deactivated"
    UNAVAILABLE = "unavailable"


class InvitationPreviewRequest(RequestModel):
    text: str = Field(max_length=MAX_ADDRESS_LIST_LENGTH)


class InvitationPreviewEntry(ResponseModel):
    text: str
    email: str | None
    name: str | None
    status: AddressStatus


class InvitationPreview(ResponseModel):
    entries: list[InvitationPreviewEntry]


class DepartmentUpdate(RequestModel):
    name: Name


class DepartmentCreate(DepartmentUpdate):
    id: UUID | None = None


class DepartmentResponse(ResponseModel):
    id: UUID
    company_id: UUID
    name: str
    member_count: int
