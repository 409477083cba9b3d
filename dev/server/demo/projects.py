"""Demo projects. Each id is recorded as "project:<key>" for the modules that follow."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import NAMESPACE_URL, uuid5
from zoneinfo import ZoneInfo

from dev.server.demo.context import DemoContext
from tongban.projects import service
from tongban.projects.schemas import ProjectCreate


@dataclass(frozen=True)
class DemoProject:
    name: str
    description: str
    manager_key: str
    member_keys: tuple[str, ...]
    age_days: int
    days_until_due: int | None
    days_since_archive: int | None = None


DEMO_PROJECTS = {
    "office": DemoProject(
        name="Office fit-out",
        description="Get the 12th floor ready for 40 people before the old lease ends.",
        manager_key="lin.mei",
        member_keys=("zhou.wen", "chen.jie", "sun.yi", "he.tao", "zhang.wei", "emma.clarke"),
        age_days=28,
        days_until_due=35,
    ),
    "launch": DemoProject(
        name="Spring launch",
        description="Photography, copy and the press event for the spring collection.",
        manager_key="zhou.wen",
        member_keys=("lin.mei", "sun.yi", "he.tao", "li.na", "emma.clarke"),
        age_days=5,
        days_until_due=52,
    ),
    "audit": DemoProject(
        name="Annual audit",
        description="Prepare last year's accounts and answer the auditor's requests.",
        manager_key="lin.mei",
        member_keys=("chen.jie", "wang.fang", "zhou.wen"),
        age_days=45,
        days_until_due=3,
    ),
    "showroom": DemoProject(
        name="杭州展厅筹备",
        description="完成选址、装修和样品进场。开业前组织销售培训。",
        manager_key="sun.yi",
        member_keys=("lin.mei", "liu.yang", "li.na", "zhang.wei", "wang.fang"),
        age_days=40,
        days_until_due=14,
    ),
    "website": DemoProject(
        name="Website refresh",
        description="",
        manager_key="sun.yi",
        member_keys=("lin.mei", "he.tao", "emma.clarke"),
        age_days=12,
        days_until_due=None,
    ),
    "fair": DemoProject(
        name="Trade fair",
        description="Our stand at the furniture fair, from booking to follow-up calls.",
        manager_key="zhou.wen",
        member_keys=("lin.mei", "sun.yi", "liu.yang", "he.tao"),
        age_days=110,
        days_until_due=-60,
        days_since_archive=50,
    ),
}


async def seed_projects(context: DemoContext) -> None:
    for key, project in DEMO_PROJECTS.items():
        body = ProjectCreate(
            # The app derives a project's colour from its id, so a fixed id keeps it stable.
            id=uuid5(NAMESPACE_URL, f"tongban://project/{key}"),
            name=project.name,
            description=project.description,
            member_ids=[context.users[member_key].id for member_key in project.member_keys],
        )
        if project.days_until_due is not None:
            body.due_date = context.today + timedelta(days=project.days_until_due)
        manager = context.get_actor(project.manager_key)
        creation_date = context.today - timedelta(days=project.age_days)
        created_at = datetime.combine(creation_date, time(9), ZoneInfo(manager.timezone))
        project_id = await service.create_project(context.db_session, manager, body, created_at)
        context.record_ids[f"project:{key}"] = project_id
        if project.days_since_archive is not None:
            archived_at = context.now - timedelta(days=project.days_since_archive)
            await service.archive_project(context.db_session, manager, project_id, archived_at)
