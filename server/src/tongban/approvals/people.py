from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.active_users import get_active_user_ids
from tongban.accounts.models import User
from tongban.approvals.template_schemas import Approver
from tongban.companies.models import Department
from tongban.conditions import match_any_id
from tongban.errors import InvalidInputError
from tongban.pagination import fetch_rows

PEOPLE_STATEMENT = select(
    User.id,
    User.name,
    User.active,
    select(Department.name).where(Department.id == User.department_id).label("department_name"),
).where(match_any_id(User.id, "user_ids"))


async def get_people_by_id(
    db_session: AsyncSession, user_ids: Iterable[UUID]
) -> dict[UUID, Approver]:
    rows = await fetch_rows(db_session, PEOPLE_STATEMENT, {"user_ids": list(set(user_ids))})
    return {row["id"]: Approver.model_validate(row) for row in rows}


async def lock_active_user_ids(
    db_session: AsyncSession, company_id: UUID, user_ids: Iterable[UUID]
) -> set[UUID]:
    """Return the active `user_ids` of `company_id`, and block their deactivation until commit."""
    return await get_active_user_ids(db_session, company_id, user_ids, for_share=True)


async def check_users_are_active(
    db_session: AsyncSession, company_id: UUID, user_ids_by_field: Mapping[str, UUID]
) -> None:
    active_ids = await lock_active_user_ids(db_session, company_id, user_ids_by_field.values())
    for field, user_id in user_ids_by_field.items():
        if user_id not in active_ids:
            raise InvalidInputError(
                "participant_not_active",
                f"user_id={user_id} is not an active user of the company",
                field=field,
            )
