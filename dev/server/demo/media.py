from dev.server.demo.context import DemoContext


async def seed_media(context: DemoContext) -> None:
    pass
