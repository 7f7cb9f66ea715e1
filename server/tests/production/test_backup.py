"""The backup and restore commands of docs/operations.md."""

import subprocess

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_empty_database
from dev.examples.workspace import Workspace
from dev.postgres_cluster import find_postgres_program
from pacewell.app import create_app
from pacewell.auth.code_store import PostgresCodeStore
from pacewell.migrate import is_schema_current

READ_OPERATIONS = ["getPlan", "listDailyTotals", "listStoreTotals", "listPlanEntries", "listTasks"]


@pytest.fixture
def workspace(client, mailer):
    workspace = Workspace(client, mailer.find_latest_code).create_organisation()
    for operation_id in ("addEntry", "correctEntry", "voidEntry", "createTasks"):
        workspace.perform_operation(operation_id)
    return workspace


@pytest.fixture
def restored_url(workspace, database_url, tmp_path):
    dump_file = tmp_path / "pacewell.dump"
    dump_options = ["--format=custom", f"--file={dump_file}", database_url]
    subprocess.run([find_postgres_program("pg_dump"), *dump_options], check=True)
    with create_empty_database() as url:
        restore_options = ["--no-owner", "--single-transaction", f"--dbname={url}", dump_file]
        subprocess.run([find_postgres_program("pg_restore"), *restore_options], check=True)
        yield url


def test_restored_database_gives_the_same_figures(workspace, restored_url, settings, mailer):
    expected_bodies = [workspace.perform_operation(name) for name in READ_OPERATIONS]
    restored_settings = settings.model_copy(update={"database_url": restored_url})

    app = create_app(restored_settings, mailer, PostgresCodeStore(), runs_jobs=False)
    with TestClient(app) as workspace.client:
        restored_bodies = [workspace.perform_operation(name) for name in READ_OPERATIONS]

    assert is_schema_current(restored_url)
    assert restored_bodies == expected_bodies
