from dataclasses import dataclass
from datetime import date, datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BindParameter, Uuid, bindparam

from tongban.accounts.models import Role, User
from tongban.clock import get_local_date
from tongban.companies.models import Company
from tongban.locales import Locale


@dataclass(frozen=True, slots=True)
class ActorPlaceholder:
    """Represents any actor with the same `is_admin`, in a statement that is built once.

    Building a statement costs more than executing it. `Actor.build_parameters` supplies the ids.
    """

    id: ClassVar[BindParameter[UUID]] = bindparam("actor_user_id", type_=Uuid)
    company_id: ClassVar[BindParameter[UUID]] = bindparam("actor_company_id", type_=Uuid)
    is_admin: bool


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

    @property
    def placeholder(self) -> ActorPlaceholder:
        return ActorPlaceholder(self.is_admin)

    def build_parameters(self, **other_parameters: object) -> dict[str, object]:
        """Return the parameters of a statement that was built for `placeholder`."""
        return {"actor_user_id": self.id, "actor_company_id": self.company_id, **other_parameters}

    def get_today(self, now: datetime) -> date:
        """Return the date of `now` in the company's timezone."""
        return get_local_date(now, self.timezone)


AnyActor = Actor | ActorPlaceholder


def build_actor(user: User, company: Company) -> Actor:
    return Actor(user.id, company.id, user.name, user.role, user.locale, company.timezone)
