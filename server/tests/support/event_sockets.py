"""Reads the event socket of a server process."""

import json

import pytest
from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 15


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_changes(socket):
    """Return the next message's changes as (resource, id) pairs."""
    return [(change["resource"], change["id"]) for change in receive_message(socket)["changes"]]


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code
