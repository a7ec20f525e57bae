"""Publication of live events to the WebSockets of every API process."""

from collections.abc import Collection, Iterable
from uuid import UUID

from pydantic import BaseModel, RootModel
from sqlalchemy.orm import Session

from partrun.core.background import publish_message
from partrun.notifications.schemas import EventType, LiveEvent, LivePush
from partrun.organization.models import Role

EVENT_CHANNEL = "events"
MAX_EVENT_ID_COUNT = 200


class Audience(BaseModel):
    """The users in `user_ids`, and the users with one of `roles` who have `business_unit_id` in scope."""

    user_ids: list[UUID] = []
    business_unit_id: UUID | None = None
    roles: tuple[Role, ...] = tuple(Role)


class EventEnvelope(BaseModel):
    audience: Audience
    message_json: str


class EventBatch(RootModel[list[EventEnvelope]]):
    """The body of one Redis message."""


def publish_live_messages(
    db_session: Session, messages: Iterable[tuple[LiveEvent | LivePush, Audience]]
) -> None:
    """Send each of `messages` to its audience after `db_session` commits."""
    envelopes = [
        EventEnvelope(audience=audience, message_json=message.model_dump_json())
        for message, audience in messages
    ]
    if envelopes:
        publish_message(db_session, EVENT_CHANNEL, EventBatch(envelopes).model_dump_json())


def publish_event(
    db_session: Session, event_type: EventType, ids: Collection[UUID], audience: Audience
) -> None:
    """Tell `audience`, after `db_session` commits, that the rows with `ids` changed."""
    event_ids = list(ids) if len(ids) <= MAX_EVENT_ID_COUNT else []
    publish_live_messages(db_session, [(LiveEvent(type=event_type, ids=event_ids), audience)])
