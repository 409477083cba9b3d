from tests.support.responses import get_error


async def post_comment(user, request, **body):
    path = f"/requests/{request['id']}/comments"
    return await user.client.post(path, json={"text": "Which client?", **body})


async def test_comment_of_a_cc_user_is_visible_to_participants(approval_team, pending_request):
    comment = (await post_comment(approval_team.cc_user, pending_request)).json()

    page = await approval_team.submitter.get_json(f"/requests/{pending_request['id']}/comments")

    assert page["items"] == [comment | {"parentType": "request", "allowedActions": []}]


async def test_colleague_who_takes_no_part_gets_404(approval_team, pending_request):
    response = await post_comment(approval_team.colleague, pending_request)

    assert response.status_code == 404


async def test_admin_of_another_company_gets_404(
    pending_request, create_company, create_signed_in_user
):
    other_admin = await create_signed_in_user(company=await create_company(), role="admin")

    response = await other_admin.client.get(f"/requests/{pending_request['id']}/comments")

    assert response.status_code == 404


async def test_mention_of_a_colleague_who_takes_no_part_gets_422(approval_team, pending_request):
    response = await post_comment(
        approval_team.submitter, pending_request, mentionedUserIds=[approval_team.colleague.id]
    )

    assert get_error(response) == (422, "invalid_mention")


async def test_comment_notifies_the_submitter_and_current_approver(approval_team, pending_request):
    await post_comment(approval_team.cc_user, pending_request)

    assert "commented" in await approval_team.submitter.list_notification_kinds()
    assert "commented" in await approval_team.first_approver.list_notification_kinds()
    assert "commented" not in await approval_team.second_approver.list_notification_kinds()


async def test_comment_does_not_prevent_withdrawal(approval_team, pending_request):
    await post_comment(approval_team.first_approver, pending_request)

    response = await approval_team.submitter.send_action(pending_request, "withdraw", 1)

    assert response.json()["state"] == "withdrawn"


async def test_comment_on_a_finished_request_gets_409(approval_team, pending_request):
    await approval_team.first_approver.send_action(pending_request, "reject", 1)

    response = await post_comment(approval_team.submitter, pending_request)

    assert get_error(response) == (409, "request_finished")
