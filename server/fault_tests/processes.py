"""Child processes that a test can stop and start again."""

import os
import subprocess
from contextlib import asynccontextmanager, suppress

from tests.support.polling import wait_until

TIMEOUT_SECONDS = 120


class ServiceProcess:
    """Runs `command` in a process group of its own, and appends its output to `log_path`."""

    def __init__(self, command, *, log_path, ready_text, stop_signal, **popen_options):
        self.command = command
        self.log_path = log_path
        self.ready_text = ready_text
        self.stop_signal = stop_signal
        self.popen_options = popen_options
        self.process = None
        self.log_offset = 0
        log_path.touch()

    def read_log(self):
        return self.log_path.read_text(encoding="utf-8", errors="replace")

    async def start_process(self):
        self.log_offset = len(self.read_log())
        self._spawn_process()
        await self.wait_until_ready()

    async def wait_until_ready(self, ready_count=1):
        """Wait until the current process has logged `ready_text` `ready_count` times."""

        def is_ready():
            log = self.read_log()[self.log_offset :]
            assert self.process.poll() is None, f"command={self.command} has exited:\n{log}"
            return log.count(self.ready_text) >= ready_count

        await wait_until(is_ready, TIMEOUT_SECONDS)

    def stop_process(self):
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, self.stop_signal)
        self.process.wait(TIMEOUT_SECONDS)
        self.process = None

    @asynccontextmanager
    async def simulate_outage(self):
        self.stop_process()
        try:
            yield
        finally:
            await self.start_process()

    def _spawn_process(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )
