import asyncio
import json
from datetime import UTC, date, datetime

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tongban.accounts.models import User
from tongban.attendance.models import InactivePeriod
from tongban.cli import cli


@pytest.fixture
def run_cli(database_url, monkeypatch, tmp_path):
    """Run a command with DATABASE_URL set, in a thread because it starts its own event loop."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.chdir(tmp_path)

    async def run_cli(*arguments):
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments)

    return run_cli


async def test_create_admin_creates_an_admin_with_no_company(run_cli, db_session):
    await run_cli("create-admin", " Founder@Test.Example")

    user = (await db_session.scalars(select(User))).one()
    assert (user.email, user.role, user.company_id) == ("founder@test.example", "admin", None)


async def test_create_admin_promotes_and_reactivates_an_existing_user(
    run_cli, create_user, db_session
):
    employee = await create_user(role="employee", active=False)

    await run_cli("create-admin", employee.email)

    user = await db_session.get_one(User, employee.id)
    assert (user.role, user.active, user.company_id) == ("admin", True, employee.company_id)


async def test_create_admin_exempts_the_deactivated_days_from_absence(
    run_cli, create_user, db_session
):
    user = await create_user(active=False, deactivated_at=datetime(2020, 6, 1, tzinfo=UTC))

    await run_cli("create-admin", user.email)

    period = (await db_session.scalars(select(InactivePeriod))).one()
    assert (period.user_id, period.start_date) == (user.id, date(2020, 6, 2))


async def test_create_admin_explains_an_invalid_address(run_cli):
    result = await run_cli("create-admin", "founder")

    assert result.exit_code == 2
    assert "@-sign" in result.output


async def test_missing_setting_is_named(run_cli, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    result = await run_cli("migrate")

    assert result.exit_code == 1
    assert "DATABASE_URL: Field required" in result.output


async def test_unreachable_database_is_reported_without_a_traceback(
    run_cli, monkeypatch, closed_port
):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{closed_port}/tongban")

    result = await run_cli("migrate")

    assert result.exit_code == 1
    assert result.output.startswith("Cannot connect to the database of DATABASE_URL")


async def test_migrate_succeeds_on_an_up_to_date_database(run_cli):
    assert (await run_cli("migrate")).exit_code == 0


async def test_export_openapi_needs_no_settings(run_cli, monkeypatch, tmp_path):
    monkeypatch.delenv("DATABASE_URL")

    await run_cli("export-openapi", "openapi.json")

    document = json.loads((tmp_path / "openapi.json").read_text(encoding="utf-8"))
    assert document["paths"]["/me"]["get"]["operationId"] == "get_profile"


@pytest.mark.usefixtures("production_settings")
async def test_send_test_email_reaches_the_smtp_server(run_cli, smtp_server):
    await run_cli("send-test-email", "li@test.example")

    [message] = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == ("li@test.example", "Tongban test e-mail")


@pytest.mark.usefixtures("production_settings")
async def test_send_test_email_reports_the_smtp_reply(run_cli, smtp_server):
    smtp_server.handler.rejections["MAIL"] = ["530 Authentication required"]

    result = await run_cli("send-test-email", "li@test.example")

    assert result.exit_code == 1
    assert "Authentication required" in result.output
