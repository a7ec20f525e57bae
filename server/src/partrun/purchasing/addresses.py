"""Conversion of a free-text address to the fields that a cXML PostalAddress requires."""

import re
from dataclasses import dataclass

STATE_AND_POSTAL_CODE_PATTERN = re.compile(
    r"[\s,]+(?P<state>[A-Z]{2,4})[\s,]+(?P<postal_code>\d{5}(-\d{4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d)$"
)


@dataclass(frozen=True)
class PostalAddress:
    streets: list[str]
    city: str
    state: str | None
    postal_code: str | None


def parse_address(text: str) -> PostalAddress:
    """Recognize a final `City, ST 12345` or `City, QC H2X 1Y4`. Any other last line is the city."""
    address = text.strip()
    match = STATE_AND_POSTAL_CODE_PATTERN.search(address)
    remainder = address[: match.start()] if match else address
    separator = "\n" if "\n" in remainder else ","
    streets = [part.strip() for part in remainder.split(separator) if part.strip()] or [""]
    city = streets.pop() if len(streets) > 1 else ""
    return PostalAddress(
        streets=streets,
        city=city,
        state=match["state"] if match else None,
        postal_code=match["postal_code"] if match else None,
    )
