from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tongban.database import Base


class OutgoingEmail(Base):
    """A rendered e-mail in the outbox. The row is deleted once it is sent or expired."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (Index(None, "expires_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # E-mail that expires, such as a sign-in code, is sent ahead of e-mail that does not.
    expires_at: Mapped[datetime | None]
    deferral_count: Mapped[int] = mapped_column(default=0)
    deferred_until: Mapped[datetime | None]
