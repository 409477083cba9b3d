import asyncio

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate, timeout_seconds=30):
    """Poll `predicate` and return its first truthy result, or raise `TimeoutError`."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := predicate():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
