from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Integer, Select, SQLColumnExpression, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.schemas import ResponseModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_OFFSET = 1_000_000_000

ItemT = TypeVar("ItemT")
RowValues = dict[str, Any]
Parameters = Mapping[str, object]
AnySelect = Select[*tuple[Any, ...]]


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_offset: int | None


@dataclass(frozen=True)
class PageRequest:
    offset: int = 0
    limit: int = DEFAULT_PAGE_SIZE

    def build_parameters(self) -> dict[str, object]:
        """Return the parameters of `paginate_statement`. An extra row reveals a next page."""
        return {"page_offset": self.offset, "page_limit": self.limit + 1}

    def split_rows(self, rows: list[ItemT]) -> tuple[list[ItemT], int | None]:
        """Return the rows of this page and the next offset."""
        return rows[: self.limit], self.offset + self.limit if len(rows) > self.limit else None


async def get_page_request(
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(offset, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


async def fetch_rows(
    db_session: AsyncSession, statement: AnySelect, parameters: Parameters | None = None
) -> list[RowValues]:
    """Return the rows of `statement` as dicts, which Pydantic validates faster than `Row`s."""
    result = await db_session.execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


@lru_cache(maxsize=256)
def paginate_statement(statement: AnySelect, id_column: SQLColumnExpression[Any]) -> AnySelect:
    """Add `id_column` as the last sort key, and the parameters of a `PageRequest`."""
    offset, limit = bindparam("page_offset", type_=Integer), bindparam("page_limit", type_=Integer)
    return statement.order_by(id_column).offset(offset).limit(limit)


async def execute_paginated_statement(
    db_session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    parameters: Parameters | None = None,
) -> tuple[list[RowValues], int | None]:
    """Return the rows and the next offset of a `statement` that contains `paginate_statement`."""
    page_parameters = {**(parameters or {}), **page_request.build_parameters()}
    return page_request.split_rows(await fetch_rows(db_session, statement, page_parameters))


async def fetch_page_rows(
    db_session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    id_column: SQLColumnExpression[Any],
    parameters: Parameters | None = None,
) -> tuple[list[RowValues], int | None]:
    """Return one page of `statement` and the next offset. `id_column` is the last sort key."""
    return await execute_paginated_statement(
        db_session, paginate_statement(statement, id_column), page_request, parameters
    )


async def fetch_page(
    db_session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    id_column: SQLColumnExpression[Any],
    build_item: Callable[[RowValues], ItemT],
    parameters: Parameters | None = None,
) -> Page[ItemT]:
    """Return `fetch_page_rows` as a response, with `build_item` applied to each row."""
    rows, next_offset = await fetch_page_rows(
        db_session, statement, page_request, id_column=id_column, parameters=parameters
    )
    return Page(items=[build_item(row) for row in rows], next_offset=next_offset)
