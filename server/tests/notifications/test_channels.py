import asyncio

import pytest
from sqlalchemy import select

from tests.support.dates import DISTANT_PAST
from tongban.notifications.event_hub import EventHub
from tongban.notifications.kinds import NotificationKind
from tongban.notifications.models import LiveConnection
from tongban.notifications.presence import renew_presence

ACTION_KINDS = [kind for kind in NotificationKind if kind != NotificationKind.DAILY_REMINDER]


async def update_setting(client, category, **changes):
    response = await client.patch(f"/notification-settings/{category}", json=changes)
    return response.raise_for_status().json()["categories"]


async def test_default_settings_enable_all_alerts_and_three_email_categories(member_client):
    settings = (await member_client.get("/notification-settings")).json()["categories"]

    email_categories = [setting["category"] for setting in settings if setting["isEmailEnabled"]]
    assert email_categories == ["assignments", "mentions", "approvals"]
    assert all(setting["isAlertEnabled"] for setting in settings)


async def test_update_of_one_channel_keeps_the_other(member_client):
    await update_setting(member_client, "comments", isEmailEnabled=True)

    settings = await update_setting(member_client, "comments", isAlertEnabled=False)

    assert {"category": "comments", "isAlertEnabled": False, "isEmailEnabled": True} in settings


async def test_disabled_alert_still_reaches_the_inbox(notify_member, member_client):
    await update_setting(member_client, "assignments", isAlertEnabled=False)

    await notify_member()

    [item] = (await member_client.get("/notifications")).json()["items"]
    assert item["shouldAlert"] is False


async def test_user_without_a_connection_gets_an_email(notify_member, member, run_email_job):
    await notify_member("mentioned", excerpt="<b>{{ 1 + 1 }}</b>")

    [email] = await run_email_job()

    assert email.recipient == member.email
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
    notify_member, create_user, run_email_job, locale, expected_subject
):
    await notify_member(user=await create_user(role="admin", locale=locale), record_count=60)

    assert [email.subject for email in await run_email_job()] == [expected_subject]


@pytest.mark.parametrize("locale", ["en", "zh"])
async def test_every_kind_has_its_own_subject(
    notify_member, create_user, create_client, run_email_job, locale
):
    user = await create_user(role="admin", locale=locale)
    client = await create_client(user)
    for category in ("comments", "completions", "projects"):
        await update_setting(client, category, isEmailEnabled=True)

    for kind in ACTION_KINDS:
        await notify_member(kind, user=user)

    assert len({email.subject for email in await run_email_job()}) == len(ACTION_KINDS)


async def test_disabled_email_is_not_sent(notify_member, member_client, run_email_job):
    await update_setting(member_client, "assignments", isEmailEnabled=False)

    await notify_member()

    assert await run_email_job() == []


async def test_user_with_an_open_socket_gets_no_email(
    notify_member, member, open_ready_socket, run_email_job
):
    await open_ready_socket(member)

    await notify_member()

    assert await run_email_job() == []


async def test_expired_connection_of_a_crashed_worker_is_ignored(
    notify_member, member, save_records, run_email_job
):
    await save_records(LiveConnection(user_id=member.id, expires_at=DISTANT_PAST))

    await notify_member()

    assert len(await run_email_job()) == 1


async def test_renewal_keeps_only_the_connections_that_are_open(
    session_factory, db_session, member, save_records
):
    hub = EventHub()
    hub.is_listening.set()
    with hub.open_subscription(member.id) as subscription:
        await save_records(
            LiveConnection(id=subscription.id, user_id=member.id, expires_at=DISTANT_PAST),
            LiveConnection(user_id=member.id, expires_at=DISTANT_PAST),
        )

        await renew_presence(session_factory, hub)

    assert list(await db_session.scalars(select(LiveConnection.id))) == [subscription.id]


async def test_concurrent_jobs_queue_one_email(notify_member, run_email_job):
    await notify_member()

    await asyncio.gather(run_email_job(), run_email_job())

    assert len(await run_email_job()) == 1


async def test_no_email_after_the_user_lost_access(
    notify_member, member, manager_client, project, run_email_job
):
    await notify_member()

    await manager_client.delete(f"/projects/{project.id}/members/{member.id}")

    assert await run_email_job() == []


async def test_no_email_about_a_deleted_task(notify_member, manager_client, task, run_email_job):
    await notify_member()

    await manager_client.delete(f"/tasks/{task.id}")

    assert await run_email_job() == []


async def test_no_email_about_a_read_notification(notify_member, member_client, run_email_job):
    await notify_member()

    await member_client.post("/notifications/read")

    assert await run_email_job() == []
