import pytest

from tests.authorisation.workspace import create_workspace
from tests.support.api_client import ApiClient


@pytest.fixture(scope="session")
def workspace(app, client, settings):
    with app.state.session_factory() as session:
        return create_workspace(
            client, session, lambda member: ApiClient(client, session, settings, member)
        )


@pytest.fixture
def connection(monkeypatch, app, workspace):
    """The connection of every request. Nothing is committed, so all tests share `workspace`."""
    session_options = app.state.session_factory.kw
    with session_options["bind"].connect() as connection:
        monkeypatch.setitem(session_options, "bind", connection)
        monkeypatch.setitem(session_options, "join_transaction_mode", "create_savepoint")
        connection.begin()
        yield connection


@pytest.fixture
def send_request(connection, workspace):
    """Return a function that sends a case and rolls it back."""

    def send_and_roll_back(case, actor, ids=workspace.ids):
        with connection.begin_nested() as savepoint:
            response = case.send(workspace.actors[actor], ids)
            savepoint.rollback()
        return response

    return send_and_roll_back
