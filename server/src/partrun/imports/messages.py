from partrun.core.localization import MessageCatalog, load_messages
from partrun.imports.reading.refusals import RowRefusal
from partrun.imports.reading.vocabulary import get_field_label
from partrun.organization.models import Language

MESSAGES = MessageCatalog("partrun.imports", "spreadsheets")


def describe_refusal(refusal: RowRefusal, language: Language) -> str:
    field_label = get_field_label(refusal.field, language) if refusal.field else ""
    template = load_messages(MESSAGES, language)[refusal.cause]
    return template.format(field=field_label, value=refusal.value, expected=refusal.expected)
