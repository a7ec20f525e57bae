from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from partrun.core.localization import MessageCatalog

MESSAGES = MessageCatalog("partrun.notifications", "emails")

_environment = Environment(
    loader=PackageLoader("partrun.notifications"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **values: object) -> str:
    return _environment.get_template(template_name).render(values)
