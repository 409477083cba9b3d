import re

from sqlalchemy import ColumnElement, SQLColumnExpression

LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")


def build_substring_pattern(search_text: str) -> str:
    """Return an ILIKE pattern that treats `%` and `_` in `search_text` as literals."""
    escaped_text = LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", search_text)
    return f"%{escaped_text}%"


def match_substring(column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    return column.ilike(build_substring_pattern(search_text))
