from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from partrun.catalog.items import get_visible_item
from partrun.catalog_admin import barcodes, items, photos, queries, stock_settings
from partrun.catalog_admin.schemas import (
    AdminItemFilters,
    AdminItemResponse,
    ItemCreateRequest,
    ItemUpdateRequest,
    StockSettingsRequest,
    StoreStockSettings,
)
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import CurrentAdmin
from partrun.stock.models import StockKey
from partrun.stock.schemas import ItemResponse
from partrun.stock.sourcing import create_item_response
from partrun.storeroom.schemas import ItemCodeRequest

# The extra megabyte leaves room for the multipart envelope.
MAX_PHOTO_BODY_SIZE = (photos.MAX_PHOTO_MEGABYTES + 1) * 1024 * 1024

router = APIRouter(prefix="/admin/items", tags=["catalog administration"])


@router.get("")
def list_admin_items(
    filters: Annotated[AdminItemFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentAdmin,
) -> Page[AdminItemResponse]:
    return queries.list_items(db_session, user=user, filters=filters, page=page)


@router.post("", status_code=HTTPStatus.CREATED)
def create_item(
    body: ItemCreateRequest, db_session: DatabaseSession, user: CurrentAdmin
) -> AdminItemResponse:
    return AdminItemResponse.model_validate(items.create_item(db_session, body, user=user))


@router.get("/{item_id}")
def get_admin_item(item_id: UUID, db_session: DatabaseSession, user: CurrentAdmin) -> AdminItemResponse:
    item = get_visible_item(db_session, item_id=item_id, user=user)
    return queries.create_item_responses(db_session, [item], user=user)[0]


@router.patch("/{item_id}")
def update_item(
    item_id: UUID, body: ItemUpdateRequest, db_session: DatabaseSession, user: CurrentAdmin
) -> AdminItemResponse:
    return AdminItemResponse.model_validate(items.update_item(db_session, body, item_id=item_id, user=user))


@router.put("/{item_id}/barcode")
def attach_item_code(
    item_id: UUID, body: ItemCodeRequest, db_session: DatabaseSession, user: CurrentAdmin
) -> ItemResponse:
    """Replaces the item's barcode, and returns what a lookup of the code now returns."""
    item = barcodes.attach_item_code(db_session, item_id=item_id, code=body.code, user=user)
    return create_item_response(db_session, item, user=user)


@router.post("/{item_id}/archive")
def archive_item(item_id: UUID, db_session: DatabaseSession, user: CurrentAdmin) -> AdminItemResponse:
    item = items.set_archived(db_session, item_id=item_id, archived=True, user=user)
    return AdminItemResponse.model_validate(item)


@router.post("/{item_id}/restore")
def restore_item(item_id: UUID, db_session: DatabaseSession, user: CurrentAdmin) -> AdminItemResponse:
    item = items.set_archived(db_session, item_id=item_id, archived=False, user=user)
    return AdminItemResponse.model_validate(item)


@router.put("/{item_id}/photo", max_body_size=MAX_PHOTO_BODY_SIZE)
def upload_item_photo(
    item_id: UUID, file: UploadFile, db_session: DatabaseSession, runtime: CurrentRuntime, user: CurrentAdmin
) -> AdminItemResponse:
    item = items.lock_editable_item(db_session, item_id=item_id, user=user)
    photos.replace_photo(db_session, runtime.settings, item, file)
    return AdminItemResponse.model_validate(item)


@router.delete("/{item_id}/photo")
def remove_item_photo(
    item_id: UUID, db_session: DatabaseSession, runtime: CurrentRuntime, user: CurrentAdmin
) -> AdminItemResponse:
    item = items.lock_editable_item(db_session, item_id=item_id, user=user)
    photos.remove_photo(db_session, runtime.settings, item)
    return AdminItemResponse.model_validate(item)


@router.get("/{item_id}/stores")
def list_item_stock_settings(
    item_id: UUID, page: RequestedPage, db_session: DatabaseSession, user: CurrentAdmin
) -> Page[StoreStockSettings]:
    return stock_settings.list_stock_settings(db_session, item_id=item_id, user=user, page=page)


@router.get("/{item_id}/stores/{store_id}")
def get_item_stock_settings(
    item_id: UUID, store_id: UUID, db_session: DatabaseSession, user: CurrentAdmin
) -> StoreStockSettings:
    return stock_settings.get_stock_settings(db_session, key=StockKey(item_id, store_id), user=user)


@router.put("/{item_id}/stores/{store_id}")
def save_item_stock_settings(
    item_id: UUID, store_id: UUID, body: StockSettingsRequest, db_session: DatabaseSession, user: CurrentAdmin
) -> StoreStockSettings:
    return stock_settings.save_stock_settings(db_session, body, key=StockKey(item_id, store_id), user=user)
