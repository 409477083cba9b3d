"""The demo company, its people and every demo login."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import NAMESPACE_URL, uuid5

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.models import Role, User
from tongban.accounts.passwords import hash_password
from tongban.companies.models import Company, Department
from tongban.locales import Locale

DEMO_PASSWORD = "tongban-demo"
EMAIL_DOMAIN = "harbour.example"
FOUNDER_EMAIL = "founder@newco.example"
NEWCOMER_EMAIL = f"newcomer@{EMAIL_DOMAIN}"
DEMO_LOGINS = {
    f"lin.mei@{EMAIL_DOMAIN}": "admin",
    f"zhou.wen@{EMAIL_DOMAIN}": "manager",
    f"chen.jie@{EMAIL_DOMAIN}": "employee",
    f"xu.jing@{EMAIL_DOMAIN}": "invited, signs in by code",
    FOUNDER_EMAIL: "admin without a company",
    NEWCOMER_EMAIL: "waiting for an invitation",
}
COMPANY_AGE = timedelta(days=120)


class DemoPerson(NamedTuple):
    name: str
    role: Role
    department_name: str
    locale: Locale


PEOPLE_BY_KEY = {
    "lin.mei": DemoPerson("Lin Mei", Role.ADMIN, "Management", Locale.EN),
    "zhou.wen": DemoPerson("Zhou Wen", Role.MANAGER, "Operations", Locale.EN),
    "sun.yi": DemoPerson("Sun Yi", Role.MANAGER, "Sales", Locale.EN),
    "chen.jie": DemoPerson("Chen Jie", Role.EMPLOYEE, "Finance", Locale.EN),
    "he.tao": DemoPerson("He Tao", Role.EMPLOYEE, "Design", Locale.EN),
    "wang.fang": DemoPerson("王芳", Role.EMPLOYEE, "Finance", Locale.ZH),
    "li.na": DemoPerson("李娜", Role.EMPLOYEE, "Design", Locale.ZH),
    "zhang.wei": DemoPerson("张伟", Role.EMPLOYEE, "Operations", Locale.ZH),
    "liu.yang": DemoPerson("刘洋", Role.EMPLOYEE, "Sales", Locale.ZH),
    "emma.clarke": DemoPerson("Emma Clarke", Role.EMPLOYEE, "Design", Locale.EN),
    "xu.jing": DemoPerson("xu.jing", Role.EMPLOYEE, "Sales", Locale.ZH),
    "gao.lei": DemoPerson("Gao Lei", Role.EMPLOYEE, "Operations", Locale.ZH),
}


async def seed_company(db_session: AsyncSession, now: datetime) -> Company:
    company = Company(name="Harbour Design", timezone="Asia/Shanghai", created_at=now - COMPANY_AGE)
    db_session.add(company)
    await db_session.flush()
    return company


async def seed_users(db_session: AsyncSession, company: Company, now: datetime) -> dict[str, User]:
    """Add every demo user, and return those of `company` by their key in `PEOPLE_BY_KEY`."""
    departments = await _seed_departments(db_session, company)
    signed_in_columns = {
        "password_hash": await hash_password(SecretStr(DEMO_PASSWORD)),
        "needs_profile": False,
        "created_at": company.created_at,
        "first_signed_in_at": company.created_at,
    }
    users = {
        key: User(
            # The app derives an avatar's colour from the id.
            id=uuid5(NAMESPACE_URL, f"tongban://account/{key}"),
            company_id=company.id,
            department_id=departments[person.department_name].id,
            email=f"{key}@{EMAIL_DOMAIN}",
            name=person.name,
            role=person.role,
            locale=person.locale,
            joined_at=company.created_at,
            **signed_in_columns,
        )
        for key, person in PEOPLE_BY_KEY.items()
    }
    _mark_as_invited(users["xu.jing"], invited_at=now - timedelta(days=1))
    users["gao.lei"].active = False
    users["gao.lei"].deactivated_at = now - timedelta(days=3)
    founder = User(
        email=FOUNDER_EMAIL, name="Qian Yu", role=Role.ADMIN, locale=Locale.EN, **signed_in_columns
    )
    newcomer = User(email=NEWCOMER_EMAIL, name="Song Jia", locale=Locale.EN, **signed_in_columns)
    db_session.add_all([*users.values(), founder, newcomer])
    await db_session.flush()
    return users


async def _seed_departments(db_session: AsyncSession, company: Company) -> dict[str, Department]:
    names = {person.department_name for person in PEOPLE_BY_KEY.values()}
    departments = {name: Department(company_id=company.id, name=name) for name in names}
    db_session.add_all(departments.values())
    await db_session.flush()
    return departments


def _mark_as_invited(user: User, invited_at: datetime) -> None:
    user.created_at = user.joined_at = invited_at
    user.first_signed_in_at = None
    user.password_hash = None
    user.needs_profile = True
