from lxml.builder import E

from partrun.organization.models import User
from partrun.punchout.cxml.reading import Element
from partrun.punchout.cxml.writing import build_text


def build_contact(user: User) -> Element:
    return E.Contact(
        build_text("Name", user.full_name, language=user.language.value), E.Email(user.email), role="endUser"
    )


def build_setup_request(*, buyer_cookie: str, return_url: str, user: User) -> Element:
    return E.PunchOutSetupRequest(
        E.BuyerCookie(buyer_cookie),
        E.Extrinsic(user.email, name="UserEmail"),
        E.BrowserFormPost(E.URL(return_url)),
        build_contact(user),
        operation="create",
    )
