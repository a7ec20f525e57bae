"""Functions that read queued and delivered emails."""

import re

from sqlalchemy import select

from partrun.notifications.models import Notification, NotificationChannel
from partrun.notifications.tasks import send_due_emails


def list_emails(db_session, kind):
    statement = select(Notification).where(
        Notification.channel == NotificationChannel.EMAIL, Notification.kind == kind
    )
    return db_session.scalars(statement.execution_options(populate_existing=True)).all()


def list_email_recipients(db_session, kind):
    return sorted(notification.email for notification in list_emails(db_session, kind))


def receive_last_email(runtime, smtp_server):
    send_due_emails(runtime)
    return smtp_server.messages[-1]


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def extract_code(message):
    return re.search(r"\b[A-Z2-9]{4}-[A-Z2-9]{4}\b", get_body(message)).group()
