import pytest

from dev.server.database_check import is_database_present
from tongban.provisioning import replace_database_name


async def test_unreachable_postgresql_exits_with_one_line_that_names_the_fix(closed_port):
    with pytest.raises(SystemExit) as exit_info:
        await is_database_present(f"postgresql://127.0.0.1:{closed_port}/tongban")

    [line] = str(exit_info.value).splitlines()
    assert "start it" in line


async def test_existing_database_is_present(migrated_database_url):
    assert await is_database_present(migrated_database_url) is True


async def test_missing_database_is_not_present(migrated_database_url):
    database_url = replace_database_name(migrated_database_url, "tongban_test_missing")

    assert await is_database_present(database_url) is False
