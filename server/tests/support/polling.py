import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate, timeout_seconds=30):
    """Return the first truthy result of a sync or async `predicate`, or raise `TimeoutError`."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
