from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tongban.conditions import build_literal
from tongban.database import Base, PrimaryKey, SortableName, build_enum_type
from tongban.locales import DEFAULT_LOCALE, Locale
from tongban.text_search import build_ngram_index


class Role(StrEnum):
    EMPLOYEE = "employee"
    MANAGER = "manager"
    ADMIN = "admin"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("email = lower(email)", name="email_is_lower_case"),
        CheckConstraint("active = (deactivated_at IS NULL)", name="active_matches_deactivated_at"),
        Index(None, "company_id", "name", "id"),
        Index(None, "company_id", "role"),
        Index("ix_users_deactivated", "company_id", postgresql_where=text("NOT active")),
        build_ngram_index("users", "name"),
        build_ngram_index("users", "email"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    department_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("departments.id", ondelete="SET NULL"), index=True
    )
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[SortableName]
    # True until the user has entered a name; `name` is then the local part of `email`.
    needs_profile: Mapped[bool] = mapped_column(default=True)
    role: Mapped[Role] = mapped_column(build_enum_type(Role), default=Role.EMPLOYEE)
    locale: Mapped[Locale] = mapped_column(build_enum_type(Locale), default=DEFAULT_LOCALE)
    password_hash: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # When `company_id` was set, which can be later than `first_signed_in_at`.
    joined_at: Mapped[datetime | None]
    first_signed_in_at: Mapped[datetime | None]
    deactivated_at: Mapped[datetime | None]
    invitation_revoked_at: Mapped[datetime | None]

    def set_name(self, name: str) -> None:
        self.name = name
        self.needs_profile = False


IS_ADMIN = User.role == build_literal(Role.ADMIN)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    # Set by a code sign-in: until then, a new password does not require the current one.
    password_reset_expires_at: Mapped[datetime | None]


class SignInCode(Base):
    """The latest one-time code of an address, which need not have an account."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]


class RateLimitCounter(Base):
    """The attempts of one key in a fixed window that ends at `expires_at`."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
