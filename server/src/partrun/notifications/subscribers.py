"""The state that an API process keeps for each open WebSocket."""

import asyncio
from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from partrun.core.runtime import Runtime
from partrun.notifications.events import Audience
from partrun.notifications.schemas import LiveStatus
from partrun.organization.models import BusinessUnit, Role, User, UserSession
from partrun.organization.scope import select_subtree_ids

MAX_BUFFERED_MESSAGE_COUNT = 200
RESYNC_MESSAGE = LiveStatus(type="resync").model_dump_json()


@dataclass(frozen=True)
class SubscriberScope:
    user_id: UUID
    role: Role
    business_unit_ids: Collection[UUID]

    def is_in_audience(self, audience: Audience) -> bool:
        return self.user_id in audience.user_ids or (
            self.role in audience.roles and audience.business_unit_id in self.business_unit_ids
        )


@dataclass(eq=False)
class Subscriber:
    session_id: UUID
    scope: SubscriberScope
    # JSON messages to send. None closes the socket.
    buffer: asyncio.Queue[str | None] = field(default_factory=asyncio.Queue)

    def buffer_message(self, message_json: str) -> None:
        """Buffer a message. If the client is too slow, one resync message replaces its backlog."""
        if self.buffer.qsize() < MAX_BUFFERED_MESSAGE_COUNT:
            self.buffer.put_nowait(message_json)
            return
        while not self.buffer.empty():
            self.buffer.get_nowait()
        self.buffer.put_nowait(RESYNC_MESSAGE)


def load_subscriber_scopes(runtime: Runtime, session_ids: Collection[UUID]) -> dict[UUID, SubscriberScope]:
    """Return the scope of each session that exists and whose user and business unit are active."""
    statement = (
        select(UserSession.id, User.id, User.role, User.business_unit_id)
        .join_from(UserSession, User)
        .join(User.business_unit)
        .where(UserSession.id.in_(session_ids), User.active, BusinessUnit.active)
    )
    with runtime.session_factory.begin() as db_session:
        rows = db_session.execute(statement).all()
        subtrees = {
            root_id: set(db_session.scalars(select_subtree_ids(root_id)))
            for root_id in {row.business_unit_id for row in rows if row.role == Role.ADMIN}
        }
    return {
        session_id: SubscriberScope(
            user_id, role, subtrees[business_unit_id] if role == Role.ADMIN else {business_unit_id}
        )
        for session_id, user_id, role, business_unit_id in rows
    }
