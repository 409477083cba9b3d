from uuid import uuid4

import pytest

from tongban.notifications.event_hub import (
    MAX_PENDING_TAG_COUNT,
    EventHub,
    EventStreamInterruptedError,
    Subscription,
)


async def test_pending_events_merge_into_one_tag_set():
    subscription = Subscription(uuid4())

    subscription.add_tags(["Task:1", "Project:1"])
    subscription.add_tags(["Task:2", "Project:1"])

    assert await subscription.wait_for_tags(timeout_seconds=1) == {"Task:1", "Task:2", "Project:1"}


async def test_too_many_record_tags_collapse_to_their_type():
    subscription = Subscription(uuid4())

    subscription.add_tags(f"Task:{index}" for index in range(MAX_PENDING_TAG_COUNT + 1))

    assert await subscription.wait_for_tags(timeout_seconds=1) == {"Task"}


async def test_timeout_returns_no_tags():
    assert await Subscription(uuid4()).wait_for_tags(timeout_seconds=0) == set()


def test_subscription_is_rejected_while_the_hub_is_not_listening():
    with pytest.raises(EventStreamInterruptedError), EventHub().open_subscription(uuid4()):
        pass
