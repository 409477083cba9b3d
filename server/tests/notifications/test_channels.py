import asyncio

import pytest
from sqlalchemy import select

from tests.support.factory_fixtures import DISTANT_PAST
from tongban.notifications.event_hub import EventHub
from tongban.notifications.kinds import NotificationKind
from tongban.notifications.models import LiveConnection
from tongban.notifications.presence import renew_presence

ACTION_KINDS = [kind for kind in NotificationKind if kind != NotificationKind.DAILY_REMINDER]


async def update_setting(client, category, **changes):
    response = await client.patch(f"/notification-settings/{category}", json=changes)
    return response.raise_for_status().json()["categories"]


async def test_default_settings_email_only_work_that_needs_the_user(recipient_client):
    settings = (await recipient_client.get("/notification-settings")).json()["categories"]

    email_categories = [setting["category"] for setting in settings if setting["isEmailEnabled"]]
    assert email_categories == ["assignments", "mentions", "approvals"]
    assert all(setting["isAlertEnabled"] for setting in settings)


async def test_update_of_one_channel_keeps_the_other(recipient_client):
    await update_setting(recipient_client, "comments", isEmailEnabled=True)

    settings = await update_setting(recipient_client, "comments", isAlertEnabled=False)

    assert {"category": "comments", "isAlertEnabled": False, "isEmailEnabled": True} in settings


async def test_disabled_alert_still_reaches_the_inbox(notify_recipient, recipient_client):
    await update_setting(recipient_client, "assignments", isAlertEnabled=False)

    await notify_recipient()

    [item] = (await recipient_client.get("/notifications")).json()["items"]
    assert item["shouldAlert"] is False


async def test_user_without_a_connection_gets_an_email(notify_recipient, recipient, run_email_job):
    await notify_recipient("mentioned", excerpt="<b>{{ 1 + 1 }}</b>")

    [email] = await run_email_job()

    assert email.recipient == recipient.email
    assert email.subject == "Zhou Wen mentioned you: Order chairs"
    assert "Order chairs\n“<b>{{ 1 + 1 }}</b>”" in email.body


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [
        ("en", "Zhou Wen assigned you 60 tasks: Order chairs and 59 more"),
        ("zh", "Zhou Wen给你分配了 60 个任务：Order chairs 等 60 项"),
    ],
)
async def test_bulk_change_causes_one_email_in_the_language_of_the_recipient(
    notify_recipient, create_user, run_email_job, locale, expected_subject
):
    await notify_recipient(user=await create_user(role="admin", locale=locale), record_count=60)

    assert [email.subject for email in await run_email_job()] == [expected_subject]


@pytest.mark.parametrize("locale", ["en", "zh"])
async def test_every_kind_has_its_own_subject(
    notify_recipient, create_user, create_client, run_email_job, locale
):
    user = await create_user(role="admin", locale=locale)
    client = await create_client(user)
    for category in ("comments", "completions", "projects"):
        await update_setting(client, category, isEmailEnabled=True)

    for kind in ACTION_KINDS:
        await notify_recipient(kind, user=user)

    assert len({email.subject for email in await run_email_job()}) == len(ACTION_KINDS)


async def test_disabled_email_is_not_sent(notify_recipient, recipient_client, run_email_job):
    await update_setting(recipient_client, "assignments", isEmailEnabled=False)

    await notify_recipient()

    assert await run_email_job() == []


async def test_user_with_an_open_socket_gets_no_email(
    notify_recipient, recipient, open_ready_socket, run_email_job
):
    await open_ready_socket(recipient)

    await notify_recipient()

    assert await run_email_job() == []


async def test_expired_connection_of_a_crashed_worker_is_ignored(
    notify_recipient, recipient, save_records, run_email_job
):
    await save_records(LiveConnection(user_id=recipient.id, expires_at=DISTANT_PAST))

    await notify_recipient()

    assert len(await run_email_job()) == 1


async def test_renewal_keeps_only_the_connections_that_are_open(
    session_factory, db_session, recipient, save_records
):
    hub = EventHub()
    hub.is_listening.set()
    with hub.open_subscription(recipient.id) as subscription:
        await save_records(
            LiveConnection(id=subscription.id, user_id=recipient.id, expires_at=DISTANT_PAST),
            LiveConnection(user_id=recipient.id, expires_at=DISTANT_PAST),
        )

        await renew_presence(session_factory, hub)

    assert list(await db_session.scalars(select(LiveConnection.id))) == [subscription.id]


async def test_concurrent_jobs_queue_one_email(notify_recipient, run_email_job):
    await notify_recipient()

    await asyncio.gather(run_email_job(), run_email_job())

    assert len(await run_email_job()) == 1


async def test_no_email_after_the_user_lost_access(
    notify_recipient, recipient, manager_client, project, run_email_job
):
    await notify_recipient()

    await manager_client.delete(f"/projects/{project.id}/members/{recipient.id}")

    assert await run_email_job() == []


async def test_no_email_about_a_deleted_task(notify_recipient, manager_client, task, run_email_job):
    await notify_recipient()

    await manager_client.delete(f"/tasks/{task.id}")

    assert await run_email_job() == []


async def test_no_email_about_a_read_notification(
    notify_recipient, recipient_client, run_email_job
):
    await notify_recipient()

    await recipient_client.post("/notifications/read")

    assert await run_email_job() == []
