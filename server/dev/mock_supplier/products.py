from dataclasses import dataclass
from decimal import Decimal

from partrun.catalog.models import PunchoutProtocol

CURRENCY = "USD"


@dataclass(frozen=True)
class Product:
    part_no: str
    name: str
    price: Decimal
    drawing: str
    # The buyer's SKU, from a cross-reference that the buyer gave the supplier.
    buyer_part_no: str = ""
    pack_size: int = 1

    @property
    def unit_code(self) -> str:
        return "PK" if self.pack_size > 1 else "EA"


@dataclass(frozen=True)
class Shop:
    name: str
    tagline: str
    color: str
    protocol: PunchoutProtocol
    lead_time_days: int
    products: list[Product]


CXML_SHOP = Shop(
    name="Northfield Supply",
    tagline="HVAC, plumbing and power transmission",
    color="#14467a",
    protocol=PunchoutProtocol.CXML,
    lead_time_days=3,
    products=[
        Product("6B925", "Pleated filter 20x25x2 MERV 13", Decimal("14.25"), "pleated-filter"),
        Product("2P350", "Condensate pump 120 V", Decimal("68.90"), "motor"),
        Product(
            "6B911",
            "Pleated filter 20x20x2 MERV 11",
            Decimal("118.80"),
            "pleated-filter",
            "FLT-20202-M11",
            12,
        ),
        Product("3X472", "V-belt A42", Decimal("10.60"), "belt", "BLT-A42"),
        Product("1L015", "Sealed bearing 6203-2RS", Decimal("11.85"), "bearing", "6203-2RS"),
        Product("5CM45", "Run capacitor 45/5 MFD 440 V", Decimal("15.90"), "capacitor", "CAP-455-440"),
        Product("4V212", 'Ball valve 1/2" NPT brass', Decimal("16.40"), "ball-valve", "VLV-BL-12"),
        Product("7G880", "Differential pressure gauge 0-2 in WC", Decimal("84.50"), "gauge"),
        Product("9D104", "Drain pan treatment, 200 tablets", Decimal("31.75"), "pail"),
    ],
)
OCI_SHOP = Shop(
    name="Harbor Electric",
    tagline="Electrical and lighting supplies",
    color="#9a3412",
    protocol=PunchoutProtocol.OCI,
    lead_time_days=2,
    products=[
        Product("HE-2041", "GFCI receptacle 20 A", Decimal("24.80"), "receptacle", "GFI-20"),
        Product("HE-7730", "Occupancy sensor wall switch", Decimal("38.50"), "switch"),
        Product("HE-1102", "Alkaline battery AA", Decimal("8.40"), "battery", "BAT-AA", 12),
        Product("HE-5524", "LED flat panel 2x4 ft", Decimal("69.00"), "led-panel", "PNL-24"),
        Product("HE-3034", 'Electrical tape 3/4" x 66 ft', Decimal("2.95"), "tape", "TPE-34"),
        Product("HE-6618", "Thermostat cable 18/5, 250 ft", Decimal("92.00"), "wire-spool"),
    ],
)
