import pytest
from fastapi.testclient import TestClient

from dev.examples.workspace import Workspace
from pacewell.app import create_app
from pacewell.auth.code_store import PostgresCodeStore


@pytest.fixture(scope="package")
def workspace(settings, mailer):
    unlimited_settings = settings.model_copy(update={"invite_hourly_limit_per_member": 100_000})
    app = create_app(unlimited_settings, mailer, PostgresCodeStore(), runs_jobs=False)
    with TestClient(app) as client:
        yield Workspace(client, mailer.find_latest_code).create_organisation()
