import re
from http import HTTPStatus

from fastapi import Response


class PdfResponse(Response):
    """A PDF download. `filename` has no extension, and is reduced to characters that a header allows."""

    media_type = "application/pdf"

    # FastAPI reads the default of status_code when it generates the OpenAPI document.
    def __init__(self, content: bytes, *, filename: str, status_code: int = HTTPStatus.OK.value) -> None:
        safe_filename = re.sub(r"[^A-Za-z0-9_]+", "-", filename)
        headers = {"Content-Disposition": f'attachment; filename="{safe_filename}.pdf"'}
        super().__init__(content, status_code, headers)
