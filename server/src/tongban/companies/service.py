from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.events import publish_account_change
from tongban.accounts.models import Role, User
from tongban.companies.models import Company
from tongban.companies.schemas import CompanyCreate
from tongban.errors import ConflictError, ForbiddenError


async def create_company(
    db_session: AsyncSession, user_id: UUID, company_create: CompanyCreate, now: datetime
) -> Company:
    """Create a company whose first member is `user_id`, an admin with no company."""
    admin = await db_session.get_one(User, user_id, with_for_update={"key_share": True})
    if admin.role != Role.ADMIN:
        raise ForbiddenError(
            "admin_required", f"user_id={user_id} has role={admin.role}, expected admin"
        )
    company_id = company_create.id or uuid4()
    if admin.company_id == company_id:
        return await db_session.get_one(Company, company_id)
    if admin.company_id is not None:
        raise ConflictError("already_in_company", f"user_id={user_id} already has a company")

    company = await db_session.scalar(
        insert(Company)
        .values(
            id=company_id,
            name=company_create.name,
            timezone=company_create.timezone,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Company)
    )
    if company is None:
        raise ConflictError("id_conflict", f"id={company_id} is already in use")
    admin.company_id = company_id
    admin.joined_at = now
    admin.set_name(company_create.admin_name)
    publish_account_change(db_session, [user_id])
    return company
