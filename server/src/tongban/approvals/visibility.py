"""Who can see a request: its participants and the company's admins."""

from sqlalchemy import ColumnElement, and_, exists

from tongban.accounts.actor import AnyActor
from tongban.approvals.models import ApprovalRequest, RequestParticipant


def build_request_visibility(user: AnyActor) -> ColumnElement[bool]:
    is_in_company = ApprovalRequest.company_id == user.company_id
    if user.is_admin:
        return is_in_company
    is_participant = exists().where(
        RequestParticipant.request_id == ApprovalRequest.id, RequestParticipant.user_id == user.id
    )
    return and_(is_in_company, is_participant)
