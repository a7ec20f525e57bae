from sqlalchemy.orm import Session

from partrun.organization.models import Store, User
from partrun.organization.stores import STORE_QUERY, is_orderable_store


def list_home_site_stores(db_session: Session, user: User) -> list[Store]:
    """List the stores that `user` can order from at the home site: the home store, then by name."""
    if user.home_store is None:
        return []
    statement = STORE_QUERY.where(Store.site_id == user.home_store.site_id, is_orderable_store(user))
    return list(db_session.scalars(statement.order_by(Store.id != user.home_store_id, Store.name, Store.id)))
