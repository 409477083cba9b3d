"""Query parameters that several attendance routes share."""

from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from tongban.attendance.date_ranges import DateRange, get_month_range
from tongban.dependencies import CompanyUser, CurrentTime

MONTH_PATTERN = r"^(19|2[01])[0-9]{2}-(0[1-9]|1[0-2])$"


async def get_requested_month_range(
    user: CompanyUser,
    now: CurrentTime,
    month: Annotated[
        str | None, Query(pattern=MONTH_PATTERN, description="YYYY-MM; defaults to this month")
    ] = None,
) -> DateRange:
    day = user.get_today(now) if month is None else date.fromisoformat(f"{month}-01")
    return get_month_range(day)


MonthRange = Annotated[DateRange, Depends(get_requested_month_range)]
DepartmentFilter = Annotated[UUID | None, Query(alias="departmentId")]
