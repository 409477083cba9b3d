from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from sqlalchemy import Select, SQLColumnExpression
from sqlalchemy.ext.asyncio import AsyncSession

from tongban.schemas import ResponseModel

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_OFFSET = 1_000_000_000

ItemT = TypeVar("ItemT")
RowValues = dict[str, Any]
AnySelect = Select[*tuple[Any, ...]]


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_offset: int | None


@dataclass(frozen=True)
class PageRequest:
    offset: int = 0
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(offset, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


async def fetch_rows(db_session: AsyncSession, statement: AnySelect) -> list[RowValues]:
    """Return the rows of `statement` as dicts, which Pydantic validates faster than `Row`s."""
    result = await db_session.execute(statement)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_page_rows(
    db_session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    id_column: SQLColumnExpression[Any],
) -> tuple[list[RowValues], int | None]:
    """Return one page of `statement` and the next offset. `id_column` is the last sort key."""
    offset, limit = page_request.offset, page_request.limit
    page_statement = statement.order_by(id_column).offset(offset).limit(limit + 1)
    rows = await fetch_rows(db_session, page_statement)
    next_offset = offset + limit if len(rows) > limit else None
    return rows[:limit], next_offset


async def fetch_page(
    db_session: AsyncSession,
    statement: AnySelect,
    page_request: PageRequest,
    *,
    id_column: SQLColumnExpression[Any],
    build_item: Callable[[RowValues], ItemT],
) -> Page[ItemT]:
    """Return `fetch_page_rows` as a response, with `build_item` applied to each row."""
    rows, next_offset = await fetch_page_rows(
        db_session, statement, page_request, id_column=id_column
    )
    return Page(items=[build_item(row) for row in rows], next_offset=next_offset)
