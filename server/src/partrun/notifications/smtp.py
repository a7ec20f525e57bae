import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from uuid import UUID

import aiosmtplib

from partrun.core.models import get_current_time
from partrun.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 30
FIRST_PERMANENT_REPLY_CODE = 500


@dataclass(frozen=True)
class Attachment:
    filename: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class OutgoingEmail:
    to: str
    subject: str
    text: str
    # The same in every attempt, so that the recipient's server can discard a duplicate.
    message_id: UUID
    html: str | None = None
    reply_to: str | None = None
    attachments: Sequence[Attachment] = ()


class EmailDeliveryError(Exception):
    """`refusal_code` is the SMTP reply to the recipient or message, or None if the session itself failed."""

    def __init__(self, message: str, *, refusal_code: int | None) -> None:
        super().__init__(message)
        self.is_outage = refusal_code is None
        self.is_permanent = refusal_code is not None and refusal_code >= FIRST_PERMANENT_REPLY_CODE


def _create_mime_message(settings: Settings, email: OutgoingEmail) -> EmailMessage:
    sender = Address("Partrun", addr_spec=settings.email_from)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.to
    # A header cannot contain the line breaks that a name in the subject may have.
    message["Subject"] = " ".join(email.subject.split())
    message["Date"] = get_current_time()
    message["Message-ID"] = f"<{email.message_id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if email.reply_to:
        message["Reply-To"] = email.reply_to

    message.set_content(email.text)
    if email.html:
        message.add_alternative(email.html, subtype="html")
    for attachment in email.attachments:
        maintype, subtype = attachment.content_type.split("/")
        message.add_attachment(
            attachment.content, maintype=maintype, subtype=subtype, filename=attachment.filename
        )
    return message


def _get_refusal_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPDataError) else None


def send_email(settings: Settings, email: OutgoingEmail) -> None:
    """Send `email`, or raise EmailDeliveryError. Call it outside a database transaction."""
    delivery = aiosmtplib.send(
        _create_mime_message(settings, email),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
    )
    try:
        asyncio.run(asyncio.wait_for(delivery, SMTP_TIMEOUT_SECONDS))
    except (aiosmtplib.SMTPException, OSError) as error:
        message = f"{type(error).__name__}: {error}"
        raise EmailDeliveryError(message, refusal_code=_get_refusal_code(error)) from error
