from decimal import Decimal

from dev.seed.context import SeedContext
from partrun.organization.models import BusinessUnit, Site, Store, StoreKind

TOP_LEVEL_CODE = "RIV"
INACTIVE_CODE = "LAKE"

# code, name, country, currency, time_zone, auto_approve_limit
BUSINESS_UNITS = [
    ("RIV", "Riverside Facilities", "US", "USD", "America/Chicago", 0),
    ("MTL", "Installations Montréal", "CA", "CAD", "America/Toronto", 150),
    ("MTY", "Planta Monterrey", "MX", "MXN", "America/Monterrey", 0),
    ("LAKE", "Lakeshore Facilities", "US", "USD", "America/Chicago", 0),
]
# business unit code, external_site_id, name, delivery_address
SITES = [
    ("RIV", "RIVERSD", "Riverside Campus", "1200 River Road\nPeoria, IL 61602"),
    ("RIV", "EASTGATE", "Eastgate Medical Center", "45 Eastgate Parkway\nMorton, IL 61550"),
    ("MTL", "STLAUR", "Usine Saint-Laurent", "3400, rue des Ateliers\nMontréal, QC H4S 1A1"),
    ("MTY", "APODACA", "Parque Industrial Apodaca", "Av. de la Industria 410\nApodaca, NL 66600"),
    ("LAKE", "LAKESHR", "Lakeshore Plaza", "88 Harbor Drive\nRacine, WI 53403"),
]
# external_site_id, name, kind
STORES = [
    ("RIVERSD", "North Plant Crib", StoreKind.CRIB),
    ("RIVERSD", "Central Warehouse", StoreKind.WAREHOUSE),
    ("RIVERSD", "Van 12", StoreKind.VAN),
    ("EASTGATE", "Eastgate Crib", StoreKind.CRIB),
    ("STLAUR", "Magasin de l’usine", StoreKind.CRIB),
    ("STLAUR", "Camion 4", StoreKind.VAN),
    ("APODACA", "Almacén central", StoreKind.WAREHOUSE),
    ("LAKESHR", "Lakeshore Crib", StoreKind.CRIB),
]


def _seed_business_units(context: SeedContext) -> None:
    for code, name, country, currency, time_zone, auto_approve_limit in BUSINESS_UNITS:
        context.business_units[code] = BusinessUnit(
            parent_id=None if code == TOP_LEVEL_CODE else context.business_units[TOP_LEVEL_CODE].id,
            code=code,
            name=name,
            country=country,
            currency=currency,
            time_zone=time_zone,
            auto_approve_limit=Decimal(auto_approve_limit),
            billing_address=next(address for site_code, *_, address in SITES if site_code == code),
            active=code != INACTIVE_CODE,
        )
        context.db_session.add(context.business_units[code])
        context.db_session.flush()


def seed_organization(context: SeedContext) -> None:
    _seed_business_units(context)
    sites = {
        external_site_id: Site(
            business_unit_id=context.business_units[code].id,
            name=name,
            delivery_address=delivery_address,
            external_site_id=external_site_id,
        )
        for code, external_site_id, name, delivery_address in SITES
    }
    for external_site_id, name, kind in STORES:
        context.stores[name] = Store(
            site=sites[external_site_id], name=name, kind=kind, self_service=kind != StoreKind.WAREHOUSE
        )
    context.db_session.add_all(context.stores.values())
