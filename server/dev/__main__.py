"""Prepares the database, then serves the development API, on loopback by default."""

import argparse
import logging
import os
import signal
import sys
from contextlib import nullcontext

import uvicorn

from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.demo import add_demo_data


def serve_api() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a database that is dropped on exit"
    )
    is_temporary = parser.parse_args().temporary_database
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    # Uvicorn re-raises SIGTERM after shutdown; as SystemExit it lets the database be dropped.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    database = create_temporary_database() if is_temporary else nullcontext(get_database_url())
    with database as database_url:
        os.environ["DATABASE_URL"] = database_url
        prepare_database(database_url)
        add_demo_data(database_url)
        host = os.environ.get("API_HOST", "127.0.0.1")
        port = int(os.environ.get("API_PORT", "8000"))
        uvicorn.run("dev.app:create_dev_app", factory=True, host=host, port=port)


serve_api()
