"""The HTML pages that the web view shows before and after the supplier's shop."""

import secrets
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from partrun.core.errors import ApiError
from partrun.core.localization import MessageCatalog, load_messages
from partrun.organization.models import Language
from partrun.punchout.models import PunchoutSession, PunchoutStatus

MESSAGES = MessageCatalog("partrun.punchout", "pages")
TEMPLATES = Environment(loader=PackageLoader("partrun.punchout"), autoescape=True, undefined=StrictUndefined)


def _render_page(template_name: str, status_code: HTTPStatus, **context: object) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    headers = {
        "Content-Security-Policy": f"default-src 'nonce-{nonce}'",
        "Cache-Control": "no-store",
        "Referrer-Policy": "no-referrer",
    }
    return HTMLResponse(
        TEMPLATES.get_template(template_name).render(context, nonce=nonce), status_code, headers
    )


def render_launch_page(session: PunchoutSession, fields: dict[str, str]) -> HTMLResponse:
    """Render a form that posts the OCI login, which keeps it out of URLs and API responses."""
    language = session.user.language
    return _render_page(
        "launch.html",
        HTTPStatus.OK,
        language=language,
        message=load_messages(MESSAGES, language)["opening"],
        is_error=False,
        catalog_url=session.supplier.punchout_url,
        fields=fields,
    )


def render_return_page(session: PunchoutSession | None, error: ApiError | None) -> HTMLResponse:
    """Render the result, with a script that tells the app to read the session from the API."""
    language = session.user.language if session else Language.ENGLISH
    status = session.current_status if session else PunchoutStatus.EXPIRED
    return _render_page(
        "return.html",
        error.status_code if error else HTTPStatus.OK,
        language=language,
        message=load_messages(MESSAGES, language)[error.code if error else status],
        is_error=error is not None,
        signal={
            "type": "punchout_return",
            "punchoutId": str(session.id) if session else None,
            "status": status,
            "errorCode": error.code if error else None,
        },
    )
