"""Read access to a company's staff."""

from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.companies.models import Department
from tongban.errors import NotFoundError
from tongban.pagination import AnySelect, Page, PageRequest, RowValues, fetch_page, fetch_rows
from tongban.staff.schemas import StaffAction, StaffCounts, StaffFilters, StaffMember, StaffStatus
from tongban.text_search import (
    build_search_parameters,
    disable_plan_cache,
    match_indexed_substring,
)

STAFF_STATUS = case(
    (~User.active, StaffStatus.DEACTIVATED.value),
    (User.first_signed_in_at.is_(None), StaffStatus.INVITED.value),
    else_=StaffStatus.ACTIVE.value,
).label("status")

ADMIN_ACTIONS_BY_STATUS = {
    StaffStatus.INVITED: [StaffAction.RESEND_INVITATION],
    StaffStatus.ACTIVE: [StaffAction.DEACTIVATE],
    StaffStatus.DEACTIVATED: [StaffAction.REACTIVATE, StaffAction.TRANSFER_WORK],
}


def build_staff_visibility(user: Actor) -> ColumnElement[bool]:
    return and_(User.company_id == user.company_id, User.invitation_revoked_at.is_(None))


async def get_visible_user(
    db_session: AsyncSession, user: Actor, user_id: UUID, *, for_update: bool = False
) -> User:
    statement = select(User).where(User.id == user_id, build_staff_visibility(user))
    if for_update:
        statement = statement.with_for_update(key_share=True)
    staff_user = await db_session.scalar(statement)
    if staff_user is None:
        raise NotFoundError(f"user_id={user_id} was not found")
    return staff_user


async def get_staff_member(db_session: AsyncSession, user: Actor, user_id: UUID) -> StaffMember:
    members = await get_staff_members(db_session, user, [user_id])
    if not members:
        raise NotFoundError(f"user_id={user_id} was not found")
    return members[0]


async def get_staff_members(
    db_session: AsyncSession, user: Actor, user_ids: list[UUID]
) -> list[StaffMember]:
    """Return the members of `user_ids`, in that order."""
    rows = await fetch_rows(db_session, _select_staff(user).where(User.id.in_(user_ids)))
    members_by_id = {row["id"]: _build_staff_member(user, row) for row in rows}
    return [members_by_id[user_id] for user_id in user_ids if user_id in members_by_id]


async def list_staff(
    db_session: AsyncSession, user: Actor, filters: StaffFilters, page_request: PageRequest
) -> Page[StaffMember]:
    if filters.query:
        await disable_plan_cache(db_session)
    statement = _select_staff(user).where(*_build_filter_conditions(filters)).order_by(User.name)
    build_item = partial(_build_staff_member, user)
    return await fetch_page(
        db_session,
        statement,
        page_request,
        id_column=User.id,
        build_item=build_item,
        parameters=build_search_parameters(filters.query),
    )


async def count_staff(db_session: AsyncSession, user: Actor) -> StaffCounts:
    rows = await db_session.execute(
        select(STAFF_STATUS, func.count()).where(build_staff_visibility(user)).group_by("status")
    )
    return StaffCounts.model_validate(dict(rows.all()))


def _select_staff(user: Actor) -> AnySelect:
    return (
        select(
            User.id,
            User.company_id,
            User.name,
            User.email,
            User.role,
            User.locale,
            User.active,
            User.joined_at,
            User.first_signed_in_at,
            User.deactivated_at,
            User.department_id,
            Department.name.label("department_name"),
            STAFF_STATUS,
        )
        .outerjoin_from(User, Department)
        .where(build_staff_visibility(user))
    )


def _build_filter_conditions(filters: StaffFilters) -> list[ColumnElement[bool]]:
    expected_values: list[tuple[Any, object]] = [
        (User.active, filters.active),
        (User.department_id, filters.department_id),
        (User.department_id.is_not(None), filters.has_department),
        (User.role, filters.role),
        (STAFF_STATUS, filters.status),
    ]
    conditions = [column == value for column, value in expected_values if value is not None]
    if filters.query:
        conditions.append(match_indexed_substring(User.name, User.email))
    return conditions


def _build_staff_member(user: Actor, row: RowValues) -> StaffMember:
    allowed_actions = _get_admin_actions(row) if user.is_admin else []
    return StaffMember.model_validate(row | {"allowed_actions": allowed_actions})


def _get_admin_actions(row: RowValues) -> list[StaffAction]:
    actions = [StaffAction.EDIT, *ADMIN_ACTIONS_BY_STATUS[row["status"]]]
    if row["first_signed_in_at"] is None:
        actions.append(StaffAction.REVOKE_INVITATION)
    return actions
