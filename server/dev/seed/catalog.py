"""Suppliers, and the items that catalogs/<currency>/*.toml describe."""

import re
import tomllib
from decimal import Decimal
from pathlib import Path
from zlib import crc32

from pydantic import BaseModel

from dev.seed.context import SeedContext
from dev.seed.images import IMAGE_WIDTH, THUMBNAIL_WIDTH, get_image_url
from partrun.catalog.models import Item, Supplier
from partrun.core.money import round_unit_price
from partrun.organization.models import BusinessUnit
from partrun.search.indexing import index_items

CATALOG_DIRECTORY = Path(__file__).parent / "catalogs"
CATALOG_OWNER_CODES = ["RIV", "MTL", "MTY"]

# name, currency, order_email, lead_time_days
SUPPLIERS = [
    ("Northfield Supply", "USD", "orders@northfield.example.com", 5),
    ("Harbor Electric", "USD", "sales@harbor-electric.example.com", 3),
    ("Keystone Fastener", "USD", "orders@keystone.example.com", 7),
    ("Distribution Laurentide", "CAD", "commandes@laurentide.example.com", 4),
    ("Refacciones del Norte", "MXN", "pedidos@refacciones.example.com", 6),
]
LEAD_TIME_DAYS = {name: lead_time_days for name, _, _, lead_time_days in SUPPLIERS}
# Part numbers that the mock supplier's shop also uses, by SKU.
SUPPLIER_PART_NOS = {"FLT-20252-M13": "6B925"}


class ItemFamily(BaseModel):
    """Items that differ only in size and price.

    In `name`, {size} is the size. In `sku`, {code} is the size's digits and uppercase letters.
    """

    sku: str
    name: str
    description: str
    category: str
    item_type: str
    manufacturer: str
    supplier: str | None = None
    drawing: str | None = None
    unit_of_measure: str = "each"
    pack_size: int = 1
    pack_prices: list[tuple[str, Decimal]]


def _load_families(currency: str) -> list[ItemFamily]:
    return [
        ItemFamily.model_validate(family)
        for path in sorted((CATALOG_DIRECTORY / currency).glob("*.toml"))
        for family in tomllib.loads(path.read_text(encoding="utf-8"), parse_float=Decimal)["families"]
    ]


def _create_barcode(number: int) -> str:
    """Return an EAN-13 with prefix 20, which GS1 reserves for internal use."""
    digits = f"20{number:010d}"
    weighted_sum = sum(map(int, digits[::2])) + 3 * sum(map(int, digits[1::2]))
    return f"{digits}{-weighted_sum % 10}"


def _create_item(
    context: SeedContext, owner: BusinessUnit, family: ItemFamily, *, size: str, pack_price: Decimal
) -> Item:
    sku = family.sku.format(code=re.sub(r"[^A-Z0-9]", "", size))
    sku_hash = crc32(sku.encode())
    item = Item(
        **family.model_dump(exclude={"sku", "name", "supplier", "drawing", "pack_prices"}),
        owner_business_unit_id=owner.id,
        currency=owner.currency,
        sku=sku,
        name=family.name.format(size=size),
        pack_price=pack_price,
        unit_price=round_unit_price(pack_price / family.pack_size),
        manufacturer_part_no=f"{family.manufacturer[:2].upper()}-{sku_hash % 1_000_000:06d}",
        barcode=_create_barcode(sku_hash),
    )
    if family.supplier:
        item.supplier = context.suppliers[family.supplier]
        item.supplier_part_no = SUPPLIER_PART_NOS.get(sku, f"{sku_hash:08X}"[:6])
        item.lead_time_days = LEAD_TIME_DAYS[family.supplier]
    if family.drawing:
        item.image_url = get_image_url(family.drawing, IMAGE_WIDTH)
        item.thumbnail_url = get_image_url(family.drawing, THUMBNAIL_WIDTH)
    return item


def seed_catalogs(context: SeedContext) -> None:
    for name, currency, order_email, _ in SUPPLIERS:
        context.suppliers[name] = Supplier(name=name, currency=currency, order_email=order_email)

    for code in CATALOG_OWNER_CODES:
        owner = context.business_units[code]
        for family in _load_families(owner.currency):
            for size, pack_price in family.pack_prices:
                item = _create_item(context, owner, family, size=size, pack_price=pack_price)
                context.items[item.currency, item.sku] = item
                context.db_session.add(item)
    context.db_session.flush()
    index_items(context.db_session, [item.id for item in context.items.values()])
