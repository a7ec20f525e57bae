"""The stores in which a user may record movements."""

from uuid import UUID

from sqlalchemy.orm import Session

from partrun.organization.errors import StoreUnavailableError
from partrun.organization.models import BusinessUnit, Store, User
from partrun.organization.stores import get_visible_store
from partrun.storeroom.errors import StoreNotSelfServiceError


def get_store_currency(db_session: Session, store: Store) -> str:
    return db_session.get_one(BusinessUnit, store.site.business_unit_id).currency


def get_active_store(db_session: Session, *, store_id: UUID, user: User) -> Store:
    """Return a store to which `user` may return or transfer stock."""
    store = get_visible_store(db_session, store_id=store_id, user=user)
    if not (store.active and store.site.active):
        raise StoreUnavailableError(f"store_id={store_id} is inactive", store_id=store_id)
    return store


def can_operate_store(user: User, store: Store) -> bool:
    """A technician orders from a store that is not self-service, so that approval cannot be bypassed."""
    return user.can_approve or store.self_service


def get_operable_store(db_session: Session, *, store_id: UUID, user: User) -> Store:
    """Return a store that `user` may issue from, transfer from and count."""
    store = get_active_store(db_session, store_id=store_id, user=user)
    if not can_operate_store(user, store):
        raise StoreNotSelfServiceError(
            f"role={user.role} requires self_service=true for store_id={store_id}", store_name=store.name
        )
    return store
