from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.companies.models import Department
from tongban.errors import ConflictError, InvalidInputError, NotFoundError
from tongban.idempotency import is_repeated_create
from tongban.pagination import AnySelect, Page, PageRequest, fetch_page
from tongban.staff.events import publish_staff_change
from tongban.staff.schemas import DepartmentCreate, DepartmentResponse
from tongban.text_search import match_substring


async def list_departments(
    db_session: AsyncSession, user: Actor, query: str, page_request: PageRequest
) -> Page[DepartmentResponse]:
    statement = _select_departments(user).where(match_substring(Department.name, query))
    return await fetch_page(
        db_session,
        statement.order_by(Department.name),
        page_request,
        id_column=Department.id,
        build_item=DepartmentResponse.model_validate,
    )


async def get_department_response(
    db_session: AsyncSession, user: Actor, department_id: UUID
) -> DepartmentResponse:
    rows = await db_session.execute(_select_departments(user).where(Department.id == department_id))
    return DepartmentResponse.model_validate(rows.one())


async def check_department_reference(
    db_session: AsyncSession, user: Actor, department_id: UUID | None
) -> None:
    """Validate a body's `departmentId`, and prevent its deletion until the transaction ends."""
    if department_id is None:
        return
    try:
        await _lock_department(db_session, user, department_id)
    except NotFoundError as error:
        raise InvalidInputError(
            "department_not_found", error.message, field="departmentId"
        ) from error


async def create_department(db_session: AsyncSession, user: Actor, body: DepartmentCreate) -> UUID:
    department = Department(id=body.id or uuid4(), company_id=user.company_id, name=body.name)
    # A department records no creator, so its company identifies a repeated request.
    if not await is_repeated_create(db_session, body.id, Department.company_id, user.company_id):
        db_session.add(department)
        await _flush_department(db_session)
        await _publish_department_change(db_session, department)
    return department.id


async def rename_department(
    db_session: AsyncSession, user: Actor, department_id: UUID, name: str
) -> None:
    department = await _lock_department(db_session, user, department_id)
    department.name = name
    await _flush_department(db_session)
    await _publish_department_change(db_session, department)


async def delete_department(db_session: AsyncSession, user: Actor, department_id: UUID) -> None:
    department = await _lock_department(db_session, user, department_id)
    await _publish_department_change(db_session, department)
    await db_session.delete(department)


def _select_departments(user: Actor) -> AnySelect:
    member_count = select(func.count()).where(User.department_id == Department.id, User.active)
    return select(
        Department.id, Department.company_id, Department.name, member_count.label("member_count")
    ).where(Department.company_id == user.company_id)


async def _lock_department(
    db_session: AsyncSession, user: Actor, department_id: UUID
) -> Department:
    department = await db_session.scalar(
        select(Department)
        .where(Department.id == department_id, Department.company_id == user.company_id)
        .with_for_update(key_share=True)
    )
    if department is None:
        raise NotFoundError(f"department_id={department_id} was not found")
    return department


async def _flush_department(db_session: AsyncSession) -> None:
    try:
        await db_session.flush()
    except IntegrityError as error:
        raise ConflictError(
            "department_name_taken", "Another department has this name", field="name"
        ) from error


async def _publish_department_change(db_session: AsyncSession, department: Department) -> None:
    member_ids = await db_session.scalars(
        select(User.id).where(User.department_id == department.id)
    )
    publish_staff_change(db_session, department.company_id, member_ids)
