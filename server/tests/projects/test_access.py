"""Rights by role, company isolation and the read-only state, for every project route."""

import pytest

from tests.support.responses import get_error

READ_ACTIONS = ["get", "overview", "activity", "export"]
EDIT_ACTIONS = ["update", "add_member", "remove_member", "archive"]
MANAGE_ACTIONS = [*EDIT_ACTIONS, "delete"]
ALL_ACTIONS = [*READ_ACTIONS, *MANAGE_ACTIONS, "unarchive", "duplicate"]


@pytest.fixture
def send_action(create_client, project, member):
    requests = {
        "get": ("GET", "", None),
        "overview": ("GET", "/overview", None),
        "activity": ("GET", "/activity", None),
        "export": ("GET", "/export", None),
        "update": ("PATCH", "", {"name": "Renamed"}),
        "add_member": ("POST", "/members", {"userIds": [str(member.id)]}),
        "remove_member": ("DELETE", f"/members/{member.id}", None),
        "archive": ("POST", "/archive", None),
        "unarchive": ("POST", "/unarchive", None),
        "duplicate": ("POST", "/duplicate", {"name": "Copy"}),
        "delete": ("DELETE", "", None),
    }

    async def send_action(user, action):
        method, path, body = requests[action]
        client = await create_client(user)
        return await client.request(method, f"/projects/{project.id}{path}", json=body)

    return send_action


@pytest.mark.parametrize("action", READ_ACTIONS)
async def test_member_can_read(member, send_action, action):
    assert (await send_action(member, action)).status_code == 200


@pytest.mark.parametrize("action", [*MANAGE_ACTIONS, "unarchive", "duplicate"])
async def test_member_cannot_manage(member, send_action, action):
    assert (await send_action(member, action)).status_code == 403


@pytest.mark.parametrize("action", MANAGE_ACTIONS)
async def test_admin_can_manage_without_membership(create_user, send_action, action):
    assert (await send_action(await create_user(role="admin"), action)).is_success


@pytest.mark.parametrize("action", ALL_ACTIONS)
async def test_non_member_gets_404(create_user, send_action, action):
    assert (await send_action(await create_user(role="manager"), action)).status_code == 404


@pytest.mark.parametrize("action", ALL_ACTIONS)
async def test_other_company_gets_404_and_changes_nothing(
    other_company_admin, manager, send_action, action
):
    expected_project = (await send_action(manager, "get")).json()

    response = await send_action(other_company_admin, action)

    assert response.status_code == 404
    assert (await send_action(manager, "get")).json() == expected_project


async def test_other_company_lists_no_projects(create_client, other_company_admin, project):
    client = await create_client(other_company_admin)

    assert (await client.get("/projects")).json()["items"] == []


async def test_user_of_other_company_cannot_be_added(other_company_admin, project, manager_client):
    response = await manager_client.post(
        f"/projects/{project.id}/members", json={"userIds": [str(other_company_admin.id)]}
    )

    assert get_error(response) == (422, "invalid_member")


async def test_create_with_id_of_other_company_project_gets_409(
    create_client, other_company_admin, project
):
    client = await create_client(other_company_admin)

    response = await client.post("/projects", json={"id": str(project.id), "name": "A"})

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("action", EDIT_ACTIONS)
async def test_archived_project_rejects_edits(manager, send_action, action):
    await send_action(manager, "archive")

    response = await send_action(manager, action)

    assert get_error(response) == (409, "project_archived")


@pytest.mark.parametrize("action", [*READ_ACTIONS, "unarchive", "duplicate", "delete"])
async def test_archived_project_allows_other_actions(manager, send_action, action):
    await send_action(manager, "archive")

    assert (await send_action(manager, action)).is_success


async def test_allowed_actions_of_member(member, send_action):
    assert (await send_action(member, "get")).json()["allowedActions"] == ["createTask"]


async def test_allowed_actions_of_manager_after_archiving(manager, send_action):
    response = await send_action(manager, "archive")

    assert response.json()["allowedActions"] == ["duplicate", "unarchive", "delete"]
