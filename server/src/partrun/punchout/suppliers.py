"""Supplier administration."""

from uuid import UUID

import httpx2
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from partrun.catalog.items import is_currency_in_scope
from partrun.catalog.models import PunchoutProtocol, Supplier
from partrun.core.encryption import encrypt_secret
from partrun.core.errors import ForbiddenError, NotFoundError
from partrun.core.outbound import AddressNotAllowedError, AddressPolicy
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.runtime import Runtime
from partrun.core.settings import Settings
from partrun.organization.models import BusinessUnit, Role, User
from partrun.organization.scope import is_in_scope
from partrun.punchout.errors import (
    SupplierAddressNotAllowedError,
    SupplierNameTakenError,
    SupplierSecretRequiredError,
)
from partrun.punchout.supplier_schemas import SupplierCreateRequest, SupplierFilters, SupplierUpdateRequest


def build_inbound_url(settings: Settings, supplier_id: UUID) -> str:
    return settings.get_public_url(f"/suppliers/{supplier_id}/cxml")


def can_edit_suppliers(user: User) -> bool:
    return user.role == Role.ADMIN and user.business_unit.parent_id is None


def require_supplier_editor(user: User) -> None:
    if not can_edit_suppliers(user):
        raise ForbiddenError(f"user_id={user.id} is not an admin of a top-level business unit")


def list_suppliers(
    db_session: Session, *, user: User, filters: SupplierFilters, page: PageRequest
) -> RowPage[Supplier]:
    statement = select(Supplier).where(is_currency_in_scope(Supplier.currency, user))
    if filters.q:
        statement = statement.where(Supplier.name.icontains(filters.q, autoescape=True))
    if filters.currency:
        statement = statement.where(Supplier.currency == filters.currency)
    if filters.active is not None:
        statement = statement.where(Supplier.active == filters.active)
    return paginate_rows(db_session, statement, sort_columns=[Supplier.name, Supplier.id], page=page)


def get_visible_supplier(db_session: Session, *, supplier_id: UUID, user: User) -> Supplier:
    supplier = db_session.scalar(
        select(Supplier).where(Supplier.id == supplier_id, is_currency_in_scope(Supplier.currency, user))
    )
    if supplier is None:
        raise NotFoundError(f"supplier_id={supplier_id} not found")
    return supplier


def _require_allowed_urls(policy: AddressPolicy, request: SupplierUpdateRequest) -> None:
    for field_name, url in {"punchoutUrl": request.punchout_url, "orderUrl": request.order_url}.items():
        try:
            if url:
                policy.check_url(url)
        except AddressNotAllowedError as error:
            raise SupplierAddressNotAllowedError(f"{field_name}: {error}", field=field_name) from None


def _require_unique_name(db_session: Session, supplier: Supplier, name: str) -> None:
    duplicates = select(Supplier).where(
        Supplier.currency == supplier.currency,
        func.lower(Supplier.name) == func.lower(name),
        Supplier.id != supplier.id,
    )
    if db_session.scalar(select(duplicates.exists())):
        raise SupplierNameTakenError(f"name={name!r} exists for currency={supplier.currency}", name=name)


def _get_hosts(connection: Supplier | SupplierUpdateRequest) -> set[str]:
    return {httpx2.URL(url).host for url in (connection.punchout_url, connection.order_url) if url}


def _update_secrets(runtime: Runtime, supplier: Supplier, request: SupplierUpdateRequest) -> None:
    """A new host discards the stored secrets, since sending them there would disclose them."""
    needs_oci_login = supplier.encrypted_oci_login and request.punchout_protocol == PunchoutProtocol.OCI
    if _get_hosts(request) - _get_hosts(supplier):
        supplier.encrypted_shared_secret = None
        supplier.encrypted_oci_login = None
    if request.shared_secret:
        supplier.encrypted_shared_secret = encrypt_secret(runtime.settings, request.shared_secret)
    if request.oci_login:
        supplier.encrypted_oci_login = encrypt_secret(runtime.settings, request.oci_login)

    if request.uses_cxml and not supplier.encrypted_shared_secret:
        raise SupplierSecretRequiredError(
            "sharedSecret is required for a new cXML host", field="sharedSecret"
        )
    if needs_oci_login and not supplier.encrypted_oci_login:
        raise SupplierSecretRequiredError("ociLogin is required for a new OCI host", field="ociLogin")


def _save_supplier(
    db_session: Session, runtime: Runtime, supplier: Supplier, request: SupplierUpdateRequest
) -> Supplier:
    _require_allowed_urls(runtime.outbound_client.policy, request)
    _require_unique_name(db_session, supplier, request.name)
    _update_secrets(runtime, supplier, request)
    for name, value in request.model_dump(by_alias=False, exclude={"shared_secret", "oci_login"}).items():
        setattr(supplier, name, value)
    db_session.add(supplier)
    db_session.flush()
    return supplier


def create_supplier(
    db_session: Session, runtime: Runtime, request: SupplierCreateRequest, *, user: User
) -> Supplier:
    require_supplier_editor(user)
    currencies = db_session.scalars(select(BusinessUnit.currency).where(is_in_scope(BusinessUnit.id, user)))
    if request.currency not in currencies.all():
        raise ForbiddenError(f"No business unit in scope has currency={request.currency}")
    return _save_supplier(db_session, runtime, Supplier(currency=request.currency), request)


def update_supplier(
    db_session: Session, runtime: Runtime, request: SupplierUpdateRequest, *, supplier_id: UUID, user: User
) -> Supplier:
    require_supplier_editor(user)
    supplier = get_visible_supplier(db_session, supplier_id=supplier_id, user=user)
    return _save_supplier(db_session, runtime, supplier, request)
