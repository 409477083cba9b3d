"""Changes to a user's role, department and access."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import Role, User
from tongban.approvals.models import TemplateCcUser
from tongban.attendance.inactive_periods import add_inactive_period
from tongban.errors import ConflictError
from tongban.idempotency import acquire_advisory_lock
from tongban.live_events import publish_event
from tongban.projects.models import Project, ProjectMember
from tongban.staff.departments import check_department_reference
from tongban.staff.directory import get_visible_user
from tongban.staff.events import publish_staff_change
from tongban.staff.invitations import lock_invitee
from tongban.staff.open_work import get_open_work, transfer_open_work
from tongban.staff.schemas import StaffMemberUpdate

# The records whose visibility depends on a user's role, or that show whether a user is active.
ACCESS_DEPENDENT_TAGS = ["Project", "Task", "Template", "Request", "Attendance", "Notification"]


async def update_staff_member(
    db_session: AsyncSession, admin: Actor, user_id: UUID, body: StaffMemberUpdate, now: datetime
) -> None:
    await _lock_company_staff(db_session, admin)
    await check_department_reference(db_session, admin, body.department_id)
    user = await get_visible_user(db_session, admin, user_id, for_update=True)
    changes = body.get_changes()

    user.department_id = changes.get("department_id", user.department_id)
    if "role" in changes and body.role != user.role:
        await _check_other_admin_remains(db_session, user)
        user.role = body.role
        publish_event(db_session, tags=ACCESS_DEPENDENT_TAGS, user_ids=[user_id])
    if "active" in changes and body.active != user.active:
        await _set_user_active(db_session, admin, user, active=body.active, now=now)
    if body.transfer_to_id is not None:
        await transfer_open_work(
            db_session, admin, from_user_id=user_id, to_user_id=body.transfer_to_id, now=now
        )
    publish_staff_change(db_session, admin.company_id, [user_id])


async def revoke_invitation(
    db_session: AsyncSession,
    admin: Actor,
    user_id: UUID,
    transfer_to_id: UUID | None,
    now: datetime,
) -> None:
    """Release the invitee's address. The row stays, deactivated, so that history keeps the name."""
    await _lock_company_staff(db_session, admin)
    invitee = await lock_invitee(db_session, admin, user_id)
    if transfer_to_id is not None:
        await transfer_open_work(
            db_session, admin, from_user_id=user_id, to_user_id=transfer_to_id, now=now
        )
    elif (await get_open_work(db_session, admin, user_id)).total_count > 0:
        raise ConflictError(
            "transfer_required",
            f"user_id={user_id} has open work; pass transferToId",
            field="transferToId",
        )
    await _set_user_active(db_session, admin, invitee, active=False, now=now)
    invitee.invitation_revoked_at = now
    invitee.email = f"{user_id}@revoked.invalid"

    managed_project_ids = select(Project.id).where(Project.manager_id == user_id)
    await db_session.execute(
        delete(ProjectMember).where(
            ProjectMember.user_id == user_id, ProjectMember.project_id.not_in(managed_project_ids)
        )
    )
    await db_session.execute(delete(TemplateCcUser).where(TemplateCcUser.user_id == user_id))
    publish_staff_change(db_session, admin.company_id, [user_id])


async def _lock_company_staff(db_session: AsyncSession, admin: Actor) -> None:
    """Serialize a company's staff changes, so that two admins cannot remove each other."""
    await acquire_advisory_lock(db_session, admin.company_id)


async def _set_user_active(
    db_session: AsyncSession, admin: Actor, user: User, *, active: bool, now: datetime
) -> None:
    if active:
        add_inactive_period(db_session, user, timezone=admin.timezone, now=now)
    else:
        await _check_other_admin_remains(db_session, user)
    user.active = active
    user.deactivated_at = None if active else now
    publish_event(db_session, tags=ACCESS_DEPENDENT_TAGS, company_id=admin.company_id)


async def _check_other_admin_remains(db_session: AsyncSession, user: User) -> None:
    if user.role != Role.ADMIN:
        return
    other_admin_exists = exists().where(
        User.company_id == user.company_id,
        User.id != user.id,
        User.role == Role.ADMIN,
        User.active,
        User.first_signed_in_at.is_not(None),
    )
    if not await db_session.scalar(select(other_admin_exists)):
        raise ConflictError(
            "last_admin", f"user_id={user.id} is the only active admin who has signed in"
        )
