"""The event socket. docs/api.md describes its protocol."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from enum import IntEnum
from functools import partial

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.exc import OperationalError
from starlette.datastructures import State

from pacewell.auth.caller import Caller, build_caller
from pacewell.auth.sessions import authenticate_token, decode_session_id
from pacewell.errors import ForbiddenError, UnauthorizedError
from pacewell.events.hub import Subscription
from pacewell.events.stream import generate_messages

TOKEN_TIMEOUT_SECONDS = 5

router = APIRouter()


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    NO_MEMBERSHIP = 4403
    TOKEN_TIMEOUT = 4408


CLOSE_CODES: dict[type[Exception], CloseCode] = {
    OperationalError: CloseCode.TRY_AGAIN_LATER,
    ValidationError: CloseCode.INVALID_MESSAGE,
    UnauthorizedError: CloseCode.UNAUTHORIZED,
    ForbiddenError: CloseCode.NO_MEMBERSHIP,
    TimeoutError: CloseCode.TOKEN_TIMEOUT,
}


class TokenMessage(BaseModel):
    token: str
    exclude_own_changes: bool = Field(default=False, alias="excludeOwnChanges")


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    async with _close_on_error(websocket):
        token_message = await _receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_send_messages, websocket, token_message)
            await _wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()


@asynccontextmanager
async def _close_on_error(websocket: WebSocket) -> AsyncIterator[None]:
    with suppress(WebSocketDisconnect):
        try:
            yield
        except tuple(CLOSE_CODES) as error:
            await websocket.close(CLOSE_CODES[type(error)])


async def _receive_token(websocket: WebSocket) -> TokenMessage:
    with anyio.fail_after(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return TokenMessage.model_validate_json(message.get("text") or "")


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _send_messages(websocket: WebSocket, token_message: TokenMessage) -> None:
    state = websocket.app.state
    load_caller = partial(_load_caller, state, token_message.token)
    async with _close_on_error(websocket):
        subscription = Subscription(
            decode_session_id(state.settings, token_message.token),
            exclude_own_changes=token_message.exclude_own_changes,
        )
        # Registered before the caller loads, so that a revocation in between is not missed.
        with state.event_hub.register_subscription(subscription):
            async for message in generate_messages(subscription, load_caller):
                await websocket.send_json(message)


async def _load_caller(state: State, token: str) -> Caller:
    """Read the membership in a short transaction: an open socket holds no connection."""

    def read_caller() -> Caller:
        with state.session_factory.begin() as session:
            member = authenticate_token(session, state.settings, token).member
            if member is None:
                raise ForbiddenError
            return build_caller(member)

    async with state.connection_semaphore:
        return await run_in_threadpool(read_caller)
