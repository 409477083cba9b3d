import asyncio
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.dates import TODAY, TOMORROW, YESTERDAY
from tongban.notifications.reminders import send_daily_reminders


@pytest.fixture
async def due_task(create_task, member):
    return await create_task(assignee=member, due_date=TODAY)


async def test_reminder_counts_due_and_overdue_tasks(
    job_context, create_task, member, member_client
):
    for due_date in (YESTERDAY, TODAY, TODAY, TOMORROW, None):
        await create_task(assignee=member, due_date=due_date)

    await send_daily_reminders(job_context)

    [item] = (await member_client.get("/notifications")).json()["items"]
    assert (item["kind"], item["recordCount"], item["overdueCount"]) == ("dailyReminder", 3, 1)


async def test_done_and_archived_tasks_cause_no_reminder(
    job_context, create_task, create_project, member, get_notifications
):
    archived_project = await create_project(manager=member, status="archived")
    await create_task(assignee=member, due_date=TODAY, project=archived_project)
    await create_task(assignee=member, due_date=TODAY, status="done")

    await send_daily_reminders(job_context)

    assert await get_notifications(member) == []


@pytest.mark.usefixtures("due_task")
async def test_repeated_and_concurrent_runs_send_one_reminder(
    job_context, member, get_notifications
):
    await asyncio.gather(send_daily_reminders(job_context), send_daily_reminders(job_context))
    await send_daily_reminders(job_context)

    assert len(await get_notifications(member)) == 1


@pytest.mark.usefixtures("due_task")
async def test_next_day_has_its_own_reminder(job_context, clock, member, get_notifications):
    await send_daily_reminders(job_context)
    clock.advance_time(timedelta(days=1))

    await send_daily_reminders(job_context)

    assert [item.overdue_count for item in await get_notifications(member)] == [0, 1]


@pytest.mark.usefixtures("due_task")
@pytest.mark.parametrize(("hour", "minute", "expected_count"), [(7, 59, 0), (8, 0, 1)])
async def test_reminder_waits_for_the_morning_in_the_company_timezone(
    job_context, clock, member, get_notifications, hour, minute, expected_count
):
    clock.set_time(datetime(2027, 3, 10, hour, minute, tzinfo=ZoneInfo("Asia/Shanghai")))

    await send_daily_reminders(job_context)

    assert len(await get_notifications(member)) == expected_count


@pytest.mark.usefixtures("due_task")
async def test_reminder_is_emailed_when_enabled(job_context, member_client, run_email_job):
    await member_client.patch("/notification-settings/reminders", json={"isEmailEnabled": True})

    await send_daily_reminders(job_context)

    [email] = await run_email_job()
    assert email.subject == "Your tasks for today: 1 due today, 0 overdue"
