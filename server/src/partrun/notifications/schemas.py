from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from partrun.core.pagination import MAX_PAGE_SIZE
from partrun.core.schemas import ApiModel, constrain_text
from partrun.notifications.contents import InboxContent


class InboxEntry(ApiModel):
    id: UUID
    payload: InboxContent
    unread: bool
    created_at: datetime


class UnreadCount(ApiModel):
    unread_count: int


class MarkReadRequest(ApiModel):
    ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)


class PushTokenRequest(ApiModel):
    """A null token removes the registration."""

    token: Annotated[str, constrain_text(min_length=1, max_length=500)] | None


class EventType(StrEnum):
    """The ids of a stock event are item ids. The other types carry the ids of the rows that they name."""

    ORDER = "order"
    STOCK = "stock"
    INBOX = "inbox"
    IMPORT = "import"
    ACCESS_REQUEST = "access_request"


class LiveAuthentication(ApiModel):
    """The first and only message that a client sends on the /live WebSocket."""

    token: str = Field(repr=False)


class LiveEvent(ApiModel):
    """Empty ids mean that any row of the type may have changed."""

    type: EventType
    ids: list[UUID]


class LivePush(ApiModel):
    """A new inbox entry, for a user whose notifyPush is on."""

    type: Literal["push"] = "push"
    entry: InboxEntry


class LiveStatus(ApiModel):
    """After ready and resync the client refetches, because it may have missed events."""

    type: Literal["ready", "resync", "heartbeat"]


class LiveMessage(RootModel[LiveEvent | LivePush | LiveStatus]):
    """A message that the server sends on the /live WebSocket."""
