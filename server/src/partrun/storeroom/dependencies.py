from typing import Annotated
from uuid import UUID

from fastapi import Depends

from partrun.core.database import DatabaseSession
from partrun.organization.dependencies import CurrentUser
from partrun.organization.models import Store
from partrun.organization.stores import get_visible_store


def get_requested_store(store_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> Store:
    return get_visible_store(db_session, store_id=store_id, user=user)


# The store of the path's store_id, within the caller's scope.
RequestedStore = Annotated[Store, Depends(get_requested_store)]
