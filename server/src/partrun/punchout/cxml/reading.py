"""Parsing of incoming cXML. It is not validated against the DTD, which many suppliers' documents fail."""

from lxml import etree

from partrun.punchout.cart import normalize_text
from partrun.punchout.errors import MalformedDocumentError

Element = etree._Element


def parse_document(content: bytes, *, encoding: str | None = None) -> Element:
    """Return the cXML root, without loading a DTD or an entity. `encoding` overrides the declaration."""
    parser = etree.XMLParser(
        encoding=encoding,
        resolve_entities=False,
        load_dtd=False,
        no_network=True,
        remove_comments=True,
        remove_pis=True,
    )
    try:
        root = etree.fromstring(content.lstrip(), parser)
    except etree.XMLSyntaxError as error:
        raise MalformedDocumentError(f"The document is not well-formed XML: {error.msg}") from None

    internal_dtd = root.getroottree().docinfo.internalDTD
    if internal_dtd is not None and internal_dtd.entities():
        raise MalformedDocumentError("The document contains an entity declaration")
    if (entity := next(root.iter(etree.Entity), None)) is not None:
        raise MalformedDocumentError(f"Entity {entity.text} on line {entity.sourceline} is not defined")
    if root.tag != "cXML":
        raise MalformedDocumentError("The root element is not cXML")
    return root


def require_element(parent: Element, path: str) -> Element:
    element = parent.find(path)
    if element is None:
        raise MalformedDocumentError(f"Element {parent.tag!s} on line {parent.sourceline} has no {path}")
    return element


def get_text(parent: Element, path: str) -> str:
    """Return all text below the element at `path`, or "" when it is absent."""
    element = parent.find(path)
    return "" if element is None else normalize_text("".join(element.itertext()))
