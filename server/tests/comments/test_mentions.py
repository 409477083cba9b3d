import pytest

from tests.support.responses import get_error


async def list_mentionable_names(task_thread, **params):
    path = f"/tasks/{task_thread.task.id}/mentionable-users"
    response = await task_thread.client.get(path, params=params)
    return {user["name"] for user in response.json()["items"]}


async def test_comment_names_its_mentions(task_thread):
    response = await task_thread.post_comment("@王芳 请确认", [task_thread.other_member])

    assert response.json()["mentions"] == [{"id": str(task_thread.other_member.id), "name": "王芳"}]


async def test_comment_notifies_the_assignee_and_creator_only(task_thread, get_notification_kinds):
    await task_thread.post_comment()

    assert await get_notification_kinds(task_thread.assignee) == ["commented"]
    assert await get_notification_kinds(task_thread.manager) == ["commented"]
    assert await get_notification_kinds(task_thread.other_member) == []
    assert await get_notification_kinds(task_thread.author) == []


async def test_mentioned_assignee_gets_one_notification(task_thread, get_notification_kinds):
    await task_thread.post_comment(mentioned_users=[task_thread.assignee, task_thread.assignee])

    assert await get_notification_kinds(task_thread.assignee) == ["mentioned"]


async def test_reply_notifies_earlier_authors(task_thread, create_client, get_notification_kinds):
    await task_thread.post_comment()
    assignee_client = await create_client(task_thread.assignee)

    await assignee_client.post(task_thread.path, json={"text": "Agreed"})

    assert await get_notification_kinds(task_thread.author) == ["commented"]


async def test_reply_does_not_notify_a_removed_member(
    task_thread, create_client, get_notification_kinds
):
    await task_thread.post_comment()
    manager_client = await create_client(task_thread.manager)
    project_id, author_id = task_thread.project.id, task_thread.author.id
    await manager_client.delete(f"/projects/{project_id}/members/{author_id}")

    await manager_client.post(task_thread.path, json={"text": "Agreed"})

    assert await get_notification_kinds(task_thread.author) == []


@pytest.mark.parametrize("is_other_company", [False, True])
async def test_mention_of_a_user_who_cannot_see_the_task_gets_422(
    task_thread, create_company, create_user, is_other_company
):
    columns = {"company": await create_company(), "role": "admin"} if is_other_company else {}

    response = await task_thread.post_comment(mentioned_users=[await create_user(**columns)])

    assert get_error(response) == (422, "invalid_mention")
    assert await task_thread.list_texts() == []


async def test_mentionable_users_are_the_other_active_viewers(task_thread, create_user):
    await create_user(name="Admin", role="admin")
    await create_user(name="Former admin", role="admin", active=False)
    await create_user(name="Non-member")

    assert await list_mentionable_names(task_thread) == {"Admin", "Lin Mei", "Zhou Wen", "王芳"}


async def test_mentionable_users_match_the_query(task_thread):
    assert await list_mentionable_names(task_thread, query="芳") == {"王芳"}
