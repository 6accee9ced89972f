"""Runs gunicorn on a free loopback port, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from spellcomb.config import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"


@dataclass(frozen=True)
class ServerProcess:
    pid: int
    port: int


@contextmanager
def run_server(
    environment: Mapping[str, str],
    *,
    wsgi_app: str = "wsgi:app",
    worker_count: int = 1,
    log_path: Path = Path(os.devnull),
) -> Iterator[ServerProcess]:
    """Serve `wsgi_app` with gunicorn.conf.py. Connections queue until a worker has started."""
    with socket.create_server((LOOPBACK_HOST, 0)) as listener, log_path.open("w") as log_file:
        port = listener.getsockname()[1]
        arguments = [f"--bind=fd://{listener.fileno()}", f"--workers={worker_count}", wsgi_app]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        yield ServerProcess(process.pid, port)
    finally:
        process.terminate()
        process.wait()
