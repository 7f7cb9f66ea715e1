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
def send_request(monkeypatch, app, workspace):
    """Return a function that sends a case and rolls it back, so that all share one workspace."""
    session_options = app.state.session_factory.kw
    with session_options["bind"].connect() as connection:
        monkeypatch.setitem(session_options, "bind", connection)
        monkeypatch.setitem(session_options, "join_transaction_mode", "create_savepoint")

        def send(case, actor, ids=workspace.ids):
            with connection.begin() as transaction:
                response = case.send(workspace.actors[actor], ids)
                transaction.rollback()
            return response

        yield send
