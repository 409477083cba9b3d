from datetime import timedelta

import pytest

from tests.support.responses import get_error
from tongban.notifications.email_channel import queue_notification_emails
from tongban.notifications.kinds import NotificationKind


@pytest.mark.usefixtures("pending_request")
@pytest.mark.parametrize(
    ("role", "expected_kinds"),
    [
        ("first_approver", [NotificationKind.APPROVAL_REQUIRED]),
        ("cc_user", [NotificationKind.REQUEST_COPIED]),
        ("second_approver", []),
        ("submitter", []),
    ],
)
async def test_submission_notifies_first_approver_and_cc_users(team, role, expected_kinds):
    assert await getattr(team, role).list_notification_kinds() == expected_kinds


@pytest.mark.parametrize(
    ("role", "expected_kind"),
    [
        ("submitter", NotificationKind.REQUEST_STEP_APPROVED),
        ("second_approver", NotificationKind.APPROVAL_REQUIRED),
    ],
)
async def test_approval_notifies_submitter_and_next_approver(
    team, pending_request, role, expected_kind
):
    await team.first_approver.send_action(pending_request, "approve", 1)

    assert await getattr(team, role).list_notification_kinds() == [expected_kind]


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [("approve", NotificationKind.REQUEST_APPROVED), ("reject", NotificationKind.REQUEST_REJECTED)],
)
async def test_decision_notifies_submitter_and_cc_users(
    team, create_approval_request, action, expected_kind
):
    request = await create_approval_request(approvers=[team.first_approver])

    await team.first_approver.send_action(request, action, 1)

    assert await team.submitter.list_notification_kinds() == [expected_kind]
    assert expected_kind in await team.cc_user.list_notification_kinds()


@pytest.mark.parametrize("role", ["first_approver", "cc_user"])
async def test_withdrawal_notifies_approver_and_cc_users(team, pending_request, role):
    await team.submitter.send_action(pending_request, "withdraw", 1)

    assert NotificationKind.REQUEST_WITHDRAWN in await getattr(team, role).list_notification_kinds()


@pytest.mark.usefixtures("pending_request")
async def test_submission_is_emailed_to_first_approver_and_cc_users(
    team, job_context, get_queued_emails
):
    await queue_notification_emails(job_context)

    recipients = {email.recipient for email in await get_queued_emails()}
    assert recipients == {team.first_approver.user.email, team.cc_user.user.email}


async def test_approver_on_cc_list_is_notified_once(team, create_approval_request):
    await create_approval_request(approvers=[team.cc_user])

    assert await team.cc_user.list_notification_kinds() == [NotificationKind.APPROVAL_REQUIRED]


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_status", "expected_count"), [(59, 429, 1), (60, 204, 2)]
)
async def test_reminder_is_sent_once_an_hour_at_most(
    team, pending_request, clock, elapsed_minutes, expected_status, expected_count
):
    await team.submitter.remind_approver(pending_request)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    response = await team.submitter.remind_approver(pending_request)

    assert response.status_code == expected_status
    kinds = await team.first_approver.list_notification_kinds()
    assert kinds.count(NotificationKind.APPROVAL_REMINDER) == expected_count


async def test_request_states_time_of_next_reminder(team, pending_request):
    await team.submitter.remind_approver(pending_request)

    request = await team.submitter.get_request(pending_request)

    assert request["nextReminderAt"] == "2027-03-10T03:00:00Z"


async def test_next_approver_can_be_reminded_immediately(team, pending_request):
    await team.submitter.remind_approver(pending_request)
    await team.first_approver.send_action(pending_request, "approve", 1)

    await team.submitter.remind_approver(pending_request)

    kinds = await team.second_approver.list_notification_kinds()
    assert NotificationKind.APPROVAL_REMINDER in kinds


async def test_only_submitter_can_remind(team, pending_request):
    response = await team.cc_user.remind_approver(pending_request)

    assert get_error(response) == (403, "not_submitter")


async def test_reminder_on_finished_request_conflicts(team, pending_request):
    await team.first_approver.send_action(pending_request, "reject", 1)

    response = await team.submitter.remind_approver(pending_request)

    assert get_error(response) == (409, "request_finished")


async def test_reminder_to_deactivated_approver_conflicts(team, pending_request, deactivate_user):
    await deactivate_user(team.first_approver)

    response = await team.submitter.remind_approver(pending_request)

    assert get_error(response) == (409, "no_reminder_recipient")
