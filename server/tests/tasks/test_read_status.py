from datetime import datetime, timedelta

from tests.tasks.helpers import get_task


async def test_assigner_sees_the_time_of_the_first_view(manager_client, member_client, task, clock):
    expected_time = clock.get_current_time()

    await member_client.post(f"/tasks/{task.id}/read")
    clock.advance_time(timedelta(hours=1))
    await member_client.post(f"/tasks/{task.id}/read")

    read_at = (await get_task(manager_client, task))["assigneeReadAt"]
    assert datetime.fromisoformat(read_at) == expected_time


async def test_fetching_a_task_does_not_mark_it_read(manager_client, member_client, task):
    await get_task(member_client, task)

    assert (await get_task(manager_client, task))["assigneeReadAt"] is None


async def test_view_by_another_user_does_not_mark_it_read(manager_client, task):
    await manager_client.post(f"/tasks/{task.id}/read")

    assert (await get_task(manager_client, task))["assigneeReadAt"] is None


async def test_reassignment_resets_the_read_status(
    manager_client, member_client, task, other_member
):
    await member_client.post(f"/tasks/{task.id}/read")

    await manager_client.patch(f"/tasks/{task.id}", json={"assigneeId": str(other_member.id)})

    assert (await get_task(manager_client, task))["assigneeReadAt"] is None
