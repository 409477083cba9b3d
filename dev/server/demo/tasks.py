from dev.server.demo.context import DemoContext


async def seed_tasks(context: DemoContext) -> None:
    pass
