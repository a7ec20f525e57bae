"""Background tasks and pub/sub messages, both sent to Redis after the caller's transaction commits.

Delivery is best effort. Work that must happen is also a database row that a periodic task picks up.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.orm import Session

from partrun.core.runtime import Runtime

PENDING_MESSAGES_KEY = "pending_messages"

TaskParameters = ParamSpec("TaskParameters")
TaskFunction = Callable[..., object]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)


@dataclass(frozen=True)
class TaskDefinition:
    function: TaskFunction
    interval: timedelta | None
    long_running: bool


@dataclass(frozen=True)
class TaskMessage:
    task_name: str
    args: tuple[object, ...]
    kwargs: dict[str, object]


@dataclass(frozen=True)
class ChannelMessage:
    channel: str
    body: str


TASK_DEFINITIONS: dict[str, TaskDefinition] = {}


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(
    *, interval: timedelta | None = None, long_running: bool = False
) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Register a function of Runtime, defined in a package's tasks.py, and return it unchanged.

    With `interval`, the worker runs it periodically. `long_running` tasks share a few of the
    worker's threads, so that they cannot delay the other tasks.
    """

    def register_function(function: TaskFunctionT) -> TaskFunctionT:
        TASK_DEFINITIONS[get_task_name(function)] = TaskDefinition(function, interval, long_running)
        return function

    return register_function


def get_pending_messages(db_session: Session) -> list[TaskMessage | ChannelMessage]:
    messages: list[TaskMessage | ChannelMessage] = db_session.info.setdefault(PENDING_MESSAGES_KEY, [])
    return messages


def enqueue_task(
    db_session: Session,
    function: Callable[Concatenate[Runtime, TaskParameters], object],
    *args: TaskParameters.args,
    **kwargs: TaskParameters.kwargs,
) -> None:
    """Run `function` on a worker after `db_session` commits, once for each distinct argument list.

    Arguments are JSON values or UUIDs.
    """
    message = TaskMessage(get_task_name(function), args, kwargs)
    pending_messages = get_pending_messages(db_session)
    if message not in pending_messages:
        pending_messages.append(message)


def publish_message(db_session: Session, channel: str, body: str) -> None:
    """Publish `body` on the Redis channel after `db_session` commits."""
    get_pending_messages(db_session).append(ChannelMessage(channel, body))
