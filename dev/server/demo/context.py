from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from tongban.accounts.actor import Actor, build_actor
from tongban.accounts.models import User
from tongban.companies.models import Company
from tongban.media.storage import MediaStorage


@dataclass(frozen=True)
class DemoContext:
    """The state that the demo modules share. They run in one transaction and do not commit."""

    db_session: AsyncSession
    media_storage: MediaStorage
    company: Company
    # Keyed by the local part of the e-mail address, such as "lin.mei".
    users: dict[str, User]
    now: datetime
    today: date
    # Ids that a module records for the modules after it, such as "project:showroom".
    record_ids: dict[str, UUID] = field(default_factory=dict)

    def get_actor(self, user_key: str) -> Actor:
        return build_actor(self.users[user_key], self.company)
