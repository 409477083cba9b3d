from dev.server.demo.context import DemoContext


async def seed_attendance(context: DemoContext) -> None:
    pass
