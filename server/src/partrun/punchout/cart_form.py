"""Decoding of the form in which a supplier's page posts its cart."""

from http import HTTPStatus
from urllib.parse import parse_qsl, unquote_to_bytes

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from starlette.exceptions import HTTPException

from partrun.core.errors import ApiError
from partrun.core.text_encoding import detect_encoding
from partrun.punchout.cart import MAX_DOCUMENT_BYTES, FormFields
from partrun.punchout.errors import CartTooLargeError, MalformedDocumentError

# Percent-encoding can triple the size of a document.
MAX_FORM_BYTES = 3 * MAX_DOCUMENT_BYTES
MAX_FORM_FIELD_COUNT = 50_000


def _parse_urlencoded_form(body: bytes) -> FormFields:
    """A browser posts a form in the encoding of its page, and does not declare that encoding."""
    encoding = detect_encoding(unquote_to_bytes(body))
    if encoding is None:
        raise ValueError("its encoding is neither UTF-8 nor Windows-1252")
    return parse_qsl(
        body.decode(encoding), keep_blank_values=True, encoding=encoding, max_num_fields=MAX_FORM_FIELD_COUNT
    )


async def read_cart_form(request: Request) -> FormFields | ApiError:
    """Read the body before a transaction opens. An error is returned, so that the session can record it."""
    try:
        if request.headers.get("Content-Type", "").startswith("application/x-www-form-urlencoded"):
            return await run_in_threadpool(_parse_urlencoded_form, await request.body())
        form = await request.form(max_files=0, max_fields=MAX_FORM_FIELD_COUNT, max_part_size=MAX_FORM_BYTES)
    except ValueError as error:
        return MalformedDocumentError(f"The form is malformed: {error}")
    except HTTPException as error:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return CartTooLargeError(f"The form exceeds max_bytes={MAX_FORM_BYTES}")
        return MalformedDocumentError(f"The form is malformed: {error.detail}")
    return [(name, str(value)) for name, value in form.multi_items()]
