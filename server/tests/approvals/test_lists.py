from datetime import timedelta

import pytest

DATES = {"start": "2027-02-01", "end": "2027-02-03"}


async def test_row_summary_has_dates_number_and_one_line_of_text(team, create_approval_request):
    await create_approval_request({"reason": "Client\n visit", "amount": "1280.50", "dates": DATES})

    [row] = await team.first_approver.list_requests("toMe")

    assert row["summary"] == [
        {"type": "dateRange", "value": DATES},
        {"type": "number", "value": "1280.50"},
        {"type": "text", "value": "Client visit"},
    ]


@pytest.mark.usefixtures("pending_request")
async def test_row_names_submitter_and_current_approver(team):
    [row] = await team.cc_user.list_requests("cc")

    assert (row["submitter"]["name"], row["currentApprover"]["name"]) == ("Chen Jie", "Li Na")


@pytest.mark.usefixtures("pending_request")
async def test_own_request_is_never_unread(team):
    [row] = await team.submitter.list_requests("submitted")

    assert row["isUnread"] is False


async def test_to_me_follows_current_step(team, pending_request):
    await team.first_approver.send_action(pending_request, "approve", 1)

    assert await team.first_approver.list_request_ids("toMe") == []
    assert await team.second_approver.list_request_ids("toMe") == [pending_request["id"]]


@pytest.mark.usefixtures("pending_request")
async def test_pending_count_excludes_later_steps(team):
    assert await team.first_approver.get_json("/requests/counts") == {"pendingCount": 1}
    assert await team.second_approver.get_json("/requests/counts") == {"pendingCount": 0}


async def test_pending_request_is_done_only_for_those_who_acted(team, pending_request):
    await team.first_approver.send_action(pending_request, "approve", 1)

    assert await team.first_approver.list_request_ids("done") == [pending_request["id"]]
    assert await team.submitter.list_request_ids("done") == []


@pytest.mark.parametrize(
    ("role", "segment"),
    [
        ("submitter", "submitted"),
        ("submitter", "done"),
        ("second_approver", "done"),
        ("cc_user", "cc"),
        ("cc_user", "done"),
    ],
)
async def test_finished_request_is_listed_for_participant(team, pending_request, role, segment):
    await team.first_approver.send_action(pending_request, "reject", 1)

    assert await getattr(team, role).list_request_ids(segment) == [pending_request["id"]]


async def test_admin_lists_all_pending_requests(team, pending_request, create_approval_request):
    await team.submitter.send_action(await create_approval_request(), "withdraw", 1)

    assert await team.admin.list_request_ids("allPending") == [pending_request["id"]]


async def test_pages_are_sorted_newest_first(team, pending_request, create_approval_request, clock):
    clock.advance_time(timedelta(minutes=1))
    newer_request = await create_approval_request()

    assert await team.cc_user.list_request_ids("cc", limit=1) == [newer_request["id"]]
    assert await team.cc_user.list_request_ids("cc", limit=1, offset=1) == [pending_request["id"]]


@pytest.mark.parametrize(
    ("role", "url"),
    [
        ("second_approver", "/requests?segment=toMe"),
        ("submitter", "/requests?segment=submitted"),
        ("cc_user", "/requests?segment=cc"),
        ("first_approver", "/requests?segment=done"),
        ("admin", "/templates"),
    ],
)
async def test_statement_count_is_independent_of_row_count(
    team, create_approval_request, count_statements, role, url
):
    statement_counts = set()
    for _ in range(3):
        await team.first_approver.send_action(await create_approval_request(), "approve", 1)
        statement_counts.add(await count_statements(getattr(team, role).client, url))

    assert len(statement_counts) == 1
