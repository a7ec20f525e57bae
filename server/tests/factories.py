"""Functions that insert rows. Keyword arguments override the default column values."""

from decimal import Decimal
from itertools import count

from partrun.catalog.models import Item, Supplier
from partrun.core.money import round_unit_price
from partrun.organization.models import BusinessUnit, Role, Site, Store, StoreKind, User
from partrun.stock.models import StockLevel

sequence = count(1)


def insert_row(db_session, model, **values):
    row = model(**values)
    db_session.add(row)
    db_session.commit()
    return row


def create_business_unit(db_session, **overrides):
    number = next(sequence)
    defaults = {
        "code": f"BU{number}",
        "name": f"Business unit {number}",
        "country": "US",
        "currency": "USD",
        "time_zone": "America/Chicago",
    }
    return insert_row(db_session, BusinessUnit, **defaults | overrides)


def create_site(db_session, business_unit, **overrides):
    defaults = {
        "business_unit_id": business_unit.id,
        "name": f"Site {next(sequence)}",
        "delivery_address": "12 Mill Rd\nPeoria, IL 61602",
    }
    return insert_row(db_session, Site, **defaults | overrides)


def create_store(db_session, site, **overrides):
    defaults = {"site": site, "name": f"Store {next(sequence)}", "kind": StoreKind.CRIB}
    return insert_row(db_session, Store, **defaults | overrides)


def create_user(db_session, business_unit, **overrides):
    number = next(sequence)
    defaults = {
        "business_unit": business_unit,
        "email": f"user{number}@example.com",
        "full_name": f"User {number}",
        "employee_id": f"E{number}",
        "role": Role.TECHNICIAN,
    }
    return insert_row(db_session, User, **defaults | overrides)


def create_supplier(db_session, **overrides):
    defaults = {"name": f"Supplier {next(sequence)}", "currency": "USD", "order_email": "orders@example.com"}
    return insert_row(db_session, Supplier, **defaults | overrides)


def create_item(db_session, business_unit, *, pack_price="10.00", pack_size=1, **overrides):
    number = next(sequence)
    defaults = {
        "owner_business_unit_id": business_unit.id,
        "currency": business_unit.currency,
        "sku": f"SKU-{number}",
        "name": f"Item {number}",
        "category": "HVAC",
        "item_type": "Spare part",
        "unit_of_measure": "each",
        "pack_size": pack_size,
        "pack_price": Decimal(pack_price),
        "unit_price": round_unit_price(Decimal(pack_price) / pack_size),
    }
    return insert_row(db_session, Item, **defaults | overrides)


def create_stock_level(db_session, item, store, *, unit_cost=None, **overrides):
    unit_cost = item.unit_price if unit_cost is None else Decimal(unit_cost)
    return insert_row(db_session, StockLevel, item=item, store=store, unit_cost=unit_cost, **overrides)
