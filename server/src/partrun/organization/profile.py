from sqlalchemy.orm import Session

from partrun.organization.models import User
from partrun.organization.schemas import ProfileUpdateRequest
from partrun.organization.stores import get_orderable_store


def update_profile(db_session: Session, *, user: User, changes: ProfileUpdateRequest) -> None:
    if changes.home_store_id is not None:
        user.home_store = get_orderable_store(db_session, store_id=changes.home_store_id, user=user)
    elif "home_store_id" in changes.model_fields_set:
        user.home_store = None
    if changes.language is not None:
        user.language = changes.language
    if changes.notify_partial_email is not None:
        user.notify_partial_email = changes.notify_partial_email
    if changes.notify_push is not None:
        user.notify_push = changes.notify_push
    db_session.flush()
