from uuid import UUID

from sqlalchemy.orm import Session

from partrun.catalog.models import Item
from partrun.catalog_admin.items import lock_editable_item
from partrun.organization.models import User
from partrun.search.indexing import index_items
from partrun.storeroom.errors import ItemCodeInUseError
from partrun.storeroom.lookup import find_items_by_code


def attach_item_code(db_session: Session, *, item_id: UUID, code: str, user: User) -> Item:
    """Replace the item's barcode with a scanned `code` that identifies no other item."""
    item = lock_editable_item(db_session, item_id=item_id, user=user)
    for match in find_items_by_code(db_session, code=code, currency=item.currency):
        if match.id != item.id and not match.archived:
            raise ItemCodeInUseError(f"code={code!r} identifies item_id={match.id}", name=match.name)
    item.barcode = code
    index_items(db_session, [item.id])
    return item
