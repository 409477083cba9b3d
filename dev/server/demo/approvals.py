from dev.server.demo.context import DemoContext


async def seed_approvals(context: DemoContext) -> None:
    pass
