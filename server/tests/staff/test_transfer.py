import pytest


@pytest.fixture
async def departing_user(create_user):
    return await create_user(name="Gao Lei", role="manager")


@pytest.fixture
async def successor(create_user):
    return await create_user(name="Liu Yang")


@pytest.fixture
async def successor_client(successor, create_client):
    return await create_client(successor)


@pytest.fixture
def deactivate_user(admin_client, departing_user, successor):
    async def deactivate_user(user=departing_user, transfer_to=successor):
        body = {"active": False, "transferToId": str(transfer_to.id) if transfer_to else None}
        return await admin_client.patch(f"/users/{user.id}", json=body)

    return deactivate_user


async def test_open_work_excludes_done_tasks_and_archived_projects(
    admin_client, departing_user, create_project, create_task
):
    await create_project(manager=departing_user, name="Launch")
    archived_project = await create_project(manager=departing_user, status="archived")
    await create_task(assignee=departing_user, title="Call the vendor")
    await create_task(assignee=departing_user, status="done")
    await create_task(assignee=departing_user, project=archived_project)

    open_work = (await admin_client.get(f"/users/{departing_user.id}/open-work")).json()

    assert open_work["tasks"] == {"count": 1, "titles": ["Call the vendor"]}
    assert open_work["projects"] == {"count": 1, "titles": ["Launch"]}


@pytest.mark.usefixtures("pending_request")
async def test_open_work_includes_approval_steps(admin_client, approval_team):
    response = await admin_client.get(f"/users/{approval_team.second_approver.id}/open-work")

    assert (response.json()["requests"]["count"], response.json()["templates"]["count"]) == (1, 1)


async def test_employee_cannot_read_open_work(successor_client, departing_user):
    assert (await successor_client.get(f"/users/{departing_user.id}/open-work")).status_code == 403


async def test_successor_gets_open_tasks_and_joins_their_project(
    deactivate_user, admin, departing_user, successor, successor_client, create_project, create_task
):
    project = await create_project(manager=admin, members=[departing_user])
    task = await create_task(assignee=departing_user, project=project)

    await deactivate_user()

    response = await successor_client.get(f"/tasks/{task.id}")
    assert response.json()["assigneeId"] == str(successor.id)


async def test_successor_becomes_the_project_manager(
    deactivate_user, departing_user, successor, successor_client, create_project
):
    project = await create_project(manager=departing_user)

    await deactivate_user()

    response = await successor_client.get(f"/projects/{project.id}")
    assert response.json()["managerId"] == str(successor.id)


async def test_successor_gets_the_pending_approval(
    deactivate_user, successor_client, approval_team, pending_request
):
    await deactivate_user(approval_team.first_approver)

    response = await successor_client.get("/requests", params={"segment": "toMe"})
    assert [item["id"] for item in response.json()["items"]] == [pending_request["id"]]


async def test_done_task_keeps_its_assignee(
    deactivate_user, admin_client, departing_user, create_task
):
    task = await create_task(assignee=departing_user, status="done")

    await deactivate_user()

    assert (await admin_client.get(f"/tasks/{task.id}")).json()["assigneeId"] == str(
        departing_user.id
    )


async def test_successor_gets_one_notification_for_each_kind_of_work(
    deactivate_user, departing_user, successor, create_project, create_task, get_notifications
):
    for _ in range(3):
        await create_task(
            assignee=departing_user, project=await create_project(manager=departing_user)
        )

    await deactivate_user()

    notifications = await get_notifications(successor)
    assert sorted((item.kind, item.record_count) for item in notifications) == [
        ("projectManagerAssigned", 3),
        ("taskAssigned", 3),
    ]


async def test_work_can_be_transferred_after_deactivation(
    deactivate_user, admin_client, departing_user, successor, create_task
):
    task = await create_task(assignee=departing_user)
    await deactivate_user(transfer_to=None)

    await admin_client.patch(
        f"/users/{departing_user.id}", json={"transferToId": str(successor.id)}
    )

    assert (await admin_client.get(f"/tasks/{task.id}")).json()["assigneeId"] == str(successor.id)


async def test_ineligible_successor_leaves_the_user_active(
    deactivate_user, admin_client, departing_user, create_user, create_company
):
    deactivated_user = await create_user(active=False)
    other_user = await create_user(company=await create_company())

    responses = [
        await deactivate_user(transfer_to=user)
        for user in (departing_user, deactivated_user, other_user)
    ]

    assert {response.json()["code"] for response in responses} == {"invalid_transfer_recipient"}
    assert (await admin_client.get(f"/users/{departing_user.id}")).json()["status"] == "active"
