import re

from sqlalchemy import ColumnElement, SQLColumnExpression

LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")


def match_substring(column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Return a case-insensitive substring condition that treats `%` and `_` as literals."""
    escaped_text = LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", search_text)
    return column.ilike(f"%{escaped_text}%")
