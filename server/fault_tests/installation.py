"""Every process of a production installation, started as docs/deployment.md describes."""

import asyncio
import os
import re
import secrets
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack, asynccontextmanager, contextmanager
from pathlib import Path

from fault_tests.backing_services import DATABASE_USER, SmtpServer, create_postgresql, create_redis
from fault_tests.processes import ServiceProcess

ADMIN_EMAIL = "admin@test.example"
API_WORKER_COUNT = 2
SCRIPT_DIRECTORY = Path(sys.executable).parent
WORKER_PID_PATTERN = re.compile(r"Started server process \[(\d+)\]")
# Below the ephemeral range, so that no outgoing connection takes the port of a stopped service.
PORT_RANGE = range(20_000, 30_000)
# Without this capability, file permissions apply to root too.
DROP_DAC_OVERRIDE_COMMAND = ["setpriv", "--bounding-set=-dac_override", "--inh-caps=-dac_override"]


def build_script_command(script_name, *arguments):
    # `poetry -C server install` writes shebangs that are relative to the server directory.
    return [sys.executable, SCRIPT_DIRECTORY / script_name, *arguments]


def find_free_ports(port_count):
    ports = []
    with ExitStack() as exit_stack:
        while len(ports) < port_count:
            port = secrets.choice(PORT_RANGE)
            try:
                exit_stack.enter_context(socket.create_server(("127.0.0.1", port)))
            except OSError:
                continue
            ports.append(port)
    return ports


class Installation:
    def __init__(self, directory, database_directory):
        api_port, database_port, redis_port, smtp_port = find_free_ports(4)
        self.directory = directory
        self.api_url = f"http://127.0.0.1:{api_port}"
        self.database_url = f"postgresql://{DATABASE_USER}@127.0.0.1:{database_port}/postgres"
        self.media_directory = directory / "media"
        self.media_directory.mkdir()
        self.environment = {
            "PATH": os.environ["PATH"],
            "PYTHONUTF8": "1",
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": self.api_url,
            "MEDIA_DIRECTORY": str(self.media_directory),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "tongban@test.example",
        }
        self.postgresql = create_postgresql(
            database_directory, database_port, directory / "postgresql.log"
        )
        self.redis = create_redis(redis_port, directory / "redis.log")
        self.smtp = SmtpServer(smtp_port)
        self.api = self._create_api_service("api", api_port)
        self.worker = self._create_service(
            "worker",
            "celery --app tongban.worker worker --concurrency 2 --loglevel INFO",
            ready_text=" ready.",
        )
        self.beat = self._create_service(
            "beat", "celery --app tongban.worker beat --loglevel INFO", ready_text="beat: Starting"
        )

    async def start_services(self):
        self.smtp.start_server()
        await self.postgresql.start_process()
        await self.redis.start_process()
        self._run_cli("migrate")
        await asyncio.gather(
            asyncio.to_thread(self._run_cli, "create-admin", ADMIN_EMAIL),
            *(service.start_process() for service in (self.api, self.worker, self.beat)),
        )
        await self.api.wait_until_ready(API_WORKER_COUNT)

    def stop_services(self):
        for service in (self.api, self.worker, self.beat, self.redis, self.postgresql):
            service.stop_process()
        self.smtp.stop_server()

    def read_application_logs(self):
        return "".join(service.read_log() for service in (self.api, self.worker, self.beat))

    def get_api_worker_pids(self):
        """Return the process id of every API worker started so far."""
        return [int(pid) for pid in WORKER_PID_PATTERN.findall(self.api.read_log())]

    async def kill_api_worker(self, pid):
        """Kill the worker `pid`, and wait until uvicorn has replaced it."""
        started_count = len(self.get_api_worker_pids())
        assert os.getpgid(pid) == self.api.process.pid, f"pid={pid} is not a running API worker"
        os.kill(pid, signal.SIGKILL)
        await self.api.wait_until_ready(started_count + 1)

    @asynccontextmanager
    async def run_second_api_host(self):
        """Yield the URL of another uvicorn instance with the same settings."""
        (port,) = find_free_ports(1)
        api = self._create_api_service("second_api", port)
        try:
            await api.start_process()
            yield f"http://127.0.0.1:{port}"
        finally:
            api.stop_process()

    @contextmanager
    def deny_media_writes(self):
        self._set_media_directory_mode(0o500)
        try:
            yield
        finally:
            self._set_media_directory_mode(0o700)

    def _set_media_directory_mode(self, mode):
        self.media_directory.chmod(mode)
        for subdirectory in self.media_directory.iterdir():
            subdirectory.chmod(mode)

    def _run_cli(self, *arguments):
        command = build_script_command("tongban", *arguments)
        subprocess.run(command, check=True, cwd=self.directory, env=self.environment)

    def _create_api_service(self, name, port):
        return self._create_service(
            name,
            f"uvicorn tongban.main:app --port {port} --workers {API_WORKER_COUNT} "
            "--timeout-worker-healthcheck 60 --ws-max-size 4096 --ws-per-message-deflate false",
            ready_text="Application startup complete",
        )

    def _create_service(self, name, command_line, *, ready_text):
        command_prefix = DROP_DAC_OVERRIDE_COMMAND if os.geteuid() == 0 else []
        return ServiceProcess(
            [*command_prefix, *build_script_command(*command_line.split())],
            log_path=self.directory / f"{name}.log",
            ready_text=ready_text,
            stop_signal=signal.SIGKILL,
            cwd=self.directory,
            env=self.environment,
        )
