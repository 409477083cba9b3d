from dev.server.demo.context import DemoContext


async def seed_notifications(context: DemoContext) -> None:
    pass
