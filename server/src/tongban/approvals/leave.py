from datetime import date
from uuid import UUID

from sqlalchemy import BindParameter, select

from tongban.approvals.models import ApprovalRequest, RequestState
from tongban.pagination import AnySelect


def select_approved_leave(
    company_id: UUID | BindParameter[UUID],
    start_date: date | BindParameter[date],
    end_date: date | BindParameter[date],
) -> AnySelect:
    """Select the approved leave that overlaps the period. All dates are inclusive."""
    return select(
        ApprovalRequest.submitter_id.label("user_id"),
        ApprovalRequest.leave_start.label("start_date"),
        ApprovalRequest.leave_end.label("end_date"),
    ).where(
        ApprovalRequest.company_id == company_id,
        ApprovalRequest.state == RequestState.APPROVED,
        ApprovalRequest.leave_end >= start_date,
        ApprovalRequest.leave_start <= end_date,
    )
