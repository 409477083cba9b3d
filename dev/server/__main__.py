"""The development server: `python -m dev.server`."""

import asyncio
import os
import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.server.database_check import check_role_can_create_databases, is_database_present
from dev.server.demo.accounts import DEMO_LOGINS, DEMO_PASSWORD
from dev.server.demo.seed import seed_empty_database
from dev.server.fake_code_verifier import FIXED_CODE
from dev.server.settings import DevelopmentSettings
from tongban.provisioning import create_database, create_temporary_database, migrate_database
from tongban.settings import load_settings

EXIT_SIGNALS = (signal.SIGINT, signal.SIGTERM)
SHUTDOWN_TIMEOUT_SECONDS = 2

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def run_development_server(
    check_only: Annotated[bool, typer.Option("--check", help="Only check PostgreSQL.")] = False,
    use_temporary_database: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database and drop it at exit.")
    ] = False,
    worker_count: Annotated[int, typer.Option("--workers", min=1, help="API processes.")] = 1,
    reload: Annotated[bool, typer.Option("--reload", help="Restart on source changes.")] = False,
) -> None:
    """Run the API with stand-ins and demo data. Reads DATABASE_URL, API_HOST and API_PORT."""
    settings = load_settings(DevelopmentSettings)
    needs_new_database = use_temporary_database or not asyncio.run(
        is_database_present(settings.database_url)
    )
    if needs_new_database:
        asyncio.run(check_role_can_create_databases(settings.database_url))
    if check_only:
        return

    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, exit_with_cleanup)
    with ExitStack() as exit_stack:
        if use_temporary_database:
            settings.media_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
            settings.database_url = exit_stack.enter_context(
                create_temporary_database(settings.database_url, name_prefix="tongban_e2e")
            )
        else:
            if needs_new_database:
                create_database(settings.database_url)
            migrate_database(settings.database_url)
        asyncio.run(seed_empty_database(settings))
        print_logins(settings)
        serve_api(settings, worker_count, reload=reload)


def exit_with_cleanup(*_signal_arguments: object) -> None:
    """Unwind the stack, and ignore a repeated signal that would interrupt the cleanup."""
    for exit_signal in EXIT_SIGNALS:
        signal.signal(exit_signal, signal.SIG_IGN)
    raise SystemExit


def print_logins(settings: DevelopmentSettings) -> None:
    typer.echo(f"API: {settings.api_url}")
    typer.echo(f"Demo logins (password {DEMO_PASSWORD}, or e-mail code {FIXED_CODE}):")
    for email, description in DEMO_LOGINS.items():
        typer.echo(f"  {email:<28}{description}")


def serve_api(settings: DevelopmentSettings, worker_count: int, *, reload: bool) -> None:
    # Worker processes read their settings from the environment.
    os.environ["DATABASE_URL"] = settings.database_url
    os.environ["MEDIA_DIRECTORY"] = str(settings.media_directory)
    uvicorn.run(
        "dev.server.app:create_development_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=worker_count,
        reload=reload,
        reload_dirs=["server/src", "dev/server"] if reload else None,
        ws="websockets-sansio",
        log_level="warning",
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    cli()
