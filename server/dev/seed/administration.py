from datetime import timedelta

from dev.seed.context import SeedContext
from partrun.auth.models import AccessRequest

# (full name, email, reason, age in hours)
ACCESS_REQUESTS = [
    ("Renee Colburn", "renee.colburn@example.com", "New millwright on the night shift at North Plant.", 3),
    ("Gabe Moreno", "gabe.moreno@example.com", "I cover HVAC this month and need filters.", 26),
]


def seed_access_requests(context: SeedContext) -> None:
    context.db_session.add_all(
        AccessRequest(
            full_name=full_name,
            email=email,
            business_unit=context.business_units["RIV"],
            reason=reason,
            created_at=context.now - timedelta(hours=age_hours),
        )
        for full_name, email, reason, age_hours in ACCESS_REQUESTS
    )
