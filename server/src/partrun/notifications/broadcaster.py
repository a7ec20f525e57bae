"""Forwards the events on one Redis subscription to all WebSockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis
from sqlalchemy.exc import SQLAlchemyError

from partrun.core.background_dispatch import REDIS_TIMEOUT_SECONDS, get_channel_name
from partrun.core.runtime import Runtime
from partrun.notifications.events import EVENT_CHANNEL, EventBatch, EventEnvelope
from partrun.notifications.subscribers import RESYNC_MESSAGE, Subscriber, load_subscriber_scopes

RECONNECT_DELAY_SECONDS = 1
REVALIDATION_INTERVAL_SECONDS = 3

logger = logging.getLogger(__name__)


class EventBroadcaster:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.subscribers: set[Subscriber] = set()

    async def forward_events(self) -> None:
        while True:
            try:
                await self._read_channel()
            except Exception as error:
                logger.warning("The event subscription failed and will reconnect: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        settings = self.runtime.settings
        redis_client = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=REDIS_TIMEOUT_SECONDS,
        )
        async with redis_client, redis_client.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(settings, EVENT_CHANNEL))
            while True:
                match await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS):
                    case {"type": "subscribe"}:
                        for subscriber in self.subscribers:
                            subscriber.buffer_message(RESYNC_MESSAGE)
                    case {"type": "message", "data": data}:
                        for envelope in EventBatch.model_validate_json(data).root:
                            self._broadcast_event(envelope)

    def _broadcast_event(self, envelope: EventEnvelope) -> None:
        for subscriber in self.subscribers:
            if subscriber.scope.is_in_audience(envelope.audience):
                subscriber.buffer_message(envelope.message_json)

    async def monitor_sessions(self) -> None:
        """Apply sign-outs, deactivations and role changes. Polling also works during a Redis outage."""
        while True:
            await asyncio.sleep(REVALIDATION_INTERVAL_SECONDS)
            try:
                await self._revalidate_subscribers()
            except SQLAlchemyError as error:
                logger.warning("WebSocket sessions were not revalidated: %s", type(error).__name__)

    async def _revalidate_subscribers(self) -> None:
        subscribers = list(self.subscribers)
        if not subscribers:
            return
        session_ids = {subscriber.session_id for subscriber in subscribers}
        scopes = await run_in_threadpool(load_subscriber_scopes, self.runtime, session_ids)
        for subscriber in subscribers:
            if scope := scopes.get(subscriber.session_id):
                subscriber.scope = scope
            else:
                self.subscribers.discard(subscriber)
                subscriber.buffer.put_nowait(None)


@asynccontextmanager
async def run_event_broadcaster(runtime: Runtime) -> AsyncIterator[EventBroadcaster]:
    broadcaster = EventBroadcaster(runtime)
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(broadcaster.forward_events)
        task_group.start_soon(broadcaster.monitor_sessions)
        yield broadcaster
        task_group.cancel_scope.cancel()
