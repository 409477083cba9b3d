from io import StringIO

from alembic import command

from tongban.provisioning import build_alembic_config, create_temporary_database


def test_migrations_match_the_models_after_a_downgrade_and_upgrade(migrated_database_url):
    with create_temporary_database(migrated_database_url, name_prefix="tongban_test") as url:
        config = build_alembic_config(url)
        config.stdout = StringIO()

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)

    assert config.stdout.getvalue().strip() == "No new upgrade operations detected."
