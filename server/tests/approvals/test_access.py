import pytest

from tests.approvals.helpers import build_template_body
from tests.support.responses import get_error, get_field_errors
from tongban.approvals.models import ApprovalRequest, ReadReceipt
from tongban.approvals.schemas import RequestSegment


@pytest.fixture
async def other_admin(create_company, create_signed_in_user):
    return await create_signed_in_user(company=await create_company(), role="admin")


async def call_request_routes(actor, request):
    responses = [
        await actor.client.get(f"/requests/{request['id']}"),
        await actor.mark_read(request),
        await actor.send_action(request, "approve", 1),
        await actor.remind_approver(request),
    ]
    return {response.status_code for response in responses}


async def test_non_participant_gets_404_and_creates_no_receipt(team, pending_request, count_rows):
    status_codes = await call_request_routes(team.colleague, pending_request)

    assert status_codes == {404}
    assert await count_rows(ReadReceipt) == 0


async def test_other_company_cannot_read_or_change_request(team, pending_request, other_admin):
    status_codes = await call_request_routes(other_admin, pending_request)
    reassign_response = await other_admin.reassign_step(pending_request, 1, other_admin)

    assert status_codes | {reassign_response.status_code} == {404}
    assert await team.submitter.get_request(pending_request) == pending_request


@pytest.mark.usefixtures("pending_request")
async def test_other_company_lists_are_empty(team, other_admin, deactivate_user):
    await deactivate_user(team.first_approver)

    for segment in RequestSegment:
        assert await other_admin.list_requests(segment) == []
    assert (await other_admin.get_json("/templates"))["items"] == []
    assert set((await other_admin.get_json("/templates/counts")).values()) == {0}


@pytest.mark.usefixtures("pending_request")
@pytest.mark.parametrize("query", ["client visit", "chen j"])
async def test_other_company_finds_no_pending_request(other_admin, query):
    assert await other_admin.list_requests("allPending", query=query) == []


async def test_other_company_cannot_use_template(
    team, create_approval_template, other_admin, count_rows
):
    template = await create_approval_template()
    url = f"/templates/{template['id']}"

    responses = [
        await other_admin.client.get(url),
        await other_admin.update_template(template, name="Renamed"),
        await other_admin.client.delete(url),
        await other_admin.submit_request(template),
    ]

    assert {response.status_code for response in responses} == {404}
    assert await team.admin.get_json(url) == template
    assert await count_rows(ApprovalRequest) == 0


async def test_user_of_other_company_cannot_be_approver(team, other_admin):
    response = await team.admin.client.post("/templates", json=build_template_body([other_admin]))

    assert get_field_errors(response) == {"steps.0": "participant_not_active"}


async def test_user_of_other_company_cannot_be_cc_user(team, create_approval_template, other_admin):
    template = await create_approval_template()

    response = await team.admin.update_template(template, ccIds=[other_admin.id])

    assert get_field_errors(response) == {"ccIds.0": "participant_not_active"}


async def test_step_cannot_be_reassigned_to_other_company(team, pending_request, other_admin):
    response = await team.admin.reassign_step(pending_request, 1, other_admin)

    assert get_field_errors(response) == {"approverId": "participant_not_active"}


async def test_admin_routes_reject_manager(pending_request, create_signed_in_user):
    manager = await create_signed_in_user(role="manager")
    template_url = f"/templates/{pending_request['templateId']}"

    responses = [
        await manager.client.post("/templates", json=build_template_body([manager])),
        await manager.client.patch(template_url, json={"active": False}),
        await manager.client.delete(template_url),
        await manager.client.get("/templates/counts"),
        await manager.client.get("/requests?segment=allPending"),
        await manager.client.get("/requests?segment=blocked"),
        await manager.reassign_step(pending_request, 1, manager),
    ]

    assert {get_error(response) for response in responses} == {(403, "admin_required")}
