"""Resolution of the SKUs, business units and stores that rows name."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Text, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from partrun.catalog.models import Item, Supplier
from partrun.core.models import JsonObject
from partrun.imports.reading.fields import ImportField
from partrun.imports.reading.refusals import RefusalCause, RowError
from partrun.organization.models import BusinessUnit, Site, Store, User
from partrun.organization.scope import is_in_scope
from partrun.organization.stores import IS_ACTIVE_STORE, STORE_QUERY
from partrun.search.tokenizer import fold_text


def load_items(db_session: Session, currency: str, skus: Iterable[str]) -> dict[str, JsonObject]:
    """Return the columns and supplier name of each existing item, by its SKU as spelled in `skus`."""
    requested = func.unnest(literal(list(skus), ARRAY(Text))).table_valued("sku").render_derived()
    # LIMIT keeps this an index lookup per SKU while the table outgrows its statistics.
    item = (
        select(Item.__table__, Supplier.name.label("supplier"))
        .outerjoin(Supplier)
        .where(Item.currency == currency, func.lower(Item.sku) == func.lower(requested.c.sku))
        .limit(1)
        .lateral()
    )
    rows = db_session.execute(select(requested.c.sku, item).select_from(requested.join(item, true())))
    names = item.c.keys()
    return {sku: dict(zip(names, values, strict=True)) for sku, *values in rows}


class OrganizationDirectory:
    """The active business units and stores in an administrator's scope."""

    def __init__(self, db_session: Session, user: User) -> None:
        # The lock keeps each business unit's currency unchanged until the commit.
        business_units = db_session.scalars(
            select(BusinessUnit)
            .where(BusinessUnit.active, is_in_scope(BusinessUnit.id, user))
            .with_for_update(of=BusinessUnit, read=True, key_share=True)
        )
        self.business_units = {business_unit.id: business_unit for business_unit in business_units}
        stores = db_session.scalars(
            STORE_QUERY.where(IS_ACTIVE_STORE, Site.business_unit_id.in_(self.business_units))
        )
        self.stores = {store.id: store for store in stores}
        self._stores_by_name: dict[str, list[Store]] = defaultdict(list)
        for store in self.stores.values():
            self._stores_by_name[fold_text(store.name)].append(store)

    def get_currency(self, store: Store) -> str:
        return self.business_units[store.site.business_unit_id].currency

    def resolve_business_unit(self, code_or_name: str) -> BusinessUnit:
        business_units = self.business_units.values()
        matches = [unit for unit in business_units if unit.code == code_or_name.upper()] or [
            unit for unit in business_units if fold_text(unit.name) == fold_text(code_or_name)
        ]
        if len(matches) != 1:
            raise RowError(RefusalCause.NOT_FOUND, ImportField.BUSINESS_UNIT, code_or_name)
        return matches[0]

    def find_stores(
        self, name: str, *, site_name: str | None, business_unit_id: UUID | None = None
    ) -> list[Store]:
        return [
            store
            for store in self._stores_by_name.get(fold_text(name), [])
            if business_unit_id in (None, store.site.business_unit_id)
            and (site_name is None or fold_text(site_name) == fold_text(store.site.name))
        ]

    def resolve_store(self, values: JsonObject, field: ImportField, business_unit_id: UUID | None) -> Store:
        name = values[field.attribute_name]
        stores = self.find_stores(name, site_name=values.get("site"), business_unit_id=business_unit_id)
        if len(stores) != 1:
            raise RowError(RefusalCause.AMBIGUOUS_STORE if stores else RefusalCause.NOT_FOUND, field, name)
        return stores[0]
