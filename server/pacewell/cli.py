"""The `pacewell` command. Settings come from the environment; see docs/operations.md."""

import argparse
import sys

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from pacewell.config import DatabaseSettings, ProductionSettings
from pacewell.migrate import is_schema_current, migrate_database
from pacewell.production import serve_api


def run_command() -> None:
    parser = argparse.ArgumentParser(prog="pacewell", description="The Pacewell API server.")
    commands = parser.add_subparsers(required=True)
    commands.add_parser("migrate", help="update the database schema").set_defaults(run=_run_migrate)
    commands.add_parser("serve", help="serve the API").set_defaults(run=_run_serve)
    try:
        parser.parse_args().run()
    except ValidationError as error:
        sys.exit(_describe_invalid_settings(error))
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.orig}")


def _run_migrate() -> None:
    migrate_database(DatabaseSettings().database_url)
    print("The database schema is up to date.")


def _run_serve() -> None:
    settings = ProductionSettings()
    if not is_schema_current(settings.database_url):
        sys.exit("The database schema does not match this version. Run `pacewell migrate`.")
    serve_api(settings)


def _describe_invalid_settings(error: ValidationError) -> str:
    lines = ["Invalid settings:"]
    for detail in error.errors():
        variable_prefix = f"{detail['loc'][0]}: ".upper() if detail["loc"] else ""
        lines.append(f"  {variable_prefix}{detail['msg'].removeprefix('Value error, ')}")
    return "\n".join(lines)
