from pathlib import Path

from tongban.settings import DatabaseSettings, Settings

DATA_DIRECTORY = Path(__file__).parents[1] / "data"
DEVELOPMENT_SECRET_KEY = "development-only-secret-key-0123456789"
HIGH_RATE_LIMIT = 1_000_000


class DevelopmentSettings(DatabaseSettings):
    database_url: str = "postgresql:///tongban_dev"
    # Loopback, because this server accepts the fixed code for every address.
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    media_directory: Path = DATA_DIRECTORY / "media"

    @property
    def api_url(self) -> str:
        host = f"[{self.api_host}]" if ":" in self.api_host else self.api_host
        return f"http://{host}:{self.api_port}"

    def build_app_settings(self) -> Settings:
        return Settings(
            database_url=self.database_url,
            database_pool_size=5,
            secret_key=DEVELOPMENT_SECRET_KEY,
            public_url=self.api_url,
            hourly_code_requests_per_email=HIGH_RATE_LIMIT,
            hourly_code_requests_per_client=HIGH_RATE_LIMIT,
            hourly_failed_sign_ins_per_email=HIGH_RATE_LIMIT,
            hourly_failed_sign_ins_per_client=HIGH_RATE_LIMIT,
        )
