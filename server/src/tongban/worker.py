"""The production entry point of `celery --app tongban.worker worker` and `beat`."""

from tongban.celery_jobs import create_worker_app
from tongban.settings import ProductionSettings, load_settings

app = create_worker_app(load_settings(ProductionSettings))
