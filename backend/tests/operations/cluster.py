"""A PostgreSQL cluster of the test's own, which it can crash and destroy."""

import os
import shutil
import subprocess
from pathlib import Path
from tempfile import mkdtemp

from dev.processes import find_free_port
from tests.operations.programs import find_program


class TemporaryCluster:
    """Its database belongs to an ordinary role with CREATEROLE, as on a managed server."""

    def __init__(self):
        self.port = find_free_port()
        self.database_url = f"postgresql://anara@127.0.0.1:{self.port}/anara"
        # PostgreSQL refuses to run as root.
        self._user = "postgres" if os.geteuid() == 0 else None
        command = [find_program("pg_config"), "--bindir"]
        self._bin_directory = Path(subprocess.check_output(command, text=True).strip())

    def run_server_program(self, name, *arguments):
        command = [self._bin_directory / name, *arguments]
        options = {"user": self._user, "cwd": self.directory, "stdout": subprocess.DEVNULL}
        subprocess.run(command, check=True, **options)

    def run_client(self, name, *arguments):
        subprocess.run([self._bin_directory / name, *arguments], check=True)

    def create(self):
        self.directory = Path(mkdtemp())
        if self._user:
            shutil.chown(self.directory, self._user)
        self.run_server_program(
            "initdb", "data", "--username=postgres", "--auth=trust", "--no-sync", "--encoding=UTF8"
        )
        self.start()
        self.run_client(
            "psql",
            f"postgresql://postgres@127.0.0.1:{self.port}",
            "--command=CREATE ROLE anara LOGIN CREATEROLE",
            "--command=CREATE DATABASE anara OWNER anara",
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_server_program(
            "pg_ctl", "start", "--pgdata=data", "--log=log", "--options", options
        )

    def crash(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.run_server_program("pg_ctl", "stop", "--pgdata=data", "--mode=immediate")

    def destroy(self):
        self.crash()
        shutil.rmtree(self.directory)
