from typing import get_args
from uuid import uuid4

import pytest

from partrun.core.encryption import encrypt_secret
from partrun.notifications import contents
from partrun.notifications.outbox import queue_email
from partrun.notifications.recipients import EmailRecipient
from partrun.organization.models import Language
from tests.emails import get_body, receive_last_email

EMAIL_CONTENT_CLASSES = get_args(get_args(contents.EmailContent)[0])
# A value for every field of every content class. Each class ignores the fields that it does not declare.
FIELD_VALUES = {
    "access_request_id": uuid4(),
    "approver_name": "Sam Keller",
    "business_unit_name": "Riverside",
    "currency": "CAD",
    "email": "lee@example.com",
    "expires_at": "2999-01-01T00:00Z",
    "first_line_description": "Filter, pleated 20x25x2",
    "full_name": "Lee Park",
    "inviter_name": "Priya Nair",
    "item_count": 4,
    "item_name": "Contactor",
    "lifetime_days": 7,
    "lifetime_minutes": 60,
    "line_count": 3,
    "order_id": uuid4(),
    "order_line_id": uuid4(),
    "qty": 5,
    "qty_delivered": 2,
    "reason": "Wrong size",
    "ref_order_no": "RIV-20270110-0001",
    "requester_name": "Dana Ortiz",
    "shortfall_qty": 1,
    "store_name": "North Plant Crib",
    "supplier_name": "Acme Supply",
    "total": "18.50",
    "urgent": True,
    "work_order_no": "WO-48213",
}


@pytest.fixture
def deliver_email(db_session, business_unit, runtime, smtp_server):
    def deliver_email(content_class, language=Language.ENGLISH, **overrides):
        encrypted_code = encrypt_secret(runtime.settings, "ABCD-2345")
        content = content_class(**FIELD_VALUES | overrides, encrypted_code=encrypted_code)
        queue_email(db_session, EmailRecipient("dana+hvac@example.com", language, business_unit.id), content)
        db_session.commit()
        return receive_last_email(runtime, smtp_server)

    return deliver_email


@pytest.mark.parametrize("content_class", EMAIL_CONTENT_CLASSES)
def test_email_has_its_own_text_in_each_language(deliver_email, content_class):
    subjects = {deliver_email(content_class, language)["Subject"] for language in Language}

    assert len(subjects) == len(Language)


def test_total_is_formatted_for_language_and_country(deliver_email, business_unit):
    business_unit.country = "CA"

    message = deliver_email(contents.OrderSubmittedContent, Language.CANADIAN_FRENCH)

    assert "18,50\N{NO-BREAK SPACE}$" in get_body(message)


def test_markup_in_user_text_stays_text(deliver_email):
    message = deliver_email(contents.OrderRejectedContent, reason="R&D <north> {total}")

    assert "R&amp;D &lt;north&gt; {total}" in get_body(message, "html")
    assert "R&D <north> {total}" in get_body(message)


def test_line_break_in_name_stays_inside_subject(deliver_email):
    message = deliver_email(contents.AccessRequestedContent, full_name="Nguyễn\r\nVăn An")

    assert message["Subject"] == "Nguyễn Văn An requested access to Partrun"


def test_link_carries_code_in_fragment(deliver_email, settings):
    message = deliver_email(contents.InvitationContent)

    fragment = "set-password?email=dana%2Bhvac%40example.com&code=ABCD-2345"
    assert f"{settings.public_url}open?language=en#{fragment}" in get_body(message)


def test_link_page_opens_app_in_recipient_language(anonymous_client, settings):
    html = anonymous_client.get("/open", params={"language": "es"}).text

    assert f'href="{settings.app_url}"' in html
    assert "Abrir Partrun" in html
