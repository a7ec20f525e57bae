"""Renders a Notification row as an email in its recipient's language."""

from urllib.parse import urlencode

from pydantic import TypeAdapter

from partrun.core.encryption import decrypt_secret
from partrun.core.localization import Localizer
from partrun.core.settings import Settings
from partrun.notifications import contents
from partrun.notifications.contents import EmailContent
from partrun.notifications.links import create_app_link
from partrun.notifications.models import Notification
from partrun.notifications.smtp import OutgoingEmail
from partrun.notifications.templating import MESSAGES, render_template

CONTENT_ADAPTER: TypeAdapter[EmailContent] = TypeAdapter(EmailContent)


def _create_localizer(notification: Notification) -> Localizer:
    return Localizer(MESSAGES, notification.language, notification.business_unit)


def translate_email_part(notification: Notification, part_name: str) -> str:
    """Format the message `<kind>_<part_name>` with the fields of the payload."""
    localizer = _create_localizer(notification)
    key = f"{notification.kind}_{part_name}"
    return localizer.translate(key, recipientEmail=notification.email, **notification.payload)


def _get_details(content: EmailContent, localizer: Localizer) -> dict[str, str | None]:
    """Return the rows of the details table by the message key of their label."""
    match content:
        case contents.OrderSubmittedContent():
            return {
                "label_priority": localizer.translate("urgent") if content.urgent else None,
                "label_work_order": content.work_order_no,
                "label_first_line": content.first_line_description,
                "label_line_count": localizer.format_number(content.line_count),
                "label_total": localizer.format_money(content.total, content.currency),
            }
        case contents.OrderPartiallyDeliveredContent():
            return {
                "label_delivered": localizer.format_number(content.qty_delivered),
                "label_outstanding": localizer.format_number(content.qty - content.qty_delivered),
            }
        case contents.ReservationShortfallContent():
            return {
                "label_part": content.item_name,
                "label_shortfall": localizer.format_number(content.shortfall_qty),
            }
        case contents.LowStockContent():
            return {
                "label_store": content.store_name,
                "label_low_stock_count": localizer.format_number(content.item_count),
            }
        case contents.AccessRequestedContent():
            return {"label_email": content.email, "label_reason": content.reason}
        case contents.OrderRejectedContent() | contents.AccessRejectedContent():
            return {"label_reason": content.reason}
        case _:
            return {}


def _get_app_path(content: EmailContent, *, email: str, code: str | None) -> str | None:
    match content:
        case contents.OrderContent():
            return f"orders/{content.order_id}"
        case contents.PasswordCodeContent():
            return f"set-password?{urlencode({'email': email, 'code': code})}"
        case contents.AccessRequestedContent():
            return "access-requests"
        case contents.LowStockContent():
            return "replenishment"
        case _:
            return None


def render_email(settings: Settings, notification: Notification) -> OutgoingEmail:
    """Render `notification`, whose business_unit must be loaded."""
    content = CONTENT_ADAPTER.validate_python(notification.payload)
    localizer = _create_localizer(notification)

    code = None
    if isinstance(content, contents.PasswordCodeContent):
        code = decrypt_secret(settings, content.encrypted_code)

    action = None
    if app_path := _get_app_path(content, email=notification.email, code=code):
        action = {
            "label": translate_email_part(notification, "action"),
            "url": create_app_link(settings, notification.language, app_path),
        }

    details = _get_details(content, localizer)
    values = {
        "language": notification.language,
        "heading": translate_email_part(notification, "heading"),
        "body": translate_email_part(notification, "body"),
        "details": {localizer.translate(key): value for key, value in details.items() if value},
        "code": code,
        "code_note": translate_email_part(notification, "note") if code else None,
        "action": action,
        "colon": localizer.translate("colon"),
        "footer": localizer.translate("footer", businessUnitName=notification.business_unit.name),
    }
    return OutgoingEmail(
        to=notification.email,
        subject=translate_email_part(notification, "subject"),
        text=render_template("email.txt", **values),
        html=render_template("email.html", **values),
        message_id=notification.id,
    )
