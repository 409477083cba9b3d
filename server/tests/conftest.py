import gc

pytest_plugins = [
    "tests.support.database_fixtures",
    "tests.support.app_fixtures",
    "tests.support.factory_fixtures",
    "tests.support.recorder_fixtures",
    "tests.support.smtp_fixtures",
    "tests.support.user_fixtures",
    "tests.approvals.fixtures",
    "tests.attendance.fixtures",
    "tests.comments.fixtures",
    "tests.media.fixtures",
    "tests.notifications.fixtures",
    "tests.projects.fixtures",
    "tests.tasks.fixtures",
]


def pytest_collection_finish():
    """Exclude imported modules and collected tests from garbage collection, as `main.py` does."""
    gc.freeze()
    gc.set_threshold(20_000)
