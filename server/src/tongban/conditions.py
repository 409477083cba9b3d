"""SQL conditions that several features use."""

from enum import StrEnum
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SelectBase,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    func,
    literal_column,
    select,
)


def build_literal(member: StrEnum) -> ColumnElement[str]:
    """Return `member` as SQL text. Unlike a parameter, its frequency is known to a cached plan."""
    return literal_column(f"'{member}'")


def match_any_row(column: SQLColumnExpression[Any], subquery: SelectBase) -> ColumnElement[bool]:
    """Return `column = ANY(ARRAY(subquery))`, for a `subquery` with few rows.

    PostgreSQL then runs `subquery` first and looks its values up in an index of `column`, whereas
    `IN (subquery)` can scan the whole table, and always does inside an OR.
    """
    return column == any_(func.array(subquery.scalar_subquery()))


def match_any_id(column: SQLColumnExpression[Any], parameter_name: str) -> ColumnElement[bool]:
    """Match the list of ids in `parameter_name`, with one SQL text and one plan for any length.

    SQLAlchemy renders an `IN` list again at each execution, and PostgreSQL plans `= ANY(parameter)`
    again whenever the lists are short.
    """
    return match_any_row(column, select(func.unnest(bindparam(parameter_name, type_=ARRAY(Uuid)))))
