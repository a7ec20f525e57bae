"""Numbers and descriptions of the work orders in the seeded history."""

from random import Random

LATEST_PAST_NUMBER = 48000
WORK_ORDERS_PER_DAY = 4

DESCRIPTIONS_BY_COUNTRY = {
    "US": [
        "Air handler 1, quarterly service",
        "Boiler room, pump vibration",
        "Cafeteria, planned maintenance",
        "Cooling tower, seasonal start-up",
        "Parking garage, inspection repairs",
        "Third floor, office refit",
    ],
    "CA": ["Unité de toit 2, entretien trimestriel", "Salle mécanique, fuite d’eau"],
    "MX": ["Manejadora 4, servicio trimestral", "Nave 2, mantenimiento preventivo"],
}


def choose_past_work_order_no(random: Random, *, age_days: int) -> str:
    return f"WO-{LATEST_PAST_NUMBER - age_days * WORK_ORDERS_PER_DAY + random.randrange(WORK_ORDERS_PER_DAY)}"
