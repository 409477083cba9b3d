from datetime import timedelta

import pytest

from tongban.approvals.search import MIN_FREQUENT_MATCH_COUNT

SEARCHED_SEGMENTS = [("first_approver", "toMe"), ("cc_user", "cc"), ("admin", "allPending")]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("预算", 1),
        ("算", 1),
        ("EXPENSE", 1),
        ("chen j", 1),
        ("1,280.5", 1),
        ("1280", 1),
        ("%", 0),
        ("reason", 0),
    ],
)
@pytest.mark.parametrize(("role", "segment"), SEARCHED_SEGMENTS)
async def test_search_matches_title_values_and_submitter(
    team, create_approval_request, role, segment, query, expected_count
):
    await create_approval_request({"reason": "提交年度预算报告", "amount": "1280.50"})

    assert len(await getattr(team, role).list_requests(segment, query=query)) == expected_count


@pytest.mark.parametrize("text_length", [280, 9_000])
@pytest.mark.parametrize(("role", "segment"), SEARCHED_SEGMENTS)
async def test_search_matches_the_end_of_a_long_text(
    team, create_approval_request, role, segment, text_length
):
    # Distinct four-byte characters, which PostgreSQL cannot compress to fit an index entry.
    text = "".join(chr(0x20000 + index) for index in range(text_length))
    request = await create_approval_request({"reason": f"{text}预算"})
    await create_approval_request({"reason": text})

    assert await getattr(team, role).list_request_ids(segment, query="预算") == [request["id"]]


@pytest.mark.parametrize("query", ["client visit", "chen j"])
async def test_reassigned_approver_finds_done_request(team, pending_request, query):
    await team.admin.reassign_step(pending_request, 1, team.colleague)
    await team.colleague.send_action(pending_request, "approve", 1)

    assert await team.colleague.list_request_ids("done", query=query) == [pending_request["id"]]


async def test_all_pending_search_requires_adjacent_characters(team, create_approval_request):
    await create_approval_request({"reason": "预算，算法"})

    assert await team.admin.list_requests("allPending", query="预算法") == []


@pytest.mark.parametrize("query", ["client visit", "chen j"])
async def test_all_pending_search_excludes_finished_request(team, pending_request, query):
    await team.first_approver.send_action(pending_request, "reject", 1, comment="No budget")

    assert await team.admin.list_requests("allPending", query=query) == []


async def test_match_of_both_text_and_name_is_listed_once(team, create_approval_request):
    request = await create_approval_request({"reason": "Kitchen supplies"})

    assert await team.admin.list_request_ids("allPending", query="chen") == [request["id"]]


@pytest.mark.parametrize("text_match_count", [2, MIN_FREQUENT_MATCH_COUNT])
async def test_all_pending_search_pages_text_and_name_matches_oldest_first(
    team, create_approval_template, clock, text_match_count
):
    template = await create_approval_template()
    await team.colleague.submit_request(template, {"reason": "Taxi"})
    text_match, name_match = (team.colleague, "Kitchen supplies"), (team.submitter, "Taxi")
    expected_ids = []
    for submitter, reason in [text_match, name_match] * text_match_count:
        clock.advance_time(timedelta(minutes=1))
        response = await submitter.submit_request(template, {"reason": reason})
        expected_ids.append(response.json()["id"])

    first_page = await team.admin.list_request_ids("allPending", query="chen", limit=3)
    second_page = await team.admin.list_request_ids("allPending", query="chen", offset=3)

    assert first_page + second_page == expected_ids
