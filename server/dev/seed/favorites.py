from dev.seed.context import SeedContext
from partrun.favorites.management import create_favorite
from partrun.favorites.schemas import FavoriteCreateRequest
from partrun.orders.schemas import OrderLineRequest
from partrun.organization.models import User
from partrun.punchout.priced_lines import build_item_line
from partrun.stock.sourcing import attach_sources

# user's full name, favorite name, qty by SKU
FAVORITES = [
    ("Dana Ortiz", "Exhaust fan rebuild", {"6203-2RS": 2, "BLT-A42": 1, "GRS-14": 1}),
    ("Dana Ortiz", "No cooling call", {"CAP-455-440": 1, "CLN-18": 2}),
    ("Dana Ortiz", "Air handler service", {"FLT-20252-M13": 4, "BLT-A42": 2}),
    ("Mia Chen", "Van essentials", {"TPE-34": 4, "GFI-20": 2}),
    ("Sam Keller", "Valve replacement", {"VLV-BL-12": 2, "GAU-100": 1}),
]


def _build_line(context: SeedContext, user: User, sku: str, qty: int) -> OrderLineRequest:
    [item] = attach_sources(context.db_session, [context.items["USD", sku]], user=user)
    source = next(source for source in item.sources if not source.stock or source.stock.available_qty >= qty)
    return OrderLineRequest.model_validate(build_item_line(item, source, qty))


def seed_favorites(context: SeedContext) -> None:
    for full_name, name, quantities in FAVORITES:
        user = context.users[full_name]
        lines = [_build_line(context, user, sku, qty) for sku, qty in quantities.items()]
        create_favorite(context.db_session, FavoriteCreateRequest(name=name, lines=lines), user=user)
