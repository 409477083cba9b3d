from dev.server.demo.context import DemoContext


async def seed_comments(context: DemoContext) -> None:
    pass
