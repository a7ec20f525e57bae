from collections.abc import Collection, Iterable
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from partrun.core.bulk import get_table, insert_records
from partrun.core.models import get_current_time
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.notifications.contents import InboxContent
from partrun.notifications.events import Audience, publish_event, publish_live_messages
from partrun.notifications.models import Notification, NotificationChannel, NotificationStatus
from partrun.notifications.recipients import get_recipient_values
from partrun.notifications.schemas import EventType, InboxEntry, LiveEvent, LivePush
from partrun.organization.models import User


def add_inbox_entries(db_session: Session, users: Iterable[User], content: InboxContent) -> None:
    """Add `content` to each user's inbox, and push it after commit to those whose notify_push is on."""
    created_at = get_current_time()
    entry_values = {
        "channel": NotificationChannel.PUSH,
        "kind": content.kind,
        "payload": content.model_dump(mode="json"),
        "status": NotificationStatus.SENT,
        "unread": True,
        "created_at": created_at,
    }
    records = []
    messages: list[tuple[LiveEvent | LivePush, Audience]] = []
    for user in users:
        entry = InboxEntry(id=uuid4(), payload=content, unread=True, created_at=created_at)
        records.append({"id": entry.id, **get_recipient_values(user), **entry_values})
        audience = Audience(user_ids=[user.id])
        messages.append((LiveEvent(type=EventType.INBOX, ids=[entry.id]), audience))
        if user.notify_push:
            messages.append((LivePush(entry=entry), audience))
    insert_records(db_session, get_table(Notification), records)
    publish_live_messages(db_session, messages)


def list_inbox_entries(db_session: Session, *, user: User, page: PageRequest) -> RowPage[Notification]:
    statement = select(Notification).where(
        Notification.user_id == user.id, Notification.channel == NotificationChannel.PUSH
    )
    return paginate_rows(
        db_session,
        statement,
        sort_columns=[Notification.created_at, Notification.id],
        page=page,
        descending=True,
    )


def count_unread_entries(db_session: Session, user: User) -> int:
    statement = select(func.count()).where(Notification.user_id == user.id, Notification.unread)
    return db_session.scalars(statement).one()


def mark_entries_as_read(db_session: Session, *, user: User, entry_ids: Collection[UUID] | None) -> None:
    """Mark the user's entries in `entry_ids` as read, or all of them for `entry_ids=None`."""
    statement = update(Notification).where(Notification.user_id == user.id, Notification.unread)
    if entry_ids is not None:
        statement = statement.where(Notification.id.in_(entry_ids))
    db_session.execute(statement.values(unread=False))
    publish_event(db_session, EventType.INBOX, entry_ids or [], Audience(user_ids=[user.id]))
