from tongban.job_registry import JOBS_BY_NAME
from tongban.notifications.kinds import CATEGORY_BY_KIND, NotificationKind
from tongban.notifications.service import MAX_EXCERPT_LENGTH


def test_every_kind_has_a_category():
    assert set(CATEGORY_BY_KIND) == set(NotificationKind)


async def test_actor_is_not_notified(notify_member, manager, get_notifications):
    await notify_member(user=manager)

    assert await get_notifications(manager) == []


async def test_deactivated_user_is_not_notified(notify_member, create_user, get_notifications):
    user = await create_user(active=False)

    await notify_member(user=user)

    assert await get_notifications(user) == []


async def test_user_of_another_company_is_not_notified(
    notify_member, create_user, create_company, get_notifications
):
    user = await create_user(company=await create_company())

    await notify_member(user=user)

    assert await get_notifications(user) == []


async def test_bulk_change_causes_one_notification(notify_member, member, get_notifications):
    await notify_member(record_count=60)

    [notification] = await get_notifications(member)
    assert notification.record_count == 60


async def test_long_excerpt_is_shortened_to_one_line(notify_member, member, get_notifications):
    await notify_member("commented", excerpt="First\r\n\nline " + "字" * 500)

    [notification] = await get_notifications(member)
    assert notification.excerpt == "First line ".ljust(MAX_EXCERPT_LENGTH - 1, "字") + "…"


async def test_notification_is_published_to_its_recipient(
    notify_member, member, get_published_tags
):
    await notify_member()

    assert await get_published_tags(member) == {"Notification"}


async def test_pending_email_enqueues_a_registered_job(notify_member, job_queue):
    await notify_member()

    [job_name] = job_queue.job_names
    assert job_name in JOBS_BY_NAME


async def test_notifying_executes_two_statements(notify_member, record_statements):
    with record_statements() as statements:
        await notify_member()

    assert len(statements) == 2
