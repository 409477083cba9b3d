import asyncio
from datetime import timedelta

import pytest

from tests.approvals.helpers import get_read_times
from tongban.approvals.models import ReadReceipt

READ_TIME = "2027-03-10T02:00:00Z"


async def test_read_list_has_approvers_and_cc_users_from_submission(pending_request):
    assert [
        (status["user"]["name"], status["role"], status["firstReadAt"])
        for status in pending_request["readStatuses"]
    ] == [("Li Na", "approver", None), ("Wang Fang", "approver", None), ("Sun Yi", "cc", None)]


async def test_person_with_several_roles_is_listed_once(team, create_approval_request):
    request = await create_approval_request(approvers=[team.cc_user, team.cc_user])

    assert [status["role"] for status in request["readStatuses"]] == ["approver"]


@pytest.mark.parametrize("role", ["submitter", "second_approver", "cc_user"])
async def test_participant_sees_time_of_first_view(team, pending_request, role):
    await team.cc_user.mark_read(pending_request)

    request = await getattr(team, role).get_request(pending_request)

    assert get_read_times(request)[team.cc_user.id] == READ_TIME


async def test_second_view_keeps_time_of_first(team, pending_request, clock):
    await team.cc_user.mark_read(pending_request)
    clock.advance_time(timedelta(hours=1))

    await team.cc_user.mark_read(pending_request)

    request = await team.submitter.get_request(pending_request)
    assert get_read_times(request)[team.cc_user.id] == READ_TIME


async def test_concurrent_views_create_one_receipt(team, pending_request, count_rows):
    responses = await asyncio.gather(*(team.cc_user.mark_read(pending_request) for _ in range(5)))

    assert {response.status_code for response in responses} == {204}
    assert await count_rows(ReadReceipt) == 1


async def test_get_creates_no_receipt(team, pending_request, count_rows):
    await team.cc_user.get_request(pending_request)

    assert await count_rows(ReadReceipt) == 0


async def test_finished_request_records_views(team, pending_request, count_rows):
    await team.first_approver.send_action(pending_request, "reject", 1)

    await team.cc_user.mark_read(pending_request)

    assert await count_rows(ReadReceipt) == 1


async def test_view_clears_unread_flag_of_reader_only(team, pending_request):
    await team.cc_user.mark_read(pending_request)

    [cc_row] = await team.cc_user.list_requests("cc")
    [approver_row] = await team.first_approver.list_requests("toMe")
    assert (cc_row["isUnread"], approver_row["isUnread"]) == (False, True)


async def test_view_is_published_to_viewers_only(team, pending_request, get_published_tags):
    await team.cc_user.mark_read(pending_request)

    assert await get_published_tags(team.submitter.user) == {f"Request:{pending_request['id']}"}
    assert await get_published_tags(team.colleague.user) == set()
