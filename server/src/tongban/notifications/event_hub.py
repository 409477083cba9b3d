"""Routing of live events to the WebSockets of one worker."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from uuid import UUID, uuid4

from tongban.live_events import LiveEvent

MAX_PENDING_TAG_COUNT = 200


class EventStreamInterruptedError(Exception):
    """The worker is not receiving events, so its subscribers would miss some."""


class Subscription:
    """The stale tags that one WebSocket has yet to send. Events merge while it is busy."""

    def __init__(self, user_id: UUID) -> None:
        self.id = uuid4()
        self.user_id = user_id
        self.company_id: UUID | None = None
        self._pending_tags: set[str] = set()
        self._is_interrupted = False
        self._changed = asyncio.Event()

    def add_tags(self, tags: Iterable[str]) -> None:
        self._pending_tags.update(tags)
        if len(self._pending_tags) > MAX_PENDING_TAG_COUNT:
            # "Task" covers every "Task:<id>", which bounds the memory of a slow client.
            self._pending_tags = {tag.partition(":")[0] for tag in self._pending_tags}
        self._changed.set()

    def interrupt_stream(self) -> None:
        self._is_interrupted = True
        self._changed.set()

    async def wait_for_tags(self, timeout_seconds: float) -> set[str]:
        """Remove and return the pending tags; the set is empty after `timeout_seconds`."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._changed.wait()
        if self._is_interrupted:
            raise EventStreamInterruptedError
        self._changed.clear()
        tags, self._pending_tags = self._pending_tags, set()
        return tags


class EventHub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions_by_user_id: dict[UUID, set[Subscription]] = defaultdict(set)

    def get_subscriptions(self) -> list[Subscription]:
        return [
            subscription
            for subscriptions in self._subscriptions_by_user_id.values()
            for subscription in subscriptions
        ]

    @contextmanager
    def open_subscription(self, user_id: UUID) -> Iterator[Subscription]:
        if not self.is_listening.is_set():
            raise EventStreamInterruptedError
        subscription = Subscription(user_id)
        subscriptions = self._subscriptions_by_user_id[user_id]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user_id[user_id]

    def dispatch_event(self, event: LiveEvent) -> None:
        for user_id in event.user_ids:
            for subscription in self._subscriptions_by_user_id.get(user_id, ()):
                subscription.add_tags(event.tags)
        if event.company_id is not None:
            for subscription in self.get_subscriptions():
                if subscription.company_id == event.company_id:
                    subscription.add_tags(event.tags)

    def interrupt_subscriptions(self) -> None:
        self.is_listening.clear()
        for subscription in self.get_subscriptions():
            subscription.interrupt_stream()
