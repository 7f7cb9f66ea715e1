"""Exits with one instruction if PostgreSQL is not usable at DATABASE_URL."""

import sys

import psycopg

from dev.databases import connect_to_server, get_database_url

try:
    connect_to_server(get_database_url()).close()
except psycopg.OperationalError as error:
    sys.exit(
        f"Cannot use PostgreSQL: {str(error).splitlines()[0]}\n"
        "Start PostgreSQL, and set DATABASE_URL (in the environment or .env) to an address whose "
        "role can create databases, such as postgresql://user:password@localhost/pacewell_dev."
    )
