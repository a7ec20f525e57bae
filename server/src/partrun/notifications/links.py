"""Links from an email into the app.

Mail clients remove links with a custom scheme, so an email links to a page that opens the app. The
app path is the URL fragment, which keeps the codes in it out of server and proxy logs.
"""

from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from partrun.core.localization import load_messages
from partrun.core.runtime import CurrentRuntime
from partrun.core.settings import Settings
from partrun.notifications.templating import MESSAGES, render_template
from partrun.organization.models import Language

router = APIRouter(tags=["notifications"])


def create_app_link(settings: Settings, language: Language, app_path: str) -> str:
    return settings.get_public_url(f"/open?{urlencode({'language': language})}#{app_path}")


@router.get("/open", include_in_schema=False)
def get_app_link_page(runtime: CurrentRuntime, language: Language = Language.ENGLISH) -> HTMLResponse:
    html = render_template(
        "open_app.html",
        language=language,
        messages=load_messages(MESSAGES, language),
        app_url=runtime.settings.app_url,
    )
    return HTMLResponse(html)
