from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.events import publish_account_change
from tongban.accounts.models import User, UserSession
from tongban.accounts.passwords import hash_password, verify_password
from tongban.accounts.rate_limits import AttemptKind, RateLimiter
from tongban.accounts.schemas import ProfileResponse, ProfileUpdate
from tongban.accounts.sessions import SessionUser
from tongban.companies.models import Company, Department
from tongban.errors import InvalidInputError
from tongban.live_events import publish_event
from tongban.schemas import MAX_NAME_LENGTH

PROFILE_STATEMENT = (
    select(User, Company, Department.name)
    .outerjoin(Company, Company.id == User.company_id)
    .outerjoin(Department, Department.id == User.department_id)
    .where(User.id == bindparam("user_id"))
)
USER_LOCK_STATEMENT = (
    select(User).where(User.email == bindparam("email")).with_for_update(key_share=True)
)


def get_default_name(email: str) -> str:
    """Return the name of a user who has not entered one: the local part of `email`."""
    return email.partition("@")[0][:MAX_NAME_LENGTH]


async def get_or_create_user(db_session: AsyncSession, email: str) -> User:
    """Return the locked user of `email`. A new user has no company."""
    user = await db_session.scalar(USER_LOCK_STATEMENT, {"email": email})
    if user is not None:
        return user
    await db_session.execute(
        insert(User)
        .values(email=email, name=get_default_name(email))
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return (await db_session.scalars(USER_LOCK_STATEMENT, {"email": email})).one()


async def get_profile(db_session: AsyncSession, user_id: UUID) -> ProfileResponse:
    rows = await db_session.execute(PROFILE_STATEMENT, {"user_id": user_id})
    user, company, department_name = rows.one()
    return ProfileResponse(
        id=user.id,
        email=user.email,
        name=user.name,
        role=user.role,
        locale=user.locale,
        active=user.active,
        department_id=user.department_id,
        department_name=department_name,
        has_password=user.password_hash is not None,
        needs_profile=user.needs_profile,
        company_id=user.company_id,
        company=company,
    )


async def update_profile(
    db_session: AsyncSession,
    session_user: SessionUser,
    profile_update: ProfileUpdate,
    *,
    rate_limiter: RateLimiter,
    now: datetime,
) -> None:
    user = await db_session.get_one(User, session_user.id)
    changes = profile_update.get_changes()
    # The password comes first, because `rate_limiter` commits and no change may precede that.
    if "password" in changes:
        user_session = await db_session.get_one(UserSession, session_user.session_id)
        if _is_current_password_required(user, user_session, now):
            await _check_current_password(user, profile_update.current_password, rate_limiter)
        await _replace_password(db_session, user, user_session, profile_update.password)
    if "locale" in changes:
        user.locale = profile_update.locale
    if "name" in changes:
        user.set_name(profile_update.name)
        publish_event(db_session, tags=["User"], company_id=user.company_id)
    publish_account_change(db_session, [user.id])


async def revoke_session(db_session: AsyncSession, session_user: SessionUser) -> None:
    await db_session.execute(delete(UserSession).where(UserSession.id == session_user.session_id))
    publish_account_change(db_session, [session_user.id])


def _is_current_password_required(user: User, user_session: UserSession, now: datetime) -> bool:
    reset_expires_at = user_session.password_reset_expires_at
    is_reset_allowed = reset_expires_at is not None and now < reset_expires_at
    return user.password_hash is not None and not is_reset_allowed


async def _check_current_password(
    user: User, current_password: SecretStr | None, rate_limiter: RateLimiter
) -> None:
    if current_password is None:
        raise InvalidInputError(
            "current_password_required",
            "currentPassword is required to replace a password",
            field="currentPassword",
        )
    await rate_limiter.consume_attempt(AttemptKind.PASSWORD_CHECK, user.email)
    if not await verify_password(current_password, user.password_hash):
        raise InvalidInputError(
            "incorrect_password", "currentPassword is wrong", field="currentPassword"
        )
    await rate_limiter.refund_attempt(AttemptKind.PASSWORD_CHECK, user.email)


async def _replace_password(
    db_session: AsyncSession, user: User, user_session: UserSession, password: SecretStr
) -> None:
    """Set `password` and revoke every session of `user` except `user_session`."""
    user.password_hash = await hash_password(password)
    user_session.password_reset_expires_at = None
    await db_session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != user_session.id)
    )
