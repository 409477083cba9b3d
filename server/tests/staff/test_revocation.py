import pytest

from tests.support.responses import get_error


@pytest.fixture
async def invitee(create_invitee):
    return await create_invitee(name="Xu Jing")


async def test_revoked_invitee_leaves_the_staff_list(admin_client, invitee):
    await admin_client.delete(f"/invitations/{invitee.id}")

    members = (await admin_client.get("/users")).json()["items"]
    assert [member["name"] for member in members] == ["Lin Mei"]


async def test_revocation_releases_the_address(admin_client, invitee, other_company_client):
    await admin_client.delete(f"/invitations/{invitee.id}")

    response = await other_company_client.post("/invitations", json={"emails": [invitee.email]})

    assert [member["email"] for member in response.json()["users"]] == [invitee.email]


async def test_revoked_invitee_cannot_be_reactivated(admin_client, invitee):
    await admin_client.delete(f"/invitations/{invitee.id}")

    response = await admin_client.patch(f"/users/{invitee.id}", json={"active": True})

    assert response.status_code == 404


async def test_revoked_invitee_leaves_projects(admin, admin_client, invitee, create_project):
    project = await create_project(manager=admin, members=[invitee])

    await admin_client.delete(f"/invitations/{invitee.id}")

    assert (await admin_client.get(f"/projects/{project.id}")).json()["memberIds"] == [
        str(admin.id)
    ]


async def test_open_work_requires_a_transfer(admin_client, invitee, create_task):
    await create_task(assignee=invitee)

    response = await admin_client.delete(f"/invitations/{invitee.id}")

    assert get_error(response) == (409, "transfer_required")


async def test_revocation_transfers_open_work(admin, admin_client, invitee, create_task):
    task = await create_task(assignee=invitee)

    await admin_client.delete(f"/invitations/{invitee.id}", params={"transferToId": str(admin.id)})

    assert (await admin_client.get(f"/tasks/{task.id}")).json()["assigneeId"] == str(admin.id)


async def test_accepted_invitation_cannot_be_revoked(admin_client, create_user):
    employee = await create_user()

    response = await admin_client.delete(f"/invitations/{employee.id}")

    assert get_error(response) == (409, "invitation_accepted")
