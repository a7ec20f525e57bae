from http import HTTPStatus

from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.notifications import inbox, push_tokens
from partrun.notifications.schemas import InboxEntry, MarkReadRequest, PushTokenRequest, UnreadCount
from partrun.organization.dependencies import CurrentUser

router = APIRouter(tags=["notifications"])


@router.get("/inbox")
def list_inbox_entries(
    page: RequestedPage, db_session: DatabaseSession, user: CurrentUser
) -> Page[InboxEntry]:
    return Page[InboxEntry].model_validate(inbox.list_inbox_entries(db_session, user=user, page=page))


@router.get("/inbox/unread-count")
def get_unread_count(db_session: DatabaseSession, user: CurrentUser) -> UnreadCount:
    return UnreadCount(unread_count=inbox.count_unread_entries(db_session, user))


@router.post("/inbox/read")
def mark_entries_as_read(
    body: MarkReadRequest, db_session: DatabaseSession, user: CurrentUser
) -> UnreadCount:
    inbox.mark_entries_as_read(db_session, user=user, entry_ids=body.ids)
    return get_unread_count(db_session, user)


@router.post("/inbox/read-all")
def mark_all_entries_as_read(db_session: DatabaseSession, user: CurrentUser) -> UnreadCount:
    inbox.mark_entries_as_read(db_session, user=user, entry_ids=None)
    return get_unread_count(db_session, user)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(body: PushTokenRequest, db_session: DatabaseSession, user: CurrentUser) -> None:
    push_tokens.register_push_token(db_session, user=user, token=body.token)
