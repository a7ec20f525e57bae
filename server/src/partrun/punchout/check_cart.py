from typing import Annotated

import typer

from partrun.core.errors import ApiError
from partrun.punchout.cart import MAX_DOCUMENT_BYTES
from partrun.punchout.cxml.cart import parse_cxml_cart


def check_cart(file: Annotated[typer.FileBinaryRead, typer.Argument(help="A PunchOutOrderMessage.")]) -> None:
    """Print a supplier's cXML cart as JSON. Needs no database or settings."""
    try:
        cart = parse_cxml_cart(file.read(MAX_DOCUMENT_BYTES + 1))
    except ApiError as error:
        raise SystemExit(f"{file.name}: {error}") from None
    typer.echo(cart.model_dump_json(indent=2).encode())
