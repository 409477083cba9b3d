from datetime import date

import pytest

from tests.approvals.helpers import REQUIRED_DATES_FIELD
from tongban.approvals.leave import select_approved_leave

LEAVE_START = date(2027, 3, 30)
LEAVE_END = date(2027, 4, 2)


@pytest.fixture
def create_leave_request(team, create_approval_request):
    async def create_leave_request(*, is_leave=True):
        values = {"dates": {"start": LEAVE_START.isoformat(), "end": LEAVE_END.isoformat()}}
        return await create_approval_request(
            values, approvers=[team.first_approver], fields=[REQUIRED_DATES_FIELD], isLeave=is_leave
        )

    return create_leave_request


@pytest.fixture
def list_leave(db_session, company):
    async def list_leave(day=LEAVE_START):
        result = await db_session.execute(select_approved_leave(company.id, day, day))
        return result.all()

    return list_leave


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [(date(2027, 3, 29), 0), (LEAVE_START, 1), (LEAVE_END, 1), (date(2027, 4, 3), 0)],
)
async def test_approved_leave_range_is_inclusive(
    team, create_leave_request, list_leave, day, expected_count
):
    await team.first_approver.send_action(await create_leave_request(), "approve", 1)

    expected_row = (team.submitter.user.id, LEAVE_START, LEAVE_END)
    assert await list_leave(day) == [expected_row] * expected_count


async def test_pending_and_rejected_requests_are_not_leave(team, create_leave_request, list_leave):
    await create_leave_request()
    await team.first_approver.send_action(await create_leave_request(), "reject", 1)

    assert await list_leave() == []


async def test_marking_template_as_leave_does_not_change_earlier_request(
    team, create_leave_request, list_leave
):
    request = await create_leave_request(is_leave=False)
    await team.admin.update_template({"id": request["templateId"]}, isLeave=True)

    await team.first_approver.send_action(request, "approve", 1)

    assert await list_leave() == []
