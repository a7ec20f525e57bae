"""The /live WebSocket. It holds no database session while it is open."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from partrun.core.runtime import CurrentRuntime, Runtime
from partrun.notifications.broadcaster import EventBroadcaster
from partrun.notifications.schemas import LiveAuthentication, LiveMessage, LiveStatus
from partrun.notifications.subscribers import Subscriber, load_subscriber_scopes
from partrun.organization.errors import UnauthenticatedError
from partrun.organization.sessions import decode_session_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401
READY_MESSAGE = LiveStatus(type="ready").model_dump_json()
HEARTBEAT_MESSAGE = LiveStatus(type="heartbeat").model_dump_json()

router = APIRouter()
# OpenAPI cannot describe a WebSocket, so its messages are listed in the webhooks section.
schema_router = APIRouter()


@schema_router.post("live", operation_id="exchange_live_messages", response_model=LiveMessage)
def describe_live_messages(body: LiveAuthentication) -> None:
    """The /live WebSocket. The client sends the request body once, and the server sends responses."""


async def _authenticate_subscriber(websocket: WebSocket, runtime: Runtime) -> Subscriber:
    frame = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    authentication = LiveAuthentication.model_validate_json(frame.get("text") or "")
    session_id = decode_session_token(runtime.settings, authentication.token)

    async with websocket.app.state.database_semaphore:
        scopes = await run_in_threadpool(load_subscriber_scopes, runtime, [session_id])
    if session_id not in scopes:
        raise UnauthenticatedError("The session is revoked, or its user or business unit is inactive")
    return Subscriber(session_id, scopes[session_id])


async def _get_next_message(subscriber: Subscriber) -> str | None:
    with anyio.move_on_after(HEARTBEAT_INTERVAL_SECONDS):
        return await subscriber.buffer.get()
    return HEARTBEAT_MESSAGE


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.send_text(READY_MESSAGE)
        while message_json := await _get_next_message(subscriber):
            await websocket.send_text(message_json)
        await websocket.close(UNAUTHENTICATED_CLOSE_CODE)


async def _serve_subscriber(websocket: WebSocket, subscriber: Subscriber) -> None:
    broadcaster: EventBroadcaster = websocket.app.state.event_broadcaster
    broadcaster.subscribers.add(subscriber)
    sender = asyncio.create_task(_send_messages(websocket, subscriber))
    try:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
    finally:
        sender.cancel()
        broadcaster.subscribers.discard(subscriber)


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, runtime: CurrentRuntime) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            subscriber = await _authenticate_subscriber(websocket, runtime)
        except UnauthenticatedError:
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await _serve_subscriber(websocket, subscriber)
