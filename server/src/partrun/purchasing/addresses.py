"""Conversion of a free-text address to the fields that a cXML PostalAddress requires."""

import re
from dataclasses import dataclass

CITY = r"(?P<city>[^\d,(\n]+?)"
STATE_CODE = r"(?P<state>[A-Z]{2,4})"
STATE_NAME = r"(?P<state>[^\d,()\n]+?)"
POSTAL_CODE = r"(?P<postal_code>\d{5}(-\d{4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d)"
COUNTRY = r"(USA?|United States|Canada|M[eé]xico)"
LOCALITY_FORMATS = [
    rf"{CITY}[\s,]+{STATE_CODE}[\s,]+{POSTAL_CODE}",  # Peoria, IL 61602
    rf"{CITY}, *{STATE_NAME}[\s,]+{POSTAL_CODE}",  # Peoria, Illinois 61602
    rf"{CITY} *\({STATE_NAME}\)[\s,]+{POSTAL_CODE}",  # Montréal (Québec) H4S 1A1
    rf"(C\.?P\.? *)?{POSTAL_CODE},? +{CITY}, *{STATE_NAME}",  # C.P. 64000 Monterrey, N.L.
]
ADDRESS_PATTERNS = [
    re.compile(rf"(?P<streets>.+)[,\n] *{locality}([,\n] *{COUNTRY})?", re.DOTALL)
    for locality in LOCALITY_FORMATS
]


@dataclass(frozen=True)
class PostalAddress:
    streets: list[str]
    city: str
    state: str | None
    postal_code: str | None


def parse_address(text: str) -> PostalAddress | None:
    """Split an address that ends in one of LOCALITY_FORMATS. Any other last line becomes the city.

    Return None when `text` does not have both a street and a city.
    """
    lines = [" ".join(line.split()) for line in text.splitlines() if line.strip()]
    address = "\n".join(lines)
    for pattern in ADDRESS_PATTERNS:
        if match := pattern.fullmatch(address):
            streets = match["streets"].splitlines()
            return PostalAddress(streets, match["city"], match["state"], match["postal_code"])
    if len(lines) > 1:
        return PostalAddress(lines[:-1], city=lines[-1], state=None, postal_code=None)
    return None
