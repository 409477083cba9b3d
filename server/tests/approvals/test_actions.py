import asyncio

import pytest

from tests.support.responses import get_error
from tongban.approvals.models import ApprovalAction


async def test_approval_moves_request_to_next_step(team, pending_request):
    response = await team.first_approver.send_action(pending_request, "approve", 1)

    request = response.json()
    assert (request["state"], request["currentStep"]) == ("pending", 2)
    assert request["currentApprover"]["id"] == team.second_approver.id
    assert [step["status"] for step in request["steps"]] == ["approved", "current"]


async def test_approval_of_last_step_approves_request(team, pending_request):
    await team.first_approver.send_action(pending_request, "approve", 1)

    response = await team.second_approver.send_action(pending_request, "approve", 2)

    assert response.json()["state"] == "approved"


async def test_rejection_cancels_later_steps(team, pending_request):
    response = await team.first_approver.send_action(pending_request, "reject", 1)

    assert response.json()["state"] == "rejected"
    assert [step["status"] for step in response.json()["steps"]] == ["rejected", "cancelled"]


async def test_action_records_actor_comment_and_time(team, pending_request):
    await team.first_approver.send_action(pending_request, "reject", 1, comment=" No receipt ")

    [action] = (await team.submitter.get_request(pending_request))["actions"]
    assert (action["requestId"], action["step"]) == (pending_request["id"], 1)
    assert (action["action"], action["actorId"]) == ("reject", team.first_approver.id)
    assert (action["comment"], action["at"]) == ("No receipt", "2027-03-10T02:00:00Z")


@pytest.mark.parametrize("role", ["submitter", "second_approver", "cc_user", "admin"])
async def test_only_current_approver_can_approve(team, pending_request, role):
    response = await getattr(team, role).send_action(pending_request, "approve", 1)

    assert get_error(response) == (403, "not_current_approver")


async def test_later_approver_cannot_act_early(team, pending_request):
    response = await team.second_approver.send_action(pending_request, "approve", 2)

    assert get_error(response) == (409, "stale_step")


async def test_repeated_approval_does_not_approve_same_approvers_next_step(
    team, create_approval_request, count_rows
):
    approvers = [team.first_approver, team.first_approver, team.second_approver]
    request = await create_approval_request(approvers=approvers)
    await team.first_approver.send_action(request, "approve", 1)

    response = await team.first_approver.send_action(request, "approve", 1)

    assert get_error(response) == (409, "stale_step")
    assert await count_rows(ApprovalAction) == 1


async def test_self_approval_step_is_marked_and_not_skipped(team, create_approval_request):
    request = await create_approval_request(approvers=[team.submitter, team.first_approver])

    assert request["currentStep"] == 1
    assert [step["isSelfApproval"] for step in request["steps"]] == [True, False]


async def test_reading_does_not_prevent_withdrawal(team, pending_request):
    await team.first_approver.mark_read(pending_request)

    response = await team.submitter.send_action(pending_request, "withdraw", 1)

    assert response.json()["state"] == "withdrawn"


@pytest.mark.parametrize(("step", "code"), [(1, "stale_step"), (2, "withdrawal_not_allowed")])
async def test_withdrawal_after_an_approval_conflicts(team, pending_request, step, code):
    await team.first_approver.send_action(pending_request, "approve", 1)

    response = await team.submitter.send_action(pending_request, "withdraw", step)

    assert get_error(response) == (409, code)


@pytest.mark.parametrize("role", ["first_approver", "admin"])
async def test_only_submitter_can_withdraw(team, pending_request, role):
    response = await getattr(team, role).send_action(pending_request, "withdraw", 1)

    assert get_error(response) == (403, "not_submitter")


async def test_action_on_finished_request_conflicts(team, pending_request):
    await team.submitter.send_action(pending_request, "withdraw", 1)

    response = await team.first_approver.send_action(pending_request, "approve", 1)

    assert get_error(response) == (409, "request_finished")


async def test_concurrent_actions_record_exactly_one(team, pending_request):
    attempts = [
        (team.first_approver, "approve"),
        (team.first_approver, "reject"),
        (team.submitter, "withdraw"),
    ] * 3

    responses = await asyncio.gather(
        *(actor.send_action(pending_request, action, 1) for actor, action in attempts)
    )

    status_codes = [response.status_code for response in responses]
    assert sorted(status_codes) == [200] + [409] * 8
    _, successful_action = attempts[status_codes.index(200)]
    request = await team.submitter.get_request(pending_request)
    assert [action["action"] for action in request["actions"]] == [successful_action]


@pytest.mark.parametrize(
    ("role", "expected_actions"),
    [
        ("submitter", ["withdraw", "remind", "comment"]),
        ("first_approver", ["approve", "reject", "comment"]),
        ("second_approver", ["comment"]),
        ("cc_user", ["comment"]),
        ("admin", ["reassign", "comment"]),
    ],
)
async def test_allowed_actions_of_new_request(team, pending_request, role, expected_actions):
    request = await getattr(team, role).get_request(pending_request)

    assert request["allowedActions"] == expected_actions


@pytest.mark.parametrize(
    ("role", "expected_actions"),
    [("submitter", ["resubmit"]), ("first_approver", []), ("admin", [])],
)
async def test_allowed_actions_of_rejected_request(team, pending_request, role, expected_actions):
    await team.first_approver.send_action(pending_request, "reject", 1)

    request = await getattr(team, role).get_request(pending_request)

    assert request["allowedActions"] == expected_actions
