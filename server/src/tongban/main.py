"""The production entry point of `uvicorn tongban.main:app`."""

import gc

from tongban.accounts.codes import StoredCodeVerifier
from tongban.app import create_app
from tongban.app_context import Adapters
from tongban.celery_jobs import CeleryJobQueue
from tongban.clock import SystemClock
from tongban.media.storage import DiskMediaStorage
from tongban.request_logging import configure_logging
from tongban.settings import ProductionSettings, load_settings

configure_logging()
settings = load_settings(ProductionSettings)
app = create_app(
    settings,
    Adapters(
        job_queue=CeleryJobQueue(settings),
        code_verifier=StoredCodeVerifier(settings.secret_key),
        media_storage=DiskMediaStorage(settings.media_directory),
        clock=SystemClock(),
    ),
)

# Without this, each full collection scans every imported module, and the rows of a single list
# response start several collections.
gc.freeze()
gc.set_threshold(20_000)
