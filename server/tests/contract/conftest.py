from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

from tests.contract.scenario import ROLES_BY_USER_NAME, Scenario


@pytest.fixture
async def scenario(
    create_user,
    create_client,
    create_department,
    create_invitee,
    other_company_admin,
    get_queued_emails,
):
    users = {
        name: await create_user(role=role, name=name, email=f"{name}@test.example")
        for name, role in ROLES_BY_USER_NAME.items()
    }
    users["other_company_admin"] = other_company_admin
    users["admin_without_company"] = await create_user(role="admin", company=None)
    records = users | {"invitee": await create_invitee(), "department": await create_department()}
    scenario = Scenario(
        clients={name: await create_client(user) for name, user in users.items()},
        ids={name: str(record.id) for name, record in records.items()},
    )
    await scenario.run_example("author", "POST /auth/code/request")
    [code_email] = await get_queued_emails()
    scenario.ids["sign_in_code"] = code_email.subject.split()[0]
    await scenario.seed_records()
    return scenario


@pytest.fixture
def roll_back_changes(engine, session_factory):
    """A context manager that undoes whatever a request of `http_method` commits inside it."""

    @asynccontextmanager
    async def roll_back_changes(http_method):
        # A report sets its isolation level, which is impossible inside an outer transaction.
        if http_method.upper() == "GET":
            yield
            return
        async with engine.connect() as connection:
            await connection.begin()
            session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
            try:
                yield
                await connection.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
            finally:
                session_factory.configure(bind=engine)

    return roll_back_changes
