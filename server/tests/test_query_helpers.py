import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.dates import DISTANT_FUTURE
from tongban.accounts.models import User, UserSession
from tongban.errors import ConflictError
from tongban.idempotency import is_repeated_create
from tongban.pagination import PageRequest, fetch_page_rows
from tongban.schemas import OMITTED, RequestModel
from tongban.stale_edits import check_expected_values
from tongban.text_search import match_substring


class ExpectedValues(RequestModel):
    display_name: str = OMITTED


async def test_pages_with_equal_sort_keys_cover_each_row_once(create_user, db_session):
    users = [await create_user(name="Li Na") for _ in range(4)]
    statement = select(User.id).order_by(User.name)

    pages = [
        await fetch_page_rows(db_session, statement, PageRequest(offset, 2), id_column=User.id)
        for offset in (0, 2)
    ]

    assert [row["id"] for rows, _ in pages for row in rows] == sorted(user.id for user in users)
    assert [next_offset for _, next_offset in pages] == [2, None]


@pytest.mark.parametrize(
    ("search_text", "expected_name"),
    [("预算", "提交年度预算报告"), ("MEI", "Lin Mei"), ("%", "100%"), ("_", "a_b"), ("\\", "a\\b")],
)
async def test_search_matches_literal_substrings_without_case(
    create_user, db_session, search_text, expected_name
):
    await create_user(name=expected_name)
    await create_user(name="Other")

    names = await db_session.scalars(
        select(User.name).where(match_substring(User.name, search_text))
    )

    assert names.all() == [expected_name]


async def test_concurrent_creates_with_one_id_insert_one_record(create_user, session_factory):
    user, record_id = await create_user(), uuid4()

    async def create_record():
        async with session_factory.begin() as db_session:
            is_repeated = await is_repeated_create(
                db_session, record_id, UserSession.user_id, user.id
            )
            if not is_repeated:
                db_session.add(
                    UserSession(id=record_id, user_id=user.id, expires_at=DISTANT_FUTURE)
                )
            return is_repeated

    assert sorted(await asyncio.gather(create_record(), create_record())) == [False, True]


def test_stale_edit_names_the_field_in_camel_case():
    record = SimpleNamespace(display_name="stored")

    with pytest.raises(ConflictError) as error_info:
        check_expected_values(record, {"display_name": "new"}, ExpectedValues(display_name="old"))

    assert [error.field for error in error_info.value.field_errors] == ["displayName"]
