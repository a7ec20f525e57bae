"""The envelope and the common elements of outgoing cXML."""

import re
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from lxml import etree
from lxml.builder import E

from partrun.core.money import serialize_money
from partrun.core.settings import Settings
from partrun.punchout.cxml.reading import Element

DTD_BASE_URL = "http://xml.cxml.org/schemas/cXML/1.2.071"
LANGUAGE_ATTRIBUTE = "{http://www.w3.org/XML/1998/namespace}lang"
INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


@dataclass(frozen=True)
class Credentials:
    from_domain: str
    from_identity: str
    to_domain: str
    to_identity: str
    shared_secret: str = field(repr=False)


def format_payload_id(settings: Settings, document_id: UUID) -> str:
    return f"{document_id}@{settings.public_url.host}"


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.isoformat(timespec="seconds")


def build_text(tag: str, text: str, *, language: str | None = None) -> Element:
    """Build an element of user-entered text. Control characters, which XML forbids, become spaces."""
    return E(tag, INVALID_XML_CHARACTERS.sub(" ", text), {LANGUAGE_ATTRIBUTE: language} if language else {})


def build_money(tag: str, amount: Decimal, currency: str) -> Element:
    return E(tag, E.Money(serialize_money(amount), currency=currency))


def build_header(credentials: Credentials) -> Element:
    return E.Header(
        E.From(E.Credential(E.Identity(credentials.from_identity), domain=credentials.from_domain)),
        E.To(E.Credential(E.Identity(credentials.to_identity), domain=credentials.to_domain)),
        E.Sender(
            E.Credential(
                E.Identity(credentials.from_identity),
                E.SharedSecret(credentials.shared_secret),
                domain=credentials.from_domain,
            ),
            E.UserAgent("Partrun"),
        ),
    )


def serialize_document(
    *children: Element, payload_id: str, timestamp: datetime, dtd_name: str = "cXML.dtd"
) -> bytes:
    root = E.cXML(*children, payloadID=payload_id, timestamp=format_timestamp(timestamp))
    doctype = f'<!DOCTYPE cXML SYSTEM "{DTD_BASE_URL}/{dtd_name}">'
    return etree.tostring(root, encoding="UTF-8", xml_declaration=True, doctype=doctype)
