from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from tongban.database import Base, CompanyId

RECORD_COLUMN_NAMES = ("task_id", "request_id", "attendance_record_id")


class Media(Base):
    """An uploaded file.

    A new upload has `expires_at` and no record; attaching it sets a record and clears
    `expires_at`. A row with neither was detached, or its record was deleted. The foreign keys use
    SET NULL instead of CASCADE, so that the row remains until the clean-up job deletes its files.
    """

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(task_id, request_id, attendance_record_id, expires_at) <= 1",
            name="one_record_or_expiry",
        ),
        *(
            Index(None, name, postgresql_where=text(f"{name} IS NOT NULL"))
            for name in RECORD_COLUMN_NAMES
        ),
        Index(
            "ix_media_unattached",
            "expires_at",
            postgresql_where=text(" AND ".join(f"{name} IS NULL" for name in RECORD_COLUMN_NAMES)),
        ),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    company_id: Mapped[CompanyId]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    size: Mapped[int]
    content_type: Mapped[str]
    # In pixels. Set only for a raster image that the server decoded.
    long_edge: Mapped[int | None]
    expires_at: Mapped[datetime | None]
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id", ondelete="SET NULL"))
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("approval_requests.id", ondelete="SET NULL")
    )
    attendance_record_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attendance_records.id", ondelete="SET NULL")
    )
    sort_index: Mapped[int] = mapped_column(default=0)

    @property
    def is_image(self) -> bool:
        return self.long_edge is not None


IS_UNATTACHED = and_(
    Media.task_id.is_(None), Media.request_id.is_(None), Media.attendance_record_id.is_(None)
)
