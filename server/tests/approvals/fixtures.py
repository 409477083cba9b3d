import pytest

from tests.approvals.helpers import ApprovalTeam, SignedInUser, build_template_body


@pytest.fixture
def create_signed_in_user(create_user, create_client):
    async def create_signed_in_user(**columns):
        user = await create_user(**columns)
        return SignedInUser(user, await create_client(user))

    return create_signed_in_user


@pytest.fixture
async def approval_team(create_signed_in_user):
    return ApprovalTeam(
        admin=await create_signed_in_user(name="Lin Mei", role="admin"),
        submitter=await create_signed_in_user(name="Chen Jie"),
        first_approver=await create_signed_in_user(name="Li Na"),
        second_approver=await create_signed_in_user(name="Wang Fang"),
        cc_user=await create_signed_in_user(name="Sun Yi"),
        colleague=await create_signed_in_user(name="He Tao"),
    )


@pytest.fixture
def create_approval_template(approval_team):
    """Create a template through the API, by default with both approvers and the CC user."""
    default_approvers = (approval_team.first_approver, approval_team.second_approver)

    async def create_approval_template(approvers=default_approvers, **overrides):
        body = build_template_body(approvers, ccIds=[approval_team.cc_user.id]) | overrides
        response = await approval_team.admin.client.post("/templates", json=body)
        return response.raise_for_status().json()

    return create_approval_template


@pytest.fixture
def create_approval_request(approval_team, create_approval_template):
    """Submit a request of a new template as the team's submitter."""

    async def create_approval_request(values=None, **template_overrides):
        template = await create_approval_template(**template_overrides)
        response = await approval_team.submitter.submit_request(template, values)
        return response.raise_for_status().json()

    return create_approval_request


@pytest.fixture
async def pending_request(create_approval_request):
    return await create_approval_request()
