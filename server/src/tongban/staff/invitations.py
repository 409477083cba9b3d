import asyncio
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor
from tongban.accounts.models import User
from tongban.accounts.rate_limits import enforce_rate_limit
from tongban.accounts.service import get_default_name
from tongban.companies.models import Company
from tongban.errors import ConflictError, InvalidInputError
from tongban.mail.service import queue_email
from tongban.staff.address_list import parse_address_entry, parse_address_list
from tongban.staff.departments import check_department_reference
from tongban.staff.directory import get_staff_members, get_visible_user
from tongban.staff.events import publish_staff_change
from tongban.staff.schemas import (
    MAX_INVITATION_COUNT,
    AddressStatus,
    InvitationCreate,
    InvitationPreview,
    InvitationPreviewEntry,
    InvitationResult,
)

HOURLY_RESEND_LIMIT = 3


async def preview_invitations(
    db_session: AsyncSession, admin: Actor, text: str
) -> InvitationPreview:
    entries = await asyncio.to_thread(parse_address_list, text)
    emails = {entry.email for entry in entries if entry.email}
    if len(emails) > MAX_INVITATION_COUNT:
        raise InvalidInputError(
            "too_many_invitations",
            f"text has {len(emails)} addresses, expected at most {MAX_INVITATION_COUNT}",
            field="text",
        )
    statuses = await _get_address_statuses(db_session, admin, emails)
    preview_entries = []
    for entry in entries:
        if entry.email is None:
            status = AddressStatus.INVALID
        else:
            status = statuses.pop(entry.email, AddressStatus.DUPLICATE)
        preview_entries.append(
            InvitationPreviewEntry(
                text=entry.text, email=entry.email, name=entry.name, status=status
            )
        )
    return InvitationPreview(entries=preview_entries)


async def invite_users(
    db_session: AsyncSession,
    admin: Actor,
    body: InvitationCreate,
    *,
    server_address: str,
    now: datetime,
) -> InvitationResult:
    await check_department_reference(db_session, admin, body.department_id)
    entries = [parse_address_entry(text) for text in body.emails]
    names_by_email: dict[str, str] = {}
    for entry in entries:
        if entry.email:
            names_by_email.setdefault(entry.email, entry.name or get_default_name(entry.email))

    invitees = await _upsert_invitees(db_session, admin, body, names_by_email, now)
    ids_by_email = {invitee.email: invitee.id for invitee in invitees}
    user_ids = [ids_by_email[email] for email in names_by_email if email in ids_by_email]
    await _queue_invitation_emails(db_session, admin, invitees, server_address)
    publish_staff_change(db_session, admin.company_id, user_ids)
    return InvitationResult(
        users=await get_staff_members(db_session, admin, user_ids),
        rejected_emails=[entry.text for entry in entries if entry.email not in ids_by_email],
    )


async def resend_invitation(
    db_session: AsyncSession, admin: Actor, user_id: UUID, *, server_address: str, now: datetime
) -> None:
    invitee = await lock_invitee(db_session, admin, user_id)
    if not invitee.active:
        raise ConflictError("invitee_deactivated", f"user_id={user_id} is deactivated")
    await enforce_rate_limit(
        db_session, f"invitation_resend:user:{user_id}", HOURLY_RESEND_LIMIT, now
    )
    await _queue_invitation_emails(db_session, admin, [invitee], server_address)


async def lock_invitee(db_session: AsyncSession, admin: Actor, user_id: UUID) -> User:
    invitee = await get_visible_user(db_session, admin, user_id, for_update=True)
    if invitee.first_signed_in_at is not None:
        raise ConflictError("invitation_accepted", f"user_id={user_id} has already signed in")
    return invitee


async def _get_address_statuses(
    db_session: AsyncSession, admin: Actor, emails: set[str]
) -> dict[str, AddressStatus]:
    statuses = dict.fromkeys(emails, AddressStatus.VALID)
    rows = await db_session.execute(
        select(User.email, User.company_id, User.active).where(
            User.email.in_(emails), User.company_id.is_not(None)
        )
    )
    for email, company_id, active in rows:
        if company_id != admin.company_id:
            statuses[email] = AddressStatus.UNAVAILABLE
        else:
            statuses[email] = AddressStatus.ALREADY_MEMBER if active else AddressStatus.DEACTIVATED
    return statuses


async def _upsert_invitees(
    db_session: AsyncSession,
    admin: Actor,
    body: InvitationCreate,
    names_by_email: dict[str, str],
    now: datetime,
) -> Sequence[User]:
    """Create the unknown addresses and add those without a company. Others are left unchanged."""
    if not names_by_email:
        return []
    membership = {
        "company_id": admin.company_id,
        "department_id": body.department_id,
        "role": body.role,
        "joined_at": now,
    }
    # Sorted, so that concurrent calls lock the same rows in the same order.
    statement = insert(User).values(
        [
            {"email": email, "name": name, "locale": body.locale or admin.locale, **membership}
            for email, name in sorted(names_by_email.items())
        ]
    )
    name = case((User.needs_profile, statement.excluded.name), else_=User.name)
    upsert = statement.on_conflict_do_update(
        index_elements=[User.email],
        set_={"name": name, **membership},
        where=User.company_id.is_(None),
    )
    return (await db_session.scalars(upsert.returning(User))).all()


async def _queue_invitation_emails(
    db_session: AsyncSession, admin: Actor, invitees: Sequence[User], server_address: str
) -> None:
    company = await db_session.get_one(Company, admin.company_id)
    for invitee in invitees:
        queue_email(
            db_session,
            recipient=invitee.email,
            locale=invitee.locale,
            template="staff/emails/invitation",
            context={
                "inviter_name": admin.name,
                "company_name": company.name,
                "email": invitee.email,
                "server_address": server_address,
            },
        )
