import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.responses import get_error
from tongban.comments.models import Comment


@pytest.fixture
async def comment(task_thread):
    return (await task_thread.post_comment()).json()


@pytest.fixture
async def archived_comment(task_thread, comment, create_client):
    manager_client = await create_client(task_thread.manager)
    await manager_client.post(f"/projects/{task_thread.project.id}/archive")
    return comment


async def test_any_project_member_can_comment(task_thread):
    response = await task_thread.post_comment("  报价已确认  ")

    assert response.status_code == 201
    assert response.json()["text"] == "报价已确认"
    assert response.json()["author"]["name"] == "Chen Jie"


@pytest.mark.parametrize("text", [" ", "字" * 2001, "a\x00"], ids=["blank", "too_long", "nul"])
async def test_invalid_text_gets_422(task_thread, text):
    response = await task_thread.post_comment(text)

    assert (response.status_code, response.json()["fieldErrors"][0]["field"]) == (422, "text")


@pytest.mark.parametrize(("order", "expected"), [("oldest", ["1", "2"]), ("newest", ["3", "2"])])
async def test_first_page_follows_the_order(task_thread, order, expected):
    for text in "123":
        await task_thread.post_comment(text)

    assert await task_thread.list_texts(order=order, limit=2) == expected


async def test_repeated_id_creates_one_comment_and_notification(task_thread, get_notifications):
    comment_id = str(uuid4())

    responses = await asyncio.gather(*(task_thread.post_comment(id=comment_id) for _ in range(3)))

    assert [response.json()["id"] for response in responses] == [comment_id] * 3
    assert len(await task_thread.list_texts()) == 1
    assert len(await get_notifications(task_thread.assignee)) == 1


async def test_id_of_a_comment_on_another_task_gets_409(task_thread, comment, create_task):
    other_task = await create_task(assignee=task_thread.author)

    response = await task_thread.client.post(
        f"/tasks/{other_task.id}/comments", json={"id": comment["id"], "text": "Other"}
    )

    assert get_error(response) == (409, "id_conflict")


async def test_author_can_delete_a_comment(task_thread, comment):
    await task_thread.client.delete(f"{task_thread.path}/{comment['id']}")

    assert comment["allowedActions"] == ["delete"]
    assert await task_thread.list_texts() == []


async def test_deleting_a_comment_deletes_only_its_notifications(
    task_thread, comment, clock, get_notifications
):
    clock.advance_time(timedelta(seconds=1))
    await task_thread.post_comment("Corrected")

    await task_thread.client.delete(f"{task_thread.path}/{comment['id']}")

    notifications = await get_notifications(task_thread.assignee)
    assert [notification.excerpt for notification in notifications] == ["Corrected"]


async def test_admin_cannot_delete_a_colleagues_comment(
    task_thread, comment, create_user, create_client
):
    admin_client = await create_client(await create_user(role="admin"))

    response = await admin_client.delete(f"{task_thread.path}/{comment['id']}")

    assert get_error(response) == (403, "not_comment_author")


async def test_comment_in_an_archived_project_gets_409(task_thread, archived_comment):
    response = await task_thread.post_comment()

    assert get_error(response) == (409, "project_archived")


async def test_comment_in_an_archived_project_cannot_be_deleted(task_thread, archived_comment):
    response = await task_thread.client.delete(f"{task_thread.path}/{archived_comment['id']}")

    (listed_comment,) = (await task_thread.client.get(task_thread.path)).json()["items"]
    assert response.status_code == 409
    assert listed_comment["allowedActions"] == []


async def test_repeated_id_succeeds_after_archiving(task_thread, archived_comment):
    response = await task_thread.post_comment(id=archived_comment["id"])

    assert response.status_code == 201


@pytest.mark.parametrize("is_other_company", [False, True])
async def test_user_who_cannot_see_the_task_gets_404(
    task_thread, comment, create_company, create_user, create_client, is_other_company
):
    columns = {"company": await create_company(), "role": "admin"} if is_other_company else {}
    client = await create_client(await create_user(**columns))

    responses = [
        await client.get(task_thread.path),
        await client.post(task_thread.path, json={"text": "Hello"}),
        await client.delete(f"{task_thread.path}/{comment['id']}"),
        await client.get(f"/tasks/{task_thread.task.id}/mentionable-users"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert await task_thread.list_texts() == [comment["text"]]


async def test_comment_id_under_another_task_gets_404(task_thread, comment, create_task):
    other_task = await create_task(assignee=task_thread.author)

    response = await task_thread.client.delete(f"/tasks/{other_task.id}/comments/{comment['id']}")

    assert response.status_code == 404


async def test_deleting_a_task_deletes_its_comments(
    task_thread, comment, create_client, db_session
):
    manager_client = await create_client(task_thread.manager)

    await manager_client.delete(f"/tasks/{task_thread.task.id}")

    assert await db_session.scalar(select(Comment.id)) is None


async def test_comment_is_published_only_to_viewers(task_thread, create_user, get_published_tags):
    non_member = await create_user()

    await task_thread.post_comment()

    assert await get_published_tags(task_thread.other_member) == {f"Comment:{task_thread.task.id}"}
    assert await get_published_tags(non_member) == set()


async def test_statement_count_is_independent_of_row_count(task_thread, comment, count_statements):
    expected_count = await count_statements(task_thread.client, task_thread.path)
    for user in (task_thread.manager, task_thread.assignee, task_thread.other_member):
        await task_thread.post_comment(mentioned_users=[user])

    assert await count_statements(task_thread.client, task_thread.path) == expected_count
