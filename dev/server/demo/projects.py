from dev.server.demo.context import DemoContext


async def seed_projects(context: DemoContext) -> None:
    pass
