from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from tongban.accounts.models import Role, User
from tongban.clock import get_local_date
from tongban.companies.models import Company
from tongban.locales import Locale


@dataclass(frozen=True, slots=True)
class Actor:
    """The user on whose behalf a service runs. Unlike a `User`, it always has a company."""

    id: UUID
    company_id: UUID
    name: str
    role: Role
    locale: Locale
    timezone: str

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    def get_today(self, now: datetime) -> date:
        """Return the date of `now` in the company's timezone."""
        return get_local_date(now, self.timezone)


def build_actor(user: User, company: Company) -> Actor:
    return Actor(user.id, company.id, user.name, user.role, user.locale, company.timezone)
