from datetime import timedelta

import pytest

from tongban.notifications import retention
from tongban.notifications.models import DailyReminderRun, Notification
from tongban.notifications.reminders import send_daily_reminders


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=90, seconds=-1), 1), (timedelta(days=90), 0)]
)
async def test_notification_is_deleted_after_90_days(
    notify_member, clock, job_context, count_rows, age, expected_count
):
    await notify_member()
    clock.advance_time(age)

    await retention.delete_expired_notifications(job_context)

    assert await count_rows(Notification) == expected_count


async def test_one_run_deletes_several_batches_and_keeps_recent_notifications(
    notify_member, member, clock, job_context, get_notification_kinds, monkeypatch
):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(3):
        await notify_member("taskAssigned")
    clock.advance_time(timedelta(days=90))
    await notify_member("mentioned")

    await retention.delete_expired_notifications(job_context)

    assert await get_notification_kinds(member) == ["mentioned"]


@pytest.mark.usefixtures("company")
async def test_only_expired_reminder_runs_are_deleted(clock, job_context, count_rows):
    await send_daily_reminders(job_context)
    clock.advance_time(timedelta(days=91))
    await send_daily_reminders(job_context)

    await retention.delete_expired_notifications(job_context)

    assert await count_rows(DailyReminderRun) == 1
