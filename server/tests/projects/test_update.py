from datetime import date

from tests.support.responses import get_error, get_field_errors


async def test_changes_only_given_fields(create_project, manager, manager_client):
    project = await create_project(manager=manager, due_date=date(2027, 4, 1))

    response = await manager_client.patch(f"/projects/{project.id}", json={"name": "Office move"})

    assert (response.json()["name"], response.json()["dueDate"]) == ("Office move", "2027-04-01")


async def test_null_clears_due_date(create_project, manager, manager_client):
    project = await create_project(manager=manager, due_date=date(2027, 4, 1))

    response = await manager_client.patch(f"/projects/{project.id}", json={"dueDate": None})

    assert response.json()["dueDate"] is None


async def test_null_name_is_rejected(project, manager_client):
    response = await manager_client.patch(f"/projects/{project.id}", json={"name": None})

    assert response.status_code == 422


async def test_stale_edit_of_same_field_gets_409(project, manager_client):
    body = {"name": "Office move", "expectedValues": {"name": "An earlier name"}}

    response = await manager_client.patch(f"/projects/{project.id}", json=body)

    assert get_error(response) == (409, "stale_edit")


async def test_edits_of_different_fields_merge(project, manager_client):
    await manager_client.patch(f"/projects/{project.id}", json={"name": "Office move"})
    body = {"description": "12th floor", "expectedValues": {"description": ""}}

    merged = (await manager_client.patch(f"/projects/{project.id}", json=body)).json()

    assert (merged["name"], merged["description"]) == ("Office move", "12th floor")


async def test_former_manager_stays_member_without_management_rights(
    manager, member, project, manager_client
):
    response = await manager_client.patch(
        f"/projects/{project.id}", json={"managerId": str(member.id)}
    )

    assert response.json()["memberIds"] == [str(member.id), str(manager.id)]
    assert response.json()["allowedActions"] == ["createTask", "duplicate"]


async def test_employee_who_becomes_manager_can_edit(
    member, project, manager_client, member_client
):
    await manager_client.patch(f"/projects/{project.id}", json={"managerId": str(member.id)})

    response = await member_client.patch(f"/projects/{project.id}", json={"name": "Office move"})

    assert response.status_code == 200


async def test_new_manager_is_notified(member, project, manager_client, get_notification_kinds):
    await manager_client.patch(f"/projects/{project.id}", json={"managerId": str(member.id)})

    assert await get_notification_kinds(member) == ["projectManagerAssigned"]


async def test_new_manager_must_be_member(create_user, project, manager_client):
    non_member = await create_user(role="manager")

    response = await manager_client.patch(
        f"/projects/{project.id}", json={"managerId": str(non_member.id)}
    )

    assert get_error(response) == (422, "not_project_member")


async def test_change_is_published_to_viewers_only(
    create_user, member, project, manager_client, get_published_tags
):
    admin, non_member = await create_user(role="admin"), await create_user()

    await manager_client.patch(f"/projects/{project.id}", json={"name": "Office move"})

    assert f"Project:{project.id}" in await get_published_tags(member)
    assert f"Project:{project.id}" in await get_published_tags(admin)
    assert await get_published_tags(non_member) == set()


async def test_member_ids_replace_all_members_except_the_manager(
    create_user, manager, project, manager_client
):
    colleague = await create_user()

    response = await manager_client.patch(
        f"/projects/{project.id}", json={"memberIds": [str(colleague.id)]}
    )

    assert response.json()["memberIds"] == [str(manager.id), str(colleague.id)]


async def test_member_ids_cannot_omit_a_member_with_open_tasks(
    create_task, member, project, manager_client
):
    await create_task(assignee=member, project=project)

    response = await manager_client.patch(f"/projects/{project.id}", json={"memberIds": []})

    assert get_error(response) == (409, "member_has_open_tasks")


async def test_member_ids_reject_a_user_of_another_company(
    other_company_admin, project, manager_client
):
    response = await manager_client.patch(
        f"/projects/{project.id}", json={"memberIds": [str(other_company_admin.id)]}
    )

    assert get_field_errors(response) == {"memberIds": "invalid_member"}
