from datetime import datetime

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tongban.database import Base, CompanyId, PrimaryKey, SortableName


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    timezone: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Department(Base):
    __tablename__ = "departments"
    __table_args__ = (
        Index("uq_departments_company_id_name", "company_id", text("lower(name)"), unique=True),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    name: Mapped[SortableName]
