from datetime import timedelta
from uuid import uuid4

import pytest

from partrun.core.models import get_current_time
from partrun.notifications.contents import LowStockContent
from partrun.notifications.delivery import MAX_ATTEMPTS
from partrun.notifications.outbox import queue_email
from partrun.notifications.smtp import Attachment, OutgoingEmail, send_email
from partrun.notifications.tasks import prune_old_notifications, send_due_emails
from tests.concurrency import run_concurrently
from tests.emails import list_emails


def queue_low_stock_emails(db_session, user, *, email_count):
    for _ in range(email_count):
        queue_email(db_session, user, LowStockContent(item_count=3))
    db_session.commit()


@pytest.fixture
def notification(db_session, technician):
    queue_email(db_session, technician, LowStockContent(item_count=3))
    [notification] = list_emails(db_session, "low_stock")
    db_session.commit()
    return notification


def test_email_is_sent_once(notification, runtime, smtp_server, time_machine):
    send_due_emails(runtime)
    time_machine.move_to(get_current_time() + timedelta(days=1))
    send_due_emails(runtime)

    assert [message["Message-ID"] for message in smtp_server.messages] == [f"<{notification.id}@example.com>"]


def test_retry_delay_doubles_after_each_temporary_failure(
    notification, db_session, runtime, smtp_server, time_machine
):
    smtp_server.error_reply = "451 Try again later"
    delays = []

    for _ in range(3):
        time_machine.move_to(notification.next_attempt_at + timedelta(seconds=1), tick=False)
        send_due_emails(runtime)
        db_session.refresh(notification)
        delays.append((notification.next_attempt_at - get_current_time()).total_seconds())

    assert delays == [5, 10, 20]


def test_temporary_refusal_does_not_delay_next_email(db_session, technician, runtime, smtp_server):
    smtp_server.error_reply = "452 Mailbox full"
    queue_low_stock_emails(db_session, technician, email_count=2)

    send_due_emails(runtime)

    assert [email.attempts for email in list_emails(db_session, "low_stock")] == [1, 1]


def test_smtp_outage_ends_sweep_after_one_attempt(db_session, technician, runtime):
    queue_low_stock_emails(db_session, technician, email_count=2)

    send_due_emails(runtime)

    assert sum(email.attempts for email in list_emails(db_session, "low_stock")) == 1


def test_email_fails_after_last_attempt(notification, db_session, runtime, smtp_server):
    smtp_server.error_reply = "451 Try again later"
    notification.attempts = MAX_ATTEMPTS - 1
    db_session.commit()

    send_due_emails(runtime)

    db_session.refresh(notification)
    assert (notification.status, notification.next_attempt_at) == ("failed", None)


def test_attachment_arrives_unchanged(settings, smtp_server):
    attachment = Attachment("PO-1.pdf", "application/pdf", b"%PDF-\x00\xff")

    send_email(
        settings, OutgoingEmail("orders@example.com", "PO-1", "Attached", uuid4(), attachments=[attachment])
    )

    [part] = smtp_server.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == (attachment.filename, attachment.content)


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(179, 1), (181, 0)])
def test_notifications_are_kept_for_180_days(
    notification, db_session, runtime, time_machine, age_days, expected_row_count
):
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    prune_old_notifications(runtime)

    assert len(list_emails(db_session, "low_stock")) == expected_row_count


@pytest.mark.committed
def test_concurrent_workers_send_each_email_once(db_session, technician, runtime, smtp_server):
    queue_low_stock_emails(db_session, technician, email_count=12)

    run_concurrently([lambda: send_due_emails(runtime)] * 4)

    message_ids = [message["Message-ID"] for message in smtp_server.messages]
    assert len(message_ids) == len(set(message_ids)) == 12
