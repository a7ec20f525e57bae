"""Sends the messages of committed transactions to Redis on a thread, so that Redis delays no caller."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from queue import SimpleQueue
from threading import Thread

from celery import Celery
from redis import Redis
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from partrun.core.background import ChannelMessage, TaskMessage, get_pending_messages
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 5
MAX_QUEUED_MESSAGE_COUNT = 10_000
SHUTDOWN_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("partrun", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        task_ignore_result=True,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    return celery_app


def get_channel_name(settings: Settings, channel: str) -> str:
    return f"{settings.redis_namespace}:{channel}"


def _send_messages(settings: Settings, queue: SimpleQueue[TaskMessage | ChannelMessage | None]) -> None:
    """Send the messages in `queue` until it yields None."""
    redis_client = Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    with redis_client, create_celery_app(settings) as celery_app:
        while message := queue.get():
            try:
                if isinstance(message, TaskMessage):
                    celery_app.send_task(message.task_name, message.args, message.kwargs)
                else:
                    redis_client.publish(get_channel_name(settings, message.channel), message.body)
            except Exception as error:
                logger.warning("Dropped a %s: %r", type(message).__name__, error)


@contextmanager
def dispatch_committed_messages(runtime: Runtime) -> Iterator[None]:
    """While the context is open, send what the sessions of `runtime` enqueue and publish."""
    queue: SimpleQueue[TaskMessage | ChannelMessage | None] = SimpleQueue()

    def queue_messages(db_session: Session) -> None:
        # The event also fires when a savepoint is released.
        if not db_session.in_nested_transaction() and queue.qsize() < MAX_QUEUED_MESSAGE_COUNT:
            for message in get_pending_messages(db_session):
                queue.put(message)

    def clear_messages(db_session: Session, transaction: SessionTransaction) -> None:
        if transaction.parent is None:
            get_pending_messages(db_session).clear()

    sender = Thread(target=_send_messages, args=(runtime.settings, queue), daemon=True)
    sender.start()
    event.listen(runtime.session_factory, "after_commit", queue_messages)
    event.listen(runtime.session_factory, "after_transaction_end", clear_messages)
    try:
        yield
    finally:
        event.remove(runtime.session_factory, "after_commit", queue_messages)
        event.remove(runtime.session_factory, "after_transaction_end", clear_messages)
        queue.put(None)
        sender.join(SHUTDOWN_TIMEOUT_SECONDS)
