"""Parsing of a supplier's cXML Response."""

from dataclasses import dataclass

from partrun.punchout.cart import normalize_text, parse_decimal
from partrun.punchout.cxml.reading import get_text, parse_document, require_element


@dataclass(frozen=True)
class CxmlResponse:
    status_code: int
    message: str
    start_url: str | None


def parse_response(content: bytes) -> CxmlResponse:
    response = require_element(parse_document(content), "Response")
    status = require_element(response, "Status")
    status_code = int(parse_decimal(status.get("code", ""), field_name="Status/@code"))
    summary = normalize_text(f"{status_code} {status.get('text', '')}")
    explanation = get_text(response, "Status")
    return CxmlResponse(
        status_code=status_code,
        message=f"{summary}: {explanation}" if explanation else summary,
        start_url=get_text(response, "PunchOutSetupResponse/StartPage/URL") or None,
    )
